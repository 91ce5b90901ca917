import { createAudioPlayer } from "expo-audio";
import { enterPlaybackMode } from "./audio-mode";

export interface PlaybackStatus {
  isPlaying: boolean;
  positionMs: number;
  /** Undefined until the file is loaded, and for a file whose header has none. */
  durationMs?: number;
}

export interface AudioPlayer {
  /** Continues from the paused position. After the end, starts from the beginning. */
  startPlayback: () => Promise<void>;
  pausePlayback: () => void;
  /** Stops any playback. No status is reported afterwards. */
  releasePlayer: () => void;
}

/**
 * At the end of the file `onStatus` receives `{ isPlaying: false, positionMs: 0 }`.
 * `onError` is called when the file cannot be read or decoded. That player never plays again.
 */
export type CreateAudioPlayer = (
  fileUri: string,
  onStatus: (status: PlaybackStatus) => void,
  onError: (error: Error) => void,
) => AudioPlayer;

const PLAYER_OPTIONS = {
  updateInterval: 100,
  // Otherwise iOS deactivates the audio session 100 ms after a pause, which ends a recording started meanwhile.
  keepAudioSessionActive: true,
};

export const createExpoAudioPlayer: CreateAudioPlayer = (fileUri, onStatus, onError) => {
  const player = createAudioPlayer({ uri: fileUri }, PLAYER_OPTIONS);
  let isAtEnd = false;
  let isPlaybackRequested = false;

  const subscription = player.addListener("playbackStatusUpdate", (status) => {
    if (status.error) {
      onError(new Error(status.error));
      return;
    }
    // The native player stays at the end and keeps reporting that position.
    isAtEnd ||= status.didJustFinish;
    const durationMs =
      Number.isFinite(status.duration) && status.duration > 0 ? status.duration * 1000 : undefined;
    onStatus(
      isAtEnd
        ? { isPlaying: false, positionMs: 0 }
        : { isPlaying: status.playing, positionMs: Math.round(status.currentTime * 1000), durationMs },
    );
  });

  async function rewindIfAtEnd(): Promise<void> {
    if (!isAtEnd) return;
    await player.seekTo(0);
    isAtEnd = false;
  }

  function playIfRequested(): void {
    if (isPlaybackRequested) player.play();
  }

  function pausePlayback(): void {
    isPlaybackRequested = false;
    player.pause();
  }

  return {
    startPlayback: async () => {
      isPlaybackRequested = true;
      await Promise.all([rewindIfAtEnd(), enterPlaybackMode()]);
      playIfRequested();
    },
    pausePlayback,
    releasePlayer: () => {
      subscription.remove();
      pausePlayback();
      // `remove` only unregisters the player from the module; `release` frees it.
      player.remove();
      player.release();
    },
  };
};
