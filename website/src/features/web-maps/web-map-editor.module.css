.header {
  display: flex;
  flex: none;
  align-items: center;
  gap: 8px;
  padding: 14px 20px 14px 12px;
  border-bottom: 1px solid var(--cf-border);
}

.body {
  display: grid;
  flex: 1 0 0;
  grid-template: minmax(0, 1fr) / 380px minmax(0, 1fr);
  min-height: 420px;
}

.sidePanel {
  position: relative;
  border-right: 1px solid var(--cf-border);
  overflow-y: auto;
}

.section {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 16px 20px;
}

.section + .section {
  border-top: 1px solid var(--cf-border);
}

.list {
  margin: 0 -12px;
  padding: 0;
  list-style: none;
}

.item {
  position: relative;
  display: flex;
  align-items: flex-start;
  padding-block: 4px;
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
  width: 28px;
  height: 44px;
  border-radius: var(--mantine-radius-sm);
  color: var(--cf-secondary-text);
  cursor: grab;
  touch-action: none;
}

.row {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 4px;
  min-width: 0;
  min-height: 44px;
}

.rowButton {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 10px;
  min-width: 0;
  min-height: 44px;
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
  top: 12px;
  right: 12px;
  display: flex;
  gap: 12px;
  padding: 8px 12px;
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
    padding: 8px;
  }

  .body {
    grid-template: minmax(0, 2fr) minmax(0, 3fr) / minmax(0, 1fr);
    min-height: 520px;
  }

  .preview {
    grid-row: 1;
  }

  .sidePanel {
    border-top: 1px solid var(--cf-border);
    border-right: none;
  }

  .section {
    padding-inline: 16px;
  }
}
