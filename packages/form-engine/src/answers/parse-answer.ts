import { DEFAULT_RANGE, type Question } from "../definition/schema.ts";
import { NUMERIC_TEXT_PATTERN } from "../expressions/values.ts";
import { MAX_TEXT_ANSWER_LENGTH } from "../limits.ts";
import { parseDate, parseDatetime, parseTime } from "../utils/calendar.ts";
import { convertDigitsToAscii, sanitizeText } from "../utils/unicode.ts";
import { isUuid } from "../utils/uuid.ts";
import { findRangeStep } from "./range-steps.ts";
import { geopointSchema, type AnswerValue } from "./schema.ts";
import type { ValidationErrorCode } from "./validation-error.ts";

/** An answer, an error, or neither when the input is blank. */
export type ParsedAnswer =
  { answer?: AnswerValue; errorCode?: undefined } | { answer?: undefined; errorCode: ValidationErrorCode };

const MAX_NUMBER_TEXT_LENGTH = 400;
const INTEGER_PATTERN = /^[+-]?\d+$/;
const GROUPED_NUMBER_PATTERN = /^[+-]?\d+(?:\.\d+){2,}$/;

export function isStringArray(value: unknown): value is string[] {
  return Array.isArray(value) && value.every((item) => typeof item === "string");
}

/** Makes an input survive JSON and jsonb unchanged, so that a restored draft equals the original. */
export function sanitizeInput(value: AnswerValue | undefined): AnswerValue | undefined {
  if (typeof value === "string") return sanitizeText(value);
  if (typeof value === "number" && !Number.isFinite(value)) return String(value);
  if (Object.is(value, -0)) return 0;
  return isStringArray(value) ? value.map(sanitizeText) : value;
}

/** Checks an input against its question's type. Choice membership is checked with the choice filter. */
export function parseAnswer(question: Question, value: unknown): ParsedAnswer {
  if (value === undefined || (typeof value === "string" && value.trim() === "")) return {};
  switch (question.type) {
    case "text":
    case "barcode":
    case "select_one":
      return parseText(value);
    case "integer":
    case "decimal":
      return parseNumber(value, question.type);
    case "range":
      return parseRange(value, question);
    case "calculate":
      return parseCalculatedValue(value);
    case "select_multiple":
      return parseSelection(value);
    case "date":
      return parseFormattedText(value, "invalid_date", (text) => parseDate(text) !== undefined);
    case "time":
      return parseFormattedText(value, "invalid_time", isTimeAnswer);
    case "datetime":
      return parseFormattedText(value, "invalid_datetime", (text) => parseDatetime(text) !== undefined);
    case "geopoint":
      return parseGeopoint(value);
    case "photo":
    case "audio":
    case "signature":
      return parseFormattedText(value, "invalid_type", isUuid);
    case "note":
    case "group":
    case "repeat":
      return { errorCode: "invalid_type" };
  }
}

function parseText(value: unknown): ParsedAnswer {
  return parseFormattedText(value, "text_too_long", (text) => text.length <= MAX_TEXT_ANSWER_LENGTH);
}

function parseFormattedText(
  value: unknown,
  errorCode: ValidationErrorCode,
  isValid: (text: string) => boolean,
): ParsedAnswer {
  if (typeof value !== "string") return { errorCode: "invalid_type" };
  return isValid(value) ? { answer: value } : { errorCode };
}

function isTimeAnswer(text: string): boolean {
  return text.length === "HH:mm".length && parseTime(text) !== undefined;
}

function parseNumber(value: unknown, type: "integer" | "decimal"): ParsedAnswer {
  const errorCode = type === "integer" ? "invalid_integer" : "invalid_decimal";
  if (typeof value === "number") {
    const isValid = type === "integer" ? Number.isSafeInteger(value) : Number.isFinite(value);
    return isValid ? { answer: sanitizeInput(value) } : { errorCode };
  }
  if (typeof value !== "string") return { errorCode: "invalid_type" };
  if (value.length > MAX_NUMBER_TEXT_LENGTH) return { errorCode };

  // U+2212 is the minus sign and U+066B the Arabic decimal separator.
  const text = convertDigitsToAscii(value.trim())
    .replace("\u2212", "-")
    .replace(/[,\u066B]/g, ".");
  if (GROUPED_NUMBER_PATTERN.test(text)) return { errorCode: "ambiguous_number" };
  // An integer takes no separator at all: "1,000" must not be stored as 1.
  const pattern = type === "integer" ? INTEGER_PATTERN : NUMERIC_TEXT_PATTERN;
  return pattern.test(text) ? parseNumber(Number(text), type) : { errorCode };
}

function parseRange(value: unknown, question: Question): ParsedAnswer {
  const { range = DEFAULT_RANGE, calculation, defaultValue } = question;
  const parsedAnswer = parseNumber(value, "decimal");
  if (typeof parsedAnswer.answer !== "number") return parsedAnswer;
  const stepValue = findRangeStep(range, parsedAnswer.answer);
  // A computed answer, such as an average rating, may fall between steps.
  const isComputed = Boolean(calculation?.trim() || defaultValue?.trim());
  const answer = stepValue ?? parsedAnswer.answer;
  const isWithinBounds =
    answer >= Math.min(range.start, range.end) && answer <= Math.max(range.start, range.end);
  return isWithinBounds && (stepValue !== undefined || isComputed)
    ? { answer }
    : { errorCode: "out_of_range" };
}

function parseCalculatedValue(value: unknown): ParsedAnswer {
  if (typeof value === "boolean") return { answer: value };
  return typeof value === "number" ? parseNumber(value, "decimal") : parseText(value);
}

function parseSelection(value: unknown): ParsedAnswer {
  if (!isStringArray(value)) return { errorCode: "invalid_type" };
  if (new Set(value).size < value.length) return { errorCode: "invalid_choice" };
  return value.length === 0 ? {} : { answer: value };
}

function parseGeopoint(value: unknown): ParsedAnswer {
  const result = geopointSchema.safeParse(value);
  if (result.success) return { answer: result.data };
  const isOutOfRange = result.error.issues.every(({ code }) => code === "too_big" || code === "too_small");
  return { errorCode: isOutOfRange ? "out_of_range" : "invalid_type" };
}
