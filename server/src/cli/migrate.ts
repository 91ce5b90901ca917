import { parseDatabaseUrl } from "../config.ts";
import { applyMigrations } from "../db/migrator.ts";
import { runCommand } from "./command.ts";

await runCommand(async () => {
  await applyMigrations(parseDatabaseUrl(process.env));
  console.log("The database schema is up to date.");
});
