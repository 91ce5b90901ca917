import { randomUUID } from "node:crypto";
import { statSync } from "node:fs";
import { access, constants, mkdir, open, readdir, rename, rm, writeFile } from "node:fs/promises";
import { dirname, join, resolve } from "node:path";
import type { Readable } from "node:stream";
import { CommandError } from "../cli/command.ts";
import { describeError } from "../logger.ts";
import { DAY_MS } from "../units.ts";
import { MissingFileError, type ByteRange, type FileStorage, type StagedFile } from "./file-storage.ts";

// Inside the root directory, because a rename is atomic only within one file system.
export const STAGING_DIRECTORY_NAME = ".staging";
// Far above the idle timeout of an upload, so that no other process is still writing such a file.
const MAX_STAGED_FILE_AGE_MS = DAY_MS;

/** Flushes a file's content, or a directory's entries, to the disk. */
async function syncPath(path: string, flags: "r" | "r+"): Promise<void> {
  const handle = await open(path, flags);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

class DirectoryStorage implements FileStorage {
  constructor(private readonly rootDirectory: string) {}

  async stageFile(content: AsyncIterable<Buffer>): Promise<StagedFile> {
    const stagedPath = join(this.rootDirectory, STAGING_DIRECTORY_NAME, randomUUID());
    const stagedFile: StagedFile = {
      commit: (key) => this.commitFile(stagedPath, key),
      discard: () => rm(stagedPath, { force: true }),
    };
    try {
      await writeFile(stagedPath, content);
    } catch (error) {
      await stagedFile.discard();
      throw error;
    }
    return stagedFile;
  }

  async openFile(key: string, range?: ByteRange): Promise<Readable> {
    try {
      const handle = await open(join(this.rootDirectory, key));
      return handle.createReadStream(range);
    } catch (error) {
      if (describeError(error).code !== "ENOENT") throw error;
      await this.assertMounted();
      throw new MissingFileError(key, { cause: error });
    }
  }

  async deleteFile(key: string): Promise<void> {
    await this.assertMounted();
    await rm(join(this.rootDirectory, key), { force: true });
  }

  async deleteDirectory(prefix: string): Promise<void> {
    await this.assertMounted();
    await rm(join(this.rootDirectory, prefix), { recursive: true, force: true });
  }

  deleteStaleStagedFiles(): Promise<void> {
    return deleteStaleFiles(join(this.rootDirectory, STAGING_DIRECTORY_NAME));
  }

  /** An unmounted volume leaves an empty directory, in which every file would appear to be deleted. */
  private assertMounted(): Promise<void> {
    return access(join(this.rootDirectory, STAGING_DIRECTORY_NAME));
  }

  private async commitFile(stagedPath: string, key: string): Promise<void> {
    const path = join(this.rootDirectory, key);
    await syncPath(stagedPath, "r+");
    await mkdir(dirname(path), { recursive: true });
    await rename(stagedPath, path);
    await this.syncAncestorDirectories(key);
  }

  /** A new directory entry survives a power cut only once the directory that holds it is flushed. */
  private async syncAncestorDirectories(key: string): Promise<void> {
    // On Windows, fsync of a directory fails with EPERM.
    if (process.platform === "win32") return;
    const segments = key.split("/");
    const directories = segments.map((_, index) => join(this.rootDirectory, ...segments.slice(0, index)));
    await Promise.all(directories.map((directory) => syncPath(directory, "r")));
  }
}

/** Deletes what a killed process left in the middle of an upload. */
async function deleteStaleFiles(stagingDirectory: string): Promise<void> {
  for (const fileName of await readdir(stagingDirectory)) {
    const path = join(stagingDirectory, fileName);
    // Another process can commit or discard the file after readdir.
    const stats = statSync(path, { throwIfNoEntry: false });
    if (stats && Date.now() - stats.mtimeMs > MAX_STAGED_FILE_AGE_MS) await rm(path, { force: true });
  }
}

/** Creates `mediaDirectory` if it is missing and checks that it is writable. */
export async function openDirectoryStorage(mediaDirectory: string): Promise<FileStorage> {
  const rootDirectory = resolve(mediaDirectory);
  const stagingDirectory = join(rootDirectory, STAGING_DIRECTORY_NAME);
  try {
    await mkdir(stagingDirectory, { recursive: true });
    await access(rootDirectory, constants.W_OK);
    await access(stagingDirectory, constants.W_OK);
    await deleteStaleFiles(stagingDirectory);
  } catch (error) {
    throw new CommandError(
      `Cannot write to ${rootDirectory} (${describeError(error).message}). ` +
        "Set MEDIA_DIRECTORY to a writable directory.",
      { cause: error },
    );
  }
  return new DirectoryStorage(rootDirectory);
}
