import { setImmediate } from "node:timers/promises";
import { addMilliseconds } from "date-fns";
import type { Clock } from "@/lib/device/clock";

export class FakeClock implements Clock {
  private currentTime = new Date(2027, 4, 14, 9, 41);
  private readonly timers = new Set<{ callback: () => void; remainingMs: number }>();

  getCurrentTime = () => this.currentTime;

  startTimer = (callback: () => void, delayMs: number) => {
    const timer = { callback, remainingMs: delayMs };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  /** Changes the time as a user does in the system settings: running timers are unaffected. */
  setCurrentTime(time: Date) {
    this.currentTime = time;
  }

  /** Fires the timers that become due and waits for the promises that they start. */
  async advanceTime(durationMs: number) {
    this.currentTime = addMilliseconds(this.currentTime, durationMs);
    for (const timer of [...this.timers]) {
      timer.remainingMs -= durationMs;
      if (timer.remainingMs <= 0 && this.timers.delete(timer)) timer.callback();
    }
    await flushPromises();
  }
}

/** The fakes do no real I/O, so all pending work is complete by the next macrotask. */
export function flushPromises() {
  return setImmediate();
}
