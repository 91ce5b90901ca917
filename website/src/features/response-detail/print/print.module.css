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
  padding: 16px 12px 40px;
  background: var(--cf-neutral-container);
  print-color-adjust: exact;
}

.toolbar,
.sheet {
  max-width: 210mm;
  margin-inline: auto;
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 8px;
  margin-bottom: 16px;
}

.sheet {
  padding: min(15mm, 5%);
  border-radius: var(--mantine-radius-xs);
  background: var(--cf-background);
  box-shadow: var(--mantine-shadow-md);
}

.header {
  padding-bottom: 12px;
  border-bottom: 2px solid var(--cf-brand);
}

.summary {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  margin-block: 16px 20px;
}

.facts {
  flex: 1 1 280px;
  margin: 0;
  font-size: 0.8125rem;
}

.facts > div {
  display: grid;
  grid-template-columns: 104px minmax(0, 1fr);
  padding-block: 4px;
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
  width: 280px;
  height: 180px;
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
  padding-block: 7px;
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
