.button {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  width: 100%;
  padding: 0.375rem 0.5rem;
  border-radius: var(--mantine-radius-md);
}

.button:hover,
.button[aria-expanded="true"] {
  background: var(--cf-primary-container);
}

.identity {
  display: grid;
  flex: 1;
}

.chevrons {
  flex: none;
  rotate: 90deg;
}
