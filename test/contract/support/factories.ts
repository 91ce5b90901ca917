import { hash, randomUUID } from "node:crypto";
import { addHours } from "date-fns";
import sharp from "sharp";
import { expect } from "vitest";
import { buildDefinition } from "@/dev/demo/survey-builder";
import type { Schemas } from "@/dev/fake-server/messages";

type Submission = Schemas["ResponseSubmission"];

export const DEFINITION = buildDefinition({
  questions: [
    { name: "tree_count", type: "integer", required: true, labels: { en: "Trees" } },
    { name: "species", type: "text", relevant: "${tree_count} > 0", labels: { en: "Species" } },
    { name: "tree_photo", type: "photo", relevant: "${tree_count} > 0", labels: { en: "Tree photo" } },
    { name: "site_photo", type: "photo", labels: { en: "Site photo" } },
    { name: "location", type: "geopoint", labels: { en: "Location" } },
  ],
});
export const REVISED_DEFINITION = { ...DEFINITION, title: "Site visit, revised" };

export const PAST_TIMESTAMP = addHours(new Date(), -1).toISOString();
export const FUTURE_TIMESTAMP = addHours(new Date(), 1).toISOString();

export const PHOTO_CONTENT = await sharp({
  create: { width: 8, height: 8, channels: 3, background: "green" },
})
  .png()
  .toBuffer();

export const TREE_PHOTO = buildDeclaration("tree_photo");
export const SITE_PHOTO = buildDeclaration("site_photo");

function buildDeclaration(questionName: string): Schemas["AttachmentDeclaration"] {
  const content = {
    mime: "image/png",
    sizeBytes: PHOTO_CONTENT.length,
    sha256: hash("sha256", PHOTO_CONTENT),
  };
  return { id: randomUUID(), questionName, kind: "photo", ...content };
}

export function buildSubmission(overrides: Partial<Submission> = {}): Submission {
  return {
    id: randomUUID(),
    revisionId: randomUUID(),
    surveyVersion: 1,
    answers: { tree_count: 1 },
    createdAt: PAST_TIMESTAMP,
    submittedAt: "2027-05-14T09:41:00+02:00",
    attachments: [],
    ...overrides,
  };
}

/** A submission whose answers name each of `attachments`. */
export function buildPhotoSubmission(
  attachments: Schemas["AttachmentDeclaration"][],
  overrides: Partial<Submission> = {},
): Submission {
  const photoAnswers = Object.fromEntries(attachments.map(({ questionName, id }) => [questionName, id]));
  return buildSubmission({ answers: { tree_count: 1, ...photoAnswers }, attachments, ...overrides });
}

/** The revision after `base`, with other answers and no files. */
export function buildChange(base: Submission, overrides: Partial<Submission> = {}): Submission {
  return {
    ...base,
    revisionId: randomUUID(),
    baseRevisionIds: [base.revisionId],
    answers: { tree_count: 2 },
    attachments: [],
    ...overrides,
  };
}

export function buildReceipt(status: 200 | 201, submission: Submission, missingAttachmentIds: string[] = []) {
  return {
    status,
    body: { remoteId: submission.id, revisionId: submission.revisionId, missingAttachmentIds },
  };
}

/** Equals any reply that is a problem document with this status and code. */
export function buildProblem(status: number, code: Schemas["ProblemCode"]) {
  return { status, body: expect.objectContaining({ status, code }) };
}
