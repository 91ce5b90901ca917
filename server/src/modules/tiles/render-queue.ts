import pLimit, { type LimitFunction } from "p-limit";
import { ProblemError } from "../../http/problem.ts";

const MAX_ACTIVE_COUNT = 48;
/** Limits the load on each source, and keeps one that hangs from taking every slot. */
const MAX_ACTIVE_COUNT_PER_SOURCE = 8;
const MAX_PENDING_COUNT_PER_SOURCE = 256;
const RETRY_AFTER_SECONDS = 5;

interface SourceQueue {
  limit: LimitFunction;
  taskCount: number;
}

/** Bounds the tiles that this process fetches or draws at once. */
export class RenderQueue {
  private readonly limit = pLimit(MAX_ACTIVE_COUNT);
  private readonly sourceQueues = new Map<string, SourceQueue>();

  async runTask<Result>(queueName: string, task: () => Promise<Result>): Promise<Result> {
    const queue = this.sourceQueues.get(queueName) ?? {
      limit: pLimit(MAX_ACTIVE_COUNT_PER_SOURCE),
      taskCount: 0,
    };
    if (queue.taskCount >= MAX_ACTIVE_COUNT_PER_SOURCE + MAX_PENDING_COUNT_PER_SOURCE) {
      throw new ProblemError(
        "rate_limited",
        `layer source has ${MAX_PENDING_COUNT_PER_SOURCE} tiles waiting`,
        { retryAfterSeconds: RETRY_AFTER_SECONDS },
      );
    }
    this.sourceQueues.set(queueName, queue);
    queue.taskCount++;
    try {
      return await queue.limit(() => this.limit(task));
    } finally {
      queue.taskCount--;
      if (queue.taskCount === 0) this.sourceQueues.delete(queueName);
    }
  }
}
