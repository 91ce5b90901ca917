import type { Answers } from "../answers/schema.ts";
import { RESPONSE_TOO_LARGE_ERROR, type ValidationError } from "../answers/validation-error.ts";
import { isAttachmentType } from "../definition/question-types.ts";
import {
  MAX_ANSWERS_BYTES,
  MAX_ATTACHMENT_COUNT,
  MAX_QUESTION_INSTANCE_COUNT,
  MAX_REPORTED_ERROR_COUNT,
} from "../limits.ts";
import { ReadBudgetExceededError } from "../state/read-budget.ts";
import { getInstance, getScope, getScopeSize, NO_ROW_IDS, ROOT_SCOPE_ID } from "../state/scopes.ts";
import { loadFormState } from "../state/transitions.ts";
import type { FormContext, FormState } from "../state/types.ts";
import type { CompiledQuestion, CompiledSurvey } from "../survey/compiled-survey.ts";
import { countUtf8Bytes } from "../utils/unicode.ts";
import { getSubmissionAnswers } from "./response-answers.ts";
import { listShapeErrors } from "./shape-checks.ts";

interface SubmissionResult {
  /** What to store, when `errors` is empty. */
  answers: Answers;
  errors: ValidationError[];
}

/**
 * The errors that block Submit, in form order. "response_too_large" comes last. For a form with no other
 * error this costs as much as `createFormState`, so call it on Submit and not on each change.
 */
export function listValidationErrors(survey: CompiledSurvey, state: FormState): ValidationError[] {
  const errors = listStateErrors(survey, state);
  if (errors.length > 0) return errors;
  // Only the server's own check measures the read budget, and the phone must not accept what it refuses.
  return validateSubmission(survey, getSubmissionAnswers(survey, state), state.context).errors;
}

function listStateErrors(survey: CompiledSurvey, state: FormState): ValidationError[] {
  const errors: ValidationError[] = [];
  let instanceCount = 0;
  let attachmentCount = 0;
  let textLength = 0;

  function visitScope(questions: readonly CompiledQuestion[], scopeId: string): void {
    const scope = getScope(state, scopeId);
    instanceCount += getScopeSize(questions.length);
    for (const question of questions) {
      const { questionState, answer, visibleRowIds = NO_ROW_IDS } = getInstance(scope, question);
      if (questionState.error) errors.push(questionState.error);
      if (typeof answer === "string") textLength += answer.length;
      if (answer !== undefined && isAttachmentType(question.definition.type)) attachmentCount += 1;
      for (const rowId of visibleRowIds) visitScope(question.rowQuestions, rowId);
    }
  }
  visitScope(survey.rootQuestions, ROOT_SCOPE_ID);

  const isTooLarge =
    instanceCount > MAX_QUESTION_INSTANCE_COUNT ||
    attachmentCount > MAX_ATTACHMENT_COUNT ||
    // Checked before serializing, since calculations can copy one long text into every row.
    textLength > MAX_ANSWERS_BYTES ||
    countUtf8Bytes(JSON.stringify(getSubmissionAnswers(survey, state))) > MAX_ANSWERS_BYTES;
  return isTooLarge ? [...errors, RESPONSE_TOO_LARGE_ERROR] : errors;
}

/**
 * Validates untrusted answers and recomputes their calculations. `context` must be the one that the
 * phone submitted with: `now` is `submittedAt` in its original offset.
 */
export function validateSubmission(
  survey: CompiledSurvey,
  answers: Answers,
  context: FormContext,
): SubmissionResult {
  const shapeErrors = listShapeErrors(survey, answers);
  if (shapeErrors.length > 0) return { answers: {}, errors: shapeErrors };
  try {
    const state = loadFormState(survey, answers, context, "verification");
    const errors = listStateErrors(survey, state).slice(0, MAX_REPORTED_ERROR_COUNT);
    return { answers: getSubmissionAnswers(survey, state), errors };
  } catch (error) {
    if (error instanceof ReadBudgetExceededError) return { answers: {}, errors: [RESPONSE_TOO_LARGE_ERROR] };
    throw error;
  }
}
