.column {
  width: 100%;
  max-width: 720px;
  margin-inline: auto;
}

.footer {
  position: sticky;
  bottom: 0;
  z-index: 2;
  border-top: 1px solid var(--cf-border);
  background: var(--cf-surface);
}

/* Keeps a focused field from scrolling in behind the footer. */
:has(> .footer) {
  scroll-padding-bottom: 120px;
}

.notice:not(:empty) {
  padding: 12px 20px 0;
}
