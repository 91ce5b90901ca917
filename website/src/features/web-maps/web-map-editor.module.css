.header {
  display: flex;
  flex: none;
  align-items: center;
  gap: 0.5rem;
  padding: 0.875rem 1.25rem 0.875rem 0.75rem;
  border-bottom: 1px solid var(--cf-border);
}

.body {
  display: grid;
  flex: 1 0 0;
  grid-template: minmax(0, 1fr) / 23.75rem minmax(0, 1fr);
  min-height: 26.25rem;
}

.sidePanel {
  position: relative;
  border-right: 1px solid var(--cf-border);
  overflow-y: auto;
}

.section {
  display: flex;
  flex-direction: column;
  gap: 0.625rem;
  padding: 1rem 1.25rem;
}

.section + .section {
  border-top: 1px solid var(--cf-border);
}

.list {
  margin: 0 -0.75rem;
  padding: 0;
  list-style: none;
}

.item {
  position: relative;
  display: flex;
  align-items: flex-start;
  padding-block: 0.25rem;
  border-radius: var(--mantine-radius-md);
  background: var(--cf-background);
}

.item:hover,
.item[data-dragging] {
  background: var(--cf-tinted-background);
}

.item[data-dragging] {
  z-index: 1;
  box-shadow: var(--mantine-shadow-md);
}

.handle {
  display: grid;
  flex: none;
  place-items: center;
  width: 1.75rem;
  height: 2.75rem;
  border-radius: var(--mantine-radius-sm);
  color: var(--cf-secondary-text);
  cursor: grab;
  touch-action: none;
}

.row {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 0.25rem;
  min-width: 0;
  min-height: 2.75rem;
}

.rowButton {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 0.625rem;
  min-width: 0;
  min-height: 2.75rem;
  border-radius: var(--mantine-radius-sm);
  overflow-wrap: anywhere;
}

.preview {
  position: relative;
}

.map {
  position: absolute;
  inset: 0;
}

.readout {
  position: absolute;
  top: 0.75rem;
  right: 0.75rem;
  display: flex;
  gap: 0.75rem;
  padding: 0.5rem 0.75rem;
  border-radius: var(--mantine-radius-sm);
  background: var(--cf-background);
  box-shadow: var(--mantine-shadow-md);
  color: var(--cf-secondary-text);
  font-size: 0.75rem;
  font-variant-numeric: tabular-nums;
  pointer-events: none;
}

.readout b {
  color: var(--cf-text);
  font-weight: 600;
}

@media (width < 48em) {
  .header {
    padding: 0.5rem;
  }

  .body {
    grid-template: minmax(0, 2fr) minmax(0, 3fr) / minmax(0, 1fr);
    min-height: 32.5rem;
  }

  .preview {
    grid-row: 1;
  }

  .sidePanel {
    border-top: 1px solid var(--cf-border);
    border-right: none;
  }

  .section {
    padding-inline: 1rem;
  }
}
