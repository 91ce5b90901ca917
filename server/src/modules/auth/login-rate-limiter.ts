import { hash } from "node:crypto";
import { getTableName } from "drizzle-orm";
import type { Pool } from "pg";
import { RateLimiterPostgres, type RateLimiterRes } from "rate-limiter-flexible";
import { rateLimits } from "../../db/schema/accounts.ts";
import { ProblemError } from "../../http/problem.ts";

const WINDOW_SECONDS = 15 * 60;
const MAX_FAILURES_PER_EMAIL_AND_ADDRESS = 10;
const MAX_FAILURES_PER_EMAIL = 50;
// A crew of 40 behind one address can each use up their own allowance without blocking the rest.
const MAX_FAILURES_PER_ADDRESS = 500;

interface LoginAttempt {
  email: string;
  ipAddress: string;
}

/** The narrowest limit is first, so that attempts that it refuses do not count against the wider ones. */
function listLimits({ email, ipAddress }: LoginAttempt): { key: string; maxFailureCount: number }[] {
  // Hashed because people sometimes type their password into the e-mail field.
  const emailHash = hash("sha256", email);
  return [
    { key: `email-address:${emailHash}:${ipAddress}`, maxFailureCount: MAX_FAILURES_PER_EMAIL_AND_ADDRESS },
    { key: `email:${emailHash}`, maxFailureCount: MAX_FAILURES_PER_EMAIL },
    { key: `address:${ipAddress}`, maxFailureCount: MAX_FAILURES_PER_ADDRESS },
  ];
}

function createRateLimitError({ msBeforeNext }: RateLimiterRes): ProblemError {
  const retryAfterSeconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
  return new ProblemError("rate_limited", `too many failed logins; retry after ${retryAfterSeconds} s`, {
    retryAfterSeconds,
  });
}

/** Counts failed logins in PostgreSQL, so that every server process shares the counts. */
export class LoginRateLimiter {
  private readonly counters: RateLimiterPostgres;

  constructor(pool: Pool) {
    this.counters = new RateLimiterPostgres({
      storeClient: pool,
      storeType: "pool",
      tableName: getTableName(rateLimits),
      tableCreated: true,
      keyPrefix: "login",
      points: MAX_FAILURES_PER_ADDRESS,
      duration: WINDOW_SECONDS,
    });
  }

  /** Refuses a blocked caller before any password is hashed. */
  async assertNotBlocked(attempt: LoginAttempt): Promise<void> {
    for (const { key, maxFailureCount } of listLimits(attempt)) {
      const counter = await this.counters.get(key);
      if (counter && counter.consumedPoints >= maxFailureCount) throw createRateLimitError(counter);
    }
  }

  /**
   * Counts a failure and checks the limit in one atomic statement. Parallel guesses all pass
   * `assertNotBlocked`; here those past the limit are refused, whether their password was right or wrong.
   */
  async recordOutcome(attempt: LoginAttempt, outcome: "success" | "failure"): Promise<void> {
    const increment = outcome === "failure" ? 1 : 0;
    for (const { key, maxFailureCount } of listLimits(attempt)) {
      const counter = await this.counters.penalty(key, increment);
      const previousFailureCount = counter.consumedPoints - increment;
      if (previousFailureCount >= maxFailureCount) throw createRateLimitError(counter);
    }
  }
}
