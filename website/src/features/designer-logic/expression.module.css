.reference,
.path {
  color: var(--cf-brand);
}

.string {
  color: var(--cf-success);
}

.keyword,
.name {
  color: var(--cf-info);
}

.invalid {
  background: var(--cf-error-container);
  text-decoration: underline wavy var(--cf-error);
  text-decoration-skip-ink: none;
  text-underline-offset: 3px;
}

.code {
  display: block;
  padding: 8px 12px;
  border: 1px solid var(--cf-border);
  border-radius: var(--mantine-radius-md);
  background: var(--cf-surface);
  font: 0.8125rem / 1.4 var(--mantine-font-family-monospace);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.frame {
  display: flex;
  align-items: flex-start;
  border: 1px solid var(--cf-outline);
  border-radius: var(--mantine-radius-md);
  background: var(--cf-background);
}

.frame:focus-within {
  border-color: var(--cf-brand);
}

.frame[data-invalid="true"] {
  border-color: var(--cf-error);
}

.editor {
  flex: 1;
  min-width: 0;
}

.status {
  display: flex;
  align-items: center;
  gap: 4px;
  height: 2.125rem;
  padding-right: 12px;
  color: var(--cf-success);
  font-size: 0.75rem;
  font-weight: 500;
}
