.tree {
  flex: 1;
  min-height: 0;
  padding: 2px 12px 8px;
  overflow: hidden auto;
  outline: none;
  scrollbar-width: thin;
}

.row {
  position: absolute;
  inset-inline: calc(var(--depth) * var(--indent)) 0;
  display: flex;
  align-items: center;
  gap: 8px;
  height: var(--row-height);
  padding-inline: 2px 8px;
  border: 1px solid transparent;
  border-radius: var(--mantine-radius-sm);
  font-size: var(--mantine-font-size-sm);
  cursor: pointer;
  user-select: none;
}

/* One guide line for each enclosing container. */
.row::before {
  content: "";
  position: absolute;
  inset: -1px 100% -1px auto;
  width: calc(var(--depth) * var(--indent));
  background: linear-gradient(90deg, transparent 11px, var(--cf-border) 11px 12px, transparent 12px) 0 0 /
    var(--indent);
}

.row:hover,
.settings:hover {
  background: var(--cf-tinted-background);
}

.row[aria-selected="true"],
.row[data-drop-target],
.settings[aria-current="true"] {
  border-color: var(--cf-brand);
  background: var(--cf-primary-container);
  color: var(--cf-primary);
  font-weight: 600;
}

.row[data-drop-target] {
  border-style: dashed;
}

.tree:focus-visible .row[aria-selected="true"] {
  outline: 2px solid var(--cf-brand);
  outline-offset: -1px;
}

.row[data-dragged] {
  opacity: 0.4;
}

.grip {
  display: grid;
  flex: none;
  place-items: center;
  align-self: stretch;
  width: 1.125rem;
  margin-inline-end: -4px;
  color: var(--cf-outline);
  cursor: grab;
  touch-action: none;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 1.5rem;
  height: 1.5rem;
  border-radius: 8px;
  background: var(--cf-neutral-container);
  color: var(--cf-neutral);
}

[aria-selected="true"] > .tile,
[aria-current="true"] > .tile {
  background: var(--cf-brand);
  color: var(--cf-on-brand);
}

.title {
  min-width: 0;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.title[data-container] {
  font-weight: 600;
}

.title[data-untitled] {
  font-style: italic;
  padding-inline-end: 2px;
}

.marks {
  display: flex;
  flex: none;
  align-items: center;
  gap: 6px;
  margin-inline-start: auto;
  color: var(--cf-secondary-text);
}

.chevron {
  display: grid;
  place-items: center;
  width: 1.75rem;
  height: 1.75rem;
  margin-inline: -6px -9px;
}

[aria-expanded="false"] .chevron {
  rotate: -90deg;
}

.dropLine {
  position: absolute;
  inset-inline-end: 0;
  height: 3px;
  margin-top: -1.5px;
  border-radius: 2px;
  background: var(--cf-brand);
  pointer-events: none;
}

.dragPreview {
  width: fit-content;
  max-width: 12.5rem;
  margin-inline-start: 72px;
  padding: 5px 12px;
  border: 1px solid var(--cf-brand);
  border-radius: var(--mantine-radius-sm);
  background: var(--cf-background);
  box-shadow: var(--mantine-shadow-md);
  cursor: grabbing;
}

.settings {
  display: flex;
  flex: none;
  align-items: center;
  gap: 8px;
  height: 2.125rem;
  margin: 0 12px 4px;
  padding-inline: 8px;
  border: 1px solid transparent;
  border-radius: var(--mantine-radius-sm);
  font-size: var(--mantine-font-size-sm);
}
