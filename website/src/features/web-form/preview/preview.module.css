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

.header {
  padding: 10px 20px 12px;
  border-bottom: 1px solid var(--cf-border);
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
