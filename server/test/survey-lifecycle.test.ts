import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import { declareFiles, PHOTO, uploadFile } from "./support/attachments.ts";
import { buildDefinition, buildEdit, buildSharing, buildSubmission } from "./support/factories.ts";
import { DAY_MS, START_TIME } from "./support/fake-clock.ts";
import { test } from "./support/public-surveys.ts";
import { createResponse, sendSubmission, updateSurvey } from "./support/requests.ts";
import { createWebMap } from "./support/web-maps.ts";

describe("a duplicate", () => {
  test("has the original's draft under the new title", async ({ admin, surveyId }) => {
    await admin.put(`/surveys/${surveyId}/draft`).send({ definition: buildDefinition() }).expect(200);

    const { body: copy } = await admin.post(`/surveys/${surveyId}/duplicate`).send({ title: "Park trees" });

    expect((await admin.get(`/surveys/${copy.id}/draft`)).body.definition).toEqual(
      buildDefinition({ title: "Park trees" }),
    );
  });

  test("is created once when the request is repeated with its id", async ({ admin, surveyId }) => {
    const copy = { id: randomUUID(), title: "Park trees" };
    await admin.post(`/surveys/${surveyId}/duplicate`).send(copy).expect(201);

    await admin.post(`/surveys/${surveyId}/duplicate`).send(copy).expect(201);

    expect((await admin.get("/survey-overviews")).body.items).toMatchObject([copy, { id: surveyId }]);
  });

  test("keeps the web map", async ({ admin, surveyId }) => {
    const webMapId = await createWebMap(admin);
    await updateSurvey(admin, surveyId, { webMapId });

    const { body: copy } = await admin.post(`/surveys/${surveyId}/duplicate`).send({ title: "Park trees" });

    expect(copy).toMatchObject({ webMapId });
  });

  test("of a public survey is unpublished and unshared", async ({ admin, surveyId }) => {
    await updateSurvey(admin, surveyId, { access: "public" });

    const { body: copy } = await admin.post(`/surveys/${surveyId}/duplicate`).send({ title: "Park trees" });

    expect(copy).toMatchObject({ version: null, access: "org", publicCode: null });
    expect((await admin.get(`/surveys/${copy.id}/sharing`)).body).toEqual(buildSharing());
  });
});

test("a new public code ends the old one", async ({ admin, anonymous, surveyId, publicCode }) => {
  const { body: survey } = await admin.post(`/surveys/${surveyId}/public-code`).expect(200);

  expect((await anonymous.get(`/public/${publicCode}`)).status).toBe(404);
  expect((await anonymous.get(`/public/${survey.publicCode}`)).body.id).toBe(surveyId);
});

describe("a deleted survey", () => {
  test("leaves the survey list", async ({ admin, member, surveyId }) => {
    await admin.delete(`/surveys/${surveyId}`).expect(204);

    expect((await member.get("/surveys")).body.items).toEqual([]);
  });

  test.for([
    "/surveys/SURVEY",
    "/surveys/SURVEY/draft",
    "/surveys/SURVEY/sharing",
    "/surveys/SURVEY/versions/1",
    "/surveys/SURVEY/responses",
    "/responses/RESPONSE",
  ])("gives 404 for %s", async (pathTemplate, { admin, surveyId }) => {
    const { id } = await createResponse(admin, surveyId);

    await admin.delete(`/surveys/${surveyId}`).expect(204);

    expect((await admin.get(pathTemplate.replace("SURVEY", surveyId).replace("RESPONSE", id))).status).toBe(
      404,
    );
  });

  test("is not found by its public code", async ({ admin, anonymous, surveyId, publicCode }) => {
    await admin.delete(`/surveys/${surveyId}`).expect(204);

    expect((await anonymous.get(`/public/${publicCode}`)).status).toBe(404);
  });

  test("gives its public code no address search", async ({ admin, anonymous, surveyId, publicCode }) => {
    await admin.delete(`/surveys/${surveyId}`).expect(204);

    expect((await anonymous.get("/geocode").query({ q: "mill", publicCode })).status).toBe(404);
  });

  test("refuses an anonymous response", async ({ admin, anonymous, surveyId, publicCode }) => {
    await admin.delete(`/surveys/${surveyId}`).expect(204);

    expect((await sendSubmission(anonymous, surveyId, buildSubmission({ publicCode }))).status).toBe(404);
  });

  test("refuses an edit with survey_deleted, which a phone can retry", async ({
    admin,
    member,
    surveyId,
  }) => {
    const response = await createResponse(member, surveyId, declareFiles(PHOTO));
    await admin.delete(`/surveys/${surveyId}`).expect(204);

    const reply = await member.put(`/responses/${response.id}`).send(buildEdit(response));

    expect(reply.body.code).toBe("survey_deleted");
  });

  test("refuses a file with survey_deleted, which a phone can retry", async ({ admin, member, surveyId }) => {
    const response = await createResponse(member, surveyId, declareFiles(PHOTO));
    await admin.delete(`/surveys/${surveyId}`).expect(204);

    const reply = await uploadFile(member, response.id, PHOTO);

    expect(reply.body.code).toBe("survey_deleted");
  });

  test("accepts a refused response once it is restored", async ({ admin, member, surveyId }) => {
    const submission = buildSubmission();
    await admin.delete(`/surveys/${surveyId}`).expect(204);
    await sendSubmission(member, surveyId, submission).expect(404);

    await admin.post(`/surveys/${surveyId}/restore`).expect(204);

    expect((await sendSubmission(member, surveyId, submission)).status).toBe(201);
  });

  test("accepts a refused file once it is restored", async ({
    admin,
    anonymous,
    surveyId,
    anonymousResponse,
  }) => {
    await admin.delete(`/surveys/${surveyId}`).expect(204);
    await uploadFile(anonymous, anonymousResponse.id, PHOTO).expect(404);

    await admin.post(`/surveys/${surveyId}/restore`).expect(204);

    expect((await uploadFile(anonymous, anonymousResponse.id, PHOTO)).status).toBe(201);
  });

  test("stays among the overviews with the time of its first deletion", async ({
    admin,
    surveyId,
    clock,
  }) => {
    await admin.delete(`/surveys/${surveyId}`).expect(204);
    clock.advanceTime(29 * DAY_MS);

    await admin.delete(`/surveys/${surveyId}`).expect(204);

    expect((await admin.get("/survey-overviews")).body.items).toMatchObject([{ deletedAt: START_TIME }]);
  });

  test("is not among the overviews after 30 days", async ({ admin, surveyId, clock }) => {
    await admin.delete(`/surveys/${surveyId}`).expect(204);

    clock.advanceTime(30 * DAY_MS);

    expect((await admin.get("/survey-overviews")).body.items).toEqual([]);
  });

  test("cannot be restored after 30 days", async ({ admin, surveyId, clock }) => {
    await admin.delete(`/surveys/${surveyId}`).expect(204);

    clock.advanceTime(30 * DAY_MS);

    expect((await admin.post(`/surveys/${surveyId}/restore`)).status).toBe(404);
  });
});
