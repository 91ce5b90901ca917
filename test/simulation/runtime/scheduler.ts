import { flushPromises } from "@/test/fake-clock";

interface Task {
  dueAtMs: number;
  callback: () => unknown;
}

/** Runs one task at a time in virtual time, so the order of concurrent work depends only on its delays. */
export class Scheduler {
  elapsedMs = 0;
  private tasks: Task[] = [];

  /** Returns a function that cancels the timer. */
  startTimer(callback: () => unknown, delayMs: number): () => void {
    const task = { dueAtMs: this.elapsedMs + Math.max(delayMs, 0), callback };
    this.tasks = [...this.tasks, task].sort((left, right) => left.dueAtMs - right.dueAtMs);
    return () => {
      this.tasks = this.tasks.filter((otherTask) => otherTask !== task);
    };
  }

  waitForDuration(durationMs: number): Promise<void> {
    return new Promise((resolve) => this.startTimer(resolve, durationMs));
  }

  /** Virtual time does not advance until `operation` settles. All real I/O must go through here. */
  runRealIo<Result>(operation: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => this.startTimer(() => operation().then(resolve, reject), 0));
  }

  /** Runs tasks until `work` settles. A deadlock or livelock rejects after `timeoutMs` of virtual time. */
  async runUntilSettled(work: Promise<void>, timeoutMs: number): Promise<void> {
    let isSettled = false;
    void Promise.allSettled([work]).then(() => (isSettled = true));
    await flushPromises();
    while (!isSettled) {
      const task = this.tasks.shift();
      if (!task || task.dueAtMs > timeoutMs) throw new Error(`work is unsettled at timeoutMs ${timeoutMs}`);
      this.elapsedMs = task.dueAtMs;
      await task.callback();
      await flushPromises();
    }
    return work;
  }
}
