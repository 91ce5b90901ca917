import { once } from "node:events";
import { connect, type Socket } from "node:net";
import { text as readText } from "node:stream/consumers";
import { finished } from "node:stream/promises";
import { describe, expect, onTestFinished, vi } from "vitest";
import { createServices } from "../src/services.ts";
import { declareFiles, PHOTO, uploadFile } from "./support/attachments.ts";
import {
  COMPLETE_SUBMISSION,
  createEdgeCaseSurvey,
  EDGE_CASE_DEFINITION,
  EDGE_CASE_FILES,
  EDGE_CASE_SCALAR_ANSWERS,
  UNLOCATED_SUBMISSION,
} from "./support/edge-case-survey.ts";
import { readCsv } from "./support/exports.ts";
import { buildEdit } from "./support/factories.ts";
import { createFeed } from "./support/feeds.ts";
import { test as baseTest } from "./support/fixtures.ts";
import { createPublishedSurvey, createResponse, deleteResponse, sendSubmission } from "./support/requests.ts";
import { copyResponse } from "./support/responses.ts";

// 60 MB of CSV, far more than the sockets' buffers hold.
const LARGE_RESPONSE_COUNT = 3_000;
const LARGE_ANSWER = "x".repeat(20_000);
const POLLING_OPTIONS = { timeout: 30_000 };

interface Fixtures {
  surveyId: string;
  feedPath: string;
  largeCsvPath: string;
}

const test = baseTest.extend<Fixtures>({
  surveyId: async ({ admin }, provide) => provide(await createEdgeCaseSurvey(admin)),
  feedPath: async ({ admin, surveyId }, provide) => provide((await createFeed(admin, surveyId)).path),
  largeCsvPath: async ({ admin, database }, provide) => {
    const surveyId = await createPublishedSurvey(admin);
    const { id } = await createResponse(admin, surveyId, { answers: { species: LARGE_ANSWER } });
    await copyResponse(database, id, LARGE_RESPONSE_COUNT - 1);
    await provide(`${(await createFeed(admin, surveyId)).path}/tables/responses.csv`);
  },
});

/** Resolves when the reply has started, and leaves it unread. In HTTP/1.0 only a reset can signal a failure. */
async function startDownload(baseUrl: string, path: string): Promise<Socket> {
  const { hostname, port } = new URL(baseUrl);
  const socket = connect(Number(port), hostname);
  onTestFinished(() => void socket.destroy());
  socket.write(`GET ${path} HTTP/1.0\r\n\r\n`);
  await once(socket, "readable");
  return socket;
}

describe("CSV", () => {
  test("has every answer as submitted, with a formula neutralised", async ({ anonymous, feedPath }) => {
    const expectedCells = Object.entries(EDGE_CASE_SCALAR_ANSWERS).map(([name, value]) => [
      name,
      String(value),
    ]);

    const { text } = await anonymous.get(`${feedPath}/tables/responses.csv`).expect(200);

    expect(readCsv(text)).toMatchObject([
      { ...Object.fromEntries(expectedCells), formula: "'=1+1" },
      { response_id: UNLOCATED_SUBMISSION.id, response_lat: "" },
    ]);
  });

  test("declares UTF-8 in its media type and with a byte order mark", async ({ anonymous, feedPath }) => {
    const reply = await anonymous.get(`${feedPath}/tables/responses.csv`);

    expect(reply.get("Content-Type")).toBe("text/csv; charset=utf-8");
    expect(reply.text).toMatch(/^\ufeffresponse_id,/);
  });

  test("has a repeat's rows with their response's id", async ({ anonymous, feedPath }) => {
    const { text } = await anonymous.get(`${feedPath}/tables/stems.csv`).expect(200);

    expect(readCsv(text)).toMatchObject([
      { response_id: COMPLETE_SUBMISSION.id, girth: "1.25" },
      { response_id: COMPLETE_SUBMISSION.id, girth: "3" },
    ]);
  });

  test("has each response of several batches once", async ({ anonymous, largeCsvPath }) => {
    const { text } = await anonymous.get(largeCsvPath).expect(200);

    const records = text.trimEnd().split("\r\n").slice(1);
    expect(records).toHaveLength(LARGE_RESPONSE_COUNT);
    expect(new Set(records.map((record) => record.split(",")[0])).size).toBe(LARGE_RESPONSE_COUNT);
  });

  test("holds no connection for a client that has stopped reading", async ({
    admin,
    pool,
    logLines,
    largeCsvPath,
  }) => {
    await startDownload(admin.baseUrl, largeCsvPath);

    await vi.waitUntil(() => pool.idleCount === pool.totalCount, POLLING_OPTIONS);

    expect(logLines.join("")).not.toContain("responses.csv");
  });

  test("resets the connection and logs the cause when a later query fails", async ({
    admin,
    pool,
    logLines,
    largeCsvPath,
  }) => {
    const socket = await startDownload(admin.baseUrl, largeCsvPath);

    const [streamResult] = await Promise.allSettled([finished(socket.resume()), pool.end()]);

    expect(streamResult).toMatchObject({ status: "rejected", reason: { code: "ECONNRESET" } });
    await expect.poll(() => logLines.join(""), POLLING_OPTIONS).toContain("request failed");
  });

  test("fails if a response moves to a version that was published meanwhile", async ({
    admin,
    dependencies,
  }) => {
    const surveyId = await createPublishedSurvey(admin);
    const original = await createResponse(admin, surveyId);
    const { feedKeyService, feedService } = createServices(dependencies);
    const feed = await feedKeyService.openFeed((await createFeed(admin, surveyId)).secret);
    await admin.post(`/surveys/${surveyId}/versions`).expect(201);
    await sendSubmission(admin, surveyId, buildEdit(original, { surveyVersion: 2 })).expect(201);

    const download = readText(feedService.streamCsv(feed, feed.dataset.rootTable));

    await expect(download).rejects.toThrow("moved to a new version");
  });
});

describe("attachments", () => {
  const PHOTO_PATH = `attachments/${COMPLETE_SUBMISSION.id}/${EDGE_CASE_FILES[0].id}.jpg`;

  test("serves a file at the path in its cell", async ({ anonymous, feedPath }) => {
    const { body: feature } = await anonymous.get(
      `${feedPath}/collections/responses/items/${COMPLETE_SUBMISSION.id}`,
    );

    const { body } = await anonymous.get(`${feedPath}/${feature.properties.photo}`).expect(200);

    expect(body).toEqual(EDGE_CASE_FILES[0].content);
  });

  test("refuses a file under another survey's key", async ({ admin, anonymous, feedPath }) => {
    const otherFeed = await createFeed(admin, await createPublishedSurvey(admin));

    const replies = await Promise.all(
      [feedPath, otherFeed.path].map((path) => anonymous.get(`${path}/${PHOTO_PATH}`)),
    );

    expect(replies.map(({ status }) => status)).toEqual([200, 404]);
  });

  test("refuses a deleted response's file", async ({ admin, anonymous, surveyId, feedPath }) => {
    await deleteResponse(admin, surveyId, COMPLETE_SUBMISSION.id);

    expect((await anonymous.get(`${feedPath}/${PHOTO_PATH}`)).status).toBe(404);
  });

  test("refuses a file that an edit removed", async ({ admin, anonymous }) => {
    const surveyId = await createPublishedSurvey(admin, { definition: EDGE_CASE_DEFINITION });
    const response = await createResponse(admin, surveyId, declareFiles(PHOTO));
    await uploadFile(admin, response.id, PHOTO).expect(201);
    await admin
      .put(`/responses/${response.id}`)
      .send(buildEdit(response, { answers: {}, attachments: [] }))
      .expect(201);
    const { path } = await createFeed(admin, surveyId);

    expect((await anonymous.get(`${path}/attachments/${response.id}/${PHOTO.id}.jpg`)).status).toBe(404);
  });
});
