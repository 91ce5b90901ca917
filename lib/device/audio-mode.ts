import { setAudioModeAsync, setIsAudioActiveAsync, type AudioMode } from "expo-audio";
import { Platform } from "react-native";

// Each call resets the fields that it omits, and iOS refuses to record unless `playsInSilentMode` is set.
const SHARED_MODE: Partial<AudioMode> = { playsInSilentMode: true, interruptionMode: "doNotMix" };

export function enterRecordingMode(): Promise<void> {
  return setAudioModeAsync({ ...SHARED_MODE, allowsRecording: true });
}

/** Plays on the speaker whatever the silent switch says. On iOS it ends a recording in progress. */
export function enterPlaybackMode(): Promise<void> {
  return setAudioModeAsync({ ...SHARED_MODE, allowsRecording: false });
}

/** On iOS it also deactivates the audio session, so that other apps resume. Playing or recording activates it again. */
export async function leaveRecordingMode(): Promise<void> {
  await enterPlaybackMode();
  // On Android this call would disable all later playback.
  if (Platform.OS === "ios") await setIsAudioActiveAsync(false);
}
