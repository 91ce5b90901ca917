import { expect } from "vitest";
import {
  buildChange,
  buildProblem,
  buildReceipt,
  PHOTO_CONTENT,
  SITE_PHOTO,
  TREE_PHOTO,
} from "./support/factories";
import { test } from "./support/fixtures";

test.beforeEach(async ({ admin, surveyId, photoSubmission }) => {
  await admin.updateSurvey(surveyId, { allowEdit: true });
  await admin.deleteResponse(surveyId, photoSubmission.id);
});

test("a deleted response is not listed", async ({ phone, surveyId }) => {
  const { body } = await phone.get(`/surveys/${surveyId}/responses`);

  expect(body.items).toEqual([]);
});

test("a replay of a deleted response is acknowledged", async ({ phone, surveyId, photoSubmission }) => {
  const reply = await phone.submitResponse(surveyId, photoSubmission);

  expect(reply).toEqual(buildReceipt(200, photoSubmission, [SITE_PHOTO.id]));
});

test("a deleted response takes its missing file", async ({ phone, photoSubmission }) => {
  const { status } = await phone.uploadFile(photoSubmission.id, SITE_PHOTO.id, PHOTO_CONTENT);

  expect(status).toBe(201);
});

test("a deleted response takes no edit", async ({ phone, photoSubmission }) => {
  const reply = await phone.editResponse(buildChange(photoSubmission));

  expect(reply).toEqual(buildProblem(409, "response_id_taken"));
});

test("the author reads a deleted response by id", async ({ phone, photoSubmission }) => {
  const { body } = await phone.get(`/responses/${photoSubmission.id}`);

  expect(body).toMatchObject({ answers: photoSubmission.answers, deletedAt: expect.any(String) });
});

test("the author downloads a deleted response's file", async ({ phone, photoSubmission }) => {
  const { content } = await phone.downloadFile(photoSubmission.id, TREE_PHOTO.id);

  expect(content).toEqual(PHOTO_CONTENT);
});
