import { parseCronItems } from "graphile-worker";
import type { JobGroup } from "../../jobs/runner.ts";
import type { Services } from "../../services.ts";
import { HOUR_MS } from "../../units.ts";

export const CLEANUP_TASK = "delete_expired_data";

const HOURLY_SCHEDULE = "17 * * * *";
// A run deletes everything that is due, so the last missed one makes up for any downtime.
const BACKFILL_PERIOD_MS = HOUR_MS;

export function createCleanupJobGroup({ cleanupService }: Services): JobGroup {
  return {
    concurrency: 1,
    taskList: { [CLEANUP_TASK]: (_payload, { abortSignal }) => cleanupService.runCleanup(abortSignal) },
    parsedCronItems: parseCronItems([
      {
        task: CLEANUP_TASK,
        match: HOURLY_SCHEDULE,
        options: {
          backfillPeriod: BACKFILL_PERIOD_MS,
          // Allows one waiting job. There is no `queueName`, which a killed process would keep locked for 4 hours.
          jobKey: CLEANUP_TASK,
          maxAttempts: 1,
        },
      },
    ]),
  };
}
