import { stopStream } from "./device-access";

export const MAX_RECORDING_MS = 5 * 60_000;
const BITS_PER_SECOND = 64_000;
const SAMPLE_INTERVAL_MS = 100;
// The server accepts each, and every browser records at least one.
const MIME_TYPES = ["audio/webm", "audio/mp4", "audio/ogg"];

export interface RecordingSample {
  elapsedMs: number;
  /** From 0 to 1. */
  level: number;
}

function measureLevel(analyser: AnalyserNode): number {
  const amplitudes = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(amplitudes);
  return Math.min(Math.sqrt(Math.max(...amplitudes)), 1) || 0;
}

/** Records until `stopSignal` aborts, MAX_RECORDING_MS passes or the microphone is lost. Then releases `stream`. */
export async function recordAudio(
  stream: MediaStream,
  stopSignal: AbortSignal,
  onSample: (sample: RecordingSample) => void,
): Promise<Blob> {
  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);
  const startedAtMs = Date.now();
  const intervalId = setInterval(
    () => onSample({ elapsedMs: Date.now() - startedAtMs, level: measureLevel(analyser) }),
    SAMPLE_INTERVAL_MS,
  );

  try {
    stopSignal.throwIfAborted();
    const mimeType = MIME_TYPES.find((type) => MediaRecorder.isTypeSupported(type));
    const recorder = new MediaRecorder(stream, { mimeType, audioBitsPerSecond: BITS_PER_SECOND });
    const chunks: Blob[] = [];
    recorder.addEventListener("dataavailable", ({ data }) => chunks.push(data));
    stopSignal.addEventListener("abort", () => recorder.stop());
    const timeoutId = setTimeout(() => recorder.stop(), MAX_RECORDING_MS);
    recorder.start();
    await new Promise((resolve) => recorder.addEventListener("stop", resolve));
    clearTimeout(timeoutId);

    const recording = new Blob(chunks, { type: mimeType });
    if (recording.size === 0) throw new Error(`MediaRecorder produced no ${String(mimeType)} data`);
    return recording;
  } finally {
    clearInterval(intervalId);
    stopStream(stream);
    void audioContext.close();
  }
}
