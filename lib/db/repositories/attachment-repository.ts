import { and, eq, sql, type SQL } from "drizzle-orm";
import type { Database, QueryBuilder } from "../database";
import { attachments, responses } from "../schema";

export type StoredAttachment = typeof attachments.$inferSelect;
export type Attachment = Omit<StoredAttachment, "responseId" | "uploadStatus" | "remoteKey">;

export interface AttachmentTotals {
  attachmentCount: number;
  attachmentBytes: number;
  uploadedCount: number;
  uploadedBytes: number;
  /** The response's first photo. */
  thumbnailFileName: string | null;
}

const isOwnAttachment = eq(attachments.responseId, responses.id);
const isUploaded = and(isOwnAttachment, eq(attachments.uploadStatus, "uploaded"));
const isPhoto = and(isOwnAttachment, eq(attachments.kind, "photo"));

/** Subqueries for a select from `responses`. */
export const ATTACHMENT_TOTAL_COLUMNS: { [Name in keyof AttachmentTotals]: SQL<AttachmentTotals[Name]> } = {
  attachmentCount: sql`(select count(*) from ${attachments} where ${isOwnAttachment})`,
  attachmentBytes: sql`(select total(${attachments.sizeBytes}) from ${attachments} where ${isOwnAttachment})`,
  uploadedCount: sql`(select count(*) from ${attachments} where ${isUploaded})`,
  uploadedBytes: sql`(select total(${attachments.sizeBytes}) from ${attachments} where ${isUploaded})`,
  thumbnailFileName: sql`(select ${attachments.fileName} from ${attachments} where ${isPhoto} order by ${attachments.createdAt} limit 1)`,
};

/**
 * Makes `currentAttachments` the response's attachments, with none requested by the server, and resolves to
 * those that it removed. Runs in the transaction that writes the answers that name them.
 */
export async function replaceAttachments(
  db: QueryBuilder,
  responseId: string,
  currentAttachments: Attachment[],
): Promise<Attachment[]> {
  const isInResponse = eq(attachments.responseId, responseId);
  const storedAttachments = await db.select().from(attachments).where(isInResponse);
  const storedIds = new Set(storedAttachments.map(({ id }) => id));
  const currentIds = new Set(currentAttachments.map(({ id }) => id));
  const removedAttachments = storedAttachments.filter(({ id }) => !currentIds.has(id));

  for (const { id } of removedAttachments) {
    await db.delete(attachments).where(and(isInResponse, eq(attachments.id, id)));
  }
  for (const attachment of currentAttachments.filter(({ id }) => !storedIds.has(id))) {
    await db.insert(attachments).values({ ...attachment, responseId, uploadStatus: "local" });
  }
  if (storedAttachments.some(({ uploadStatus }) => uploadStatus === "requested")) {
    await db.update(attachments).set({ uploadStatus: "local" }).where(isInResponse);
  }
  return removedAttachments;
}

export class AttachmentRepository {
  constructor(private readonly database: Database) {}

  listAttachments(responseId: string): Promise<StoredAttachment[]> {
    return this.database.runQuery((db) =>
      db
        .select()
        .from(attachments)
        .where(eq(attachments.responseId, responseId))
        .orderBy(attachments.createdAt),
    );
  }

  /** Those of `fileNames` that belong to no response. */
  async filterUnusedFileNames(fileNames: string[]): Promise<string[]> {
    // One JSON parameter, because the list can exceed SQLite's limit on parameters.
    const rows = await this.database.runQuery((db) =>
      db.values<[string]>(
        sql`select value from json_each(${JSON.stringify(fileNames)})
          where not exists (select 1 from ${attachments} where ${attachments.fileName} = value)`,
      ),
    );
    return rows.map(([fileName]) => fileName);
  }
}
