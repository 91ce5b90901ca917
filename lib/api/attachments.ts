import type { components } from "@cairnfield/api-types";
import { z } from "zod";
import { getAuthorizationHeaders, type ApiClient, type PortalConnection } from "./client";
import type { MultipartBody } from "./upload-adapter";

export type AttachmentReceipt = components["schemas"]["AttachmentReceipt"];

// Progress stops while the system drains its send buffer, which is slow on a weak link.
const UPLOAD_IDLE_TIMEOUT_MS = 120_000;

interface AttachmentUpload extends Omit<MultipartBody, "fields"> {
  responseId: string;
  attachmentId: string;
}

/** Resolves only on a receipt that echoes `attachmentId`. */
export function postAttachment(
  client: ApiClient,
  connection: PortalConnection,
  { responseId, attachmentId, ...file }: AttachmentUpload,
): Promise<AttachmentReceipt> {
  return client.sendRequest(connection, {
    method: "POST",
    path: `/responses/${encodeURIComponent(responseId)}/attachments`,
    multipartBody: { ...file, fields: { attachmentId } },
    replySchema: z.object({
      attachmentId: z.literal(attachmentId),
      remoteKey: z.string(),
      missingAttachmentIds: z.array(z.string()).refine((ids) => !ids.includes(attachmentId)),
    }),
    timeoutMs: UPLOAD_IDLE_TIMEOUT_MS,
  });
}

/** For the device's downloader, which streams to disk. */
export function getAttachmentRequest(
  connection: PortalConnection,
  responseId: string,
  attachmentId: string,
): { url: string; headers: Record<string, string> } {
  return {
    url: `${connection.baseUrl}/responses/${encodeURIComponent(responseId)}/attachments/${encodeURIComponent(attachmentId)}`,
    headers: getAuthorizationHeaders(connection),
  };
}
