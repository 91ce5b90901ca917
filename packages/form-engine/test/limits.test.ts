import { expect, test } from "vitest";
import * as limits from "../src/limits.ts";

const MEGABYTE = 1024 * 1024;

// A phone and its server can run different releases, so a changed limit makes one refuse what the other accepts.
test("the limits that phones and servers share keep their published values", () => {
  expect(limits).toMatchObject({
    MAX_QUESTION_COUNT: 5_000,
    MAX_CHOICE_COUNT: 200_000,
    MAX_NESTING_DEPTH: 10,
    MAX_EXPRESSION_LENGTH: 10_000,
    MAX_EXPRESSION_DEPTH: 200,
    MAX_TEXT_ANSWER_LENGTH: 20_000,
    MAX_REPEAT_ROW_COUNT: 2_000,
    MAX_RESPONSE_BYTES: 5 * MEGABYTE,
    MAX_ATTACHMENT_BYTES: 10 * MEGABYTE,
    MAX_ATTACHMENT_COUNT: 500,
    MAX_ANONYMOUS_ATTACHMENT_BYTES: 100 * MEGABYTE,
  });
});
