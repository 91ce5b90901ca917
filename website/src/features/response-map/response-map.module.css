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
  top: 12px;
  display: flex;
  align-items: center;
  gap: 8px;
}

/* Only the controls take the pointer, so that the map can be dragged between them. */
.controls {
  right: 5rem;
  left: 64px;
  flex-wrap: wrap;
  pointer-events: none;
}

.controls > * {
  max-width: 100%;
  pointer-events: auto;
}

.actions {
  right: 12px;
}

.legend,
.message {
  position: absolute;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  padding: 7px 12px;
  border-radius: var(--mantine-radius-sm);
  background: var(--cf-background);
  box-shadow: var(--mantine-shadow-md);
  font-size: var(--mantine-font-size-xs);
}

.legend {
  bottom: 1.625rem;
  left: 12px;
  gap: 0.125rem 0.875rem;
  max-width: calc(100% - 1.5rem);
  margin: 0;
  list-style: none;
}

.legend li {
  display: flex;
  align-items: center;
  gap: 6px;
}

.legend span {
  max-width: 22ch;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.message {
  top: 50%;
  left: 50%;
  justify-content: center;
  gap: 8px;
  width: max-content;
  max-width: calc(100% - 1.5rem);
  font-size: var(--mantine-font-size-sm);
  transform: translate(-50%, -50%);
}

.selection {
  position: absolute;
  width: 1.875rem;
  height: 1.875rem;
  border: 2px solid #b8147c;
  border-radius: 50%;
  background: rgb(184 20 124 / 16%);
  box-shadow: 0 0 0 2px #fff;
  transform: translate(-50%, -50%);
  pointer-events: none;
}

.selection span {
  position: absolute;
  bottom: calc(100% + 8px);
  left: 50%;
  max-width: 15rem;
  padding: 5px 10px;
  border-radius: var(--mantine-radius-sm);
  background: #22141d;
  color: #fff;
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
  transform: translateX(-50%);
}

/* On a phone the controls and the legend would hide most of the map, so they go above and below it. */
@media (width < 36em) {
  .controls,
  .legend {
    position: static;
    max-width: none;
    box-shadow: none;
  }

  .controls:not(:empty) {
    grid-row: 1;
    padding: 0.5rem;
  }

  .legend {
    grid-row: 3;
  }
}
