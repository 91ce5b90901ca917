import type { SurveyDefinition } from "@cairnfield/form-engine";
import { and, eq } from "drizzle-orm";
import type { Database } from "../database";
import { surveyVersions } from "../schema";

export interface SurveyVersionKey {
  accountId: string;
  surveyId: string;
  surveyVersion: number;
}

export class SurveyVersionRepository {
  constructor(private readonly database: Database) {}

  /** A published version is immutable, so one that is already stored is left as it is. */
  async insertVersion(version: typeof surveyVersions.$inferInsert): Promise<void> {
    await this.database.runQuery((db) => db.insert(surveyVersions).values(version).onConflictDoNothing());
  }

  async getDefinition({ accountId, surveyId, surveyVersion }: SurveyVersionKey): Promise<SurveyDefinition> {
    const [row] = await this.database.runQuery((db) =>
      db
        .select({ definition: surveyVersions.definition })
        .from(surveyVersions)
        .where(
          and(
            eq(surveyVersions.accountId, accountId),
            eq(surveyVersions.surveyId, surveyId),
            eq(surveyVersions.version, surveyVersion),
          ),
        ),
    );
    if (!row) throw new Error(`surveyVersion ${surveyVersion} of surveyId ${surveyId} is not stored`);
    return row.definition;
  }
}
