import { and, eq, ne, type SQL } from "drizzle-orm";
import type { ResponseSubmission } from "@/lib/api/responses";
import type { Database } from "../database";
import { responses } from "../schema";
import { replaceAttachments, type Attachment } from "./attachment-repository";
import type { ResponseContent, StoredResponse } from "./response-repository";

/** A response as the server holds it. It has no local id yet. */
export type DownloadedResponse = Omit<ResponseContent, "id" | "remoteId" | "submission"> & {
  remoteId: string;
  sentAt: string;
  submission: ResponseSubmission;
};

export function matchSentResponse(accountId: string, remoteId: string): SQL | undefined {
  return and(
    eq(responses.accountId, accountId),
    eq(responses.remoteId, remoteId),
    eq(responses.status, "sent"),
  );
}

function matchEdit(accountId: string, remoteId: string): SQL | undefined {
  return and(
    eq(responses.accountId, accountId),
    eq(responses.remoteId, remoteId),
    ne(responses.status, "sent"),
  );
}

function listRevisionIds({ submission }: StoredResponse): string[] {
  return submission ? [submission.revisionId, ...(submission.baseRevisionIds ?? [])] : [];
}

/** The local copies of responses that the server holds. An edit of one is a second row with its `remoteId`. */
export class SentResponseRepository {
  constructor(private readonly database: Database) {}

  async findSentResponse(accountId: string, remoteId: string): Promise<StoredResponse | undefined> {
    const [sent] = await this.database.runQuery((db) =>
      db.select().from(responses).where(matchSentResponse(accountId, remoteId)),
    );
    return sent;
  }

  async findEditId(accountId: string, remoteId: string): Promise<string | undefined> {
    const [edit] = await this.database.runQuery((db) =>
      db.select({ id: responses.id }).from(responses).where(matchEdit(accountId, remoteId)),
    );
    return edit?.id;
  }

  /** Never touches unsent work or replaces a newer revision. Resolves to the attachments that it removed. */
  saveDownloadedResponses(downloadedResponses: DownloadedResponse[]): Promise<Attachment[]> {
    return this.database.runTransaction(async (db) => {
      const removedAttachments: Attachment[] = [];
      for (const { attachments, ...response } of downloadedResponses) {
        const { accountId, remoteId, submission } = response;
        const isUnsentOriginal = and(
          eq(responses.id, remoteId),
          eq(responses.accountId, accountId),
          ne(responses.status, "sent"),
        );
        if ((await db.$count(responses, isUnsentOriginal)) > 0) continue;

        const [stored] = await db.select().from(responses).where(matchSentResponse(accountId, remoteId));
        // An edit that has arrived only in part must not replace the copy that discarding it restores.
        const edits = await db.select().from(responses).where(matchEdit(accountId, remoteId));
        const knownRevisionIds = stored ? [stored, ...edits].flatMap(listRevisionIds) : [];
        if (knownRevisionIds.includes(submission.revisionId)) continue;

        // Two accounts on one device can hold the same response, so `remoteId` alone cannot be the id.
        const values = { ...response, id: stored?.id ?? `${accountId}/${remoteId}`, status: "sent" } as const;
        await db.insert(responses).values(values).onConflictDoUpdate({ target: responses.id, set: values });
        removedAttachments.push(...(await replaceAttachments(db, values.id, attachments)));
      }
      return removedAttachments;
    });
  }
}
