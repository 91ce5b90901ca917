import {
  findChoice,
  getLocalizedText,
  type AnswerValue,
  type CompiledSurvey,
  type Question,
  resolveText,
  type FormState,
  type TextSegment,
  type ValidationError,
  MAX_TEXT_ANSWER_LENGTH,
} from "@cairnfield/form-engine";
import type { TFunction } from "i18next";

/** The text of a scalar answer, and "" for any other. */
export function getScalarText(value: AnswerValue | undefined): string {
  return value === undefined || typeof value === "object" ? "" : String(value);
}

export function getSelectedValues(value: AnswerValue | undefined): string[] {
  return [value].flat().filter((item) => typeof item === "string");
}

/** Formats `YYYY-MM-DD` in UTC, so that the device's time zone cannot move the day. */
export function formatCalendarDate(t: TFunction, calendarDate: string): string {
  const date = new Date(`${calendarDate}T12:00:00Z`);
  return Number.isNaN(date.getTime()) ? calendarDate : t("dates.calendarDate", { date });
}

export interface FormTextContext {
  t: TFunction;
  survey: CompiledSurvey;
  language: string;
}

/** An answer as the user reads it: choices by their labels and dates in words. */
export function formatAnswer(
  { t, survey, language }: FormTextContext,
  question: Question,
  value: AnswerValue | undefined,
): string {
  if (question.type === "select_one" || question.type === "select_multiple") {
    return getSelectedValues(value)
      .map(
        (choiceValue) =>
          getLocalizedText(survey, findChoice(survey, question.name, choiceValue)?.labels, language) ||
          choiceValue,
      )
      .join(", ");
  }
  if (typeof value === "boolean") return t(value ? "common.yes" : "common.no");
  return question.type === "date" ? formatCalendarDate(t, getScalarText(value)) : getScalarText(value).trim();
}

export function getPlainText(segments: TextSegment[]): string {
  return segments.map((segment) => segment.text).join("");
}

/** The author's message in the form's language, or the app's own for the error's code. */
export function describeValidationError(
  { t, survey, language }: FormTextContext,
  formState: FormState,
  error: ValidationError,
): string {
  const authorMessage = getPlainText(resolveText(survey, formState, error.path, error.messages, language));
  return authorMessage || t(`form.errors.${error.code}`, { maxLength: MAX_TEXT_ANSWER_LENGTH });
}
