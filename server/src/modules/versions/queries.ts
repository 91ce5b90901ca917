import { and, desc, eq, exists, or, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { users } from "../../db/schema/accounts.ts";
import { responses } from "../../db/schema/responses.ts";
import { IS_SURVEY_UNDELETED, surveys, surveyVersions } from "../../db/schema/surveys.ts";
import { buildUndeletedCount } from "../responses/queries.ts";
import { isSurveyVisibleTo } from "../surveys/queries.ts";
import type { User } from "../users/schemas.ts";
import type { PublishedQuestion, SurveyVersion, VersionSummary, VersionUpdate } from "./schemas.ts";

/** Returns the survey's versions, or only `version`. */
export async function selectVersions(
  database: Database,
  surveyId: string,
  version?: number,
): Promise<VersionSummary[]> {
  const isVersionResponse = and(
    eq(responses.surveyId, surveyId),
    eq(responses.surveyVersion, surveyVersions.version),
  );
  const rows = await database
    .select({
      version: surveyVersions.version,
      isRetired: surveyVersions.isRetired,
      publishedAt: surveyVersions.publishedAt,
      publishedByName: users.displayName,
      responseCount: buildUndeletedCount(isVersionResponse),
    })
    .from(surveyVersions)
    .innerJoin(users, eq(users.id, surveyVersions.publishedBy))
    .where(
      and(
        eq(surveyVersions.surveyId, surveyId),
        version === undefined ? undefined : eq(surveyVersions.version, version),
      ),
    )
    .orderBy(desc(surveyVersions.version));
  return rows.map((row) => ({ ...row, publishedAt: row.publishedAt.toISOString() }));
}

export async function selectPublishedQuestions(
  database: Database,
  surveyId: string,
): Promise<PublishedQuestion[]> {
  const { rows } = await database.execute<PublishedQuestion>(sql`
    select question.name, question.type, max(${surveyVersions.version}) as version
    from ${surveyVersions},
      jsonb_to_recordset(${surveyVersions.definition} -> 'questions') as question(name text, type text)
    where ${eq(surveyVersions.surveyId, surveyId)}
    group by question.name, question.type
    order by question.name, version desc`);
  return rows;
}

/** A user who has a response in the survey can read its versions after it is unshared. */
export async function findVisibleVersion(
  database: Database,
  user: User,
  surveyId: string,
  version: number,
): Promise<SurveyVersion | undefined> {
  const ownResponses = database
    .select({ id: responses.id })
    .from(responses)
    .where(and(eq(responses.surveyId, surveyId), eq(responses.userId, user.id)));
  const [row] = await database
    .select({
      version: surveyVersions.version,
      isRetired: surveyVersions.isRetired,
      definition: surveyVersions.definition,
    })
    .from(surveyVersions)
    .innerJoin(surveys, eq(surveys.id, surveyVersions.surveyId))
    .where(
      and(
        eq(surveys.id, surveyId),
        eq(surveyVersions.version, version),
        IS_SURVEY_UNDELETED,
        or(isSurveyVisibleTo(user), exists(ownResponses)),
      ),
    );
  return row;
}

export async function updateVersion(
  database: Database,
  surveyId: string,
  version: number,
  update: VersionUpdate,
): Promise<void> {
  await database
    .update(surveyVersions)
    .set(update)
    .where(and(eq(surveyVersions.surveyId, surveyId), eq(surveyVersions.version, version)));
}
