.dropdown.dropdown {
  max-width: calc(100vw - 1.5rem);
  max-height: calc(100dvh - 1.5rem);
  padding: 0.75rem;
  overflow-y: auto;
  border-color: var(--cf-border);
  background: var(--cf-background);
}

.chip {
  display: inline-flex;
  align-items: center;
  max-width: min(100%, 36rem);
  min-height: 2.25rem;
  padding-right: 0.25rem;
  border-radius: var(--mantine-radius-md);
  background: var(--cf-primary-container);
  color: var(--cf-primary);
}

.chipText.chipText {
  align-self: stretch;
  align-content: center;
  min-width: 0;
  padding: 0.375rem 0.125rem 0.375rem 0.875rem;
  border-radius: inherit;
  font-size: 0.875rem;
  font-weight: 500;
  line-height: 1.3;
  overflow-wrap: anywhere;
}

.list {
  max-height: min(18.75rem, 40dvh);
  margin-inline: -0.375rem;
  overflow-y: auto;
}

.option.option {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  width: 100%;
  min-height: 2.25rem;
  padding: 0.25rem 0.5rem;
  border-radius: var(--mantine-radius-sm);
  font-size: 0.875rem;
  overflow-wrap: anywhere;
  cursor: pointer;
  outline-offset: -2px;
}

.option > svg {
  flex: none;
  color: var(--cf-secondary-text);
}

.option:hover {
  background: var(--cf-tinted-background);
}
