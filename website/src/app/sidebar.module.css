.sidebar {
  display: flex;
  flex-direction: column;
  gap: 2px;
  height: 100dvh;
  padding: 1.25rem 0.625rem 0.5rem;
  overflow-y: auto;
  background: var(--cf-tinted-background);
}

.sidebar a {
  display: flex;
  flex: none;
  align-items: center;
  gap: 0.625rem;
  text-decoration: none;
}

.brand {
  padding-inline: 0.5rem;
  color: var(--cf-brand);
}

.heading {
  margin: 1.25rem 0.875rem 0.25rem;
  color: var(--cf-secondary-text);
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.section,
.survey {
  padding: 0.5rem 0.8125rem;
  border: 1px solid transparent;
  border-radius: var(--mantine-radius-md);
  color: var(--cf-secondary-text);
  font-size: 0.875rem;
  font-weight: 500;
}

.section:hover,
.survey:hover {
  background: var(--cf-primary-container);
}

.section[aria-current] {
  border-color: var(--cf-border);
  background: var(--cf-background);
  color: var(--cf-primary);
  font-weight: 600;
}

.survey {
  padding-block: 0.3125rem;
  font-size: 0.8125rem;
  font-weight: 400;
}

.survey svg {
  flex: none;
  margin-inline: 1px;
}

.survey span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.survey[aria-current] {
  color: var(--cf-text);
  font-weight: 600;
}

.account {
  margin-top: auto;
  padding-top: 0.5rem;
  border-top: 1px solid var(--cf-border);
}
