import type { Pool } from "pg";
import { onTestFinished } from "vitest";
import { dropDatabase, generateTemporaryDatabaseUrl } from "../../dev/databases.ts";

/** Returns the URL of a database that does not exist yet, and drops it after the test. */
export function reserveDatabaseUrl(): string {
  const databaseUrl = generateTemporaryDatabaseUrl();
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

export async function countBlockedQueries(pool: Pool): Promise<number | null> {
  const { rowCount } = await pool.query(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rowCount;
}
