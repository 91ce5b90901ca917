import { parseCronItems } from "graphile-worker";
import type { JobGroup } from "../../jobs/runner.ts";
import type { Services } from "../../services.ts";

const CLEANUP_TASK_NAME = "delete_expired_webhook_deliveries";
const HOURLY_SCHEDULE = "17 * * * *";

/** `WebhookDispatcher` sends the deliveries themselves. */
export function createWebhookJobGroup({ webhookDeliveryService }: Services): JobGroup {
  return {
    concurrency: 1,
    taskList: { [CLEANUP_TASK_NAME]: () => webhookDeliveryService.deleteExpiredDeliveries() },
    parsedCronItems: parseCronItems([
      { task: CLEANUP_TASK_NAME, match: HOURLY_SCHEDULE, options: { backfillPeriod: 0, maxAttempts: 1 } },
    ]),
  };
}
