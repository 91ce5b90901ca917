import type { Clock } from "../../src/clock.ts";

export const MINUTE_MS = 60 * 1000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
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
