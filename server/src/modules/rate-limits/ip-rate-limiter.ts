import type { Pool } from "pg";
import type { RateLimiterPostgres } from "rate-limiter-flexible";
import { createCounters, createRateLimitError, DEFAULT_WINDOW_SECONDS } from "./counters.ts";

const HOUR_SECONDS = 60 * 60;

/** Sized for 40 phones behind one address, each with 200 responses, 400 files and 5,000 tiles to transfer. */
const RATE_LIMITS = {
  publicLookup: { maxCount: 2_000, windowSeconds: DEFAULT_WINDOW_SECONDS },
  unknownCode: { maxCount: 200, windowSeconds: DEFAULT_WINDOW_SECONDS },
  anonymousSubmission: { maxCount: 10_000, windowSeconds: HOUR_SECONDS },
  anonymousUpload: { maxCount: 20_000, windowSeconds: HOUR_SECONDS },
  anonymousTile: { maxCount: 200_000, windowSeconds: HOUR_SECONDS },
  anonymousSearch: { maxCount: 1_000, windowSeconds: DEFAULT_WINDOW_SECONDS },
  passwordLink: { maxCount: 200, windowSeconds: DEFAULT_WINDOW_SECONDS },
  ssoStart: { maxCount: 200, windowSeconds: DEFAULT_WINDOW_SECONDS },
};

export type RateLimitName = keyof typeof RATE_LIMITS;

/** Limits requests that carry no token, by the caller's IP address. */
export class IpRateLimiter {
  private readonly counters: RateLimiterPostgres;

  constructor(pool: Pool) {
    this.counters = createCounters(pool, "address");
  }

  /** Counts requests and checks the limit in one atomic statement. */
  async recordRequests(limitName: RateLimitName, ipAddress: string, requestCount = 1): Promise<void> {
    const { maxCount, windowSeconds } = RATE_LIMITS[limitName];
    const key = `${limitName}:${ipAddress}`;
    const counter = await this.counters.penalty(key, requestCount, { customDuration: windowSeconds });
    if (counter.consumedPoints > maxCount)
      throw createRateLimitError(`${limitName} count exceeds ${maxCount}`, counter);
  }

  /** Refuses an address that has reached the limit, without counting a request. */
  async assertNotBlocked(limitName: RateLimitName, ipAddress: string): Promise<void> {
    const { maxCount } = RATE_LIMITS[limitName];
    const counter = await this.counters.get(`${limitName}:${ipAddress}`);
    if (counter && counter.consumedPoints >= maxCount)
      throw createRateLimitError(`${limitName} count reached ${maxCount}`, counter);
  }
}
