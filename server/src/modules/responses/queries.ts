import { and, desc, eq, isNotNull, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { users } from "../../db/schema/accounts.ts";
import { attachmentFiles } from "../../db/schema/attachments.ts";
import { IS_RESPONSE_UNDELETED, IS_RESPONSE_UNPURGED, responses } from "../../db/schema/responses.ts";
import { IS_SURVEY_UNDELETED, surveys } from "../../db/schema/surveys.ts";
import type { AttachmentDeclaration } from "../attachments/schemas.ts";
import type { User } from "../users/schemas.ts";
import type { PageQuery, SurveyResponse } from "./schemas.ts";

/** The sort key is unique and no edit changes it, so pages neither overlap nor leave gaps. */
const NEWEST_FIRST = [desc(responses.receivedAt), desc(responses.id)];

/** An admin has the organization's responses; a member, their own. */
function isResponseOwnedBy(user: User): SQL | undefined {
  const isInOrganization = eq(surveys.orgId, user.orgId);
  return user.role === "admin" ? isInOrganization : and(isInOrganization, eq(responses.userId, user.id));
}

/** Matches a deleted response too: an admin restores it, and its author can resend it as a new one. */
export function isResponseVisibleTo(user: User): SQL | undefined {
  return and(isResponseOwnedBy(user), IS_SURVEY_UNDELETED, IS_RESPONSE_UNPURGED);
}

/** Subtracts the deleted ones, because testing each row's `deletedAt` would rule out an index-only scan. */
export function buildUndeletedCount(condition: SQL | undefined): SQL<number> {
  return sql<number>`(
    (select count(*) from ${responses} where ${condition})
    - (select count(*) from ${responses} where ${and(condition, isNotNull(responses.deletedAt))}))::integer`;
}

function buildPageFilter(surveyId: string, cursor: PageQuery["cursor"]): SQL | undefined {
  const isAfterCursor =
    cursor && sql`(${responses.receivedAt}, ${responses.id}) < (${cursor.receivedAt}, ${cursor.id})`;
  return and(eq(responses.surveyId, surveyId), IS_RESPONSE_UNDELETED, isAfterCursor);
}

function markReceivedAttachments(
  declarations: AttachmentDeclaration[],
  receivedIds: Set<string>,
): SurveyResponse["attachments"] {
  return declarations.map((declaration) => ({ ...declaration, isReceived: receivedIds.has(declaration.id) }));
}

async function selectVisibleResponses(
  database: Database,
  user: User,
  filter: SQL | undefined,
  limit: number,
): Promise<SurveyResponse[]> {
  const receivedIdsQuery = database
    .select({ attachmentId: attachmentFiles.attachmentId })
    .from(attachmentFiles)
    .where(eq(attachmentFiles.responseId, responses.id));
  const rows = await database
    .select({
      id: responses.id,
      surveyId: responses.surveyId,
      surveyVersion: responses.surveyVersion,
      revisionId: responses.revisionId,
      userId: responses.userId,
      userDisplayName: users.displayName,
      userEmail: users.email,
      answers: responses.answers,
      attachments: responses.attachments,
      receivedIds: sql<string[]>`array${receivedIdsQuery}`,
      geometry: responses.geometry,
      deviceId: responses.deviceId,
      createdAt: responses.createdAt,
      submittedAt: responses.submittedAt,
      receivedAt: responses.receivedAt,
      revisedAt: responses.revisedAt,
      deletedAt: responses.deletedAt,
    })
    .from(responses)
    .innerJoin(surveys, eq(surveys.id, responses.surveyId))
    .leftJoin(users, eq(users.id, responses.userId))
    .where(and(isResponseVisibleTo(user), filter))
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
  return rows.map(({ receivedIds, ...row }) => ({
    ...row,
    attachments: markReceivedAttachments(row.attachments, new Set(receivedIds)),
    createdAt: row.createdAt.toISOString(),
    receivedAt: row.receivedAt.toISOString(),
    revisedAt: row.revisedAt.toISOString(),
    deletedAt: row.deletedAt?.toISOString(),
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

/** Also finds a deleted survey. */
export async function findSurveyIdOfResponse(
  database: Database,
  user: User,
  responseId: string,
): Promise<string | undefined> {
  const [response] = await database
    .select({ surveyId: responses.surveyId })
    .from(responses)
    .innerJoin(surveys, eq(surveys.id, responses.surveyId))
    .where(and(isResponseOwnedBy(user), eq(responses.id, responseId)));
  return response?.surveyId;
}

export function selectSurveyResponses(
  database: Database,
  user: User,
  surveyId: string,
  { limit, cursor }: PageQuery,
): Promise<SurveyResponse[]> {
  return selectVisibleResponses(database, user, buildPageFilter(surveyId, cursor), limit);
}

/** The size in bytes of each `answers` that `selectSurveyResponses` returns for the same arguments. */
export async function selectAnswersSizes(
  database: Database,
  user: User,
  surveyId: string,
  { limit, cursor }: PageQuery,
): Promise<number[]> {
  const rows = await database
    .select({ answersBytes: responses.answersBytes })
    .from(responses)
    .innerJoin(surveys, eq(surveys.id, responses.surveyId))
    .where(and(isResponseVisibleTo(user), buildPageFilter(surveyId, cursor)))
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
  return rows.map((row) => row.answersBytes);
}
