import { MAX_TEXT_ANSWER_LENGTH } from "@cairnfield/form-engine";
import { quoteText } from "@cairnfield/form-engine/authoring";
import { quote } from "../issue-log.ts";
import type { QuestionDraft } from "./question-draft.ts";

const LENGTH_COLUMN = "bind:esri:fieldLength";
const TYPE_COLUMN = "bind:esri:fieldType";
const MASK_COLUMN = "body:esri:inputMask";
const VISIBLE_COLUMN = "body:esri:visible";

/** Survey123's mask characters. The lowercase one of each pair is optional, and the last three switch case. */
const PATTERNS_BY_MASK_CHARACTER = new Map(
  Object.entries({
    A: "[A-Za-z]",
    a: "[A-Za-z]?",
    N: "[A-Za-z0-9]",
    n: "[A-Za-z0-9]?",
    X: String.raw`\S`,
    x: ".?",
    9: "[0-9]",
    0: "[0-9]?",
    D: "[1-9]",
    d: "[1-9]?",
    "#": "[0-9+-]?",
    H: "[0-9A-Fa-f]",
    h: "[0-9A-Fa-f]?",
    B: "[01]",
    b: "[01]?",
    ">": "",
    "<": "",
    "!": "",
  }),
);

/** `;c` at the end of a mask only sets the character that Survey123 shows for a blank. */
function convertMaskToPattern(mask: string): string {
  return mask
    .replace(/;.?$/, "")
    .replace(
      /\\?./g,
      (token) =>
        PATTERNS_BY_MASK_CHARACTER.get(token) ?? token.slice(-1).replace(/[\\^$.*+?()[\]{}|]/, "\\$&"),
    );
}

function addConstraint({ question }: QuestionDraft, condition: string): void {
  question.constraint =
    question.constraint === undefined ? condition : `(${question.constraint}) and ${condition}`;
}

/** Turns Survey123's limits on typed text into constraints, and reports its other columns. */
export function applyEsriColumns(draft: QuestionDraft, defaultLang: string): void {
  const { question } = draft;
  const isTypedText = question.type === "text" && question.calculation === undefined && !question.readOnly;
  const maxLength = Number(draft.getCell(LENGTH_COLUMN));
  const mask = draft.getCell(MASK_COLUMN);
  const demands: string[] = [];
  if (isTypedText && question.constraint === undefined && question.constraintMsg === undefined) {
    if (maxLength > 0) demands.push(`Use at most ${maxLength} characters.`);
    if (mask !== "") demands.push(`Use the format ${mask.replace(/;.?$|[<>!\\]/g, "")}.`);
  }

  if (isTypedText && maxLength > 0 && maxLength < MAX_TEXT_ANSWER_LENGTH)
    addConstraint(draft, `string-length(.) <= ${maxLength}`);
  if (isTypedText && mask !== "") {
    addConstraint(draft, `regex(., ${quoteText(convertMaskToPattern(mask))})`);
    draft.addWarning(
      MASK_COLUMN,
      "The mask is checked as a constraint. Its separators and capitals are typed by hand.",
    );
  } else if (mask !== "") {
    draft.addWarning(MASK_COLUMN, "A mask applies only to typed text here, so it is ignored.");
  }
  if (demands.length > 0 && question.constraint !== undefined)
    question.constraintMsg = { [defaultLang]: demands.join(" ") };

  const fieldType = draft.getCell(TYPE_COLUMN);
  if (fieldType.toLowerCase() === "null" && question.type !== "note" && question.type !== "group") {
    draft.addWarning(TYPE_COLUMN, "Survey123 does not store this answer, but here every answer is stored.");
  } else if (fieldType !== "" && fieldType.toLowerCase() !== "null") {
    draft.addWarning(
      TYPE_COLUMN,
      `${quote(fieldType)} has no effect: an export’s field types follow the question types.`,
    );
  }
  if (draft.getCell(VISIBLE_COLUMN) !== "") {
    draft.addWarning(
      VISIBLE_COLUMN,
      "The question is shown whenever it is relevant. Move the condition to relevant to hide it.",
    );
  }
}
