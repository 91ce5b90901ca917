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
  margin-bottom: 4px;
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
}

.mantine-Table-thead {
  background: var(--cf-surface);
  color: var(--cf-secondary-text);
  font-size: 0.75rem;
}

.mantine-Table-th {
  font-weight: 600;
}

:is(.mantine-Checkbox-input, .mantine-Radio-radio):not(:checked, :disabled, [data-indeterminate]) {
  border-color: var(--cf-outline);
}

/* Mantine's `respectReducedMotion` covers only what mounts and unmounts. A spinner keeps turning, as a status. */
@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    transition: none !important;
  }
}
