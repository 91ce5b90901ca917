import {
  geopointSchema,
  getAnswerText,
  getLocalizedText,
  getQuestion,
  getQuestionState,
  isAttachmentType,
  listRepeatRowIds,
  MAX_TEXT_ANSWER_LENGTH,
  resolveText,
  type AnswerValue,
  type Choice,
  type CompiledSurvey,
  type FormState,
  type LocalizedText,
  type QuestionPath,
  type TextSegment,
  type ValidationError,
} from "@cairnfield/form-engine";
import type { TFunction } from "i18next";
import { formatCalendarDate, formatClockTime, splitDatetime } from "./date-text.ts";
import { formatPosition } from "./location-text.ts";

const MAX_SHORT_LABEL_LENGTH = 100;
const TEMPLATE_CHARACTER = /[$*_]/;

export interface QuestionTexts {
  label: TextSegment[];
  hint: TextSegment[];
}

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

/** A question with no label is labelled by its hint, or else by its name. A group or note may stay blank. */
export function resolveQuestionTexts(
  { survey, formState, language }: FormTextContext,
  path: QuestionPath,
): QuestionTexts {
  const { type, labels, hints } = getQuestion(survey, path.name);
  const label = resolveText(survey, formState, path, labels, language);
  const hint = resolveText(survey, formState, path, hints, language);
  if (label.length > 0 || type === "group") return { label, hint };
  if (hint.length > 0 || type === "note") return { label: hint, hint: [] };
  return { label: [{ text: path.name, isBold: false, isItalic: false }], hint };
}

export function getQuestionLabel(context: FormTextContext, path: QuestionPath): string {
  return getPlainText(resolveQuestionTexts(context, path).label) || path.name;
}

/** Whether a label is a paragraph, which would push its input off the screen at the size of a title. */
export function isLongLabel(label: TextSegment[]): boolean {
  return getPlainText(label).length > MAX_SHORT_LABEL_LENGTH;
}

/** The label of a choice of the question at `path`, as plain text, or its value when it has no label. */
export function getChoiceLabel(
  { survey, formState, language }: Omit<FormTextContext, "t">,
  path: QuestionPath,
  { value, labels }: Choice,
): string {
  const template = getLocalizedText(survey, labels, language);
  // A search reads every label of a long list, and few of them need parsing.
  const label = TEMPLATE_CHARACTER.test(template)
    ? getPlainText(resolveText(survey, formState, path, labels, language))
    : template;
  return label.trim() || value;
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

function resolveMessage(
  { survey, formState, language }: FormTextContext,
  path: QuestionPath,
  messages: LocalizedText | undefined,
): string {
  return messages ? getPlainText(resolveText(survey, formState, path, messages, language)) : "";
}

/** What a blocking note asks of the user, in the author's words if there are any. */
export function describeBlockingNote(context: FormTextContext, path: QuestionPath): string {
  const { constraintMsg, requiredMsg } = getQuestion(context.survey, path.name);
  return (
    resolveMessage(context, path, constraintMsg) ||
    resolveMessage(context, path, requiredMsg) ||
    context.t("form.blockingNote")
  );
}

/** The author's message in the form's language, or the app's own for the error's code. */
export function describeValidationError(
  context: FormTextContext,
  { path, code, messages }: ValidationError,
): string {
  if (context.survey.questionsByName.get(path.name)?.definition.blocking) {
    return describeBlockingNote(context, path);
  }
  return (
    resolveMessage(context, path, messages) ||
    context.t(`form.errors.${code}`, { maxLength: MAX_TEXT_ANSWER_LENGTH })
  );
}

/** For a message that is shown away from its question. */
export function describeErrorWithLabel(context: FormTextContext, error: ValidationError): string {
  const message = describeValidationError(context, error);
  return error.path.name === "" ? message : `${getQuestionLabel(context, error.path)}: ${message}`;
}
