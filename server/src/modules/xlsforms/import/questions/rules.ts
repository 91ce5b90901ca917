import type { ChoiceList, QuestionType } from "@cairnfield/form-engine";
import { isComputableType, isSelectType } from "@cairnfield/form-engine/authoring";
import { quoteBareValues } from "../choices/choice-filters.ts";
import { convertExpression, type ExpressionContext } from "../expressions/convert-expression.ts";
import { quoteExcerpt } from "../issue-log.ts";
import { parseDefaultCell } from "./default-values.ts";
import { RULES, type QuestionDraft, type RuleField } from "./question-draft.ts";
import { EMPTY_TEXT } from "./row-types.ts";

const TYPE_PREDICATES: [RuleField, (type: QuestionType) => boolean][] = [
  ["relevant", () => true],
  ["constraint", (type) => type !== "note" && type !== "group"],
  ["calculation", isComputableType],
  ["trigger", isComputableType],
  ["defaultValue", isComputableType],
  ["choiceFilter", isSelectType],
  ["repeatCount", (type) => type === "repeat"],
];

function applyExpression(
  draft: QuestionDraft,
  field: RuleField,
  cell: string,
  context: ExpressionContext,
): void {
  if (field === "trigger" && /\}[\s,]*\$\{/.test(cell)) {
    draft.rejectRule(field, ["lists several questions, but only one is supported."]);
    return;
  }
  const { source, causes } = convertExpression(cell, draft.entry, context);
  if (
    draft.question.type === "repeat" &&
    field === "relevant" &&
    /\bposition\(\s*(?:\.\.?\s*)?\)/.test(source)
  ) {
    causes.push(
      "decides for each row with position(), but a repeat is shown or skipped as a whole. Use repeat_count.",
    );
  }
  if (causes.length > 0) draft.rejectRule(field, causes);
  else draft.question[field] = source;
}

function applyDefault(
  draft: QuestionDraft,
  cell: string,
  list: ChoiceList | undefined,
  context: ExpressionContext,
): void {
  const defaultCell = parseDefaultCell(cell, draft.question, list);
  switch (defaultCell.kind) {
    case "expression":
      applyExpression(draft, "defaultValue", cell, context);
      break;
    case "invalid":
      draft.rejectRule("defaultValue", [defaultCell.cause]);
      break;
    case "unknown_choice":
      draft.addWarning(
        "default",
        `The default ${quoteExcerpt(cell)} is not the name of a choice, so nothing is preselected.`,
      );
      break;
    case "literal":
      draft.question.defaultValue = defaultCell.source;
  }
}

/** Converts the row's expressions. `list` holds the choices of a select. */
export function applyRules(
  draft: QuestionDraft,
  list: ChoiceList | undefined,
  context: ExpressionContext,
): void {
  const { question } = draft;
  for (const [field, isApplicable] of TYPE_PREDICATES) {
    const { column } = RULES[field];
    // A blocking note needs a condition of its own, so it repeats its group's.
    const cell =
      field === "relevant" && question.blocking ? draft.getNearestRelevant() : draft.getCell(column);
    // A trigger goes with its calculation.
    if (cell === "" || (field === "trigger" && draft.getCell("calculation") !== "" && !question.calculation))
      continue;
    if (!isApplicable(question.type)) {
      if (!draft.isRejected) draft.addWarning(column, `A ${column} has no effect on this type of row.`);
    } else if (field === "defaultValue") {
      applyDefault(draft, cell, list, context);
    } else {
      const isFilter = field === "choiceFilter" && list !== undefined;
      const expression = isFilter
        ? quoteBareValues(cell, list, (message) => draft.addWarning(column, message))
        : cell;
      applyExpression(draft, field, expression, context);
    }
  }
  // A trigger with no calculation clears the answer.
  if (question.trigger !== undefined) question.calculation ??= EMPTY_TEXT;
  if (question.type === "calculate" && question.calculation === undefined)
    question.defaultValue ??= EMPTY_TEXT;
}
