import { evaluateNode } from "../expressions/evaluator.ts";
import { roundToSignificantDigits, toNumber } from "../expressions/values.ts";
import { MAX_QUESTION_INSTANCE_COUNT, MAX_REPEAT_ROW_COUNT } from "../limits.ts";
import type { CompiledQuestion } from "../survey/compiled-survey.ts";
import { createUuid } from "../utils/uuid.ts";
import { FormEnvironment, type QuestionSite } from "./form-environment.ts";
import type { FormUpdate } from "./form-update.ts";
import { loadRow } from "./load-scope.ts";
import { getScopeSize, NO_ROW_IDS } from "./scopes.ts";
import type { QuestionInstance } from "./types.ts";

type RepeatRows = Pick<QuestionInstance, "rowIds" | "visibleRowIds" | "inputErrorCode">;

/** Decides which rows of a repeat are visible, creating those that its `repeatCount` lacks. */
export function evaluateRows(
  update: FormUpdate,
  site: QuestionSite,
  previous: QuestionInstance,
  isRelevant: boolean,
): RepeatRows {
  const { rowIds: existingRowIds = NO_ROW_IDS, visibleRowIds: previousVisibleIds = NO_ROW_IDS } = previous;
  const rowCount = isRelevant ? (evaluateRepeatCount(site) ?? existingRowIds.length) : 0;
  const rowIds = appendMissingRows(update, site, existingRowIds, rowCount);
  const visibleRowIds = rowIds.slice(0, rowCount);

  const counts = [previousVisibleIds.length, visibleRowIds.length];
  scheduleRows(update, site.question, rowIds.slice(Math.min(...counts), Math.max(...counts)));
  const isUnchanged =
    visibleRowIds.length === previousVisibleIds.length &&
    visibleRowIds.every((rowId, index) => rowId === previousVisibleIds[index]);
  return {
    rowIds,
    visibleRowIds: isUnchanged ? previousVisibleIds : visibleRowIds,
    inputErrorCode: rowCount > Math.min(rowIds.length, MAX_REPEAT_ROW_COUNT) ? "too_many_rows" : undefined,
  };
}

function evaluateRepeatCount(site: QuestionSite): number | undefined {
  const { repeatCount } = site.question.expressions;
  if (!repeatCount) return undefined;
  const count = toNumber(
    evaluateNode(repeatCount.root, new FormEnvironment(site)),
    site.state.utcOffsetMinutes,
  );
  return Number.isFinite(count) && count > 0 ? Math.floor(roundToSignificantDigits(count)) : 0;
}

/** Creates no rows at all past a limit, so that a mistyped count does not fill the draft with them. */
function appendMissingRows(
  update: FormUpdate,
  { question, scopeId }: QuestionSite,
  rowIds: readonly string[],
  rowCount: number,
): readonly string[] {
  const missingCount = rowCount - rowIds.length;
  const instanceCount =
    update.builder.instanceCount + missingCount * getScopeSize(question.rowQuestions.length);
  if (missingCount <= 0 || rowCount > MAX_REPEAT_ROW_COUNT || instanceCount > MAX_QUESTION_INSTANCE_COUNT)
    return rowIds;

  update.builder.readBudget?.recordCreatedRows(missingCount);
  const newRowIds = Array.from({ length: missingCount }, createUuid);
  newRowIds.forEach((id, offset) => loadRow(update, question, scopeId, rowIds.length + offset, { id }));
  return [...rowIds, ...newRowIds];
}

function scheduleRows(update: FormUpdate, repeat: CompiledQuestion, rowIds: readonly string[]): void {
  for (const question of repeat.rowQuestions) {
    for (const rowId of rowIds) update.scheduleEvaluation(question, rowId);
  }
}
