.grid {
  columns: 3 12.5rem;
  column-gap: 12px;
  text-align: start;
}

.category {
  padding-bottom: 10px;
  break-inside: avoid;
}

.option {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  min-height: 2.875rem;
  padding: 4px 8px;
  border-radius: var(--mantine-radius-sm);
  outline-offset: -2px;
}

.option:hover {
  background: var(--cf-tinted-background);
}
