.viewport {
  border-radius: inherit;
  background: var(--cf-info-container);
}

:has(> .viewport):focus-visible {
  outline: none;
}

/* An outline on the container would lie under the map's canvas. */
:focus-visible > .viewport::after {
  content: "";
  position: absolute;
  inset: 0;
  border: 2px solid var(--cf-brand);
  border-radius: inherit;
  pointer-events: none;
}

.viewport :global(.ol-zoom) {
  top: 0.75rem;
  left: 0.75rem;
  border-radius: var(--mantine-radius-sm);
  background: var(--cf-border);
  box-shadow: var(--mantine-shadow-md);
  overflow: hidden;
}

.viewport :global(.ol-zoom) button {
  width: 2.25rem;
  height: 2.25rem;
  margin: 0;
  border-radius: 0;
  outline: none;
  background: var(--cf-background);
  color: var(--cf-text);
  font-size: 1.25rem;
  font-weight: 400;
  cursor: pointer;
}

.viewport :global(.ol-zoom) button + button {
  margin-top: 1px;
}

.viewport :global(.ol-zoom) button:is(:hover, :focus-visible) {
  background: var(--cf-primary-container);
  color: var(--cf-primary);
}

.viewport :global(.ol-zoom) button:focus-visible {
  outline: 2px solid var(--cf-brand);
  outline-offset: -3px;
}

.viewport :global(.ol-attribution.ol-uncollapsible) {
  border-radius: var(--mantine-radius-xs) 0 0;
  background: var(--cf-background);
}

.viewport :global(.ol-attribution) ul {
  padding: 0.125rem 0.625rem;
  color: var(--cf-secondary-text);
  font-size: 0.6875rem;
  text-shadow: none;
  overflow-wrap: anywhere;
}

.viewport :global(.ol-attribution) li:not(:last-child)::after {
  content: " · ";
}

@media (pointer: coarse) {
  .viewport :global(.ol-zoom) button {
    width: 2.75rem;
    height: 2.75rem;
  }
}
