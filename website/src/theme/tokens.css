/* The build rewrites `light-dark()` for older browsers, which works only with a literal `color-scheme`. */
:root[data-mantine-color-scheme="dark"] {
  color-scheme: dark;
}

:root {
  color-scheme: light;

  --cf-background: light-dark(#ffffff, #121212);
  --cf-tinted-background: light-dark(#fef6fb, #1a1116);
  --cf-surface: light-dark(#fafafa, #1e171b);
  --cf-border: light-dark(#f1dce9, #3b2833);
  --cf-control-border: light-dark(#dfcdd8, #54414c);
  --cf-outline: light-dark(#988590, #7f6d78);
  --cf-text: light-dark(#22141d, #ffffff);
  --cf-secondary-text: light-dark(#65525e, #c4b1bc);
  --cf-brand: light-dark(#b8147c, #ff7ac6);
  --cf-on-brand: light-dark(#ffffff, #2b0019);
  --cf-brand-gradient: linear-gradient(135deg, #c91a88, #7d0c56);

  --cf-primary: light-dark(#8a0e5e, #ff7ac6);
  --cf-primary-container: light-dark(#fbe9f4, #3a1a2d);
  --cf-neutral: light-dark(#65525e, #c4b1bc);
  --cf-neutral-container: light-dark(#efe9ed, #2a2227);
  --cf-success: light-dark(#067647, #5fd99b);
  --cf-success-container: light-dark(#e3f7ec, #10291d);
  --cf-warning: light-dark(#8a4b00, #f7c35b);
  --cf-warning-container: light-dark(#fff3d6, #2e2208);
  --cf-error: light-dark(#b93208, #ff9b78);
  --cf-error-container: light-dark(#feece4, #35170d);
  --cf-info: light-dark(#1d5bc4, #8fb8ff);
  --cf-info-container: light-dark(#e6effd, #14223b);

  --cf-chart-bar: light-dark(#d472b0, #b8558d);
  --cf-pane-shadow: -8px 0 24px rgb(34 20 29 / 8%);

  /* For what is drawn over a photo or a map, whose colours do not follow the scheme. */
  --cf-overlay-background: #22141d;
  --cf-overlay-text: #ffffff;
  --cf-overlay-brand: #b8147c;
}

body {
  overflow-wrap: break-word;
}

.mantine-Input-wrapper[data-variant="default"]:not([data-error]) {
  --input-bd: var(--cf-outline);
  --input-bg: var(--cf-background);
}

/* In the error colour a placeholder would read as the refused value. */
.mantine-Input-input::placeholder {
  color: var(--cf-secondary-text);
}

input.mantine-Input-input {
  text-overflow: ellipsis;
}

.mantine-InputWrapper-label {
  margin-bottom: 0.25rem;
}

.mantine-Switch-input:not(:checked):not(:disabled) + .mantine-Switch-track {
  --switch-bg: var(--cf-outline);
}

.mantine-Modal-content {
  border: 1px solid var(--cf-border);
}

.mantine-Modal-title,
.mantine-Drawer-title {
  font-size: 1.125rem;
  font-weight: 700;
  line-height: 1.25;
}

.mantine-Table-thead {
  background: var(--cf-surface);
  color: var(--cf-secondary-text);
  font-size: 0.75rem;
}

.mantine-Table-th {
  font-weight: 600;
}

:is(.mantine-Checkbox-input, .mantine-Radio-radio):not(:checked, :disabled, [data-indeterminate]),
.mantine-RadioIndicator-indicator:not([data-checked], [data-disabled]) {
  border-color: var(--cf-outline);
}

.mantine-RadioCard-card {
  border-color: var(--cf-control-border);
}

.mantine-RadioCard-card[data-checked] {
  border-color: var(--cf-brand);
  background: var(--cf-primary-container);
  box-shadow: inset 0 0 0 1px var(--cf-brand);
}

.mantine-Code-root {
  --code-bg: var(--cf-neutral-container);

  border-radius: var(--mantine-radius-xs);
}

.mantine-Skeleton-root[data-visible]::after {
  background: var(--cf-neutral-container);
}

/* Mantine's `respectReducedMotion` covers only what mounts and unmounts. A spinner keeps turning, as a status. */
@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    transition: none !important;
  }
}
