.header {
  flex: none;
  padding: 1rem 1.5rem 0;
  border-bottom: 1px solid var(--cf-border);
}

.tabs {
  display: flex;
  gap: 1.625rem;
  margin-top: 0.5rem;
  overflow-x: auto;
  scrollbar-width: thin;
}

.tabs a {
  display: flex;
  flex: none;
  align-items: center;
  gap: 0.375rem;
  padding-block: 0.625rem 0.5rem;
  border-bottom: 2px solid transparent;
  color: var(--cf-secondary-text);
  font-size: 0.875rem;
  font-weight: 500;
  text-decoration: none;
  outline-offset: -2px;
}

.tabs a[aria-current] {
  border-color: var(--cf-brand);
  color: var(--cf-brand);
  font-weight: 600;
}

.count {
  padding-inline: 0.4375rem;
  border-radius: 10px;
  background: var(--cf-neutral-container);
  font-size: 0.75rem;
  font-weight: 600;
  line-height: 1.25rem;
}

[aria-current] > .count {
  background: var(--cf-primary-container);
  color: var(--cf-primary);
}

@media (width < 48em) {
  .header {
    padding-inline: 1rem;
  }

  .tabs {
    gap: 1.25rem;
    margin-inline: -1rem;
    padding-inline: 1rem;
    mask-image: linear-gradient(to right, transparent, #000 1rem calc(100% - 1rem), transparent);
  }
}
