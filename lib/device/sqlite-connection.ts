import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

export type SqliteValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns each row as an array of column values. */
  executeStatement: (sql: string, parameters: SqliteValue[]) => Promise<unknown[]>;
}

const DATABASE_FILE_NAME = "cairnfield.db";

let databasePromise: Promise<SQLiteDatabase> | undefined;

/** On Android, all objects for one file share a native handle, and garbage-collecting any of them frees it. */
function openDatabaseOnce(): Promise<SQLiteDatabase> {
  databasePromise ??= openDatabaseAsync(DATABASE_FILE_NAME).catch((error: unknown) => {
    databasePromise = undefined;
    throw error;
  });
  return databasePromise;
}

export async function openExpoSqliteConnection(): Promise<SqliteConnection> {
  const database = await openDatabaseOnce();
  return {
    executeStatement: async (sql, parameters) => {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
