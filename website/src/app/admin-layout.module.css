.layout {
  display: grid;
  grid-template: minmax(0, 1fr) / 13.5rem minmax(0, 1fr);
  height: 100dvh;
}

.topBar {
  display: none;
  align-items: center;
  gap: 0.75rem;
  padding: 0.5rem 0.75rem;
  border-bottom: 1px solid var(--cf-border);
  background: var(--cf-tinted-background);
  color: var(--cf-brand);
}

.sidebar {
  border-right: 1px solid var(--cf-border);
}

.main {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow: auto;
}

@media (width < 62em) {
  .layout {
    grid-template: auto minmax(0, 1fr) / minmax(0, 1fr);
  }

  .topBar {
    display: flex;
  }

  .sidebar {
    display: none;
  }
}
