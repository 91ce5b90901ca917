import { and, eq, getTableColumns, max } from "drizzle-orm";
import type { Database } from "../database";
import { surveys, surveyVersions } from "../schema";

export type Survey = typeof surveys.$inferSelect & { downloadedVersion: number | null };
type SharedSurvey = Pick<Survey, "id" | "title" | "access" | "latestVersion">;

export class SurveyRepository {
  constructor(private readonly database: Database) {}

  listSurveys(accountId: string): Promise<Survey[]> {
    return this.database.runQuery((db) =>
      db
        .select({ ...getTableColumns(surveys), downloadedVersion: max(surveyVersions.version) })
        .from(surveys)
        .leftJoin(
          surveyVersions,
          and(eq(surveyVersions.accountId, accountId), eq(surveyVersions.surveyId, surveys.id)),
        )
        .where(eq(surveys.accountId, accountId))
        .groupBy(surveys.id),
    );
  }

  /** Stores the server's list. A survey missing from it is marked as not shared, never deleted. */
  replaceSharedSurveys(accountId: string, sharedSurveys: SharedSurvey[]): Promise<void> {
    return this.database.runTransaction(async (db) => {
      await db.update(surveys).set({ isShared: false }).where(eq(surveys.accountId, accountId));
      for (const { id, ...summary } of sharedSurveys) {
        await db
          .insert(surveys)
          .values({ accountId, id, ...summary, isShared: true })
          .onConflictDoUpdate({
            target: [surveys.accountId, surveys.id],
            set: { ...summary, isShared: true },
          });
      }
    });
  }

  async updateLanguage(accountId: string, surveyId: string, language: string): Promise<void> {
    await this.database.runQuery((db) =>
      db
        .update(surveys)
        .set({ language })
        .where(and(eq(surveys.accountId, accountId), eq(surveys.id, surveyId))),
    );
  }
}
