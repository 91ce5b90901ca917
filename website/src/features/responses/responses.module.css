.page {
  --detail-width: 23.5rem;

  position: relative;
  display: flex;
  flex: 1;
  min-height: 0;
}

.page:has(.detailPane) {
  padding-right: var(--detail-width);
}

.scrollArea {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow-y: auto;
}

/* Positioned against `.page`, so it spans the header and does not scroll with it. */
.detailPane {
  position: absolute;
  inset: 0 0 0 auto;
  width: var(--detail-width);
  border-left: 1px solid var(--cf-border);
  background: var(--cf-background);
  box-shadow: var(--cf-pane-shadow);
}

.card {
  position: relative;
  display: flex;
  flex: 1 1 0;
  flex-direction: column;
  min-height: 32.5rem;
  margin-bottom: 0.5rem;
  overflow: clip;
  border: 1px solid var(--cf-border);
  border-radius: var(--mantine-radius-lg);
}

.card > * + * {
  border-top: 1px solid var(--cf-border);
}

.map {
  position: relative;
  flex: 0 0 44%;
  min-height: 16.25rem;
}

.mapControl {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  min-height: 2rem;
  padding-inline: 0.625rem;
  border: 1px solid var(--cf-outline);
  border-radius: var(--mantine-radius-md);
  background: var(--cf-background);
  font-size: 0.8125rem;
  font-weight: 500;
  cursor: pointer;
}

.rows {
  display: flex;
  flex: 1 1 0;
  flex-direction: column;
  overflow: auto;
  scroll-padding-top: 2.25rem;
}

.rows[aria-busy="true"] tbody {
  opacity: 0.55;
  transition: opacity 150ms 150ms;
}

/* In a short window the end of the card is out of view. */
.selectionBar {
  position: sticky;
  z-index: 3;
  bottom: 0;
  background: var(--cf-tinted-background);
}

.scrollArea:has(.selectionBar) {
  scroll-padding-bottom: 5rem;
}

.table.table {
  border-collapse: separate;
  border-spacing: 0;
  font-size: 0.8125rem;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.table thead {
  position: sticky;
  z-index: 2;
  top: 0;
}

.table :is(th, td) {
  height: 2.3125rem;
  padding: 0 0.625rem;
  border-bottom: 1px solid var(--cf-border);
  background: var(--row-background, var(--cf-surface));
}

.row {
  --row-background: var(--cf-background);

  cursor: pointer;
}

.row:is(:hover, :has(:checked)) {
  --row-background: var(--cf-tinted-background);
}

.row.row[aria-current="true"] {
  --row-background: var(--cf-primary-container);
}

.row[aria-current="true"] > :first-child {
  box-shadow: inset 3px 0 var(--cf-brand);
}

.table .checkboxCell {
  width: 2.625rem;
  padding: 0;
}

.checkboxCell > label {
  display: flex;
  align-items: center;
  height: 2.25rem;
  padding-inline: 1.125rem 0.5rem;
  cursor: pointer;
}

.receivedCell {
  width: 1px;
  color: var(--cf-secondary-text);
}

.openButton.openButton {
  min-width: 1.5rem;
  min-height: 1.5rem;
  font: inherit;
  font-weight: 600;
}

.row[aria-current="true"] .openButton {
  color: var(--cf-primary);
}

.sortButton.sortButton {
  display: inline-flex;
  align-items: center;
  gap: 0.25rem;
  min-height: 1.5rem;
  color: var(--cf-text);
  font: inherit;
}

.cellContent {
  display: inline-flex;
  align-items: center;
  gap: 0.5rem;
  vertical-align: middle;
}

.cellText,
.headingText {
  max-width: 13.75rem;
  overflow: hidden;
  text-overflow: ellipsis;
}

.headingText {
  display: inline-block;
  max-width: 10.625rem;
  vertical-align: middle;
}

/* Beside the detail pane, cells are tighter and headings wrap, so that the default columns fit. */
.page:has(.detailPane) .table :is(th, td):not(.checkboxCell) {
  padding-inline: 0.5rem;
}

.page:has(.detailPane) .headingText {
  display: -webkit-inline-box;
  min-width: 4rem;
  line-height: 1.2;
  white-space: normal;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.secondaryText {
  color: var(--cf-secondary-text);
}

/* The time and the marks stay in view while the answers scroll sideways. */
@media (width >= 48em) {
  .receivedCell {
    position: sticky;
    z-index: 1;
    right: 0;
    box-shadow:
      inset 1px 0 var(--cf-border),
      -6px 0 6px -2px var(--row-background, var(--cf-surface));
  }
}

/* A message alone must not start below the window's edge. */
.card:not(:has(.table)),
.card:not(:has(.table)) > .rows {
  flex-basis: auto;
  flex-shrink: 0;
  min-height: 0;
}

@media (width < 48em) {
  .card {
    min-height: 48.75rem;
  }

  .map {
    flex-basis: 22.5rem;
  }

  .table td {
    height: 2.75rem;
  }
}

@media (width < 36em) {
  /* Without their icons the actions fit on one row. */
  .selectionBar :global(.mantine-Button-section) {
    display: none;
  }

  /* The map's controls take rows of their own. */
  .card {
    min-height: 56rem;
  }

  .map {
    flex-basis: 30rem;
  }
}
