.headerContent,
.column {
  max-width: 40rem;
  margin-inline: auto;
}

.frame {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

.header {
  background:
    url("../../components/contour-lines.svg") calc(50% + min(50vw - 20px, 340px)) calc(100% + 200px) / 680px
      no-repeat,
    var(--cf-brand-gradient);
  color: var(--mantine-color-white);
}

.headerContent {
  padding: 12px 20px 18px;
}

.brand {
  display: flex;
}

.title {
  margin: 6px 0 0;
  font-size: 1.5rem;
  line-height: 1.25;
}

.column {
  display: flex;
  flex-direction: column;
  width: 100%;
}

.column [data-question-name] {
  scroll-margin-block: 24px;
}

.pageFooter {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 0 8px;
  margin-top: auto;
  padding: 8px 12px 16px;
}

.formTop {
  padding: 16px 20px 0;
}

.formTop:empty {
  display: none;
}

.saveFailure {
  position: sticky;
  top: 0;
  z-index: 2;
  padding: 12px 20px 0;
}

.statusMessage {
  outline: none;
}

@media (width >= 45em) {
  .frame {
    background: var(--cf-tinted-background);
  }

  .frame .headerContent {
    padding: 20px 0 68px;
  }

  .frame .title {
    margin-top: 12px;
    font-size: 1.875rem;
  }

  .column {
    margin-block: -44px 8px;
    padding: 12px;
    border: 1px solid var(--cf-border);
    border-radius: var(--mantine-radius-xl);
    background: var(--cf-background);
    box-shadow: var(--mantine-shadow-sm);
  }

  .pageFooter {
    margin-top: 0;
  }
}
