import { describe, expect } from "vitest";
import { MAX_WEBHOOK_COUNT } from "../src/modules/webhooks/service.ts";
import { MINUTE_MS } from "./support/fake-clock.ts";
import { countByStatus, createResponse, enablePublicAccess, runInParallel } from "./support/requests.ts";
import { createWebhook, test } from "./support/webhooks.ts";

const UNUSED_URL = "https://hooks.example.org/in";

test("lists a webhook without its secret", async ({ admin, webhook }) => {
  const { body: list } = await admin.get(`/surveys/${webhook.surveyId}/webhooks`).expect(200);

  expect(list.items).toEqual([{ ...webhook, secret: undefined }]);
});

test("reveals the secret to an admin", async ({ admin, webhook }) => {
  const { body } = await admin.get(`/webhooks/${webhook.id}/secret`).expect(200);

  expect(body).toEqual({ secret: webhook.secret });
});

test("each webhook reports its own counts and last attempt", async ({
  admin,
  webhook,
  dispatcher,
  receiver,
  clock,
}) => {
  await createResponse(admin, webhook.surveyId);
  await dispatcher.sendDueDeliveries();
  clock.advanceTime(MINUTE_MS);
  receiver.setReply(500);
  await createResponse(admin, webhook.surveyId);
  await dispatcher.sendDueDeliveries();
  await createWebhook(admin, webhook.surveyId, { url: receiver.url });

  const { body: list } = await admin.get(`/surveys/${webhook.surveyId}/webhooks`);

  expect(list.items).toMatchObject([
    { pendingCount: 1, failedCount: 0, lastAttempt: { statusCode: 500 } },
    { pendingCount: 0, failedCount: 0, lastAttempt: null },
  ]);
});

test.for([{}, { url: UNUSED_URL }, { events: ["edit"] }, { isPaused: true }])(
  "the update %j changes only its own fields",
  async (update, { admin, webhook }) => {
    const { body } = await admin.patch(`/webhooks/${webhook.id}`).send(update).expect(200);

    expect(body).toEqual({ ...webhook, ...update, secret: undefined });
  },
);

test("a deleted webhook's pending events are not sent", async ({ admin, webhook, dispatcher, receiver }) => {
  await createResponse(admin, webhook.surveyId);

  await admin.delete(`/webhooks/${webhook.id}`).expect(204);
  await dispatcher.sendDueDeliveries();

  expect(receiver.requests).toEqual([]);
});

test.for([
  { fault: "an invalid URL", url: "not a URL", events: ["add"] },
  { fault: "an ftp: URL", url: "ftp://hooks.example.org", events: ["add"] },
  { fault: "a URL over 2,000 characters", url: `${UNUSED_URL}/${"x".repeat(2_000)}`, events: ["add"] },
  { fault: "no events", url: UNUSED_URL, events: [] },
  { fault: "the test event", url: UNUSED_URL, events: ["test"] },
])("refuses a webhook with $fault", async ({ url, events }, { admin, surveyId }) => {
  const { body: problem } = await admin.post(`/surveys/${surveyId}/webhooks`).send({ url, events });

  expect(problem.code).toBe("invalid_request");
});

test("parallel requests cannot exceed MAX_WEBHOOK_COUNT", async ({ admin, surveyId }) => {
  const replies = await runInParallel(MAX_WEBHOOK_COUNT + 2, () =>
    admin.post(`/surveys/${surveyId}/webhooks`).send({ url: UNUSED_URL, events: ["add"] }),
  );

  expect(countByStatus(replies)).toEqual({ 201: MAX_WEBHOOK_COUNT, 422: 2 });
});

test("a duplicated survey has no webhook", async ({ admin, webhook }) => {
  const { body: copy } = await admin.post(`/surveys/${webhook.surveyId}/duplicate`).send({ title: "Copy" });

  expect((await admin.get(`/surveys/${copy.id}/webhooks`)).body.items).toEqual([]);
});

test("a downloaded survey lists its webhooks' ids", async ({ member, webhook }) => {
  const { body: survey } = await member.get(`/surveys/${webhook.surveyId}`).expect(200);

  expect(survey.webhookIds).toEqual([webhook.id]);
});

test("nothing that a phone reads holds the secret or URL, even an admin's", async ({
  admin,
  surveyId,
  webhook,
}) => {
  const publicCode = await enablePublicAccess(admin, surveyId);
  await createResponse(admin, surveyId);
  const surveyPath = `/surveys/${surveyId}`;
  const paths = [
    "/surveys",
    surveyPath,
    `${surveyPath}/versions/1`,
    `${surveyPath}/responses`,
    `/public/${publicCode}`,
  ];

  const replies = await Promise.all(paths.map((path) => admin.get(path).expect(200)));

  const replyText = replies.map(({ text }) => text).join("");
  expect(replyText).not.toContain(webhook.secret);
  expect(replyText).not.toContain(webhook.url);
});

test("a failed rotation or delivery logs no secret, URL or answer", async ({
  admin,
  webhook,
  dispatcher,
  pool,
  logLines,
}) => {
  await createResponse(admin, webhook.surveyId, { answers: { species: "private answer" } });
  await pool.query(`
    alter table webhooks add constraint injected_fault check (id <> '${webhook.id}') not valid;
    alter table webhook_deliveries add constraint injected_fault check (webhook_id <> '${webhook.id}' or payload is null)`);

  await admin.post(`/webhooks/${webhook.id}/secret`).expect(500);
  await dispatcher.sendDueDeliveries();

  expect(logLines.filter((line) => line.includes("injected_fault"))).toHaveLength(2);
  expect(logLines.join("")).not.toMatch(/whsec_|\/hook"|private answer/);
});

describe("when plain HTTP is not allowed", () => {
  test.override({ outboundPolicy: { allowedPrivateHosts: [], allowsPlainHttp: false } });

  test("refuses a new webhook with an http: URL", async ({ admin, surveyId }) => {
    const newWebhook = { url: "http://hooks.example.org", events: ["add"] };

    const { body: problem } = await admin.post(`/surveys/${surveyId}/webhooks`).send(newWebhook);

    expect(problem.detail).toBe("body.url: expected an https: URL");
  });

  test("refuses a change to an http: URL", async ({ admin, surveyId }) => {
    const { id } = await createWebhook(admin, surveyId, { url: UNUSED_URL });

    const { body: problem } = await admin.patch(`/webhooks/${id}`).send({ url: "http://hooks.example.org" });

    expect(problem.detail).toBe("body.url: expected an https: URL");
  });
});
