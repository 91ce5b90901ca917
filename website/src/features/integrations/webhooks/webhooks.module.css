.code {
  max-height: 20rem;
  margin: 0;
  padding: 0.75rem;
  border: 1px solid var(--cf-border);
  border-radius: var(--mantine-radius-sm);
  background: var(--cf-surface);
  font-family: var(--mantine-font-family-monospace);
  font-size: var(--mantine-font-size-xs);
  overflow: auto;
}

.excerpt {
  font-family: var(--mantine-font-family-monospace);
  overflow-wrap: anywhere;
}

/* Lines up with the text beside the row's icon. */
.rowBody {
  padding-left: 3rem;
}

@media (width < 36em) {
  .rowBody {
    padding-left: 0;
  }
}

.delivery {
  border-color: var(--cf-border);
}

.deliveryControl,
.deliveryContent {
  padding-inline: 0.5rem;
}

.deliveryControl:hover {
  background: var(--cf-tinted-background);
}
