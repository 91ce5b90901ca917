import { openDatabaseAsync } from "expo-sqlite";

export type SqliteValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns each row as an array of column values. */
  executeStatement: (sql: string, parameters: SqliteValue[]) => Promise<unknown[]>;
}

const DATABASE_FILE_NAME = "cairnfield.db";

export async function openExpoSqliteConnection(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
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
