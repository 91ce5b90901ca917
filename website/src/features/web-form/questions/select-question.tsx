import { hasAppearance, listChoices, listSelectedValues } from "@cairnfield/form-engine";
import { getChoiceLabel, usesChoiceSearch } from "@cairnfield/form-text";
import { Text } from "@mantine/core";
import { useDebouncedCallback } from "@mantine/hooks";
import { useId, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RichText } from "../controls/rich-text";
import { useFormHost, useFormSelector } from "../state/form-context";
import { getPosition, movePage } from "../state/navigation";
import { ChoiceSearch } from "./choice-search";
import classes from "./choices.module.css";
import { ClearAnswerButton } from "./clear-answer-button";
import type { QuestionInputProps } from "./question-input-props";

const MAX_SHORT_LABEL_LENGTH = 9;
// Long enough to see the selection, and for the second tap of a double tap to stay on this page.
const QUICK_ADVANCE_DELAY_MS = 300;

/** `select_one` and `select_multiple`: cards for a short list, a search field for a long one. */
export function SelectQuestion(props: QuestionInputProps): ReactNode {
  const { question, path, value, isReadOnly, ariaProps, validityProps, onChange } = props;
  const { t } = useTranslation();
  const { store } = useFormHost();
  const groupName = useId();
  const choices = useFormSelector(({ survey, formState }) => listChoices(survey, formState, path));
  const usesSearch = usesChoiceSearch(question, choices.length);
  const cards = useFormSelector((form) =>
    usesSearch
      ? []
      : choices.map((choice) => ({ value: choice.value, label: getChoiceLabel(form, path, choice) })),
  );
  const isMultiple = question.type === "select_multiple";
  const selectedValues = listSelectedValues(value);
  const scheduleAdvance = useDebouncedCallback(() => {
    if (getPosition(store.getState()).page?.name === path.name) movePage(store, 1);
  }, QUICK_ADVANCE_DELAY_MS);

  function selectValue(choiceValue: string): void {
    if (!isMultiple) onChange(choiceValue);
    else if (selectedValues.includes(choiceValue))
      onChange(selectedValues.filter((other) => other !== choiceValue));
    else onChange([...selectedValues, choiceValue]);
  }

  if (choices.length === 0 && value === undefined)
    return (
      <Text c="dimmed">
        <bdi>{t("form.noChoices")}</bdi>
      </Text>
    );
  const clearButton = !isMultiple && <ClearAnswerButton {...props} hasOneChoice={choices.length === 1} />;
  if (usesSearch) {
    return (
      <>
        <ChoiceSearch {...props} choices={choices} onSelect={selectValue} />
        {clearButton}
      </>
    );
  }

  // Arrow keys also select a radio button, so only a pointer advances.
  const isQuick = !isMultiple && !isReadOnly && hasAppearance(question, "quick");
  const hasShortLabels = cards.every(({ label }) => label.length <= MAX_SHORT_LABEL_LENGTH);
  return (
    <>
      <div
        {...ariaProps}
        {...(!isMultiple && validityProps)}
        role={isMultiple ? "group" : "radiogroup"}
        className={classes.choices}
        data-two-columns={(hasShortLabels && choices.length % 2 === 0) || undefined}
      >
        {cards.map((choice) => (
          <label
            key={choice.value}
            className={classes.choice}
            onPointerUp={isQuick ? () => scheduleAdvance() : undefined}
          >
            <input
              type={isMultiple ? "checkbox" : "radio"}
              name={groupName}
              checked={selectedValues.includes(choice.value)}
              disabled={isReadOnly}
              onChange={() => selectValue(choice.value)}
            />
            <RichText segments={[{ text: choice.label, isBold: false, isItalic: false }]} />
          </label>
        ))}
      </div>
      {clearButton}
    </>
  );
}
