import { statSync } from "node:fs";
import { mkdir, mkdtemp, readdir, rm, utimes } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { MINUTE_MS } from "../../units.ts";
import { TASK_DIRECTORY_PREFIXES } from "../../workers/task-directory.ts";

const NAME_PREFIX = "cairnfield-export-";
const ALL_NAME_PREFIXES = [NAME_PREFIX, ...TASK_DIRECTORY_PREFIXES];
// Above the timeout of a worker task, which never touches its directory.
const MAX_IDLE_TIME_MS = 10 * MINUTE_MS;

/** The temporary files of one run of an export. */
export interface WorkDirectory {
  path: string;
  outputDirectory: string;
  scratchDirectory: string;
  attachmentListPath: string;
}

export async function createWorkDirectory(exportId: string): Promise<WorkDirectory> {
  const path = await mkdtemp(join(tmpdir(), `${NAME_PREFIX}${exportId}-`));
  const outputDirectory = join(path, "output");
  const scratchDirectory = join(path, "scratch");
  await Promise.all([mkdir(outputDirectory), mkdir(scratchDirectory)]);
  return { path, outputDirectory, scratchDirectory, attachmentListPath: join(path, "attachments.jsonl") };
}

/** Shows `deleteAbandonedWorkDirectories`, in any process, that the directory is in use. */
export function touchWorkDirectory({ path }: WorkDirectory): Promise<void> {
  const now = new Date();
  return utimes(path, now, now);
}

export function deleteDirectory(path: string): Promise<void> {
  return rm(path, { recursive: true, force: true });
}

/** Deletes what a killed server or worker left behind. */
export async function deleteAbandonedWorkDirectories(): Promise<void> {
  const names = (await readdir(tmpdir())).filter((name) =>
    ALL_NAME_PREFIXES.some((prefix) => name.startsWith(prefix)),
  );
  for (const path of names.map((name) => join(tmpdir(), name))) {
    // Another process can delete the directory after readdir, and another user's cannot be deleted.
    const stats = statSync(path, { throwIfNoEntry: false });
    if (!stats || stats.uid !== (process.getuid?.() ?? stats.uid)) continue;
    if (Date.now() - stats.mtimeMs > MAX_IDLE_TIME_MS) await deleteDirectory(path);
  }
}
