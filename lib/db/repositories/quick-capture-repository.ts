import { and, countDistinct, eq, gte, isNull, ne, sql } from "drizzle-orm";
import type { ResponseSubmission } from "@/lib/api/responses";
import type { Database } from "../database";
import { responses } from "../schema";
import type { ResponseContent } from "./response-repository";
import type { SurveyKey } from "./survey-repository";

export interface ChoiceCount {
  choiceValue: string;
  responseCount: number;
}

/** Identifies a capture that is still held back from sending. */
export interface HeldCapture {
  responseId: string;
  heldUntil: string;
}

export class QuickCaptureRepository {
  constructor(private readonly database: Database) {}

  /** One statement. A capture has no attachments. */
  async insertCapture(
    { attachments, ...content }: ResponseContent,
    submission: ResponseSubmission,
    heldUntil: string,
  ): Promise<void> {
    await this.database.runQuery((db) =>
      db.insert(responses).values({ ...content, status: "outbox", submission, nextAttemptAt: heldUntil }),
    );
  }

  /** Resolves to false, and deletes nothing, once any attempt may have reached the server. */
  async deleteHeldCapture({ responseId, heldUntil }: HeldCapture): Promise<boolean> {
    // Every attempt, and "Send all", changes one of these columns.
    const isHeld = and(
      eq(responses.status, "outbox"),
      eq(responses.nextAttemptAt, heldUntil),
      isNull(responses.failure),
    );
    const deletedRows = await this.database.runQuery((db) =>
      db
        .delete(responses)
        .where(and(eq(responses.id, responseId), isHeld))
        .returning({ id: responses.id }),
    );
    return deletedRows.length > 0;
  }

  /** Counts the account's own submitted responses that were started at or after `since`, by their answer. */
  countByChoice(
    { accountId, surveyId }: SurveyKey,
    questionName: string,
    since: Date,
  ): Promise<ChoiceCount[]> {
    const choiceValue = sql<string>`${responses.draftAnswers} ->> ${`$."${questionName}"`}`.as(
      "choice_value",
    );
    return this.database.runQuery((db) =>
      db
        .select({
          choiceValue,
          responseCount: countDistinct(sql`coalesce(${responses.remoteId}, ${responses.id})`),
        })
        .from(responses)
        .where(
          and(
            eq(responses.accountId, accountId),
            eq(responses.surveyId, surveyId),
            // Implied by `createdAt`, and unlike it indexed.
            gte(responses.updatedAt, since.toISOString()),
            gte(responses.createdAt, since.toISOString()),
            isNull(responses.author),
            ne(responses.status, "draft"),
          ),
        )
        .groupBy(sql`choice_value`),
    );
  }
}
