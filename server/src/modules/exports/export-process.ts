import { fork } from "node:child_process";
import type { describeError } from "../../logger.ts";
import { EXPORT_WORKER_ENTRY_PATH } from "../../paths.ts";
import { buildForkOptions } from "../../workers/worker-process.ts";
import type { ExportOutcome } from "./export-source.ts";
import type { DataExportRequest } from "./schemas.ts";
import type { WorkDirectory } from "./work-directory.ts";

const MAX_HEAP_MEGABYTES = 1024;

/** The one message that the export's process receives. */
export interface ExportTask {
  databaseUrl: string;
  orgId: string;
  surveyId: string;
  request: DataExportRequest;
  directory: WorkDirectory;
}

export type ExportProcessMessage =
  | { type: "progress"; processedCount: number }
  | { type: "completed"; outcome: ExportOutcome }
  | { type: "failed"; error: ReturnType<typeof describeError> };

/** Each cause becomes an `Error` too, because the logger describes no other value. */
function deserializeError({ cause, ...fields }: ReturnType<typeof describeError>): Error {
  return Object.assign(new Error(), fields, { cause: cause && deserializeError(cause) });
}

/** Writes an export in a new process. Settles only when that has exited, so its files can be deleted. */
export function runExportProcess(
  task: ExportTask,
  signal: AbortSignal,
  onProgress: (processedCount: number) => void,
): Promise<ExportOutcome> {
  return new Promise((resolve, reject) => {
    const options = { ...buildForkOptions(MAX_HEAP_MEGABYTES), signal, killSignal: "SIGKILL" } as const;
    const child = fork(EXPORT_WORKER_ENTRY_PATH, options);
    let outcome: ExportOutcome | undefined;
    let failure: Error | undefined;
    child.on("error", (error) => (failure ??= error));
    child.on("message", (message: ExportProcessMessage) => {
      if (message.type === "progress") onProgress(message.processedCount);
      else if (message.type === "completed") outcome = message.outcome;
      else failure = deserializeError(message.error);
    });
    child.on("close", (exitCode, signalCode) => {
      const description = `export process ended with exitCode ${exitCode} and signalCode ${signalCode}`;
      if (outcome) resolve(outcome);
      else reject(failure ?? Object.assign(new Error(description), { code: signalCode }));
    });
    // Undefined if the process could not be started.
    if (child.pid !== undefined) child.send(task);
  });
}
