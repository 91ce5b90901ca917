import {
  getResponseTitle,
  listAttachmentAnswers,
  type Answers,
  type CompiledSurvey,
  type FormState,
} from "@cairnfield/form-engine";
import type { ResponseSubmission } from "@/lib/api/responses";
import type { Attachment } from "@/lib/db/repositories/attachment-repository";
import type { ResponseContent, ResponseIdentity } from "@/lib/db/repositories/response-repository";

export interface FormPosition {
  pageName: string | null;
  /** The repeat row that is open in place of the page. */
  rowId: string | null;
}

/** A response that is open in the form. Plain data, held in the store. */
export interface WorkingResponse extends FormPosition {
  identity: ResponseIdentity;
  formState: FormState;
  language: string;
  /** By id. Includes those that have been replaced since the form was opened. */
  attachments: Record<string, Attachment>;
  /** Set once the response has been submitted. Later edits keep it and are evaluated at that time. */
  submittedAt?: string;
}

/** What is stored for `answers`, which are either the response's draft or its submission. */
export function buildResponseContent(
  survey: CompiledSurvey,
  response: WorkingResponse,
  answers: Answers,
  updatedAt: Date,
): ResponseContent {
  const attachmentIds = new Set(listAttachmentAnswers(survey, answers).map(({ id }) => id));
  return {
    ...response.identity,
    title: getResponseTitle(survey, response.formState, response.language) ?? null,
    pageName: response.pageName,
    rowId: response.rowId,
    updatedAt: updatedAt.toISOString(),
    draftAnswers: answers,
    attachments: Object.values(response.attachments).filter(({ id }) => attachmentIds.has(id)),
  };
}

export function declareAttachments(
  survey: CompiledSurvey,
  { draftAnswers, attachments }: ResponseContent,
): ResponseSubmission["attachments"] {
  const attachmentAnswers = listAttachmentAnswers(survey, draftAnswers);
  return attachments.flatMap(({ id, mime, sizeBytes, sha256 }) => {
    const answer = attachmentAnswers.find((candidate) => candidate.id === id);
    return answer ? [{ ...answer, mime, sizeBytes, sha256 }] : [];
  });
}
