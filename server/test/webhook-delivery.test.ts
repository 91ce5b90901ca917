import { describe, expect } from "vitest";
import {
  LEASE_DURATION_MS,
  MAX_PARALLEL_REQUESTS_PER_WEBHOOK,
  MAX_PARALLEL_WEBHOOKS_PER_ORGANIZATION,
} from "../src/modules/webhooks/dispatcher.ts";
import { RETRY_DELAYS_MS } from "../src/modules/webhooks/retry-policy.ts";
import { generateWebhookSecret } from "../src/modules/webhooks/signature.ts";
import { BYTES_PER_MEGABYTE } from "../src/units.ts";
import { buildSubmission } from "./support/factories.ts";
import { DAY_MS, MINUTE_MS } from "./support/fake-clock.ts";
import {
  createPublishedSurvey,
  createResponse,
  deleteResponse,
  runInParallel,
  sendSubmission,
} from "./support/requests.ts";
import {
  createWebhook,
  listDeliveries,
  Receiver,
  setPaused,
  test as baseTest,
  verifyRequest,
} from "./support/webhooks.ts";

const test = baseTest.extend<{ deliveryId: string; exhaustRetries: () => Promise<void> }>({
  /** A pending delivery of `webhook`. */
  deliveryId: async ({ admin, webhook }, provide) => {
    await createResponse(admin, webhook.surveyId);
    const [delivery] = await listDeliveries(admin, webhook.id);
    await provide(delivery.id);
  },
  exhaustRetries: ({ receiver, dispatcher, clock }, provide) =>
    provide(async () => {
      receiver.setReply(500);
      for (const delayMs of [...RETRY_DELAYS_MS, DAY_MS]) {
        await dispatcher.sendDueDeliveries();
        clock.advanceTime(2 * delayMs);
      }
    }),
});

describe("signature", () => {
  test("the Standard Webhooks library verifies it", async ({
    webhook,
    deliveryId,
    dispatcher,
    receiver,
    clock,
  }) => {
    await dispatcher.sendDueDeliveries();

    const [request] = receiver.requests;
    expect(request.headers).toMatchObject({ "webhook-id": deliveryId, "content-type": "application/json" });
    expect(verifyRequest(webhook.secret, request, clock)).toMatchObject({ type: "response.add" });
    expect(() => verifyRequest(generateWebhookSecret(), request, clock)).toThrow("No matching signature");
  });

  test("both secrets verify it after a rotation", async ({ admin, webhook, dispatcher, receiver, clock }) => {
    const { body: rotated } = await admin.post(`/webhooks/${webhook.id}/secret`).expect(200);
    await createResponse(admin, webhook.surveyId);

    await dispatcher.sendDueDeliveries();

    expect(rotated.secret).not.toBe(webhook.secret);
    expect(() => verifyRequest(rotated.secret, receiver.requests[0], clock)).not.toThrow();
    expect(() => verifyRequest(webhook.secret, receiver.requests[0], clock)).not.toThrow();
  });

  test("the previous secret stops verifying it after 24 hours", async ({
    admin,
    webhook,
    dispatcher,
    receiver,
    clock,
  }) => {
    await admin.post(`/webhooks/${webhook.id}/secret`).expect(200);
    await createResponse(admin, webhook.surveyId);
    clock.advanceTime(DAY_MS);

    await dispatcher.sendDueDeliveries();

    expect(() => verifyRequest(webhook.secret, receiver.requests[0], clock)).toThrow("No matching signature");
  });
});

describe("retries", () => {
  test("a delivered event is not sent again", async ({ deliveryId, dispatcher, receiver, clock }) => {
    await dispatcher.sendDueDeliveries();
    clock.advanceTime(DAY_MS);

    await dispatcher.sendDueDeliveries();

    expect(receiver.requests).toMatchObject([{ headers: { "webhook-id": deliveryId } }]);
  });

  test("a retry has the same id and body, and a current signature", async ({
    admin,
    webhook,
    deliveryId,
    dispatcher,
    receiver,
    clock,
  }) => {
    receiver.setReply(503);
    await dispatcher.sendDueDeliveries();
    await admin.patch(`/users/${admin.user.id}`).send({ displayName: "Renamed" }).expect(200);
    clock.advanceTime(DAY_MS);

    await dispatcher.sendDueDeliveries();

    const [first, second] = receiver.requests;
    expect(second).toMatchObject({ body: first.body, headers: { "webhook-id": deliveryId } });
    expect(() => verifyRequest(webhook.secret, second, clock)).not.toThrow();
  });

  test("a delivery fails after its last retry", async ({
    admin,
    webhook,
    deliveryId,
    exhaustRetries,
    receiver,
  }) => {
    await exhaustRetries();

    expect(receiver.requests).toHaveLength(RETRY_DELAYS_MS.length + 1);
    expect(await listDeliveries(admin, webhook.id)).toMatchObject([
      { id: deliveryId, status: "failed", nextAttemptAt: null },
    ]);
  });

  test("an admin can queue the failed deliveries again", async ({
    admin,
    webhook,
    deliveryId,
    exhaustRetries,
    dispatcher,
    receiver,
  }) => {
    await exhaustRetries();
    receiver.setReply(204);

    await admin.post(`/webhooks/${webhook.id}/retry`).expect(200);
    await dispatcher.sendDueDeliveries();

    expect(await listDeliveries(admin, webhook.id)).toMatchObject([{ id: deliveryId, status: "succeeded" }]);
  });

  test.for([
    { status: 205, bodyBytes: 2 },
    { status: 200, bodyBytes: 2 * BYTES_PER_MEGABYTE },
  ])(
    "status $status with a body of $bodyBytes bytes is a success",
    async ({ status, bodyBytes }, { admin, webhook, deliveryId, dispatcher, receiver }) => {
      receiver.setReply(status, "a".repeat(bodyBytes));

      await dispatcher.sendDueDeliveries();

      expect(await listDeliveries(admin, webhook.id)).toMatchObject([
        { id: deliveryId, status: "succeeded", attempts: [{ statusCode: status, error: null }] },
      ]);
    },
  );

  test.for([
    { statusCode: 200, expectedStatus: "succeeded" },
    { statusCode: 503, expectedStatus: "pending" },
  ])(
    "status $statusCode with a body that never ends leaves the delivery $expectedStatus",
    async ({ statusCode, expectedStatus }, { admin, webhook, deliveryId, dispatcher, receiver }) => {
      receiver.setStalledReply(statusCode, "partial");

      await dispatcher.sendDueDeliveries();

      expect(await listDeliveries(admin, webhook.id)).toMatchObject([
        {
          id: deliveryId,
          status: expectedStatus,
          attempts: [{ statusCode, replyExcerpt: "partial", error: null }],
        },
      ]);
    },
  );

  test("a redirect is a failure and is not followed", async ({
    admin,
    webhook,
    deliveryId,
    dispatcher,
    receiver,
  }) => {
    receiver.setReply(307, "", { location: receiver.url });

    await dispatcher.sendDueDeliveries();

    expect(receiver.requests).toHaveLength(1);
    expect(await listDeliveries(admin, webhook.id)).toMatchObject([
      { id: deliveryId, status: "pending", attempts: [{ statusCode: 307, isSuccessful: false }] },
    ]);
  });

  test("status 410 pauses the webhook", async ({ admin, webhook, dispatcher, receiver }) => {
    receiver.setReply(410);
    await createResponse(admin, webhook.surveyId);

    await dispatcher.sendDueDeliveries();

    const { body: list } = await admin.get(`/surveys/${webhook.surveyId}/webhooks`);
    expect(list.items).toMatchObject([{ isPaused: true, pendingCount: 1 }]);
  });
});

test("a paused webhook sends its events only when it is resumed", async ({
  admin,
  webhook,
  dispatcher,
  receiver,
}) => {
  await setPaused(admin, webhook.id, true);
  await createResponse(admin, webhook.surveyId);
  await dispatcher.sendDueDeliveries();
  const pausedRequestCount = receiver.requests.length;

  await setPaused(admin, webhook.id, false);
  await dispatcher.sendDueDeliveries();

  expect([pausedRequestCount, receiver.requests.length]).toEqual([0, 1]);
});

test("a deleted survey sends nothing", async ({ admin, webhook, dispatcher, receiver }) => {
  await createResponse(admin, webhook.surveyId);
  await admin.delete(`/surveys/${webhook.surveyId}`).expect(204);

  await dispatcher.sendDueDeliveries();

  expect(receiver.requests).toEqual([]);
});

test("a deleted response's event is not sent with another response's", async ({
  admin,
  webhook,
  dispatcher,
  receiver,
}) => {
  const deletedResponse = await createResponse(admin, webhook.surveyId);
  const otherResponse = await createResponse(admin, webhook.surveyId);
  await deleteResponse(admin, webhook.surveyId, deletedResponse.id);

  await dispatcher.sendDueDeliveries();

  expect(receiver.listPayloads()).toMatchObject([{ data: { id: otherResponse.id } }]);
});

test("a deleted response's event is sent once the response is restored", async ({
  admin,
  webhook,
  dispatcher,
  receiver,
}) => {
  const { id } = await createResponse(admin, webhook.surveyId);
  await deleteResponse(admin, webhook.surveyId, id);
  await dispatcher.sendDueDeliveries();
  await admin
    .post(`/surveys/${webhook.surveyId}/responses/restore`)
    .send({ responseIds: [id] })
    .expect(200);

  await dispatcher.sendDueDeliveries();

  expect(receiver.listPayloads()).toMatchObject([{ data: { id } }]);
});

test("two servers send each event once", async ({
  admin,
  webhook,
  dispatcher,
  otherDispatcher,
  receiver,
}) => {
  const responses = await runInParallel(40, () => createResponse(admin, webhook.surveyId));

  await Promise.all([dispatcher.sendDueDeliveries(), otherDispatcher.sendDueDeliveries()]);

  const deliveredIds = receiver.listPayloads().map(({ data }) => data.id);
  expect(deliveredIds.toSorted()).toEqual(responses.map(({ id }) => id).toSorted());
});

describe("with an endpoint that never replies", () => {
  test.beforeEach(async ({ admin, webhook, dispatcher, receiver }) => {
    receiver.disableReplies();
    await createResponse(admin, webhook.surveyId);
    dispatcher.startPolling();
    await receiver.waitForRequestCount(1);
  });

  test("a submission is accepted", async ({ admin, surveyId }) => {
    expect((await sendSubmission(admin, surveyId, buildSubmission())).status).toBe(201);
  });

  test("another webhook receives all of its events", async ({ admin, surveyId, receiver }) => {
    const otherReceiver = await Receiver.start();
    await createWebhook(admin, surveyId, { url: otherReceiver.url });
    const responseCount = 3 * MAX_PARALLEL_REQUESTS_PER_WEBHOOK;

    await runInParallel(responseCount, () => createResponse(admin, surveyId));

    await otherReceiver.waitForRequestCount(responseCount);
    expect(receiver.requests).toHaveLength(1);
  });

  test("another organization is served while this one is at its limit", async ({
    admin,
    otherOrgAdmin,
    receiver,
  }) => {
    await runInParallel(MAX_PARALLEL_WEBHOOKS_PER_ORGANIZATION, async () => {
      const { surveyId } = await createWebhook(admin, await createPublishedSurvey(admin), {
        url: receiver.url,
      });
      await createResponse(admin, surveyId);
    });
    await receiver.waitForRequestCount(MAX_PARALLEL_WEBHOOKS_PER_ORGANIZATION);
    const otherReceiver = await Receiver.start();
    const otherSurveyId = await createPublishedSurvey(otherOrgAdmin);
    await createWebhook(otherOrgAdmin, otherSurveyId, { url: otherReceiver.url });

    await createResponse(otherOrgAdmin, otherSurveyId);

    await otherReceiver.waitForRequestCount(1);
    expect(receiver.requests).toHaveLength(MAX_PARALLEL_WEBHOOKS_PER_ORGANIZATION);
  });

  test("another server does not send the delivery during its lease", async ({
    otherDispatcher,
    receiver,
    clock,
  }) => {
    clock.advanceTime(LEASE_DURATION_MS - 1);

    await otherDispatcher.sendDueDeliveries();

    expect(receiver.requests).toHaveLength(1);
  });

  test("another server takes over when the lease expires, as after a crash", async ({
    admin,
    webhook,
    otherDispatcher,
    receiver,
    clock,
  }) => {
    receiver.setReply(200);
    clock.advanceTime(LEASE_DURATION_MS);

    await otherDispatcher.sendDueDeliveries();

    expect(await listDeliveries(admin, webhook.id)).toMatchObject([{ status: "succeeded" }]);
  });

  test("a late failure does not undo a successful redelivery", async ({
    admin,
    webhook,
    dispatcher,
    receiver,
  }) => {
    const [{ id }] = await listDeliveries(admin, webhook.id);
    receiver.setReply(200);
    await admin.post(`/webhooks/${webhook.id}/deliveries/${id}/attempts`).expect(201);

    await dispatcher.stopPolling(0);

    expect(await listDeliveries(admin, webhook.id)).toMatchObject([
      {
        status: "succeeded",
        nextAttemptAt: null,
        attempts: [{ isSuccessful: true }, { isSuccessful: false }],
      },
    ]);
  });

  test("a stopping server aborts the request and keeps the delivery", async ({
    admin,
    webhook,
    dispatcher,
    otherDispatcher,
    receiver,
    clock,
  }) => {
    await dispatcher.stopPolling(0);
    receiver.setReply(200);
    clock.advanceTime(MINUTE_MS);

    await otherDispatcher.sendDueDeliveries();

    expect(await listDeliveries(admin, webhook.id)).toMatchObject([
      { status: "succeeded", attempts: [{ error: "server stopped" }, { statusCode: 200 }] },
    ]);
  });
});

describe("when no private host is allowed", () => {
  test.override({ outboundPolicy: { allowedPrivateHosts: [], allowsPlainHttp: true } });

  test("a loopback endpoint gets no request", async ({
    admin,
    webhook,
    deliveryId,
    dispatcher,
    receiver,
  }) => {
    await dispatcher.sendDueDeliveries();

    expect(receiver.requests).toEqual([]);
    expect(await listDeliveries(admin, webhook.id)).toMatchObject([
      { id: deliveryId, attempts: [{ error: "private address not in OUTBOUND_ALLOWED_HOSTS" }] },
    ]);
  });
});
