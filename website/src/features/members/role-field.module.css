.card {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 14px;
  border-color: var(--cf-control-border);
}

.card:disabled {
  cursor: not-allowed;
}

.card[data-checked] {
  border-color: var(--cf-brand);
  background: var(--cf-primary-container);
  box-shadow: inset 0 0 0 1px var(--cf-brand);
}
