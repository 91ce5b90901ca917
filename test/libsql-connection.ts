import LibsqlDatabase from "libsql";
import type { SqliteConnection } from "@/lib/device/sqlite-connection";

export function createLibsqlConnection(database: LibsqlDatabase.Database): SqliteConnection {
  return {
    executeStatement: async (sql, parameters) => {
      const statement = database.prepare(sql);
      if (statement.columns().length > 0) return statement.raw().all(parameters);
      statement.run(parameters);
      return [];
    },
  };
}

export function createMemoryConnection(): SqliteConnection {
  return createLibsqlConnection(new LibsqlDatabase(":memory:"));
}
