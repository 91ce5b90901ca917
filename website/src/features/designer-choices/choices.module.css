.viewport {
  max-height: 26.25rem;
  overflow: hidden auto;
  scrollbar-width: thin;
}

.row {
  display: flex;
  gap: 0.375rem;
  padding-block: 0.1875rem;
}

.fields {
  display: flex;
  flex: 1;
  gap: 0.375rem;
  min-width: 0;
}

[data-stacked="true"] .fields {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
}

.headings {
  composes: row;
  padding-inline: 1.875rem 2.125rem;
  color: var(--cf-secondary-text);
  font-size: 0.75rem;
}

.headings .fields {
  row-gap: 0;
}

.headings span {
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

.choice > button {
  margin-top: calc((2.25rem - var(--ai-size)) / 2);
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
  grid-column: 1 / -1;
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
