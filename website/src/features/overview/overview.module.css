.dashboard {
  display: grid;
  gap: 0.875rem;
  container-type: inline-size;
}

.dashboard [data-is-stale] {
  opacity: 0.6;
  transition: opacity 150ms 200ms;
}

.topRow,
.activity,
.questionGrid {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 1rem;
}

.activity {
  container-type: inline-size;
}

.totals,
.timeline,
.locations,
.question {
  min-width: 0;
  border: 1px solid var(--cf-border);
  border-radius: var(--mantine-radius-lg);
}

.totals {
  padding-block: 0.75rem;
  background: var(--cf-surface);
}

.totals dl {
  display: grid;
  grid-template-columns: 1fr 1fr;
  row-gap: 1rem;
  margin: 0;
}

.statistic {
  padding-inline: 1.25rem 0.5rem;
  color: var(--cf-secondary-text);
}

.statistic:nth-child(even) {
  border-left: 1px solid var(--cf-border);
}

.statistic dt {
  font-size: 0.8125rem;
  font-weight: 500;
}

.statistic dd {
  margin: 0;
}

.figure {
  color: var(--cf-text);
  font-size: 1.75rem;
  font-weight: 800;
  font-variant-numeric: tabular-nums;
  line-height: 2.25rem;
  white-space: nowrap;
}

.figure small {
  font-size: 1rem;
  font-weight: 600;
  line-height: 1;
}

.caption {
  min-height: 1.125rem;
  font-size: 0.75rem;
  line-height: 1.125rem;
}

.change {
  color: var(--cf-error);
  font-weight: 600;
}

.change[data-has-risen] {
  color: var(--cf-success);
}

.change svg {
  margin-right: 2px;
  vertical-align: -1px;
}

.cardHeader {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.25rem 0.5rem;
  min-height: 3.25rem;
  padding: 0.5rem 0.75rem 0.5rem 1.25rem;
}

.timelineBody {
  padding: 0.25rem 1rem 0.5rem 0.25rem;
}

.timelineBody > p {
  padding-left: 1rem;
}

.activeBar {
  fill: var(--cf-brand);
}

.tooltip {
  padding: 0.3125rem 0.625rem;
  border-radius: var(--mantine-radius-sm);
  background: var(--cf-text);
  color: var(--cf-background);
  font-size: 0.75rem;
  white-space: nowrap;
}

.tooltip b {
  margin-left: 0.25rem;
}

.locations {
  display: flex;
  flex-direction: column;
  overflow: clip;
}

.map {
  display: grid;
  flex: 1;
  min-height: 20rem;
  border-top: 1px solid var(--cf-border);
}

.sectionHeader {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  min-height: 1.75rem;
  margin-bottom: 0.375rem;
}

.questions {
  min-width: 0;
}

/* The column count divides the batch size, so that consecutive batches look like one grid. */
.questionGrid + .questionGrid {
  margin-top: 1rem;
}

.questionGrid[data-is-deferred] {
  height: 200vh;
}

.question {
  display: flex;
  flex-direction: column;
  gap: 0.75rem;
  min-height: 16rem;
  padding: 0.875rem 1.25rem 1rem;
}

.questionHeader {
  display: flex;
  align-items: flex-start;
  gap: 0.25rem;
}

.questionHeader > div {
  flex: 1;
  min-width: 0;
}

.questionHeader > button {
  margin: -0.3125rem -0.5rem 0 0;
}

@media (width < 36em) {
  .map {
    min-height: 25rem;
  }
}

@container (width >= 32.5rem) {
  .totals dl {
    grid-template-columns: none;
    grid-auto-columns: 1fr;
    grid-auto-flow: column;
  }

  .statistic + .statistic {
    border-left: 1px solid var(--cf-border);
  }
}

@container (width >= 35rem) {
  .questionGrid {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}

@container (width >= 61.25rem) {
  .topRow[data-has-map] {
    grid-template-columns: minmax(0, 31fr) minmax(0, 25fr);
  }
}

@container (width >= 67.5rem) {
  .questionGrid {
    grid-template-columns: repeat(4, minmax(0, 1fr));
  }
}
