const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export const MAX_QUESTION_COUNT = 5_000;
export const MAX_QUESTION_NAME_LENGTH = 128;
export const MAX_CHOICE_COUNT = 200_000;
export const MAX_QUICK_CAPTURE_CHOICE_COUNT = 100;
/** Groups and repeats that enclose one question. */
export const MAX_NESTING_DEPTH = 10;

export const MAX_EXPRESSION_LENGTH = 10_000;
export const MAX_EXPRESSION_DEPTH = 200;

export const MAX_TEXT_ANSWER_LENGTH = 20_000;
export const MAX_REPEAT_ROW_COUNT = 2_000;
/** Questions in a response, counted once per repeat row. Bounds the product of nested repeats. */
export const MAX_QUESTION_INSTANCE_COUNT = 250_000;
/** What the expressions of one submission may read: 20 per value, plus its length. */
export const MAX_VERIFICATION_READ_COST = 100_000_000;

/** The JSON body of a response request. */
export const MAX_RESPONSE_BYTES = 5 * MEGABYTE;
/** The answers alone. The remainder is reserved for the request's ids and attachment declarations. */
export const MAX_ANSWERS_BYTES = MAX_RESPONSE_BYTES - 256 * KILOBYTE;

export const MAX_ATTACHMENT_BYTES = 10 * MEGABYTE;
export const MAX_ATTACHMENT_COUNT = 500;
/** All files of a response that is submitted without an account. */
export const MAX_ANONYMOUS_ATTACHMENT_BYTES = 100 * MEGABYTE;

/** Issues or errors returned for one untrusted definition or submission. */
export const MAX_REPORTED_ERROR_COUNT = 1_000;
