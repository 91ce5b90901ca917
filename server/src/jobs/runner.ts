import { run, type ParsedCronItem, type TaskList } from "graphile-worker";
import { createPool } from "../db/database.ts";
import type { ServiceDependencies } from "../dependencies.ts";
import { createExportJobGroup } from "../modules/exports/jobs.ts";
import { createWebhookJobGroup } from "../modules/webhooks/jobs.ts";
import { createServices, type Services } from "../services.ts";
import { createQueueLogger } from "./queue-logger.ts";

const ABORT_DELAY_MS = 3_000;

/** Tasks that share workers. No group's jobs can delay another's. */
export interface JobGroup {
  concurrency: number;
  taskList: TaskList;
  /** Tasks that run on a schedule, on one of the servers. */
  parsedCronItems?: ParsedCronItem[];
}

export function listJobGroups(services: Services): JobGroup[] {
  return [createExportJobGroup(services), createWebhookJobGroup(services)];
}

/**
 * Runs jobs on their own pool, so that they never take a request's connection. Returns the function that stops
 * them, which aborts a task's `abortSignal` if it is still running after `ABORT_DELAY_MS`.
 */
export async function startJobRunners(dependencies: ServiceDependencies): Promise<() => Promise<void>> {
  const pool = createPool(dependencies.config.DATABASE_URL, dependencies.logger);
  const options = {
    pgPool: pool,
    logger: createQueueLogger(dependencies.logger),
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: ABORT_DELAY_MS,
    parsedCronItems: [],
  };
  const services = createServices({ ...dependencies, pool });
  const jobGroups = listJobGroups(services);
  const runners = await Promise.all(jobGroups.map((jobGroup) => run({ ...options, ...jobGroup })));
  const { webhookDispatcher } = services;
  webhookDispatcher.startPolling();
  return async () => {
    await Promise.all([
      webhookDispatcher.stopPolling(ABORT_DELAY_MS),
      ...runners.map((runner) => runner.stop()),
    ]);
    await pool.end();
  };
}
