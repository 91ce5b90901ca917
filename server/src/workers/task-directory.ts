import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** The cleanup job finds a killed worker's directories by these. */
export const TASK_DIRECTORY_PREFIXES = ["cairnfield-xlsform-", "cairnfield-projection-"] as const;

/** Gives `operation` a new temporary directory, and deletes it afterwards. */
export async function runInTaskDirectory<Result>(
  prefix: (typeof TASK_DIRECTORY_PREFIXES)[number],
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), prefix));
  try {
    return await operation(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
