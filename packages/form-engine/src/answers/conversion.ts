import type { QuestionType } from "../definition/schema.ts";
import {
  roundToSignificantDigits,
  splitWords,
  toNumber,
  toScalar,
  toText,
  type Scalar,
  type Value,
} from "../expressions/values.ts";
import { MAX_TEXT_ANSWER_LENGTH } from "../limits.ts";
import { formatDate, formatDatetime, formatTime, parseDatetime } from "../utils/calendar.ts";
import { sanitizeText } from "../utils/unicode.ts";
import { isStringArray } from "./parse-answer.ts";
import { geopointSchema, type AnswerValue, type Geopoint } from "./schema.ts";

export function areAnswersEqual(left: AnswerValue | undefined, right: AnswerValue | undefined): boolean {
  if (left === right) return true;
  return (
    typeof left === "object" && typeof right === "object" && JSON.stringify(left) === JSON.stringify(right)
  );
}

/** The choice values in the answer to a select_one or select_multiple. */
export function listSelectedValues(answer: AnswerValue | undefined): string[] {
  if (typeof answer === "string") return [answer];
  return isStringArray(answer) ? answer : [];
}

/** Gives an answer the form that XForms gives it. A geopoint is "lat lon altitude accuracy". */
export function convertAnswerToScalar(answer: AnswerValue | undefined): Scalar {
  if (typeof answer !== "object") return answer ?? "";
  if (Array.isArray(answer)) return isStringArray(answer) ? answer.join(" ") : "";
  return [answer.lat, answer.lon, 0, answer.accuracyM ?? 0].map(toText).join(" ");
}

/** Converts an expression's result to a question's type. Undefined when it is empty or has no such form. */
export function convertValueToAnswer(
  value: Value,
  type: QuestionType,
  utcOffsetMinutes: number,
): AnswerValue | undefined {
  const scalar = toScalar(value);
  switch (type) {
    case "calculate":
      if (typeof scalar === "boolean") return scalar;
      return typeof scalar === "number" ? createNumberAnswer(scalar) : createTextAnswer(scalar);
    case "integer":
      return createNumberAnswer(Math.trunc(roundToSignificantDigits(toNumber(scalar, utcOffsetMinutes))));
    case "decimal":
    case "range":
      return createNumberAnswer(toNumber(scalar, utcOffsetMinutes));
    case "date":
      return createTextAnswer(formatDate(toNumber(scalar, utcOffsetMinutes)));
    case "time":
      return createTextAnswer(formatTime(toNumber(scalar, utcOffsetMinutes)));
    case "datetime":
      if (parseDatetime(toText(scalar))) return scalar;
      return createTextAnswer(formatDatetime(toNumber(scalar, utcOffsetMinutes), utcOffsetMinutes));
    case "select_multiple":
      return createSelectionAnswer(toText(scalar));
    case "geopoint":
      return createGeopointAnswer(toText(scalar));
    default:
      return createTextAnswer(toText(scalar));
  }
}

function createNumberAnswer(value: number): number | undefined {
  const roundedValue = roundToSignificantDigits(value);
  return Number.isFinite(roundedValue) ? roundedValue : undefined;
}

/** Truncates instead of failing, because the user could not correct an overlong calculation. */
function createTextAnswer(text: string): string | undefined {
  return text.trim() === "" ? undefined : sanitizeText(text.slice(0, MAX_TEXT_ANSWER_LENGTH));
}

function createSelectionAnswer(text: string): string[] | undefined {
  const choiceValues = [...new Set(splitWords(sanitizeText(text)))];
  return choiceValues.length === 0 ? undefined : choiceValues;
}

function createGeopointAnswer(text: string): Geopoint | undefined {
  const [lat, lon] = splitWords(text).map(Number);
  return geopointSchema.safeParse({ lat, lon, accuracyM: null, source: "manual" }).data;
}
