import { hasAppearance, listChoices, listSelectedValues, type Choice } from "@cairnfield/form-engine";
import { formatAnswer, usesChoiceSearch } from "@cairnfield/form-text";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useDebouncedCallback } from "use-debounce";
import { PickerField } from "@/components/ui/picker-field";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/design-tokens";
import { useCompiledSurvey } from "@/contexts/survey-context";
import { useFormSelector } from "@/hooks/use-form-selector";
import { useAppSelector } from "@/hooks/use-store";
import { selectWorkingResponse } from "@/store/form-slice";
import { ChoiceOption } from "./choice-option";
import { ChoiceSheet } from "./choice-sheet";
import { ClearAnswerButton } from "./clear-answer-button";
import type { QuestionInputProps } from "./question-input-props";

// Long enough to see the selection, and for the second tap of a double tap to stay on this page.
const QUICK_ADVANCE_DELAY_MS = 300;

/** `select_one` and `select_multiple`: cards for a short list, a searchable sheet for a long one. */
export function SelectQuestion(props: QuestionInputProps): ReactNode {
  const { question, path, label, value, hasError, isReadOnly, onChange, onAdvance } = props;
  const { t } = useTranslation();
  const survey = useCompiledSurvey();
  const choices = useAppSelector((state) =>
    listChoices(survey, selectWorkingResponse(state).formState, path),
  );
  const answerText = useFormSelector((form) => formatAnswer(form, path));
  const scheduleAdvance = useDebouncedCallback(() => onAdvance?.(), QUICK_ADVANCE_DELAY_MS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isMultiple = question.type === "select_multiple";
  const selectedValues = listSelectedValues(value);
  const usesSheet = usesChoiceSearch(question, choices.length);

  function selectChoice(choice: Choice): void {
    if (!isMultiple) {
      onChange(choice.value);
      setIsSheetOpen(false);
      if (hasAppearance(question, "quick")) scheduleAdvance();
    } else if (selectedValues.includes(choice.value)) {
      onChange(selectedValues.filter((selectedValue) => selectedValue !== choice.value));
    } else {
      onChange([...selectedValues, choice.value]);
    }
  }

  function renderChoice(choice: Choice): ReactNode {
    return (
      <ChoiceOption
        path={path}
        choice={choice}
        role={isMultiple ? "checkbox" : "radio"}
        isSelected={selectedValues.includes(choice.value)}
        isDisabled={isReadOnly}
        onPress={() => selectChoice(choice)}
      />
    );
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  if (choices.length === 0 && value === undefined) return <Text isMuted>{t("form.noChoices")}</Text>;

  return (
    <View>
      {usesSheet ? (
        <PickerField
          label={label}
          value={answerText}
          placeholder={t(isMultiple ? "form.selectMultiplePlaceholder" : "form.selectOnePlaceholder")}
          trailingIcon="chevron-down"
          isOpen={isSheetOpen}
          hasError={hasError}
          isReadOnly={isReadOnly}
          onPress={openSheet}
        />
      ) : (
        <View role={isMultiple ? "group" : "radiogroup"} aria-label={label} style={styles.choices}>
          {choices.map((choice) => (
            <View key={choice.value}>{renderChoice(choice)}</View>
          ))}
        </View>
      )}
      {(!isMultiple || usesSheet || (hasError && selectedValues.length > 0)) && (
        <ClearAnswerButton {...props} hasOneChoice={choices.length === 1} />
      )}
      {isSheetOpen && (
        <ChoiceSheet
          title={label}
          path={path}
          choices={choices}
          renderChoice={renderChoice}
          hasDoneButton={isMultiple}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.md },
});
