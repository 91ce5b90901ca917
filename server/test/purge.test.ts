import { readdir } from "node:fs/promises";
import { Readable } from "node:stream";
import { sql } from "drizzle-orm";
import type { Pool } from "pg";
import { describe, expect, vi } from "vitest";
import { responses } from "../src/db/schema/responses.ts";
import { surveys } from "../src/db/schema/surveys.ts";
import { getAttachmentStorageKey } from "../src/modules/attachments/storage-keys.ts";
import { PURGE_BATCH_SIZE } from "../src/modules/cleanup/purge-queries.ts";
import type { ResponseSubmission } from "../src/modules/responses/schemas.ts";
import { STAGING_DIRECTORY_NAME } from "../src/storage/directory-storage.ts";
import {
  declareFiles,
  downloadFile,
  listStoredFileNames,
  PHOTO,
  test as baseTest,
  uploadFile,
} from "./support/attachments.ts";
import { runCleanup } from "./support/cleanup.ts";
import { countBlockedQueries } from "./support/databases.ts";
import { createExport } from "./support/exports.ts";
import { buildEdit } from "./support/factories.ts";
import { DAY_MS } from "./support/fake-clock.ts";
import { createFeed } from "./support/feeds.ts";
import type { Client } from "./support/fixtures.ts";
import { ID_TAKEN_REPLY, NOT_FOUND_REPLY } from "./support/replies.ts";
import { createTemplate } from "./support/reports.ts";
import {
  createGroup,
  createPublishedSurvey,
  createResponse,
  deleteResponse,
  sendSubmission,
  setSharing,
} from "./support/requests.ts";
import { copyResponse } from "./support/responses.ts";
import { createWebhook, Receiver } from "./support/webhooks.ts";

const RESTORE_PERIOD_MS = 30 * DAY_MS;

async function deleteSurvey(admin: Client, surveyId: string): Promise<void> {
  await admin.delete(`/surveys/${surveyId}`).expect(204);
}

/** The tables that have a row with `text` in any column. */
async function listTablesContaining(pool: Pool, text: string): Promise<string[]> {
  const { rows } = await pool.query("select tablename from pg_tables where schemaname = 'public' order by 1");
  const tableNames: string[] = [];
  for (const { tablename } of rows) {
    const { rowCount } = await pool.query(`select from ${tablename} as t where strpos(t::text, $1) > 0`, [
      text,
    ]);
    if (rowCount) tableNames.push(tablename);
  }
  return tableNames;
}

const test = baseTest.extend<{ storedResponse: ResponseSubmission }>({
  /** `photoResponse`, with its file. */
  storedResponse: async ({ member, photoResponse }, provide) => {
    await uploadFile(member, photoResponse.id, PHOTO).expect(201);
    await provide(photoResponse);
  },
});

describe.for([
  {
    tableName: "responses",
    deleteTarget: deleteResponse,
    restoreTarget: async (admin: Client, surveyId: string, responseId: string): Promise<boolean> => {
      const reply = await admin
        .post(`/surveys/${surveyId}/responses/restore`)
        .send({ responseIds: [responseId] })
        .expect(200);
      return reply.body.changedCount === 1;
    },
  },
  {
    tableName: "surveys",
    deleteTarget: deleteSurvey,
    restoreTarget: async (admin: Client, surveyId: string): Promise<boolean> =>
      (await admin.post(`/surveys/${surveyId}/restore`)).status !== 404,
  },
])("a deleted row of $tableName", ({ tableName, deleteTarget, restoreTarget }) => {
  const deletionTest = test.extend<{ responseId: string }>({
    responseId: async ({ admin, surveyId, storedResponse, clock }, provide) => {
      await deleteTarget(admin, surveyId, storedResponse.id);
      clock.advanceTime(RESTORE_PERIOD_MS);
      await provide(storedResponse.id);
    },
  });

  deletionTest(
    "is restored with its file 1 ms before 30 days",
    async ({ admin, surveyId, responseId, clock, dependencies }) => {
      clock.advanceTime(-1);

      await runCleanup(dependencies);

      expect(await restoreTarget(admin, surveyId, responseId)).toBe(true);
      expect((await downloadFile(admin, responseId, PHOTO)).body).toEqual(PHOTO.content);
    },
  );

  deletionTest(
    "loses its file and the file's rows at 30 days",
    async ({ responseId, dependencies, mediaDirectory, pool }) => {
      await runCleanup(dependencies);

      expect(await listStoredFileNames(mediaDirectory)).toEqual([]);
      expect(await listTablesContaining(pool, `${responseId}/${PHOTO.id}`)).toEqual([]);
    },
  );

  deletionTest(
    "keeps its file if a parallel restore commits first",
    async ({ admin, responseId, database, pool, dependencies }) => {
      const { completion } = await database.transaction(async (transaction) => {
        await transaction.execute(sql`update ${sql.identifier(tableName)} set deleted_at = null`);
        const completion = runCleanup(dependencies);
        await expect.poll(() => countBlockedQueries(pool), { timeout: 20_000 }).toBe(1);
        return { completion };
      });
      await completion;

      expect((await downloadFile(admin, responseId, PHOTO)).body).toEqual(PHOTO.content);
    },
  );

  deletionTest(
    "is not restored during its purge by a server whose clock is behind",
    async ({ admin, surveyId, responseId, clock, dependencies }) => {
      vi.spyOn(dependencies.storage, "deleteDirectory").mockRejectedValue(new Error("EIO"));
      await runCleanup(dependencies);
      clock.advanceTime(-DAY_MS);

      expect(await restoreTarget(admin, surveyId, responseId)).toBe(false);
    },
  );

  deletionTest(
    "is purged by the run after a storage outage",
    async ({ responseId, dependencies, mediaDirectory, pool }) => {
      const outage = vi.spyOn(dependencies.storage, "deleteDirectory").mockRejectedValue(new Error("EIO"));
      await runCleanup(dependencies);
      outage.mockRestore();

      await runCleanup(dependencies);

      expect(await listStoredFileNames(mediaDirectory)).toEqual([]);
      expect(await listTablesContaining(pool, `${responseId}/${PHOTO.id}`)).toEqual([]);
    },
  );

  deletionTest("is purged in several batches", async ({ responseId, database, dependencies }) => {
    await copyResponse(database, responseId, PURGE_BATCH_SIZE + 1);

    await runCleanup(dependencies);

    expect(await database.$count(responses, sql`answers <> '{}'`)).toBe(0);
  });
});

describe("purging a response", () => {
  test("leaves its id in no other table, and no content", async ({
    admin,
    clock,
    database,
    dependencies,
    pool,
  }) => {
    const surveyId = await createPublishedSurvey(admin);
    await createWebhook(admin, surveyId, { url: (await Receiver.start()).url });
    const geometry = { lat: 48.42, lon: -123.37, accuracyM: 4, source: "gps" } as const;
    const original = await createResponse(admin, surveyId, { geometry, deviceId: "phone" });
    await sendSubmission(admin, surveyId, buildEdit(original)).expect(201);
    await deleteResponse(admin, surveyId, original.id);
    clock.advanceTime(RESTORE_PERIOD_MS);

    await runCleanup(dependencies);

    expect(await listTablesContaining(pool, original.id)).toEqual(["responses"]);
    expect(await database.select().from(responses)).toEqual([
      expect.objectContaining({ answers: {}, geometry: null, latitude: null, deviceId: null }),
    ]);
  });

  test("keeps another response of the survey, with its file", async ({
    admin,
    surveyId,
    storedResponse,
    clock,
    dependencies,
  }) => {
    const deletedResponse = await createResponse(admin, surveyId, declareFiles(PHOTO));
    await deleteResponse(admin, surveyId, deletedResponse.id);
    clock.advanceTime(RESTORE_PERIOD_MS);

    await runCleanup(dependencies);

    expect((await admin.get(`/responses/${storedResponse.id}`)).body.answers).toEqual(storedResponse.answers);
    expect((await downloadFile(admin, storedResponse.id, PHOTO)).body).toEqual(PHOTO.content);
  });

  test("deletes a file that only a replaced revision declares", async ({
    admin,
    surveyId,
    storedResponse,
    clock,
    dependencies,
    mediaDirectory,
  }) => {
    await sendSubmission(admin, surveyId, buildEdit(storedResponse, declareFiles())).expect(201);
    await deleteResponse(admin, surveyId, storedResponse.id);
    clock.advanceTime(RESTORE_PERIOD_MS);

    await runCleanup(dependencies);

    expect(await listStoredFileNames(mediaDirectory)).toEqual([]);
  });

  test("deletes a file that a killed upload stored without a row", async ({
    admin,
    surveyId,
    photoResponse,
    clock,
    dependencies,
    mediaDirectory,
  }) => {
    const stagedFile = await dependencies.storage.stageFile(Readable.from([PHOTO.content]));
    await stagedFile.commit(getAttachmentStorageKey(surveyId, photoResponse.id, PHOTO.id));
    await deleteResponse(admin, surveyId, photoResponse.id);
    clock.advanceTime(RESTORE_PERIOD_MS);

    await runCleanup(dependencies);

    expect(await listStoredFileNames(mediaDirectory)).toEqual([]);
  });

  test("during an upload refuses the upload and leaves no file", async ({
    admin,
    member,
    surveyId,
    photoResponse,
    clock,
    dependencies,
    mediaDirectory,
  }) => {
    await deleteResponse(admin, surveyId, photoResponse.id);
    clock.advanceTime(RESTORE_PERIOD_MS);
    const { storage } = dependencies;
    const stageFile = storage.stageFile.bind(storage);
    vi.spyOn(storage, "stageFile").mockImplementation(async (content) => {
      await runCleanup(dependencies);
      return stageFile(content);
    });

    const reply = await uploadFile(member, photoResponse.id, PHOTO);

    expect(reply).toMatchObject(ID_TAKEN_REPLY);
    expect(await listStoredFileNames(mediaDirectory)).toEqual([]);
  });
});

describe("a purged response", () => {
  const purgeTest = test.extend<{ purgedResponse: ResponseSubmission }>({
    purgedResponse: async ({ admin, surveyId, photoResponse, clock, dependencies }, provide) => {
      await deleteResponse(admin, surveyId, photoResponse.id);
      clock.advanceTime(RESTORE_PERIOD_MS);
      await runCleanup(dependencies);
      await provide(photoResponse);
    },
  });

  purgeTest.for(["", "/history"])(
    "gives 404 at /responses/:id%s",
    async (suffix, { admin, purgedResponse }) => {
      expect(await admin.get(`/responses/${purgedResponse.id}${suffix}`)).toMatchObject(NOT_FOUND_REPLY);
    },
  );

  purgeTest("is not listed among the deleted responses", async ({ admin, surveyId, purgedResponse }) => {
    const filter = { isDeleted: true };

    const reply = await admin
      .post(`/surveys/${surveyId}/response-rows`)
      .send({ filter, columnNames: [], limit: 10 })
      .expect(200);

    expect(reply.text).not.toContain(purgedResponse.id);
  });

  purgeTest(
    "acknowledges a replay, asks for no file and stays deleted",
    async ({ member, surveyId, purgedResponse }) => {
      const reply = await sendSubmission(member, surveyId, purgedResponse);

      expect(reply).toMatchObject({ status: 200, body: { missingAttachmentIds: [] } });
      expect((await member.get(`/surveys/${surveyId}/responses`)).body.items).toEqual([]);
    },
  );

  purgeTest("refuses an edit", async ({ member, purgedResponse }) => {
    const edit = buildEdit(purgedResponse, declareFiles());

    expect(await member.put(`/responses/${purgedResponse.id}`).send(edit)).toMatchObject(ID_TAKEN_REPLY);
  });

  purgeTest("refuses a file", async ({ member, purgedResponse }) => {
    expect(await uploadFile(member, purgedResponse.id, PHOTO)).toMatchObject(ID_TAKEN_REPLY);
  });
});

describe("purging a survey", () => {
  test("leaves its id in no table, and no directory", async ({
    admin,
    member,
    surveyId,
    storedResponse,
    clock,
    dependencies,
    pool,
    mediaDirectory,
  }) => {
    await createWebhook(admin, surveyId, { url: (await Receiver.start()).url });
    await sendSubmission(admin, surveyId, buildEdit(storedResponse, declareFiles(PHOTO))).expect(201);
    await setSharing(admin, surveyId, {
      userIds: [member.user.id],
      groupIds: [await createGroup(admin)],
    }).expect(200);
    await Promise.all([
      createFeed(admin, surveyId),
      createTemplate(admin, surveyId),
      createExport(admin, surveyId),
    ]);
    await deleteSurvey(admin, surveyId);
    clock.advanceTime(RESTORE_PERIOD_MS);

    await runCleanup(dependencies);

    expect(await listTablesContaining(pool, surveyId)).toEqual([]);
    expect(await listTablesContaining(pool, storedResponse.id)).toEqual([]);
    expect(await readdir(mediaDirectory)).toEqual([STAGING_DIRECTORY_NAME]);
  });

  test.for(["admin", "otherOrgAdmin"] as const)(
    "of %s keeps another survey's response and file",
    async (ownerName, { admin, otherOrgAdmin, storedResponse, clock, dependencies }) => {
      const owner = { admin, otherOrgAdmin }[ownerName];
      const deletedSurveyId = await createPublishedSurvey(owner);
      await createResponse(owner, deletedSurveyId);
      await deleteSurvey(owner, deletedSurveyId);
      clock.advanceTime(RESTORE_PERIOD_MS);

      await runCleanup(dependencies);

      expect((await downloadFile(admin, storedResponse.id, PHOTO)).body).toEqual(PHOTO.content);
    },
  );

  test("keeps its row while an export's file cannot be deleted", async ({
    admin,
    surveyId,
    clock,
    database,
    dependencies,
  }) => {
    await createExport(admin, surveyId);
    await deleteSurvey(admin, surveyId);
    clock.advanceTime(RESTORE_PERIOD_MS);
    vi.spyOn(dependencies.storage, "deleteFile").mockRejectedValue(new Error("EIO"));

    await runCleanup(dependencies);

    expect(await database.select().from(surveys)).toMatchObject([{ id: surveyId, isPurging: true }]);
  });

  test("stops at a shutdown and keeps the row of each file that remains", async ({
    admin,
    surveyId,
    clock,
    database,
    dependencies,
  }) => {
    await createResponse(admin, surveyId, declareFiles(PHOTO));
    clock.advanceTime(1);
    const laterResponse = await createResponse(admin, surveyId, declareFiles(PHOTO));
    await deleteSurvey(admin, surveyId);
    clock.advanceTime(RESTORE_PERIOD_MS);
    const shutdownController = new AbortController();
    vi.spyOn(dependencies.storage, "deleteDirectory").mockImplementation(async () =>
      shutdownController.abort(),
    );

    await runCleanup(dependencies, shutdownController.signal);

    expect(await database.select().from(responses)).toMatchObject([{ id: laterResponse.id }]);
  });
});

describe("a purged survey", () => {
  const purgeTest = test.extend<{ purgedResponse: ResponseSubmission }>({
    purgedResponse: async ({ admin, surveyId, photoResponse, clock, dependencies }, provide) => {
      await deleteSurvey(admin, surveyId);
      clock.advanceTime(RESTORE_PERIOD_MS);
      await runCleanup(dependencies);
      await provide(photoResponse);
    },
  });

  purgeTest("refuses a replay", async ({ member, surveyId, purgedResponse }) => {
    expect(await sendSubmission(member, surveyId, purgedResponse)).toMatchObject(NOT_FOUND_REPLY);
  });

  purgeTest("refuses an edit", async ({ member, purgedResponse }) => {
    expect(await member.put(`/responses/${purgedResponse.id}`).send(buildEdit(purgedResponse))).toMatchObject(
      NOT_FOUND_REPLY,
    );
  });

  purgeTest("refuses a file", async ({ member, purgedResponse }) => {
    expect(await uploadFile(member, purgedResponse.id, PHOTO)).toMatchObject(NOT_FOUND_REPLY);
  });
});
