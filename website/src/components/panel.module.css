.panel {
  min-width: 0;
  border: 1px solid var(--cf-border);
  border-radius: var(--mantine-radius-lg);
  overflow: clip;
}

.panel > * + * {
  border-top: 1px solid var(--cf-border);
}

.section {
  padding: 16px 20px;
}

.heading {
  flex: 1 1 200px;
  min-width: 0;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding: 8px 20px;
}

.rowText {
  flex: 1;
  min-width: 0;
}

@media (width < 36em) {
  .section,
  .row {
    padding-inline: 12px;
  }
}
