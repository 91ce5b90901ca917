import { describe, expect } from "vitest";
import { declareFiles, PHOTO, uploadFile } from "./support/attachments.ts";
import { buildEdit, buildSubmission } from "./support/factories.ts";
import { DAY_MS } from "./support/fake-clock.ts";
import { test } from "./support/public-surveys.ts";
import {
  createResponse,
  retireVersion,
  sendSubmission,
  setSharing,
  updateSurvey,
} from "./support/requests.ts";

// Each survey closes at START_TIME.
const BEFORE_CLOSING = "2026-03-02T11:59:00Z";
const AFTER_CLOSING = "2026-03-02T12:01:00Z";
const CLOSED_REPLY = { status: 409, body: { code: "survey_closed" } };

describe("a new response to a closed survey", () => {
  test.beforeEach(({ admin, surveyId }) => updateSurvey(admin, surveyId, { isClosed: true }));

  test.for(["member", "admin"] as const)(
    "is refused if the %s started it after closing",
    async (role, { admin, member, surveyId }) => {
      const submission = buildSubmission({ createdAt: AFTER_CLOSING });

      expect(await sendSubmission({ admin, member }[role], surveyId, submission)).toMatchObject(CLOSED_REPLY);
    },
  );

  test("is refused from an anonymous caller who started it before closing", async ({
    anonymous,
    surveyId,
    publicCode,
  }) => {
    const submission = buildSubmission({ publicCode, createdAt: BEFORE_CLOSING });

    expect(await sendSubmission(anonymous, surveyId, submission)).toMatchObject(CLOSED_REPLY);
  });

  test("is refused as closed when its version is also retired", async ({ admin, member, surveyId }) => {
    await retireVersion(admin, surveyId, 1);

    const reply = await sendSubmission(member, surveyId, buildSubmission({ createdAt: AFTER_CLOSING }));

    expect(reply).toMatchObject(CLOSED_REPLY);
  });

  test.for([{ isClosed: true }, { allowEdit: false }])(
    "is still refused after the later update %o",
    async (update, { admin, member, surveyId, clock }) => {
      clock.advanceTime(DAY_MS);
      await updateSurvey(admin, surveyId, update);

      const reply = await sendSubmission(member, surveyId, buildSubmission({ createdAt: AFTER_CLOSING }));

      expect(reply).toMatchObject(CLOSED_REPLY);
    },
  );

  test("is accepted from a member who started it before closing", async ({ member, surveyId }) => {
    const submission = buildSubmission({ createdAt: BEFORE_CLOSING, submittedAt: AFTER_CLOSING });

    expect(await sendSubmission(member, surveyId, submission)).toMatchObject({ status: 201 });
  });

  test("is accepted once the survey is reopened", async ({ admin, member, surveyId }) => {
    await updateSurvey(admin, surveyId, { isClosed: false });

    const reply = await sendSubmission(member, surveyId, buildSubmission({ createdAt: AFTER_CLOSING }));

    expect(reply.status).toBe(201);
  });
});

describe("a closed survey", () => {
  test("stays in a member's list", async ({ admin, member, surveyId }) => {
    await updateSurvey(admin, surveyId, { isClosed: true });

    const reply = await member.get("/surveys");

    expect(reply.body.items).toMatchObject([{ id: surveyId, isClosed: true }]);
  });

  test("acknowledges a replay from a device whose clock is ahead", async ({ admin, member, surveyId }) => {
    const original = await createResponse(member, surveyId, { createdAt: AFTER_CLOSING });
    await updateSurvey(admin, surveyId, { isClosed: true });

    expect(await sendSubmission(member, surveyId, original)).toMatchObject({ status: 200 });
  });

  test("accepts an edit", async ({ admin, member, surveyId }) => {
    const edit = buildEdit(await createResponse(member, surveyId), { createdAt: AFTER_CLOSING });
    await updateSurvey(admin, surveyId, { isClosed: true });

    expect(await member.put(`/responses/${edit.id}`).send(edit)).toMatchObject({ status: 201 });
  });

  test("accepts an upload", async ({ admin, member, surveyId }) => {
    const { id } = await createResponse(member, surveyId, declareFiles(PHOTO));
    await updateSurvey(admin, surveyId, { isClosed: true });

    expect(await uploadFile(member, id, PHOTO)).toMatchObject({ status: 201 });
  });

  test("lets a member list and read their responses after it is also unshared", async ({
    admin,
    member,
    surveyId,
  }) => {
    const { id } = await createResponse(member, surveyId);
    await updateSurvey(admin, surveyId, { isClosed: true });
    await setSharing(admin, surveyId, {}).expect(200);

    const { body: page } = await member.get(`/surveys/${surveyId}/responses`);
    const { body: response } = await member.get(`/responses/${id}`);

    expect([...page.items, response]).toMatchObject([{ id }, { id }]);
  });
});
