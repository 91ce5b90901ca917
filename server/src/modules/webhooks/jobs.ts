import type { JobGroup } from "../../jobs/runner.ts";
import type { Services } from "../../services.ts";

export function createWebhookJobGroup(_services: Services): JobGroup {
  return { concurrency: 1, taskList: {} };
}
