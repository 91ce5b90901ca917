.dashboard {
  --bar-color: light-dark(#d472b0, #b8558d);

  display: grid;
  gap: 14px;
  container-type: inline-size;
}

.dashboard [aria-busy="true"] {
  opacity: 0.6;
  transition: opacity 150ms 200ms;
}

.topRow,
.activity,
.questionGrid {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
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
  padding-block: 12px;
  background: var(--cf-surface);
}

.totals dl {
  display: grid;
  grid-template-columns: 1fr 1fr;
  row-gap: 16px;
  margin: 0;
}

.statistic {
  padding-inline: 20px 8px;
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
  gap: 4px 8px;
  min-height: 3.25rem;
  padding: 8px 12px 8px 20px;
}

.timelineBody {
  padding: 4px 16px 8px 4px;
}

.timelineBody > p {
  padding-left: 16px;
}

.activeBar {
  fill: var(--cf-brand);
}

.tooltip {
  padding: 5px 10px;
  border-radius: var(--mantine-radius-sm);
  background: var(--cf-text);
  color: var(--cf-background);
  font-size: 0.75rem;
  white-space: nowrap;
}

.tooltip b {
  margin-left: 4px;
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

.colorField {
  flex: 0 1 18.75rem;
  min-width: 0;
  margin-left: auto;
}

.colorInput.colorInput {
  height: 2rem;
  font-size: 0.8125rem;
  font-weight: 600;
  text-overflow: ellipsis;
}

.colorSection.colorSection {
  color: var(--cf-secondary-text);
  font-size: 0.8125rem;
}

.sectionHeader {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  min-height: 1.75rem;
  margin-bottom: 6px;
}

.questions {
  min-width: 0;
}

/* The column count divides the batch size, so that consecutive batches look like one grid. */
.questionGrid + .questionGrid {
  margin-top: 16px;
}

.questionGrid[data-is-deferred] {
  height: 200vh;
}

.question {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-height: 16rem;
  padding: 14px 20px 16px;
}

.questionHeader {
  display: flex;
  align-items: flex-start;
  gap: 4px;
}

.questionHeader > div {
  flex: 1;
  min-width: 0;
}

.questionHeader > button {
  margin: -5px -8px 0 0;
}

@container (width >= 520px) {
  .totals dl {
    grid-template-columns: none;
    grid-auto-columns: 1fr;
    grid-auto-flow: column;
  }

  .statistic + .statistic {
    border-left: 1px solid var(--cf-border);
  }
}

@container (width >= 560px) {
  .questionGrid {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}

@container (width >= 980px) {
  .topRow[data-has-map] {
    grid-template-columns: minmax(0, 31fr) minmax(0, 25fr);
  }
}

@container (width >= 1080px) {
  .questionGrid {
    grid-template-columns: repeat(4, minmax(0, 1fr));
  }
}
