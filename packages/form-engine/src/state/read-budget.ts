import type { Value } from "../expressions/values.ts";
import { MAX_VERIFICATION_READ_COST } from "../limits.ts";

const BASE_READ_COST = 20;

export class ReadBudgetExceededError extends Error {}

/**
 * Bounds the time and memory that verifying an untrusted submission takes. The size limits alone do not,
 * because an expression in every row may read a long text or every row of another repeat.
 */
export class ReadBudget {
  private cost = 0;

  recordRead(value: Value): void {
    this.cost += BASE_READ_COST + (typeof value === "string" || typeof value === "object" ? value.length : 0);
    if (this.cost > MAX_VERIFICATION_READ_COST) {
      throw new ReadBudgetExceededError(
        `read cost exceeds MAX_VERIFICATION_READ_COST ${MAX_VERIFICATION_READ_COST}`,
      );
    }
  }
}
