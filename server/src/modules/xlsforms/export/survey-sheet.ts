import {
  hasAppearance,
  type ChoiceList,
  type Question,
  type SurveyDefinition,
} from "@cairnfield/form-engine";
import {
  buildQuestionTree,
  indexItems,
  isSelectType,
  parseExpression,
  readLiteral,
} from "@cairnfield/form-engine/authoring";
import { ProblemError } from "../../../http/problem.ts";
import {
  HIDDEN_APPEARANCE,
  needsHiddenAppearance,
  VISIBLE_APPEARANCE,
} from "../import/questions/appearances.ts";
import { parseDefaultCell } from "../import/questions/default-values.ts";
import { TEXT_COLUMNS } from "../import/questions/question-builder.ts";
import { EMPTY_TEXT, METADATA_PRESETS } from "../import/questions/row-types.ts";
import {
  buildSheet,
  listTextCells,
  listTextHeaders,
  type OutputRow,
  type OutputSheet,
} from "./output-sheet.ts";

const TYPE_NAMES: Partial<Record<Question["type"], string>> = {
  datetime: "dateTime",
  photo: "image",
  signature: "image",
  group: "begin_group",
  repeat: "begin_repeat",
};

interface SheetContext {
  languages: string[];
  listsById: Map<string, ChoiceList>;
  listNamesById: Map<string, string>;
}

function findMetadataType({ type, defaultValue, calculation, trigger }: Question): string | undefined {
  if (type !== "calculate" || trigger) return undefined;
  const presets: [string, Partial<Question>][] = Object.entries(METADATA_PRESETS);
  return presets.find(
    ([, preset]) => preset.defaultValue === defaultValue && preset.calculation === calculation,
  )?.[0];
}

function formatType(question: Question, { listNamesById }: SheetContext): string {
  const { type, calculation, choiceListId = "" } = question;
  if (isSelectType(type)) return `${type} ${listNamesById.get(choiceListId) ?? ""}`;
  // Other converters demand a calculation on a calculate.
  if (type === "calculate" && !calculation?.trim()) return "hidden";
  return TYPE_NAMES[type] ?? type;
}

function formatAppearance(question: Question): string {
  const isVisible = needsHiddenAppearance(question) && !hasAppearance(question, HIDDEN_APPEARANCE);
  return [question.type === "signature" && "signature", question.appearance, isVisible && VISIBLE_APPEARANCE]
    .filter(Boolean)
    .join(" ");
}

/** A constant is written as plain text, as XLSForm expects, when that reads back as the same constant. */
function formatDefault(question: Question, { listsById }: SheetContext): string | undefined {
  const { type, defaultValue = "", calculation, choiceListId = "" } = question;
  if (type === "calculate" && !calculation?.trim() && defaultValue === EMPTY_TEXT) return undefined;
  const result = parseExpression(defaultValue);
  if (result.status === "invalid") return defaultValue;
  const list = listsById.get(choiceListId);
  const text = readLiteral(result.root);
  if (text && text === text.trim()) {
    const cell = parseDefaultCell(text, question, list);
    if (cell.kind === "literal" && cell.source === defaultValue) return text;
  }
  if (parseDefaultCell(defaultValue.trim(), question, list).kind === "expression") return defaultValue;
  if (text && Number(text) === Number(defaultValue)) return text;
  // An import would read "1/3" as text. In a default, once() changes nothing.
  return `once(${defaultValue})`;
}

function buildQuestionRow(question: Question, context: SheetContext): OutputRow {
  const { range, required, blocking, readOnly } = question;
  const metadataType = findMetadataType(question);
  return new Map([
    ["type", metadataType ?? formatType(question, context)],
    ["name", question.name],
    ...TEXT_COLUMNS.flatMap(([field, column]) => listTextCells(column, context.languages, question[field])),
    ["required", blocking || (required && question.type !== "note") ? "yes" : undefined],
    ["relevant", question.relevant],
    ["constraint", question.constraint],
    ["default", metadataType ? undefined : formatDefault(question, context)],
    ["calculation", metadataType ? undefined : question.calculation],
    ["trigger", question.trigger],
    ["read_only", readOnly ? "yes" : undefined],
    ["appearance", formatAppearance(question)],
    ["choice_filter", question.choiceFilter],
    ["repeat_count", question.repeatCount],
    ["parameters", range && `start=${range.start} end=${range.end} step=${range.step}`],
  ]);
}

function buildRows({ questions }: SurveyDefinition, context: SheetContext): OutputRow[] {
  const tree = buildQuestionTree(
    questions,
    indexItems(questions, ({ id }) => id),
  );
  const [issue] = tree.issues;
  if (issue)
    throw new ProblemError("invalid_request", `survey cannot be written as an XLSForm: ${issue.message}`);

  const rows: OutputRow[] = [];
  const openBlocks: Question[] = [];
  function closeBlocksInside(parent: Question | undefined): void {
    for (const { type } of openBlocks.splice(parent ? openBlocks.indexOf(parent) + 1 : 0).reverse()) {
      rows.push(new Map([["type", `end_${type}`]]));
    }
  }
  for (const { definition: question, parent } of tree.questions) {
    closeBlocksInside(parent?.definition);
    rows.push(buildQuestionRow(question, context));
    if (question.type === "group" || question.type === "repeat") openBlocks.push(question);
  }
  closeBlocksInside(undefined);
  return rows;
}

export function buildSurveySheet(
  definition: SurveyDefinition,
  listNamesById: Map<string, string>,
): OutputSheet {
  const { languages, choiceLists } = definition;
  const rows = buildRows(definition, {
    languages,
    listNamesById,
    listsById: indexItems(choiceLists, ({ id }) => id),
  });
  const optionalHeaders = [
    ...listTextHeaders("hint", languages),
    "required",
    ...listTextHeaders("required_message", languages),
    "relevant",
    "constraint",
    ...listTextHeaders("constraint_message", languages),
    ...[
      "default",
      "calculation",
      "trigger",
      "read_only",
      "appearance",
      "choice_filter",
      "repeat_count",
      "parameters",
    ],
  ];
  return buildSheet(
    "survey",
    ["type", "name", ...listTextHeaders("label", languages)],
    optionalHeaders,
    rows,
  );
}
