.choices {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
}

.choices[data-two-columns] {
  grid-template-columns: repeat(auto-fit, minmax(max(9em, 40%), 1fr));
}

.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 3.5rem;
  padding: 10px 14px;
  border: 1px solid var(--cf-border);
  border-radius: var(--mantine-radius-md);
  background: var(--cf-surface);
  overflow-wrap: anywhere;
  cursor: pointer;
}

.choice:is(:hover, :active) {
  border-color: var(--cf-outline);
}

.choice:has(:checked) {
  border-color: var(--cf-brand);
  background: var(--cf-primary-container);
  box-shadow: inset 0 0 0 1px var(--cf-brand);
  font-weight: 600;
}

.choice:has(:focus-visible) {
  outline: 2px solid var(--cf-brand);
  outline-offset: 2px;
}

.choice:has(:disabled) {
  pointer-events: none;
}

.choice input {
  display: grid;
  flex: none;
  place-content: center;
  width: 1.375rem;
  height: 1.375rem;
  margin: 0;
  border: 2px solid var(--cf-outline);
  border-radius: 50%;
  outline: none;
  appearance: none;
  cursor: inherit;
}

.choice input[type="checkbox"] {
  border-radius: var(--mantine-radius-xs);
}

.choice input:checked {
  border-color: var(--cf-brand);
}

.choice input[type="radio"]:checked::before {
  content: "";
  border: 0.375rem solid var(--cf-brand);
  border-radius: 50%;
}

.choice input[type="checkbox"]:checked {
  background: var(--cf-brand);
}

.choice input[type="checkbox"]:checked::before {
  content: "";
  width: 0.375rem;
  height: 0.6875rem;
  border: solid var(--cf-on-brand);
  border-width: 0 0.125rem 0.125rem 0;
  transform: translateY(-1px) rotate(45deg);
}

.choices:not(:has(:checked))[aria-invalid="true"] .choice {
  border-color: var(--cf-error);
}

.option {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 48px;
  font-size: 1rem;
}

.option[aria-checked="true"]:not([data-combobox-selected]) {
  background: var(--cf-primary-container);
  color: var(--cf-primary);
  font-weight: 600;
}
