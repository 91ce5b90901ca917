import { expect, test } from "vitest";
import { getNextState } from "../src/modules/webhooks/retry-policy.ts";
import { DAY_MS, MINUTE_MS, START_TIME } from "./support/fake-clock.ts";

const FAILED_ATTEMPT = {
  startedAt: START_TIME,
  durationMs: 1,
  isSuccessful: false,
  statusCode: 503,
  replyExcerpt: "",
  error: null,
};

test.for([
  { retryIndex: 0, retryAfter: null, expectedDelayMs: 5_000 },
  { retryIndex: 2, retryAfter: null, expectedDelayMs: 5 * MINUTE_MS },
  { retryIndex: 9, retryAfter: null, expectedDelayMs: DAY_MS },
  { retryIndex: 0, retryAfter: "120", expectedDelayMs: 2 * MINUTE_MS },
  { retryIndex: 0, retryAfter: "Mon, 02 Mar 2026 12:10:00 GMT", expectedDelayMs: 10 * MINUTE_MS },
  { retryIndex: 0, retryAfter: "99999999999999999999", expectedDelayMs: DAY_MS },
  { retryIndex: 0, retryAfter: "soon", expectedDelayMs: 5_000 },
  { retryIndex: 2, retryAfter: "1", expectedDelayMs: 5 * MINUTE_MS },
])(
  "retry $retryIndex with Retry-After $retryAfter is due in $expectedDelayMs ms, plus up to 10%",
  ({ retryIndex, retryAfter, expectedDelayMs }) => {
    const state = getNextState(retryIndex, { attempt: FAILED_ATTEMPT, retryAfter }, new Date(START_TIME));

    const delayMs = Number(state.nextAttemptAt) - Date.parse(START_TIME);
    expect(delayMs).toBeGreaterThanOrEqual(expectedDelayMs);
    expect(delayMs).toBeLessThanOrEqual(1.1 * expectedDelayMs);
  },
);
