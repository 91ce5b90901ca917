import { eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { users } from "../../db/schema/accounts.ts";
import { responseRevisions, responses } from "../../db/schema/responses.ts";
import { recordCompleteRevision, selectMissingAttachmentIds } from "../attachments/queries.ts";
import type { StoredResponse } from "./submission-state.ts";

export type Revision = Omit<typeof responseRevisions.$inferSelect, "responseId">;

export async function findAuthorEmail(database: Database, responseId: string): Promise<string | undefined> {
  const [author] = await database
    .select({ email: users.email })
    .from(responses)
    .innerJoin(users, eq(users.id, responses.userId))
    .where(eq(responses.id, responseId));
  return author?.email;
}

/**
 * Archives the current revision, stores the new one and returns the ids of its missing files. Returns
 * undefined if the response was edited, deleted or completed after `base` was read.
 */
export function replaceRevision(
  database: Database,
  responseId: string,
  base: StoredResponse,
  revision: Revision,
): Promise<string[] | undefined> {
  return database.transaction(async (transaction) => {
    const [current] = await transaction
      .select()
      .from(responses)
      .where(eq(responses.id, responseId))
      .for("no key update");
    if (current?.revisionId !== base.revisionId || current.deletedAt) return undefined;
    if (current.completedAt && !base.completedAt) return undefined;

    await transaction.insert(responseRevisions).values({ ...current, responseId });
    await transaction.update(responses).set(revision).where(eq(responses.id, responseId));
    const missingIds = await selectMissingAttachmentIds(transaction, responseId, revision.attachments);
    if (missingIds.length === 0) await recordCompleteRevision(transaction, responseId, revision.revisedAt);
    return missingIds;
  });
}
