.header {
  flex: none;
  padding: 16px 24px 0;
  border-bottom: 1px solid var(--cf-border);
}

.tabs {
  display: flex;
  gap: 26px;
  margin-top: 8px;
  overflow-x: auto;
  scrollbar-width: thin;
}

.tabs a {
  display: flex;
  flex: none;
  align-items: center;
  gap: 6px;
  padding-block: 10px 8px;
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
  padding-inline: 7px;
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
    padding-inline: 16px;
  }

  .tabs {
    gap: 20px;
    margin-inline: -16px;
    padding-inline: 16px;
  }
}
