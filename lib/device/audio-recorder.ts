import {
  RecordingPresets,
  type AudioRecorder,
  type RecordingOptions,
  type RecordingStatus as FinishEvent,
} from "expo-audio";
import { Platform } from "react-native";
import { enterRecordingMode, leaveRecordingMode } from "./audio-mode";
import { mountRecorder, unmountRecorder } from "./audio-recorder-host";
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

// AAC in MP4. Five minutes take 2.4 MB.
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};
const SILENCE_DBFS = -60;

let isRecorderInUse = false;

function convertToLevel(meteringDbfs = SILENCE_DBFS): number {
  return Math.min(1, Math.max(0, 1 - meteringDbfs / SILENCE_DBFS));
}

async function stopRecorder(recorder: AudioRecorder): Promise<void> {
  const nextFinishEvent = new Promise((resolve) => recorder.addListener("recordingStatusUpdate", resolve));
  await recorder.stop();
  // Android reports an unreadable file only in this event. iOS omits the event after an interruption.
  if (Platform.OS === "android") await nextFinishEvent;
}

async function releaseRecorder(): Promise<void> {
  unmountRecorder();
  // The file is complete by now, so a failure here must not reject `stopRecording`.
  await leaveRecordingMode().catch((error: unknown) => console.warn("leaveRecordingMode failed", error));
  isRecorderInUse = false;
}

function trackRecording(recorder: AudioRecorder): Recording {
  let durationMs = 0;
  let isStopped = false;
  let finishEvent: FinishEvent | undefined;
  recorder.addListener("recordingStatusUpdate", (event) => {
    finishEvent = event;
  });

  function getStatus(): RecordingStatus {
    if (isStopped) return { isRecording: false, durationMs, level: 0 };
    const { durationMillis, metering } = recorder.getStatus();
    // The native duration returns to 0 when the recording ends.
    durationMs = Math.max(durationMs, durationMillis);
    // After an interruption on iOS only the property turns false, not the field of the native status.
    return { isRecording: recorder.isRecording && !finishEvent, durationMs, level: convertToLevel(metering) };
  }

  async function stopRecording(): Promise<CapturedFile> {
    try {
      const finalStatus = getStatus();
      isStopped = true;
      await stopRecorder(recorder);
      const uri = finishEvent ? finishEvent.url : recorder.uri;
      if (!uri) throw new Error(`recorder finished without a file: ${JSON.stringify(finishEvent)}`);
      return { uri, mime: "audio/mp4", durationMs: finalStatus.durationMs };
    } finally {
      await releaseRecorder();
    }
  }

  return { getStatus, stopRecording };
}

/** Needs a mounted `AudioRecorderHost`. Rejects while another recording is in progress. */
export const startExpoRecording: StartRecording = async () => {
  if (isRecorderInUse) throw new Error("startRecording was called before the previous recording was stopped");
  isRecorderInUse = true;
  try {
    await enterRecordingMode();
    const recorder = await mountRecorder(RECORDING_OPTIONS);
    await recorder.prepareToRecordAsync();
    recorder.record();
    // iOS does not throw when the microphone is unavailable.
    if (!recorder.isRecording) throw new Error("recorder.isRecording is false after record()");
    return trackRecording(recorder);
  } catch (error) {
    await releaseRecorder();
    throw error;
  }
};
