import { addMilliseconds, secondsToMilliseconds } from "date-fns";
import { hasHttpStatus, type RequestFailure } from "@/lib/api/request-failure";
import type { AttemptOutcome } from "@/lib/db/repositories/response-queue-repository";
import type { NetworkStatus } from "@/lib/device/network-monitor";

export const MIN_RETRY_DELAY_MS = 30_000;
export const MAX_RETRY_DELAY_MS = 600_000;
export const RETRY_DELAYS_MS = [MIN_RETRY_DELAY_MS, 120_000, MAX_RETRY_DELAY_MS];
const MAX_RETRY_AFTER_MS = 86_400_000;

interface FailedAttempt {
  failure: RequestFailure;
  /** The attempts counted before this one. */
  attemptCount: number;
  networkStatus: NetworkStatus;
  isAnonymous: boolean;
  now: Date;
}

/** A 4xx with no problem code came from a proxy or a captive portal, so it is no verdict on the response. */
function isPermanent(failure: RequestFailure): boolean {
  if (failure.kind === "missing_file") return true;
  return failure.kind === "http" && failure.status < 500 && failure.code !== undefined;
}

/** The reply's Retry-After, at most MAX_RETRY_AFTER_MS, or MIN_RETRY_DELAY_MS when it has none. */
export function getRetryAfterMs(failure: RequestFailure): number {
  if (failure.kind !== "http" || !failure.retryAfterSeconds) return MIN_RETRY_DELAY_MS;
  return Math.min(secondsToMilliseconds(failure.retryAfterSeconds), MAX_RETRY_AFTER_MS);
}

/** Decides the status of a response after a failed attempt, and when it is next sent. */
export function getAttemptOutcome({
  failure,
  attemptCount,
  networkStatus,
  isAnonymous,
  now,
}: FailedAttempt): AttemptOutcome {
  const getNextAttemptAt = (delayMs?: number): string | null =>
    delayMs === undefined ? null : addMilliseconds(now, delayMs).toISOString();
  const returnToOutbox = (delayMs?: number): AttemptOutcome => ({
    status: "outbox",
    attemptCount,
    nextAttemptAt: getNextAttemptAt(delayMs),
    failure,
  });

  // Only a proxy answers an anonymous request with 401, and no sign-in would end that wait.
  if (hasHttpStatus(failure, 401) && !isAnonymous) return returnToOutbox();
  if (hasHttpStatus(failure, 429)) return returnToOutbox(getRetryAfterMs(failure));
  const isConnectionFailure = failure.kind !== "http" && failure.kind !== "missing_file";
  if (isConnectionFailure && networkStatus === "offline") return returnToOutbox();
  if (isConnectionFailure && networkStatus === "no_internet") return returnToOutbox(MIN_RETRY_DELAY_MS);

  return {
    status: "failed",
    attemptCount: attemptCount + 1,
    nextAttemptAt: isPermanent(failure) ? null : getNextAttemptAt(RETRY_DELAYS_MS[attemptCount]),
    failure,
  };
}
