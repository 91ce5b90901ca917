import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations } from "graphile-worker";
import { CommandError } from "../cli/command.ts";
import { createQueueLogger } from "../jobs/queue-logger.ts";
import { createLogger } from "../logger.ts";
import { MIGRATIONS_DIRECTORY } from "../paths.ts";
import { runWithConnection, type Database } from "./database.ts";

const MIGRATION_CONFIG = { migrationsFolder: MIGRATIONS_DIRECTORY };

export async function applyMigrations(databaseUrl: string): Promise<void> {
  await runWithConnection(databaseUrl, async (database) => {
    // Drizzle's migrator takes no lock. This one is released when the connection closes.
    await database.execute(sql`select pg_advisory_lock(hashtext('cairnfield.migrations'))`);
    await migrate(database, MIGRATION_CONFIG);
    await runMigrations({ connectionString: databaseUrl, logger: createQueueLogger(createLogger("error")) });
  });
}

async function hasPendingMigrations(database: Database): Promise<boolean> {
  const journalTable = await database.execute(
    sql`select 1 where to_regclass('drizzle.__drizzle_migrations') is not null`,
  );
  if (journalTable.rowCount === 0) return true;

  const journal = await database.execute<{ created_at: string }>(
    sql`select created_at from drizzle.__drizzle_migrations`,
  );
  const appliedTimestamps = new Set(journal.rows.map((row) => Number(row.created_at)));
  return readMigrationFiles(MIGRATION_CONFIG).some(
    (migration) => !appliedTimestamps.has(migration.folderMillis),
  );
}

export async function assertMigrationsApplied(databaseUrl: string): Promise<void> {
  if (await runWithConnection(databaseUrl, hasPendingMigrations)) {
    throw new CommandError("The database at DATABASE_URL has pending migrations. Run `npm run migrate`.");
  }
}
