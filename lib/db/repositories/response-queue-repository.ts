import {
  and,
  eq,
  exists,
  gt,
  inArray,
  isNotNull,
  isNull,
  lte,
  min,
  notInArray,
  or,
  type SQL,
} from "drizzle-orm";
import type { ResponseSubmission } from "@/lib/api/responses";
import type { Database } from "../database";
import { attachments, responses } from "../schema";
import type { StoredResponse } from "./response-repository";

export type QueuedResponse = Pick<StoredResponse, "id" | "accountId" | "surveyId"> & {
  submission: ResponseSubmission;
};
export type AttemptOutcome = Pick<StoredResponse, "status" | "attemptCount" | "nextAttemptAt" | "failure">;

/** What the server has acknowledged, and the status that follows from it. */
export interface Acknowledgement {
  status: "outbox" | "sending" | "sent";
  missingAttachmentIds: string[];
  uploadedFile?: { attachmentId: string; remoteKey: string };
}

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

const isRequested = eq(attachments.uploadStatus, "requested");

function matchWaitingResponses(accountId: string, excludedResponseIds: string[] = []): SQL | undefined {
  return and(
    eq(responses.accountId, accountId),
    inArray(responses.status, ["outbox", "failed"]),
    notInArray(responses.id, excludedResponseIds),
  );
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
    const { id, accountId, surveyId, submission } = responses;
    const [response] = await this.database.runQuery((db) => {
      const requestedAttachments = db
        .select({ id: attachments.id })
        .from(attachments)
        .where(and(eq(attachments.responseId, id), isRequested));
      const oldestDueResponse = db
        .select({ id })
        .from(responses)
        .where(and(matchWaitingResponses(scope.accountId, scope.excludedResponseIds), isDue))
        .orderBy(exists(requestedAttachments), responses.updatedAt)
        .limit(1);
      return db
        .update(responses)
        .set({ status: "sending" })
        .where(inArray(id, oldestDueResponse))
        .returning({ id, accountId, surveyId, submission });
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

  async getAttemptCount(responseId: string): Promise<number> {
    const [row] = await this.database.runQuery((db) =>
      db.select({ attemptCount: responses.attemptCount }).from(responses).where(eq(responses.id, responseId)),
    );
    if (!row) throw new Error(`response ${responseId} is not stored`);
    return row.attemptCount;
  }

  recordAcknowledgement(
    { id, submission }: QueuedResponse,
    { status, missingAttachmentIds, uploadedFile }: Acknowledgement,
    now: Date,
  ): Promise<void> {
    const values = { ...DUE_IMMEDIATELY, status, sentAt: status === "sent" ? now.toISOString() : null };
    if (submission.attachments.length === 0) return this.updateResponses(eq(responses.id, id), values);

    return this.database.runTransaction(async (db) => {
      const isOwnAttachment = eq(attachments.responseId, id);
      await db.update(attachments).set({ uploadStatus: "uploaded" }).where(isOwnAttachment);
      await db
        .update(attachments)
        .set({ uploadStatus: "requested" })
        .where(and(isOwnAttachment, inArray(attachments.id, missingAttachmentIds)));
      if (uploadedFile) {
        await db
          .update(attachments)
          .set({ remoteKey: uploadedFile.remoteKey })
          .where(and(isOwnAttachment, eq(attachments.id, uploadedFile.attachmentId)));
      }
      await db.update(responses).set(values).where(eq(responses.id, id));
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

  /** Queues a failed response under the id of `submission`. */
  requeueWithNewId(responseId: string, submission: ResponseSubmission): Promise<void> {
    const condition = and(eq(responses.id, responseId), eq(responses.status, "failed"));
    return this.database.runTransaction(async (db) => {
      await db
        .update(responses)
        .set({ ...DUE_IMMEDIATELY, id: submission.id, submission })
        .where(condition);
      await db
        .update(attachments)
        .set({ uploadStatus: "local", remoteKey: null })
        .where(eq(attachments.responseId, submission.id));
    });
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
