import { quoteExcerpt } from "../issue-log.ts";
import { isUnset, parseBoolean } from "./booleans.ts";
import type { QuestionDraft } from "./question-draft.ts";

function readFlag(draft: QuestionDraft, column: string, effect: string): true | undefined {
  const cell = draft.getCell(column);
  const flag = isUnset(cell) ? false : parseBoolean(cell);
  if (flag === undefined) {
    const isCondition = /[$(=<>]/.test(cell);
    const cause = isCondition
      ? `is the condition ${quoteExcerpt(cell)}, but only yes or no is supported`
      : `is ${quoteExcerpt(cell)}, not yes or no`;
    draft.addError(column, `The ${column} of ${draft.getQuotedName()} ${cause}.`, effect);
  }
  return flag === true ? true : undefined;
}

/** In XLSForm a required note cannot be answered, and so stops the form while it is shown. */
function applyRequiredNote(draft: QuestionDraft): void {
  if (draft.getNearestRelevant() !== "") {
    draft.question.blocking = true;
  } else {
    draft.addWarning(
      "required",
      "A required note with no relevant could never be passed, so it is not required.",
    );
  }
}

/** Reads `required`, `read_only` and `save_to`. */
export function applyFlags(draft: QuestionDraft): void {
  const { question } = draft;
  const isRequired = readFlag(draft, "required", "It is optional.");
  if (question.type === "note") {
    if (isRequired) applyRequiredNote(draft);
  } else if (question.type === "group") {
    if (isRequired) draft.addWarning("required", "A group cannot be required. Its questions can.");
    if (!isUnset(draft.getCell("read_only"))) {
      draft.addWarning("read_only", "A group cannot be read-only. Its questions can.");
    }
  } else {
    question.required = isRequired;
    if (isRequired && question.type === "repeat")
      draft.addWarning("required", "A required repeat needs at least one row.");
    question.readOnly = readFlag(draft, "read_only", "It can be edited.");
  }
  if (draft.getCell("save_to") !== "") {
    const message = `${draft.getQuotedName()} saves its answer to an entity, which is not supported.`;
    draft.addError("save_to", message, "The answer is stored only in the response.");
  }
}
