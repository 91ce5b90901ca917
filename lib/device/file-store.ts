/** A photo, recording or signature that is still in temporary storage. */
export interface CapturedFile {
  uri: string;
  /** Without parameters, such as `audio/mp4`. */
  mime: string;
  /** Set for a recording. */
  durationMs?: number;
}

export interface FileDigest {
  sizeBytes: number;
  /** Lowercase hexadecimal. */
  sha256: string;
}

/** One flat directory of permanent files. Callers store file names, because its URI changes on an iOS update. */
export interface FileStore {
  /** Moves a temporary file into the directory. */
  importFile: (sourceUri: string, fileName: string) => Promise<FileDigest>;
  /** Valid until the app restarts. Undefined when the file does not exist. */
  findFileUri: (fileName: string) => string | undefined;
  listFileNames: () => string[];
  /** Does nothing when the file does not exist. */
  deleteFile: (fileName: string) => Promise<void>;
}
