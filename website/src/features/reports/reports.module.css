.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(440px, 100%), 1fr));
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
  max-height: 280px;
  border: 1px solid var(--cf-border);
  border-radius: var(--mantine-radius-md);
}

.issues > li {
  padding: 10px 12px;
}

.placeholders {
  max-height: 450px;
}

.placeholder {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 8px 20px;
}

.placeholder[data-is-nested="true"] {
  padding-inline-start: 36px;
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
  gap: 10px;
  margin: 12px 0 0;
}

.guide dd {
  margin: 2px 0 0;
  font-size: var(--mantine-font-size-xs);
  color: var(--mantine-color-dimmed);
}

@media (width < 36em) {
  .placeholder {
    padding-inline: 12px;
  }
}
