import { and, eq, gt, inArray } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { IS_RESPONSE_UNDELETED, IS_RESPONSE_UNPURGED, responses } from "../../db/schema/responses.ts";
import { getRestoreCutoff } from "../surveys/queries.ts";

/** Returns how many it deleted. A response that is already deleted keeps its `deletedAt`. */
export async function markResponsesDeleted(
  database: Database,
  surveyId: string,
  responseIds: string[],
  deletion: { deletedAt: Date; deletedBy: string },
): Promise<number> {
  const { rowCount } = await database
    .update(responses)
    .set(deletion)
    .where(and(eq(responses.surveyId, surveyId), inArray(responses.id, responseIds), IS_RESPONSE_UNDELETED));
  return rowCount ?? 0;
}

/** Returns how many it restored, which excludes those whose restore period has ended. */
export async function markResponsesRestored(
  database: Database,
  surveyId: string,
  responseIds: string[],
  now: Date,
): Promise<number> {
  const isRestorable = and(gt(responses.deletedAt, getRestoreCutoff(now)), IS_RESPONSE_UNPURGED);
  const { rowCount } = await database
    .update(responses)
    .set({ deletedAt: null, deletedBy: null })
    .where(and(eq(responses.surveyId, surveyId), inArray(responses.id, responseIds), isRestorable));
  return rowCount ?? 0;
}
