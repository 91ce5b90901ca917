.entry {
  display: grid;
  grid-template-columns: minmax(0, 5fr) minmax(0, 6fr);
  gap: 0.25rem 0.75rem;
  margin: 0;
  padding-block: 0.3125rem;
  font-size: 0.8125rem;
  line-height: 1.4;
  break-inside: avoid;
}

.entry[data-full-width] {
  display: block;
  break-inside: auto;
}

.entry[data-full-width] > dt {
  margin-bottom: 0.25rem;
  break-after: avoid;
}

.entry > dt {
  color: var(--cf-secondary-text);
  font-weight: 400;
}

.entry > dd {
  margin: 0;
  font-weight: 600;
}

.entry[data-full-width] > dd {
  font-weight: 400;
}

.heading {
  margin-block: 0.75rem 2px;
  font-size: 0.8125rem;
  font-weight: 700;
  break-after: avoid;
}

.text {
  white-space: pre-wrap;
}

.remark {
  color: var(--cf-secondary-text);
  font-weight: 400;
}

.dot {
  display: inline-block;
  width: 0.625rem;
  height: 0.625rem;
  margin-inline-end: 0.5rem;
  border-radius: 50%;
}

.card,
.tableFrame {
  border: 1px solid var(--cf-border);
  border-radius: var(--mantine-radius-sm);
  overflow: clip;
}

.tableFrame tr {
  break-inside: avoid;
}

.card {
  padding: 0 0.625rem 0.25rem;
  break-inside: avoid;
}

.card + .card {
  margin-top: 0.5rem;
}

.cardTitle {
  margin: 0 -0.625rem 0.25rem;
  padding: 0.375rem 0.625rem;
  border-bottom: 1px solid var(--cf-border);
  background: var(--cf-surface);
  color: var(--cf-secondary-text);
  font-size: 0.75rem;
  font-weight: 600;
}

.missingFile {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  max-width: 15rem;
  padding: 0.5rem 0.625rem;
  border-radius: var(--mantine-radius-sm);
  background: var(--cf-warning-container);
  color: var(--cf-warning);
}

.missingFile > svg {
  flex: none;
}

/* The ink is dark in every colour scheme. */
.signature {
  display: block;
  width: 100%;
  max-width: 15rem;
  border: 1px solid var(--cf-border);
  border-radius: var(--mantine-radius-sm);
  background: var(--mantine-color-white);
}

.player {
  display: block;
  width: 100%;
  height: 2.5rem;
}

.printedPhoto {
  display: block;
  max-width: 100%;
  max-height: 75mm;
  border-radius: var(--mantine-radius-xs);
}

.photo {
  position: relative;
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  padding: 0;
  border: 0;
  border-radius: var(--mantine-radius-sm);
  background: var(--cf-neutral-container);
  overflow: hidden;
  cursor: zoom-in;
}

.photo[data-cover] {
  aspect-ratio: 16 / 9;
  border-radius: var(--mantine-radius-md);
}

.photo:focus-visible {
  outline: 2px solid var(--cf-brand);
  outline-offset: 2px;
}

.photo > img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.enlargeMark {
  position: absolute;
  top: 0.5rem;
  right: 0.5rem;
  display: grid;
  place-items: center;
  width: 1.875rem;
  height: 1.875rem;
  border-radius: var(--mantine-radius-sm);
  background: var(--cf-background);
  color: var(--cf-text);
}

.photo:hover .enlargeMark {
  background: var(--cf-primary-container);
  color: var(--cf-primary);
}

.caption {
  position: absolute;
  bottom: 0.5rem;
  left: 0.5rem;
  display: flex;
  align-items: center;
  gap: 0.25rem;
  max-width: calc(100% - 1rem);
  padding: 3px 0.625rem;
  border-radius: var(--mantine-radius-md);
  background: var(--cf-overlay-background);
  color: var(--cf-overlay-text);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

.caption > svg {
  flex: none;
}

.caption > bdi {
  background: inherit;
  overflow: hidden;
  text-overflow: ellipsis;
}
