import { hash } from "node:crypto";
import type { Pool } from "pg";
import type { RateLimiterPostgres } from "rate-limiter-flexible";
import { createCounters, createRateLimitError } from "../rate-limits/counters.ts";

const MAX_FAILURES_PER_EMAIL_AND_IP_ADDRESS = 10;
const MAX_FAILURES_PER_EMAIL = 50;
// A crew of 40 behind one address can each use up their own allowance without blocking the rest.
const MAX_FAILURES_PER_IP_ADDRESS = 500;

interface LoginAttempt {
  email: string;
  ipAddress: string;
}

/** The narrowest limit is first, so that attempts that it refuses do not count against the wider ones. */
function listLimits({ email, ipAddress }: LoginAttempt): { key: string; maxFailureCount: number }[] {
  // Hashed because people sometimes type their password into the e-mail field.
  const emailHash = hash("sha256", email);
  return [
    {
      key: `email-address:${emailHash}:${ipAddress}`,
      maxFailureCount: MAX_FAILURES_PER_EMAIL_AND_IP_ADDRESS,
    },
    { key: `email:${emailHash}`, maxFailureCount: MAX_FAILURES_PER_EMAIL },
    { key: `address:${ipAddress}`, maxFailureCount: MAX_FAILURES_PER_IP_ADDRESS },
  ];
}

/** Limits failed logins. Successful ones are not counted. */
export class LoginRateLimiter {
  private readonly counters: RateLimiterPostgres;

  constructor(pool: Pool) {
    this.counters = createCounters(pool, "login");
  }

  /** Refuses a blocked caller before any password is hashed. */
  async assertNotBlocked(attempt: LoginAttempt): Promise<void> {
    for (const { key, maxFailureCount } of listLimits(attempt)) {
      const counter = await this.counters.get(key);
      if (counter && counter.consumedPoints >= maxFailureCount)
        throw createRateLimitError("too many failed logins", counter);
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
      if (previousFailureCount >= maxFailureCount)
        throw createRateLimitError("too many failed logins", counter);
    }
  }
}
