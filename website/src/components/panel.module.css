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
  padding: 1rem 1.25rem;
}

.heading {
  flex: 1 1 12.5rem;
  min-width: 0;
}

.row {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 3.5rem;
  padding: 0.5rem 1.25rem;
}

.rowText {
  flex: 1;
  min-width: 0;
}

/* A labelled button takes its own line before it squeezes the text. */
.row:has(> :global(.mantine-Button-root)) {
  flex-wrap: wrap;
  justify-content: flex-end;
  row-gap: 0.375rem;
}

.row:has(> :global(.mantine-Button-root)) > .rowText {
  flex-basis: 9rem;
}

@media (width < 36em) {
  .section,
  .row {
    padding-inline: 0.75rem;
  }
}
