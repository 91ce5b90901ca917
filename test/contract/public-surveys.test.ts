import { describe, expect } from "vitest";
import { DEMO_ORGANIZATION_NAME } from "@/dev/demo/logins";
import {
  buildChange,
  buildPhotoSubmission,
  buildProblem,
  buildReceipt,
  buildSubmission,
  DEFINITION,
  PHOTO_CONTENT,
  TREE_PHOTO,
} from "./support/factories";
import { test } from "./support/fixtures";

const UNKNOWN_CODE = "ABCDEFGHJK";

test("a code has 10 unambiguous characters", ({ publicCode }) => {
  expect(publicCode).toMatch(/^[2-9A-HJKMNP-TV-Z]{10}$/);
});

test("a code opens its survey without a token", async ({ anonymousPhone, surveyId, publicCode }) => {
  const { body } = await anonymousPhone.get(`/public/${publicCode}`);

  expect(body).toEqual({
    id: surveyId,
    publicCode,
    orgName: DEMO_ORGANIZATION_NAME,
    title: DEFINITION.title,
    version: 1,
    definition: DEFINITION,
    webMap: { id: null, projectionWkid: 3857, layers: [], bookmarks: [], hasAddressSearch: true },
  });
});

test("a code's case, spaces and dashes are ignored", async ({ anonymousPhone, publicCode }) => {
  const typedCode = `${publicCode.slice(0, 5)} - ${publicCode.slice(5)}`.toLowerCase();

  const { body } = await anonymousPhone.get(`/public/${encodeURIComponent(typedCode)}`);

  expect(body.publicCode).toBe(publicCode);
});

test("an unknown code is not found", async ({ anonymousPhone }) => {
  expect(await anonymousPhone.get(`/public/${UNKNOWN_CODE}`)).toEqual(buildProblem(404, "not_found"));
});

test("stores an anonymous response with no author", async ({ adminPhone, submitAnonymously }) => {
  const submission = buildSubmission();

  const reply = await submitAnonymously(submission);

  const { body } = await adminPhone.get(`/responses/${submission.id}`);
  expect(reply).toEqual(buildReceipt(201, submission));
  expect(body).toMatchObject({ userId: null, userEmail: null, userDisplayName: null });
});

test.for([
  ["no code", undefined, buildProblem(401, "unauthenticated")],
  ["another code", UNKNOWN_CODE, buildProblem(404, "not_found")],
])("refuses an anonymous response with %s", async ([, publicCode, expectedReply], { submitAnonymously }) => {
  expect(await submitAnonymously(buildSubmission({ publicCode }))).toEqual(expectedReply);
});

test("accepts an anonymous response's file without a token", async ({
  anonymousPhone,
  submitAnonymously,
}) => {
  const submission = buildPhotoSubmission([TREE_PHOTO]);
  await submitAnonymously(submission);

  const reply = await anonymousPhone.uploadFile(submission.id, TREE_PHOTO.id, PHOTO_CONTENT);

  expect(reply).toMatchObject({ status: 201, body: { missingAttachmentIds: [] } });
});

test("accepts an anonymous change while a file is missing", async ({ submitAnonymously }) => {
  const submission = buildPhotoSubmission([TREE_PHOTO]);
  const change = buildChange(submission);
  await submitAnonymously(submission);

  expect(await submitAnonymously(change)).toEqual(buildReceipt(201, change));
});

test("refuses an anonymous change that lacks the current revision", async ({ submitAnonymously }) => {
  const submission = buildPhotoSubmission([TREE_PHOTO]);
  await submitAnonymously(submission);

  const reply = await submitAnonymously(buildChange(submission, { baseRevisionIds: [] }));

  expect(reply).toEqual(buildProblem(409, "response_id_taken"));
});

test("refuses an anonymous change to a member's response", async ({
  storedSubmission,
  submitAnonymously,
}) => {
  const reply = await submitAnonymously(buildChange(storedSubmission));

  expect(reply).toEqual(buildProblem(409, "response_id_taken"));
});

test("allowEdit does not apply to an anonymous author", async ({ admin, surveyId, submitAnonymously }) => {
  const submission = buildSubmission();
  await admin.updateSurvey(surveyId, { allowEdit: true });
  await submitAnonymously(submission);

  const reply = await submitAnonymously(buildChange(submission));

  expect(reply).toEqual(buildProblem(409, "response_already_received"));
});

describe.for([
  ["closed", { isClosed: true }, buildProblem(409, "survey_closed")],
  ["no longer public", { access: "org" }, buildProblem(404, "not_found")],
])("a survey that is %s", ([, update, expectedRefusal]) => {
  test("does not open", async ({ admin, anonymousPhone, surveyId, publicCode }) => {
    await admin.updateSurvey(surveyId, update);

    expect(await anonymousPhone.get(`/public/${publicCode}`)).toEqual(expectedRefusal);
  });

  test("refuses a new anonymous response", async ({ admin, surveyId, submitAnonymously }) => {
    await admin.updateSurvey(surveyId, update);

    expect(await submitAnonymously(buildSubmission())).toEqual(expectedRefusal);
  });

  test("accepts an anonymous replay", async ({ admin, surveyId, submitAnonymously }) => {
    const submission = buildSubmission();
    await submitAnonymously(submission);
    await admin.updateSurvey(surveyId, update);

    expect(await submitAnonymously(submission)).toEqual(buildReceipt(200, submission));
  });
});
