import { once } from "node:events";
import type { FaultKind } from "../runtime/fault-injector";
import type { Runtime } from "../runtime/runtime";

/** One launch of the app. Once it is terminated, no call that it makes to the device starts or settles. */
export class AppProcess {
  private readonly controller = new AbortController();
  readonly terminated = once(this.controller.signal, "abort");

  constructor(private readonly runtime: Runtime) {}

  get isRunning(): boolean {
    return !this.controller.signal.aborted;
  }

  terminateProcess(): void {
    this.controller.abort();
  }

  startTimer = (callback: () => void, delayMs: number): (() => void) =>
    this.runtime.scheduler.startTimer(() => {
      if (this.isRunning) callback();
    }, delayMs);

  waitForDuration(durationMs: number): Promise<void> {
    return new Promise((resolve) => this.startTimer(resolve, durationMs));
  }

  /** A `restartKind` fault terminates the process just before `operation` or just after it. */
  async runOperation<Result>(
    restartKind: FaultKind,
    description: string,
    operation: () => Result | Promise<Result>,
  ): Promise<Result> {
    await this.passCrashPoint(restartKind, `before ${description}`);
    try {
      return await operation();
    } finally {
      await this.passCrashPoint(restartKind, `after ${description}`);
    }
  }

  private async passCrashPoint(restartKind: FaultKind, description: string): Promise<void> {
    if (this.isRunning && this.runtime.faults.drawFault(restartKind, description)) this.terminateProcess();
    if (!this.isRunning) await new Promise(() => undefined);
  }
}
