import { sql } from "drizzle-orm";
import { silenceLogs } from "@/test/console-logs";
import { createMemoryConnection } from "@/test/libsql-connection";
import { createDatabase } from "./database";
import { migrateDatabase } from "./migrate";

const CREATE_TABLE = "create table plots (name text)";
const ADD_COLUMN = "alter table plots add area real default 1.5";

async function createPlotDatabase() {
  const connection = createMemoryConnection();
  const database = await createDatabase(connection);
  await migrateDatabase(database, [CREATE_TABLE]);
  await database.runQuery((db) => db.run(sql`insert into plots values ('north')`));
  return {
    connection,
    database,
    listPlots: () => database.runQuery((db) => db.values(sql`select * from plots`)),
  };
}

test("applies only the pending migrations and keeps the rows", async () => {
  const { database, listPlots } = await createPlotDatabase();

  await migrateDatabase(database, [CREATE_TABLE, ADD_COLUMN]);

  expect(await listPlots()).toEqual([["north", 1.5]]);
});

test("rolls back every pending migration when one fails", async () => {
  const { database, listPlots } = await createPlotDatabase();

  await expect(migrateDatabase(database, [CREATE_TABLE, ADD_COLUMN, "invalid statement"])).rejects.toThrow();

  expect(await listPlots()).toEqual([["north"]]);
});

test("refuses a database from a later release", async () => {
  const { database } = await createPlotDatabase();

  await expect(migrateDatabase(database, [])).rejects.toThrow("user_version 1 exceeds the migration count 0");
});

test("keeps a write that was issued during a transaction that rolls back", async () => {
  const { database, listPlots } = await createPlotDatabase();

  await Promise.allSettled([
    database.runTransaction((db) => db.run(sql`select 1`).then(() => db.run(sql`invalid statement`))),
    database.runQuery((db) => db.run(sql`insert into plots values ('south')`)),
  ]);

  expect(await listPlots()).toEqual([["north"], ["south"]]);
});

test("does not read a transaction's writes after both its commit and its rollback have failed", async () => {
  silenceLogs();
  const { connection, database, listPlots } = await createPlotDatabase();
  const ioError = new Error("SQLITE_IOERR");

  const transaction = database.runTransaction(async (db) => {
    await db.run(sql`delete from plots`);
    jest.spyOn(connection, "executeStatement").mockRejectedValueOnce(ioError).mockRejectedValueOnce(ioError);
  });

  await expect(transaction).rejects.toThrow("commit");
  expect(await listPlots()).toEqual([["north"]]);
});

test("reports the original error when SQLite has rolled back by itself", async () => {
  const { database, listPlots } = await createPlotDatabase();

  const transaction = database.runTransaction((db) =>
    db.run(sql`insert or rollback into plots (rowid) values (1)`),
  );

  await expect(transaction).rejects.toThrow("insert or rollback");
  expect(await listPlots()).toEqual([["north"]]);
});
