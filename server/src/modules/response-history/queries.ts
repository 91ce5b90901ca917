import type { Answers } from "@cairnfield/form-engine";
import { and, desc, eq, lt, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Database } from "../../db/database.ts";
import { users } from "../../db/schema/accounts.ts";
import { responseRevisions, responses } from "../../db/schema/responses.ts";
import { surveys } from "../../db/schema/surveys.ts";
import { isResponseVisibleTo } from "../responses/queries.ts";
import type { User } from "../users/schemas.ts";

interface ResponseSummary {
  surveyId: string;
  userEmail: string | null;
  deletedAt: Date | null;
  deletedByName: string | null;
}

export interface StoredRevision {
  revisionNumber: number;
  revisedAt: Date;
  revisedByName: string | null;
  surveyVersion: number;
  answers: Answers;
  submittedAt: string;
  deviceId: string | null;
  fileCount: number;
}

export async function findResponseSummary(
  database: Database,
  user: User,
  responseId: string,
): Promise<ResponseSummary | undefined> {
  const deleters = alias(users, "deleters");
  const [summary] = await database
    .select({
      surveyId: responses.surveyId,
      userEmail: users.email,
      deletedAt: responses.deletedAt,
      deletedByName: deleters.displayName,
    })
    .from(responses)
    .innerJoin(surveys, eq(surveys.id, responses.surveyId))
    .leftJoin(users, eq(users.id, responses.userId))
    .leftJoin(deleters, eq(deleters.id, responses.deletedBy))
    .where(and(isResponseVisibleTo(user), eq(responses.id, responseId)));
  return summary;
}

/** Newest first, the current revision included. `before` is an exclusive `revisionNumber`. */
export function selectRevisions(
  database: Database,
  responseId: string,
  { before, limit }: { before: number | undefined; limit: number },
): Promise<StoredRevision[]> {
  const selectColumns = (table: typeof responses | typeof responseRevisions) => ({
    revisedAt: table.revisedAt,
    revisedBy: table.revisedBy,
    surveyVersion: table.surveyVersion,
    answers: table.answers,
    submittedAt: table.submittedAt,
    deviceId: table.deviceId,
    attachments: table.attachments,
  });
  const isReplacedRevision = eq(responseRevisions.responseId, responseId);
  const replacedRevisions = database
    .select({
      ...selectColumns(responseRevisions),
      revisionNumber: sql<number>`row_number() over (
        order by ${responseRevisions.revisedAt}, ${responseRevisions.revisionId})`.as("revision_number"),
    })
    .from(responseRevisions)
    .where(isReplacedRevision);
  const revisions = database
    .select({
      ...selectColumns(responses),
      revisionNumber: sql<number>`${database.$count(responseRevisions, isReplacedRevision)} + 1`.as(
        "revision_number",
      ),
    })
    .from(responses)
    .where(eq(responses.id, responseId))
    .unionAll(replacedRevisions)
    .as("revisions");

  return database
    .select({
      revisionNumber: sql`${revisions.revisionNumber}`.mapWith(Number),
      revisedAt: revisions.revisedAt,
      revisedByName: users.displayName,
      surveyVersion: revisions.surveyVersion,
      answers: revisions.answers,
      submittedAt: revisions.submittedAt,
      deviceId: revisions.deviceId,
      fileCount: sql<number>`jsonb_array_length(${revisions.attachments})`,
    })
    .from(revisions)
    .leftJoin(users, eq(users.id, revisions.revisedBy))
    .where(before === undefined ? undefined : lt(revisions.revisionNumber, before))
    .orderBy(desc(revisions.revisionNumber))
    .limit(limit);
}
