import { and, desc, eq, exists, or } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { responses } from "../../db/schema/responses.ts";
import { surveys, surveyVersions } from "../../db/schema/surveys.ts";
import { isSurveyVisibleTo } from "../surveys/queries.ts";
import type { User } from "../users/schemas.ts";
import type { SurveyVersion, VersionSummary, VersionUpdate } from "./schemas.ts";

const summaryColumns = {
  version: surveyVersions.version,
  isRetired: surveyVersions.isRetired,
  publishedAt: surveyVersions.publishedAt,
};

export async function selectVersions(database: Database, surveyId: string): Promise<VersionSummary[]> {
  const rows = await database
    .select(summaryColumns)
    .from(surveyVersions)
    .where(eq(surveyVersions.surveyId, surveyId))
    .orderBy(desc(surveyVersions.version));
  return rows.map((row) => ({ ...row, publishedAt: row.publishedAt.toISOString() }));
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
        or(isSurveyVisibleTo(user), exists(ownResponses)),
      ),
    );
  return row;
}

/** Returns undefined if the survey has no such version. */
export async function updateVersion(
  database: Database,
  surveyId: string,
  version: number,
  update: VersionUpdate,
): Promise<VersionSummary | undefined> {
  const [row] = await database
    .update(surveyVersions)
    .set(update)
    .where(and(eq(surveyVersions.surveyId, surveyId), eq(surveyVersions.version, version)))
    .returning(summaryColumns);
  return row && { ...row, publishedAt: row.publishedAt.toISOString() };
}
