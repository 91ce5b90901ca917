import { and, eq, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { attachmentFiles } from "../../db/schema/attachments.ts";
import { IS_RESPONSE_UNDELETED, responses } from "../../db/schema/responses.ts";
import type { AttachmentFile } from "../attachments/queries.ts";

/** A feed shows only current revisions, so a file that an edit removed is not found. */
export async function findCurrentFile(
  database: Database,
  surveyId: string,
  responseId: string,
  attachmentId: string,
): Promise<AttachmentFile | undefined> {
  const [row] = await database
    .select({ file: attachmentFiles })
    .from(attachmentFiles)
    .innerJoin(responses, eq(responses.id, attachmentFiles.responseId))
    .where(
      and(
        eq(responses.surveyId, surveyId),
        eq(responses.id, responseId),
        IS_RESPONSE_UNDELETED,
        eq(attachmentFiles.attachmentId, attachmentId),
        sql`${responses.attachments} @> ${JSON.stringify([{ id: attachmentId }])}`,
      ),
    );
  return row?.file;
}
