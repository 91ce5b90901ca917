import { sanitizeInput } from "../answers/parse-answer.ts";
import { isRepeatRowArray } from "../answers/repeat-row.ts";
import type { Answers, AnswerValue } from "../answers/schema.ts";
import { isValueType } from "../definition/question-types.ts";
import type { CompiledQuestion } from "../survey/compiled-survey.ts";
import { getOrCreateValue, getOwnValue } from "../utils/collections.ts";
import { isUuid } from "../utils/uuid.ts";
import type { FormUpdate } from "./form-update.ts";
import { ROOT_SCOPE_ID } from "./scopes.ts";

// In this module, undefined `answers` mean a new scope, which receives its defaults.

export function loadRootScope(update: FormUpdate, answers: Answers | undefined): void {
  const { rootQuestions } = update.survey;
  update.builder.addScope(ROOT_SCOPE_ID, undefined, rootQuestions.length);
  loadAnswers(update, rootQuestions, ROOT_SCOPE_ID, answers);
}

/** Adds a row's scope. The caller adds its id to the repeat's `rowIds`. */
export function loadRow(
  update: FormUpdate,
  repeat: CompiledQuestion,
  parentScopeId: string,
  index: number,
  { id, answers }: { id: string; answers?: Answers },
): void {
  if (!isUuid(id)) throw new Error(`rowId ${JSON.stringify(id)} is not a UUID`);
  if (update.builder.scopes[id]) throw new Error(`rowId "${id}" is already in the response`);
  update.builder.addScope(id, { repeatName: repeat.name, parentScopeId, index }, repeat.rowQuestions.length);
  getOrCreateValue(update.addedRowIds, repeat, () => []).push(id);
  repeat.rowQuestions.forEach((question) => update.scheduleEvaluation(question, id));
  loadAnswers(update, repeat.rowQuestions, id, answers);
}

function loadAnswers(
  update: FormUpdate,
  questions: readonly CompiledQuestion[],
  scopeId: string,
  answers: Answers | undefined,
): void {
  if (answers === undefined) {
    if (update.kind !== "verification") update.newScopeIds.add(scopeId);
    return;
  }
  for (const question of questions) {
    const value = getOwnValue(answers, question.name);
    if (value === undefined) continue;
    if (question.definition.type === "repeat") {
      loadRows(update, question, scopeId, value);
    } else if (isValueType(question.definition.type)) {
      const questionState = { value: sanitizeInput(value), isRelevant: false, error: undefined };
      update.builder.setInstance(question, scopeId, { questionState });
    }
  }
}

function loadRows(update: FormUpdate, repeat: CompiledQuestion, scopeId: string, value: AnswerValue): void {
  if (!isRepeatRowArray(value)) {
    throw new Error(`the answer to repeat "${repeat.name}" is not an array of { id: UUID, answers }`);
  }
  value.forEach((row, index) => loadRow(update, repeat, scopeId, index, row));
  update.builder.patchInstance(repeat, scopeId, { rowIds: value.map((row) => row.id) });
}
