.field {
  display: block;
  width: 100%;
  min-width: 0;
  min-height: 3.5rem;
  padding: 14px 16px;
  border: 1px solid var(--cf-outline);
  border-radius: var(--mantine-radius-md);
  outline: none;
  background: var(--cf-background);
  color: var(--cf-text);
  font: inherit;
  text-overflow: ellipsis;
  appearance: none;
}

.field::placeholder {
  color: var(--cf-secondary-text);
}

.field:focus {
  border-color: var(--cf-brand);
  box-shadow: inset 0 0 0 1px var(--cf-brand);
}

.field[aria-invalid="true"] {
  border-color: var(--cf-error);
  box-shadow: inset 0 0 0 1px var(--cf-error);
}

.field[aria-invalid="true"]:focus {
  outline: 3px solid var(--cf-error-container);
}

.field[readonly] {
  background: var(--cf-neutral-container);
}

textarea.field {
  max-height: 20em;
  field-sizing: content;
  resize: vertical;
}

textarea.field[data-multiline] {
  min-height: 7rem;
}

.fieldFrame {
  position: relative;
}

.fieldFrame > .field {
  padding-inline-end: 3.5rem;
}

.fieldAction {
  position: absolute;
  top: 0.25rem;
  inset-inline-end: 0.25rem;
  display: grid;
  place-items: center;
  width: 3rem;
  height: 3rem;
}

.card {
  border: 1px solid var(--cf-border);
  border-radius: var(--mantine-radius-lg);
  background: var(--cf-surface);
  overflow: hidden;
}

.buttonLabel {
  padding-block: 6px;
  line-height: 1.2;
  white-space: normal;
}

.richText {
  white-space: pre-line;
}

.richText strong {
  font-weight: 800;
}

.error {
  display: flex;
  gap: 6px;
  color: var(--cf-error);
  font-size: 0.875rem;
  font-weight: 500;
}

.error > svg {
  flex: none;
  height: 1lh;
}

[dir="rtl"] .directionalIcon {
  scale: -1 1;
}

.cardFooter {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: 8px;
  padding: 8px;
  padding-inline-start: 14px;
  border-top: 1px solid var(--cf-border);
}

.cardFooter:first-child {
  border-top: 0;
}
