import { eq, ne, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { users } from "../../db/schema/accounts.ts";
import { surveyDrafts, surveys } from "../../db/schema/surveys.ts";
import { isOrganizationSurvey } from "../surveys/queries.ts";
import type { DraftState, SurveyDraft } from "./schemas.ts";

const stateColumns = {
  revision: surveyDrafts.revision,
  updatedAt: surveyDrafts.updatedAt,
  updatedByName: users.displayName,
};

export async function findDraft(
  database: Database,
  orgId: string,
  surveyId: string,
): Promise<SurveyDraft | undefined> {
  const [draft] = await database
    .select({ definition: surveyDrafts.definition, ...stateColumns })
    .from(surveyDrafts)
    .innerJoin(surveys, eq(surveys.id, surveyDrafts.surveyId))
    .leftJoin(users, eq(users.id, surveyDrafts.updatedBy))
    .where(isOrganizationSurvey(orgId, surveyId));
  return draft && { ...draft, updatedAt: draft.updatedAt.toISOString() };
}

/** The caller checks access to the survey. */
export async function findDraftState(database: Database, surveyId: string): Promise<DraftState | undefined> {
  const [state] = await database
    .select(stateColumns)
    .from(surveyDrafts)
    .leftJoin(users, eq(users.id, surveyDrafts.updatedBy))
    .where(eq(surveyDrafts.surveyId, surveyId));
  return state && { ...state, updatedAt: state.updatedAt.toISOString() };
}

/** Stores the next revision. Returns false, and changes nothing, if the stored definition is identical. */
export async function upsertDraft(
  database: Database,
  draft: typeof surveyDrafts.$inferInsert,
): Promise<boolean> {
  const definition = sql`excluded.definition`;
  const { rowCount } = await database
    .insert(surveyDrafts)
    .values(draft)
    .onConflictDoUpdate({
      target: surveyDrafts.surveyId,
      set: {
        definition,
        revision: sql`${surveyDrafts.revision} + 1`,
        updatedAt: draft.updatedAt,
        updatedBy: draft.updatedBy,
      },
      setWhere: ne(surveyDrafts.definition, definition),
    });
  return rowCount === 1;
}
