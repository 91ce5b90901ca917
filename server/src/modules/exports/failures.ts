import { z } from "zod";
import { isDatabaseOutage } from "../../db/outage.ts";
import type { ExportFailure } from "./schemas.ts";

const FAILURES_BY_ERROR_CODE = new Map<string, ExportFailure>([
  ["not_found", "source_deleted"],
  ["report_too_large", "out_of_memory"],
  ["ENOSPC", "disk_full"],
  ["EDQUOT", "disk_full"],
  ["EFBIG", "disk_full"],
  // V8 aborts a process that reaches its heap limit.
  ["SIGABRT", "out_of_memory"],
  ["SIGKILL", "interrupted"],
  ["SIGTERM", "interrupted"],
  ["SIGINT", "interrupted"],
]);

const errorFieldsSchema = z.object({ code: z.string(), cause: z.unknown().optional() });

/** `error.code` is a problem's code, a system error's code, or the signal that ended the export's process. */
export function classifyFailure(error: unknown): ExportFailure {
  const { code = "", cause } = errorFieldsSchema.safeParse(error).data ?? {};
  if (code === "storage_unavailable")
    return classifyFailure(cause) === "disk_full" ? "disk_full" : "interrupted";
  return FAILURES_BY_ERROR_CODE.get(code) ?? (isDatabaseOutage(error) ? "interrupted" : "internal_error");
}
