import { getQuestion, getQuestionState, type QuestionPath, type QuestionType } from "@cairnfield/form-engine";
import { getPlainText, isLongLabel } from "@cairnfield/form-text";
import type { ComponentType, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FieldError } from "@/components/ui/field-error";
import { Pill } from "@/components/ui/pill";
import { spacing } from "@/constants/design-tokens";
import { useCompiledSurvey } from "@/contexts/survey-context";
import { useFormSelector } from "@/hooks/use-form-selector";
import { useQuestionError } from "@/hooks/use-question-error";
import { useAppDispatch } from "@/hooks/use-store";
import { useQuestionTexts } from "@/hooks/use-survey-text";
import { changeAnswer } from "@/store/answer-thunks";
import { AudioQuestion } from "./audio-question";
import { BarcodeQuestion } from "./barcode-question";
import { DateQuestion } from "./date-question";
import { DatetimeQuestion } from "./datetime-question";
import { GeopointQuestion } from "./geopoint-question";
import { NumberQuestion } from "./number-question";
import { PhotoQuestion } from "./photo-question";
import type { QuestionInputProps } from "./question-input-props";
import { RangeQuestion } from "./range-question";
import { RepeatQuestion } from "./repeat-question";
import { RichText } from "./rich-text";
import { SelectQuestion } from "./select-question";
import { SignatureQuestion } from "./signature-question";
import { TextQuestion } from "./text-question";

const INPUTS_BY_TYPE: Partial<Record<QuestionType, ComponentType<QuestionInputProps>>> = {
  text: TextQuestion,
  integer: NumberQuestion,
  decimal: NumberQuestion,
  select_one: SelectQuestion,
  select_multiple: SelectQuestion,
  range: RangeQuestion,
  date: DateQuestion,
  time: DateQuestion,
  datetime: DatetimeQuestion,
  geopoint: GeopointQuestion,
  photo: PhotoQuestion,
  audio: AudioQuestion,
  signature: SignatureQuestion,
  barcode: BarcodeQuestion,
  repeat: RepeatQuestion,
};

interface InputQuestionProps {
  path: QuestionPath;
  /** Given only for a question that has a page of its own. */
  onAdvance?: () => void;
}

/** Connects one question to the store and draws its label, hint, input and error. */
export function InputQuestion({ path, onAdvance }: InputQuestionProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const survey = useCompiledSurvey();
  const question = getQuestion(survey, path.name);
  const { label, hint } = useQuestionTexts(path);
  const value = useFormSelector(({ formState }) => getQuestionState(formState, path).value);
  const error = useQuestionError(path);
  const isAloneOnPage = onAdvance !== undefined;
  const Input = INPUTS_BY_TYPE[question.type];
  if (!Input)
    throw new Error(`question "${question.name}" has type "${question.type}", which takes no input`);

  return (
    <View style={styles.question}>
      <View style={isAloneOnPage ? styles.stackedHeading : styles.inlineHeading}>
        <RichText
          segments={label}
          role="heading"
          variant={isAloneOnPage && !isLongLabel(label) ? "heading" : "label"}
          style={!isAloneOnPage && styles.inlineLabel}
        />
        {question.required && <Pill tone="primary" label={t("form.required")} />}
      </View>
      <RichText segments={hint} variant={isAloneOnPage ? "body" : "secondary"} isMuted style={styles.hint} />
      <View style={[styles.question, isAloneOnPage && styles.spacedInput]}>
        <Input
          question={question}
          path={path}
          label={getPlainText(label)}
          value={value}
          hasError={error !== undefined}
          isReadOnly={question.readOnly ?? false}
          onChange={(newValue) => dispatch(changeAnswer(survey, path, newValue))}
          onAdvance={onAdvance}
        />
      </View>
      {error && <FieldError {...error} />}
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
