.list {
  gap: 1.625rem;
  margin-top: -0.5rem;
  --tab-border-color: var(--cf-border);
}

.list::before {
  border-width: 1px;
}

.tab {
  padding: 0.75rem 0;
  color: var(--cf-secondary-text);
  font-weight: 500;
}

.tab:hover {
  background: none;
  color: var(--cf-text);
}

.tab[data-active] {
  color: var(--cf-brand);
  font-weight: 600;
}

.panel {
  padding-top: 1.25rem;
}
