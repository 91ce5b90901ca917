import type { Pool } from "pg";
import type { Logger } from "pino";
import type { Clock } from "./clock.ts";
import type { MapConfig, ServerConfig } from "./config.ts";
import type { OutboundPolicy } from "./http/outbound-client.ts";
import type { FileStorage } from "./storage/file-storage.ts";
import type { Workers } from "./workers/worker-process.ts";

/** What an entry point or a test passes to `createApp`. */
export interface AppDependencies {
  config: MapConfig & Pick<ServerConfig, "PUBLIC_URL" | "TRUSTED_PROXIES">;
  pool: Pool;
  storage: FileStorage;
  workers: Workers;
  clock: Clock;
  logger: Logger;
  outboundPolicy: OutboundPolicy;
  /** The only URIs that a single sign-on code may be sent to. */
  ssoRedirectUris: string[];
}
