import { extendNativeModule } from "@/test/native-modules";

const DOWNLOAD = {
  url: "https://surveys.example.org/attachments/1",
  headers: { Authorization: "Bearer token" },
};

const nativeTasks = [];

class FakeNativeDownloadTask extends globalThis.expo.SharedObject {
  start(url, destination, options) {
    nativeTasks.push(this);
    this.destination = destination;
    this.request = { url, ...options };
    return new Promise((resolve, reject) => Object.assign(this, { resolve, reject }));
  }

  release() {
    this.isReleased = true;
  }

  completeDownload(content) {
    this.destination.write(content);
    this.resolve(this.destination.uri);
  }
}

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

// The real library runs on jest-expo's in-memory native module, with only the download task replaced.
extendNativeModule("FileSystem", { FileSystemDownloadTask: FakeNativeDownloadTask });
const { File } = jest.requireActual("expo-file-system");
const { downloadExpoFile } = jest.requireActual("./file-downloader");

function startDownload() {
  const result = downloadExpoFile(DOWNLOAD);
  return { nativeTask: nativeTasks.at(-1), result };
}

test("requests the URL with its headers in a foreground session", () => {
  expect(startDownload().nativeTask.request).toEqual({ ...DOWNLOAD, sessionType: "foreground" });
});

test("resolves to the URI of the downloaded file", async () => {
  const { nativeTask, result } = startDownload();

  nativeTask.completeDownload("abc");

  expect(await new File(await result).text()).toBe("abc");
});

test("writes two downloads of one URL to different files", () => {
  const firstUri = startDownload().nativeTask.destination.uri;

  expect(startDownload().nativeTask.destination.uri).not.toBe(firstUri);
});

test("rejects on an error status", async () => {
  const { nativeTask, result } = startDownload();

  nativeTask.reject(new Error("HTTP 404"));

  await expect(result).rejects.toThrow("HTTP 404");
});

test("deletes the partial file of a failed download", async () => {
  const { nativeTask, result } = startDownload();
  nativeTask.destination.write("a");

  nativeTask.reject(new Error("timeout"));
  await Promise.allSettled([result]);

  expect(nativeTask.destination.exists).toBe(false);
});

test("releases the native task", async () => {
  const { nativeTask, result } = startDownload();

  nativeTask.completeDownload("abc");
  await result;

  expect(nativeTask.isReleased).toBe(true);
});
