import { parseCronItems } from "graphile-worker";
import type { JobGroup } from "../../jobs/runner.ts";
import type { Services } from "../../services.ts";
import { RUN_EXPORT_TASK, runExportPayloadSchema } from "./export-queue.ts";

// With two, a small export does not wait for a large one.
const MAX_CONCURRENT_EXPORT_COUNT = 2;
const ENQUEUE_PENDING_EXPORTS_TASK = "enqueue_pending_exports";
const EVERY_MINUTE_SCHEDULE = "* * * * *";

export function createExportJobGroup(services: Services): JobGroup {
  const { exportService } = services;
  return {
    concurrency: MAX_CONCURRENT_EXPORT_COUNT,
    taskList: {
      [RUN_EXPORT_TASK]: (payload, { abortSignal }) =>
        exportService.runExport(runExportPayloadSchema.parse(payload).exportId, services, abortSignal),
      [ENQUEUE_PENDING_EXPORTS_TASK]: () => exportService.enqueuePendingExports(),
    },
    parsedCronItems: parseCronItems([
      {
        task: ENQUEUE_PENDING_EXPORTS_TASK,
        match: EVERY_MINUTE_SCHEDULE,
        // The key keeps these jobs from accumulating behind long exports.
        options: { backfillPeriod: 0, maxAttempts: 1, jobKey: ENQUEUE_PENDING_EXPORTS_TASK },
      },
    ]),
  };
}
