.list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.row {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  gap: 0.5rem 0.75rem;
  padding-block: 0.75rem;
}

.row + .row {
  border-top: 1px solid var(--cf-border);
}

.details {
  grid-column: 2 / -1;
}

.details:empty {
  display: none;
}

.notices summary {
  width: fit-content;
  padding-block: 3px;
  border-radius: var(--mantine-radius-xs);
  color: var(--cf-warning);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  cursor: pointer;
}

.notices ul {
  display: grid;
  gap: 0.375rem;
  margin: 0.375rem 0 0;
  padding: 0.625rem 0.75rem 0.625rem 1.75rem;
  border-radius: var(--mantine-radius-sm);
  background: var(--cf-warning-container);
  font-size: var(--mantine-font-size-xs);
  list-style: disc;
  overflow-wrap: anywhere;
}

.checkbox {
  width: 1rem;
  height: 1rem;
  margin-inline-end: var(--mantine-spacing-xs);
  border: 1px solid var(--cf-outline);
  border-radius: 5px;
}

.checkbox[data-checked] {
  border-color: var(--cf-brand);
  background: var(--cf-brand);
  color: var(--cf-on-brand);
}

@media (width < 36em) {
  .details {
    grid-column: 1 / -1;
  }
}
