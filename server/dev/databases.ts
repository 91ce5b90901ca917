import { randomBytes } from "node:crypto";
import { sql, type SQL } from "drizzle-orm";
import { DatabaseError } from "pg";
import { parseDatabaseUrl } from "../src/config.ts";
import { runWithConnection } from "../src/db/database.ts";
import { applyMigrations } from "../src/db/migrator.ts";

export const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/cairnfield";
const MAINTENANCE_DATABASE_NAME = "postgres";
const MISSING_DATABASE_SQLSTATE = "3D000";

function getDatabaseName(databaseUrl: string): string {
  return decodeURI(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function executeMaintenanceStatement(databaseUrl: string, statement: SQL): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME);
  await runWithConnection(maintenanceUrl, (database) => database.execute(statement));
}

function isMissingDatabaseError(error: unknown): boolean {
  return (
    error instanceof Error &&
    error.cause instanceof DatabaseError &&
    error.cause.code === MISSING_DATABASE_SQLSTATE
  );
}

/** Returns the URL of a database that does not exist yet, on the server that DATABASE_URL names. */
export function generateTemporaryDatabaseUrl(): string {
  const databaseUrl = parseDatabaseUrl({ DATABASE_URL: DEFAULT_DATABASE_URL, ...process.env });
  return replaceDatabaseName(databaseUrl, `cairnfield_temporary_${randomBytes(8).toString("hex")}`);
}

export async function createEmptyDatabase(databaseUrl: string): Promise<void> {
  const identifier = sql.identifier(getDatabaseName(databaseUrl));
  await executeMaintenanceStatement(databaseUrl, sql`create database ${identifier}`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = sql.identifier(getDatabaseName(databaseUrl));
  await executeMaintenanceStatement(databaseUrl, sql`drop database if exists ${identifier} with (force)`);
}

/** Migrates the database, creating it first if it is missing. */
export async function provisionDatabase(databaseUrl: string): Promise<void> {
  try {
    await applyMigrations(databaseUrl);
  } catch (error) {
    if (!isMissingDatabaseError(error)) throw error;
    await createEmptyDatabase(databaseUrl);
    await applyMigrations(databaseUrl);
  }
}
