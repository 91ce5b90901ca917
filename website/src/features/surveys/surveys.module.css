.filters {
  flex-wrap: wrap;
}

.table td {
  padding-block: 1rem;
}

.table :is(td, th):first-child {
  padding-left: 1.25rem;
}

.sortButton {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  min-height: 24px;
  font: inherit;
}

[aria-sort] > .sortButton {
  color: var(--cf-text);
}

.row {
  position: relative;
}

.title {
  color: inherit;
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;
  overflow-wrap: anywhere;
}

/* The whole row is the link. */
.title::after {
  position: absolute;
  inset: 0;
  content: "";
}

.actions {
  position: relative;
  width: 56px;
}

.accessIcon {
  flex: none;
  margin-top: 2px;
}

.bars {
  display: flex;
  align-items: flex-end;
  gap: 1px;
  height: 30px;
  color: var(--cf-brand);
}

.row[data-inactive] .bars {
  color: var(--cf-secondary-text);
}

.bars span {
  width: 3px;
  min-height: 2px;
  border-radius: 1px;
  background: currentColor;
}

.bars span:not(:last-child) {
  opacity: 0.45;
}

.panels {
  display: flex;
  flex-wrap: wrap;
  gap: var(--mantine-spacing-lg);
}

.panels > :first-child {
  flex: 6 1 31.5rem;
}

.panels > :last-child {
  flex: 5 1 25rem;
}

.template {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px;
  border-color: var(--cf-border);
  background: var(--cf-surface);
}

.template[data-checked] {
  border-color: var(--cf-brand);
  box-shadow: inset 0 0 0 1px var(--cf-brand);
  background: var(--cf-tinted-background);
}

@media (width < 36em) {
  .table :is(td, th):first-child {
    padding-left: 0.75rem;
  }

  .pageAction {
    padding-inline: 0.5rem;
  }

  .filters {
    width: 100%;
  }

  .filters label {
    padding-inline: 0.1875rem;
    font-size: 0.8125rem;
  }

  .filterCount {
    display: block;
  }
}
