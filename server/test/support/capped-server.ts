import { rm } from "node:fs/promises";
import supertest from "supertest";
import { generateTemporaryMediaDirectory } from "../../dev/media-directory.ts";
import { startServerProcess } from "../../dev/processes.ts";
import { test as baseTest, PUBLIC_URL } from "./fixtures.ts";
import { createProcessAdmin } from "./process-clients.ts";

const MAX_HEAP_MEGABYTES = 384;

/** `admin` and `anonymous` call a server process with a capped heap, which must outlive each test. */
export const test = baseTest.extend<{ baseUrl: string }>({
  baseUrl: [
    async ({ databaseUrl }, provide) => {
      const abortController = new AbortController();
      const environment = {
        DATABASE_URL: databaseUrl,
        MEDIA_DIRECTORY: generateTemporaryMediaDirectory(),
        NODE_OPTIONS: `--max-old-space-size=${MAX_HEAP_MEGABYTES}`,
        PUBLIC_URL,
      };
      try {
        const server = await startServerProcess("src/main.ts", environment, abortController.signal);
        await provide(server.baseUrl);
        await server.beginShutdown();
        await server.exitCode;
      } finally {
        abortController.abort();
        await rm(environment.MEDIA_DIRECTORY, { recursive: true, force: true });
      }
    },
    { scope: "file" },
  ],
  anonymous: async ({ baseUrl }, provide) => {
    await provide(supertest.agent(baseUrl));
    await supertest(baseUrl).get("/health").expect(200);
  },
  // Depends on `anonymous` for its health check after the test.
  admin: async ({ baseUrl, databaseUrl, anonymous: _anonymous }, provide) =>
    provide(await createProcessAdmin(baseUrl, databaseUrl)),
});
