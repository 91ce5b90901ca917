import { onTestFinished } from "vitest";
import { dropDatabase, generateTemporaryDatabaseUrl } from "../../dev/databases.ts";

/** Returns the URL of a database that does not exist yet, and drops it after the test. */
export function reserveDatabaseUrl(): string {
  const databaseUrl = generateTemporaryDatabaseUrl();
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}
