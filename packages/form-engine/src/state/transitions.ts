import { areAnswersEqual } from "../answers/conversion.ts";
import { sanitizeInput } from "../answers/parse-answer.ts";
import type { Answers, AnswerValue } from "../answers/schema.ts";
import type { QuestionPath } from "../answers/question-path.ts";
import { isValueType } from "../definition/question-types.ts";
import {
  EXPRESSION_FIELDS,
  getCompiledQuestion,
  type CompiledQuestion,
  type CompiledSurvey,
  type Dependent,
} from "../survey/compiled-survey.ts";
import { parseDatetime } from "../utils/calendar.ts";
import { getOwnValue } from "../utils/collections.ts";
import { FormUpdate } from "./form-update.ts";
import { loadRootScope, loadRow } from "./load-scope.ts";
import { completeLoad, completeUpdate } from "./propagation.ts";
import { resolvePath, ROOT_SCOPE_ID } from "./scopes.ts";
import type { FormContext, FormState } from "./types.ts";

/**
 * Restores saved answers as given, ignoring names that the survey lacks. When `answers` is undefined,
 * starts a new response with its defaults. Untrusted answers go to `validateSubmission` instead.
 */
export function createFormState(
  survey: CompiledSurvey,
  answers: Answers | undefined,
  context: FormContext,
): FormState {
  return loadFormState(survey, answers, context, "load");
}

export function loadFormState(
  survey: CompiledSurvey,
  answers: Answers | undefined,
  context: FormContext,
  kind: "load" | "verification",
): FormState {
  const emptyState: FormState = {
    context,
    utcOffsetMinutes: getUtcOffsetMinutes(context),
    questionLocations: survey.questionLocations,
    scopes: {},
    instanceCount: 0,
  };
  const update = new FormUpdate(survey, emptyState, kind);
  loadRootScope(update, answers);
  return completeLoad(update);
}

/** Stores an input as it was entered. A number may be given as the typed text; undefined clears the answer. */
export function setAnswer(
  survey: CompiledSurvey,
  state: FormState,
  path: QuestionPath,
  value: AnswerValue | undefined,
): FormState {
  const question = getCompiledQuestion(survey, path.name);
  const { type } = question.definition;
  if (!isValueType(type) || type === "calculate") {
    throw new Error(`question "${path.name}" has type "${type}", which takes no input`);
  }
  const scopeId = getExistingScopeId(state, path);
  const update = new FormUpdate(survey, state, "edit");
  const { questionState } = update.builder.getInstance(question, scopeId);
  const input = sanitizeInput(value);
  if (areAnswersEqual(questionState.value, input)) return state;

  update.builder.patchInstance(question, scopeId, { questionState: { ...questionState, value: input } });
  update.scheduleEvaluation(question, scopeId);
  return completeUpdate(update);
}

/** Appends a row with its defaults to the repeat at `path`. `rowId` must be a new UUID. */
export function addRepeatRow(
  survey: CompiledSurvey,
  state: FormState,
  path: QuestionPath,
  rowId: string,
): FormState {
  const repeat = getEditableRepeat(survey, path.name);
  const scopeId = getExistingScopeId(state, path);
  const update = new FormUpdate(survey, state, "edit");
  const { rowIds = [] } = update.builder.getInstance(repeat, scopeId);

  loadRow(update, repeat, scopeId, rowIds.length, { id: rowId });
  update.builder.patchInstance(repeat, scopeId, { rowIds: [...rowIds, rowId] });
  update.scheduleEvaluation(repeat, scopeId);
  return completeUpdate(update);
}

/** Removes a row with its nested rows. Removing a row twice is harmless. */
export function removeRepeatRow(survey: CompiledSurvey, state: FormState, rowId: string): FormState {
  const row = getOwnValue(state.scopes, rowId)?.row;
  if (!row) return state;
  const repeat = getEditableRepeat(survey, row.repeatName);
  const update = new FormUpdate(survey, state, "edit");
  const { builder } = update;
  const { rowIds = [] } = builder.getInstance(repeat, row.parentScopeId);

  builder.removeScope(rowId);
  rowIds.slice(row.index + 1).forEach((laterRowId, offset) => {
    builder.setRowLocation(laterRowId, { ...row, index: row.index + offset });
  });
  builder.patchInstance(repeat, row.parentScopeId, { rowIds: rowIds.filter((id) => id !== rowId) });
  update.scheduleEvaluation(repeat, row.parentScopeId);
  return completeUpdate(update);
}

/** Evaluates again whatever reads the context. It never overwrites or clears the user's input. */
export function setFormContext(survey: CompiledSurvey, state: FormState, context: FormContext): FormState {
  const utcOffsetMinutes = getUtcOffsetMinutes(context);
  const baseState = Object.freeze({ ...state, context, utcOffsetMinutes });
  // Any expression may convert a datetime to local days, so a new offset affects them all.
  const dependents =
    utcOffsetMinutes === state.utcOffsetMinutes
      ? survey.contextDependents
      : survey.evaluationOrder.flatMap(listExpressionDependents);
  if (dependents.length === 0) return baseState;
  const update = new FormUpdate(survey, baseState, "context");
  for (const dependent of dependents) update.scheduleDependent(dependent, ROOT_SCOPE_ID);
  return completeUpdate(update);
}

function listExpressionDependents(question: CompiledQuestion): Dependent[] {
  const fields = EXPRESSION_FIELDS.filter((field) => question.expressions[field]);
  return fields.map((field) => ({ question, field, scopeDepth: 0 }));
}

function getUtcOffsetMinutes({ now }: FormContext): number {
  const datetime = parseDatetime(now);
  if (!datetime) throw new Error(`context.now "${now}" is not an ISO 8601 datetime with an offset`);
  return datetime.utcOffsetMinutes;
}

function getExistingScopeId(state: FormState, path: QuestionPath): string {
  const { scope } = resolvePath(state, path);
  if (!scope) throw new Error(`rowId "${String(path.rowId)}" is not in the response`);
  return scope.id;
}

function getEditableRepeat(survey: CompiledSurvey, name: string): CompiledQuestion {
  const question = getCompiledQuestion(survey, name);
  if (question.definition.type !== "repeat") throw new Error(`question "${name}" is not a repeat`);
  if (question.expressions.repeatCount)
    throw new Error(`the rows of repeat "${name}" are set by its repeatCount`);
  return question;
}
