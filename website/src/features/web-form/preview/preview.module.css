.pane {
  display: flex;
  flex-direction: column;
  gap: 12px;
  height: 100%;
  min-height: 0;
  padding: 14px 20px 20px;
  background: var(--cf-surface);
}

.frameContainer {
  display: flex;
  flex: 1;
  justify-content: center;
  min-height: 0;
}

.frame {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  max-width: 24.375rem;
  border: 1px solid var(--cf-control-border);
  border-radius: var(--mantine-radius-xl);
  background: var(--cf-background);
  box-shadow: var(--mantine-shadow-md);
  overflow: clip;
}

.screen {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}

.progress {
  padding: 10px 20px;
  border-bottom: 1px solid var(--cf-border);
}

.progress:empty {
  padding-top: 0;
}

/* The brand header's colour already separates it from the questions. */
header + .progress:empty {
  display: none;
}

.scroller {
  position: relative;
  flex: 1 1 0;
  outline-offset: -2px;
  overflow: hidden auto;
  overscroll-behavior: contain;
  scrollbar-width: thin;
}

.notice {
  margin: 8px 12px;
}

.footer {
  border-top: 1px solid var(--cf-border);
}

@media (width < 36em) {
  .pane {
    padding-inline: 12px;
  }
}
