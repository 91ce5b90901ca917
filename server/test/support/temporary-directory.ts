import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";

/** The directory is deleted when the current test ends. */
export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), "cairnfield-test-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}
