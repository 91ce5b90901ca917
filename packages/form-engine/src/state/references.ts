import { convertAnswerToScalar } from "../answers/conversion.ts";
import type { Scalar, Value } from "../expressions/values.ts";
import type { CompiledQuestion } from "../survey/compiled-survey.ts";
import { getInstance, getScope, listDescendantScopeIds, ROOT_SCOPE_ID, type StateView } from "./scopes.ts";
import type { QuestionInstance, Scope } from "./types.ts";

/** Walks outwards from a scope to the innermost one that also encloses `target`. */
export function findSharedScope(
  state: StateView,
  scopeId: string,
  target: CompiledQuestion,
): { scope: Scope; depth: number } {
  const scope = getScope(state, scopeId);
  const { row } = scope;
  if (!row) return { scope, depth: 0 };
  const depth = target.repeats.findIndex((repeat) => repeat.name === row.repeatName) + 1;
  return depth > 0 ? { scope, depth } : findSharedScope(state, row.parentScopeId, target);
}

/** `${name}` is one answer from the same or an enclosing row, and every visible row's from outside. */
export function readReference(state: StateView, scopeId: string, target: CompiledQuestion): Value {
  if (target.repeats.length === 0)
    return readInstance(state, getInstance(state.scopes[ROOT_SCOPE_ID], target));
  const { scope, depth } = findSharedScope(state, scopeId, target);
  if (depth === target.repeats.length) return readInstance(state, getInstance(scope, target));
  const rowIds = listDescendantScopeIds(
    state,
    scope.id,
    target.repeats.slice(depth),
    ({ visibleRowIds }) => visibleRowIds,
  );
  return readRows(state, rowIds, target);
}

/** A repeat that is given no position contributes the reader's own row, or else every row. */
export function readIndexedReference(
  state: StateView,
  scopeId: string,
  target: CompiledQuestion,
  positionsByRepeatName: ReadonlyMap<string, number>,
): Value {
  const ownRowIds = listEnclosingRowIds(state, scopeId);
  const rowIds = listDescendantScopeIds(
    state,
    ROOT_SCOPE_ID,
    target.repeats,
    ({ visibleRowIds = [] }, repeat) => {
      const position = positionsByRepeatName.get(repeat.name);
      if (position !== undefined) return position >= 1 ? visibleRowIds.slice(position - 1, position) : [];
      const ownRowId = ownRowIds.find((rowId) => visibleRowIds.includes(rowId));
      return ownRowId === undefined ? visibleRowIds : [ownRowId];
    },
  );
  return readRows(state, rowIds, target);
}

function listEnclosingRowIds(state: StateView, scopeId: string): string[] {
  const { row } = getScope(state, scopeId);
  return row ? [...listEnclosingRowIds(state, row.parentScopeId), scopeId] : [];
}

/** A repeat reads as its rows, so that `count(${repeat})` counts them. */
function readInstance(state: StateView, { questionState, visibleRowIds, answer }: QuestionInstance): Value {
  const value = questionState.isRelevant ? (visibleRowIds ?? convertAnswerToScalar(answer)) : [];
  state.readBudget?.recordRead(value);
  return value;
}

function readRows(state: StateView, rowIds: readonly string[], target: CompiledQuestion): Scalar[] {
  const scalars: Scalar[] = [];
  for (const rowId of rowIds) {
    const value = readInstance(state, getInstance(state.scopes[rowId], target));
    if (typeof value === "object") scalars.push(...value);
    else scalars.push(value);
  }
  return scalars;
}
