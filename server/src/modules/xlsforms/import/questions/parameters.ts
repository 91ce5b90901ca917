import { DEFAULT_RANGE } from "@cairnfield/form-engine";
import { quoteExcerpt } from "../issue-log.ts";
import type { QuestionDraft } from "./question-draft.ts";
import { parseNumberText } from "./typed-values.ts";

/** A comma separates parameters, except between digits, where it is a decimal comma. */
const PARAMETER_PATTERN = /([\w-]+)\s*=\s*((?:\d,\d|[^\s;,])*)|[^\s;,]+/g;
const RANGE_KEYS = ["start", "end", "step"];
const FILE_KEYS = ["value", "label"];

/** Reads `key=value` pairs, and warns of each one that this row's type does not use. */
export function readParameters(draft: QuestionDraft): Map<string, string> {
  const { rowType } = draft.entry;
  const isFromFile = rowType.kind === "select" && rowType.source === "file";
  const usedKeys = draft.question.type === "range" ? RANGE_KEYS : isFromFile ? FILE_KEYS : [];
  const parameters = new Map<string, string>();
  for (const [text, key = "", value = ""] of draft.getCell("parameters").matchAll(PARAMETER_PATTERN)) {
    if (usedKeys.includes(key.toLowerCase())) parameters.set(key.toLowerCase(), value);
    else draft.addWarning("parameters", `The parameter ${quoteExcerpt(text)} has no effect here.`);
  }
  return parameters;
}

export function applyRange(draft: QuestionDraft, parameters: Map<string, string>): void {
  if (draft.question.type !== "range" || parameters.size === 0) return;
  const readNumber = (key: keyof typeof DEFAULT_RANGE): number =>
    parseNumberText(parameters.get(key) ?? String(DEFAULT_RANGE[key])) ?? NaN;
  const range = { start: readNumber("start"), end: readNumber("end"), step: Math.abs(readNumber("step")) };
  if (Object.values(range).every(Number.isFinite)) draft.question.range = range;
  else
    draft.reject(
      "parameters",
      `The start, end and step of ${draft.getQuotedName()} must be numbers with no thousands separator.`,
    );
}
