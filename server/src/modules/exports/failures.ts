import { z } from "zod";
import type { ExportFailure } from "./schemas.ts";

const FAILURES_BY_ERROR_CODE = new Map<string, ExportFailure>([
  ["not_found", "source_deleted"],
  ["report_too_large", "out_of_memory"],
  ["ENOSPC", "disk_full"],
  ["EDQUOT", "disk_full"],
  // V8 aborts a process that reaches its heap limit.
  ["SIGABRT", "out_of_memory"],
  ["SIGKILL", "interrupted"],
  ["SIGTERM", "interrupted"],
  ["SIGINT", "interrupted"],
]);

/** `error.code` is a problem's code, a system error's code, or the signal that ended the export's process. */
export function classifyFailure(error: unknown): ExportFailure {
  const code = z.object({ code: z.string() }).safeParse(error).data?.code;
  return FAILURES_BY_ERROR_CODE.get(code ?? "") ?? "internal_error";
}
