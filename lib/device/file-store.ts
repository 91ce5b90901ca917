import { Directory, File, Paths } from "expo-file-system";
import { computeFileDigest } from "./file-digest";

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

const DIRECTORY_NAME = "attachments";

export function deleteFileIfExists(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export function createExpoFileStore(): FileStore {
  const directory = new Directory(Paths.document, DIRECTORY_NAME);
  return {
    importFile: async (sourceUri, fileName) => {
      const source = new File(sourceUri);
      // The move comes last, so that a failure leaves no file in the directory.
      const fileDigest = await computeFileDigest(await source.bytes());
      directory.create({ idempotent: true });
      await source.move(new File(directory, fileName));
      return fileDigest;
    },
    findFileUri: (fileName) => {
      const file = new File(directory, fileName);
      return file.exists ? file.uri : undefined;
    },
    listFileNames: () => (directory.exists ? directory.list().map((file) => file.name) : []),
    deleteFile: (fileName) =>
      Promise.resolve().then(() => deleteFileIfExists(Paths.join(directory, fileName))),
  };
}
