import { z } from "zod";
import type { Database } from "../../db/database.ts";
import { idSchema } from "../../http/schemas.ts";
import { enqueueJob } from "../../jobs/queue.ts";

export const RUN_EXPORT_TASK = "run_export";
export const DELETE_EXPIRED_EXPORTS_TASK = "delete_expired_exports";

// An export that fails is recorded as failed, so these attempts cover only database and storage outages.
const MAX_ATTEMPTS = 10;
// The queue runs by the database's clock, which can be ahead of a server's.
const CLOCK_SKEW_MARGIN_MS = 5 * 60_000;

export const runExportPayloadSchema = z.object({ exportId: idSchema });

export function enqueueExportRun(transaction: Database, exportId: string): Promise<void> {
  return enqueueJob(transaction, RUN_EXPORT_TASK, { exportId }, { maxAttempts: MAX_ATTEMPTS });
}

export function enqueueExportExpiry(transaction: Database, expiresAt: Date): Promise<void> {
  const runAt = new Date(expiresAt.getTime() + CLOCK_SKEW_MARGIN_MS);
  return enqueueJob(transaction, DELETE_EXPIRED_EXPORTS_TASK, {}, { runAt, maxAttempts: MAX_ATTEMPTS });
}
