import type { components } from "@cairnfield/api-types";
import { z } from "zod";
import type { ApiClient, PortalConnection } from "./client";

export type ResponseSubmission = components["schemas"]["ResponseSubmission"];
type SubmissionReceipt = components["schemas"]["SubmissionReceipt"];

const BASE_TIMEOUT_MS = 30_000;
// 2 kB/s, so that a large response still gets through on the slowest mobile link.
const TIMEOUT_MS_PER_CHARACTER = 0.5;

/** Resolves only on a receipt that echoes the submission's id. */
export function postResponse(
  client: ApiClient,
  connection: PortalConnection,
  surveyId: string,
  submission: ResponseSubmission,
): Promise<SubmissionReceipt> {
  return client.sendRequest(connection, {
    method: "POST",
    path: `/surveys/${encodeURIComponent(surveyId)}/responses`,
    body: submission,
    replySchema: z.object({
      remoteId: z.literal(submission.id),
      revisionId: z.string(),
      missingAttachmentIds: z.array(z.string()),
    }),
    timeoutMs: BASE_TIMEOUT_MS + Math.ceil(JSON.stringify(submission).length * TIMEOUT_MS_PER_CHARACTER),
  });
}
