import { and, desc, eq, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { users } from "../../db/schema/accounts.ts";
import { responses } from "../../db/schema/responses.ts";
import { surveys } from "../../db/schema/surveys.ts";
import type { User } from "../users/schemas.ts";
import type { PageQuery, SurveyResponse } from "./schemas.ts";

/** An admin reads the organization's responses; a member, their own. */
async function selectVisibleResponses(
  database: Database,
  user: User,
  filter: SQL | undefined,
  limit: number,
): Promise<SurveyResponse[]> {
  const authorFilter = user.role === "admin" ? undefined : eq(responses.userId, user.id);
  const rows = await database
    .select({
      id: responses.id,
      surveyId: responses.surveyId,
      surveyVersion: responses.surveyVersion,
      revisionId: responses.revisionId,
      userId: responses.userId,
      userDisplayName: users.displayName,
      answers: responses.answers,
      geometry: responses.geometry,
      deviceId: responses.deviceId,
      createdAt: responses.createdAt,
      submittedAt: responses.submittedAt,
      receivedAt: responses.receivedAt,
      revisedAt: responses.revisedAt,
    })
    .from(responses)
    .innerJoin(surveys, eq(surveys.id, responses.surveyId))
    .leftJoin(users, eq(users.id, responses.userId))
    .where(and(eq(surveys.orgId, user.orgId), authorFilter, filter))
    .orderBy(desc(responses.receivedAt), desc(responses.id))
    .limit(limit);
  return rows.map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    receivedAt: row.receivedAt.toISOString(),
    revisedAt: row.revisedAt.toISOString(),
  }));
}

export async function findVisibleResponse(
  database: Database,
  user: User,
  responseId: string,
): Promise<SurveyResponse | undefined> {
  const [response] = await selectVisibleResponses(database, user, eq(responses.id, responseId), 1);
  return response;
}

/** Newest first. The sort key is unique and no edit changes it, so pages neither overlap nor leave gaps. */
export function selectSurveyResponses(
  database: Database,
  user: User,
  surveyId: string,
  { limit, cursor }: PageQuery,
): Promise<SurveyResponse[]> {
  const isAfterCursor =
    cursor && sql`(${responses.receivedAt}, ${responses.id}) < (${cursor.receivedAt}, ${cursor.id})`;
  return selectVisibleResponses(database, user, and(eq(responses.surveyId, surveyId), isAfterCursor), limit);
}
