import type { Clock } from "../../src/clock.ts";

export { DAY_MS, MINUTE_MS } from "../../src/units.ts";

export const START_TIME = "2026-03-02T12:00:00.000Z";

export class FakeClock implements Clock {
  private currentTimeMs = Date.parse(START_TIME);

  getCurrentTime(): Date {
    return new Date(this.currentTimeMs);
  }

  advanceTime(durationMs: number): void {
    this.currentTimeMs += durationMs;
  }
}
