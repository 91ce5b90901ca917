import {
  getQuestionState,
  type Question,
  type QuestionPath,
  type QuestionType,
} from "@cairnfield/form-engine";
import { getPlainText, isLongLabel } from "@cairnfield/form-text";
import { useId, type ComponentType, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FieldError } from "../controls/field-error";
import { RichText } from "../controls/rich-text";
import { GeopointQuestion } from "../location/geopoint-question";
import { AudioQuestion } from "../media/audio-question";
import { BarcodeQuestion } from "../media/barcode-question";
import { PhotoQuestion } from "../media/photo-question";
import { SignatureQuestion } from "../media/signature-question";
import { changeAnswer } from "../state/answer-actions";
import { useFormHost, useFormSelector, useQuestionTexts } from "../state/form-context";
import { DateQuestion } from "./date-question";
import { NumberQuestion } from "./number-question";
import type { QuestionInputProps } from "./question-input-props";
import classes from "./questions.module.css";
import { RangeQuestion } from "./range-question";
import { RepeatQuestion } from "./repeat-question";
import { SelectQuestion } from "./select-question";
import { TextQuestion } from "./text-question";
import { useQuestionError } from "./use-question-error";

const INPUTS_BY_TYPE: Partial<Record<QuestionType, ComponentType<QuestionInputProps>>> = {
  text: TextQuestion,
  integer: NumberQuestion,
  decimal: NumberQuestion,
  range: RangeQuestion,
  select_one: SelectQuestion,
  select_multiple: SelectQuestion,
  date: DateQuestion,
  time: DateQuestion,
  datetime: DateQuestion,
  geopoint: GeopointQuestion,
  photo: PhotoQuestion,
  audio: AudioQuestion,
  signature: SignatureQuestion,
  barcode: BarcodeQuestion,
  repeat: RepeatQuestion,
};

export interface QuestionProps {
  question: Question;
  path: QuestionPath;
}

/** The label, hint and error around the input for the question's type. */
export function InputQuestion({ question, path }: QuestionProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useFormHost();
  const id = useId();
  const { label, hint } = useQuestionTexts(path);
  const value = useFormSelector(({ formState }) => getQuestionState(formState, path).value);
  const error = useQuestionError(path);
  const Input = INPUTS_BY_TYPE[question.type];
  const descriptionIds = [
    error && `${id}-error`,
    hint.length > 0 && `${id}-hint`,
    question.required && `${id}-required`,
  ];

  return (
    <>
      <div className={classes.heading}>
        <div id={`${id}-label`} className={classes.label} data-long={isLongLabel(label) || undefined}>
          <RichText segments={label} />
        </div>
        {question.required && (
          <span id={`${id}-required`} className={classes.required}>
            {t("form.required")}
          </span>
        )}
      </div>
      {hint.length > 0 && (
        <div id={`${id}-hint`} className={classes.hint}>
          <RichText segments={hint} />
        </div>
      )}
      {Input && (
        <Input
          question={question}
          path={path}
          label={getPlainText(label)}
          value={value}
          isReadOnly={question.readOnly ?? false}
          ariaProps={{
            "aria-labelledby": `${id}-label`,
            "aria-describedby": descriptionIds.filter(Boolean).join(" ") || undefined,
          }}
          validityProps={{ "aria-invalid": error !== undefined, "aria-required": question.required ?? false }}
          onChange={(newValue) => changeAnswer(store, path, newValue)}
        />
      )}
      {error && (
        <FieldError id={`${id}-error`} isSilent={error.isSilent}>
          {error.message}
        </FieldError>
      )}
    </>
  );
}
