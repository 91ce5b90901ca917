import { rm } from "node:fs/promises";
import type { Server } from "node:http";
import { runOnce } from "graphile-worker";
import type { Pool } from "pg";
import supertest from "supertest";
import { test as baseTest } from "vitest";
import { dropDatabase, generateTemporaryDatabaseUrl, provisionDatabase } from "../../dev/databases.ts";
import { generateTemporaryMediaDirectory } from "../../dev/media-directory.ts";
import { TEST_WEBSITE_DIRECTORY } from "../../dev/processes.ts";
import { createApp } from "../../src/app.ts";
import { parseServerConfig } from "../../src/config.ts";
import { createDatabase, createPool, type Database } from "../../src/db/database.ts";
import type { AppDependencies } from "../../src/dependencies.ts";
import { createHttpServer } from "../../src/http/http-server.ts";
import type { OutboundPolicy } from "../../src/http/outbound-client.ts";
import { createQueueLogger } from "../../src/jobs/queue-logger.ts";
import { listJobGroups } from "../../src/jobs/runner.ts";
import { createLogger } from "../../src/logger.ts";
import { APP_REDIRECT_URI } from "../../src/modules/sso/schemas.ts";
import type { User } from "../../src/modules/users/schemas.ts";
import { createServices } from "../../src/services.ts";
import { openDirectoryStorage } from "../../src/storage/directory-storage.ts";
import { createStaticWebsite } from "../../src/website/static-website.ts";
import { Workers } from "../../src/workers/worker-process.ts";
import { FakeClock } from "./fake-clock.ts";
import { getBaseUrl, listenOnLoopback, LOOPBACK_POLICY } from "./loopback-server.ts";
import { createAdminClient, createMemberClient } from "./sessions.ts";

export const PUBLIC_URL = "https://surveys.example.org";

/** An HTTP client that sends its user's token. */
export type Client = supertest.Agent & { user: User; token: string; baseUrl: string };

interface Fixtures {
  databaseUrl: string;
  mediaDirectory: string;
  trustedProxies: string[];
  outboundPolicy: OutboundPolicy;
  /** Environment variables. */
  settings: Record<string, string>;
  workers: Workers;
  pool: Pool;
  database: Database;
  clock: FakeClock;
  logLines: string[];
  dependencies: AppDependencies;
  /** Runs the jobs that are due, until none is. */
  runJobs: () => Promise<void>;
  server: Server;
  anonymous: supertest.Agent;
  admin: Client;
  member: Client;
  otherMember: Client;
  otherOrgAdmin: Client;
}

/** Each file has its own database, emptied before each test. A fixture exists only if a test names it. */
export const test = baseTest.extend<Fixtures>({
  trustedProxies: [],
  settings: {},
  outboundPolicy: LOOPBACK_POLICY,
  /* eslint-disable no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern. */
  databaseUrl: [
    async ({}, provide) => {
      const databaseUrl = generateTemporaryDatabaseUrl();
      try {
        await provisionDatabase(databaseUrl);
        await provide(databaseUrl);
      } finally {
        await dropDatabase(databaseUrl);
      }
    },
    { scope: "file" },
  ],
  workers: [
    async ({}, provide) => {
      const workers = new Workers();
      await provide(workers);
      await workers.terminate();
    },
    { scope: "file" },
  ],
  mediaDirectory: async ({}, provide) => {
    const mediaDirectory = generateTemporaryMediaDirectory();
    await provide(mediaDirectory);
    await rm(mediaDirectory, { recursive: true, force: true });
  },
  clock: ({}, provide) => provide(new FakeClock()),
  logLines: ({}, provide) => provide([]),
  /* eslint-enable no-empty-pattern */
  pool: async ({ databaseUrl }, provide) => {
    const pool = createPool(databaseUrl, createLogger("silent"));
    await pool.query(
      "truncate organizations, rate_limits, cached_tiles, feed_offset_cursors, graphile_worker._private_jobs cascade",
    );
    await provide(pool);
    if (!pool.ended) await pool.end();
  },
  database: ({ pool }, provide) => provide(createDatabase(pool)),
  dependencies: async (
    { databaseUrl, settings, workers, pool, mediaDirectory, clock, logLines, trustedProxies, outboundPolicy },
    provide,
  ) => {
    const config = {
      ...parseServerConfig({
        DATABASE_URL: databaseUrl,
        PUBLIC_URL,
        WEBSITE_DIRECTORY: TEST_WEBSITE_DIRECTORY,
        ...settings,
      }),
      TRUSTED_PROXIES: trustedProxies,
    };
    const logger = createLogger("trace", { write: (line) => logLines.push(line) });
    const storage = await openDirectoryStorage(mediaDirectory);
    await provide({
      config,
      pool,
      storage,
      workers,
      clock,
      logger,
      outboundPolicy,
      ssoRedirectUris: [APP_REDIRECT_URI],
      website: createStaticWebsite(config.WEBSITE_DIRECTORY),
      websiteUrls: [config.PUBLIC_URL],
    });
  },
  runJobs: async ({ dependencies, pool }, provide) => {
    const taskLists = listJobGroups(createServices(dependencies)).map(({ taskList }) => taskList);
    const logger = createQueueLogger(dependencies.logger);
    await provide(async () => {
      for (const taskList of taskLists)
        await runOnce({ pgPool: pool, logger, noHandleSignals: true, taskList });
    });
  },
  server: async ({ dependencies }, provide) => {
    const server = await listenOnLoopback(createHttpServer(createApp(dependencies)));
    await provide(server);
    server.close().closeAllConnections();
  },
  anonymous: ({ server }, provide) => provide(supertest.agent(server)),
  admin: async ({ server, database }, provide) =>
    provide(await createAdminClient(getBaseUrl(server), database, "North Council", "admin@north.example")),
  member: async ({ admin }, provide) => provide(await createMemberClient(admin, "member@north.example")),
  otherMember: async ({ admin }, provide) => provide(await createMemberClient(admin, "other@north.example")),
  otherOrgAdmin: async ({ server, database }, provide) =>
    provide(await createAdminClient(getBaseUrl(server), database, "South Council", "admin@south.example")),
});
