import type { Test } from "supertest";
import { describe, expect } from "vitest";
import { buildDefinition, buildQuestion } from "./support/factories.ts";
import { START_TIME } from "./support/fake-clock.ts";
import { test as baseTest, type Client } from "./support/fixtures.ts";
import {
  countByStatus,
  createPublishedSurvey,
  createResponse,
  publishVersion,
  runInParallel,
} from "./support/requests.ts";

const test = baseTest.extend<{ surveyId: string }>({
  surveyId: async ({ admin }, provide) => provide(await createPublishedSurvey(admin)),
});

function sendDraft(admin: Client, surveyId: string, title: string, baseRevision?: number): Test {
  return admin
    .put(`/surveys/${surveyId}/draft`)
    .send({ definition: buildDefinition({ title }), baseRevision });
}

describe("PUT /surveys/:id/draft", () => {
  test("omits the definition with return=minimal", async ({ admin, surveyId }) => {
    const reply = await sendDraft(admin, surveyId, "Park trees", 1).query({ return: "minimal" });

    expect(reply.body).toEqual({ revision: 2, updatedAt: START_TIME, updatedByName: "Admin" });
  });

  test("keeps the stored draft when baseRevision is stale", async ({ admin, surveyId }) => {
    await sendDraft(admin, surveyId, "Park trees", 1).expect(200);

    const reply = await sendDraft(admin, surveyId, "Garden trees", 1);

    expect(reply).toMatchObject({ status: 409, body: { code: "draft_conflict" } });
    expect((await admin.get(`/surveys/${surveyId}/draft`)).body).toMatchObject({
      revision: 2,
      definition: { title: "Park trees" },
    });
  });

  test("acknowledges a replay with the same revision", async ({ admin, surveyId }) => {
    await sendDraft(admin, surveyId, "Park trees", 1).expect(200);

    expect(await sendDraft(admin, surveyId, "Park trees", 1)).toMatchObject({
      status: 200,
      body: { revision: 2 },
    });
  });

  test("stores only one of several parallel edits of a revision", async ({ admin, surveyId }) => {
    const replies = await runInParallel(5, (index) => sendDraft(admin, surveyId, `Edit ${index}`, 1));

    expect(countByStatus(replies)).toEqual({ 200: 1, 409: 4 });
  });
});

describe("publishing", () => {
  test.for([
    { draftRevision: 1, status: 409 },
    { draftRevision: 2, status: 201 },
  ])(
    "revision $draftRevision of a draft at revision 2 gives $status",
    async ({ draftRevision, status }, { admin, surveyId }) => {
      await sendDraft(admin, surveyId, "Park trees").expect(200);

      const reply = await admin.post(`/surveys/${surveyId}/versions`).query({ draftRevision });

      expect(reply.status).toBe(status);
    },
  );

  test("refuses another type under a name that any earlier version used", async ({ admin, surveyId }) => {
    await publishVersion(admin, surveyId, buildDefinition({ questions: [buildQuestion("height")] }));
    const definition = buildDefinition({ questions: [buildQuestion("species", { type: "geopoint" })] });
    await admin.put(`/surveys/${surveyId}/draft`).send({ definition }).expect(200);

    const reply = await admin.post(`/surveys/${surveyId}/versions`);

    expect(reply.body).toMatchObject({
      code: "invalid_definition",
      issues: [{ code: "incompatible_type_change", questionName: "species" }],
    });
  });
});

test("the published questions name the latest version of each name and type", async ({ admin, surveyId }) => {
  const height = buildQuestion("height", { type: "integer" });
  await publishVersion(admin, surveyId, buildDefinition({ questions: [buildQuestion("species"), height] }));
  await publishVersion(admin, surveyId, buildDefinition({ questions: [{ ...height, type: "decimal" }] }));

  const reply = await admin.get(`/surveys/${surveyId}/published-questions`);

  expect(reply.body.items).toEqual([
    { name: "height", type: "decimal", version: 3 },
    { name: "height", type: "integer", version: 2 },
    { name: "species", type: "text", version: 2 },
  ]);
});

test("the version list has each version's publisher and response count", async ({ admin, surveyId }) => {
  await createResponse(admin, surveyId);
  await publishVersion(admin, surveyId, buildDefinition());

  const reply = await admin.get(`/surveys/${surveyId}/versions`);

  expect(reply.body.items).toMatchObject([
    { version: 2, publishedByName: "Admin", responseCount: 0 },
    { version: 1, publishedByName: "Admin", responseCount: 1 },
  ]);
});
