import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import { declareFiles, downloadFile, PHOTO, test, uploadFile } from "./support/attachments.ts";
import { buildEdit, buildSubmission } from "./support/factories.ts";
import { DAY_MS, MINUTE_MS, START_TIME } from "./support/fake-clock.ts";
import type { Client } from "./support/fixtures.ts";
import { ID_TAKEN_REPLY } from "./support/replies.ts";
import {
  createPublishedSurvey,
  createResponse,
  enablePublicAccess,
  sendSubmission,
} from "./support/requests.ts";

/** Returns `changedCount`. */
async function changeResponses(
  admin: Client,
  action: "delete" | "restore",
  surveyId: string,
  ...responseIds: string[]
): Promise<number> {
  const reply = await admin
    .post(`/surveys/${surveyId}/responses/${action}`)
    .send({ responseIds })
    .expect(200);
  return reply.body.changedCount;
}

async function listResponseIds(client: Client, surveyId: string): Promise<string[]> {
  const { body: page } = await client.get(`/surveys/${surveyId}/responses`).expect(200);
  return page.items.map(({ id }: { id: string }) => id);
}

describe("deleting", () => {
  test("removes only the named responses from their author's list", async ({ admin, member }) => {
    const surveyId = await createPublishedSurvey(admin);
    const remaining = await createResponse(member, surveyId);
    const deleted = await createResponse(member, surveyId);

    const changedCount = await changeResponses(admin, "delete", surveyId, deleted.id, randomUUID());

    expect(changedCount).toBe(1);
    expect(await listResponseIds(member, surveyId)).toEqual([remaining.id]);
  });

  test("ignores a response of another organization", async ({ otherOrgAdmin, photoResponse }) => {
    const otherSurveyId = await createPublishedSurvey(otherOrgAdmin);

    expect(await changeResponses(otherOrgAdmin, "delete", otherSurveyId, photoResponse.id)).toBe(0);
  });

  test("keeps the time of the first deletion", async ({ admin, surveyId, photoResponse, clock }) => {
    await changeResponses(admin, "delete", surveyId, photoResponse.id);
    clock.advanceTime(DAY_MS);

    await changeResponses(admin, "delete", surveyId, photoResponse.id);

    expect((await admin.get(`/responses/${photoResponse.id}`)).body.deletedAt).toBe(START_TIME);
  });

  test("removes it from the survey's overview", async ({ admin, member, clock }) => {
    const surveyId = await createPublishedSurvey(admin);
    await createResponse(member, surveyId);
    clock.advanceTime(MINUTE_MS);
    await changeResponses(admin, "delete", surveyId, (await createResponse(admin, surveyId)).id);

    const { body: overview } = await admin.get(`/survey-overviews/${surveyId}`).expect(200);

    expect(overview).toMatchObject({ responseCount: 1, lastResponse: { receivedAt: START_TIME } });
    expect(overview.dailyResponseCounts.at(-1)).toBe(1);
  });

  test("removes it from its version's count", async ({ admin, surveyId, photoResponse }) => {
    await changeResponses(admin, "delete", surveyId, photoResponse.id);

    const { body: versions } = await admin.get(`/surveys/${surveyId}/versions`).expect(200);

    expect(versions.items).toMatchObject([{ responseCount: 0 }]);
  });

  test("leaves its files readable by an admin and by its author", async ({
    admin,
    member,
    surveyId,
    photoResponse,
  }) => {
    await uploadFile(member, photoResponse.id, PHOTO).expect(201);

    await changeResponses(admin, "delete", surveyId, photoResponse.id);

    expect((await downloadFile(admin, photoResponse.id, PHOTO)).body).toEqual(PHOTO.content);
    expect((await downloadFile(member, photoResponse.id, PHOTO)).body).toEqual(PHOTO.content);
  });
});

describe("restoring", () => {
  test("lists the response again just before 30 days", async ({ admin, surveyId, photoResponse, clock }) => {
    await changeResponses(admin, "delete", surveyId, photoResponse.id);
    clock.advanceTime(30 * DAY_MS - 1);

    await changeResponses(admin, "restore", surveyId, photoResponse.id);

    expect(await listResponseIds(admin, surveyId)).toEqual([photoResponse.id]);
  });

  test("changes nothing after 30 days", async ({ admin, surveyId, photoResponse, clock }) => {
    await changeResponses(admin, "delete", surveyId, photoResponse.id);
    clock.advanceTime(30 * DAY_MS);

    expect(await changeResponses(admin, "restore", surveyId, photoResponse.id)).toBe(0);
  });

  test("ignores a response of another organization", async ({
    admin,
    otherOrgAdmin,
    surveyId,
    photoResponse,
  }) => {
    await changeResponses(admin, "delete", surveyId, photoResponse.id);
    const otherSurveyId = await createPublishedSurvey(otherOrgAdmin);

    expect(await changeResponses(otherOrgAdmin, "restore", otherSurveyId, photoResponse.id)).toBe(0);
  });
});

describe("a phone's request for a deleted response", () => {
  test("a replay is acknowledged and restores nothing", async ({
    admin,
    member,
    surveyId,
    photoResponse,
  }) => {
    await changeResponses(admin, "delete", surveyId, photoResponse.id);

    const reply = await sendSubmission(member, surveyId, photoResponse);

    expect(reply).toMatchObject({ status: 200, body: { missingAttachmentIds: [PHOTO.id] } });
    expect(await listResponseIds(member, surveyId)).toEqual([]);
  });

  test("a late file is stored, so a restored response is complete", async ({
    admin,
    member,
    surveyId,
    photoResponse,
  }) => {
    await changeResponses(admin, "delete", surveyId, photoResponse.id);

    await uploadFile(member, photoResponse.id, PHOTO).expect(201);

    await changeResponses(admin, "restore", surveyId, photoResponse.id);
    const { body: response } = await admin.get(`/responses/${photoResponse.id}`);
    expect(response.attachments).toMatchObject([{ isReceived: true }]);
  });

  test("an edit is refused with response_id_taken", async ({ admin, member }) => {
    const surveyId = await createPublishedSurvey(admin, { allowEdit: true });
    const original = await createResponse(member, surveyId);
    await changeResponses(admin, "delete", surveyId, original.id);

    const reply = await member.put(`/responses/${original.id}`).send(buildEdit(original));

    expect(reply).toMatchObject(ID_TAKEN_REPLY);
  });

  test("an anonymous edit is refused with response_id_taken", async ({ admin, anonymous, surveyId }) => {
    const publicCode = await enablePublicAccess(admin, surveyId);
    const original = buildSubmission({ ...declareFiles(PHOTO), publicCode });
    await sendSubmission(anonymous, surveyId, original).expect(201);
    await changeResponses(admin, "delete", surveyId, original.id);

    const reply = await sendSubmission(anonymous, surveyId, buildEdit(original, declareFiles()));

    expect(reply).toMatchObject(ID_TAKEN_REPLY);
  });

  test("a refused edit is accepted once the response is restored", async ({ admin, member }) => {
    const surveyId = await createPublishedSurvey(admin, { allowEdit: true });
    const edit = buildEdit(await createResponse(member, surveyId));
    await changeResponses(admin, "delete", surveyId, edit.id);
    await sendSubmission(member, surveyId, edit).expect(409);
    await changeResponses(admin, "restore", surveyId, edit.id);

    expect((await sendSubmission(member, surveyId, edit)).status).toBe(201);
  });

  // The phone reads the current revision id before it overwrites after a revision_conflict.
  test("its author can still read it by id", async ({ admin, member, surveyId, photoResponse }) => {
    await changeResponses(admin, "delete", surveyId, photoResponse.id);

    const reply = await member.get(`/responses/${photoResponse.id}`);

    expect(reply.body).toMatchObject({ revisionId: photoResponse.revisionId, deletedAt: START_TIME });
  });
});
