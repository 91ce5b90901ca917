import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import type { NodePgDatabase } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations } from "graphile-worker";
import { DatabaseError } from "pg";
import { CommandError } from "../cli/command.ts";
import { createQueueLogger } from "../jobs/queue-logger.ts";
import { createLogger } from "../logger.ts";
import { MIGRATIONS_DIRECTORY } from "../paths.ts";
import { assertDatabaseSupported, getDatabaseProperties } from "./compatibility.ts";
import { runWithConnection, type Database } from "./database.ts";

const MIGRATION_CONFIG = { migrationsFolder: MIGRATIONS_DIRECTORY };
const INSUFFICIENT_PRIVILEGE_SQLSTATE = "42501";

/** Drizzle identifies a migration by the time at which it was generated. */
async function listAppliedTimestamps(database: Database): Promise<number[]> {
  const journalTable = await database.execute(
    sql`select 1 where to_regclass('drizzle.__drizzle_migrations') is not null`,
  );
  if (journalTable.rowCount === 0) return [];

  const journal = await database.execute<{ created_at: string }>(
    sql`select created_at from drizzle.__drizzle_migrations`,
  );
  return journal.rows.map((row) => Number(row.created_at));
}

/** Throws if the database has a migration that is newer than all of this release's. */
async function countPendingMigrations(database: Database): Promise<number> {
  const knownTimestamps = readMigrationFiles(MIGRATION_CONFIG).map((migration) => migration.folderMillis);
  const appliedTimestamps = await listAppliedTimestamps(database);
  if (Math.max(...appliedTimestamps) > Math.max(...knownTimestamps)) {
    throw new CommandError(
      "The database at DATABASE_URL was migrated by a later release. Run that release, or restore an earlier backup.",
    );
  }
  return knownTimestamps.filter((timestamp) => !appliedTimestamps.includes(timestamp)).length;
}

async function migrateSchema(database: NodePgDatabase): Promise<void> {
  try {
    await migrate(database, MIGRATION_CONFIG);
  } catch (error) {
    const cause = error instanceof Error ? error.cause : undefined;
    if (cause instanceof DatabaseError && cause.code === INSUFFICIENT_PRIVILEGE_SQLSTATE) {
      throw new CommandError(
        `Cannot migrate the database at DATABASE_URL (${cause.message}). Connect as the database's owner.`,
      );
    }
    throw error;
  }
}

/** Concurrent callers run one at a time, so each migration is applied once. */
export async function applyMigrations(databaseUrl: string, logger = createLogger("error")): Promise<void> {
  await runWithConnection(databaseUrl, async (database) => {
    assertDatabaseSupported(await getDatabaseProperties(database));
    // Drizzle's migrator takes no lock. This one is released when the connection closes.
    await database.execute(sql`select pg_advisory_lock(hashtext('cairnfield.migrations'))`);
    const pendingCount = await countPendingMigrations(database);
    // Drizzle needs the CREATE privilege even when nothing is pending.
    if (pendingCount > 0) {
      logger.info({ pendingCount }, "applying migrations");
      await migrateSchema(database);
    }
    await runMigrations({ connectionString: databaseUrl, logger: createQueueLogger(logger) });
  });
}

export async function assertMigrationsApplied(databaseUrl: string): Promise<void> {
  if ((await runWithConnection(databaseUrl, countPendingMigrations)) > 0) {
    throw new CommandError("The database at DATABASE_URL has pending migrations. Run `npm run migrate`.");
  }
}
