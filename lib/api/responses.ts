import type { components } from "@cairnfield/api-types";
import { answersSchema, ATTACHMENT_KINDS, geopointSchema } from "@cairnfield/form-engine";
import { z } from "zod";
import type { ApiClient, PortalConnection } from "./client";

export type ResponseSubmission = components["schemas"]["ResponseSubmission"];
type SubmissionReceipt = components["schemas"]["SubmissionReceipt"];
export type RemoteResponse = Omit<components["schemas"]["SurveyResponse"], "revisedAt" | "attachments"> &
  Pick<ResponseSubmission, "attachments">;

const BASE_TIMEOUT_MS = 30_000;
// 2 kB/s, so that a large response still gets through on the slowest mobile link.
const TIMEOUT_MS_PER_CHARACTER = 0.5;
const DOWNLOAD_TIMEOUT_MS = 120_000;

const remoteResponseSchema: z.ZodType<RemoteResponse> = z.object({
  id: z.string(),
  surveyId: z.string(),
  surveyVersion: z.number(),
  revisionId: z.string(),
  userId: z.string().nullable(),
  userDisplayName: z.string().nullable(),
  userEmail: z.string().nullable(),
  answers: answersSchema,
  geometry: geopointSchema.nullable(),
  deviceId: z.string().nullable(),
  createdAt: z.string(),
  submittedAt: z.string(),
  receivedAt: z.string(),
  attachments: z.array(
    z.object({
      id: z.string(),
      questionName: z.string(),
      kind: z.enum(ATTACHMENT_KINDS),
      mime: z.string(),
      sizeBytes: z.number(),
      sha256: z.string(),
    }),
  ),
});

/** Sends an edit of a sent response by PUT and anything else by POST. Resolves only on a receipt that echoes the id. */
export function sendSubmission(
  client: ApiClient,
  connection: PortalConnection,
  {
    surveyId,
    remoteId,
    submission,
  }: { surveyId: string; remoteId: string | null; submission: ResponseSubmission },
): Promise<SubmissionReceipt> {
  return client.sendRequest(connection, {
    method: remoteId === null ? "POST" : "PUT",
    path:
      remoteId === null
        ? `/surveys/${encodeURIComponent(surveyId)}/responses`
        : `/responses/${encodeURIComponent(remoteId)}`,
    body: submission,
    replySchema: z.object({
      remoteId: z.literal(submission.id),
      revisionId: z.string(),
      missingAttachmentIds: z.array(z.string()),
    }),
    timeoutMs: BASE_TIMEOUT_MS + Math.ceil(JSON.stringify(submission).length * TIMEOUT_MS_PER_CHARACTER),
  });
}

export function fetchResponse(
  client: ApiClient,
  connection: PortalConnection,
  remoteId: string,
): Promise<RemoteResponse> {
  return client.sendRequest(connection, {
    method: "GET",
    path: `/responses/${encodeURIComponent(remoteId)}`,
    replySchema: remoteResponseSchema,
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
  });
}

/** Newest first. A member gets their own responses and an admin everyone's. */
export function fetchResponsePage(
  client: ApiClient,
  connection: PortalConnection,
  surveyId: string,
  cursor: string | undefined,
): Promise<{ items: RemoteResponse[]; nextCursor: string | null }> {
  const query = cursor === undefined ? "" : `?cursor=${encodeURIComponent(cursor)}`;
  return client.sendRequest(connection, {
    method: "GET",
    path: `/surveys/${encodeURIComponent(surveyId)}/responses${query}`,
    replySchema: z.object({ items: z.array(remoteResponseSchema), nextCursor: z.string().nullable() }),
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
  });
}
