import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runWithConnection } from "../../src/db/database.ts";
import { MIGRATIONS_DIRECTORY } from "../../src/paths.ts";

/** Gives an empty database the schema of the first release. */
export async function applyInitialMigration(databaseUrl: string): Promise<void> {
  const migrationsDirectory = await mkdtemp(join(tmpdir(), "cairnfield-migrations-"));
  try {
    await cp(MIGRATIONS_DIRECTORY, migrationsDirectory, { recursive: true });
    const journalPath = join(migrationsDirectory, "meta", "_journal.json");
    const journal = JSON.parse(await readFile(journalPath, "utf8"));
    await writeFile(journalPath, JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }));
    await runWithConnection(databaseUrl, (database) =>
      migrate(database, { migrationsFolder: migrationsDirectory }),
    );
  } finally {
    await rm(migrationsDirectory, { recursive: true });
  }
}
