import type { LocalizedText } from "../definition/schema.ts";
import type { QuestionPath } from "./question-path.ts";

export const VALIDATION_ERROR_CODES = [
  "required",
  "constraint",
  "invalid_integer",
  "invalid_decimal",
  "ambiguous_number",
  "invalid_date",
  "invalid_time",
  "invalid_datetime",
  "invalid_choice",
  "out_of_range",
  "text_too_long",
  "too_many_rows",
  "invalid_type",
  "unknown_question",
  "response_too_large",
] as const;

export type ValidationErrorCode = (typeof VALIDATION_ERROR_CODES)[number];

export interface ValidationError {
  /** `name` is "" for "response_too_large", which belongs to no question. */
  path: QuestionPath;
  code: ValidationErrorCode;
  /** The author's `requiredMsg` or `constraintMsg`. */
  messages?: LocalizedText;
}

export const RESPONSE_TOO_LARGE_ERROR: ValidationError = { path: { name: "" }, code: "response_too_large" };
