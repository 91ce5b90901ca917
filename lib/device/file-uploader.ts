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
