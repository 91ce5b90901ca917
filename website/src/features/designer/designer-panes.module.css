.layout {
  display: grid;
  flex: 1;
  grid-template:
    "outline editor preview" minmax(0, 1fr) / clamp(16.875rem, 25%, 21.25rem) minmax(0, 1fr)
    clamp(21.25rem, 33.3%, 32.5rem);
  min-height: 26.25rem;
}

.switcher {
  display: none;
  grid-area: switcher;
  padding: 8px 16px;
  border-bottom: 1px solid var(--cf-border);
}

.outline,
.editor,
.preview {
  display: flex;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
}

.outline {
  grid-area: outline;
  border-right: 1px solid var(--cf-border);
}

.editor {
  grid-area: editor;
  container-type: inline-size;
}

.preview {
  grid-area: preview;
  border-left: 1px solid var(--cf-border);
  background: var(--cf-surface);
}

@media (width < 80em) {
  .layout {
    grid-template: "outline switcher" auto "outline editor" minmax(0, 1fr) / 18.125rem minmax(0, 1fr);
  }

  .switcher {
    display: block;
  }

  .preview {
    grid-area: editor;
    border-left: 0;
  }

  .layout[data-pane="preview"] .editor,
  .layout:not([data-pane="preview"]) .preview {
    display: none;
  }
}

@media (width < 48em) {
  .layout {
    grid-template: "switcher" auto "editor" minmax(0, 1fr) / minmax(0, 1fr);
  }

  /* The page scrolls instead of the pane, so that the header leaves room for the keyboard. */
  .layout[data-pane="editor"] {
    flex: none;
    grid-template-rows: auto auto;
  }

  .layout[data-pane="preview"] {
    min-height: 42.5rem;
  }

  .switcher {
    position: sticky;
    top: 0;
    z-index: 3;
    background: var(--cf-background);
  }

  .outline {
    grid-area: editor;
    border-right: 0;
  }

  .layout[data-pane="outline"] .editor,
  .layout:not([data-pane="outline"]) .outline {
    display: none;
  }
}
