import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import {
  buildChange,
  buildPhotoSubmission,
  buildProblem,
  buildReceipt,
  buildSubmission,
  PHOTO_CONTENT,
  SITE_PHOTO,
  TREE_PHOTO,
} from "./support/factories";
import { test } from "./support/fixtures";

function buildUploadReceipt(status: 200 | 201, attachmentId: string, missingAttachmentIds: string[]) {
  return { status, body: { attachmentId, remoteKey: expect.any(String), missingAttachmentIds } };
}

test("a receipt asks for every declared file", async ({ phone, surveyId }) => {
  const submission = buildPhotoSubmission([TREE_PHOTO, SITE_PHOTO]);

  const reply = await phone.submitResponse(surveyId, submission);

  expect(reply).toEqual(buildReceipt(201, submission, [TREE_PHOTO.id, SITE_PHOTO.id]));
});

test("a receipt does not ask for a hidden answer's file", async ({ phone, surveyId }) => {
  const answers = { tree_count: 0, tree_photo: TREE_PHOTO.id };
  const submission = buildSubmission({ answers, attachments: [TREE_PHOTO] });

  expect(await phone.submitResponse(surveyId, submission)).toEqual(buildReceipt(201, submission, []));
});

test("a replay's receipt asks only for the missing file", async ({ phone, surveyId, photoSubmission }) => {
  const reply = await phone.submitResponse(surveyId, photoSubmission);

  expect(reply).toEqual(buildReceipt(200, photoSubmission, [SITE_PHOTO.id]));
});

test("a received file serves the next revision", async ({ phone, photoSubmission }) => {
  const change = buildChange(photoSubmission, {
    answers: photoSubmission.answers,
    attachments: photoSubmission.attachments,
  });

  expect(await phone.editResponse(change)).toEqual(buildReceipt(201, change, [SITE_PHOTO.id]));
});

test.for([
  ["an answer with no declaration", buildPhotoSubmission([TREE_PHOTO], { attachments: [] })],
  ["a declaration with no answer", buildSubmission({ attachments: [TREE_PHOTO] })],
  ["a repeated declaration", buildPhotoSubmission([TREE_PHOTO, TREE_PHOTO])],
])("refuses %s", async ([, submission], { phone, surveyId }) => {
  expect(await phone.submitResponse(surveyId, submission)).toEqual(buildProblem(422, "invalid_attachments"));
});

test("acknowledges an upload with its id", async ({ phone, photoSubmission }) => {
  const reply = await phone.uploadFile(photoSubmission.id, SITE_PHOTO.id, PHOTO_CONTENT);

  expect(reply).toEqual(buildUploadReceipt(201, SITE_PHOTO.id, []));
});

test("acknowledges a repeated upload with 200", async ({ phone, photoSubmission }) => {
  const reply = await phone.uploadFile(photoSubmission.id, TREE_PHOTO.id, PHOTO_CONTENT);

  expect(reply).toEqual(buildUploadReceipt(200, TREE_PHOTO.id, [SITE_PHOTO.id]));
});

test.for([
  ["size", PHOTO_CONTENT.subarray(0, -1)],
  ["hash", Buffer.concat([PHOTO_CONTENT.subarray(0, -1), Buffer.of(0)])],
])("refuses a file with another %s", async ([, content], { phone, photoSubmission }) => {
  const reply = await phone.uploadFile(photoSubmission.id, SITE_PHOTO.id, content);

  expect(reply).toEqual(buildProblem(422, "attachment_mismatch"));
});

test("refuses an undeclared file", async ({ phone, photoSubmission }) => {
  const reply = await phone.uploadFile(photoSubmission.id, randomUUID(), PHOTO_CONTENT);

  expect(reply).toEqual(buildProblem(422, "attachment_not_declared"));
});

test("refuses an upload to an unknown response", async ({ phone }) => {
  expect(await phone.uploadFile(randomUUID(), SITE_PHOTO.id, PHOTO_CONTENT)).toEqual(
    buildProblem(404, "not_found"),
  );
});

test("refuses another member's upload", async ({ colleaguePhone, photoSubmission }) => {
  const reply = await colleaguePhone.uploadFile(photoSubmission.id, SITE_PHOTO.id, PHOTO_CONTENT);

  expect(reply).toEqual(buildProblem(404, "not_found"));
});

test("refuses an anonymous upload to a member's response", async ({ anonymousPhone, photoSubmission }) => {
  const reply = await anonymousPhone.uploadFile(photoSubmission.id, SITE_PHOTO.id, PHOTO_CONTENT);

  expect(reply).toEqual(buildProblem(404, "not_found"));
});

test("refuses an upload with a revoked token", async ({ phone, photoSubmission }) => {
  await phone.post("/auth/logout");

  const reply = await phone.uploadFile(photoSubmission.id, SITE_PHOTO.id, PHOTO_CONTENT);

  expect(reply).toEqual(buildProblem(401, "unauthenticated"));
});

test("a response shows which of its files have arrived", async ({ phone, photoSubmission }) => {
  const { body } = await phone.get(`/responses/${photoSubmission.id}`);

  expect(body.attachments).toEqual([
    { ...TREE_PHOTO, isReceived: true },
    { ...SITE_PHOTO, isReceived: false },
  ]);
});

test("the author downloads a received file", async ({ phone, photoSubmission }) => {
  const download = await phone.downloadFile(photoSubmission.id, TREE_PHOTO.id);

  expect(download).toEqual({ status: 200, mime: "image/png", content: PHOTO_CONTENT });
});

test("an admin downloads a member's file", async ({ adminPhone, photoSubmission }) => {
  expect((await adminPhone.downloadFile(photoSubmission.id, TREE_PHOTO.id)).content).toEqual(PHOTO_CONTENT);
});

test("another member cannot download the file", async ({ colleaguePhone, photoSubmission }) => {
  expect((await colleaguePhone.downloadFile(photoSubmission.id, TREE_PHOTO.id)).status).toBe(404);
});

test("a file that has not arrived is not found", async ({ phone, photoSubmission }) => {
  expect((await phone.downloadFile(photoSubmission.id, SITE_PHOTO.id)).status).toBe(404);
});
