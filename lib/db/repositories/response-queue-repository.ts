import { and, eq, gt, inArray, isNotNull, isNull, lte, min, notInArray, or, type SQL } from "drizzle-orm";
import type { ResponseSubmission } from "@/lib/api/responses";
import type { Database } from "../database";
import { responses } from "../schema";
import type { StoredResponse } from "./response-repository";

export type QueuedResponse = Pick<StoredResponse, "id" | "surveyId" | "attemptCount"> & {
  submission: ResponseSubmission;
};
export type AttemptOutcome = Pick<StoredResponse, "status" | "attemptCount" | "nextAttemptAt" | "failure">;

export interface QueueScope {
  accountId: string;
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

function matchWaitingResponses(accountId: string, excludedResponseIds: string[] = []): SQL | undefined {
  return and(
    eq(responses.accountId, accountId),
    inArray(responses.status, ["outbox", "failed"]),
    notInArray(responses.id, excludedResponseIds),
  );
}

/** The status transitions of submitted responses. Each is one statement, so each is atomic. */
export class ResponseQueueRepository {
  constructor(private readonly database: Database) {}

  /** Moves the oldest response that is due at `now` to `sending` and returns it. */
  async claimNextResponse(scope: QueueScope, now: Date): Promise<QueuedResponse | undefined> {
    const isDue = or(
      and(eq(responses.status, "outbox"), isNull(responses.nextAttemptAt)),
      lte(responses.nextAttemptAt, now.toISOString()),
    );
    const { id, surveyId, attemptCount, submission } = responses;
    const [response] = await this.database.runQuery((db) => {
      const oldestDueResponse = db
        .select({ id })
        .from(responses)
        .where(and(matchWaitingResponses(scope.accountId, scope.excludedResponseIds), isDue))
        .orderBy(responses.updatedAt)
        .limit(1);
      return db
        .update(responses)
        .set({ status: "sending" })
        .where(inArray(id, oldestDueResponse))
        .returning({ id, surveyId, attemptCount, submission });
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
        .where(
          and(
            matchWaitingResponses(scope.accountId, scope.excludedResponseIds),
            isNotNull(responses.nextAttemptAt),
          ),
        ),
    );
    return row?.nextAttemptAt ?? null;
  }

  markSent(responseId: string, sentAt: Date): Promise<void> {
    return this.updateResponses(eq(responses.id, responseId), {
      status: "sent",
      sentAt: sentAt.toISOString(),
      nextAttemptAt: null,
      failure: null,
    });
  }

  recordFailedAttempt(responseId: string, outcome: AttemptOutcome): Promise<void> {
    return this.updateResponses(eq(responses.id, responseId), outcome);
  }

  /** Moves responses that were left in `sending` to the outbox, with no attempt counted. Returns their count. */
  async requeueInterruptedResponses(accountId: string): Promise<number> {
    const requeuedRows = await this.database.runQuery((db) =>
      db
        .update(responses)
        .set({ status: "outbox", nextAttemptAt: null })
        .where(and(eq(responses.accountId, accountId), eq(responses.status, "sending")))
        .returning({ id: responses.id }),
    );
    return requeuedRows.length;
  }

  /** Makes waiting responses due immediately and resets their attempt count. */
  requeueResponses({ accountId, surveyId, responseId }: RequeueFilter): Promise<void> {
    const condition = and(
      matchWaitingResponses(accountId),
      surveyId ? eq(responses.surveyId, surveyId) : undefined,
      responseId ? eq(responses.id, responseId) : undefined,
    );
    return this.updateResponses(condition, DUE_IMMEDIATELY);
  }

  /** Queues a failed response under the id of `submission`. */
  requeueWithNewId(responseId: string, submission: ResponseSubmission): Promise<void> {
    const condition = and(eq(responses.id, responseId), eq(responses.status, "failed"));
    return this.updateResponses(condition, { ...DUE_IMMEDIATELY, id: submission.id, submission });
  }

  /** Moves every attempt that is scheduled after `latestAttemptAt` to `now`. */
  rescheduleAttemptsAfter(accountId: string, latestAttemptAt: Date, now: Date): Promise<void> {
    const condition = and(
      matchWaitingResponses(accountId),
      gt(responses.nextAttemptAt, latestAttemptAt.toISOString()),
    );
    return this.updateResponses(condition, { nextAttemptAt: now.toISOString() });
  }

  private async updateResponses(condition: SQL | undefined, values: Partial<StoredResponse>): Promise<void> {
    await this.database.runQuery((db) => db.update(responses).set(values).where(condition));
  }
}
