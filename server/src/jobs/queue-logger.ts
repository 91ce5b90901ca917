import { Logger as QueueLogger } from "graphile-worker";
import type { Logger } from "pino";

/** Drops the queue's own message, which quotes a failed task's error without redacting its SQL parameters. */
export function createQueueLogger(logger: Logger): QueueLogger {
  return new QueueLogger(({ taskIdentifier }) => (level: string, _message, meta) => {
    if (level === "error") logger.error({ taskIdentifier, error: meta?.error }, "job queue error");
  });
}
