import {
  geopointSchema,
  getAnswerText,
  getQuestion,
  getQuestionState,
  isAttachmentType,
  listRepeatRowIds,
  MAX_TEXT_ANSWER_LENGTH,
  resolveText,
  type AnswerValue,
  type CompiledSurvey,
  type FormState,
  type QuestionPath,
  type TextSegment,
  type ValidationError,
} from "@cairnfield/form-engine";
import type { TFunction } from "i18next";
import { formatCalendarDate, formatClockTime, splitDatetime } from "./date-text.ts";
import { formatPosition } from "./location-text.ts";

export interface FormTextContext {
  t: TFunction;
  survey: CompiledSurvey;
  formState: FormState;
  language: string;
}

export interface FormView extends FormTextContext {
  isSubmitAttempted: boolean;
}

/** Before a refused Submit, an unanswered question shows no error. */
export function isErrorVisible({ isSubmitAttempted }: FormView, error: ValidationError): boolean {
  return isSubmitAttempted || error.code !== "required";
}

/** The text of a scalar answer, and "" for any other. */
export function getScalarText(value: AnswerValue | undefined): string {
  return value === undefined || typeof value === "object" ? "" : String(value);
}

export function getSelectedValues(value: AnswerValue | undefined): string[] {
  return [value].flat().filter((item) => typeof item === "string");
}

export function getPlainText(segments: TextSegment[]): string {
  return segments.map((segment) => segment.text).join("");
}

export function getQuestionLabel(
  { survey, formState, language }: FormTextContext,
  path: QuestionPath,
): string {
  const { labels } = getQuestion(survey, path.name);
  return getPlainText(resolveText(survey, formState, path, labels, language)) || path.name;
}

/** An answer as the user reads it, such as choices by their labels. "" when there is none. */
export function formatAnswer(
  { t, survey, formState, language }: FormTextContext,
  path: QuestionPath,
): string {
  const { type } = getQuestion(survey, path.name);
  const { value } = getQuestionState(formState, path);
  const text = getScalarText(value).trim();
  if (typeof value === "boolean") return t(value ? "common.yes" : "common.no");
  if (isAttachmentType(type)) return text && t(`media.${type}.added`);

  switch (type) {
    case "select_one":
    case "select_multiple":
      return getAnswerText(survey, formState, path, language);
    case "repeat": {
      const rowCount = listRepeatRowIds(formState, path).length;
      return rowCount > 0 ? t("repeat.rowCount", { count: rowCount }) : "";
    }
    case "geopoint": {
      const geopoint = geopointSchema.safeParse(value).data;
      return geopoint ? formatPosition(geopoint) : "";
    }
    case "date":
      return formatCalendarDate(t, text);
    case "time":
      return formatClockTime(t, text);
    case "datetime": {
      const { date, time } = splitDatetime(text);
      return text && `${formatCalendarDate(t, date)}, ${formatClockTime(t, time)}`;
    }
    default:
      return text;
  }
}

/** The author's message in the form's language, or the app's own for the error's code. */
export function describeValidationError(
  { t, survey, formState, language }: FormTextContext,
  { path, code, messages }: ValidationError,
): string {
  const authorMessage = messages && getPlainText(resolveText(survey, formState, path, messages, language));
  return authorMessage || t(`form.errors.${code}`, { maxLength: MAX_TEXT_ANSWER_LENGTH });
}

/** For a message that is shown away from its question. */
export function describeErrorWithLabel(context: FormTextContext, error: ValidationError): string {
  const message = describeValidationError(context, error);
  return error.path.name === "" ? message : `${getQuestionLabel(context, error.path)}: ${message}`;
}
