.mapFrame {
  position: relative;
  height: 15rem;
  background: var(--cf-neutral-container);
}

.map {
  /* OpenLayers logs a warning for a width of 0, which the page has for a moment in a full-page screenshot. */
  min-width: 1px;
  height: 100%;
}

.mapFrame .map :global(.ol-zoom) button {
  width: 3rem;
  height: 3rem;
}

.pin {
  position: absolute;
  top: 50%;
  left: 50%;
  color: var(--cf-secondary-text);
  filter: drop-shadow(0 0 1.5px var(--cf-background)) drop-shadow(0 0 1px var(--cf-background));
  opacity: 0.7;
  translate: -50% -94%;
  pointer-events: none;
}

.pin[data-placed] {
  color: var(--cf-brand);
  opacity: 1;
}

.mapHint {
  position: absolute;
  bottom: 28px;
  left: 50%;
  width: max-content;
  max-width: 90%;
  padding: 4px 12px;
  border-radius: var(--mantine-radius-md);
  background: var(--cf-background);
  font-size: 0.8125rem;
  font-weight: 600;
  translate: -50%;
  pointer-events: none;
}
