import { and, eq, getTableColumns, isNotNull, max, sql, type SQL } from "drizzle-orm";
import type { Database } from "../database";
import { accounts, surveys, surveyVersions } from "../schema";

export type Survey = typeof surveys.$inferSelect & { downloadedVersion: number | null };
type SharedSurvey = Pick<Survey, "id" | "title" | "access" | "latestVersion" | "allowEdit" | "isClosed">;
export type PublicSurvey = typeof surveys.$inferSelect & { portalUrl: string };

export interface SurveyKey {
  accountId: string;
  surveyId: string;
}

function matchSurvey({ accountId, surveyId }: SurveyKey): SQL | undefined {
  return and(eq(surveys.accountId, accountId), eq(surveys.id, surveyId));
}

export class SurveyRepository {
  constructor(private readonly database: Database) {}

  /** All of the account's surveys, or only `surveyId`. */
  listSurveys(accountId: string, surveyId?: string): Promise<Survey[]> {
    return this.database.runQuery((db) =>
      db
        .select({ ...getTableColumns(surveys), downloadedVersion: max(surveyVersions.version) })
        .from(surveys)
        .leftJoin(
          surveyVersions,
          and(eq(surveyVersions.accountId, accountId), eq(surveyVersions.surveyId, surveys.id)),
        )
        .where(and(eq(surveys.accountId, accountId), surveyId ? eq(surveys.id, surveyId) : undefined))
        .groupBy(surveys.id),
    );
  }

  async listDownloadedSurveys(accountId: string): Promise<Survey[]> {
    return (await this.listSurveys(accountId)).filter(({ downloadedVersion }) => downloadedVersion !== null);
  }

  async getSurvey({ accountId, surveyId }: SurveyKey): Promise<Survey> {
    const [survey] = await this.listSurveys(accountId, surveyId);
    if (!survey) throw new Error(`surveyId ${surveyId} is not stored for accountId ${accountId}`);
    return survey;
  }

  /** The downloaded surveys of every anonymous account. */
  listPublicSurveys(): Promise<PublicSurvey[]> {
    return this.database.runQuery((db) =>
      db
        .selectDistinct({ ...getTableColumns(surveys), portalUrl: accounts.portalUrl })
        .from(surveys)
        .innerJoin(accounts, eq(accounts.id, surveys.accountId))
        .innerJoin(
          surveyVersions,
          and(eq(surveyVersions.accountId, surveys.accountId), eq(surveyVersions.surveyId, surveys.id)),
        )
        .where(isNotNull(surveys.publicCode))
        .orderBy(surveys.title),
    );
  }

  async upsertPublicSurvey(
    survey: Pick<Survey, "accountId" | "id" | "title" | "latestVersion" | "publicCode">,
  ): Promise<void> {
    const values = { ...survey, access: "public", isShared: true, isClosed: false } as const;
    await this.database.runQuery((db) =>
      db
        .insert(surveys)
        .values(values)
        .onConflictDoUpdate({ target: [surveys.accountId, surveys.id], set: values }),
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

  async updateSurvey(
    key: SurveyKey,
    changes: Partial<Pick<Survey, "language" | "isClosed" | "webMap">>,
  ): Promise<void> {
    await this.database.runQuery((db) => db.update(surveys).set(changes).where(matchSurvey(key)));
  }

  async setLayerVisibility(key: SurveyKey, layerId: string, isVisible: boolean): Promise<void> {
    const patch = JSON.stringify({ [layerId]: isVisible });
    const layerVisibility = sql`json_patch(${surveys.layerVisibility}, ${patch})`;
    await this.database.runQuery((db) => db.update(surveys).set({ layerVisibility }).where(matchSurvey(key)));
  }
}
