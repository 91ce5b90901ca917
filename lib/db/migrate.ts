import { sql } from "drizzle-orm";
import type { Database } from "./database";
import migrationBundle from "./migrations/migrations";

const STATEMENT_SEPARATOR = "--> statement-breakpoint";
const BUNDLED_MIGRATIONS = Object.values<string>(migrationBundle.migrations);

/** Applies the pending migrations atomically. `PRAGMA user_version` holds the count of applied ones. */
export function migrateDatabase(database: Database, migrations = BUNDLED_MIGRATIONS): Promise<void> {
  return database.runTransaction(async (db) => {
    const [versionRow] = await db.values<[number]>(sql`PRAGMA user_version`);
    const schemaVersion = versionRow?.[0] ?? 0;
    if (schemaVersion === migrations.length) return;
    if (schemaVersion > migrations.length) {
      throw new Error(
        `database user_version ${schemaVersion} exceeds the migration count ${migrations.length}`,
      );
    }

    const statements = migrations.slice(schemaVersion).flatMap((script) => script.split(STATEMENT_SEPARATOR));
    for (const statement of statements) await db.run(sql.raw(statement));
    await db.run(sql.raw(`PRAGMA user_version = ${migrations.length}`));
  });
}
