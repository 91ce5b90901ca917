import { sql } from "drizzle-orm";
import type { Database } from "../../src/db/database.ts";

/** Inserts `copyCount` copies of a stored response, with new ids and no files. */
export async function copyResponse(database: Database, responseId: string, copyCount: number): Promise<void> {
  const columns = sql`survey_id, survey_version, user_id, answers,
    created_at, submitted_at, received_at, revised_at, deleted_at`;
  await database.execute(sql`insert into responses (id, revision_id, ${columns})
    select gen_random_uuid(), gen_random_uuid(), ${columns}
    from responses, generate_series(1, ${copyCount}::int) where id = ${responseId}`);
}
