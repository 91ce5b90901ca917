.frame {
  position: relative;
  display: grid;
  grid-template: auto minmax(0, 1fr) auto / minmax(0, 1fr);
  height: 100%;
  border-radius: inherit;
  overflow: hidden;
  isolation: isolate;
}

.map,
.actions,
.message {
  grid-row: 2 / 3;
}

.map {
  position: absolute;
  inset: 0;
}

.controls,
.actions {
  position: absolute;
  top: 0.75rem;
  display: flex;
  align-items: center;
  gap: 0.5rem;
}

/* Only the controls take the pointer, so that the map can be dragged between them. */
.controls {
  right: 5rem;
  left: 4rem;
  flex-wrap: wrap;
  pointer-events: none;
}

.controls > * {
  max-width: 100%;
  pointer-events: auto;
}

.actions {
  right: 0.75rem;
}

/* Below the map, where it hides no point however many lines it has. */
.legend {
  display: flex;
  flex-wrap: wrap;
  grid-row: 3;
  gap: 0.125rem 0.875rem;
  margin: 0;
  padding: 0.375rem 0.75rem;
  border-top: 1px solid var(--cf-border);
  font-size: var(--mantine-font-size-xs);
  list-style: none;
}

.legend li {
  display: flex;
  align-items: center;
  gap: 0.375rem;
}

.legend span {
  max-width: 22ch;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.message {
  position: absolute;
  top: 50%;
  left: 50%;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  width: max-content;
  max-width: calc(100% - 1.5rem);
  padding: 0.4375rem 0.75rem;
  border-radius: var(--mantine-radius-sm);
  background: var(--cf-background);
  box-shadow: var(--mantine-shadow-md);
  font-size: var(--mantine-font-size-sm);
  transform: translate(-50%, -50%);
}

.selection {
  position: absolute;
  width: 1.875rem;
  height: 1.875rem;
  border: 2px solid var(--cf-overlay-brand);
  border-radius: 50%;
  background: color-mix(in srgb, var(--cf-overlay-brand) 16%, transparent);
  box-shadow: 0 0 0 2px var(--mantine-color-white);
  transform: translate(-50%, -50%);
  pointer-events: none;
}

.selection span {
  position: absolute;
  bottom: calc(100% + 0.5rem);
  left: 50%;
  max-width: 15rem;
  padding: 0.3125rem 0.625rem;
  border-radius: var(--mantine-radius-sm);
  background: var(--cf-overlay-background);
  color: var(--cf-overlay-text);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
  transform: translateX(-50%);
}

/* On a phone the controls would hide most of the map, so they go above it. */
@media (width < 36em) {
  .controls {
    position: static;
  }

  .controls:not(:empty) {
    grid-row: 1;
    padding: 0.5rem;
  }
}
