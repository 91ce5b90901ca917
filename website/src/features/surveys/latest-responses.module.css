.link {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  padding: 0.5rem 1.25rem;
  color: inherit;
  text-decoration: none;
}

.link:is(:hover, :active) {
  background: var(--cf-tinted-background);
}

/* The panel clips an outline that is drawn outside the row. */
.link:focus-visible {
  border-radius: var(--mantine-radius-lg);
  outline-offset: -2px;
}

.surveyIcon {
  display: flex;
  color: var(--cf-brand);
}

.body {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.25rem 0.75rem;
  min-width: 0;
}

.titles {
  flex: 1000 1 11rem;
  min-width: 0;
}

/* Beside the titles it keeps its basis, so the authors line up. Below them it fills the line. */
.receipt {
  display: flex;
  flex: 1 1 15rem;
  align-items: center;
  justify-content: space-between;
  gap: 0.5rem;
  min-width: 0;
  font-size: 0.8125rem;
  line-height: 1.25;
}

.receipt time {
  flex: none;
  color: var(--cf-secondary-text);
}

.author {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  min-width: 0;
}

.chevron {
  flex: none;
  color: var(--cf-secondary-text);
}

@media (width < 36em) {
  .link {
    padding-inline: 0.75rem;
  }
}
