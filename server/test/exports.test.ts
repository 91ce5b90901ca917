import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { describe, expect } from "vitest";
import { exportJobs } from "../src/db/schema/exports.ts";
import { listStoredFileNames } from "./support/attachments.ts";
import {
  createExport,
  downloadExport,
  finishExport,
  getExport,
  readCsv,
  runExport,
  sendExport,
} from "./support/exports.ts";
import { buildDefinition } from "./support/factories.ts";
import { DAY_MS, MINUTE_MS, START_TIME } from "./support/fake-clock.ts";
import { test as baseTest } from "./support/fixtures.ts";
import {
  countByStatus,
  createDraftSurvey,
  createPublishedSurvey,
  createResponse,
  runInParallel,
} from "./support/requests.ts";

const test = baseTest.extend<{ surveyId: string; abandonedExportId: string }>({
  surveyId: async ({ admin }, provide) => {
    const surveyId = await createPublishedSurvey(admin);
    await createResponse(admin, surveyId, { answers: { species: "oak" } });
    await createResponse(admin, surveyId, { answers: { species: "elm" } });
    await provide(surveyId);
  },
  // As a server leaves it when it is killed during the export.
  abandonedExportId: async ({ admin, surveyId, database, clock }, provide) => {
    const id = await createExport(admin, surveyId);
    await database
      .update(exportJobs)
      .set({ status: "running", heartbeatAt: clock.getCurrentTime() })
      .where(eq(exportJobs.id, id));
    await provide(id);
  },
});

describe("POST /surveys/:id/exports", () => {
  test("queues an export that expires after 7 days", async ({ admin, surveyId }) => {
    const { body } = await sendExport(admin, surveyId).expect(202);

    expect(body).toMatchObject({
      status: "pending",
      format: "csv",
      responseCount: null,
      fileName: null,
      createdByName: "Admin",
      createdAt: START_TIME,
      expiresAt: "2026-03-09T12:00:00.000Z",
    });
  });

  test.for([
    { options: { format: "pdf" }, code: "invalid_request" },
    { options: { format: "report", templateId: randomUUID() }, code: "invalid_request" },
    {
      options: { filter: { answers: [{ questionName: "height", operator: "is_answered" }] } },
      code: "invalid_request",
    },
    { options: { format: "shapefile", wkid: 999_999 }, code: "unknown_projection" },
  ])("refuses $options with $code", async ({ options, code }, { admin, surveyId }) => {
    const { body } = await sendExport(admin, surveyId, options).expect(422);

    expect(body.code).toBe(code);
  });

  test("refuses an unpublished survey", async ({ admin }) => {
    const { body } = await sendExport(admin, await createDraftSurvey(admin)).expect(409);

    expect(body.code).toBe("survey_version_unknown");
  });

  test("queues at most 10 of an organization's parallel requests", async ({ admin, surveyId }) => {
    const replies = await runInParallel(13, () => sendExport(admin, surveyId));

    expect(countByStatus(replies)).toEqual({ 202: 10, 429: 3 });
  });

  test("accepts another organization's export when one's queue is full", async ({
    admin,
    otherOrgAdmin,
    surveyId,
  }) => {
    await runInParallel(10, () => createExport(admin, surveyId));

    const reply = await sendExport(otherOrgAdmin, await createPublishedSurvey(otherOrgAdmin));

    expect(reply.status).toBe(202);
  });
});

describe("a completed export", () => {
  test("has and counts only the responses that match its filter", async ({ admin, runJobs, surveyId }) => {
    const result = await runExport(admin, runJobs, surveyId, { filter: { search: "elm" } });

    expect(readCsv(result.content)).toMatchObject([{ species: "elm" }]);
    expect(result).toMatchObject({ responseCount: 1, processedCount: 1, sizeBytes: result.content.length });
  });

  test("downloads under a safe name in its title's script", async ({ admin, runJobs }) => {
    const definition = buildDefinition({ title: '../"أشجار"\r\n🌳' });
    const { id } = await runExport(admin, runJobs, await createPublishedSurvey(admin, { definition }));

    const { headers } = await downloadExport(admin, id).expect(200);

    expect(headers["content-type"]).toBe("text/csv; charset=utf-8");
    expect(headers["content-disposition"]).toMatch(/^attachment; /);
    expect(headers["content-disposition"]).toContain(encodeURIComponent("أشجار 🌳 2026-03-02.csv"));
  });

  test("reports a size above 4 GB exactly", async ({ admin, database, surveyId }) => {
    const id = await createExport(admin, surveyId);
    await database.update(exportJobs).set({ sizeBytes: 5_000_000_001 });

    expect((await getExport(admin, id)).sizeBytes).toBe(5_000_000_001);
  });

  test("is deleted with its file", async ({ admin, runJobs, surveyId, mediaDirectory }) => {
    const { id } = await runExport(admin, runJobs, surveyId);

    await admin.delete(`/exports/${id}`).expect(204);

    await downloadExport(admin, id).expect(404);
    expect(await listStoredFileNames(mediaDirectory)).toEqual([]);
  });
});

describe("GET /surveys/:id/exports", () => {
  test("lists the survey's exports newest first", async ({ admin, surveyId, clock }) => {
    const olderId = await createExport(admin, surveyId);
    clock.advanceTime(MINUTE_MS);
    const newerId = await createExport(admin, surveyId);
    await createExport(admin, await createPublishedSurvey(admin));

    const { body } = await admin.get(`/surveys/${surveyId}/exports`).expect(200);

    expect(body.items).toMatchObject([{ id: newerId }, { id: olderId }]);
  });

  test("lists no data export among the reports", async ({ admin, surveyId }) => {
    await createExport(admin, surveyId);

    const { body } = await admin.get(`/surveys/${surveyId}/exports?kind=report`).expect(200);

    expect(body.items).toEqual([]);
  });

  test("omits an expired export", async ({ admin, surveyId, clock }) => {
    await createExport(admin, surveyId);
    clock.advanceTime(7 * DAY_MS);

    const { body } = await admin.get(`/surveys/${surveyId}/exports`).expect(200);

    expect(body.items).toEqual([]);
  });
});

describe("a pending export", () => {
  test("never runs once it is cancelled", async ({ admin, runJobs, surveyId, mediaDirectory }) => {
    await admin.delete(`/exports/${await createExport(admin, surveyId)}`).expect(204);

    await runJobs();

    expect(await listStoredFileNames(mediaDirectory)).toEqual([]);
  });

  test("is hidden while its survey is deleted", async ({ admin, surveyId }) => {
    const id = await createExport(admin, surveyId);

    await admin.delete(`/surveys/${surveyId}`).expect(204);

    expect((await admin.get(`/exports/${id}`)).status).toBe(404);
  });

  test("fails if its survey is deleted when it starts", async ({ admin, runJobs, surveyId }) => {
    const id = await createExport(admin, surveyId);
    await admin.delete(`/surveys/${surveyId}`).expect(204);

    await runJobs();

    await admin.post(`/surveys/${surveyId}/restore`).expect(204);
    expect(await getExport(admin, id)).toMatchObject({ status: "failed", failure: "source_deleted" });
  });
});

describe("an export whose server was killed", () => {
  test("is still running 1 minute after its last heartbeat", async ({ admin, abandonedExportId, clock }) => {
    clock.advanceTime(MINUTE_MS);

    expect((await getExport(admin, abandonedExportId)).status).toBe("running");
  });

  test("has failed once its last heartbeat is over 1 minute old", async ({
    admin,
    abandonedExportId,
    clock,
  }) => {
    clock.advanceTime(MINUTE_MS + 1);

    expect(await getExport(admin, abandonedExportId)).toMatchObject({
      status: "failed",
      failure: "interrupted",
    });
  });

  test("is replaced by a retry", async ({ admin, runJobs, abandonedExportId, clock }) => {
    clock.advanceTime(2 * MINUTE_MS);

    const { body: retry } = await admin.post(`/exports/${abandonedExportId}/retry`).expect(202);

    expect(readCsv((await finishExport(admin, runJobs, retry.id)).content)).toHaveLength(2);
    await admin.get(`/exports/${abandonedExportId}`).expect(404);
  });
});
