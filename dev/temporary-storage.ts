import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { readDatabaseUrl } from "./environment";
import { queryDatabase } from "./query-database";

interface TemporaryStorage {
  /** Names a database that does not exist yet: the development server creates it. */
  databaseUrl: string;
  mediaDirectory: string;
  deleteStorage: () => Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(readDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

/** A database on the PostgreSQL server that DATABASE_URL names, and a media directory. */
export async function createTemporaryStorage(): Promise<TemporaryStorage> {
  const databaseName = `cairnfield_temporary_${randomBytes(8).toString("hex")}`;
  const mediaDirectory = await mkdtemp(join(tmpdir(), "cairnfield-media-"));
  return {
    databaseUrl: getDatabaseUrl(databaseName),
    mediaDirectory,
    deleteStorage: async () => {
      await queryDatabase(getDatabaseUrl("postgres"), `drop database if exists ${databaseName} with (force)`);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
