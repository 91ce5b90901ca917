import {
  and,
  eq,
  gt,
  inArray,
  isNotNull,
  isNull,
  lte,
  min,
  notInArray,
  or,
  sql,
  type SQL,
} from "drizzle-orm";
import type { ResponseSubmission } from "@/lib/api/responses";
import type { Database } from "../database";
import { accounts, attachments, responses } from "../schema";
import type { StoredResponse } from "./response-repository";

export type QueuedResponse = Pick<StoredResponse, "id" | "accountId" | "surveyId" | "remoteId"> & {
  submission: ResponseSubmission;
};
export type AttemptOutcome = Pick<StoredResponse, "status" | "attemptCount" | "nextAttemptAt" | "failure">;

export type ResponseReplacement = Pick<StoredResponse, "id" | "submission"> &
  Partial<Pick<StoredResponse, "remoteId" | "author">>;

/** Always includes the anonymous accounts, which need no token. */
export interface QueueScope {
  /** The account that has a valid token, if any. */
  accountId: string | undefined;
  excludedResponseIds: string[];
}

export interface RequeueFilter {
  accountId: string;
  surveyId?: string;
  responseId?: string;
}

const DUE_IMMEDIATELY: AttemptOutcome = {
  status: "outbox",
  attemptCount: 0,
  nextAttemptAt: null,
  failure: null,
};

const isRequested = eq(attachments.uploadStatus, "requested");

const isWaiting = inArray(responses.status, ["outbox", "failed"]);

function matchScope({ accountId, excludedResponseIds }: QueueScope): SQL | undefined {
  const isInScope = or(eq(accounts.role, "anonymous"), accountId ? eq(accounts.id, accountId) : undefined);
  return and(
    inArray(responses.accountId, sql`(select ${accounts.id} from ${accounts} where ${isInScope})`),
    notInArray(responses.id, excludedResponseIds),
  );
}

function matchWaitingResponses(scope: QueueScope): SQL | undefined {
  return and(matchScope(scope), isWaiting);
}

/** The status transitions of submitted responses. Each is atomic. */
export class ResponseQueueRepository {
  constructor(private readonly database: Database) {}

  /** Moves the oldest response that is due at `now` to `sending`. Those with only files left to send are last. */
  async claimNextResponse(scope: QueueScope, now: Date): Promise<QueuedResponse | undefined> {
    const isDue = or(
      and(eq(responses.status, "outbox"), isNull(responses.nextAttemptAt)),
      lte(responses.nextAttemptAt, now.toISOString()),
    );
    const { id, accountId, surveyId, remoteId, submission } = responses;
    const [response] = await this.database.runQuery((db) => {
      const oldestDueResponse = db
        .select({ id })
        .from(responses)
        .where(and(matchWaitingResponses(scope), isDue))
        .orderBy(responses.hasPartialReceipt, responses.updatedAt)
        .limit(1);
      return db
        .update(responses)
        .set({ status: "sending" })
        .where(inArray(id, oldestDueResponse))
        .returning({ id, accountId, surveyId, remoteId, submission });
    });
    if (!response) return undefined;
    if (!response.submission) throw new Error(`queued response ${response.id} has a null submission`);
    return { ...response, submission: response.submission };
  }

  async findEarliestAttemptAt(scope: QueueScope): Promise<string | null> {
    const [row] = await this.database.runQuery((db) =>
      db
        .select({ nextAttemptAt: min(responses.nextAttemptAt) })
        .from(responses)
        .where(and(matchWaitingResponses(scope), isNotNull(responses.nextAttemptAt))),
    );
    return row?.nextAttemptAt ?? null;
  }

  async getAttemptCount(responseId: string): Promise<number> {
    const [row] = await this.database.runQuery((db) =>
      db.select({ attemptCount: responses.attemptCount }).from(responses).where(eq(responses.id, responseId)),
    );
    if (!row) throw new Error(`response ${responseId} is not stored`);
    return row.attemptCount;
  }

  /** Whether any response will be sent without the user's help, now or later. */
  async hasScheduledResponses(scope: QueueScope): Promise<boolean> {
    const isScheduled = or(
      inArray(responses.status, ["outbox", "sending"]),
      and(isWaiting, isNotNull(responses.nextAttemptAt)),
    );
    return (
      (await this.database.runQuery((db) => db.$count(responses, and(matchScope(scope), isScheduled)))) > 0
    );
  }

  recordFailedAttempt(responseId: string, outcome: AttemptOutcome): Promise<void> {
    return this.updateResponses(and(eq(responses.id, responseId), eq(responses.status, "sending")), outcome);
  }

  /** Moves responses that were left in `sending` to the outbox, with no attempt counted. Returns their count. */
  async requeueInterruptedResponses(): Promise<number> {
    const requeuedRows = await this.database.runQuery((db) =>
      db
        .update(responses)
        .set({ status: "outbox", nextAttemptAt: null })
        .where(
          and(
            inArray(responses.accountId, db.select({ id: accounts.id }).from(accounts)),
            eq(responses.status, "sending"),
          ),
        )
        .returning({ id: responses.id }),
    );
    return requeuedRows.length;
  }

  /** Makes waiting responses due immediately and resets their attempt count. */
  requeueResponses({ accountId, surveyId, responseId }: RequeueFilter): Promise<void> {
    const condition = and(
      eq(responses.accountId, accountId),
      isWaiting,
      surveyId ? eq(responses.surveyId, surveyId) : undefined,
      responseId ? eq(responses.id, responseId) : undefined,
    );
    return this.database.runTransaction(async (db) => {
      // A failed response sends its answers again, so that the server restates which files it lacks.
      const failedResponses = db
        .select({ id: responses.id })
        .from(responses)
        .where(and(condition, eq(responses.status, "failed")));
      await db
        .update(attachments)
        .set({ uploadStatus: "local" })
        .where(and(inArray(attachments.responseId, failedResponses), isRequested));
      await db.update(responses).set(DUE_IMMEDIATELY).where(condition);
    });
  }

  /** Queues a failed response with a changed submission, whose files the server has yet to ask for. */
  requeueWithChanges(responseId: string, changes: ResponseReplacement): Promise<void> {
    const condition = and(eq(responses.id, responseId), eq(responses.status, "failed"));
    return this.database.runTransaction(async (db) => {
      await db
        .update(responses)
        .set({ ...DUE_IMMEDIATELY, ...changes, hasPartialReceipt: false })
        .where(condition);
      await db
        .update(attachments)
        .set({ uploadStatus: "local", remoteKey: null })
        .where(eq(attachments.responseId, changes.id));
    });
  }

  /** Moves every attempt that is scheduled after `latestAttemptAt`, and after its own Retry-After, to `now`. */
  rescheduleAttemptsAfter(scope: QueueScope, latestAttemptAt: Date, now: Date): Promise<void> {
    const condition = and(
      matchWaitingResponses(scope),
      gt(responses.nextAttemptAt, latestAttemptAt.toISOString()),
      gt(
        sql`unixepoch(${responses.nextAttemptAt}) - unixepoch(${now.toISOString()})`,
        sql`coalesce(${responses.failure} ->> 'retryAfterSeconds', 0)`,
      ),
    );
    return this.updateResponses(condition, { nextAttemptAt: now.toISOString() });
  }

  private async updateResponses(condition: SQL | undefined, values: Partial<StoredResponse>): Promise<void> {
    await this.database.runQuery((db) => db.update(responses).set(values).where(condition));
  }
}
