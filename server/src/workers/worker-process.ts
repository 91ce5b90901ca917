import type { ForkOptions } from "node:child_process";
import pLimit from "p-limit";
import { pool, TerminateError, type Pool } from "workerpool";
import { z } from "zod";
import { problemCodeSchema, ProblemError } from "../http/problem.ts";
import { refusalSchema } from "../http/refusal.ts";
import { SERVER_DIRECTORY, WORKER_ENTRY_PATH } from "../paths.ts";
import type { WorkerTasks } from "./tasks.ts";

const MAX_HEAP_MEGABYTES = 1536;
const TILE_TIMEOUT_MS = 60_000;
const IMPORT_TIMEOUT_MS = 300_000;
const REPORT_TIMEOUT_MS = 300_000;
/** The largest form takes seconds, so a workbook that takes longer is not worth delaying other imports for. */
const XLSFORM_TIMEOUT_MS = 60_000;
const TASK_TIMEOUTS_MS: Partial<Record<keyof WorkerTasks, number>> = {
  convertXlsformWithinLimit: XLSFORM_TIMEOUT_MS,
  writeXlsform: XLSFORM_TIMEOUT_MS,
};
const TYPESCRIPT_NODE_ARGUMENTS = ["--preserve-symlinks", "--import", "tsx"];

// An error crosses the process boundary as its properties, without its class.
const serializedProblemSchema = z.object({
  code: problemCodeSchema,
  message: z.string(),
  refusal: refusalSchema.optional(),
});

/** A task ran out of time or memory. The message names the limit. */
export class WorkerLimitError extends Error {}

function classifyTaskError(error: unknown, timeoutMs: number): unknown {
  const problem = serializedProblemSchema.safeParse(error).data;
  if (problem) return new ProblemError(problem.code, problem.message, { refusal: problem.refusal });
  if (error instanceof Error && error.name === "TimeoutError") {
    return new WorkerLimitError(`task exceeds the time limit of ${timeoutMs / 1000} seconds`);
  }
  // V8 aborts a process that reaches its heap limit, and workerpool gives the signal only in its message.
  if (error instanceof TerminateError && error.message.includes("SIGABRT")) {
    return new WorkerLimitError(`task exceeds the memory limit of ${MAX_HEAP_MEGABYTES} MB`, {
      cause: error,
    });
  }
  return error;
}

export function buildForkOptions(maxHeapMegabytes: number): ForkOptions {
  return {
    // gdal3.js finds its files relative to the working directory.
    cwd: SERVER_DIRECTORY,
    serialization: "advanced",
    execArgv: [
      `--max-old-space-size=${maxHeapMegabytes}`,
      ...(WORKER_ENTRY_PATH.endsWith(".ts") ? TYPESCRIPT_NODE_ARGUMENTS : []),
    ],
  };
}

/** A child process that runs one task at a time. It starts on first use and again after a crash or timeout. */
class WorkerProcess {
  private readonly pool: Pool = pool(WORKER_ENTRY_PATH, {
    workerType: "process",
    maxWorkers: 1,
    forkOpts: buildForkOptions(MAX_HEAP_MEGABYTES),
  });

  /** Tasks wait here, because the pool does not resume its own queue after the process crashes. */
  private readonly limit = pLimit(1);

  constructor(private readonly defaultTimeoutMs: number) {}

  async runTask<Name extends keyof WorkerTasks>(
    name: Name,
    ...taskArguments: Parameters<WorkerTasks[Name]>
  ): Promise<Awaited<ReturnType<WorkerTasks[Name]>>> {
    const timeoutMs = TASK_TIMEOUTS_MS[name] ?? this.defaultTimeoutMs;
    try {
      return await this.limit(
        async () => await this.pool.exec<WorkerTasks[Name]>(name, taskArguments).timeout(timeoutMs),
      );
    } catch (error) {
      throw classifyTaskError(error, timeoutMs);
    }
  }

  async terminate(): Promise<void> {
    this.limit.clearQueue();
    await this.pool.terminate(true);
  }
}

/** Keeps GDAL and large files off the event loop, in four processes, so that no kind of task delays another. */
export class Workers {
  readonly maps = new WorkerProcess(TILE_TIMEOUT_MS);
  readonly features = new WorkerProcess(TILE_TIMEOUT_MS);
  readonly imports = new WorkerProcess(IMPORT_TIMEOUT_MS);
  readonly reports = new WorkerProcess(REPORT_TIMEOUT_MS);

  async terminate(): Promise<void> {
    await Promise.all(
      [this.maps, this.features, this.imports, this.reports].map((worker) => worker.terminate()),
    );
  }
}
