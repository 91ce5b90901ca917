.layout {
  display: grid;
  grid-template-columns: minmax(0, 5fr) minmax(0, 6fr);
  min-height: 100dvh;
}

.hero {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  gap: 3rem;
  padding: 3rem 3.5rem 3.5rem;
  background:
    url("../../components/contour-lines.svg") 0 -8rem / max(170%, 40rem) no-repeat,
    var(--cf-brand-gradient);
  color: var(--mantine-color-white);
}

.introduction {
  display: grid;
  gap: 0.625rem;
  max-width: 27.5rem;
}

.tagline {
  margin: 0 0 1.125rem;
  font-size: 2.5rem;
  font-weight: 700;
  line-height: 1.12;
  letter-spacing: -0.02em;
}

.feature {
  display: flex;
  align-items: center;
  gap: 0.875rem;
  padding: 0.75rem 0.875rem;
  border: 1px solid color-mix(in srgb, currentColor 20%, transparent);
  border-radius: var(--mantine-radius-lg);
  background: color-mix(in srgb, currentColor 10%, transparent);
}

.featureIcon {
  flex: none;
  width: 2.375rem;
  height: 2.375rem;
  padding: 0.5625rem;
  border-radius: 50%;
  background: var(--mantine-color-white);
  color: var(--mantine-color-primary-6);
}

.main {
  display: grid;
  grid-template-columns: minmax(0, 23.75rem);
  place-content: center;
  padding: 2.5rem 1.25rem;
}

@media (width < 56em) {
  .layout {
    grid-template: auto 1fr / minmax(0, 1fr);
  }

  .hero {
    align-items: center;
    padding: 2.25rem 1.25rem;
  }

  .introduction {
    display: none;
  }

  .main {
    align-content: start;
    padding-top: 1.75rem;
  }
}
