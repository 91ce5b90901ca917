.dropdown.dropdown {
  max-width: calc(100vw - 1.5rem);
  max-height: calc(100dvh - 24px);
  padding: 0.75rem;
  overflow-y: auto;
  border-color: var(--cf-border);
  background: var(--cf-background);
}

.chip {
  display: inline-flex;
  align-items: center;
  max-width: min(100%, 26.25rem);
  height: 2.25rem;
  padding-right: 0.25rem;
  border-radius: var(--mantine-radius-md);
  background: var(--cf-primary-container);
  color: var(--cf-primary);
}

.chipText.chipText {
  display: flex;
  align-items: center;
  gap: 0.25rem;
  min-width: 0;
  height: 100%;
  padding-inline: 0.875rem 2px;
  border-radius: inherit;
  font-size: 0.875rem;
  font-weight: 500;
  white-space: nowrap;
}

.chipText > * {
  overflow: hidden;
  text-overflow: ellipsis;
}

.operator {
  flex: none;
}

.chipText > b {
  flex-shrink: 0.2;
  max-width: 10.625rem;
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
