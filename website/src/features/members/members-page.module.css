.list {
  gap: 26px;
  margin-top: -8px;
  --tab-border-color: var(--cf-border);
}

.list::before {
  border-width: 1px;
}

.tab {
  padding: 12px 0;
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
  padding-top: 20px;
}
