import { and, eq, inArray } from "drizzle-orm";
import type { Database, QueryBuilder } from "../database";
import { attachments, responses } from "../schema";
import { replaceAttachments, type Attachment } from "./attachment-repository";
import type { QueuedResponse } from "./response-queue-repository";
import { matchSentResponse } from "./sent-response-repository";

export interface Receipt {
  missingAttachmentIds: string[];
  uploadedFile?: { attachmentId: string; remoteKey: string };
}

const NO_FAILED_ATTEMPTS = { attemptCount: 0, nextAttemptAt: null, failure: null };

async function updateUploadStatuses(db: QueryBuilder, responseId: string, receipt: Receipt): Promise<void> {
  const isOwnAttachment = eq(attachments.responseId, responseId);
  await db.update(attachments).set({ uploadStatus: "uploaded" }).where(isOwnAttachment);
  await db
    .update(attachments)
    .set({ uploadStatus: "requested" })
    .where(and(isOwnAttachment, inArray(attachments.id, receipt.missingAttachmentIds)));
  if (!receipt.uploadedFile) return;
  const { attachmentId, remoteKey } = receipt.uploadedFile;
  await db
    .update(attachments)
    .set({ remoteKey })
    .where(and(isOwnAttachment, eq(attachments.id, attachmentId)));
}

async function deleteResponse(db: QueryBuilder, responseId: string): Promise<Attachment[]> {
  const removedAttachments = await replaceAttachments(db, responseId, []);
  await db.delete(responses).where(eq(responses.id, responseId));
  return removedAttachments;
}

/** Records what the server has acknowledged. Each receipt resets the attempt count. */
export class ReceiptRepository {
  constructor(private readonly database: Database) {}

  recordPartialReceipt(
    { id }: QueuedResponse,
    receipt: Receipt,
    status: "outbox" | "sending",
  ): Promise<void> {
    return this.database.runTransaction(async (db) => {
      await updateUploadStatuses(db, id, receipt);
      await db
        .update(responses)
        .set({ ...NO_FAILED_ATTEMPTS, status, hasPartialReceipt: true })
        .where(eq(responses.id, id));
    });
  }

  /**
   * Marks the response as sent. An edit replaces the copy that it was made from, and a public response is
   * deleted instead. Resolves to the attachments that were removed.
   */
  recordFinalReceipt(
    { id, accountId, submission }: QueuedResponse,
    receipt: Receipt,
    sentAt: Date,
  ): Promise<Attachment[]> {
    return this.database.runTransaction(async (db) => {
      if (submission.publicCode) return deleteResponse(db, id);

      const [replaced] = await db
        .select({ id: responses.id })
        .from(responses)
        .where(matchSentResponse(accountId, submission.id));
      if (submission.attachments.length > 0) await updateUploadStatuses(db, id, receipt);
      await db
        .update(responses)
        .set({ ...NO_FAILED_ATTEMPTS, status: "sent", remoteId: submission.id, sentAt: sentAt.toISOString() })
        .where(eq(responses.id, id));
      return replaced ? deleteResponse(db, replaced.id) : [];
    });
  }
}
