import { rmSync } from "node:fs";
import { describeError } from "./logger.ts";
import type { ExportProcessMessage, ExportTask } from "./modules/exports/export-process.ts";
import { writeExport } from "./modules/exports/export-task.ts";

function sendMessage(message: ExportProcessMessage): Promise<unknown> {
  return new Promise((resolve) => process.send?.(message, resolve));
}

async function runTask(task: ExportTask): Promise<void> {
  // The channel closes only if the server is killed, and then nothing else deletes the files at once.
  process.once("disconnect", () => {
    rmSync(task.directory.path, { recursive: true, force: true, maxRetries: 3 });
    process.exit(1);
  });
  try {
    const outcome = await writeExport(task, (processedCount) => {
      void sendMessage({ type: "progress", processedCount });
    });
    await sendMessage({ type: "completed", outcome });
  } catch (error) {
    await sendMessage({ type: "failed", error: describeError(error) });
  }
  process.exit();
}

process.once("message", (task: ExportTask) => void runTask(task));
