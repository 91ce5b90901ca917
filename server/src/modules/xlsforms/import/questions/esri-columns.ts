import { MAX_TEXT_ANSWER_LENGTH } from "@cairnfield/form-engine";
import { quoteText } from "@cairnfield/form-engine/authoring";
import { convertExpression, type ExpressionContext } from "../expressions/convert-expression.ts";
import { hasAnswer } from "./names.ts";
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

function addCondition(
  { question, columnsByRule }: QuestionDraft,
  field: "constraint" | "relevant",
  column: string,
  condition: string,
): void {
  const source = question[field];
  if (source === undefined) columnsByRule.set(field, column);
  question[field] = source === undefined ? condition : `(${source}) and (${condition})`;
}

/** The generated message is only right when the author wrote no constraint. */
function applyTextLimits(draft: QuestionDraft, defaultLang: string): void {
  const { question } = draft;
  const maxLength = Number(draft.getCell(LENGTH_COLUMN));
  const mask = draft.getCell(MASK_COLUMN);
  if (question.type !== "text" || question.calculation !== undefined || question.readOnly) {
    if (mask !== "")
      draft.addWarning(MASK_COLUMN, "A mask applies only to typed text here, so it is ignored.");
    return;
  }
  const hasOwnConstraint = question.constraint !== undefined;
  const sentences: string[] = [];
  if (maxLength > 0 && maxLength < MAX_TEXT_ANSWER_LENGTH) {
    addCondition(draft, "constraint", LENGTH_COLUMN, `string-length(.) <= ${maxLength}`);
    sentences.push(`Use at most ${maxLength} characters.`);
  }
  if (mask !== "") {
    addCondition(draft, "constraint", MASK_COLUMN, `regex(., ${quoteText(convertMaskToPattern(mask))})`);
    sentences.push(`Use the format ${mask.replace(/;.?$|[<>!\\]/g, "")}.`);
    draft.addWarning(
      MASK_COLUMN,
      "The mask is checked as a constraint. Its separators and capitals are typed by hand.",
    );
  }
  if (sentences.length > 0 && !hasOwnConstraint)
    question.constraintMsg ??= { [defaultLang]: sentences.join(" ") };
}

/** Unlike `relevant`, Survey123's condition keeps the answer that it hides, which matters if that is computed. */
function applyVisibility(draft: QuestionDraft, context: ExpressionContext): void {
  const { question, entry } = draft;
  const cell = draft.getCell(VISIBLE_COLUMN);
  if (cell === "") return;
  if (
    question.calculation !== undefined ||
    question.defaultValue !== undefined ||
    entry.rowType.kind === "begin"
  ) {
    draft.addWarning(
      VISIBLE_COLUMN,
      "Only relevant can skip this, and it would drop the answers, so it stays visible.",
    );
    return;
  }
  const { source, causes } = convertExpression(cell, entry, context);
  for (const cause of causes) {
    draft.addError(
      VISIBLE_COLUMN,
      `The visibility of ${draft.getQuotedName()} ${cause}`,
      "It stays visible.",
    );
  }
  if (causes.length > 0) return;
  addCondition(draft, "relevant", VISIBLE_COLUMN, source);
  draft.addWarning(
    VISIBLE_COLUMN,
    "The condition is added to relevant, so an answer that it hides is not sent.",
  );
}

function checkFieldType(draft: QuestionDraft): void {
  const fieldType = draft.getCell(TYPE_COLUMN);
  if (fieldType.toLowerCase() === "null") {
    const message = "Survey123 does not store this answer, but here every answer is stored.";
    if (hasAnswer(draft.entry)) draft.addWarning(TYPE_COLUMN, message);
  } else if (fieldType !== "") {
    draft.addWarning(
      TYPE_COLUMN,
      "An export’s field types follow the question types, so this has no effect.",
    );
  }
}

/** Call after the row's own rules are set, since Survey123's columns add to them. */
export function applyEsriColumns(
  draft: QuestionDraft,
  defaultLang: string,
  context: ExpressionContext,
): void {
  applyTextLimits(draft, defaultLang);
  applyVisibility(draft, context);
  checkFieldType(draft);
}
