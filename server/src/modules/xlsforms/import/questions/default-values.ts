import type { ChoiceList, Question } from "@cairnfield/form-engine";
import {
  listNamedNodes,
  parseAnswer,
  parseExpression,
  quoteText,
  splitWords,
  toText,
} from "@cairnfield/form-engine/authoring";
import { quoteExcerpt } from "../issue-log.ts";
import { parseDateText } from "./date-text.ts";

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
const AMBIGUOUS_NUMBER_PATTERN = /^-?[1-9]\d{0,2},\d{3}$/;

function isExpression(cell: string): boolean {
  if (EXPRESSION_START_PATTERN.test(cell)) return true;
  if (NUMERAL_PATTERN.test(cell) || cell === "null") return false;
  const result = parseExpression(cell);
  return result.status === "parsed" && listNamedNodes(result.root).every(({ kind }) => kind !== "column");
}

function parseNumberCell(cell: string, question: Question): DefaultCell {
  const { answer } = parseAnswer({ ...question, defaultValue: cell }, cell);
  if (typeof answer === "number" && !AMBIGUOUS_NUMBER_PATTERN.test(cell))
    return { kind: "literal", source: toText(answer) };
  if (/^[\d.]+(?:[+/-][\d.]+)+$/.test(cell)) return { kind: "expression" };
  const expected = question.type === "integer" ? "a whole number" : "a number that the question accepts";
  return {
    kind: "invalid",
    cause: `is ${quoteExcerpt(cell)}, which is not ${expected}. Use no thousands separator.`,
  };
}

function parseLiteralCell(cell: string, question: Question): DefaultCell {
  const createInvalid = (example: string): DefaultCell => ({
    kind: "invalid",
    cause: `is ${quoteExcerpt(cell)}, which is invalid or ambiguous. Write it like ${example}.`,
  });
  switch (question.type) {
    case "integer":
    case "decimal":
    case "range":
      return parseNumberCell(cell, question);
    case "date": {
      const date = parseDateText(cell);
      return date ? { kind: "literal", source: `date('${date}')` } : createInvalid("2030-12-31");
    }
    case "time": {
      const time = cell.replace(/^(\d:)/, "0$1").replace(/^(\d\d:\d\d):\d\d.*$/, "$1");
      return parseAnswer(question, time).answer
        ? { kind: "literal", source: quoteText(time) }
        : createInvalid("17:30");
    }
    case "datetime":
      return /^\d{4}-\d\d-\d\d(?:[T ]\d\d:\d\d|$)/.test(cell)
        ? { kind: "literal", source: quoteText(cell.replace(" ", "T")) }
        : createInvalid("2030-12-31T17:30");
    case "calculate":
      return {
        kind: "literal",
        source: toText(Number(cell)) === cell && cell !== "NaN" ? cell : quoteText(cell),
      };
    default:
      return { kind: "literal", source: quoteText(cell) };
  }
}

function findSelection(cell: string, { type }: Question, { items }: ChoiceList): string | undefined {
  const hasChoice = (candidate: string): boolean => items.some(({ value }) => value === candidate);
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
  if (isExpression(cell)) return { kind: "expression" };
  return list ? { kind: "unknown_choice" } : parseLiteralCell(cell, question);
}
