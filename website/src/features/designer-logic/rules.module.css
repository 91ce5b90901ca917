.list {
  container-type: inline-size;
  --lead-width: 62px;
}

.row {
  display: grid;
  grid-template-columns: var(--lead-width) minmax(0, 1fr) 28px;
  gap: 4px 6px;
  align-items: start;
}

.fields {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.subject {
  flex: 3 1 134px;
}

.operator {
  /* As wide as its words, so that a short one leaves room for the value. */
  flex: 0 1 calc(var(--character-count) * 0.42rem + 42px);
  min-width: 68px;
}

.value {
  flex: 2 1 88px;
}

.wideValue {
  flex: 2 1 176px;
}

.message {
  grid-column: 2 / -1;
}

.footer {
  padding-left: calc(var(--lead-width) + 6px);
}

@container (max-width: 360px) {
  .row + .row {
    margin-top: 8px;
  }

  .footer {
    padding-left: 0;
  }
}
