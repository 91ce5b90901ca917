import type { RequestHandler } from "express";
import type { Pool } from "pg";
import type { Logger } from "pino";
import type { Clock } from "./clock.ts";
import type { MapConfig, ServerConfig } from "./config.ts";
import type { OutboundPolicy } from "./http/outbound-client.ts";
import type { FileStorage } from "./storage/file-storage.ts";
import type { Workers } from "./workers/worker-process.ts";

export interface ServiceDependencies {
  config: MapConfig & Pick<ServerConfig, "DATABASE_URL" | "PUBLIC_URL" | "PORT" | "TRUSTED_PROXIES">;
  pool: Pool;
  storage: FileStorage;
  workers: Workers;
  clock: Clock;
  logger: Logger;
  outboundPolicy: OutboundPolicy;
  /** The only URIs, besides the website's, that a single sign-on code may be sent to. */
  ssoRedirectUris: string[];
  /** The server's own URLs, at which a browser may use the session cookie. */
  websiteUrls: string[];
}

/** What an entry point or a test passes to `createApp`. */
export interface AppDependencies extends ServiceDependencies {
  /** Serves the website's pages and assets. */
  website: RequestHandler;
}
