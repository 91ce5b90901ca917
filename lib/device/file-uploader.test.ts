import { extendNativeModule } from "@/test/native-modules";

const UPLOAD_URL = "https://surveys.example.org/responses/1/attachments";
const FILE_SIZE_BYTES = 1000;

const nativeTasks = [];

class FakeNativeUploadTask extends globalThis.expo.SharedObject {
  start(url, file, options) {
    nativeTasks.push(this);
    this.request = { url, fileUri: file.uri, ...options };
    return new Promise((resolve, reject) => Object.assign(this, { resolve, reject }));
  }
  cancel() {
    this.reject(new Error("Upload was cancelled"));
  }

  emitProgress(bytesSent) {
    this.emit("progress", { bytesSent, totalBytes: 1300 });
  }
}

// The real library runs on jest-expo's in-memory native module, with only the upload task replaced.
extendNativeModule("FileSystem", { FileSystemUploadTask: FakeNativeUploadTask });
const { File, Paths, UploadType } = jest.requireActual("expo-file-system");
const { uploadExpoFile } = jest.requireActual("./file-uploader");

function startUpload(signal = new AbortController().signal) {
  const file = new File(Paths.document, "a.jpg");
  file.write(new Uint8Array(FILE_SIZE_BYTES));
  const progressValues = [];
  const reply = uploadExpoFile({
    url: UPLOAD_URL,
    headers: { Authorization: "Bearer token" },
    fields: { attachmentId: "a" },
    fileUri: file.uri,
    mime: "image/jpeg",
    signal,
    onProgress: (sentBytes) => progressValues.push(sentBytes),
  });
  return { nativeTask: nativeTasks.at(-1), reply, progressValues };
}

test("posts the fields and the file as multipart in a foreground session", () => {
  expect(startUpload().nativeTask.request).toEqual({
    url: UPLOAD_URL,
    fileUri: `${Paths.document.uri}a.jpg`,
    httpMethod: "POST",
    uploadType: UploadType.MULTIPART,
    headers: { Authorization: "Bearer token" },
    parameters: { attachmentId: "a" },
    fieldName: "file",
    mimeType: "image/jpeg",
    sessionType: "foreground",
  });
});

test.each([201, 401, 500])("resolves with the reply of status %i", async (status) => {
  const { nativeTask, reply } = startUpload();

  nativeTask.resolve({ status, headers: {}, body: "{}" });

  expect(await reply).toEqual({ status, headers: {}, body: "{}" });
});

test("converts the reply's header names to lowercase", async () => {
  const { nativeTask, reply } = startUpload();

  nativeTask.resolve({ status: 429, headers: { "Retry-After": "30" }, body: "" });

  expect((await reply).headers).toEqual({ "retry-after": "30" });
});

test("caps the progress at the file's size", () => {
  const { nativeTask, progressValues } = startUpload();

  nativeTask.emitProgress(400);
  nativeTask.emitProgress(1300);

  expect(progressValues).toEqual([400, FILE_SIZE_BYTES]);
});

test("rejects on a network error", async () => {
  const { nativeTask, reply } = startUpload();

  nativeTask.reject(new Error("connection reset"));

  await expect(reply).rejects.toThrow("connection reset");
});

test("cancels the native task when the signal aborts", async () => {
  const controller = new AbortController();
  const { reply } = startUpload(controller.signal);

  controller.abort();

  await expect(reply).rejects.toMatchObject({ name: "AbortError" });
});
