import { client, readReply, type Schemas } from "./client";
import type { ApiQuery } from "./query-options";

export type SurveyResponse = Schemas["SurveyResponse"];
export type Submission = Schemas["ResponseSubmission"];

interface FileContent {
  id: string;
  bytes: Uint8Array<ArrayBuffer>;
  mime: string;
}

export function getResponseQuery(id: string): ApiQuery<SurveyResponse> {
  return {
    queryKey: ["responses", id],
    queryFn: () => readReply(client.GET("/responses/{id}", { params: { path: { id } } })),
  };
}

/** `before` is the previous page's `nextBefore`. */
export function fetchResponseHistory(
  id: string,
  before: number | undefined,
): Promise<Schemas["ResponseHistory"]> {
  return readReply(client.GET("/responses/{id}/history", { params: { path: { id }, query: { before } } }));
}

export function getAttachmentUrl(responseId: string, attachmentId: string): string {
  return `/responses/${responseId}/attachments/${attachmentId}`;
}

/** Request options that send a declared file as multipart. */
export function buildAttachmentBody({ id, bytes, mime }: FileContent): {
  body: { attachmentId: string; file: string };
  bodySerializer: () => FormData;
} {
  const parts = new FormData();
  parts.append("attachmentId", id);
  parts.append("file", new Blob([bytes], { type: mime }), id);
  return { body: { attachmentId: id, file: id }, bodySerializer: () => parts };
}

/** Sends the revision and then those of `files` that the server lacks. Safe to call again after a failure. */
export async function editResponse(submission: Submission, files: FileContent[]): Promise<void> {
  const params = { path: { id: submission.id } };
  const { missingAttachmentIds } = await readReply(
    client.PUT("/responses/{id}", { params, body: submission }),
  );
  for (const file of files.filter(({ id }) => missingAttachmentIds.includes(id))) {
    await readReply(client.POST("/responses/{id}/attachments", { params, ...buildAttachmentBody(file) }));
  }
}

/** Resolves to how many were deleted. */
export async function deleteResponses(surveyId: string, responseIds: string[]): Promise<number> {
  const request = { params: { path: { id: surveyId } }, body: { responseIds } };
  return (await readReply(client.POST("/surveys/{id}/responses/delete", request))).changedCount;
}

/** Resolves to how many were restored, which excludes those deleted more than 30 days ago. */
export async function restoreResponses(surveyId: string, responseIds: string[]): Promise<number> {
  const request = { params: { path: { id: surveyId } }, body: { responseIds } };
  return (await readReply(client.POST("/surveys/{id}/responses/restore", request))).changedCount;
}
