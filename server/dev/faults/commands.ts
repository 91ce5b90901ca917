import { execFile } from "node:child_process";
import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";

const POLL_INTERVAL_MS = 200;
// Above the longest recovery by design: a minute for a lease or a heartbeat to expire, then an export.
const WAIT_TIMEOUT_MS = 120_000;

/** Returns the program's standard output. Rejects unless it exits with status 0. */
export async function runProgram(
  program: string,
  programArguments: string[],
  options: { uid?: number; gid?: number; cwd?: string } = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(program, programArguments, options);
  return stdout.trim();
}

export async function listChildPids(parentPid: number): Promise<number[]> {
  return (await runProgram("pgrep", ["-P", String(parentPid)])).split("\n").map(Number);
}

export async function waitUntil(description: string, isMet: () => boolean | Promise<boolean>): Promise<void> {
  const deadlineMs = performance.now() + WAIT_TIMEOUT_MS;
  while (!(await isMet())) {
    if (performance.now() > deadlineMs)
      throw new Error(`timeout after ${WAIT_TIMEOUT_MS} ms: ${description}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
