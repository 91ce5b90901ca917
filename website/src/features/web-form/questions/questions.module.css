.question {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 8px;
  outline: none;
}

.question:empty {
  display: none;
}

.question[data-type="group"]:not([data-marked], :has(+ [data-marked])) {
  margin-bottom: -12px;
}

.question[data-marked] {
  margin-top: 10px;
}

.question[data-marked]::before {
  content: "";
  position: absolute;
  inset: -14px -10px -10px;
  border: 1px dashed var(--cf-brand);
  border-radius: var(--mantine-radius-lg);
  pointer-events: none;
}

.mark {
  position: absolute;
  top: calc(-14px - 0.625rem);
  padding: 1px 0.625rem;
  border-radius: 1rem;
  background: var(--cf-brand);
  color: var(--cf-on-brand);
  font-size: 0.6875rem;
  font-weight: 700;
}

.heading {
  display: flex;
  align-items: flex-start;
  justify-content: space-between;
  gap: 8px;
}

.label {
  min-width: 0;
  font-size: var(--question-label-size, 1.0625rem);
  font-weight: var(--question-label-weight, 600);
  line-height: 1.35;
}

.label[data-long] {
  font-size: 1.0625rem;
  font-weight: 600;
}

.required {
  flex: none;
  padding: 2px 0.625rem;
  border-radius: 1rem;
  background: var(--cf-primary-container);
  color: var(--cf-primary);
  font-size: 0.75rem;
  font-weight: 600;
}

.hint {
  margin-top: -4px;
  color: var(--cf-secondary-text);
  font-size: 0.9375rem;
}

.groupLabel {
  margin: 0;
  color: var(--cf-primary);
  font-size: 0.9375rem;
  font-weight: 700;
}

/* An outer group only gives the context of the group that follows it. */
.question:has(+ [data-type="group"]:not(:empty)) .groupLabel {
  color: var(--cf-secondary-text);
  font-size: 0.8125rem;
  font-weight: 500;
}

.blockingNote {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px;
  border: 2px solid var(--cf-error);
  border-radius: var(--mantine-radius-lg);
  background: var(--cf-error-container);
}

.blockingIcon {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.5rem;
  height: 2.5rem;
  border-radius: 50%;
  background: var(--cf-error);
  color: var(--cf-background);
}

.calculation {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding: 16px;
  border: 1px solid var(--cf-border);
  border-radius: var(--mantine-radius-lg);
  background: linear-gradient(
    120deg,
    var(--cf-primary-container),
    var(--cf-tinted-background) 60%,
    var(--cf-info-container)
  );
  font-variant-numeric: tabular-nums;
}

.calculationIcon {
  display: grid;
  place-items: center;
  width: 2.75rem;
  height: 2.75rem;
  border-radius: var(--mantine-radius-md);
  background: var(--cf-background);
  color: var(--cf-brand);
}

.signKey {
  composes: fieldAction from "../controls/controls.module.css";
  border: 0;
  border-radius: var(--mantine-radius-sm);
  background: var(--cf-primary-container);
  color: var(--cf-primary);
  font-size: 1.25rem;
}

:not(:focus-within) > .signKey {
  display: none;
}

@media (pointer: fine) {
  .signKey {
    display: none !important;
  }
}

.star {
  position: relative;
  display: grid;
  place-items: center;
  width: 3.25rem;
  height: 3.25rem;
  border-radius: var(--mantine-radius-md);
  color: var(--cf-outline);
}

.star:is([data-filled], :hover) {
  color: var(--cf-brand);
}

.star:has(:focus-visible) {
  outline: 2px solid var(--cf-brand);
}

.star input {
  position: absolute;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

.slider {
  composes: card from "../controls/controls.module.css";
  padding: 12px 16px;
}

.slider input {
  display: block;
  width: 100%;
  height: 48px;
  margin: 0;
  /* The browser draws the track in whichever of light and dark contrasts with this. */
  accent-color: var(--cf-secondary-text);
  cursor: pointer;
}

.slider[data-answered] input {
  accent-color: var(--cf-brand);
}

.sliderValue {
  color: var(--cf-secondary-text);
  line-height: 2.25rem;
  text-align: center;
}

.slider[data-answered] .sliderValue {
  color: var(--cf-primary);
  font-size: 1.75rem;
  font-weight: 800;
}
