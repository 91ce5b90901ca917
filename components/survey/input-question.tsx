import { getQuestion, getQuestionState, type QuestionPath, type QuestionType } from "@cairnfield/form-engine";
import type { ComponentType, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FieldError } from "@/components/ui/field-error";
import { Pill } from "@/components/ui/pill";
import { spacing } from "@/constants/design-tokens";
import { useCompiledSurvey } from "@/contexts/survey-context";
import { useQuestionError } from "@/hooks/use-question-error";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { useSurveyText } from "@/hooks/use-survey-text";
import { getPlainText } from "@/lib/i18n/form-text";
import { selectWorkingResponse } from "@/store/form-slice";
import { changeAnswer } from "@/store/form-thunks";
import { DateQuestion } from "./date-question";
import { NumberQuestion } from "./number-question";
import type { QuestionInputProps } from "./question-input-props";
import { RichText } from "./rich-text";
import { SelectQuestion } from "./select-question";
import { TextQuestion } from "./text-question";
import { UnsupportedQuestion } from "./unsupported-question";

const INPUTS_BY_TYPE: Partial<Record<QuestionType, ComponentType<QuestionInputProps>>> = {
  text: TextQuestion,
  integer: NumberQuestion,
  decimal: NumberQuestion,
  select_one: SelectQuestion,
  select_multiple: SelectQuestion,
  date: DateQuestion,
};

interface InputQuestionProps {
  path: QuestionPath;
  isAloneOnPage: boolean;
}

/** Connects one question to the store and draws its label, hint, input and error. */
export function InputQuestion({ path, isAloneOnPage }: InputQuestionProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const survey = useCompiledSurvey();
  const question = getQuestion(survey, path.name);
  const label = useSurveyText(path, question.labels);
  const hint = useSurveyText(path, question.hints);
  const value = useAppSelector(
    (state) => getQuestionState(selectWorkingResponse(state).formState, path).value,
  );
  const errorMessage = useQuestionError(path);
  const Input = INPUTS_BY_TYPE[question.type] ?? UnsupportedQuestion;

  return (
    <View style={styles.question}>
      <View style={isAloneOnPage ? styles.stackedHeading : styles.inlineHeading}>
        <RichText
          segments={label}
          role="heading"
          variant={isAloneOnPage ? "heading" : "label"}
          style={!isAloneOnPage && styles.inlineLabel}
        />
        {question.required && <Pill tone="primary" label={t("form.required")} />}
      </View>
      <RichText segments={hint} variant={isAloneOnPage ? "body" : "secondary"} isMuted style={styles.hint} />
      <View style={isAloneOnPage && styles.spacedInput}>
        <Input
          question={question}
          path={path}
          label={getPlainText(label)}
          value={value}
          hasError={errorMessage !== undefined}
          isReadOnly={question.readOnly ?? false}
          onChange={(newValue) => dispatch(changeAnswer(survey, path, newValue))}
        />
      </View>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.sm },
  stackedHeading: { flexDirection: "column-reverse", alignItems: "flex-start", gap: spacing.sm },
  inlineHeading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  inlineLabel: { flexGrow: 1, flexBasis: "65%" },
  hint: { marginTop: -spacing.xs },
  spacedInput: { marginTop: spacing.md },
});
