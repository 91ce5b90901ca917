import { setTimeout as sleep } from "node:timers/promises";
import { run, type RunnerOptions } from "graphile-worker";
import type { Logger } from "pino";

const RESTART_DELAY_MS = 2_000;
// Without batching, a failure to record a job's result is an unhandled rejection, which ends the process.
// With it, that failure stops only the runner.
const BATCHING_PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

async function runUntilStopped(options: RunnerOptions, stopSignal: AbortSignal): Promise<void> {
  const runner = await run({ ...options, preset: BATCHING_PRESET });
  // stop() rejects only if the runner is already stopping.
  const stopRunner = (): void => void runner.stop().catch(() => undefined);
  if (stopSignal.aborted) stopRunner();
  stopSignal.addEventListener("abort", stopRunner);
  try {
    await runner.promise;
  } finally {
    stopSignal.removeEventListener("abort", stopRunner);
  }
}

/** Runs jobs, with a new runner whenever one stops or cannot start. Resolves after `stopSignal` has stopped it. */
export async function superviseRunner(
  options: RunnerOptions,
  logger: Logger,
  stopSignal: AbortSignal,
): Promise<void> {
  do {
    try {
      await runUntilStopped(options, stopSignal);
    } catch (error) {
      logger.error({ error }, "job runner failed");
    }
  } while (await sleep(RESTART_DELAY_MS, true, { signal: stopSignal }).catch(() => false));
}
