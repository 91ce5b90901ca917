import {
  getLocalizedText,
  getQuestion,
  resolveText,
  type Choice,
  type QuestionPath,
  type TextSegment,
} from "@cairnfield/form-engine";
import type { FormTextContext } from "./form-view.ts";

const MAX_SHORT_LABEL_LENGTH = 100;
const TEMPLATE_CHARACTER = /[$*_]/;

export interface QuestionTexts {
  label: TextSegment[];
  hint: TextSegment[];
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
