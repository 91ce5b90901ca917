import { ProblemError } from "../http/problem.ts";
import type { Refusal } from "../http/refusal.ts";

export function createInvalidFileError(detail: string, refusal?: Refusal): ProblemError {
  return new ProblemError("invalid_file", detail, { refusal });
}

export function createDamagedFileError(description: string, cause: unknown): ProblemError {
  return new ProblemError("invalid_file", `${description} is damaged or truncated`, {
    cause,
    refusal: { reason: "file_damaged" },
  });
}
