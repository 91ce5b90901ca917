import type { ParsedCronItem, TaskList } from "graphile-worker";
import { createPool } from "../db/database.ts";
import type { ServiceDependencies } from "../dependencies.ts";
import { createCleanupJobGroup } from "../modules/cleanup/jobs.ts";
import { createExportJobGroup } from "../modules/exports/jobs.ts";
import { createServices, type Services } from "../services.ts";
import { createQueueLogger } from "./queue-logger.ts";
import { superviseRunner } from "./supervisor.ts";

const ABORT_DELAY_MS = 3_000;

/** Tasks that share workers. No group's jobs can delay another's. */
export interface JobGroup {
  concurrency: number;
  taskList: TaskList;
  /** Tasks that run on a schedule, on one of the servers. */
  parsedCronItems?: ParsedCronItem[];
}

export function listJobGroups(services: Services): JobGroup[] {
  return [createExportJobGroup(services), createCleanupJobGroup(services)];
}

/**
 * Runs jobs on their own pool, so that they never take a request's connection. Returns the function that stops
 * them, which aborts a task's `abortSignal` if it is still running after `ABORT_DELAY_MS`.
 */
export function startJobRunners(dependencies: ServiceDependencies): () => Promise<void> {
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
  const stopController = new AbortController();
  const runners = jobGroups.map((jobGroup) =>
    superviseRunner({ ...options, ...jobGroup }, dependencies.logger, stopController.signal),
  );
  const { webhookDispatcher } = services;
  webhookDispatcher.startPolling();
  return async () => {
    stopController.abort();
    await Promise.all([webhookDispatcher.stopPolling(ABORT_DELAY_MS), ...runners]);
    await pool.end();
  };
}
