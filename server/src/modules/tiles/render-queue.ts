import pLimit, { type LimitFunction } from "p-limit";
import { ProblemError } from "../../http/problem.ts";

const MAX_ACTIVE_COUNT = 48;
/** Spares each source, and keeps one that hangs from taking every slot. */
const MAX_ACTIVE_COUNT_PER_LAYER = 8;
const MAX_PENDING_COUNT_PER_LAYER = 256;
const RETRY_AFTER_SECONDS = 5;

interface LayerQueue {
  limit: LimitFunction;
  taskCount: number;
}

/** Bounds the tiles that this process fetches or draws at once. */
export class RenderQueue {
  private readonly limit = pLimit(MAX_ACTIVE_COUNT);
  private readonly layerQueues = new Map<string, LayerQueue>();

  async runTask<Result>(layerId: string, task: () => Promise<Result>): Promise<Result> {
    const queue = this.layerQueues.get(layerId) ?? {
      limit: pLimit(MAX_ACTIVE_COUNT_PER_LAYER),
      taskCount: 0,
    };
    if (queue.taskCount >= MAX_ACTIVE_COUNT_PER_LAYER + MAX_PENDING_COUNT_PER_LAYER) {
      throw new ProblemError(
        "rate_limited",
        `layer ${layerId} has ${MAX_PENDING_COUNT_PER_LAYER} tiles waiting`,
        {
          retryAfterSeconds: RETRY_AFTER_SECONDS,
        },
      );
    }
    this.layerQueues.set(layerId, queue);
    queue.taskCount++;
    try {
      return await queue.limit(() => this.limit(task));
    } finally {
      queue.taskCount--;
      if (queue.taskCount === 0) this.layerQueues.delete(layerId);
    }
  }
}
