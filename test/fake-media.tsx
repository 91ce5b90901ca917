import { createHash, randomUUID } from "node:crypto";
import { useImperativeHandle, useState } from "react";
import { TextInput } from "react-native";
import type { DeviceServices } from "@/lib/device/device-services";
import type { CapturedFile, FileStore } from "@/lib/device/file-store";
import type { FakeClock } from "./fake-clock";

const STORE_URI_PREFIX = "file:///documents/";

/** A camera, a microphone and a file system. A file's content is a string. */
export class FakeMedia {
  /** What the camera or gallery returns next. Undefined is a cancelled pick. */
  nextPhoto: string | undefined = "photo";
  isCameraLeftOpen = false;
  pendingPhoto: string | undefined;
  isRecording = false;
  /** A player that is created while this is set never plays. */
  isDecoderFailing = false;
  private readonly contentsByUri = new Map<string, string>();

  constructor(private readonly clock: FakeClock) {}

  createTemporaryFile(content: string, mime: string): CapturedFile {
    const uri = `file:///cache/${randomUUID()}`;
    this.contentsByUri.set(uri, content);
    return { uri, mime };
  }

  readFile = (uri: string) => this.contentsByUri.get(uri);

  listStoredContents() {
    return this.files.listFileNames().map((fileName) => this.readFile(STORE_URI_PREFIX + fileName));
  }

  files: FileStore = {
    importFile: async (sourceUri, fileName) => {
      const content = this.readFile(sourceUri);
      this.contentsByUri.set(STORE_URI_PREFIX + fileName, content).delete(sourceUri);
      return { sizeBytes: content.length, sha256: createHash("sha256").update(content).digest("hex") };
    },
    findFileUri: (fileName) => [STORE_URI_PREFIX + fileName].find((uri) => this.contentsByUri.has(uri)),
    listFileNames: () =>
      [...this.contentsByUri.keys()]
        .filter((uri) => uri.startsWith(STORE_URI_PREFIX))
        .map((uri) => uri.slice(STORE_URI_PREFIX.length)),
    deleteFile: async (fileName) => void this.contentsByUri.delete(STORE_URI_PREFIX + fileName),
  };

  photoPicker: DeviceServices["photoPicker"] = {
    pickPhoto: async () => {
      if (this.isCameraLeftOpen) await new Promise(() => undefined);
      return this.nextPhoto && this.createTemporaryFile(this.nextPhoto, "image/jpeg");
    },
    recoverPendingPhoto: async () =>
      this.pendingPhoto && this.createTemporaryFile(this.pendingPhoto, "image/jpeg"),
  };

  startRecording: DeviceServices["startRecording"] = async () => {
    const startTime = this.clock.getCurrentTime().getTime();
    const getDurationMs = () => this.clock.getCurrentTime().getTime() - startTime;
    this.isRecording = true;
    return {
      getStatus: () => ({ isRecording: this.isRecording, durationMs: getDurationMs(), level: 0.5 }),
      stopRecording: async () => {
        this.isRecording = false;
        return { ...this.createTemporaryFile("audio", "audio/mp4"), durationMs: getDurationMs() };
      },
    };
  };

  createAudioPlayer: DeviceServices["createAudioPlayer"] = (_fileUri, onStatus, onError) => {
    const hasFailed = this.isDecoderFailing;
    return {
      startPlayback: async () =>
        hasFailed ? onError(new Error("decoder failed")) : onStatus({ isPlaying: true, positionMs: 0 }),
      pausePlayback: () => onStatus({ isPlaying: false, positionMs: 0 }),
      releasePlayer: () => undefined,
    };
  };
}

/** A text field whose text stands for the strokes. */
export function createFakeSignaturePad(media: FakeMedia): DeviceServices["SignaturePad"] {
  return function FakeSignaturePad({ ref, onStrokeStart }) {
    const [strokes, setStrokes] = useState("");
    useImperativeHandle(ref, () => ({
      clearSignature: () => setStrokes(""),
      readSignature: async () => (strokes ? media.createTemporaryFile(strokes, "image/png") : undefined),
    }));

    function drawStrokes(text: string) {
      onStrokeStart();
      setStrokes(text);
    }
    return <TextInput aria-label="Signature canvas" onChangeText={drawStrokes} />;
  };
}
