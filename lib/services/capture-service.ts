import { Mutex } from "async-mutex";
import type { RecordingStatus, StartRecording } from "@/lib/device/audio-recorder";
import type { Clock } from "@/lib/device/clock";
import type { CapturedFile } from "@/lib/device/file-store";

export const MAX_RECORDING_DURATION_MS = 300_000;
const RECORDING_POLL_INTERVAL_MS = 100;

interface CaptureDependencies {
  startRecording: StartRecording;
  clock: Clock;
}

/** Runs the capture of a photo, recording or signature, from its start until its answer is saved. */
export class CaptureService {
  private readonly captureMutex = new Mutex();
  private stopController = new AbortController();
  private lastCapture = Promise.resolve();

  constructor(private readonly dependencies: CaptureDependencies) {}

  /** Runs one capture at a time. A recording in progress is stopped and saved first. */
  runCapture(capture: (stopSignal: AbortSignal) => Promise<void>): Promise<void> {
    this.stopRecording();
    this.stopController = new AbortController();
    const { signal } = this.stopController;
    this.lastCapture = this.captureMutex.runExclusive(() => capture(signal));
    return this.lastCapture;
  }

  stopRecording(): void {
    this.stopController.abort();
  }

  /** Stops any recording and waits for the capture in progress. Rejects when that capture does. */
  async finishCapture(): Promise<void> {
    this.stopRecording();
    if (this.captureMutex.isLocked()) await this.lastCapture;
  }

  /**
   * Records until one of `stopSignals` aborts, the system interrupts, or MAX_RECORDING_DURATION_MS is reached.
   * Resolves to undefined when it was stopped before its turn came.
   */
  async recordAudio(
    stopSignals: AbortSignal[],
    onStatus: (status: RecordingStatus) => void,
  ): Promise<CapturedFile | undefined> {
    const { startRecording, clock } = this.dependencies;
    const isStopped = (): boolean => stopSignals.some((signal) => signal.aborted);
    if (isStopped()) return undefined;
    // Android runs no timers in the background, so a stop must not wait for the next poll.
    const stopRequested = new Promise((resolve) => {
      for (const signal of stopSignals) signal.addEventListener("abort", resolve);
    });
    const recording = await startRecording();

    while (!isStopped()) {
      const status = recording.getStatus();
      if (!status.isRecording || status.durationMs >= MAX_RECORDING_DURATION_MS) break;
      onStatus(status);
      const nextPoll = new Promise<void>((resolve) => clock.startTimer(resolve, RECORDING_POLL_INTERVAL_MS));
      await Promise.race([nextPoll, stopRequested]);
    }
    return recording.stopRecording();
  }
}
