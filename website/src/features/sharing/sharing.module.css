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
