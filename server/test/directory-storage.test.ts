import { mkdir, readdir, rm, utimes, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { describe, expect, onTestFinished } from "vitest";
import { generateTemporaryMediaDirectory } from "../dev/media-directory.ts";
import { openDirectoryStorage, STAGING_DIRECTORY_NAME } from "../src/storage/directory-storage.ts";
import { listStoredFileNames } from "./support/attachments.ts";
import { DAY_MS } from "./support/fake-clock.ts";
import { test } from "./support/fixtures.ts";
import { defineStorageContract } from "./support/storage-contract.ts";

describe("FileStorage contract", () => {
  defineStorageContract(async () => {
    const mediaDirectory = generateTemporaryMediaDirectory();
    const deleteMediaDirectory = () => rm(mediaDirectory, { recursive: true, force: true });
    onTestFinished(deleteMediaDirectory);
    return {
      storage: await openDirectoryStorage(mediaDirectory),
      listFileNames: () => listStoredFileNames(mediaDirectory),
      disconnect: deleteMediaDirectory,
    };
  });
});

test("deletes only the staged files older than a day when it opens", async ({ mediaDirectory }) => {
  const stagingDirectory = join(mediaDirectory, STAGING_DIRECTORY_NAME);
  const staleTime = new Date(Date.now() - 2 * DAY_MS);
  await mkdir(stagingDirectory, { recursive: true });
  await writeFile(join(stagingDirectory, "recent"), "");
  await writeFile(join(stagingDirectory, "stale"), "");
  await utimes(join(stagingDirectory, "stale"), staleTime, staleTime);

  await openDirectoryStorage(mediaDirectory);

  expect(await readdir(stagingDirectory)).toEqual(["recent"]);
});
