import assert from "node:assert/strict";
import { mkdir, readdir, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { runProgram } from "./commands.ts";
import type { Deployment, TeardownStack } from "./deployment.ts";

const VOLUME_BYTES = 128 * 1024 * 1024;
const FILLER_FILE_NAME = "filler";

// The deployments whose media directory is a tmpfs.
const mountedDeployments = new WeakSet<Deployment>();

export async function mountSmallVolume(deployment: Deployment, teardowns: TeardownStack): Promise<void> {
  const { mediaDirectory } = deployment;
  try {
    await runProgram("mount", ["-t", "tmpfs", "-o", `size=${VOLUME_BYTES}`, "tmpfs", mediaDirectory]);
  } catch {
    console.log("Cannot mount a tmpfs, so writes will fail with EFBIG instead of ENOSPC.");
    return;
  }
  mountedDeployments.add(deployment);
  teardowns.addTeardown(() => runProgram("umount", [mediaDirectory]));
}

async function setFileSizeLimit({ server }: Deployment, limit: "0" | "unlimited"): Promise<void> {
  await runProgram("prlimit", ["--pid", String(server.getProcess().pid), `--fsize=${limit}:`]);
}

/** Fills the tmpfs. Without one, lets the server's process write no byte to any file. */
export async function fillVolume(deployment: Deployment): Promise<void> {
  if (!mountedDeployments.has(deployment)) return setFileSizeLimit(deployment, "0");
  const write = writeFile(join(deployment.mediaDirectory, FILLER_FILE_NAME), Buffer.alloc(VOLUME_BYTES));
  await assert.rejects(write, { code: "ENOSPC" });
}

export async function freeVolume(deployment: Deployment): Promise<void> {
  if (!mountedDeployments.has(deployment)) return setFileSizeLimit(deployment, "unlimited");
  await rm(join(deployment.mediaDirectory, FILLER_FILE_NAME));
}

export function detachVolume({ mediaDirectory }: Deployment): Promise<void> {
  return rename(mediaDirectory, `${mediaDirectory}-detached`);
}

/** Leaves an empty directory, as unmounting does, and checks that no server starts on it. */
export async function unmountVolume(deployment: Deployment): Promise<void> {
  await detachVolume(deployment);
  await mkdir(deployment.mediaDirectory, { recursive: true });
  assert.match(await deployment.server.attemptStart(), /MEDIA_DIRECTORY/);
}

/** Fails if the server has stored a file that attaching the volume would hide. */
export async function attachVolume({ mediaDirectory }: Deployment): Promise<void> {
  await mkdir(mediaDirectory, { recursive: true });
  const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
  assert.deepEqual(
    entries.filter((entry) => entry.isFile()),
    [],
  );
  await rm(mediaDirectory, { recursive: true });
  await rename(`${mediaDirectory}-detached`, mediaDirectory);
}
