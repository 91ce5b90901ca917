import { and, eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { users } from "../../db/schema/accounts.ts";
import { responseRevisions, responses } from "../../db/schema/responses.ts";
import { surveys } from "../../db/schema/surveys.ts";
import { webhookDeliveries } from "../../db/schema/webhooks.ts";
import type { EventResponse } from "./payload.ts";

type RevisionTable = typeof responses | typeof responseRevisions;
type RevisionColumnName =
  "surveyVersion" | "answers" | "attachments" | "geometry" | "deviceId" | "submittedAt" | "revisedAt";

function pickRevisionColumns<Table extends RevisionTable>(table: Table): Pick<Table, RevisionColumnName> {
  const { surveyVersion, answers, attachments, geometry, deviceId, submittedAt, revisedAt } = table;
  return { surveyVersion, answers, attachments, geometry, deviceId, submittedAt, revisedAt };
}

/** The revision that caused the delivery, whether or not an edit has replaced it since. */
export async function findEventResponse(
  database: Database,
  deliveryId: string,
): Promise<EventResponse | undefined> {
  const [row] = await database
    .select({
      id: responses.id,
      surveyId: surveys.id,
      surveyTitle: surveys.title,
      userId: responses.userId,
      userDisplayName: users.displayName,
      userEmail: users.email,
      createdAt: responses.createdAt,
      receivedAt: responses.receivedAt,
      currentRevision: pickRevisionColumns(responses),
      replacedRevision: pickRevisionColumns(responseRevisions),
    })
    .from(webhookDeliveries)
    .innerJoin(responses, eq(responses.id, webhookDeliveries.responseId))
    .innerJoin(surveys, eq(surveys.id, responses.surveyId))
    .leftJoin(users, eq(users.id, responses.userId))
    .leftJoin(
      responseRevisions,
      and(
        eq(responseRevisions.responseId, responses.id),
        eq(responseRevisions.revisionId, webhookDeliveries.revisionId),
      ),
    )
    .where(eq(webhookDeliveries.id, deliveryId));
  if (!row) return undefined;
  const { currentRevision, replacedRevision, ...response } = row;
  return { ...response, ...(replacedRevision ?? currentRevision) };
}
