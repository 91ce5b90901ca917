import type { Value } from "../expressions/values.ts";
import { MAX_VERIFICATION_READ_COST } from "../limits.ts";

const BASE_READ_COST = 20;
const CREATED_ROW_COST = 10_000;
const SIGNATURE_CHECK_COST = 400_000;

export class ReadBudgetExceededError extends Error {}

/**
 * Bounds the time and memory that verifying an untrusted submission takes. The size limits alone do not,
 * because an expression in every row may read a long text or every row of another repeat.
 */
export class ReadBudget {
  private cost = 0;

  recordRead(value: Value): void {
    this.addCost(
      BASE_READ_COST + (typeof value === "string" || typeof value === "object" ? value.length : 0),
    );
  }

  /** Rows that a `repeatCount` calls for and the submission lacks. A phone sends them all. */
  recordCreatedRows(rowCount: number): void {
    this.addCost(rowCount * CREATED_ROW_COST);
  }

  /** One Ed25519 verification takes milliseconds. */
  recordSignatureCheck(): void {
    this.addCost(SIGNATURE_CHECK_COST);
  }

  private addCost(cost: number): void {
    this.cost += cost;
    if (this.cost > MAX_VERIFICATION_READ_COST) {
      throw new ReadBudgetExceededError(
        `read cost exceeds MAX_VERIFICATION_READ_COST ${MAX_VERIFICATION_READ_COST}`,
      );
    }
  }
}
