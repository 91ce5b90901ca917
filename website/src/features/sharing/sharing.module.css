.page {
  display: flex;
  flex: 1 0 auto;
}

.settings {
  flex: 1;
  min-width: 0;
}

.preview {
  position: sticky;
  top: 0;
  width: clamp(24rem, 35%, 32.5rem);
  height: 100dvh;
  border-left: 1px solid var(--cf-border);
}

.addressBar {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  margin: 8px 16px;
  padding: 5px 12px;
  border-radius: var(--mantine-radius-xl);
  background: var(--cf-neutral-container);
  color: var(--cf-secondary-text);
  font-size: 0.75rem;
}

.code {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 10px 10px 10px 16px;
  border: 1px solid var(--cf-border);
  border-radius: var(--mantine-radius-md);
  background: var(--cf-tinted-background);
}

.code > span {
  color: var(--cf-primary);
  font-size: 1.5rem;
  font-weight: 700;
  letter-spacing: 0.05em;
}

.qrCode {
  width: 10.25rem;
}

.qrCode img {
  width: 100%;
  aspect-ratio: 1;
  border: 1px solid var(--cf-border);
  border-radius: var(--mantine-radius-md);
}
