import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import {
  buildChange,
  buildPhotoSubmission,
  buildProblem,
  buildReceipt,
  buildSubmission,
  FUTURE_TIMESTAMP,
  PHOTO_CONTENT,
  TREE_PHOTO,
} from "./support/factories";
import { test } from "./support/fixtures";

describe.for([
  { method: "POST", sendChange: (phone, surveyId, change) => phone.submitResponse(surveyId, change) },
  { method: "PUT", sendChange: (phone, _surveyId, change) => phone.editResponse(change) },
])("a change by $method", ({ sendChange }) => {
  test("replaces the answers with allowEdit", async ({ admin, phone, surveyId, storedSubmission }) => {
    const change = buildChange(storedSubmission);
    await admin.updateSurvey(surveyId, { allowEdit: true });

    const reply = await sendChange(phone, surveyId, change);

    const { revisionId, answers } = change;
    expect(reply).toEqual(buildReceipt(201, change));
    expect((await phone.get(`/responses/${change.id}`)).body).toMatchObject({ revisionId, answers });
  });

  test("is refused without allowEdit", async ({ phone, surveyId, storedSubmission }) => {
    const reply = await sendChange(phone, surveyId, buildChange(storedSubmission));

    expect(reply).toEqual(buildProblem(409, "response_already_received"));
  });
});

describe("with allowEdit", () => {
  test.beforeEach(async ({ admin, surveyId }) => {
    await admin.updateSurvey(surveyId, { allowEdit: true });
  });

  test("an edit keeps the response's times", async ({ phone, storedSubmission }) => {
    const { id, createdAt, submittedAt } = storedSubmission;
    const change = buildChange(storedSubmission, {
      createdAt: FUTURE_TIMESTAMP,
      submittedAt: FUTURE_TIMESTAMP,
    });

    await phone.editResponse(change);

    const { body } = await phone.get(`/responses/${id}`);
    expect(body).toMatchObject({ revisionId: change.revisionId, createdAt, submittedAt });
  });

  test("a replay of a replaced revision changes nothing", async ({ phone, surveyId, storedSubmission }) => {
    const change = buildChange(storedSubmission);
    await phone.editResponse(change);

    const reply = await phone.submitResponse(surveyId, storedSubmission);

    expect(reply).toEqual(buildReceipt(200, storedSubmission));
    expect((await phone.get(`/responses/${change.id}`)).body.answers).toEqual(change.answers);
  });

  test("an edit conflicts with someone else's", async ({ adminPhone, phone, storedSubmission }) => {
    await adminPhone.editResponse(buildChange(storedSubmission));

    const reply = await phone.editResponse(buildChange(storedSubmission));

    expect(reply).toEqual(buildProblem(409, "revision_conflict"));
  });

  test("an edit applies when any of its base revisions is current", async ({ phone, storedSubmission }) => {
    const baseRevisionIds = [randomUUID(), storedSubmission.revisionId, randomUUID()];
    const change = buildChange(storedSubmission, { baseRevisionIds });

    expect(await phone.editResponse(change)).toEqual(buildReceipt(201, change));
  });

  test("another member cannot edit the response", async ({ colleaguePhone, storedSubmission }) => {
    const reply = await colleaguePhone.editResponse(buildChange(storedSubmission));

    expect(reply).toEqual(buildProblem(404, "not_found"));
  });

  test("PUT does not create a response", async ({ phone }) => {
    expect(await phone.editResponse(buildSubmission())).toEqual(buildProblem(404, "not_found"));
  });
});

describe("without allowEdit", () => {
  test("an admin's edit applies and keeps the author", async ({ adminPhone, phone, storedSubmission }) => {
    const change = buildChange(storedSubmission);

    await adminPhone.editResponse(change);

    const { body } = await phone.get(`/responses/${change.id}`);
    expect(body).toMatchObject({ answers: change.answers, userId: phone.user.id });
  });

  test("the author can change a response while a file is missing", async ({ phone, surveyId }) => {
    const submission = buildPhotoSubmission([TREE_PHOTO]);
    const change = buildChange(submission);
    await phone.submitResponse(surveyId, submission);

    expect(await phone.submitResponse(surveyId, change)).toEqual(buildReceipt(201, change));
  });

  test("the author cannot change a response after its last file", async ({ phone, surveyId }) => {
    const submission = buildPhotoSubmission([TREE_PHOTO]);
    await phone.submitResponse(surveyId, submission);
    await phone.uploadFile(submission.id, TREE_PHOTO.id, PHOTO_CONTENT);

    const reply = await phone.submitResponse(surveyId, buildChange(submission));

    expect(reply).toEqual(buildProblem(409, "response_already_received"));
  });
});
