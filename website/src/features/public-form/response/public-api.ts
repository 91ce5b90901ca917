import { client, type Schemas } from "~/api/client";
import { buildAttachmentBody } from "~/api/responses";
import type { Attachment } from "~/features/web-form/state/form-store";
import { classifyRefusal, RequestFailure } from "./request-failure";

export type PublicSurvey = Schemas["PublicSurvey"];
export type Submission = Schemas["ResponseSubmission"];

const REQUEST_TIMEOUT_MS = 60_000;
/** 40 kbit/s, which a 2G connection sustains. */
const MIN_UPLOAD_BYTES_PER_MS = 5;
// An admin's session cookie would make the response theirs.
const ANONYMOUS = { credentials: "omit" } as const;

/** `fetch` reports no upload progress, so a stall is detected by the time that the body's size allows. */
function createUploadSignal(sizeBytes: number): AbortSignal {
  return AbortSignal.timeout(REQUEST_TIMEOUT_MS + Math.ceil(sizeBytes / MIN_UPLOAD_BYTES_PER_MS));
}

/** `isExpected` tells the API's reply from any other JSON with a successful status. */
async function readBody<Body>(
  request: Promise<{ data?: Body; error?: Schemas["Problem"]; response: Response }>,
  isExpected: (body: Body) => boolean,
): Promise<Body> {
  const { data, error, response } = await request;
  if (!response.ok) throw classifyRefusal(response, error);
  if (!data || !isExpected(data)) throw new RequestFailure("unexpectedReply");
  return data;
}

export function fetchPublicSurvey(code: string): Promise<PublicSurvey> {
  const request = client.GET("/public/{code}", {
    ...ANONYMOUS,
    params: { path: { code } },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  return readBody(request, (survey) => Object.hasOwn(survey, "definition"));
}

/** Resolves to the ids of the files that the server still lacks. */
export async function postSubmission(surveyId: string, submission: Submission): Promise<string[]> {
  const request = client.POST("/surveys/{id}/responses", {
    ...ANONYMOUS,
    params: { path: { id: surveyId } },
    body: submission,
    signal: createUploadSignal(JSON.stringify(submission).length),
  });
  const receipt = await readBody(
    request,
    ({ remoteId, revisionId }) => remoteId === submission.id && revisionId === submission.revisionId,
  );
  return receipt.missingAttachmentIds;
}

export async function postAttachment(responseId: string, attachment: Attachment): Promise<string[]> {
  const request = client.POST("/responses/{id}/attachments", {
    ...ANONYMOUS,
    params: { path: { id: responseId } },
    ...buildAttachmentBody(attachment),
    signal: createUploadSignal(attachment.bytes.byteLength),
  });
  return (await readBody(request, ({ attachmentId }) => attachmentId === attachment.id)).missingAttachmentIds;
}
