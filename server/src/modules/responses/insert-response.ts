import { sql } from "drizzle-orm";
import { batchCalls, defineInputTable, serializeInputs } from "../../db/batching.ts";
import type { Database } from "../../db/database.ts";
import { responses } from "../../db/schema/responses.ts";
import { buildEnqueueStatement } from "../webhooks/event-queries.ts";

const COLUMN_NAMES = [
  "id",
  "surveyId",
  "userId",
  "createdAt",
  "receivedAt",
  "completedAt",
  "revisionId",
  "surveyVersion",
  "answers",
  "attachments",
  "geometry",
  "deviceId",
  "submittedAt",
  "revisedBy",
  "revisedAt",
] as const;

type NewResponse = Pick<typeof responses.$inferSelect, (typeof COLUMN_NAMES)[number]>;

/** Resolves once the response is committed, with false if one with that id exists. */
export type InsertResponse = (response: NewResponse) => Promise<boolean>;

/** One statement inserts the responses and enqueues the events of the complete ones. */
export function prepareInsertResponse(database: Database): InsertResponse {
  const input = defineInputTable(
    Object.fromEntries(COLUMN_NAMES.map((name) => [name, responses[name].getSQLType()])),
  );
  // Rows are inserted in the order of their ids, so that two batches with the same ids cannot deadlock.
  const inserted = database.$with("inserted", {}).as(sql`
    insert into ${responses} (id, survey_id, user_id, created_at, received_at, completed_at, revision_id,
      survey_version, answers, attachments, geometry, device_id, submitted_at, revised_by, revised_at)
    select ${sql.join(COLUMN_NAMES.map(input.getColumn), sql`, `)} from ${input.source} order by id
    on conflict (id) do nothing
    returning id, survey_id, revision_id, completed_at`);
  const completeResponses = sql`inserted where completed_at is not null`;
  const enqueued = database
    .$with("enqueued", {})
    .as(buildEnqueueStatement(completeResponses, "add", sql`response.completed_at`));
  const statement = database
    .with(inserted, enqueued)
    .select({ id: sql<string>`id` })
    .from(sql`inserted`)
    .prepare("insert_responses");

  return batchCalls(async (newResponses: readonly NewResponse[]) => {
    // Of the responses that share an id, only the first is tried.
    const firstResponses = newResponses.filter(
      (response) => newResponses.find(({ id }) => id === response.id) === response,
    );
    const rows = await statement.execute(serializeInputs(firstResponses));
    return newResponses.map(
      (response) => firstResponses.includes(response) && rows.some(({ id }) => id === response.id),
    );
  });
}
