@page {
  margin: 15mm 15mm 18mm;

  @bottom-right {
    content: "Page " counter(page) " of " counter(pages);
    font: 8pt sans-serif;
  }
}

/* The page shows paper, which is light in every colour scheme. */
html:root:has(.page) {
  color-scheme: light;
}

.page {
  min-height: 100dvh;
  padding: 1rem 0.75rem 2.5rem;
  background: var(--cf-neutral-container);
  print-color-adjust: exact;
}

.toolbar,
.sheet {
  max-width: max(210mm, 49.5rem);
  margin-inline: auto;
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0.5rem;
  margin-bottom: 1rem;
}

.sheet {
  padding: min(15mm, 5%);
  border-radius: var(--mantine-radius-xs);
  background: var(--cf-background);
  box-shadow: var(--mantine-shadow-md);
}

.header {
  padding-bottom: 0.75rem;
  border-bottom: 2px solid var(--cf-brand);
}

.summary {
  display: flex;
  flex-wrap: wrap;
  gap: 1rem;
  margin-block: 1rem 1.25rem;
}

.facts {
  flex: 1 1 17.5rem;
  margin: 0;
  font-size: 0.8125rem;
}

.facts > div {
  display: grid;
  grid-template-columns: 6.5rem minmax(0, 1fr);
  padding-block: 0.25rem;
}

.facts dt {
  color: var(--cf-secondary-text);
}

.facts dd {
  margin: 0;
}

/* A fixed size, because the map is not drawn again for the paper's layout. */
.mapFrame {
  position: relative;
  flex: none;
  width: 17.5rem;
  max-width: 100%;
  height: 11.25rem;
  border: 1px solid var(--cf-border);
  border-radius: var(--mantine-radius-sm);
  overflow: hidden;
}

.map {
  height: 100%;
}

.map :global(.ol-zoom) {
  display: none;
}

.pin {
  position: absolute;
  top: 50%;
  left: 50%;
  color: var(--cf-brand);
  stroke: var(--cf-background);
  stroke-width: 24;
  translate: -50% -94%;
}

.answers > dl {
  padding-block: 0.4375rem;
  border-top: 1px solid var(--cf-border);
}

@media print {
  .page {
    min-height: 0;
    padding: 0;
    background: none;
  }

  .toolbar {
    display: none;
  }

  .sheet {
    max-width: none;
    padding: 0;
    box-shadow: none;
  }
}
