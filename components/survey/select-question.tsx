import { getLocalizedText, hasAppearance, listChoices, type Choice } from "@cairnfield/form-engine";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { ChoiceCard } from "@/components/ui/choice-card";
import { PickerField } from "@/components/ui/picker-field";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/design-tokens";
import { useCompiledSurvey } from "@/contexts/survey-context";
import { useAppSelector } from "@/hooks/use-store";
import { useFormLanguage } from "@/hooks/use-survey-text";
import { selectWorkingResponse } from "@/store/form-slice";
import { formatAnswer, getSelectedValues } from "@/lib/i18n/form-text";
import { ChoiceSheet } from "./choice-sheet";
import { ClearAnswerButton } from "./clear-answer-button";
import type { QuestionInputProps } from "./question-input-props";

const MAX_INLINE_CHOICE_COUNT = 10;

/** `select_one` and `select_multiple`: cards for a short list, a searchable sheet for a long one. */
export function SelectQuestion(props: QuestionInputProps): ReactNode {
  const { question, path, label, value, hasError, isReadOnly, onChange } = props;
  const { t } = useTranslation();
  const survey = useCompiledSurvey();
  const language = useFormLanguage();
  const choices = useAppSelector((state) =>
    listChoices(survey, selectWorkingResponse(state).formState, path),
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isMultiple = question.type === "select_multiple";
  const selectedValues = getSelectedValues(value);

  function getChoiceLabel(choice: Choice): string {
    return getLocalizedText(survey, choice.labels, language) || choice.value;
  }

  function selectChoice(choice: Choice): void {
    if (!isMultiple) {
      onChange(choice.value);
      setIsSheetOpen(false);
    } else if (selectedValues.includes(choice.value)) {
      onChange(selectedValues.filter((selectedValue) => selectedValue !== choice.value));
    } else {
      onChange([...selectedValues, choice.value]);
    }
  }

  function renderChoice(choice: Choice): ReactNode {
    return (
      <ChoiceCard
        role={isMultiple ? "checkbox" : "radio"}
        label={getChoiceLabel(choice)}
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

  if (choices.length === 0) return <Text isMuted>{t("form.noChoices")}</Text>;

  return (
    <View>
      {hasAppearance(question, "minimal") || choices.length > MAX_INLINE_CHOICE_COUNT ? (
        <PickerField
          label={label}
          value={formatAnswer({ t, survey, language }, question, value)}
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
      {!isMultiple && <ClearAnswerButton {...props} />}
      {isSheetOpen && (
        <ChoiceSheet
          title={label}
          choices={choices}
          getChoiceLabel={getChoiceLabel}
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
