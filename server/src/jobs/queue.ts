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

/** Deletes the jobs that were due by `cutoff` and will never run: they have no attempt left, or no handler. */
export async function deleteStaleJobs(database: Database, cutoff: Date): Promise<void> {
  await database.execute(sql`select graphile_worker.complete_jobs(array(
    select id from graphile_worker.jobs where run_at <= ${cutoff} and locked_at is null))`);
}
