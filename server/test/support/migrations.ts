import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runWithConnection } from "../../src/db/database.ts";
import { MIGRATIONS_DIRECTORY } from "../../src/paths.ts";

/** Gives a database the schema of an earlier release: by default, the first. */
export async function applyEarlyMigrations(databaseUrl: string, migrationCount = 1): Promise<void> {
  const migrationsDirectory = await mkdtemp(join(tmpdir(), "cairnfield-migrations-"));
  try {
    await cp(MIGRATIONS_DIRECTORY, migrationsDirectory, { recursive: true });
    const journalPath = join(migrationsDirectory, "meta", "_journal.json");
    const journal = JSON.parse(await readFile(journalPath, "utf8"));
    await writeFile(
      journalPath,
      JSON.stringify({ ...journal, entries: journal.entries.slice(0, migrationCount) }),
    );
    await runWithConnection(databaseUrl, (database) =>
      migrate(database, { migrationsFolder: migrationsDirectory }),
    );
  } finally {
    await rm(migrationsDirectory, { recursive: true });
  }
}
