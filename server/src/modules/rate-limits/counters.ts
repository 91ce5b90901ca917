import { getTableName } from "drizzle-orm";
import type { Pool } from "pg";
import { RateLimiterPostgres, type RateLimiterRes } from "rate-limiter-flexible";
import { rateLimits } from "../../db/schema/accounts.ts";
import { ProblemError } from "../../http/problem.ts";

export const DEFAULT_WINDOW_SECONDS = 15 * 60;

/** Fixed-window counters in PostgreSQL, so that every server process shares the counts. */
export function createCounters(pool: Pool, keyPrefix: string): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: "pool",
    tableName: getTableName(rateLimits),
    tableCreated: true,
    // The cleanup job deletes expired counters.
    clearExpiredByTimeout: false,
    keyPrefix,
    // Limits differ by key, so callers compare consumedPoints with their own.
    points: Number.MAX_SAFE_INTEGER,
    duration: DEFAULT_WINDOW_SECONDS,
  });
}

export function createRateLimitError(cause: string, { msBeforeNext }: RateLimiterRes): ProblemError {
  const retryAfterSeconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
  return new ProblemError("rate_limited", `${cause}; retry after ${retryAfterSeconds} s`, {
    retryAfterSeconds,
  });
}
