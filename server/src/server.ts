import { once } from "node:events";
import type { RequestListener, Server } from "node:http";
import { CommandError } from "./cli/command.ts";
import { systemClock } from "./clock.ts";
import type { ServerConfig } from "./config.ts";
import { createPool } from "./db/database.ts";
import type { AppDependencies } from "./dependencies.ts";
import { createHttpServer } from "./http/http-server.ts";
import { startJobRunners } from "./jobs/runner.ts";
import { createLogger, describeError } from "./logger.ts";
import { APP_REDIRECT_URI } from "./modules/sso/schemas.ts";
import { openDirectoryStorage } from "./storage/directory-storage.ts";
import { openS3Storage } from "./storage/s3-storage.ts";
import { createStaticWebsite } from "./website/static-website.ts";
import { Workers } from "./workers/worker-process.ts";

const DRAIN_TIMEOUT_MS = 8_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;

async function startListening(server: Server, { HOST, PORT }: ServerConfig): Promise<void> {
  try {
    await once(server.listen(PORT, HOST), "listening");
  } catch (error) {
    throw new CommandError(`Cannot listen on HOST ${HOST}, PORT ${PORT} (${describeError(error).message}).`);
  }
}

function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  // The listeners stay registered: npm forwards a Ctrl-C that the terminal has already delivered.
  return new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
}

async function drainConnections(server: Server): Promise<void> {
  // close() ends only the connections that are idle now, not those that become idle later.
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  // A slow upload cannot finish in time. Closing its connection deletes its partial file; the client retries.
  const drainTimeout = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server.close(), "close");
  clearTimeout(drainTimeout);
  clearInterval(idleCheck);
}

/** Serves and runs jobs until SIGTERM or SIGINT, then finishes the requests in progress and closes the pool. */
export async function runServer(
  config: ServerConfig,
  createRequestListener: (dependencies: AppDependencies) => RequestListener,
  adaptDependencies = (dependencies: AppDependencies): AppDependencies => dependencies,
): Promise<void> {
  const logger = createLogger(config.LOG_LEVEL);
  const storage = await (config.s3 ? openS3Storage(config.s3) : openDirectoryStorage(config.MEDIA_DIRECTORY));
  const pool = createPool(config.DATABASE_URL, logger);
  const workers = new Workers();
  const dependencies = adaptDependencies({
    config,
    pool,
    storage,
    workers,
    clock: systemClock,
    logger,
    outboundPolicy: { allowedPrivateHosts: config.OUTBOUND_ALLOWED_HOSTS, allowsPlainHttp: false },
    ssoRedirectUris: [APP_REDIRECT_URI],
    website: createStaticWebsite(config.WEBSITE_DIRECTORY),
    websiteUrls: [config.PUBLIC_URL],
  });
  const server = createHttpServer(createRequestListener(dependencies));
  const shutdownSignal = waitForShutdownSignal();

  await startListening(server, config);
  const stopJobRunners = startJobRunners(dependencies);
  logger.info({ address: server.address(), publicUrl: config.PUBLIC_URL }, "server listening");

  logger.info({ signal: await shutdownSignal }, "server stopping");
  setTimeout(() => {
    logger.error(`shutdown exceeded SHUTDOWN_TIMEOUT_MS ${SHUTDOWN_TIMEOUT_MS}`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await Promise.all([drainConnections(server), stopJobRunners()]);
  await workers.terminate();
  await pool.end();
  logger.info("server stopped");
}
