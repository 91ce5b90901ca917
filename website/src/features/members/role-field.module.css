.card {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  padding: 0.625rem 0.875rem;
}

.card:disabled {
  cursor: not-allowed;
}
