.root {
  flex: 0 1 20rem;
  min-width: 0;
}

.wrapper {
  --input-left-section-width: 5rem;
}

.input.input {
  height: 2rem;
  font-size: 0.8125rem;
  font-weight: 600;
}

.caption {
  color: var(--cf-secondary-text);
  font-size: 0.8125rem;
}

.icon {
  display: none;
}

/* The question's label needs the whole row. */
@media (width < 36em) {
  .root {
    flex-basis: 100%;
  }

  .wrapper {
    --input-left-section-width: 2rem;
  }

  .caption {
    display: none;
  }

  .icon {
    display: block;
  }
}
