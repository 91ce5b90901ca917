.rowCard {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 3.5rem;
  padding: 12px;
  border: 1px solid var(--cf-border);
  border-radius: var(--mantine-radius-lg);
  background: var(--cf-surface);
  color: inherit;
  text-align: start;
  cursor: pointer;
}

.rowCard:is(:hover, :active) {
  border-color: var(--cf-outline);
}

.rowCard[data-invalid] {
  border-color: var(--cf-error);
}

.rowNumber {
  display: grid;
  flex: none;
  place-items: center;
  min-width: 2rem;
  height: 2rem;
  border-radius: 1rem;
  background: var(--cf-primary-container);
  color: var(--cf-primary);
  font-size: 0.875rem;
  font-weight: 700;
}

.tableScroller {
  position: relative;
  overflow-x: auto;
}

.table {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
}

.table :is(th, td) {
  padding: 0.5rem 0.625rem;
  text-align: start;
}

.table [data-numeric] {
  text-align: end;
}

.table thead {
  background: var(--cf-primary-container);
  color: var(--cf-primary);
  font-size: 0.8125rem;
  line-height: 1.3;
}

.table tbody {
  border-block: 1px solid var(--cf-border);
  background: var(--cf-background);
  cursor: pointer;
}

.table tbody:is(:hover, :active) {
  background: var(--cf-tinted-background);
}

.table tbody[data-invalid] {
  background: var(--cf-error-container);
}

.table tbody th {
  color: var(--cf-secondary-text);
  font-size: 0.8125rem;
}

.table .actionCell {
  width: 3rem;
  padding: 4px 0;
}

.actionCell button {
  display: grid;
  place-items: center;
  width: 3rem;
  height: 3rem;
  border: 0;
  outline-offset: -4px;
  background: none;
  color: var(--cf-secondary-text);
  cursor: inherit;
}
