.barList,
.legend,
.histogram {
  margin: 0;
  padding: 0;
  list-style: none;
}

.barList,
.legend {
  display: grid;
  column-gap: 0.5rem;
}

.barList {
  grid-template-columns: fit-content(52%) minmax(0, 1fr) auto;
  margin-inline: -0.375rem;
}

.legend {
  flex: 1;
  grid-template-columns: auto minmax(0, 1fr) auto;
  column-gap: 0.375rem;
  min-width: 0;
  max-width: 12.5rem;
  margin-right: -0.375rem;
}

.item,
.row.row {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: subgrid;
}

.row.row {
  align-items: center;
  min-height: 1.8125rem;
  padding-inline: 0.375rem;
  border-radius: var(--mantine-radius-xs);
  font-size: 0.8125rem;
}

button.row:hover,
button.row[aria-pressed="true"] {
  background: var(--cf-primary-container);
}

.label {
  display: -webkit-box;
  max-width: 100%;
  overflow: hidden;
  line-height: 1.2;
  text-align: left;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}

.row .label {
  margin-block: 0.1875rem;
}

.ringText .label {
  text-align: center;
  -webkit-line-clamp: 1;
}

.count {
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.bar {
  min-width: 2px;
  max-width: 100%;
  height: 0.875rem;
  border-radius: 2px 4px 4px 2px;
  background: var(--cf-chart-bar);
}

.column {
  position: absolute;
  bottom: 0;
  width: 100%;
  min-height: 2px;
  border-radius: 4px 4px 0 0;
  background: var(--cf-chart-bar);
}

:is(.bar, .column)[data-is-top],
.histogram li:hover .column {
  background: var(--cf-brand);
}

:is(.bar, .column)[data-is-hidden] {
  visibility: hidden;
}

.histogram {
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 3px;
  min-height: 9.25rem;
  margin-bottom: 1.375rem;
  padding-top: 1.25rem;
  border-bottom: 1px solid var(--cf-control-border);
  font-size: 0.75rem;
}

.histogram li {
  position: relative;
  flex: 1;
  max-width: 4.5rem;
}

.column b,
.tick {
  position: absolute;
  left: 50%;
  white-space: nowrap;
  transform: translateX(-50%);
}

.column b {
  bottom: calc(100% + 1px);
}

.tick {
  top: calc(100% + 0.3125rem);
  color: var(--cf-secondary-text);
}

.histogram[data-has-edge-ticks] .tick {
  left: -1px;
}

.histogram[data-has-edge-ticks] li:first-child .tick {
  transform: translateX(max(-50%, -0.75rem));
}

.donut {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
}

.ring {
  position: relative;
  flex: none;
  pointer-events: none;
}

.ringText {
  position: absolute;
  inset: 1.5rem;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  color: var(--cf-secondary-text);
  font-size: 0.75rem;
}

.ringText b {
  color: var(--cf-text);
  font-size: 1.375rem;
  line-height: 1.15;
}

.answerCount {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 0.625rem;
  color: var(--cf-secondary-text);
  font-size: 0.875rem;
}

.answerCount b {
  color: var(--cf-text);
  font-size: 1.25rem;
}

.tableArea {
  max-height: 17.5rem;
  margin-inline: -0.375rem;
  overflow-y: auto;
}

.statistics {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0.25rem 0.75rem;
  margin: 0 0.375rem 0.5rem;
  font-size: 0.75rem;
}

.statistics dt {
  color: var(--cf-secondary-text);
}

.statistics dd {
  margin: 0;
  font-size: 0.875rem;
  font-weight: 700;
}

.table.table {
  font-size: 0.8125rem;
  font-variant-numeric: tabular-nums;
}

.table td:first-child {
  overflow-wrap: anywhere;
}

.table :is(th, td):not(:first-child) {
  text-align: right;
}
