.list {
  container-type: inline-size;
  --lead-width: 3.875rem;
}

.row {
  display: grid;
  grid-template-columns: var(--lead-width) minmax(0, 1fr) 1.75rem;
  gap: 4px 6px;
  align-items: start;
}

.fields {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.subject {
  flex: 3 1 8.375rem;
}

.operator {
  /* As wide as its words, so that a short one leaves room for the value. */
  flex: 0 1 calc(var(--character-count) * 0.42rem + 2.625rem);
  min-width: 4.25rem;
}

.value {
  flex: 2 1 5.5rem;
}

.wideValue {
  flex: 2 1 11rem;
}

.message {
  grid-column: 2 / -1;
}

.footer {
  padding-left: calc(var(--lead-width) + 6px);
}

@container (width <= 22.5rem) {
  .row + .row {
    margin-top: 8px;
  }

  .footer {
    padding-left: 0;
  }
}
