import type { QuestionPath } from "../answers/question-path.ts";
import { MAX_QUESTION_INSTANCE_COUNT, MAX_REPEAT_ROW_COUNT } from "../limits.ts";
import { getInstance, getPath, getScopeSize, NO_ROW_IDS, resolvePath } from "../state/scopes.ts";
import type { FormState } from "../state/types.ts";
import { getCompiledQuestion, type CompiledSurvey } from "../survey/compiled-survey.ts";
import { getOwnValue } from "../utils/collections.ts";

export interface RowPosition {
  rowId: string;
  repeatPath: QuestionPath;
  index: number;
}

/** The row and the rows that enclose it, outermost first. Empty when the row is hidden or removed. */
export function listRowAncestry(
  survey: CompiledSurvey,
  state: FormState,
  rowId: string | undefined,
): RowPosition[] {
  const row = rowId === undefined ? undefined : getOwnValue(state.scopes, rowId)?.row;
  if (rowId === undefined || !row) return [];
  const repeat = getCompiledQuestion(survey, row.repeatName);
  const { visibleRowIds = NO_ROW_IDS } = getInstance(state.scopes[row.parentScopeId], repeat);
  if (row.index >= visibleRowIds.length) return [];

  const repeatPath = getPath(repeat, row.parentScopeId);
  return [...listRowAncestry(survey, state, repeatPath.rowId), { rowId, repeatPath, index: row.index }];
}

/** False when one more row would exceed a limit of the repeat or of the response. */
export function hasRowCapacity(survey: CompiledSurvey, state: FormState, path: QuestionPath): boolean {
  const { rowIds = NO_ROW_IDS } = resolvePath(state, path).instance;
  const rowSize = getScopeSize(getCompiledQuestion(survey, path.name).rowQuestions.length);
  return rowIds.length < MAX_REPEAT_ROW_COUNT && state.instanceCount + rowSize <= MAX_QUESTION_INSTANCE_COUNT;
}
