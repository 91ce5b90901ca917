import { describe, expect } from "vitest";
import { declareFiles, PHOTO, uploadFile } from "./support/attachments.ts";
import { buildDefinition, buildEdit, buildSubmission } from "./support/factories.ts";
import { START_TIME } from "./support/fake-clock.ts";
import { DEFINITION, test } from "./support/public-surveys.ts";
import { NOT_FOUND_REPLY } from "./support/replies.ts";
import {
  createResponse,
  publishVersion,
  retireVersion,
  sendSubmission,
  setSharing,
} from "./support/requests.ts";

const RETIRED_REPLY = { status: 409, body: { code: "survey_version_retired" } };

test("GET /surveys/:id/versions lists the versions, newest first", async ({ admin, surveyId }) => {
  await retireVersion(admin, surveyId, 1);

  const reply = await admin.get(`/surveys/${surveyId}/versions`);

  expect(reply.body.items).toMatchObject([
    { version: 2, isRetired: false, publishedAt: START_TIME },
    { version: 1, isRetired: true, publishedAt: START_TIME },
  ]);
});

describe("GET /surveys/:id/versions/:version", () => {
  test.for([
    ["2", 404],
    ["0", 422],
    ["latest", 422],
    ["2147483648", 422],
  ])("answers version %s with %i", async ([version, expectedStatus], { member, surveyId }) => {
    const reply = await member.get(`/surveys/${surveyId}/versions/${version}`);

    expect(reply.status).toBe(expectedStatus);
  });

  test("does not find an unshared survey for a member with no response", async ({
    admin,
    member,
    otherMember,
    surveyId,
  }) => {
    await createResponse(member, surveyId);
    await setSharing(admin, surveyId, {}).expect(200);

    const reply = await otherMember.get(`/surveys/${surveyId}/versions/1`);

    expect(reply).toMatchObject(NOT_FOUND_REPLY);
  });

  test("returns an unshared survey's version to a member with a response", async ({
    admin,
    member,
    surveyId,
  }) => {
    await createResponse(member, surveyId);
    await setSharing(admin, surveyId, {}).expect(200);

    const reply = await member.get(`/surveys/${surveyId}/versions/1`);

    expect(reply.status).toBe(200);
  });

  test("returns a retired version with its own definition", async ({ admin, member, surveyId }) => {
    await publishVersion(admin, surveyId, buildDefinition({ title: "Park trees" }));
    await retireVersion(admin, surveyId, 1);

    const reply = await member.get(`/surveys/${surveyId}/versions/1`);

    expect(reply.body).toEqual({ version: 1, isRetired: true, definition: DEFINITION });
  });
});

describe("PATCH /surveys/:id/versions/:version", () => {
  test("does not find a version that is not published", async ({ admin, surveyId }) => {
    const reply = await admin.patch(`/surveys/${surveyId}/versions/2`).send({ isRetired: true });

    expect(reply).toMatchObject(NOT_FOUND_REPLY);
  });

  test("refuses to retire the latest version", async ({ admin, surveyId }) => {
    const reply = await admin.patch(`/surveys/${surveyId}/versions/1`).send({ isRetired: true });

    expect(reply).toMatchObject({ status: 409, body: { code: "cannot_retire_latest_version" } });
  });

  test("restores a version, which accepts new responses again", async ({ admin, member, surveyId }) => {
    await retireVersion(admin, surveyId, 1);

    await admin.patch(`/surveys/${surveyId}/versions/1`).send({ isRetired: false }).expect(200);

    expect(await sendSubmission(member, surveyId, buildSubmission())).toMatchObject({ status: 201 });
  });
});

describe("a retired version", () => {
  test("refuses a new response", async ({ admin, member, surveyId }) => {
    await retireVersion(admin, surveyId, 1);

    expect(await sendSubmission(member, surveyId, buildSubmission())).toMatchObject(RETIRED_REPLY);
  });

  test("refuses a new anonymous response", async ({ admin, anonymous, surveyId, publicCode }) => {
    await retireVersion(admin, surveyId, 1);

    const reply = await sendSubmission(anonymous, surveyId, buildSubmission({ publicCode }));

    expect(reply).toMatchObject(RETIRED_REPLY);
  });

  test("refuses an edit that moves a response to it", async ({ admin, member, surveyId }) => {
    await retireVersion(admin, surveyId, 1);
    const original = await createResponse(member, surveyId, { surveyVersion: 2 });

    const reply = await sendSubmission(member, surveyId, buildEdit(original, { surveyVersion: 1 }));

    expect(reply).toMatchObject(RETIRED_REPLY);
  });

  test("acknowledges a replay", async ({ admin, member, surveyId }) => {
    const original = await createResponse(member, surveyId);
    await retireVersion(admin, surveyId, 1);

    expect(await sendSubmission(member, surveyId, original)).toMatchObject({ status: 200 });
  });

  test("accepts an edit of a response that is stored on it", async ({ admin, member, surveyId }) => {
    const edit = buildEdit(await createResponse(member, surveyId));
    await retireVersion(admin, surveyId, 1);

    expect(await member.put(`/responses/${edit.id}`).send(edit)).toMatchObject({ status: 201 });
  });

  test("accepts an upload", async ({ admin, member, surveyId }) => {
    const { id } = await createResponse(member, surveyId, declareFiles(PHOTO));
    await retireVersion(admin, surveyId, 1);

    expect(await uploadFile(member, id, PHOTO)).toMatchObject({ status: 201 });
  });
});
