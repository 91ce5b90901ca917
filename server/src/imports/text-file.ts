import { isUtf8 } from "node:buffer";
import { createInvalidFileError } from "./errors.ts";

const MAX_QUOTED_LINE_LENGTH = 40;

/** Drops a byte order mark. `formatName` is the format to save the file in, such as "CSV". */
export function decodeTextFile(content: Uint8Array, formatName: string): string {
  const remedy = `save it as ${formatName} with encoding UTF-8`;
  // A zero byte is valid UTF-8, but no text has one.
  if (content.includes(0)) {
    throw createInvalidFileError(`file is binary or UTF-16, not UTF-8 text; ${remedy}`, {
      reason: "not_utf8",
    });
  }
  if (!isUtf8(content)) {
    throw createInvalidFileError(`file is not UTF-8 text; ${remedy}`, { reason: "not_utf8" });
  }
  return new TextDecoder().decode(content);
}

/** Quotes the start of a file that is in another format than expected, for an error's detail. */
export function quoteFirstLine(text: string): string {
  const [line = ""] = text
    .trimStart()
    .slice(0, MAX_QUOTED_LINE_LENGTH)
    .split(/[\r\n]/);
  return `"${line}"`;
}
