import type { ChoiceList, Question, QuestionType } from "@cairnfield/form-engine";
import {
  listNamedNodes,
  parseAnswer,
  parseExpression,
  quoteText,
  splitWords,
  toText,
  type ExpressionNode,
} from "@cairnfield/form-engine/authoring";
import { getListWords } from "../choices/choice-filters.ts";
import { quoteExcerpt } from "../issue-log.ts";
import { parseDateText, parseDatetimeText, parseNumberText, parseTimeText } from "./typed-values.ts";

/** What a `default` cell holds. */
type DefaultCell =
  | { kind: "expression" }
  | { kind: "literal"; source: string }
  | { kind: "unknown_choice" }
  /** `cause` completes a sentence whose subject is the default. */
  | { kind: "invalid"; cause: string };

const EXPRESSION_START_PATTERN = /\$\{|^\.\.?\/\p{L}|^[a-z][\w:-]*\(/u;
/** A number, date, time or phone number, some of which would also parse as arithmetic. */
const NUMERAL_PATTERN = /^[\d.,:/+-]+$/;
const MAX_LATITUDE = 90;
const MAX_LONGITUDE = 180;
const NUMBER_TYPES: QuestionType[] = ["integer", "decimal", "range"];
const ARITHMETIC_OPERATORS = ["+", "-", "*", "div", "mod"];

function isQuotedOrArithmetic(root: ExpressionNode): boolean {
  if (root.kind === "literal") return typeof root.value === "string";
  return root.kind === "chain" && root.steps.every(({ operator }) => ARITHMETIC_OPERATORS.includes(operator));
}

function isExpression(cell: string, type: QuestionType): boolean {
  if (EXPRESSION_START_PATTERN.test(cell)) return true;
  if (NUMERAL_PATTERN.test(cell) || cell === "null") return false;
  const result = parseExpression(cell);
  if (result.status === "invalid") return false;
  const namedNodes = listNamedNodes(result.root);
  if (namedNodes.length > 0) return namedNodes.every(({ kind }) => kind !== "column");
  // "12E3", "(555)" and "1 or 2" parse, but are text. So are the coordinates "51.5 -0.1".
  return NUMBER_TYPES.includes(type) || (isQuotedOrArithmetic(result.root) && !isCoordinateCell(cell, type));
}

function isCoordinateCell(cell: string, type: QuestionType): boolean {
  if (type !== "geopoint") return false;
  const [lat = NaN, lon = NaN] = splitWords(cell).map(Number);
  return Math.abs(lat) <= MAX_LATITUDE && Math.abs(lon) <= MAX_LONGITUDE;
}

function parseNumberCell(cell: string, question: Question): DefaultCell {
  const { answer } = parseAnswer({ ...question, defaultValue: cell }, parseNumberText(cell));
  if (typeof answer === "number") return { kind: "literal", source: toText(answer) };
  if (/^[\d.]+(?:[+/-][\d.]+)+$/.test(cell)) return { kind: "expression" };
  const expected = question.type === "integer" ? "a whole number" : "a number that the question accepts";
  return {
    kind: "invalid",
    cause: `is ${quoteExcerpt(cell)}, which is not ${expected}. Use no thousands separator.`,
  };
}

function parseLiteralCell(cell: string, question: Question): DefaultCell {
  function createCell(text: string | undefined, example: string, formatSource = quoteText): DefaultCell {
    if (text !== undefined) return { kind: "literal", source: formatSource(text) };
    const cause = `is ${quoteExcerpt(cell)}, which is invalid or ambiguous. Write it like ${example}.`;
    return { kind: "invalid", cause };
  }

  if (NUMBER_TYPES.includes(question.type)) return parseNumberCell(cell, question);
  switch (question.type) {
    case "date":
      return createCell(parseDateText(cell), "2030-12-31", (date) => `date('${date}')`);
    case "time":
      return createCell(parseTimeText(cell), "17:30");
    case "datetime":
      return createCell(parseDatetimeText(cell), "2030-12-31T17:30");
    case "geopoint":
      return createCell(isCoordinateCell(cell, question.type) ? cell : undefined, "51.5 -0.1");
    case "calculate":
      return {
        kind: "literal",
        source: toText(Number(cell)) === cell && cell !== "NaN" ? cell : quoteText(cell),
      };
    default:
      return { kind: "literal", source: quoteText(cell) };
  }
}

function findSelection(cell: string, { type }: Question, list: ChoiceList): string | undefined {
  const hasChoice = (candidate: string): boolean => getListWords(list).choiceValues.has(candidate);
  if (hasChoice(cell)) return cell;
  // Survey123 separates the values with commas.
  const selections =
    type === "select_multiple" ? [splitWords(cell), splitWords(cell.replaceAll(",", " "))] : [];
  return selections.find((values) => values.every(hasChoice))?.join(" ");
}

/** In XLSForm a default is plain text unless it looks like an expression. In a definition it is always one. */
export function parseDefaultCell(
  cell: string,
  question: Question,
  list: ChoiceList | undefined,
): DefaultCell {
  const selection = list && findSelection(cell, question, list);
  if (selection !== undefined) return { kind: "literal", source: quoteText(selection) };
  if (isExpression(cell, question.type)) return { kind: "expression" };
  return list ? { kind: "unknown_choice" } : parseLiteralCell(cell, question);
}
