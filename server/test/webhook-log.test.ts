import { compileSurvey, validateSubmission } from "@cairnfield/form-engine";
import { describe, expect } from "vitest";
import { buildDefinition, buildQuestion } from "./support/factories.ts";
import { DAY_MS, MINUTE_MS, START_TIME } from "./support/fake-clock.ts";
import {
  createDraftSurvey,
  createPublishedSurvey,
  createResponse,
  runInParallel,
} from "./support/requests.ts";
import { createWebhook, listDeliveries, setPaused, test, verifyRequest } from "./support/webhooks.ts";

test("logs each attempt's status, duration and reply", async ({
  admin,
  webhook,
  dispatcher,
  receiver,
  clock,
}) => {
  const { id: responseId } = await createResponse(admin, webhook.surveyId);
  receiver.setReply(502, "Bad gateway");
  await dispatcher.sendDueDeliveries();
  receiver.setReply(202, "Queued");
  clock.advanceTime(MINUTE_MS);

  await dispatcher.sendDueDeliveries();

  const durationMs = expect.any(Number);
  expect(await listDeliveries(admin, webhook.id)).toMatchObject([
    {
      responseId,
      status: "succeeded",
      attempts: [
        { startedAt: START_TIME, durationMs, statusCode: 502, replyExcerpt: "Bad gateway" },
        { durationMs, statusCode: 202, replyExcerpt: "Queued" },
      ],
    },
  ]);
});

test.for([
  { name: "a long reply", reply: "x".repeat(5_000), expectedExcerpt: "x".repeat(500) },
  { name: "a NUL character", reply: "a\0b", expectedExcerpt: "a\uFFFDb" },
  {
    name: "an emoji at the limit",
    reply: `${"x".repeat(499)}🌳`,
    expectedExcerpt: `${"x".repeat(499)}\uFFFD`,
  },
])("stores the excerpt of $name", async ({ reply, expectedExcerpt }, { admin, webhook, receiver }) => {
  receiver.setReply(200, reply);

  const { body: delivery } = await admin.post(`/webhooks/${webhook.id}/test`).expect(201);

  expect(delivery.attempts[0].replyExcerpt).toBe(expectedExcerpt);
});

test("pages the log without a gap or a repeat", async ({ admin, webhook }) => {
  await runInParallel(3, () => createResponse(admin, webhook.surveyId));
  const path = `/webhooks/${webhook.id}/deliveries`;

  const { body: firstPage } = await admin.get(path).query({ limit: 2 });
  const { body: secondPage } = await admin.get(path).query({ limit: 2, cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items]).toEqual(await listDeliveries(admin, webhook.id));
  expect(secondPage).toMatchObject({ items: { length: 1 }, nextCursor: null });
});

test("filters the log by status", async ({ admin, webhook }) => {
  await createResponse(admin, webhook.surveyId);
  await admin.post(`/webhooks/${webhook.id}/test`).expect(201);

  const { body: page } = await admin.get(`/webhooks/${webhook.id}/deliveries`).query({ status: "pending" });

  expect(page.items).toMatchObject([{ event: "add" }]);
});

test("shows the payload that a pending delivery later sends", async ({
  admin,
  webhook,
  dispatcher,
  receiver,
}) => {
  await createResponse(admin, webhook.surveyId);
  const [{ id }] = await listDeliveries(admin, webhook.id);

  const { body: delivery } = await admin.get(`/webhooks/${webhook.id}/deliveries/${id}`).expect(200);
  await dispatcher.sendDueDeliveries();

  expect(receiver.requests).toMatchObject([{ body: delivery.payload }]);
});

test("a delivery is not found through another organization's webhook", async ({
  admin,
  otherOrgAdmin,
  webhook,
}) => {
  const { body: delivery } = await admin.post(`/webhooks/${webhook.id}/test`).expect(201);
  const otherSurveyId = await createDraftSurvey(otherOrgAdmin);
  const otherWebhook = await createWebhook(otherOrgAdmin, otherSurveyId, { url: webhook.url });

  const { status } = await otherOrgAdmin.get(`/webhooks/${otherWebhook.id}/deliveries/${delivery.id}`);

  expect(status).toBe(404);
});

describe("redelivery", () => {
  test("repeats the id and body", async ({ admin, webhook, dispatcher, receiver }) => {
    await createResponse(admin, webhook.surveyId);
    await dispatcher.sendDueDeliveries();
    const [{ id }] = await listDeliveries(admin, webhook.id);

    await admin.post(`/webhooks/${webhook.id}/deliveries/${id}/attempts`).expect(201);

    const [first, second] = receiver.requests;
    expect(second).toMatchObject({ body: first.body, headers: { "webhook-id": id } });
  });

  test("leaves the scheduled retry in place when it fails", async ({
    admin,
    webhook,
    dispatcher,
    receiver,
  }) => {
    receiver.setReply(500);
    await createResponse(admin, webhook.surveyId);
    await dispatcher.sendDueDeliveries();
    const [{ id, nextAttemptAt }] = await listDeliveries(admin, webhook.id);

    const { body: delivery } = await admin.post(`/webhooks/${webhook.id}/deliveries/${id}/attempts`);

    expect(delivery).toMatchObject({ status: "pending", nextAttemptAt, attempts: { length: 2 } });
  });
});

describe("test event", () => {
  test("is signed", async ({ admin, webhook, receiver, clock }) => {
    await admin.post(`/webhooks/${webhook.id}/test`).expect(201);

    expect(verifyRequest(webhook.secret, receiver.requests[0], clock)).toMatchObject({
      type: "response.test",
    });
  });

  test("is sent while the webhook is paused", async ({ admin, webhook }) => {
    await setPaused(admin, webhook.id, true);

    const { body: delivery } = await admin.post(`/webhooks/${webhook.id}/test`).expect(201);

    expect(delivery).toMatchObject({ event: "test", status: "succeeded", responseId: null });
  });

  test("is not retried", async ({ admin, webhook, dispatcher, receiver, clock }) => {
    receiver.setReply(500);
    await admin.post(`/webhooks/${webhook.id}/test`).expect(201);
    clock.advanceTime(DAY_MS);

    await admin.post(`/webhooks/${webhook.id}/retry`).expect(200);
    await dispatcher.sendDueDeliveries();

    expect(receiver.requests).toHaveLength(1);
  });

  test("has a valid answer to each type of question", async ({ admin, receiver }) => {
    const types = [
      "text",
      "integer",
      "decimal",
      "range",
      "date",
      "time",
      "datetime",
      "geopoint",
      "barcode",
    ] as const;
    const questions = [
      ...types.map((type) => buildQuestion(`a_${type}`, { type })),
      buildQuestion("species", { type: "select_one", choiceListId: "trees" }),
      buildQuestion("neighbours", { type: "select_multiple", choiceListId: "trees" }),
      buildQuestion("stems", { type: "repeat" }),
      buildQuestion("stem_photo", { type: "photo", parentRepeatId: "stems" }),
    ];
    const choiceLists = [{ id: "trees", items: [{ value: "oak", labels: { en: "Oak" } }] }];
    const definition = buildDefinition({ questions, choiceLists });
    const webhook = await createWebhook(admin, await createPublishedSurvey(admin, { definition }), {
      url: receiver.url,
    });

    await admin.post(`/webhooks/${webhook.id}/test`).expect(201);

    const [{ data }] = receiver.listPayloads();
    expect(Object.keys(data.answers)).toEqual(questions.slice(0, -1).map(({ name }) => name));
    expect(data.attachments).toMatchObject([{ id: data.answers.stems[0].answers.stem_photo }]);
    expect(validateSubmission(compileSurvey(definition), data.answers, { now: START_TIME }).errors).toEqual(
      [],
    );
  });

  test("needs a published version", async ({ admin, receiver }) => {
    const webhook = await createWebhook(admin, await createDraftSurvey(admin), { url: receiver.url });

    const { body: problem } = await admin.post(`/webhooks/${webhook.id}/test`).expect(409);

    expect(problem.code).toBe("survey_version_unknown");
  });
});
