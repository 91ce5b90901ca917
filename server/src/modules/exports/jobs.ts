import type { JobGroup } from "../../jobs/runner.ts";
import type { Services } from "../../services.ts";

export function createExportJobGroup(_services: Services): JobGroup {
  return { concurrency: 1, taskList: {} };
}
