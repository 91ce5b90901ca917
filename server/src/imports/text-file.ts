import { isUtf8 } from "node:buffer";
import { ProblemError } from "../http/problem.ts";

export function createInvalidFileError(detail: string): ProblemError {
  return new ProblemError("invalid_file", detail);
}

/** Drops a byte order mark. */
export function decodeTextFile(content: Uint8Array): string {
  if (!isUtf8(content)) throw createInvalidFileError("file is not UTF-8 text; save it with encoding UTF-8");
  return new TextDecoder().decode(content);
}
