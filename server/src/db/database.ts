import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import { Client, Pool, type ClientConfig, type PoolClient } from "pg";
import type { Logger } from "pino";
import { CommandError } from "../cli/command.ts";
import { PoolWatchdog } from "./pool-watchdog.ts";

const MAX_POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const SESSION_SETTINGS = [
  // The planner overestimates a keyset range, and would spend a second compiling a statement that takes 10 ms.
  "set jit = off",
  // By default PostgreSQL keeps the locks of a client whose machine has vanished for two hours.
  "set tcp_keepalives_idle = 10",
  "set tcp_keepalives_interval = 5",
].join("; ");

/** A pool, a single connection or a transaction: query functions accept any of them. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function createDatabase(client: Pool | PoolClient | Client): NodePgDatabase {
  const database = drizzle({ client, casing: "snake_case" });
  if (client instanceof Pool) {
    // Drizzle's own method never releases a connection on which `begin` fails, so each outage would shrink the pool.
    database.transaction = async (operation, config) => {
      const connection = await client.connect();
      try {
        return await createDatabase(connection).transaction(operation, config);
      } finally {
        connection.release();
      }
    };
  }
  return database;
}

function buildClientConfig(databaseUrl: string, timeoutMs = CONNECTION_TIMEOUT_MS): ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: timeoutMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  };
}

/** `timeoutMs` limits the wait for a connection, and for any sign that PostgreSQL still answers. */
export function createPool(databaseUrl: string, logger: Logger, timeoutMs?: number): Pool {
  const config = buildClientConfig(databaseUrl, timeoutMs);
  const watchdog = new PoolWatchdog(config);
  const pool = new Pool({
    ...config,
    max: MAX_POOL_SIZE,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- The pool awaits it, which its type omits.
    onConnect: (client) => {
      if (client instanceof Client) watchdog.addClient(client);
      return client.query(SESSION_SETTINGS);
    },
  });
  void watchdog.watchPool(pool);
  // An "error" event with no listener ends the process, and the pool listens only to idle clients.
  pool.on("connect", (client) => {
    client.on("error", (error) => logger.warn({ error }, "database connection failed"));
  });
  pool.on("error", () => logger.debug("idle database connection removed from the pool"));
  return pool;
}

function createClient(databaseUrl: string): Client {
  try {
    return new Client(buildClientConfig(databaseUrl));
  } catch (error) {
    // The constructor decodes the URL and reads the certificate files that it names.
    throw new CommandError(`Invalid DATABASE_URL (${getFailureReason(error)}).`, { cause: error });
  }
}

/** Runs a command's work on one connection, which is closed afterwards. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  operation: (database: NodePgDatabase) => Promise<Result>,
): Promise<Result> {
  const client = createClient(databaseUrl);
  // An "error" event with no listener ends the process. The current or next query rejects instead.
  client.on("error", () => undefined);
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
    await client.query(SESSION_SETTINGS);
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
