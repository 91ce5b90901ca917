import { and, eq, inArray, isNotNull, notInArray, sql, type SQL } from "drizzle-orm";
import type { Database, QueryBuilder } from "../database";
import { attachments, responses, surveyVersions } from "../schema";
import type { Attachment } from "./attachment-repository";
import { UNSENT_STATUSES } from "./response-repository";

interface DownloadedData {
  databaseBytes: number;
  attachments: Pick<Attachment, "fileName" | "sizeBytes">[];
}

function matchUnsentResponses(accountId: string): SQL | undefined {
  return and(eq(responses.accountId, accountId), inArray(responses.status, UNSENT_STATUSES));
}

/** A response that is being edited is kept, so that discarding the edit can restore it. */
function matchSentResponses(db: QueryBuilder, accountId: string): SQL | undefined {
  const editedRemoteIds = db
    .select({ remoteId: responses.remoteId })
    .from(responses)
    .where(and(matchUnsentResponses(accountId), isNotNull(responses.remoteId)));
  return and(
    eq(responses.accountId, accountId),
    eq(responses.status, "sent"),
    notInArray(responses.remoteId, editedRemoteIds),
  );
}

/** A survey with unsent work keeps every version: the work needs its own, and a new response the latest. */
function matchUnneededVersions(db: QueryBuilder, accountId: string): SQL | undefined {
  const neededSurveyIds = db
    .select({ surveyId: responses.surveyId })
    .from(responses)
    .where(matchUnsentResponses(accountId));
  return and(eq(surveyVersions.accountId, accountId), notInArray(surveyVersions.surveyId, neededSurveyIds));
}

/** An account's data that the server can supply again: sent responses and survey definitions. */
export class DownloadedDataRepository {
  constructor(private readonly database: Database) {}

  getDownloadedData(accountId: string): Promise<DownloadedData> {
    return this.database.runQuery(async (db) => {
      const [definitions] = await db
        .select({ sizeBytes: sql<number>`total(length(${surveyVersions.definition}))` })
        .from(surveyVersions)
        .where(matchUnneededVersions(db, accountId));
      const [answers] = await db
        .select({
          sizeBytes: sql<number>`total(length(${responses.draftAnswers}) + length(${responses.submission}))`,
        })
        .from(responses)
        .where(matchSentResponses(db, accountId));
      const sentAttachments = await db
        .select({ fileName: attachments.fileName, sizeBytes: attachments.sizeBytes })
        .from(attachments)
        .innerJoin(responses, eq(responses.id, attachments.responseId))
        .where(matchSentResponses(db, accountId));
      return {
        databaseBytes: (definitions?.sizeBytes ?? 0) + (answers?.sizeBytes ?? 0),
        attachments: sentAttachments,
      };
    });
  }

  /** The surveys that `deleteDownloadedData` keeps. */
  async listRetainedSurveyIds(accountId: string): Promise<string[]> {
    const rows = await this.database.runQuery((db) =>
      db
        .selectDistinct({ surveyId: responses.surveyId })
        .from(responses)
        .where(matchUnsentResponses(accountId)),
    );
    return rows.map(({ surveyId }) => surveyId);
  }

  deleteDownloadedData(accountId: string): Promise<void> {
    return this.database.runTransaction(async (db) => {
      await db.delete(responses).where(matchSentResponses(db, accountId));
      await db.delete(surveyVersions).where(matchUnneededVersions(db, accountId));
    });
  }

  /** Returns the space of deleted rows to the file system. */
  async vacuumDatabase(): Promise<void> {
    await this.database.runQuery((db) => db.run(sql`VACUUM`));
  }
}
