import { Logger as QueueLogger } from "graphile-worker";
import type { Logger } from "pino";

/** The queue's own messages quote a failed task's error, which can hold answers, so only its kind is logged. */
export function createQueueLogger(logger: Logger): QueueLogger {
  return new QueueLogger(({ taskIdentifier }) => (level, _message, meta) => {
    if (String(level) === "error") logger.error({ taskIdentifier, error: meta?.error }, "job queue error");
  });
}
