import { createApp } from "./app.ts";
import { runCommand } from "./cli/command.ts";
import { parseServerConfig } from "./config.ts";
import { applyMigrations } from "./db/migrator.ts";
import { createLogger } from "./logger.ts";
import { assertMediaDirectoryPresent } from "./modules/attachments/media-directory-check.ts";
import { runServer } from "./server.ts";
import { assertWebsiteBuilt } from "./website/static-website.ts";

await runCommand(async () => {
  const config = parseServerConfig(process.env);
  assertWebsiteBuilt(config.WEBSITE_DIRECTORY);
  await applyMigrations(config.DATABASE_URL, createLogger(config.LOG_LEVEL));
  if (!config.s3) await assertMediaDirectoryPresent(config.DATABASE_URL, config.MEDIA_DIRECTORY);
  await runServer(config, createApp);
});
