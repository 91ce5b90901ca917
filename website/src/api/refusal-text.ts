import { ApiError, type Schemas } from "./client";
import { describeError } from "./error-text";

const MAX_UPLOAD_BYTES = 25 * 1024 * 1024;
const FILE_SIZE_TEXT = "The file is larger than the limit of 25 MB.";

export type Refusal = Schemas["Refusal"];

/** The cause of a refused request, where its problem code has several. */
export function findRefusal(error: unknown): Refusal | undefined {
  return error instanceof ApiError ? error.problem?.refusal : undefined;
}

export function findProblemDetail(error: unknown): string | undefined {
  return error instanceof ApiError ? error.problem?.detail : undefined;
}

/** Any cause but the encoding is quoted from the server, which names the row or feature. */
export function describeFileError(error: unknown): string {
  const detail = findProblemDetail(error);
  const text =
    findRefusal(error)?.reason === "not_utf8"
      ? "The file is not UTF-8 text. Save it again with the encoding UTF-8."
      : `The file could not be read: ${detail ?? ""}.`;
  return describeError(error, { invalid_file: text, payload_too_large: FILE_SIZE_TEXT });
}

export function findFileSizeError(file: File): string | null {
  return file.size > MAX_UPLOAD_BYTES ? FILE_SIZE_TEXT : null;
}
