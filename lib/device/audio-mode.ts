import { setAudioModeAsync, type AudioMode } from "expo-audio";

// Each call resets the fields that it omits, and iOS refuses to record unless `playsInSilentMode` is set.
const SHARED_MODE: Partial<AudioMode> = { playsInSilentMode: true, interruptionMode: "doNotMix" };

export function enterRecordingMode(): Promise<void> {
  return setAudioModeAsync({ ...SHARED_MODE, allowsRecording: true });
}

/** Plays on the speaker whatever the silent switch says. On iOS it ends a recording in progress. */
export function enterPlaybackMode(): Promise<void> {
  return setAudioModeAsync({ ...SHARED_MODE, allowsRecording: false });
}
