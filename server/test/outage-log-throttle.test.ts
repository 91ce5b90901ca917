import { describe, expect, onTestFinished, test, vi } from "vitest";
import { createLogger } from "../src/logger.ts";
import { OUTAGE_LOG_INTERVAL_MS } from "../src/outage-log-throttle.ts";

describe("the log", () => {
  const outageError = Object.assign(new Error("connect ECONNREFUSED"), { code: "ECONNREFUSED" });

  test("has one line for an outage in each interval, which counts those dropped", () => {
    const logLines: string[] = [];
    vi.useFakeTimers({ toFake: ["performance"] });
    onTestFinished(() => void vi.useRealTimers());
    const logger = createLogger("error", { write: (line) => logLines.push(line) });
    for (let index = 0; index < 3; index++) logger.error({ error: outageError }, "request failed");
    vi.advanceTimersByTime(OUTAGE_LOG_INTERVAL_MS);

    logger.error({ error: outageError }, "request failed");

    expect(logLines.map((line) => JSON.parse(line))).toMatchObject([
      { error: { code: "ECONNREFUSED" } },
      { suppressedCount: 2 },
    ]);
  });

  test("keeps another error during an outage", () => {
    const logLines: string[] = [];
    const logger = createLogger("error", { write: (line) => logLines.push(line) });
    logger.error({ error: outageError }, "request failed");

    logger.error({ error: new TypeError("unrelated") }, "request failed");

    expect(logLines).toHaveLength(2);
  });
});
