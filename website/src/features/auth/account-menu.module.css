.button {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  padding: 6px 8px;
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
