import { createApp } from "./app.ts";
import { runCommand } from "./cli/command.ts";
import { parseServerConfig } from "./config.ts";
import { assertMigrationsApplied } from "./db/migrator.ts";
import { runServer } from "./server.ts";

await runCommand(async () => {
  const config = parseServerConfig(process.env);
  await assertMigrationsApplied(config.DATABASE_URL);
  await runServer(config, createApp);
});
