.column {
  width: 100%;
  max-width: 45rem;
  margin-inline: auto;
}

.header {
  padding: 1.25rem calc(20px + max(0px, (100% - 45rem) / 2)) 1rem;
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
  scroll-padding-bottom: 7.5rem;
}

.notice:not(:empty) {
  padding: 0.75rem 1.25rem 0;
}
