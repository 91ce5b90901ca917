import { z } from "zod";
import type { Database } from "../../db/database.ts";
import { idSchema } from "../../http/schemas.ts";
import { enqueueJob } from "../../jobs/queue.ts";

export const RUN_EXPORT_TASK = "run_export";

// An export that fails is recorded as failed, so these attempts cover only database and storage outages.
const MAX_ATTEMPTS = 10;

export const runExportPayloadSchema = z.object({ exportId: idSchema });

export function enqueueExportRun(transaction: Database, exportId: string): Promise<void> {
  return enqueueJob(transaction, RUN_EXPORT_TASK, { exportId }, { maxAttempts: MAX_ATTEMPTS });
}
