import { expect } from "vitest";
import { EDGE_CASE_DEFINITION } from "./support/edge-case-survey.ts";
import { MINUTE_MS, START_TIME } from "./support/fake-clock.ts";
import { createFeed, type TestFeed } from "./support/feeds.ts";
import { PUBLIC_URL, test as baseTest } from "./support/fixtures.ts";
import { createDraftSurvey, createPublishedSurvey, createResponse } from "./support/requests.ts";

const test = baseTest.extend<{ surveyId: string; feed: TestFeed }>({
  surveyId: async ({ admin }, provide) => provide(await createPublishedSurvey(admin)),
  feed: async ({ admin, surveyId }, provide) => provide(await createFeed(admin, surveyId)),
});

test("returns a new key with a URL that has a 256-bit secret", async ({ admin, surveyId }) => {
  const { body: key } = await admin.post(`/surveys/${surveyId}/feed-keys`).send({ name: "GIS" }).expect(201);

  expect(key.url).toMatch(new RegExp(`^${PUBLIC_URL}/feeds/[\\w-]{43}$`));
});

test("lists a key with its default options and without its secret", async ({ admin, surveyId, feed }) => {
  const { body } = await admin.get(`/surveys/${surveyId}/feed-keys`).expect(200);

  expect(body.items).toEqual([
    {
      id: feed.keyId,
      name: "GIS office",
      choiceFormat: "values",
      language: "en",
      createdAt: START_TIME,
      lastUsedAt: null,
    },
  ]);
});

test("does not store the secret", async ({ pool, feed }) => {
  const { rows } = await pool.query("select * from feed_keys");

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(feed.secret);
});

test("refuses a language that the survey lacks", async ({ admin, surveyId }) => {
  const reply = await admin.post(`/surveys/${surveyId}/feed-keys`).send({ name: "GIS", language: "fr" });

  expect(reply.body).toMatchObject({ status: 422, detail: expect.stringContaining("body.language") });
});

test("refuses a key for an unpublished survey", async ({ admin }) => {
  const surveyId = await createDraftSurvey(admin);

  const reply = await admin.post(`/surveys/${surveyId}/feed-keys`).send({ name: "GIS" });

  expect(reply.body.code).toBe("survey_version_unknown");
});

test("serves labels in the key's language", async ({ admin, anonymous }) => {
  const surveyId = await createPublishedSurvey(admin, { definition: EDGE_CASE_DEFINITION });
  await createResponse(admin, surveyId, { answers: { species: "oak" } });
  const { path } = await createFeed(admin, surveyId, { choiceFormat: "labels", language: "ar" });

  const { body: page } = await anonymous.get(`${path}/collections/responses/items`).expect(200);

  expect(page.features[0].properties.species).toBe("بلوط");
});

test.for([
  { elapsedMs: MINUTE_MS - 1, expectedTime: START_TIME },
  { elapsedMs: MINUTE_MS, expectedTime: "2026-03-02T12:01:00.000Z" },
])(
  "reports $expectedTime as the last use after a second use $elapsedMs ms later",
  async ({ elapsedMs, expectedTime }, { admin, anonymous, clock, surveyId, feed }) => {
    await anonymous.get(feed.path).expect(200);
    clock.advanceTime(elapsedMs);
    await anonymous.get(feed.path).expect(200);

    const { body } = await admin.get(`/surveys/${surveyId}/feed-keys`);

    expect(body.items[0].lastUsedAt).toBe(expectedTime);
  },
);

test("stops only the revoked key's feed", async ({ admin, anonymous, surveyId, feed }) => {
  const otherFeed = await createFeed(admin, surveyId);

  await admin.delete(`/surveys/${surveyId}/feed-keys/${feed.keyId}`).expect(204);

  expect((await anonymous.get(feed.path)).status).toBe(404);
  expect((await anonymous.get(otherFeed.path)).status).toBe(200);
});

test("does not revoke a key through another survey", async ({ otherOrgAdmin, feed }) => {
  const otherSurveyId = await createPublishedSurvey(otherOrgAdmin);

  const reply = await otherOrgAdmin.delete(`/surveys/${otherSurveyId}/feed-keys/${feed.keyId}`);

  expect(reply.status).toBe(404);
});

test("stops a deleted survey's feed until it is restored", async ({ admin, anonymous, surveyId, feed }) => {
  await admin.delete(`/surveys/${surveyId}`).expect(204);
  const deletedReply = await anonymous.get(feed.path);
  await admin.post(`/surveys/${surveyId}/restore`).expect(204);
  const restoredReply = await anonymous.get(feed.path);

  expect([deletedReply.status, restoredReply.status]).toEqual([404, 200]);
});

test("refuses the secret as a Bearer token", async ({ anonymous, surveyId, feed }) => {
  const reply = await anonymous.get(`/surveys/${surveyId}`).auth(feed.secret, { type: "bearer" });

  expect(reply.status).toBe(401);
});

test("refuses a user's token as a secret", async ({ admin }) => {
  expect((await admin.get(`/feeds/${admin.token}`)).status).toBe(404);
});

test("logs a feed's paths without the secret", async ({ anonymous, logLines, feed }) => {
  await anonymous.get(`${feed.path}/collections`).expect(200);
  await anonymous.get(`/FEEDS/${feed.secret}`).expect(200);
  await anonymous.post(`${feed.path}/unknown`).expect(404);

  expect(logLines.join("")).toContain("/feeds/REDACTED/collections");
  expect(logLines.join("")).not.toContain(feed.secret);
});

test("logs a feed's failure without the secret", async ({ anonymous, pool, logLines, feed }) => {
  await pool.end();

  await anonymous.get(feed.path).expect(500);

  expect(logLines.join("")).toContain("request failed");
  expect(logLines.join("")).not.toContain(feed.secret);
});
