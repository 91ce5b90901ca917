import { rm } from "node:fs/promises";
import supertest from "supertest";
import { generateTemporaryMediaDirectory } from "../../dev/media-directory.ts";
import { startServerProcess } from "../../dev/processes.ts";
import { OrganizationService } from "../../src/modules/organizations/service.ts";
import { buildNewUser, PASSWORD } from "./factories.ts";
import { test as baseTest, PUBLIC_URL } from "./fixtures.ts";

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
  admin: async ({ baseUrl, anonymous, database }, provide) => {
    const { email } = await new OrganizationService(database).createOrganization(
      "North Council",
      buildNewUser(),
    );
    const { body: session } = await anonymous
      .post("/auth/login")
      .send({ email, password: PASSWORD })
      .expect(200);
    const agent = supertest.agent(baseUrl).auth(session.token, { type: "bearer" });
    await provide(Object.assign(agent, session, { baseUrl }));
  },
});
