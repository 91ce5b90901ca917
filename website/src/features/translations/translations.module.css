.body {
  display: flex;
  flex-direction: column;
  gap: 16px;
  height: max(26.25rem, 90dvh - 4.5rem);
}

.language {
  display: flex;
  align-items: center;
  border: 1px solid var(--cf-border);
  border-radius: var(--mantine-radius-md);
  background: var(--cf-surface);
}

.language[data-selected] {
  border-color: var(--cf-brand);
  background: var(--cf-primary-container);
}

.languageSummary {
  min-width: 6rem;
  padding: 6px 14px;
  border-radius: inherit;
}

.table {
  flex: 1;
  min-height: 12.5rem;
  overflow-y: auto;
  scroll-padding-top: 2.75rem;
  border: 1px solid var(--cf-border);
  border-radius: var(--mantine-radius-lg);
}

.heading,
.row {
  display: grid;
  grid-template-columns: 10.625rem minmax(0, 1fr) minmax(0, 1fr);
  gap: 4px 12px;
  padding: 8px 16px;
  border-bottom: 1px solid var(--cf-border);
}

.heading {
  position: sticky;
  top: 0;
  z-index: 2;
  background: var(--cf-surface);
  color: var(--cf-secondary-text);
  font-size: 0.75rem;
  font-weight: 600;
}

.rows {
  position: relative;
}

.row {
  position: absolute;
  inset-inline: 0;
}

.missing {
  --input-bg: var(--cf-warning-container);
}

@media (width < 48em) {
  .heading,
  .row {
    grid-template-columns: minmax(0, 1fr) minmax(0, 1fr);
    gap: 4px 8px;
    padding-inline: 8px;
  }

  .languageSummary {
    min-width: 0;
    padding-inline: 10px;
  }

  .source {
    display: flex;
    grid-column: 1 / -1;
    gap: 8px;
  }

  .heading .source {
    display: none;
  }
}
