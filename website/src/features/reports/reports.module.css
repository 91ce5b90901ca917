.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(27.5rem, 100%), 1fr));
  gap: var(--mantine-spacing-md);
  align-items: start;
  max-width: 87.5rem;
  overflow-wrap: anywhere;
}

.issues,
.placeholders {
  margin: 0;
  padding: 0;
  list-style: none;
  overflow-y: auto;
  overflow-wrap: anywhere;
}

.issues > * + *,
.placeholders > * + * {
  border-top: 1px solid var(--cf-border);
}

.issues {
  max-height: 17.5rem;
  border: 1px solid var(--cf-border);
  border-radius: var(--mantine-radius-md);
}

.issues > li {
  padding: 0.625rem 0.75rem;
}

.placeholders {
  max-height: 28.125rem;
}

.placeholder {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  padding: 0.5rem 1.25rem;
}

.placeholder[data-is-nested="true"] {
  padding-inline-start: 2.25rem;
}

.placeholder > :first-child {
  flex: 1;
  min-width: 0;
}

.guide summary {
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
  cursor: pointer;
}

.guide dl {
  display: grid;
  gap: 0.625rem;
  margin: 0.75rem 0 0;
}

.guide dd {
  margin: 2px 0 0;
  font-size: var(--mantine-font-size-xs);
  color: var(--cf-secondary-text);
}

@media (width < 36em) {
  .placeholder {
    padding-inline: 0.75rem;
  }
}
