import type { JobGroup } from "../../jobs/runner.ts";
import type { Services } from "../../services.ts";
import { DELETE_EXPIRED_EXPORTS_TASK, RUN_EXPORT_TASK, runExportPayloadSchema } from "./export-queue.ts";

// With two, a small export does not wait for a large one.
const MAX_CONCURRENT_EXPORT_COUNT = 2;

export function createExportJobGroup(services: Services): JobGroup {
  const { exportService } = services;
  return {
    concurrency: MAX_CONCURRENT_EXPORT_COUNT,
    taskList: {
      [RUN_EXPORT_TASK]: (payload, { abortSignal }) =>
        exportService.runExport(runExportPayloadSchema.parse(payload).exportId, services, abortSignal),
      [DELETE_EXPIRED_EXPORTS_TASK]: () => exportService.deleteExpiredExports(),
    },
  };
}
