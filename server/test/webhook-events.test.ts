import { expect } from "vitest";
import { declareFiles, PHOTO, SIGNATURE, uploadFile } from "./support/attachments.ts";
import { buildEdit, buildSubmission } from "./support/factories.ts";
import { MINUTE_MS, START_TIME } from "./support/fake-clock.ts";
import { PUBLIC_URL } from "./support/fixtures.ts";
import {
  createPublishedSurvey,
  createResponse,
  enablePublicAccess,
  runInParallel,
  sendSubmission,
} from "./support/requests.ts";
import { createWebhook, listDeliveries, test as baseTest } from "./support/webhooks.ts";

const test = baseTest.extend<{ listEvents: () => Promise<string[]> }>({
  listEvents: ({ admin, webhook }, provide) =>
    provide(async () => (await listDeliveries(admin, webhook.id)).map(({ event }) => event).toSorted()),
});

test("a response with no files is an add event", async ({ member, surveyId, listEvents }) => {
  await createResponse(member, surveyId);

  expect(await listEvents()).toEqual(["add"]);
});

test("parallel replays of a submission are one event", async ({ member, surveyId, listEvents }) => {
  const submission = buildSubmission();

  await runInParallel(8, () => sendSubmission(member, surveyId, submission));

  expect(await listEvents()).toEqual(["add"]);
});

test("a response with a missing file is no event", async ({ member, surveyId, listEvents }) => {
  const { id } = await createResponse(member, surveyId, declareFiles(PHOTO, SIGNATURE));

  await uploadFile(member, id, PHOTO).expect(201);

  expect(await listEvents()).toEqual([]);
});

test("parallel and repeated uploads of the last files are one add event", async ({
  member,
  surveyId,
  listEvents,
}) => {
  const { id } = await createResponse(member, surveyId, declareFiles(PHOTO, SIGNATURE));

  await Promise.all([PHOTO, SIGNATURE, PHOTO, SIGNATURE].map((file) => uploadFile(member, id, file)));

  expect(await listEvents()).toEqual(["add"]);
});

test("an edit that removes the last missing file is the add event", async ({
  member,
  surveyId,
  listEvents,
}) => {
  const response = await createResponse(member, surveyId, declareFiles(PHOTO));

  await sendSubmission(member, surveyId, buildEdit(response, { attachments: [] })).expect(201);

  expect(await listEvents()).toEqual(["add"]);
});

test("an edit and its replay are one edit event", async ({ member, surveyId, listEvents }) => {
  const edit = buildEdit(await createResponse(member, surveyId));

  await sendSubmission(member, surveyId, edit).expect(201);
  await sendSubmission(member, surveyId, edit).expect(200);

  expect(await listEvents()).toEqual(["add", "edit"]);
});

test("an edit that adds a file is an event only when the file arrives", async ({
  member,
  surveyId,
  listEvents,
}) => {
  const response = await createResponse(member, surveyId);
  await sendSubmission(member, surveyId, buildEdit(response, declareFiles(PHOTO))).expect(201);
  const eventsBeforeUpload = await listEvents();

  await uploadFile(member, response.id, PHOTO).expect(201);

  expect([eventsBeforeUpload, await listEvents()]).toEqual([["add"], ["add", "edit"]]);
});

test("the late file of a replaced revision is no event", async ({ member, surveyId, listEvents }) => {
  const response = await createResponse(member, surveyId, declareFiles(PHOTO));
  await sendSubmission(member, surveyId, buildEdit(response, { attachments: [] })).expect(201);

  await uploadFile(member, response.id, PHOTO).expect(201);

  expect(await listEvents()).toEqual(["add"]);
});

test("another survey's response is no event", async ({ admin, listEvents }) => {
  await createResponse(admin, await createPublishedSurvey(admin));

  expect(await listEvents()).toEqual([]);
});

test.for(["add", "edit"] as const)(
  "a webhook for %s gets only that event",
  async (event, { admin, surveyId, receiver }) => {
    const webhook = await createWebhook(admin, surveyId, { url: receiver.url, events: [event] });

    await sendSubmission(admin, surveyId, buildEdit(await createResponse(admin, surveyId))).expect(201);

    expect(await listDeliveries(admin, webhook.id)).toMatchObject([{ event }]);
  },
);

test("stores no response when its event cannot be stored", async ({ admin, surveyId, webhook, pool }) => {
  await pool.query(
    `alter table webhook_deliveries add constraint injected_fault check (webhook_id <> '${webhook.id}')`,
  );
  const submission = buildSubmission();

  await sendSubmission(admin, surveyId, submission).expect(500);

  expect((await admin.get(`/responses/${submission.id}`)).status).toBe(404);
});

test("accepts a response while its webhook is being deleted", async ({
  admin,
  surveyId,
  webhook,
  pool,
  signal,
}) => {
  const connection = await pool.connect();
  // A blocked submission would otherwise outlive the test's timeout and keep the pool from ending.
  signal.addEventListener("abort", () => connection.release(true));
  await connection.query("begin");
  await connection.query("delete from webhooks where id = $1", [webhook.id]);

  const { status } = await sendSubmission(admin, surveyId, buildSubmission());

  await connection.query("commit");
  connection.release();
  expect(status).toBe(201);
});

test("the payload holds the response and its files' addresses", async ({
  member,
  surveyId,
  webhook,
  dispatcher,
  receiver,
}) => {
  const answers = { species: "بلوط 🌳\n=1+1", photo: PHOTO.id };
  const { id } = await createResponse(member, surveyId, { ...declareFiles(PHOTO), answers });
  await uploadFile(member, id, PHOTO).expect(201);

  await dispatcher.sendDueDeliveries();

  expect(receiver.listPayloads()).toEqual([
    {
      type: "response.add",
      timestamp: START_TIME,
      data: {
        id,
        surveyId: webhook.surveyId,
        surveyTitle: "Street trees",
        surveyVersion: 1,
        userId: member.user.id,
        userDisplayName: "Field Worker",
        userEmail: "member@north.example",
        deviceId: null,
        createdAt: START_TIME,
        submittedAt: START_TIME,
        receivedAt: START_TIME,
        revisedAt: START_TIME,
        geometry: null,
        answers,
        attachments: [{ ...PHOTO.declaration, url: `${PUBLIC_URL}/responses/${id}/attachments/${PHOTO.id}` }],
      },
    },
  ]);
});

test("each event carries its own revision, though later edits precede its delivery", async ({
  admin,
  webhook,
  clock,
  dispatcher,
  receiver,
}) => {
  const firstEdit = buildEdit(await createResponse(admin, webhook.surveyId));
  for (const edit of [firstEdit, buildEdit(firstEdit, { answers: { species: "ash" } })]) {
    clock.advanceTime(MINUTE_MS);
    await sendSubmission(admin, webhook.surveyId, edit).expect(201);
  }

  await dispatcher.sendDueDeliveries();

  const payloads = receiver.listPayloads().toSorted((a, b) => a.timestamp.localeCompare(b.timestamp));
  expect(payloads.map(({ type, data }) => [type, data.answers.species])).toEqual([
    ["response.add", "oak"],
    ["response.edit", "elm"],
    ["response.edit", "ash"],
  ]);
});

test("an anonymous response's request has no revision id", async ({
  admin,
  anonymous,
  webhook,
  dispatcher,
  receiver,
}) => {
  const publicCode = await enablePublicAccess(admin, webhook.surveyId);
  const { id, revisionId } = await createResponse(anonymous, webhook.surveyId, { publicCode });

  await dispatcher.sendDueDeliveries();

  expect(receiver.listPayloads()).toMatchObject([{ data: { id, userId: null } }]);
  expect(JSON.stringify(receiver.requests)).not.toContain(revisionId);
});
