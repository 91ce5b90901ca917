import { ApiError } from "./client";
import { describeError } from "./error-text";

const MAX_UPLOAD_BYTES = 25 * 1024 * 1024;

/** `text` may quote the pattern's groups as `$1`, `$2` and so on. */
export type DetailRule = [pattern: RegExp, text: string];

/** The map routes share a few problem codes, and name the cause only in the problem's `detail`. */
export function matchProblemDetail(error: unknown, rules: DetailRule[]): string | undefined {
  const detail = error instanceof ApiError ? error.problem?.detail : undefined;
  if (detail === undefined) return undefined;
  for (const [pattern, text] of rules) {
    const matchedText = pattern.exec(detail)?.[0];
    if (matchedText !== undefined) return matchedText.replace(pattern, text);
  }
  return undefined;
}

/** A cause that no rule covers is quoted from the server, which names the row or feature. */
export function describeFileError(error: unknown, rules: DetailRule[]): string {
  const detail = error instanceof ApiError ? error.problem?.detail : undefined;
  return (
    matchProblemDetail(error, [
      ...rules,
      [/^file is not UTF-8/, "The file is not UTF-8 text. Save it again with the encoding UTF-8."],
    ]) ?? describeError(error, { invalid_file: `The file could not be read: ${detail ?? ""}.` })
  );
}

export function findFileSizeError(file: File): string | null {
  return file.size > MAX_UPLOAD_BYTES ? "The file is larger than the limit of 25 MB." : null;
}
