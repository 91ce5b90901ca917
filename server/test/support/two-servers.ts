import { startServerProcess, type ServerProcess } from "../../dev/processes.ts";
import { buildDefinition, buildQuestion } from "./factories.ts";
import { test as baseTest, PUBLIC_URL, type Client } from "./fixtures.ts";
import { createProcessAdmin } from "./process-clients.ts";
import { createPublishedSurvey, runInParallel } from "./requests.ts";
import { startS3Server, type S3Server } from "./s3-server.ts";
import { createClient } from "./sessions.ts";

// The production entry point would refuse a webhook receiver that has no TLS.
const ENTRY_POINT = "dev/main.ts";

interface TwoServerFixtures {
  s3Server: S3Server;
  serverProcesses: ServerProcess[];
  /** The admin of a new organization, who signed in at the first server and sends requests to it. */
  firstClient: Client;
  /** Sends the same admin's token to the second server. */
  secondClient: Client;
  /** Allows edits, and has the questions `species` and `photo`. */
  surveyId: string;
}

/** A file's tests share two server processes, which have one database and one bucket. */
export const test = baseTest.extend<TwoServerFixtures>({
  s3Server: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const s3Server = await startS3Server();
      await provide(s3Server);
      await s3Server.close();
    },
    { scope: "file" },
  ],
  serverProcesses: [
    async ({ databaseUrl, s3Server }, provide) => {
      const environment = { DATABASE_URL: databaseUrl, PUBLIC_URL, ...s3Server.settings };
      const abortController = new AbortController();
      try {
        await provide(
          await runInParallel(2, () => startServerProcess(ENTRY_POINT, environment, abortController.signal)),
        );
      } finally {
        abortController.abort();
      }
    },
    { scope: "file" },
  ],
  firstClient: async ({ databaseUrl, serverProcesses }, provide) =>
    provide(await createProcessAdmin(serverProcesses[0].baseUrl, databaseUrl)),
  secondClient: ({ firstClient, serverProcesses }, provide) =>
    provide(createClient(serverProcesses[1].baseUrl, firstClient)),
  surveyId: async ({ firstClient }, provide) => {
    const questions = [buildQuestion("species"), buildQuestion("photo", { type: "photo" })];
    await provide(
      await createPublishedSurvey(firstClient, {
        definition: buildDefinition({ questions }),
        allowEdit: true,
      }),
    );
  },
});
