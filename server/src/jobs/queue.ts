import { sql } from "drizzle-orm";
import type { Database } from "../db/database.ts";

interface JobOptions {
  /** By default, at once. */
  runAt?: Date;
  maxAttempts: number;
}

/** Call this in the transaction that causes the job, so that both are stored or neither is. */
export async function enqueueJob(
  transaction: Database,
  taskName: string,
  payload: object,
  { runAt, maxAttempts }: JobOptions,
): Promise<void> {
  await transaction.execute(sql`select graphile_worker.add_job(
    ${taskName}, ${JSON.stringify(payload)}::json, run_at => ${runAt ?? null}, max_attempts => ${maxAttempts})`);
}
