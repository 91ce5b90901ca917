import type { Answers, Geopoint } from "@cairnfield/form-engine";
import type { AttachmentDeclaration } from "../attachments/schemas.ts";
import type { DeliveryRow } from "./log-queries.ts";

/** One revision of a response. It has no revision id, which is an anonymous author's credential. */
export interface EventResponse {
  id: string;
  surveyId: string;
  surveyTitle: string;
  surveyVersion: number;
  userId: string | null;
  userDisplayName: string | null;
  userEmail: string | null;
  deviceId: string | null;
  createdAt: Date;
  submittedAt: string;
  receivedAt: Date;
  revisedAt: Date;
  geometry: Geopoint | null;
  answers: Answers;
  attachments: AttachmentDeclaration[];
}

/** The request's body, in the structure that Standard Webhooks recommends. */
export function buildPayload(
  { event, createdAt }: Pick<DeliveryRow, "event" | "createdAt">,
  { geometry, answers, attachments, ...metadata }: EventResponse,
  publicUrl: string,
): string {
  return JSON.stringify({
    type: `response.${event}`,
    timestamp: createdAt,
    data: {
      ...metadata,
      geometry,
      answers,
      attachments: attachments.map((attachment) => ({
        ...attachment,
        url: `${publicUrl}/responses/${metadata.id}/attachments/${attachment.id}`,
      })),
    },
  });
}
