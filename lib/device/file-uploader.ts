import { File, UploadType } from "expo-file-system";

export interface FileUpload {
  url: string;
  headers: Record<string, string>;
  /** The text parts of the multipart body. The file part is named `file`. */
  fields: Record<string, string>;
  fileUri: string;
  mime: string;
  signal: AbortSignal;
  onProgress: (sentBytes: number) => void;
}

export interface UploadReply {
  status: number;
  /** Keyed by lowercase name. */
  headers: Record<string, string>;
  body: string;
}

/** POSTs a multipart body. Resolves on any HTTP status; rejects on a network error or when `signal` aborts. */
export type UploadFile = (upload: FileUpload) => Promise<UploadReply>;

/** The text parts precede the file. The native timeout is 60 s without traffic, not a total duration. */
export const uploadExpoFile: UploadFile = async (upload) => {
  const file = new File(upload.fileUri);
  const sizeBytes = file.size;
  const { status, headers, body } = await file.upload(upload.url, {
    httpMethod: "POST",
    uploadType: UploadType.MULTIPART,
    fieldName: "file",
    mimeType: upload.mime,
    parameters: upload.fields,
    headers: upload.headers,
    // iOS's default background session waits for a connection instead of failing.
    sessionType: "foreground",
    signal: upload.signal,
    // `bytesSent` includes the multipart framing.
    onProgress: ({ bytesSent }) => upload.onProgress(Math.min(bytesSent, sizeBytes)),
  });
  // iOS capitalizes the header names.
  const headerEntries = Object.entries(headers).map(([name, value]): [string, string] => [
    name.toLowerCase(),
    value,
  ]);
  return { status, headers: Object.fromEntries(headerEntries), body };
};
