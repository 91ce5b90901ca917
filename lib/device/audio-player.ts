export interface PlaybackStatus {
  isPlaying: boolean;
  positionMs: number;
}

export interface AudioPlayer {
  /** Continues from the paused position. After the end, starts from the beginning. */
  startPlayback: () => Promise<void>;
  pausePlayback: () => void;
  /** Stops any playback. No status is reported afterwards. */
  releasePlayer: () => void;
}

/** At the end of the file `onStatus` receives `{ isPlaying: false, positionMs: 0 }`. */
export type CreateAudioPlayer = (fileUri: string, onStatus: (status: PlaybackStatus) => void) => AudioPlayer;
