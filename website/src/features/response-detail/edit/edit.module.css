.column {
  width: 100%;
  max-width: 45rem;
  margin-inline: auto;
}

.header {
  padding: 20px max(20px, (100% - 680px) / 2) 16px;
  border-bottom: 1px solid var(--cf-border);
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
