import { and, eq, inArray, lte, notExists, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { attachmentFiles } from "../../db/schema/attachments.ts";
import { exportJobs } from "../../db/schema/exports.ts";
import { responseRevisions, responses } from "../../db/schema/responses.ts";
import { surveys } from "../../db/schema/surveys.ts";
import { webhookDeliveries } from "../../db/schema/webhooks.ts";

export const PURGE_BATCH_SIZE = 1_000;

export interface PurgedResponse {
  id: string;
  surveyId: string;
  declaresFiles: boolean;
}

/** Reads declarations, not `attachmentFiles`: a killed upload can leave a stored file that has no row. */
const DECLARES_FILES: SQL<boolean> = sql`(${responses}.attachments <> '[]' or exists (
  select from ${responseRevisions} as revision
  where revision.response_id = ${responses}.id and revision.attachments <> '[]'))`;

const purgedResponseColumns = {
  id: responses.id,
  surveyId: responses.surveyId,
  declaresFiles: DECLARES_FILES,
};

/** Makes the deletion of one batch final and returns it. A batch includes what an earlier run left unfinished. */
export function claimDeletedResponses(database: Database, cutoff: Date): Promise<PurgedResponse[]> {
  // The lock waits for a parallel restore and tests the row again, so a restored response is never claimed.
  const dueIds = database
    .select({ id: responses.id })
    .from(responses)
    .where(and(lte(responses.deletedAt, cutoff), sql`${responses.purgeStatus} is distinct from 'completed'`))
    .orderBy(responses.deletedAt)
    .limit(PURGE_BATCH_SIZE)
    .for("no key update");
  return database
    .update(responses)
    .set({ purgeStatus: "started" })
    .where(sql`${responses.id} = any(array${dueIds})`)
    .returning(purgedResponseColumns);
}

/** Keeps of each response only what answers a replay: its ids, author, version and times. */
export function replaceWithTombstones(database: Database, responseIds: string[]): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction
      .update(responses)
      .set({ purgeStatus: "completed", answers: {}, attachments: [], geometry: null, deviceId: null })
      .where(inArray(responses.id, responseIds));
    for (const table of [responseRevisions, attachmentFiles, webhookDeliveries]) {
      await transaction.delete(table).where(inArray(table.responseId, responseIds));
    }
  });
}

/** Makes the deletions final and returns the surveys' ids, including those that an earlier run left unfinished. */
export async function claimDeletedSurveys(database: Database, cutoff: Date): Promise<string[]> {
  const rows = await database
    .update(surveys)
    .set({ isPurging: true })
    .where(lte(surveys.deletedAt, cutoff))
    .returning({ id: surveys.id });
  return rows.map(({ id }) => id);
}

export function selectResponseBatch(database: Database, surveyId: string): Promise<PurgedResponse[]> {
  // The order keeps the planner on an index: a table scan would pass the deleted rows again for each batch.
  return database
    .select(purgedResponseColumns)
    .from(responses)
    .where(eq(responses.surveyId, surveyId))
    .orderBy(responses.receivedAt, responses.id)
    .limit(PURGE_BATCH_SIZE);
}

/** Cascades to revisions, file rows and webhook deliveries. */
export async function deleteResponseRows(database: Database, responseIds: string[]): Promise<void> {
  await database.delete(responses).where(inArray(responses.id, responseIds));
}

/**
 * Cascades to all that belongs to the survey except its responses, which the caller has deleted, and its exports.
 * Those expired weeks ago. If one remains because its file could not be deleted, this returns false.
 */
export async function deleteSurveyRow(database: Database, surveyId: string): Promise<boolean> {
  const exportIds = database
    .select({ id: exportJobs.id })
    .from(exportJobs)
    .where(eq(exportJobs.surveyId, surveyId));
  const { rowCount } = await database
    .delete(surveys)
    .where(and(eq(surveys.id, surveyId), notExists(exportIds)));
  return rowCount === 1;
}
