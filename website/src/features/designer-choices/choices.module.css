.table {
  overflow-x: auto;
  scrollbar-width: thin;
}

.content {
  min-width: calc(var(--link-count) * 9.5rem + 13.75rem);
}

.viewport {
  max-height: 26.25rem;
  overflow: hidden auto;
  scrollbar-width: thin;
}

.row {
  display: flex;
  align-items: center;
  gap: 6px;
  height: 2.625rem;
}

.headings {
  composes: row;
  height: 1.375rem;
  padding-inline: calc(1.5rem + 6px) calc(1.75rem + 6px);
  color: var(--cf-secondary-text);
  font-size: 0.75rem;
}

.headings > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.choice {
  composes: row;
  position: absolute;
  inset-inline: 0;
  border-radius: var(--mantine-radius-md);
}

.choice[data-highlighted="true"] {
  z-index: 1;
  background: var(--cf-primary-container);
}

.handle {
  cursor: grab;
  touch-action: none;
}

.label {
  flex: 3 1 0;
  min-width: 0;
}

.cell {
  flex: 2 1 0;
  min-width: 0;
}

.valueInput {
  color: var(--cf-secondary-text);
  font-family: var(--mantine-font-family-monospace);
  font-size: 0.75rem;
  text-overflow: ellipsis;
}

.newChoice:not(:focus) {
  border-style: dashed;
}
