import { and, count, desc, eq, getTableColumns, gte, inArray, isNull, sql } from "drizzle-orm";
import type { ResponseSubmission } from "@/lib/api/responses";
import type { Database, QueryBuilder } from "../database";
import { responses } from "../schema";
import {
  ATTACHMENT_TOTAL_COLUMNS,
  replaceAttachments,
  type Attachment,
  type AttachmentTotals,
} from "./attachment-repository";

export type StoredResponse = typeof responses.$inferSelect;
export type ResponseStatus = StoredResponse["status"];
export type ResponseSummary = Omit<StoredResponse, "draftAnswers" | "submission" | "rowId"> &
  AttachmentTotals;
export type ResponseIdentity = Pick<
  StoredResponse,
  "id" | "accountId" | "surveyId" | "surveyVersion" | "createdAt" | "remoteId" | "author"
>;
export type ResponseContent = ResponseIdentity &
  Pick<StoredResponse, "title" | "pageName" | "rowId" | "updatedAt" | "draftAnswers" | "submission"> &
  Pick<StoredResponse, "lat" | "lon" | "capturedGeometry"> & {
    attachments: Attachment[];
  };
export type ResponseCursor = Pick<StoredResponse, "updatedAt" | "id">;

export interface ResponseFilter {
  accountId: string;
  surveyId?: string;
  statuses?: ResponseStatus[];
}

export interface ResponseCount {
  surveyId: string;
  status: ResponseStatus;
  responseCount: number;
}

export const UNSENT_STATUSES: ResponseStatus[] = ["draft", "outbox", "sending", "failed"];
export const EDITABLE_STATUSES: ResponseStatus[] = ["draft", "failed"];

const INITIAL_SYNC_STATE = { attemptCount: 0, nextAttemptAt: null, failure: null, hasPartialReceipt: false };

const { draftAnswers, submission, rowId, ...listedColumns } = getTableColumns(responses);
const summaryColumns = { ...listedColumns, ...ATTACHMENT_TOTAL_COLUMNS };
const isEditable = inArray(responses.status, EDITABLE_STATUSES);

function compareNewestFirst(left: ResponseCursor, right: ResponseCursor): number {
  return left.updatedAt + left.id < right.updatedAt + right.id ? 1 : -1;
}

/** Rejects when the stored response is queued or sent, so that a late write cannot alter it. */
async function upsertEditableRow(
  db: QueryBuilder,
  { attachments, submission: lastSubmission, ...content }: ResponseContent,
  statusValues: Pick<typeof responses.$inferInsert, "status" | "submission" | "copiedFromId">,
): Promise<Attachment[]> {
  const values = { ...content, ...statusValues, ...INITIAL_SYNC_STATE };
  const writtenRows = await db
    .insert(responses)
    .values({ submission: lastSubmission, ...values })
    .onConflictDoUpdate({ target: responses.id, set: values, setWhere: isEditable })
    .returning({ id: responses.id });
  if (writtenRows.length === 0) throw new Error(`response ${content.id} is not in an editable status`);
  return replaceAttachments(db, content.id, attachments);
}

async function deleteEditableRow(db: QueryBuilder, responseId: string): Promise<Attachment[]> {
  const isDeletable = and(eq(responses.id, responseId), isEditable);
  if ((await db.$count(responses, isDeletable)) === 0) return [];
  const removedAttachments = await replaceAttachments(db, responseId, []);
  await db.delete(responses).where(isDeletable);
  return removedAttachments;
}

/**
 * Reads responses and writes the user's changes. Each write resolves to the attachments that it removed.
 * `ResponseQueueRepository` holds the sync transitions.
 */
export class ResponseRepository {
  constructor(private readonly database: Database) {}

  async findResponseById(responseId: string): Promise<StoredResponse | undefined> {
    const [response] = await this.database.runQuery((db) =>
      db.select().from(responses).where(eq(responses.id, responseId)),
    );
    return response;
  }

  async findSummaryById(responseId: string): Promise<ResponseSummary | undefined> {
    const [summary] = await this.database.runQuery((db) =>
      db.select(summaryColumns).from(responses).where(eq(responses.id, responseId)),
    );
    return summary;
  }

  /** Lists up to `limit` responses after `cursor`, most recently changed first. */
  listSummaries(filter: ResponseFilter, limit: number, cursor?: ResponseCursor): Promise<ResponseSummary[]> {
    const condition = and(
      eq(responses.accountId, filter.accountId),
      filter.surveyId ? eq(responses.surveyId, filter.surveyId) : undefined,
      cursor && sql`(${responses.updatedAt}, ${responses.id}) < (${cursor.updatedAt}, ${cursor.id})`,
    );
    return this.database.runQuery(async (db) => {
      const summaries: ResponseSummary[] = [];
      // One statement for each status: given `status in (...)`, SQLite scans all of a survey's responses.
      for (const status of filter.statuses ?? [undefined]) {
        const page = await db
          .select(summaryColumns)
          .from(responses)
          .where(and(condition, status && eq(responses.status, status)))
          .orderBy(desc(responses.updatedAt), desc(responses.id))
          .limit(limit);
        summaries.push(...page);
      }
      return summaries.sort(compareNewestFirst).slice(0, limit);
    });
  }

  countResponsesByStatus(accountId: string): Promise<ResponseCount[]> {
    return this.database.runQuery((db) =>
      db
        .select({ surveyId: responses.surveyId, status: responses.status, responseCount: count() })
        .from(responses)
        .where(eq(responses.accountId, accountId))
        .groupBy(responses.surveyId, responses.status),
    );
  }

  countResponsesSentSince(accountId: string, since: Date): Promise<number> {
    return this.database.runQuery((db) =>
      db.$count(
        responses,
        and(
          eq(responses.accountId, accountId),
          gte(responses.sentAt, since.toISOString()),
          isNull(responses.author),
        ),
      ),
    );
  }

  async findCopyId(accountId: string, originalId: string): Promise<string | undefined> {
    const [copy] = await this.database.runQuery((db) =>
      db
        .select({ id: responses.id })
        .from(responses)
        .where(
          and(
            eq(responses.accountId, accountId),
            eq(responses.status, "draft"),
            eq(responses.copiedFromId, originalId),
          ),
        ),
    );
    return copy?.id;
  }

  saveDraft(content: ResponseContent): Promise<Attachment[]> {
    return this.database.runTransaction((db) => upsertEditableRow(db, content, { status: "draft" }));
  }

  /** A complete copy replaces its original at once, and any other when it is submitted. */
  saveCopy(content: ResponseContent, copiedFromId: string, isComplete: boolean): Promise<Attachment[]> {
    return this.database.runTransaction(async (db) => {
      await upsertEditableRow(db, content, { status: "draft", copiedFromId });
      return isComplete ? deleteEditableRow(db, copiedFromId) : [];
    });
  }

  saveSubmission(content: ResponseContent, submission: ResponseSubmission): Promise<Attachment[]> {
    return this.database.runTransaction(async (db) => {
      const [stored] = await db
        .select({ copiedFromId: responses.copiedFromId })
        .from(responses)
        .where(eq(responses.id, content.id));
      return [
        ...(await upsertEditableRow(db, content, { status: "outbox", submission })),
        ...(stored?.copiedFromId ? await deleteEditableRow(db, stored.copiedFromId) : []),
      ];
    });
  }

  deleteEditableResponse(responseId: string): Promise<Attachment[]> {
    return this.database.runTransaction((db) => deleteEditableRow(db, responseId));
  }
}
