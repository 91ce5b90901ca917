import { createQuestionPath, type QuestionPath } from "../answers/question-path.ts";
import type { CompiledQuestion } from "../survey/compiled-survey.ts";
import { getOwnValue } from "../utils/collections.ts";
import type { ReadBudget } from "./read-budget.ts";
import type { FormState, QuestionInstance, Scope } from "./types.ts";

export const ROOT_SCOPE_ID = "root";
export const NO_ROW_IDS: readonly string[] = [];

/** An instance before its first evaluation, and what a selector sees of a removed row. */
export const HIDDEN_INSTANCE: QuestionInstance = {
  questionState: { value: undefined, isRelevant: false, error: undefined },
};

/** What evaluation reads. Both a finished state and one under construction provide it. */
export interface StateView extends Pick<FormState, "context" | "utcOffsetMinutes" | "scopes"> {
  readonly readBudget?: ReadBudget;
}

export function getScope(state: StateView, scopeId: string): Scope {
  const scope = state.scopes[scopeId];
  if (!scope) throw new Error(`scopeId "${scopeId}" is not in the form state`);
  return scope;
}

export function getInstance(scope: Scope | undefined, question: { instanceIndex: number }): QuestionInstance {
  return scope?.instances[question.instanceIndex] ?? HIDDEN_INSTANCE;
}

export function getPath(question: CompiledQuestion, scopeId: string): QuestionPath {
  return createQuestionPath(question.name, scopeId === ROOT_SCOPE_ID ? undefined : scopeId);
}

/**
 * `scope` is undefined for a removed row, whose components select once more before they unmount.
 * Throws when the path could never be valid.
 */
export function resolvePath(
  state: FormState,
  { name, rowId }: QuestionPath,
): { scope: Scope | undefined; instance: QuestionInstance } {
  const location = getOwnValue(state.questionLocations, name);
  if (!location) throw new Error(`question "${name}" is not in the survey`);
  const scope = getOwnValue(state.scopes, rowId ?? ROOT_SCOPE_ID);
  if (scope && scope.row?.repeatName !== location.repeatName) {
    throw new Error(`rowId ${String(rowId)} does not match the nearest repeat that encloses "${name}"`);
  }
  return { scope, instance: getInstance(scope, location) };
}

export function getAncestorScope(state: StateView, scopeId: string, levelCount: number): Scope {
  const scope = getScope(state, scopeId);
  return levelCount > 0 && scope.row
    ? getAncestorScope(state, scope.row.parentScopeId, levelCount - 1)
    : scope;
}

/** Descends from a scope through each of `repeats` in turn, into the rows that `selectRowIds` picks. */
export function listDescendantScopeIds(
  state: StateView,
  scopeId: string,
  repeats: readonly CompiledQuestion[],
  selectRowIds: (instance: QuestionInstance, repeat: CompiledQuestion) => readonly string[] | undefined,
): readonly string[] {
  let scopeIds: readonly string[] = [scopeId];
  for (const repeat of repeats) {
    scopeIds = scopeIds.flatMap((id) => {
      const rowIds = selectRowIds(getInstance(getScope(state, id), repeat), repeat) ?? NO_ROW_IDS;
      state.readBudget?.recordRead(rowIds);
      return rowIds;
    });
  }
  return scopeIds;
}

/** A scope's share of MAX_QUESTION_INSTANCE_COUNT. A row with no questions still takes memory. */
export function getScopeSize(questionCount: number): number {
  return Math.max(questionCount, 1);
}
