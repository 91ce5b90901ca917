import { ApiError, type Schemas } from "./client";
import { describeError } from "./error-text";

const MAX_UPLOAD_BYTES = 25 * 1024 * 1024;

export type Refusal = Schemas["Refusal"];

/** The cause of a refused request, where its problem code has several. */
export function findRefusal(error: unknown): Refusal | undefined {
  return error instanceof ApiError ? error.problem?.refusal : undefined;
}

export function findProblemDetail(error: unknown): string | undefined {
  return error instanceof ApiError ? error.problem?.detail : undefined;
}

/** `text` may quote the pattern's groups as `$1`, `$2` and so on. */
export type DetailRule = [pattern: RegExp, text: string];

function matchProblemDetail(error: unknown, rules: DetailRule[]): string | undefined {
  const detail = findProblemDetail(error);
  if (detail === undefined) return undefined;
  for (const [pattern, text] of rules) {
    const matchedText = pattern.exec(detail)?.[0];
    if (matchedText !== undefined) return matchedText.replace(pattern, text);
  }
  return undefined;
}

/** A cause that no rule covers is quoted from the server, which names the row or feature. */
export function describeFileError(error: unknown, rules: DetailRule[] = []): string {
  const detail = findProblemDetail(error);
  const defaultText =
    findRefusal(error)?.reason === "not_utf8"
      ? "The file is not UTF-8 text. Save it again with the encoding UTF-8."
      : `The file could not be read: ${detail ?? ""}.`;
  return matchProblemDetail(error, rules) ?? describeError(error, { invalid_file: defaultText });
}

export function findFileSizeError(file: File): string | null {
  return file.size > MAX_UPLOAD_BYTES ? "The file is larger than the limit of 25 MB." : null;
}
