.side {
  display: flex;
  align-items: flex-start;
  gap: 10px;
  min-width: 0;
  padding: 12px;
  border-color: var(--cf-control-border);
}

.side[data-checked] {
  border-color: var(--cf-brand);
  background: var(--cf-primary-container);
}

.line::first-letter {
  text-transform: uppercase;
}
