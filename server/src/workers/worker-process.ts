import { pool, type Pool } from "workerpool";
import { z } from "zod";
import { problemCodeSchema, ProblemError } from "../http/problem.ts";
import { SERVER_DIRECTORY, WORKER_ENTRY_PATH } from "../paths.ts";
import type { WorkerTasks } from "./tasks.ts";

const MAX_HEAP_MEGABYTES = 1536;
const TASK_TIMEOUT_MS = 300_000;
const TYPESCRIPT_NODE_ARGUMENTS = ["--preserve-symlinks", "--import", "tsx"];

// An error crosses the process boundary as its properties, without its class.
const serializedProblemSchema = z.object({ code: problemCodeSchema, message: z.string() });

/** A child process that runs one task at a time. It starts on first use and again after a crash or timeout. */
class WorkerProcess {
  private readonly pool: Pool = pool(WORKER_ENTRY_PATH, {
    workerType: "process",
    maxWorkers: 1,
    forkOpts: {
      // gdal3.js finds its files relative to the working directory.
      cwd: SERVER_DIRECTORY,
      serialization: "advanced",
      execArgv: [
        `--max-old-space-size=${MAX_HEAP_MEGABYTES}`,
        ...(WORKER_ENTRY_PATH.endsWith(".ts") ? TYPESCRIPT_NODE_ARGUMENTS : []),
      ],
    },
  });

  async runTask<Name extends keyof WorkerTasks>(
    name: Name,
    ...taskArguments: Parameters<WorkerTasks[Name]>
  ): Promise<Awaited<ReturnType<WorkerTasks[Name]>>> {
    try {
      return await this.pool.exec<WorkerTasks[Name]>(name, taskArguments).timeout(TASK_TIMEOUT_MS);
    } catch (error) {
      const problem = serializedProblemSchema.safeParse(error).data;
      throw problem ? new ProblemError(problem.code, problem.message) : error;
    }
  }

  async terminate(): Promise<void> {
    await this.pool.terminate(true);
  }
}

/** Keeps GDAL and large files off the event loop. Imports have their own process, so tiles never wait for one. */
export class Workers {
  readonly maps = new WorkerProcess();
  readonly imports = new WorkerProcess();

  async terminate(): Promise<void> {
    await Promise.all([this.maps.terminate(), this.imports.terminate()]);
  }
}
