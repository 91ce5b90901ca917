.card {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 0.25rem;
  padding: 0.75rem 2px 0.625rem;
  font-size: 0.75rem;
  font-weight: 600;
}

.card:hover:not([data-checked]) {
  background: var(--cf-tinted-background);
}

.card[data-checked] {
  color: var(--cf-primary);
}
