import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import { Client, Pool } from "pg";
import type { Logger } from "pino";
import { CommandError } from "../cli/command.ts";

const MAX_POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;
// The planner overestimates a keyset range, and would spend a second compiling a statement that takes 10 ms.
const DISABLE_JIT = "set jit = off";

/** A pool, a single connection or a transaction: query functions accept any of them. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function createDatabase(client: Pool | Client): NodePgDatabase {
  return drizzle({ client, casing: "snake_case" });
}

export function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: MAX_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- The pool awaits it, which its type omits.
    onConnect: (client) => client.query(DISABLE_JIT),
  });
  // An "error" event with no listener ends the process, and the pool listens only to idle clients.
  pool.on("connect", (client) => {
    client.on("error", (error) => logger.warn({ error }, "database connection failed"));
  });
  pool.on("error", () => logger.debug("idle database connection removed from the pool"));
  return pool;
}

/** Runs a command's work on one connection, which is closed afterwards. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  operation: (database: NodePgDatabase) => Promise<Result>,
): Promise<Result> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    await client.end();
    throw new CommandError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${getFailureReason(error)}). ` +
        "Start PostgreSQL, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.",
      { cause: error },
    );
  }
  try {
    await client.query(DISABLE_JIT);
    return await operation(createDatabase(client));
  } finally {
    await client.end();
  }
}

function getFailureReason(error: unknown): string {
  // A host name with several addresses fails with an AggregateError, whose own message is empty.
  if (error instanceof AggregateError) return getFailureReason(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}
