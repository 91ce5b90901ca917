.page {
  display: flex;
  flex-direction: column;
  gap: 1.5rem;
  padding: 20px;
  outline: none;
}

.page[data-single-question] {
  --question-label-size: 1.375rem;
  --question-label-weight: 700;
}

.footer {
  min-width: 0;
  margin: 0;
  padding: 12px 20px 16px;
  border: 0;
}

.languageSwitch {
  position: relative;
  display: flex;
  flex: none;
  align-items: center;
  gap: 6px;
  max-width: 50%;
  min-height: 48px;
  padding-inline: 14px;
  border: 1px solid color-mix(in srgb, currentColor 14%, transparent);
  border-radius: 1.5rem;
  background: color-mix(in srgb, currentColor 6%, transparent);
  font-size: 0.875rem;
  font-weight: 600;
}

.languageSwitch span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.languageSwitch:has(:focus-visible) {
  outline: 2px solid;
  outline-offset: 2px;
}

.languageSwitch select {
  position: absolute;
  inset: -1px;
  width: 100%;
  background: var(--cf-background);
  color: var(--cf-text);
  font-size: 1rem;
  opacity: 0;
  cursor: pointer;
}
