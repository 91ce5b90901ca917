import { and, eq, isNull, not } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { attachmentFiles } from "../../db/schema/attachments.ts";
import { IS_RESPONSE_UNPURGED, responseRevisions, responses } from "../../db/schema/responses.ts";
import { surveys } from "../../db/schema/surveys.ts";
import { isResponseVisibleTo } from "../responses/queries.ts";
import type { User } from "../users/schemas.ts";
import { enqueueEvent } from "../webhooks/event-queries.ts";
import type { AttachmentDeclaration } from "./schemas.ts";

export type AttachmentFile = typeof attachmentFiles.$inferSelect;

export interface UploadTarget {
  orgId: string;
  surveyId: string;
  surveyDeletedAt: Date | null;
  isPurged: boolean;
  /** Null for an anonymous response. */
  userId: string | null;
  attachments: AttachmentDeclaration[];
}

/** Searches every organization, since an anonymous caller has none. The caller checks access. */
export async function findUploadTarget(
  database: Database,
  responseId: string,
): Promise<UploadTarget | undefined> {
  const [target] = await database
    .select({
      orgId: surveys.orgId,
      surveyId: responses.surveyId,
      surveyDeletedAt: surveys.deletedAt,
      isPurged: not(IS_RESPONSE_UNPURGED).mapWith(Boolean),
      userId: responses.userId,
      attachments: responses.attachments,
    })
    .from(responses)
    .innerJoin(surveys, eq(surveys.id, responses.surveyId))
    .where(eq(responses.id, responseId));
  return target;
}

/**
 * Returns the current revision's declarations, or undefined if the response is purged. Blocks edits, uploads
 * and a purge until the transaction ends.
 */
export async function lockDeclarations(
  transaction: Database,
  responseId: string,
): Promise<AttachmentDeclaration[] | undefined> {
  const [response] = await transaction
    .select({ attachments: responses.attachments })
    .from(responses)
    .where(and(eq(responses.id, responseId), IS_RESPONSE_UNPURGED))
    .for("no key update");
  return response?.attachments;
}

/** The declarations of the current revision and of every replaced one. */
export async function selectAllDeclarations(
  database: Database,
  responseId: string,
): Promise<AttachmentDeclaration[]> {
  const replacedRevisions = database
    .select({ attachments: responseRevisions.attachments })
    .from(responseRevisions)
    .where(eq(responseRevisions.responseId, responseId));
  const revisions = await database
    .select({ attachments: responses.attachments })
    .from(responses)
    .where(eq(responses.id, responseId))
    .unionAll(replacedRevisions);
  return revisions.flatMap((revision) => revision.attachments);
}

/** The ids in `declarations` whose file has not arrived. Runs no query when there are none. */
export async function selectMissingAttachmentIds(
  database: Database,
  responseId: string,
  declarations: AttachmentDeclaration[],
): Promise<string[]> {
  if (declarations.length === 0) return [];
  const files = await database
    .select({ attachmentId: attachmentFiles.attachmentId })
    .from(attachmentFiles)
    .where(eq(attachmentFiles.responseId, responseId));
  const receivedIds = new Set(files.map((file) => file.attachmentId));
  return declarations.map(({ id }) => id).filter((id) => !receivedIds.has(id));
}

/** Returns false if the file is already recorded. */
export async function insertAttachmentFile(database: Database, file: AttachmentFile): Promise<boolean> {
  const { rowCount } = await database.insert(attachmentFiles).values(file).onConflictDoNothing();
  return rowCount === 1;
}

/**
 * Call this once for a revision, in the transaction that leaves it with no missing file. The first such revision
 * completes the response and is the webhooks' `add` event; each later one is an `edit`.
 */
export async function recordCompleteRevision(
  transaction: Database,
  responseId: string,
  completedAt: Date,
): Promise<void> {
  const { rowCount } = await transaction
    .update(responses)
    .set({ completedAt })
    .where(and(eq(responses.id, responseId), isNull(responses.completedAt)));
  await enqueueEvent(transaction, responseId, rowCount === 1 ? "add" : "edit", completedAt);
}

export async function findVisibleFile(
  database: Database,
  user: User,
  responseId: string,
  attachmentId: string,
): Promise<AttachmentFile | undefined> {
  const [row] = await database
    .select({ file: attachmentFiles })
    .from(attachmentFiles)
    .innerJoin(responses, eq(responses.id, attachmentFiles.responseId))
    .innerJoin(surveys, eq(surveys.id, responses.surveyId))
    .where(
      and(
        isResponseVisibleTo(user),
        eq(responses.id, responseId),
        eq(attachmentFiles.attachmentId, attachmentId),
      ),
    );
  return row?.file;
}
