import { sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { createEmptyDatabase, executeMaintenanceStatement, provisionDatabase } from "../dev/databases.ts";
import { assertDatabaseSupported } from "../src/db/compatibility.ts";
import { runWithConnection } from "../src/db/database.ts";
import { applyMigrations, assertMigrationsApplied } from "../src/db/migrator.ts";
import { organizations, users } from "../src/db/schema/accounts.ts";
import { reserveDatabaseUrl } from "./support/databases.ts";

/** Returns a URL whose sessions run as a built-in role that can read every table and create nothing. */
function getReadOnlyUrl(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  url.searchParams.set("options", "-c role=pg_read_all_data");
  return url.href;
}

describe("applyMigrations", () => {
  test("creates no organization or user", async () => {
    const databaseUrl = reserveDatabaseUrl();
    await createEmptyDatabase(databaseUrl);

    await applyMigrations(databaseUrl);

    const rowCounts = await runWithConnection(databaseUrl, async (database) => [
      await database.$count(organizations),
      await database.$count(users),
    ]);
    expect(rowCounts).toEqual([0, 0]);
  });

  test("refuses a database that is not encoded in UTF-8", async () => {
    const databaseUrl = reserveDatabaseUrl();
    const identifier = sql.identifier(new URL(databaseUrl).pathname.slice(1));
    await executeMaintenanceStatement(
      databaseUrl,
      sql`create database ${identifier} template template0 encoding 'LATIN1' locale 'C'`,
    );

    await expect(applyMigrations(databaseUrl)).rejects.toThrow("DATABASE_URL is encoded in LATIN1");
  });

  test("refuses a database that a later release migrated", async () => {
    const databaseUrl = reserveDatabaseUrl();
    await provisionDatabase(databaseUrl);
    await runWithConnection(databaseUrl, (database) =>
      database.execute(sql`insert into drizzle.__drizzle_migrations (hash, created_at)
        select '', max(created_at) + 1 from drizzle.__drizzle_migrations`),
    );

    await expect(applyMigrations(databaseUrl)).rejects.toThrow(
      "DATABASE_URL was migrated by a later release",
    );
  });

  test("names DATABASE_URL when its role cannot create the schema", async () => {
    const databaseUrl = reserveDatabaseUrl();
    await createEmptyDatabase(databaseUrl);

    await expect(applyMigrations(getReadOnlyUrl(databaseUrl))).rejects.toThrow(
      "Cannot migrate the database at DATABASE_URL",
    );
  });

  test.each([
    ["a password that cannot be decoded", "postgres://user:%E0@127.0.0.1/name"],
    ["a missing certificate file", "postgres://user@127.0.0.1/name?sslrootcert=missing.pem"],
  ])("names a DATABASE_URL with %s", async (_description, databaseUrl) => {
    await expect(applyMigrations(databaseUrl)).rejects.toThrow("Invalid DATABASE_URL");
  });

  test("needs no CREATE privilege when nothing is pending", async () => {
    const databaseUrl = reserveDatabaseUrl();
    await provisionDatabase(databaseUrl);

    await expect(applyMigrations(getReadOnlyUrl(databaseUrl))).resolves.toBeUndefined();
  });
});

test("assertMigrationsApplied names the command that migrates", async () => {
  const databaseUrl = reserveDatabaseUrl();
  await createEmptyDatabase(databaseUrl);

  await expect(assertMigrationsApplied(databaseUrl)).rejects.toThrow("npm run migrate");
});

test("assertDatabaseSupported refuses PostgreSQL 14", () => {
  expect(() => assertDatabaseSupported({ majorVersion: 14, encoding: "UTF8" })).toThrow(
    "DATABASE_URL runs on PostgreSQL 14; expected 15 or later",
  );
});
