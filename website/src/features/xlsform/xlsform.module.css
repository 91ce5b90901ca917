.dialog {
  display: flex;
  flex-direction: column;
}

.dialogBody {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  padding: 0;
}

.scroller {
  position: relative;
  flex: 1;
  min-height: 0;
  padding: 0.25rem 1.25rem 1.25rem;
  overflow: hidden auto;
  scrollbar-width: thin;
}

.footer {
  flex: none;
  padding: 0.875rem 1.25rem;
  border-top: 1px solid var(--cf-border);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 10px;
}

.actions > button {
  height: auto;
  min-height: 2.25rem;
  padding-block: 6px;
}

.actions > button span {
  line-height: 1.25;
  white-space: normal;
}

.dropZone {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 2px;
  padding: 44px 16px;
  border: 1.5px dashed var(--cf-outline);
  border-radius: var(--mantine-radius-lg);
  background: var(--cf-tinted-background);
  text-align: center;
}

.dropZone[data-compact] {
  flex-direction: row;
  gap: 8px;
  padding: 10px 12px;
  color: var(--cf-primary);
  font-size: 0.875rem;
  font-weight: 600;
}

.dropZone svg {
  flex: none;
}

.dropZone:is(:hover, [data-dragging]) {
  border-color: var(--cf-brand);
  background: var(--cf-primary-container);
}

.dropZone[data-dragging] {
  border-style: solid;
}

.issues {
  margin: 0;
  padding: 0;
  border: 1px solid var(--cf-border);
  border-radius: var(--mantine-radius-lg);
  font-size: 0.875rem;
  list-style: none;
  overflow-wrap: anywhere;
}

.issues li {
  display: grid;
  grid-template-columns: 10.625rem minmax(0, 1fr);
  gap: 2px 16px;
  padding: 10px 20px;
  content-visibility: auto;
  contain-intrinsic-block-size: auto 40px;
}

.issues li + li {
  border-top: 1px solid var(--cf-border);
}

.issues p {
  margin: 0;
}

.location {
  display: flex;
  flex-direction: column;
}

.location strong {
  color: var(--cf-warning);
  font-size: 0.875rem;
  font-weight: 600;
}

[data-severity="error"] .location strong {
  color: var(--cf-error);
}

.location,
.effect {
  color: var(--cf-secondary-text);
  font-size: 0.8125rem;
}

.names {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 0;
  padding: 0;
  list-style: none;
}

.names li {
  padding: 2px 8px;
  border-radius: var(--mantine-radius-xs);
  background: var(--cf-neutral-container);
  font-family: var(--mantine-font-family-monospace);
  font-size: 0.75rem;
  overflow-wrap: anywhere;
}

@media (width < 36em) {
  .tabIcon {
    display: none;
  }

  .actions > button {
    flex: 1 1 auto;
  }

  .issues li {
    grid-template-columns: minmax(0, 1fr);
    padding-inline: 12px;
  }

  .location {
    flex-flow: row wrap;
    align-items: baseline;
    column-gap: 14px;
  }
}
