import {
  getQuestionState,
  isBlankNote,
  listEnclosingGroups,
  listRepeatRowIds,
  listRowAncestry,
  type QuestionPath,
} from "@cairnfield/form-engine";
import { hasFixedRows } from "@cairnfield/form-text";
import { addRow } from "../state/answer-actions";
import type { FormSession, FormStore } from "../state/form-store";
import { showQuestion } from "../state/navigation";

export type QuestionLocation =
  | { status: "shown"; path: QuestionPath }
  | { status: "needs_row"; repeatPath: QuestionPath }
  | {
      status:
        "unknown" | "hidden" | "always_hidden" | "no_rows" | "unlabelled" | "blank_note" | "empty_group";
    };

/** Where a question is displayed: in the open row if it has one there, and otherwise in the first. */
export function locateQuestion(
  { survey, formState, openRowId }: FormSession,
  name: string,
): QuestionLocation {
  const question = survey.questionsByName.get(name);
  if (!question) return { status: "unknown" };
  if (question.isHidden) return { status: "always_hidden" };
  const openRowIds = listRowAncestry(survey, formState, openRowId).map((row) => row.rowId);

  let rowId: string | undefined;
  for (const repeat of question.repeats) {
    const repeatPath = { name: repeat.name, rowId };
    if (!getQuestionState(formState, repeatPath).isRelevant) return { status: "hidden" };
    const rowIds = listRepeatRowIds(formState, repeatPath);
    rowId = rowIds.find((candidate) => openRowIds.includes(candidate)) ?? rowIds[0];
    if (rowId === undefined)
      return hasFixedRows(repeat.definition) ? { status: "no_rows" } : { status: "needs_row", repeatPath };
  }

  if (!getQuestionState(formState, { name, rowId }).isRelevant) return { status: "hidden" };
  if (isBlankNote(question.definition)) return { status: "blank_note" };
  if (question.isDisplayed) return { status: "shown", path: { name, rowId } };
  if (question.definition.type !== "group") return { status: "unlabelled" };
  const firstChild = (question.repeats.at(-1)?.rowQuestions ?? survey.rootQuestions).find(
    (candidate) =>
      candidate.isDisplayed &&
      listEnclosingGroups(survey, candidate.name).includes(question.definition) &&
      getQuestionState(formState, { name: candidate.name, rowId }).isRelevant,
  );
  return firstChild ? { status: "shown", path: { name: firstChild.name, rowId } } : { status: "empty_group" };
}

/** Goes to a question without moving the focus, adding trial rows to the repeats that enclose it. */
export function revealQuestion(store: FormStore, name: string): void {
  let location = locateQuestion(store.getState(), name);
  while (location.status === "needs_row") {
    addRow(store, location.repeatPath);
    location = locateQuestion(store.getState(), name);
  }
  if (location.status === "shown") showQuestion(store, location.path, { movesFocus: false });
}
