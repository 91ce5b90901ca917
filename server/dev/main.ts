import { fileURLToPath } from "node:url";
import cors from "cors";
import express, { type Express } from "express";
import { createApp, type AppDependencies } from "../src/app.ts";
import { runCommand } from "../src/cli/command.ts";
import { DEFAULT_PORT, parseServerConfig } from "../src/config.ts";
import { runServer } from "../src/server.ts";
import { DEFAULT_DATABASE_URL, provisionDatabase } from "./databases.ts";

/** The app's browser preview runs on Metro's origin, so development alone allows cross-origin requests. */
function createDevelopmentApp(dependencies: AppDependencies): Express {
  return express().use(cors({ exposedHeaders: ["Retry-After"] }), createApp(dependencies));
}

await runCommand(async () => {
  const config = parseServerConfig({
    DATABASE_URL: DEFAULT_DATABASE_URL,
    PUBLIC_URL: `http://localhost:${process.env.PORT ?? DEFAULT_PORT}`,
    // Every interface, so that a phone on the local network can connect.
    HOST: "0.0.0.0",
    MEDIA_DIRECTORY: fileURLToPath(new URL("media", import.meta.url)),
    ...process.env,
  });
  await provisionDatabase(config.DATABASE_URL);
  await runServer(config, createDevelopmentApp);
});
