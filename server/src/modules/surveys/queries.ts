import type { SurveyDefinition } from "@cairnfield/form-engine";
import { and, eq, isNotNull, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { surveyDrafts, surveys, surveyVersions } from "../../db/schema/surveys.ts";
import { isSharedWithUser } from "../sharing/queries.ts";
import type { User } from "../users/schemas.ts";
import type { Survey, SurveyDraft, SurveySummary } from "./schemas.ts";

type SurveyRow = typeof surveys.$inferSelect;

export const IS_SURVEY_CLOSED = sql<boolean>`${surveys.closedAt} is not null`;

const summaryColumns = {
  id: surveys.id,
  orgId: surveys.orgId,
  title: surveys.title,
  version: surveys.latestVersion,
  access: surveys.access,
  // The stored code outlives public access, so that printed links work again if it is restored.
  publicCode: sql<string | null>`case when ${surveys.access} = 'public' then ${surveys.publicCode} end`,
  allowEdit: surveys.allowEdit,
  isClosed: IS_SURVEY_CLOSED,
  defaultLang: surveys.defaultLang,
  languages: surveys.languages,
  webMapId: surveys.webMapId,
};

/** An admin sees the organization's surveys; a member, the published ones that are shared with them. */
export function isSurveyVisibleTo(user: User): SQL | undefined {
  const isInOrganization = eq(surveys.orgId, user.orgId);
  if (user.role === "admin") return isInOrganization;
  return and(isInOrganization, isNotNull(surveys.latestVersion), isSharedWithUser(user.id));
}

export async function selectVisibleSurveys(database: Database, user: User): Promise<SurveySummary[]> {
  return database
    .select(summaryColumns)
    .from(surveys)
    .where(isSurveyVisibleTo(user))
    .orderBy(surveys.title, surveys.id);
}

export async function findVisibleSurvey(
  database: Database,
  user: User,
  surveyId: string,
): Promise<Omit<Survey, "webMap"> | undefined> {
  const [survey] = await database
    .select({ ...summaryColumns, definition: surveyVersions.definition })
    .from(surveys)
    .leftJoin(
      surveyVersions,
      and(eq(surveyVersions.surveyId, surveys.id), eq(surveyVersions.version, surveys.latestVersion)),
    )
    .where(and(eq(surveys.id, surveyId), isSurveyVisibleTo(user)));
  return survey;
}

export async function findVisibleSummary(
  database: Database,
  user: User,
  surveyId: string,
): Promise<SurveySummary | undefined> {
  const [survey] = await database
    .select(summaryColumns)
    .from(surveys)
    .where(and(eq(surveys.id, surveyId), isSurveyVisibleTo(user)));
  return survey;
}

export async function hasSurvey(database: Database, orgId: string, surveyId: string): Promise<boolean> {
  return (await database.$count(surveys, and(eq(surveys.orgId, orgId), eq(surveys.id, surveyId)))) > 0;
}

/** Locks the survey's row until the transaction ends. */
export async function findSurveyForUpdate(
  transaction: Database,
  orgId: string,
  surveyId: string,
): Promise<SurveyRow | undefined> {
  const [survey] = await transaction
    .select()
    .from(surveys)
    .where(and(eq(surveys.orgId, orgId), eq(surveys.id, surveyId)))
    .for("no key update");
  return survey;
}

export async function insertSurvey(database: Database, survey: typeof surveys.$inferInsert): Promise<void> {
  await database.insert(surveys).values(survey);
}

export async function updateSurvey(
  database: Database,
  surveyId: string,
  changes: Partial<SurveyRow>,
): Promise<void> {
  await database.update(surveys).set(changes).where(eq(surveys.id, surveyId));
}

export async function findDraft(
  database: Database,
  orgId: string,
  surveyId: string,
): Promise<SurveyDraft | undefined> {
  const [draft] = await database
    .select({ definition: surveyDrafts.definition, updatedAt: surveyDrafts.updatedAt })
    .from(surveyDrafts)
    .innerJoin(surveys, eq(surveys.id, surveyDrafts.surveyId))
    .where(and(eq(surveys.orgId, orgId), eq(surveys.id, surveyId)));
  return draft && { ...draft, updatedAt: draft.updatedAt.toISOString() };
}

export async function upsertDraft(
  database: Database,
  draft: typeof surveyDrafts.$inferInsert,
): Promise<void> {
  await database
    .insert(surveyDrafts)
    .values(draft)
    .onConflictDoUpdate({
      target: surveyDrafts.surveyId,
      set: { definition: sql`excluded.definition`, updatedAt: draft.updatedAt },
    });
}

export async function insertVersion(
  database: Database,
  version: typeof surveyVersions.$inferInsert,
): Promise<void> {
  await database.insert(surveyVersions).values(version);
}

export async function findVersionDefinition(
  database: Database,
  surveyId: string,
  version: number,
): Promise<SurveyDefinition | undefined> {
  const [row] = await database
    .select({ definition: surveyVersions.definition })
    .from(surveyVersions)
    .where(and(eq(surveyVersions.surveyId, surveyId), eq(surveyVersions.version, version)));
  return row?.definition;
}
