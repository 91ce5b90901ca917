import { Mutex } from "async-mutex";
import { sql } from "drizzle-orm";
import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";
import { drizzle, type SqliteRemoteResult } from "drizzle-orm/sqlite-proxy";
import type { SqliteConnection, SqliteValue } from "@/lib/device/sqlite-connection";

export type QueryBuilder = BaseSQLiteDatabase<"async", SqliteRemoteResult>;
type Operation<Result> = (db: QueryBuilder) => Promise<Result>;

/**
 * Operations run one at a time, in call order. There is one connection, so a statement issued during
 * another caller's transaction would otherwise be rolled back with it.
 */
export interface Database {
  runQuery: <Result>(operation: Operation<Result>) => Promise<Result>;
  runTransaction: <Result>(operation: Operation<Result>) => Promise<Result>;
}

function serializeOperations(db: QueryBuilder): Database {
  const mutex = new Mutex();
  let isRollbackPending = false;

  async function rollBackTransaction(): Promise<void> {
    isRollbackPending = true;
    // SQLite rolls back by itself after some errors. A savepoint makes ROLLBACK valid either way.
    await db.run(sql`savepoint before_rollback`);
    await db.run(sql`rollback`);
    isRollbackPending = false;
  }

  function runQuery<Result>(operation: Operation<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      if (isRollbackPending) await rollBackTransaction();
      return operation(db);
    });
  }

  // Drizzle's `transaction` stays open after a failed ROLLBACK, and throws that error instead of the first.
  function runTransaction<Result>(operation: Operation<Result>): Promise<Result> {
    return runQuery(async () => {
      try {
        await db.run(sql`begin`);
        const result = await operation(db);
        await db.run(sql`commit`);
        return result;
      } catch (error) {
        await rollBackTransaction().catch((rollbackError: unknown) =>
          console.warn("ROLLBACK failed; retrying before the next operation", rollbackError),
        );
        throw error;
      }
    });
  }

  return { runQuery, runTransaction };
}

export async function createDatabase(connection: SqliteConnection): Promise<Database> {
  const db = drizzle(
    async (statement, parameters: SqliteValue[]) => ({
      rows: await connection.executeStatement(statement, parameters),
    }),
    // The proxy driver ignores `casing` unless the configuration is its third argument.
    undefined,
    { casing: "snake_case" },
  );
  await db.run(sql`PRAGMA journal_mode = WAL`);
  // FULL syncs each commit, so a saved answer survives a flat battery as well as a crash.
  await db.run(sql`PRAGMA synchronous = FULL`);
  await db.run(sql`PRAGMA foreign_keys = ON`);
  return serializeOperations(db);
}
