import { join } from "node:path";
import sharp from "sharp";
import supertest, { type Agent } from "supertest";
import { describe, expect, onTestFinished } from "vitest";
import type { ServerProcess } from "../../dev/processes.ts";
import {
  buildFile,
  declareFiles,
  downloadFile,
  listStoredFileNames,
  PHOTO,
  uploadFile,
} from "../support/attachments.ts";
import { createExport, downloadExport, getExport, readZip } from "../support/exports.ts";
import { buildDefinition, buildEdit, buildQuestion, buildSubmission } from "../support/factories.ts";
import { createFeed } from "../support/feeds.ts";
import type { Client } from "../support/fixtures.ts";
import { createImage } from "../support/map-sources.ts";
import { buildFileContent, JPEG_HEADER } from "../support/media-files.ts";
import { downloadReport } from "../support/reports.ts";
import {
  countByStatus,
  createResponse,
  deleteResponse,
  publishVersion,
  runInParallel,
  sendSubmission,
} from "../support/requests.ts";
import { sendLogin } from "../support/sessions.ts";
import { test } from "../support/two-servers.ts";
import {
  buildAddressCsv,
  createLayer,
  createWebMap,
  GEOJSON_SOURCE,
  locatePosition,
  measureMarkerError,
  requestTile,
  TOWN_POSITION,
  uploadAddresses,
  uploadFeatures,
} from "../support/web-maps.ts";
import { createWebhook, listDeliveries, Receiver } from "../support/webhooks.ts";

const POLL_OPTIONS = { timeout: 120_000, interval: 200 };
const MAX_LOGIN_FAILURE_COUNT = 10;
// More than one dispatcher leases at once, so that both servers have deliveries to take.
const EVENT_COUNT = 20;

/** A suspended process takes no job. Returns the function that resumes it. */
function suspendProcess({ pid }: ServerProcess): () => void {
  const resumeProcess = (): void => void process.kill(pid, "SIGCONT");
  process.kill(pid, "SIGSTOP");
  onTestFinished(resumeProcess);
  return resumeProcess;
}

async function waitForExport(client: Client, exportId: string): Promise<void> {
  await expect
    .poll(async () => (await getExport(client, exportId)).status, POLL_OPTIONS)
    .toMatch(/completed|failed/);
}

async function waitForDeliveries(client: Client, webhookId: string): Promise<void> {
  const listStatuses = async () => (await listDeliveries(client, webhookId)).map(({ status }) => status);
  await expect.poll(listStatuses, POLL_OPTIONS).not.toContain("pending");
}

async function readFeedSpecies(client: Agent, feedPath: string, query: object = {}): Promise<string[]> {
  const { body: page } = await client.get(`${feedPath}/collections/responses/items`).query(query).expect(200);
  return page.features.map(({ properties }) => properties.species);
}

describe("sign-in", () => {
  test("a token from one server works on the other", async ({ firstClient, secondClient }) => {
    const reply = await secondClient.get("/users");

    expect(reply.status).toBe(200);
    expect(reply.text).toContain(firstClient.user.email);
  });

  test("signing out on one server ends the token on both", async ({ firstClient, secondClient }) => {
    await firstClient.get("/users").expect(200);

    await secondClient.post("/auth/logout").expect(204);

    const replies = await Promise.all([firstClient.get("/users"), secondClient.get("/users")]);
    expect(countByStatus(replies)).toEqual({ 401: 2 });
  });

  test("failed logins on both servers count towards one limit", async ({ firstClient, secondClient }) => {
    const callers = [firstClient, secondClient].map(({ baseUrl }) => supertest.agent(baseUrl));
    const { email } = firstClient.user;
    await runInParallel(MAX_LOGIN_FAILURE_COUNT, (index) =>
      sendLogin(callers[index % 2], email, "wrong").expect(401),
    );

    const replies = await Promise.all(callers.map((caller) => sendLogin(caller, email)));

    expect(countByStatus(replies)).toEqual({ 429: 2 });
  });
});

describe("uploads", () => {
  test("a submission to both servers at once is stored once", async ({
    firstClient,
    secondClient,
    surveyId,
  }) => {
    const clients = [firstClient, secondClient];
    const submission = buildSubmission();

    const replies = await runInParallel(8, (index) =>
      sendSubmission(clients[index % 2], surveyId, submission),
    );

    expect(countByStatus(replies)).toEqual({ 201: 1, 200: 7 });
  });

  test("a file uploaded to one server downloads from the other", async ({
    firstClient,
    secondClient,
    surveyId,
  }) => {
    const { id } = await createResponse(firstClient, surveyId, declareFiles(PHOTO));
    await uploadFile(firstClient, id, PHOTO).expect(201);

    const reply = await downloadFile(secondClient, id, PHOTO);

    expect(reply.body).toEqual(PHOTO.content);
  });

  test("a range of a file uploaded to one server downloads from the other", async ({
    firstClient,
    secondClient,
    surveyId,
  }) => {
    const { id } = await createResponse(firstClient, surveyId, declareFiles(PHOTO));
    await uploadFile(firstClient, id, PHOTO).expect(201);

    const reply = await downloadFile(secondClient, id, PHOTO).set("Range", "bytes=2-11").expect(206);

    expect(reply.body).toEqual(PHOTO.content.subarray(2, 12));
  });

  test("a file uploaded to both servers at once is stored once", async ({
    firstClient,
    secondClient,
    surveyId,
    s3Server,
  }) => {
    const clients = [firstClient, secondClient];
    const file = buildFile({ content: buildFileContent(JPEG_HEADER, 2_000_000) });
    const { id } = await createResponse(firstClient, surveyId, declareFiles(file));

    const replies = await runInParallel(4, (index) => uploadFile(clients[index % 2], id, file));

    expect(countByStatus(replies)).toEqual({ 201: 1, 200: 3 });
    expect(await listStoredFileNames(join(s3Server.bucketDirectory, surveyId))).toEqual([file.id]);
    expect((await downloadFile(secondClient, id, file)).body.equals(file.content)).toBe(true);
  });
});

describe("exports", () => {
  test.for([0, 1])(
    "one made by server %i downloads from both, with a file uploaded to the other",
    async (exporterIndex, { firstClient, secondClient, surveyId, serverProcesses }) => {
      const clients = [firstClient, secondClient];
      const otherIndex = 1 - exporterIndex;
      const { id } = await createResponse(clients[otherIndex], surveyId, declareFiles(PHOTO));
      await uploadFile(clients[otherIndex], id, PHOTO).expect(201);

      const resumeOtherServer = suspendProcess(serverProcesses[otherIndex]);
      const exportId = await createExport(clients[exporterIndex], surveyId, { includesAttachments: true });
      await waitForExport(clients[exporterIndex], exportId);
      resumeOtherServer();

      const replies = await Promise.all(
        clients.map((client) => downloadExport(client, exportId).expect(200)),
      );
      expect(replies[0].body).toEqual(replies[1].body);
      expect(Object.values(await readZip(replies[0].body))).toContainEqual(PHOTO.content);
    },
  );

  test("a report shows a photo uploaded to the other server", async ({
    firstClient,
    secondClient,
    surveyId,
  }) => {
    const photo = buildFile({ content: await createImage("jpeg", 64, "red") });
    const { id } = await createResponse(firstClient, surveyId, declareFiles(photo));
    await uploadFile(firstClient, id, photo).expect(201);

    const filesByPath = await readZip(await downloadReport(secondClient, id));

    const [, image] = Object.entries(filesByPath).find(([path]) => /^word\/media\/.+/.test(path)) ?? [];
    expect((await sharp(image).stats()).dominant).toEqual({ r: 248, g: 8, b: 8 });
  });
});

describe("webhooks", () => {
  test("each add and edit is delivered once", async ({ firstClient, secondClient, surveyId }) => {
    const receiver = await Receiver.start();
    const webhook = await createWebhook(firstClient, surveyId, { url: receiver.url });
    const clients = [firstClient, secondClient];

    const responseIds = await runInParallel(EVENT_COUNT, async () => {
      const submission = buildSubmission(declareFiles(PHOTO));
      const edit = buildEdit(submission, { attachments: [] });
      await Promise.all(clients.map((client) => sendSubmission(client, surveyId, submission)));
      await Promise.all(clients.map((client) => uploadFile(client, submission.id, PHOTO)));
      await Promise.all(clients.map((client) => sendSubmission(client, surveyId, edit)));
      return submission.id;
    });
    await receiver.waitForRequestCount(2 * EVENT_COUNT);
    await waitForDeliveries(secondClient, webhook.id);

    const events = receiver.listPayloads().map(({ type, data }) => `${type} ${data.id}`);
    expect(events.toSorted()).toEqual(
      responseIds.flatMap((id) => [`response.add ${id}`, `response.edit ${id}`]).toSorted(),
    );
  });

  test("each test event is delivered once", async ({ firstClient, secondClient, surveyId }) => {
    const receiver = await Receiver.start();
    const webhook = await createWebhook(firstClient, surveyId, { url: receiver.url });

    const replies = await Promise.all(
      [firstClient, secondClient].map((client) => client.post(`/webhooks/${webhook.id}/test`)),
    );
    await waitForDeliveries(secondClient, webhook.id);

    const deliveryIds = receiver.requests.map(({ headers }) => headers["webhook-id"]);
    expect(deliveryIds.toSorted()).toEqual(replies.map(({ body }) => body.id).toSorted());
  });
});

describe("after a change through the first server, the second", () => {
  const HEIGHT_DEFINITION = buildDefinition({ questions: [buildQuestion("height")] });

  test("accepts a version that it had refused as unknown", async ({
    firstClient,
    secondClient,
    surveyId,
  }) => {
    const submission = buildSubmission({ surveyVersion: 2, answers: { height: "tall" } });
    await sendSubmission(secondClient, surveyId, submission).expect(409);

    await publishVersion(firstClient, surveyId, HEIGHT_DEFINITION);

    expect((await sendSubmission(secondClient, surveyId, submission)).status).toBe(201);
  });

  test("refuses a submission to a deleted survey", async ({ firstClient, secondClient, surveyId }) => {
    await createResponse(secondClient, surveyId);

    await firstClient.delete(`/surveys/${surveyId}`).expect(204);

    expect((await sendSubmission(secondClient, surveyId, buildSubmission())).body.code).toBe(
      "survey_deleted",
    );
  });

  test("has a new version's column in a feed", async ({ firstClient, secondClient, surveyId }) => {
    const csvPath = `${(await createFeed(firstClient, surveyId)).path}/tables/responses.csv`;
    expect((await secondClient.get(csvPath).expect(200)).text).not.toContain("height");

    await publishVersion(firstClient, surveyId, HEIGHT_DEFINITION);

    expect((await secondClient.get(csvPath)).text).toContain("height");
  });

  test("omits a deleted response from a feed", async ({ firstClient, secondClient, surveyId }) => {
    const feed = await createFeed(firstClient, surveyId);
    const { id } = await createResponse(firstClient, surveyId);
    expect(await readFeedSpecies(secondClient, feed.path)).toEqual(["oak"]);

    await deleteResponse(firstClient, surveyId, id);

    expect(await readFeedSpecies(secondClient, feed.path)).toEqual([]);
  });

  test("continues a feed's offset where the first ended its page", async ({
    firstClient,
    secondClient,
    surveyId,
  }) => {
    const feed = await createFeed(firstClient, surveyId);
    const { id } = await createResponse(firstClient, surveyId, { answers: { species: "ash" } });
    await createResponse(firstClient, surveyId, { answers: { species: "birch" } });
    await createResponse(firstClient, surveyId, { answers: { species: "cedar" } });
    expect(await readFeedSpecies(secondClient, feed.path, { limit: 1 })).toEqual(["ash"]);

    await deleteResponse(firstClient, surveyId, id);
    expect(await readFeedSpecies(firstClient, feed.path, { limit: 1 })).toEqual(["birch"]);

    expect(await readFeedSpecies(secondClient, feed.path, { limit: 1, offset: 1 })).toEqual(["cedar"]);
  });

  test("refuses a revoked feed key", async ({ firstClient, secondClient, surveyId }) => {
    const feed = await createFeed(firstClient, surveyId);
    await secondClient.get(feed.path).expect(200);

    await firstClient.delete(`/surveys/${surveyId}/feed-keys/${feed.keyId}`).expect(204);

    expect((await secondClient.get(feed.path)).status).toBe(404);
  });

  test("draws a layer's replaced features", async ({ firstClient, secondClient }) => {
    const layer = await createLayer(firstClient, await createWebMap(firstClient), GEOJSON_SOURCE);
    const newPosition: [number, number] = [TOWN_POSITION[0] + 0.01, TOWN_POSITION[1]];
    await uploadFeatures(firstClient, layer.id, { type: "Point", coordinates: TOWN_POSITION }).expect(200);
    await requestTile(secondClient, layer.id, locatePosition(newPosition, 10).tilePath).expect(200);

    await uploadFeatures(firstClient, layer.id, { type: "Point", coordinates: newPosition }).expect(200);

    expect(await measureMarkerError(secondClient, layer.id, newPosition, 10)).toBeLessThan(1);
  });

  test("refuses a deleted layer's tile", async ({ firstClient, secondClient }) => {
    const layer = await createLayer(firstClient, await createWebMap(firstClient), GEOJSON_SOURCE);
    const { tilePath } = locatePosition(TOWN_POSITION, 10);
    await uploadFeatures(firstClient, layer.id, { type: "Point", coordinates: TOWN_POSITION }).expect(200);
    await requestTile(secondClient, layer.id, tilePath).expect(200);

    await firstClient.delete(`/layers/${layer.id}`).expect(204);

    expect((await requestTile(secondClient, layer.id, tilePath)).status).toBe(404);
  });

  test("searches the replaced address list", async ({ firstClient, secondClient }) => {
    await uploadAddresses(firstClient, buildAddressCsv("1 Old Road")).expect(200);
    expect((await secondClient.get("/geocode?q=road")).body).toMatchObject([{ label: "1 Old Road" }]);

    await uploadAddresses(firstClient, buildAddressCsv("1 New Road")).expect(200);

    expect((await secondClient.get("/geocode?q=road")).body).toMatchObject([{ label: "1 New Road" }]);
  });
});
