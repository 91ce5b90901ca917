.header {
  display: flex;
  flex: none;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  min-height: 4.0625rem;
  padding: 8px 16px 8px var(--gutter);
  border-bottom: 1px solid var(--cf-border);
}

.header,
.body {
  --gutter: 24px;
}

.body {
  position: relative;
  flex: 1;
  min-height: 0;
  overflow: hidden auto;
  scrollbar-width: thin;
}

.section {
  display: flex;
  flex-direction: column;
  gap: 14px;
  /* Centres a column of readable width in a wide pane. */
  padding: 18px max(var(--gutter), 50% - 22.5rem);
}

.section [data-fields] {
  /* Clears the sticky pane switcher of a narrow window. */
  scroll-margin-block: 4rem 16px;
}

.section + .section {
  border-top: 1px solid var(--cf-border);
}

.row {
  display: grid;
  grid-template-columns: 3.875rem minmax(0, 1fr);
  gap: 4px 6px;
}

.row[data-wide-label] {
  grid-template-columns: 5.5rem minmax(0, 1fr);
}

.row > :not(.rowLabel) {
  grid-column: 2;
}

.rowLabel {
  padding-top: 0.5rem;
  color: var(--cf-secondary-text);
  font-size: 0.8125rem;
  line-height: 1.25rem;
  overflow-wrap: anywhere;
}

.identity {
  display: grid;
  grid-template-columns: 3.875rem minmax(0, 1fr) auto minmax(0, 1fr);
  gap: 8px 6px;
}

.identity > .rowLabel:not(:first-child) {
  padding-inline: 10px 4px;
}

@container (width < 27.5rem) {
  .header,
  .body {
    --gutter: 16px;
  }

  .identity {
    grid-template-columns: 3.875rem minmax(0, 1fr);
  }

  .identity > .rowLabel:not(:first-child) {
    padding-inline: 0;
  }
}
