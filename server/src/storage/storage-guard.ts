import type { Readable } from "node:stream";
import { ProblemError } from "../http/problem.ts";
import { MissingFileError, type ByteRange, type FileStorage, type StagedFile } from "./file-storage.ts";

function throwStorageProblem(cause: unknown): never {
  throw new ProblemError("storage_unavailable", "the media store failed; the server log has the cause", {
    cause,
  });
}

/** Turns each failure of the store itself into the problem `storage_unavailable`. */
export class StorageGuard implements FileStorage {
  constructor(private readonly storage: FileStorage) {}

  async stageFile(content: AsyncIterable<Buffer>): Promise<StagedFile> {
    const contentErrors: unknown[] = [];
    async function* readContent(): AsyncIterable<Buffer> {
      try {
        yield* content;
      } catch (error) {
        contentErrors.push(error);
        throw error;
      }
    }

    const stagedFile = await this.storage.stageFile(readContent()).catch((error: unknown) => {
      if (contentErrors.includes(error)) throw error;
      return throwStorageProblem(error);
    });
    return {
      commit: (key, signal) => stagedFile.commit(key, signal).catch(throwStorageProblem),
      discard: () => stagedFile.discard().catch(throwStorageProblem),
    };
  }

  async openFile(key: string, range?: ByteRange): Promise<Readable> {
    try {
      return await this.storage.openFile(key, range);
    } catch (error) {
      // A file that is missing from a working store is no outage: a retry would not find it.
      if (error instanceof MissingFileError) throw error;
      return throwStorageProblem(error);
    }
  }

  deleteFile(key: string): Promise<void> {
    return this.storage.deleteFile(key).catch(throwStorageProblem);
  }

  deleteDirectory(prefix: string): Promise<void> {
    return this.storage.deleteDirectory(prefix).catch(throwStorageProblem);
  }

  deleteStaleStagedFiles(): Promise<void> {
    return this.storage.deleteStaleStagedFiles().catch(throwStorageProblem);
  }
}
