import { randomUUID } from "node:crypto";
import { runWithConnection } from "../../src/db/database.ts";
import type { Client } from "./fixtures.ts";
import { createAdminClient } from "./sessions.ts";

/**
 * Signs in the admin of a new organization at a server process. It keeps the earlier tests' rows, because the
 * `pool` fixture's TRUNCATE can deadlock with the queries of a running process.
 */
export function createProcessAdmin(baseUrl: string, databaseUrl: string): Promise<Client> {
  return runWithConnection(databaseUrl, (database) =>
    createAdminClient(baseUrl, database, "North Council", `${randomUUID()}@north.example`),
  );
}
