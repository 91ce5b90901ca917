const DURATION_SECONDS = 8;

let audioMode;
const nativePlayers = [];

class FakeNativePlayer extends globalThis.expo.SharedObject {
  playing = false;
  currentTime = 0;
  isReleased = false;

  constructor() {
    super();
    nativePlayers.push(this);
  }
  play() {
    this.updateStatus({ playing: this.currentTime < DURATION_SECONDS });
  }
  pause() {
    this.updateStatus({ playing: false });
  }
  async seekTo(currentTime) {
    this.updateStatus({ currentTime });
  }
  remove = jest.fn();
  release() {
    this.isReleased = true;
  }

  updateStatus(changes, didJustFinish = false) {
    const { playing, currentTime } = Object.assign(this, changes);
    this.emit("playbackStatusUpdate", { playing, currentTime, didJustFinish });
  }
  reachEnd() {
    this.updateStatus({ playing: false, currentTime: DURATION_SECONDS }, true);
    // iOS's time observer fires once more when playback stops.
    this.updateStatus({});
  }
}

// The real library needs this native module before it loads.
globalThis.expo.modules.ExpoAudio = {
  AudioPlayer: FakeNativePlayer,
  AudioRecorder: jest.fn(),
  setAudioModeAsync: async (mode) => (audioMode = mode),
};
const { createExpoAudioPlayer } = jest.requireActual("./audio-player");

function createPlayer() {
  const statuses = [];
  const errors = [];
  const player = createExpoAudioPlayer(
    "file:///documents/a.m4a",
    (status) => statuses.push(status),
    (error) => errors.push(error),
  );
  return { player, statuses, errors, nativePlayer: nativePlayers.at(-1) };
}

async function startPlayer() {
  const fixture = createPlayer();
  await fixture.player.startPlayback();
  return fixture;
}

test("reports the position in milliseconds", async () => {
  const { nativePlayer, statuses } = await startPlayer();

  nativePlayer.updateStatus({ currentTime: 1.25 });

  expect(statuses.at(-1)).toMatchObject({ isPlaying: true, positionMs: 1250 });
});

test("plays while the phone is silenced", async () => {
  await startPlayer();

  expect(audioMode.playsInSilentMode).toBe(true);
});

test("continues from the paused position", async () => {
  const { player, nativePlayer, statuses } = await startPlayer();
  nativePlayer.updateStatus({ currentTime: 3 });

  player.pausePlayback();
  await player.startPlayback();

  expect(statuses.slice(-2)).toMatchObject([
    { isPlaying: false, positionMs: 3000 },
    { isPlaying: true, positionMs: 3000 },
  ]);
});

test("reports position 0 at the end of the file", async () => {
  const { nativePlayer, statuses } = await startPlayer();

  nativePlayer.reachEnd();

  expect(statuses.at(-1)).toMatchObject({ isPlaying: false, positionMs: 0 });
});

test("starts from the beginning after the end", async () => {
  const { player, nativePlayer, statuses } = await startPlayer();
  nativePlayer.reachEnd();

  await player.startPlayback();

  expect(statuses.at(-1)).toMatchObject({ isPlaying: true, positionMs: 0 });
});

test("reports a file that cannot be decoded", async () => {
  const { nativePlayer, errors } = await startPlayer();

  nativePlayer.emit("playbackStatusUpdate", { playing: false, currentTime: 0, error: "Source error" });

  expect(errors).toEqual([new Error("Source error")]);
});

test("stops and frees the native player on release", async () => {
  const { player, nativePlayer } = await startPlayer();

  player.releasePlayer();

  expect(nativePlayer).toMatchObject({ playing: false, isReleased: true });
});

test("reports no status on or after release", () => {
  const { player, nativePlayer, statuses } = createPlayer();

  player.releasePlayer();
  nativePlayer.updateStatus({ currentTime: 1 });

  expect(statuses).toMatchObject([]);
});

test.each(["pausePlayback", "releasePlayer"])(
  "%s cancels a start that is in progress",
  async (methodName) => {
    const { player, nativePlayer } = createPlayer();

    const pendingStart = player.startPlayback();
    player[methodName]();
    await pendingStart;

    expect(nativePlayer.playing).toBe(false);
  },
);
