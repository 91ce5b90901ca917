import { existsSync } from "node:fs";
import { mkdir, rename, rm } from "node:fs/promises";
import { join } from "node:path";
import { describe, expect, onTestFinished } from "vitest";
import { assertMediaDirectoryPresent } from "../src/modules/attachments/media-directory-check.ts";
import { STORAGE_PROBE_INTERVAL_MS } from "../src/modules/health/service.ts";
import { STAGING_DIRECTORY_NAME } from "../src/storage/directory-storage.ts";
import { downloadFile, listStoredFileNames, PHOTO, test, uploadFile } from "./support/attachments.ts";
import { createExport, getExport } from "./support/exports.ts";
import { requestReport } from "./support/reports.ts";

const STORAGE_PROBLEM = {
  status: 503,
  headers: { "retry-after": "30" },
  body: { code: "storage_unavailable" },
};

/** Leaves an empty directory, and returns the function that mounts the volume again. */
async function unmountVolume(mediaDirectory: string): Promise<() => Promise<void>> {
  const detachedDirectory = `${mediaDirectory}-detached`;
  onTestFinished(() => rm(detachedDirectory, { recursive: true, force: true }));
  await rename(mediaDirectory, detachedDirectory);
  await mkdir(mediaDirectory);
  return () => rename(detachedDirectory, mediaDirectory);
}

describe("while the media volume is unmounted", () => {
  test("an upload gets 503 and stores nothing", async ({ member, photoResponse, mediaDirectory }) => {
    await unmountVolume(mediaDirectory);

    expect(await uploadFile(member, photoResponse.id, PHOTO)).toMatchObject(STORAGE_PROBLEM);
    expect(await listStoredFileNames(mediaDirectory)).toEqual([]);
  });

  test("a download gets 503", async ({ member, photoResponse, mediaDirectory }) => {
    await uploadFile(member, photoResponse.id, PHOTO).expect(201);
    await unmountVolume(mediaDirectory);

    expect(await downloadFile(member, photoResponse.id, PHOTO)).toMatchObject(STORAGE_PROBLEM);
  });

  test("a report with a photo gets 503", async ({ admin, photoResponse, mediaDirectory }) => {
    await uploadFile(admin, photoResponse.id, PHOTO).expect(201);
    await unmountVolume(mediaDirectory);

    expect(await requestReport(admin, photoResponse.id)).toMatchObject(STORAGE_PROBLEM);
  });

  test("an export is interrupted", async ({ admin, surveyId, runJobs, mediaDirectory }) => {
    const id = await createExport(admin, surveyId);
    await unmountVolume(mediaDirectory);

    await runJobs();

    expect(await getExport(admin, id)).toMatchObject({ status: "failed", failure: "interrupted" });
  });

  test("GET /health answers 503", async ({ anonymous, mediaDirectory }) => {
    await unmountVolume(mediaDirectory);

    expect(await anonymous.get("/health")).toMatchObject(STORAGE_PROBLEM);
  });

  test("the log names the cause once", async ({ member, photoResponse, mediaDirectory, logLines }) => {
    await unmountVolume(mediaDirectory);

    await uploadFile(member, photoResponse.id, PHOTO);
    await uploadFile(member, photoResponse.id, PHOTO);

    expect(logLines.filter((line) => line.includes("ENOENT"))).toHaveLength(1);
  });
});

describe("after the media volume is mounted again", () => {
  test("an upload succeeds", async ({ member, photoResponse, mediaDirectory }) => {
    const mountVolume = await unmountVolume(mediaDirectory);
    await uploadFile(member, photoResponse.id, PHOTO).expect(503);
    await mountVolume();

    expect((await uploadFile(member, photoResponse.id, PHOTO)).status).toBe(201);
  });

  test("GET /health answers 200", async ({ anonymous, mediaDirectory, clock }) => {
    const mountVolume = await unmountVolume(mediaDirectory);
    await anonymous.get("/health").expect(503);
    await mountVolume();
    clock.advanceTime(STORAGE_PROBE_INTERVAL_MS);

    expect((await anonymous.get("/health")).status).toBe(200);
  });
});

describe("the check at start", () => {
  test("accepts a missing directory while the database lists no file", async ({
    databaseUrl,
    pool: _pool,
    mediaDirectory,
  }) => {
    await expect(assertMediaDirectoryPresent(databaseUrl, mediaDirectory)).resolves.toBeUndefined();
  });

  describe("when the database lists a file", () => {
    test.beforeEach(async ({ member, photoResponse }) => {
      await uploadFile(member, photoResponse.id, PHOTO).expect(201);
    });

    test("refuses a missing directory and does not create it", async ({ databaseUrl, mediaDirectory }) => {
      await rm(mediaDirectory, { recursive: true });

      await expect(assertMediaDirectoryPresent(databaseUrl, mediaDirectory)).rejects.toThrow(
        "MEDIA_DIRECTORY",
      );
      expect(existsSync(mediaDirectory)).toBe(false);
    });

    test("refuses an empty directory", async ({ databaseUrl, mediaDirectory }) => {
      await unmountVolume(mediaDirectory);

      await expect(assertMediaDirectoryPresent(databaseUrl, mediaDirectory)).rejects.toThrow(
        "MEDIA_DIRECTORY",
      );
    });

    test("accepts a backup without the staging directory", async ({ databaseUrl, mediaDirectory }) => {
      await rm(join(mediaDirectory, STAGING_DIRECTORY_NAME), { recursive: true });

      await expect(assertMediaDirectoryPresent(databaseUrl, mediaDirectory)).resolves.toBeUndefined();
    });

    test("accepts the loss once the staging directory is created", async ({
      databaseUrl,
      mediaDirectory,
    }) => {
      await unmountVolume(mediaDirectory);
      await mkdir(join(mediaDirectory, STAGING_DIRECTORY_NAME));

      await expect(assertMediaDirectoryPresent(databaseUrl, mediaDirectory)).resolves.toBeUndefined();
    });
  });
});
