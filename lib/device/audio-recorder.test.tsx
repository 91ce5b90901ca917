import { act, render } from "@testing-library/react-native";
import { Platform } from "react-native";
import { flushPromises } from "@/test/fake-clock";

let nativeState;

class FakeNativeRecorder extends globalThis.expo.SharedObject {
  isRecording = false;
  isReleased = false;
  isFileReadable = true;
  durationMillis = 0;

  constructor(options) {
    super();
    if (!nativeState.hasActivity) throw new Error("The current activity is no longer available");
    this.options = options;
    this.uri = `file:///cache/recording-${nativeState.recorders.push(this)}${options.extension}`;
  }
  async prepareToRecordAsync() {
    this.isPrepared = true;
  }
  record() {
    const { allowsRecording, playsInSilentMode } = nativeState.audioMode;
    if (Platform.OS === "ios" && !(allowsRecording && playsInSilentMode))
      throw new Error("Recording not allowed");
    this.isRecording = this.isPrepared && nativeState.isMicrophoneAvailable;
  }
  getStatus() {
    if (this.isReleased) throw new Error("Cannot use shared object that was already released");
    return { isRecording: this.isRecording, durationMillis: this.durationMillis, metering: this.metering };
  }
  async stop() {
    const isEventSent = Platform.OS === "android" || this.isRecording;
    Object.assign(this, { isRecording: false, durationMillis: 0 });
    if (isEventSent) void flushPromises().then(() => this.emitFinishEvent());
  }
  release() {
    Object.assign(this, { isRecording: false, isReleased: true });
  }

  emitFinishEvent() {
    const url = this.isFileReadable ? this.uri : null;
    this.emit("recordingStatusUpdate", { isFinished: true, hasError: !url, url });
  }
  /** iOS reports an encoder error at once; Android only after `stop`. */
  failEncoding() {
    this.isFileReadable = false;
    if (Platform.OS === "ios") this.emitFinishEvent();
  }
}

// The real libraries need these native modules before they load.
globalThis.expo.modules.ExpoAudio = {
  AudioPlayer: jest.fn(),
  AudioRecorder: FakeNativeRecorder,
  setAudioModeAsync: async (mode) => (nativeState.audioMode = mode),
  setIsAudioActiveAsync: async (isActive) => (nativeState.isAudioActive = isActive),
};
globalThis.expo.modules.ExpoKeepAwake = {
  activate: async () => (nativeState.isScreenAwake = true),
  deactivate: async () => (nativeState.isScreenAwake = false),
};
const { startExpoRecording } = jest.requireActual("./audio-recorder");
const { AudioRecorderHost } = jest.requireActual("./audio-recorder-host");

/** `act` defers rendering until it ends, so it cannot enclose an operation that waits for a render. */
async function runWithRendering(operation) {
  const pendingResult = operation();
  const settlement = Promise.allSettled([pendingResult]);
  await act(flushPromises);
  await act(() => settlement);
  return pendingResult;
}

async function startRecording() {
  const { getStatus, stopRecording } = await runWithRendering(startExpoRecording);
  return {
    getStatus,
    stopRecording: () => runWithRendering(stopRecording),
    nativeRecorder: nativeState.recorders.at(-1),
  };
}

beforeEach(() => {
  nativeState = {
    recorders: [],
    audioMode: {},
    isAudioActive: true,
    isMicrophoneAvailable: true,
    hasActivity: true,
  };
  render(<AudioRecorderHost />);
});

test("creates no native recorder before the first recording", () => {
  expect(nativeState.recorders).toEqual([]);
});

test("records metered mono AAC in MP4 at 64 kbit/s", async () => {
  const { nativeRecorder, stopRecording } = await startRecording();
  await stopRecording();

  expect(nativeRecorder.options).toMatchObject({
    extension: ".m4a",
    numberOfChannels: 1,
    bitRate: 64_000,
    isMeteringEnabled: true,
    ...Platform.select({
      ios: { outputFormat: "aac " },
      android: { outputFormat: "mpeg4", audioEncoder: "aac" },
    }),
  });
});

describe("during a recording", () => {
  let recording;
  beforeEach(async () => {
    recording = await startRecording();
  });
  afterEach(() => recording.stopRecording());

  test("reports isRecording immediately", () => {
    expect(recording.getStatus()).toEqual({ isRecording: true, durationMs: 0, level: 0 });
  });

  test("keeps the screen awake", () => {
    expect(nativeState.isScreenAwake).toBe(true);
  });

  test.each([
    [-160, 0],
    [-30, 0.5],
    [3, 1],
  ])("reports %i dBFS as level %d", (metering, expectedLevel) => {
    recording.nativeRecorder.metering = metering;

    expect(recording.getStatus().level).toBe(expectedLevel);
  });

  test("reports an interruption", () => {
    recording.nativeRecorder.isRecording = false;

    expect(recording.getStatus().isRecording).toBe(false);
  });

  test("reports an end that only an event announces", () => {
    recording.nativeRecorder.emitFinishEvent();

    expect(recording.getStatus().isRecording).toBe(false);
  });

  test("rejects a second recording and continues the first", async () => {
    await expect(startRecording()).rejects.toThrow("before the previous recording was stopped");

    expect(recording.getStatus().isRecording).toBe(true);
  });
});

test.each([
  ["a running", true],
  ["an interrupted", false],
])("returns the file and duration of %s recording", async (_description, isRecording) => {
  const { nativeRecorder, stopRecording } = await startRecording();
  Object.assign(nativeRecorder, { isRecording, durationMillis: 4200 });

  expect(await stopRecording()).toEqual({ uri: nativeRecorder.uri, mime: "audio/mp4", durationMs: 4200 });
});

test("returns the last polled duration when the system has ended the recording", async () => {
  const { nativeRecorder, getStatus, stopRecording } = await startRecording();
  nativeRecorder.durationMillis = 4200;
  getStatus();

  await nativeRecorder.stop();

  expect((await stopRecording()).durationMs).toBe(4200);
});

test("releases the microphone and the screen on stop", async () => {
  const { nativeRecorder, stopRecording } = await startRecording();

  await stopRecording();

  expect(nativeRecorder.isReleased).toBe(true);
  expect(nativeState.audioMode.allowsRecording).toBeFalsy();
  expect(nativeState.isScreenAwake).toBe(false);
});

test("deactivates the audio session on stop on iOS only", async () => {
  const { stopRecording } = await startRecording();

  await stopRecording();

  expect(nativeState.isAudioActive).toBe(Platform.select({ ios: false, android: true }));
});

test("reports the final status after the stop", async () => {
  const { nativeRecorder, getStatus, stopRecording } = await startRecording();
  nativeRecorder.durationMillis = 4200;

  await stopRecording();

  expect(getStatus()).toEqual({ isRecording: false, durationMs: 4200, level: 0 });
});

test("writes each recording to its own file", async () => {
  const firstFile = await (await startRecording()).stopRecording();
  const secondFile = await (await startRecording()).stopRecording();

  expect(secondFile.uri).not.toBe(firstFile.uri);
});

test("rejects the stop when the file is unreadable", async () => {
  const { nativeRecorder, stopRecording } = await startRecording();

  nativeRecorder.failEncoding();

  await expect(stopRecording()).rejects.toThrow("recorder finished without a file");
});

test("rejects the start and releases the recorder when the microphone is unavailable", async () => {
  nativeState.isMicrophoneAvailable = false;

  await expect(startRecording()).rejects.toThrow("recorder.isRecording is false");

  expect(nativeState.recorders[0].isReleased).toBe(true);
});

test("records again after the native recorder could not be created", async () => {
  const errorSpy = jest.spyOn(console, "error").mockImplementation();
  nativeState.hasActivity = false;
  await expect(startRecording()).rejects.toThrow("activity is no longer available");
  errorSpy.mockRestore();
  nativeState.hasActivity = true;

  const { stopRecording } = await startRecording();

  expect(await stopRecording()).toMatchObject({ mime: "audio/mp4" });
});
