import type { LogFn, Logger } from "pino";
import { isDatabaseOutage } from "./db/outage.ts";

export const OUTAGE_LOG_INTERVAL_MS = 10_000;

type LogMethodHook = (this: Logger, logArguments: Parameters<LogFn>, writeLine: LogFn) => void;

function findOutageName(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  if ("code" in error && error.code === "storage_unavailable") return "storage";
  return isDatabaseOutage(error) ? "database" : undefined;
}

/**
 * During an outage every request and poll fails for one cause. This pino hook writes each message with such a
 * cause once per `OUTAGE_LOG_INTERVAL_MS`, with the number of lines that it has dropped since the last one.
 */
export function createOutageLogThrottle(): LogMethodHook {
  const windowsByKey = new Map<string, { endTimeMs: number; suppressedCount: number }>();
  return function throttleLine(logArguments, writeLine) {
    const [fields, message]: unknown[] = logArguments;
    const hasError = typeof fields === "object" && fields !== null && "error" in fields;
    const outageName = hasError ? findOutageName(fields.error) : undefined;
    if (!hasError || !outageName) {
      writeLine.apply(this, logArguments);
      return;
    }

    const key = `${outageName}: ${String(message)}`;
    const window = windowsByKey.get(key);
    if (window && performance.now() < window.endTimeMs) {
      window.suppressedCount++;
      return;
    }
    windowsByKey.set(key, { endTimeMs: performance.now() + OUTAGE_LOG_INTERVAL_MS, suppressedCount: 0 });
    writeLine.call(this, { ...fields, suppressedCount: window?.suppressedCount }, String(message));
  };
}
