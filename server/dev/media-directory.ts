import { randomBytes } from "node:crypto";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** Returns the path of a directory that does not exist yet, for a test's or benchmark's MEDIA_DIRECTORY. */
export function generateTemporaryMediaDirectory(): string {
  return join(tmpdir(), `cairnfield-media-${randomBytes(8).toString("hex")}`);
}
