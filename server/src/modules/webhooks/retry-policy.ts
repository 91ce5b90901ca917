import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../../units.ts";
import type { DeliveryState } from "./queue-queries.ts";
import type { SendResult } from "./sender.ts";

/** About three days in all, so that an outage over a weekend loses nothing. */
export const RETRY_DELAYS_MS = [
  5 * SECOND_MS,
  MINUTE_MS,
  5 * MINUTE_MS,
  30 * MINUTE_MS,
  2 * HOUR_MS,
  5 * HOUR_MS,
  10 * HOUR_MS,
  14 * HOUR_MS,
  20 * HOUR_MS,
  24 * HOUR_MS,
];
const MAX_RETRY_AFTER_MS = 24 * HOUR_MS;
/** Spreads out the retries of deliveries that failed together. */
const MAX_JITTER_FRACTION = 0.1;

export const SUCCEEDED_STATE = { status: "succeeded", nextAttemptAt: null } as const;

/** `retryAfter` is the header's value: seconds or an HTTP date. Anything else asks for no delay. */
function parseRetryAfterMs(retryAfter: string | null, now: Date): number {
  if (retryAfter === null) return 0;
  const delayMs = /^\d+$/.test(retryAfter)
    ? Number(retryAfter) * SECOND_MS
    : Date.parse(retryAfter) - now.getTime();
  return Number.isNaN(delayMs) ? 0 : Math.min(delayMs, MAX_RETRY_AFTER_MS);
}

/** The state that follows a scheduled attempt. */
export function getNextState(
  retryIndex: number,
  { attempt, retryAfter }: SendResult,
  now: Date,
): DeliveryState {
  if (attempt.isSuccessful) return { ...SUCCEEDED_STATE, retryIndex };
  const scheduledDelayMs = RETRY_DELAYS_MS[retryIndex];
  if (scheduledDelayMs === undefined) return { status: "failed", nextAttemptAt: null, retryIndex };

  const delayMs = Math.max(scheduledDelayMs, parseRetryAfterMs(retryAfter, now));
  const jitterMs = Math.random() * MAX_JITTER_FRACTION * delayMs;
  return {
    status: "pending",
    nextAttemptAt: new Date(now.getTime() + delayMs + jitterMs),
    retryIndex: retryIndex + 1,
  };
}
