import { readFile, stat } from "node:fs/promises";
import { basename, resolve } from "node:path";
import { getSystemErrorMap } from "node:util";
import { MAX_IMPORT_BYTES, MAX_IMPORT_FILE_COUNT, MAX_IMPORT_TOTAL_BYTES } from "../imports/limits.ts";
import type { NamedFile } from "../imports/named-file.ts";
import { BYTES_PER_MEGABYTE } from "../units.ts";

export class InputFileError extends Error {
  readonly fileName: string;

  constructor(path: string, message: string) {
    super(message);
    this.fileName = basename(path);
  }
}

async function readInputFile(path: string): Promise<NamedFile> {
  try {
    const stats = await stat(path);
    if (!stats.isFile()) throw new InputFileError(path, `${path} is not a regular file`);
    if (stats.size > MAX_IMPORT_BYTES) {
      throw new InputFileError(path, `file exceeds the limit of ${MAX_IMPORT_BYTES / BYTES_PER_MEGABYTE} MB`);
    }
    return { name: basename(path), content: await readFile(path) };
  } catch (error) {
    if (!(error instanceof Error && "errno" in error)) throw error;
    const description = getSystemErrorMap().get(Number(error.errno))?.[1] ?? error.message;
    throw new InputFileError(path, `cannot read ${path}: ${description}`);
  }
}

/** Reads the files that a command's arguments name, within the limits of an upload. */
export async function readInputFiles(paths: string[]): Promise<NamedFile[]> {
  // npm runs a script in the package's directory, and sets INIT_CWD to the one that the user is in.
  const baseDirectory = process.env.INIT_CWD ?? process.cwd();
  const files: NamedFile[] = [];
  let totalBytes = 0;
  for (const path of paths) {
    if (files.length === MAX_IMPORT_FILE_COUNT) {
      throw new InputFileError(path, `file count exceeds the limit of ${MAX_IMPORT_FILE_COUNT}`);
    }
    const file = await readInputFile(resolve(baseDirectory, path));
    totalBytes += file.content.length;
    if (totalBytes > MAX_IMPORT_TOTAL_BYTES) {
      throw new InputFileError(
        path,
        `files together exceed the limit of ${MAX_IMPORT_TOTAL_BYTES / BYTES_PER_MEGABYTE} MB`,
      );
    }
    files.push(file);
  }
  return files;
}
