import { Readable } from "node:stream";
import { ProblemError } from "../http/problem.ts";
import type { ByteRange, FileStorage, StagedFile } from "./file-storage.ts";

const PROBE_KEY = ".probe";

function throwStorageProblem(cause: unknown): never {
  throw new ProblemError("storage_unavailable", "the media store failed; the server log has the cause", {
    cause,
  });
}

/** Stores and deletes a small file. Rejects as `storage` does. */
export async function probeStorage(storage: FileStorage): Promise<void> {
  const stagedFile = await storage.stageFile(Readable.from(Buffer.from(PROBE_KEY)));
  try {
    await stagedFile.commit(PROBE_KEY);
  } finally {
    await stagedFile.discard();
  }
  await storage.deleteFile(PROBE_KEY);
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
      commit: (key) => stagedFile.commit(key).catch(throwStorageProblem),
      discard: () => stagedFile.discard().catch(throwStorageProblem),
    };
  }

  async openFile(key: string, range?: ByteRange): Promise<Readable> {
    try {
      return await this.storage.openFile(key, range);
    } catch (error) {
      // A file that is missing from a working store is no outage: a retry would not find it.
      await probeStorage(this);
      throw error;
    }
  }

  deleteFile(key: string): Promise<void> {
    return this.storage.deleteFile(key).catch(throwStorageProblem);
  }

  deleteDirectory(prefix: string): Promise<void> {
    return this.storage.deleteDirectory(prefix).catch(throwStorageProblem);
  }
}
