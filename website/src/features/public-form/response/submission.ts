import {
  findFirstGeopoint,
  getSubmissionAnswers,
  MAX_ANONYMOUS_ATTACHMENT_BYTES,
} from "@cairnfield/form-engine";
import { declareAttachments, listBaseRevisionIds } from "@cairnfield/form-text";
import isEqual from "fast-deep-equal";
import { v4 as createUuid } from "uuid";
import type { FormSession } from "~/features/web-form/state/form-store";
import { postAttachment, postSubmission, type PublicSurvey, type Submission } from "./public-api";
import { RequestFailure } from "./request-failure";

export interface ResponseIdentity {
  responseId: string;
  createdAt: string;
  /** The latest revision that was submitted, whether or not it arrived. */
  submission?: Submission;
}

export interface UploadProgress {
  sentBytes: number;
  totalBytes: number;
}

export function createIdentity(): ResponseIdentity {
  return { responseId: createUuid(), createdAt: new Date().toISOString() };
}

/** Unchanged answers keep their revision, so that the server sees a replay and not an edit. */
export function buildSubmission(
  { survey, formState, attachments }: FormSession,
  { version, publicCode }: PublicSurvey,
  { responseId, createdAt, submission: earlier }: ResponseIdentity,
): Submission {
  const answers = getSubmissionAnswers(survey, formState);
  if (earlier?.surveyVersion === version && isEqual(earlier.answers, answers)) return earlier;
  return {
    id: responseId,
    revisionId: createUuid(),
    baseRevisionIds: earlier && listBaseRevisionIds(earlier),
    surveyVersion: version,
    answers,
    geometry: findFirstGeopoint(survey, answers),
    createdAt,
    submittedAt: formState.context.now,
    attachments: declareAttachments(survey, answers, Object.values(attachments)),
    publicCode,
  };
}

function sumSizes(files: { sizeBytes: number }[]): number {
  return files.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

/** Sends the answers and then the files that the server lacks. Safe to call again after any failure. */
export async function sendSubmission(
  surveyId: string,
  submission: Submission,
  attachments: FormSession["attachments"],
  onProgress: (progress: UploadProgress) => void,
): Promise<void> {
  const totalBytes = sumSizes(submission.attachments);
  if (totalBytes > MAX_ANONYMOUS_ATTACHMENT_BYTES) throw new RequestFailure("tooLarge");

  let missingIds = await postSubmission(surveyId, submission);
  for (const { id } of submission.attachments) {
    const attachment = attachments[id];
    if (!attachment || !missingIds.includes(id)) continue;
    const missingBytes = sumSizes(submission.attachments.filter((file) => missingIds.includes(file.id)));
    onProgress({ sentBytes: totalBytes - missingBytes, totalBytes });
    missingIds = await postAttachment(submission.id, attachment);
  }
  if (missingIds.length > 0) throw new RequestFailure("invalidFile");
}
