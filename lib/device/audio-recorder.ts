import type { CapturedFile } from "./file-store";

export interface RecordingStatus {
  /** False once the system has paused or ended the recording, as it does for a phone call. */
  isRecording: boolean;
  durationMs: number;
  /** The input level, from 0 (silence) to 1. */
  level: number;
}

export interface Recording {
  getStatus: () => RecordingStatus;
  /** Finishes the file, after an interruption too, and releases the microphone. Call it once. */
  stopRecording: () => Promise<CapturedFile>;
}

/** Needs the microphone permission. The screen stays awake until the recording is stopped. */
export type StartRecording = () => Promise<Recording>;
