import {
  MAX_ANSWERS_BYTES,
  MAX_ATTACHMENT_COUNT,
  MAX_QUESTION_INSTANCE_COUNT,
  MAX_REPEAT_ROW_COUNT,
  MAX_TEXT_ANSWER_LENGTH,
  type ValidationError,
} from "@cairnfield/form-engine";

type ErrorCode = ValidationError["code"];

const LIMIT_DESCRIPTIONS: Partial<Record<ErrorCode, string>> = {
  text_too_long: `MAX_TEXT_ANSWER_LENGTH ${MAX_TEXT_ANSWER_LENGTH}`,
  too_many_rows: `MAX_REPEAT_ROW_COUNT ${MAX_REPEAT_ROW_COUNT}, or the repeat's count`,
  response_too_large: [
    `MAX_ANSWERS_BYTES ${MAX_ANSWERS_BYTES}`,
    `MAX_QUESTION_INSTANCE_COUNT ${MAX_QUESTION_INSTANCE_COUNT}`,
    `MAX_ATTACHMENT_COUNT ${MAX_ATTACHMENT_COUNT}`,
    "or the cost of its expressions",
  ].join(", "),
};

/** The code, followed by the limits that it enforces, if any. */
export function describeErrorCode(code: ErrorCode): string {
  const limitDescription = LIMIT_DESCRIPTIONS[code];
  return limitDescription ? `${code} (${limitDescription})` : code;
}
