import { fileURLToPath } from "node:url";
import cors from "cors";
import express, { type Express } from "express";
import { createApp } from "../src/app.ts";
import { runCommand } from "../src/cli/command.ts";
import { DEFAULT_PORT, parseServerConfig } from "../src/config.ts";
import type { AppDependencies } from "../src/dependencies.ts";
import { runServer } from "../src/server.ts";
import { DEFAULT_DATABASE_URL, provisionDatabase } from "./databases.ts";
import { createIdentityProvider, IDENTITY_PROVIDER_PATH } from "./identity-provider/provider.ts";
import { createViteProxy } from "./vite-proxy.ts";

const DEFAULT_METRO_PORT = 8081;
const PREVIEW_REDIRECT_URI = `http://localhost:${process.env.METRO_PORT ?? DEFAULT_METRO_PORT}/sso-return.html`;

function addDevelopmentDependencies(dependencies: AppDependencies): AppDependencies {
  const { config, outboundPolicy, ssoRedirectUris, website, websiteUrls } = dependencies;
  const viteUrl = process.env.VITE_URL;
  return {
    ...dependencies,
    // The demo identity provider, at the server's own address, and the demo tile source are private and have no TLS.
    outboundPolicy: {
      allowedPrivateHosts: [
        ...outboundPolicy.allowedPrivateHosts,
        new URL(config.PUBLIC_URL).hostname,
        "127.0.0.1",
      ],
      allowsPlainHttp: true,
    },
    ssoRedirectUris: [...ssoRedirectUris, PREVIEW_REDIRECT_URI],
    website: viteUrl ? createViteProxy(viteUrl) : website,
    websiteUrls: [...websiteUrls, `http://localhost:${config.PORT}`],
  };
}

function createDevelopmentApp(dependencies: AppDependencies): Express {
  const { config } = dependencies;
  const identityProvider = createIdentityProvider(
    config.PUBLIC_URL + IDENTITY_PROVIDER_PATH,
    config.PUBLIC_URL,
  );
  // The app's browser preview runs on Metro's origin, so development alone allows cross-origin requests.
  // They carry no cookie, since credentials stay disallowed, and the session's origin check still applies.
  return express()
    .use(IDENTITY_PROVIDER_PATH, identityProvider)
    .use(cors({ exposedHeaders: ["Retry-After"] }), createApp(dependencies));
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
  await runServer(config, createDevelopmentApp, addDevelopmentDependencies);
});
