import { isUtf8 } from "node:buffer";
import { ProblemError } from "../http/problem.ts";

export function createInvalidFileError(detail: string): ProblemError {
  return new ProblemError("invalid_file", detail);
}

/** Drops a byte order mark. `formatName` is the format to save the file in, such as "CSV". */
export function decodeTextFile(content: Uint8Array, formatName: string): string {
  // A zero byte is valid UTF-8, but only binary files and UTF-16 text have one.
  if (!isUtf8(content) || content.includes(0)) {
    throw createInvalidFileError(`file is not UTF-8 text; save it as ${formatName} with encoding UTF-8`);
  }
  return new TextDecoder().decode(content);
}
