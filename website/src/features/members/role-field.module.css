.card {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  padding: 0.625rem 0.875rem;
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
