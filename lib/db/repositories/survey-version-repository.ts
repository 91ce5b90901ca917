import type { SurveyDefinition } from "@cairnfield/form-engine";
import { and, eq, sql, type SQL } from "drizzle-orm";
import type { Database } from "../database";
import { surveyVersions } from "../schema";
import type { SurveyKey } from "./survey-repository";

export interface SurveyVersionKey extends SurveyKey {
  surveyVersion: number;
}

function matchVersion({ accountId, surveyId, surveyVersion }: SurveyVersionKey): SQL | undefined {
  return and(
    eq(surveyVersions.accountId, accountId),
    eq(surveyVersions.surveyId, surveyId),
    eq(surveyVersions.version, surveyVersion),
  );
}

export class SurveyVersionRepository {
  constructor(private readonly database: Database) {}

  /** A published version is immutable, so one that is already stored is left as it is. */
  async insertVersion(version: typeof surveyVersions.$inferInsert): Promise<void> {
    await this.database.runQuery((db) => db.insert(surveyVersions).values(version).onConflictDoNothing());
  }

  async hasVersion(key: SurveyVersionKey): Promise<boolean> {
    return (await this.database.runQuery((db) => db.$count(surveyVersions, matchVersion(key)))) > 0;
  }

  /** Evaluated by SQLite, so that a list of surveys neither loads nor compiles their definitions. */
  async hasQuickCapture(key: SurveyVersionKey): Promise<boolean> {
    const condition = and(
      matchVersion(key),
      sql`json_extract(${surveyVersions.definition}, '$.quickCaptureFieldId') is not null`,
    );
    return (await this.database.runQuery((db) => db.$count(surveyVersions, condition))) > 0;
  }

  async getDefinition(key: SurveyVersionKey): Promise<SurveyDefinition> {
    const [row] = await this.database.runQuery((db) =>
      db.select({ definition: surveyVersions.definition }).from(surveyVersions).where(matchVersion(key)),
    );
    if (!row) throw new Error(`surveyVersion ${key.surveyVersion} of surveyId ${key.surveyId} is not stored`);
    return row.definition;
  }
}
