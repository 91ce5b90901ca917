.panel {
  display: flex;
  flex-direction: column;
  height: 100%;
  min-height: 0;
  background: var(--cf-background);
}

.header {
  padding: 1.125rem 1.25rem 0.625rem;
}

.header .stepButton:disabled {
  background: transparent;
  opacity: 0.4;
}

.body {
  flex: 1;
  min-height: 0;
  overflow-y: auto;
  overscroll-behavior: contain;
}

.body:focus-visible {
  outline: 2px solid var(--cf-brand);
  outline-offset: -2px;
}

.section {
  padding: 0.25rem 1.25rem 0.75rem;
}

.section + .section {
  padding-top: 0;
  border-top: 1px solid var(--cf-border);
}

.sectionTitle {
  margin: 1rem 0 0.375rem;
  color: var(--cf-secondary-text);
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

.footer {
  padding: 0.875rem 1.25rem;
  border-top: 1px solid var(--cf-border);
  background: var(--cf-surface);
}

.timeline,
.changes {
  margin: 0;
  padding: 0;
  list-style: none;
}

.timeline {
  padding-top: 0.25rem;
}

.event {
  position: relative;
  display: grid;
  grid-template: auto 1fr / auto minmax(0, 1fr) auto;
  column-gap: 0.625rem;
  min-height: 2.875rem;
  padding-bottom: 0.625rem;
}

.event > :first-child {
  grid-row: span 2;
}

.event:not(:last-child)::before {
  content: "";
  position: absolute;
  top: 1.875rem;
  bottom: 0.25rem;
  left: calc(0.8125rem - 0.5px);
  border-left: 1px solid var(--cf-control-border);
}

.eventDetail {
  grid-column: 2 / -1;
  min-width: 0;
  color: var(--cf-secondary-text);
  font-size: 0.75rem;
}

.changes > li + li {
  margin-top: 0.25rem;
}

.changes b {
  color: var(--cf-text);
  font-weight: 500;
  white-space: pre-wrap;
}

@media (width < 36em) {
  .header,
  .section,
  .footer {
    padding-inline: 1rem;
  }
}

/* Without their icons the four actions fit on one row. */
@media (width < 22.5em) {
  .footer :global(.mantine-Button-section) {
    display: none;
  }
}
