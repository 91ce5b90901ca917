import type { SurveyDefinition } from "@cairnfield/form-engine";
import { and, eq, gt, isNotNull, not, or, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { IS_SURVEY_UNDELETED, surveys, surveyVersions } from "../../db/schema/surveys.ts";
import { DAY_MS } from "../../units.ts";
import { isSharedWithUser } from "../sharing/queries.ts";
import type { User } from "../users/schemas.ts";
import { WEBHOOK_IDS } from "../webhooks/event-queries.ts";
import type { Survey, SurveySummary } from "./schemas.ts";

const RESTORE_PERIOD_MS = 30 * DAY_MS;

type SurveyRow = typeof surveys.$inferSelect;

export const IS_SURVEY_CLOSED = sql<boolean>`${surveys.closedAt} is not null`;

export const summaryColumns = {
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

/** The columns of `surveys` that repeat a definition. */
export function getSummaryFields({
  title,
  defaultLang,
  languages,
}: SurveyDefinition): Pick<SurveyRow, "title" | "defaultLang" | "languages"> {
  return { title, defaultLang, languages };
}

export function isOrganizationSurvey(orgId: string, surveyId: string): SQL | undefined {
  return and(eq(surveys.orgId, orgId), eq(surveys.id, surveyId), IS_SURVEY_UNDELETED);
}

/** An admin sees the organization's surveys; a member, the published ones that are shared with them. */
export function isSurveyVisibleTo(user: User): SQL | undefined {
  const isInOrganization = and(eq(surveys.orgId, user.orgId), IS_SURVEY_UNDELETED);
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
    .select({ ...summaryColumns, definition: surveyVersions.definition, webhookIds: WEBHOOK_IDS })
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
  return (await database.$count(surveys, isOrganizationSurvey(orgId, surveyId))) > 0;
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
    .where(isOrganizationSurvey(orgId, surveyId))
    .for("no key update");
  return survey;
}

/** Returns false if a survey already has the id. */
export async function insertSurvey(
  database: Database,
  survey: typeof surveys.$inferInsert,
): Promise<boolean> {
  const rows = await database
    .insert(surveys)
    .values(survey)
    .onConflictDoNothing({ target: surveys.id })
    .returning({ id: surveys.id });
  return rows.length > 0;
}

export async function updateSurvey(
  database: Database,
  surveyId: string,
  changes: Partial<SurveyRow>,
): Promise<void> {
  await database.update(surveys).set(changes).where(eq(surveys.id, surveyId));
}

/** A survey or response that was deleted at or before the returned time cannot be restored. */
export function getRestoreCutoff(now: Date): Date {
  return new Date(now.getTime() - RESTORE_PERIOD_MS);
}

/** A condition that also matches a deleted survey, while it can be restored. */
export function isSurveyRetained(now: Date): SQL | undefined {
  return or(IS_SURVEY_UNDELETED, and(gt(surveys.deletedAt, getRestoreCutoff(now)), not(surveys.isPurging)));
}

/** Keeps the time of an earlier deletion. Returns false if the organization retains no such survey. */
export async function setSurveyDeleted(
  database: Database,
  orgId: string,
  surveyId: string,
  { isDeleted, now }: { isDeleted: boolean; now: Date },
): Promise<boolean> {
  const { rowCount } = await database
    .update(surveys)
    .set({ deletedAt: isDeleted ? sql`coalesce(${surveys.deletedAt}, ${now})` : null })
    .where(and(eq(surveys.orgId, orgId), eq(surveys.id, surveyId), isSurveyRetained(now)));
  return rowCount === 1;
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
