import {
  getQuestion,
  MAX_TEXT_ANSWER_LENGTH,
  resolveText,
  type LocalizedText,
  type QuestionPath,
  type ValidationError,
} from "@cairnfield/form-engine";
import type { FormTextContext, FormView } from "./form-view.ts";
import { getPlainText, getQuestionLabel } from "./question-text.ts";

/** Before a refused Submit, an unanswered question shows no error. */
export function isErrorVisible({ isSubmitAttempted }: FormView, error: ValidationError): boolean {
  return isSubmitAttempted || error.code !== "required";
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
