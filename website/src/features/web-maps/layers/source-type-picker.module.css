.card {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 0.25rem;
  padding: 0.75rem 2px 0.625rem;
  border-color: var(--cf-control-border);
  font-size: 0.75rem;
  font-weight: 600;
}

.card:hover {
  background: var(--cf-tinted-background);
}

.card[data-checked] {
  border-color: var(--cf-brand);
  background: var(--cf-primary-container);
  box-shadow: inset 0 0 0 1px var(--cf-brand);
  color: var(--cf-primary);
}
