import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";
import { deleteFileIfExists } from "./file-store";

interface FileDownload {
  url: string;
  headers: Record<string, string>;
}

/**
 * Streams a GET into a new temporary file and resolves to its URI, for `FileStore.importFile`.
 * Rejects on a network error, a read timeout or a status other than 2xx, and then leaves no file.
 */
export type DownloadFile = (download: FileDownload) => Promise<string>;

/** A download task times out after 60 s without traffic; Android's `File.downloadFileAsync` after only 10 s. */
export const downloadExpoFile: DownloadFile = async ({ url, headers }) => {
  const destination = new File(Paths.cache, `download-${randomUUID()}`);
  // iOS's default background session waits for a connection instead of failing.
  const task = File.createDownloadTask(url, destination, { headers, sessionType: "foreground" });
  try {
    await task.downloadAsync();
    return destination.uri;
  } catch (error) {
    // Android writes directly to `destination`.
    deleteFileIfExists(destination.uri);
    throw error;
  } finally {
    task.release();
  }
};
