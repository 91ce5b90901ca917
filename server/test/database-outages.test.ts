import { sql } from "drizzle-orm";
import type { Task } from "graphile-worker";
import type { Pool } from "pg";
import supertest, { type Agent } from "supertest";
import { describe, expect, onTestFinished, vi } from "vitest";
import { createApp } from "../src/app.ts";
import { createDatabase, createPool, runWithConnection } from "../src/db/database.ts";
import { isDatabaseOutage } from "../src/db/outage.ts";
import { OutboundClient } from "../src/http/outbound-client.ts";
import { createQueueLogger } from "../src/jobs/queue-logger.ts";
import { enqueueJob } from "../src/jobs/queue.ts";
import { superviseRunner } from "../src/jobs/supervisor.ts";
import { createLogger } from "../src/logger.ts";
import { startDatabaseProxy, type DatabaseProxy } from "./support/database-proxy.ts";
import { buildSubmission } from "./support/factories.ts";
import { test as baseTest } from "./support/fixtures.ts";
import { getBaseUrl, LOOPBACK_POLICY, startLoopbackServer } from "./support/loopback-server.ts";
import { createPublishedSurvey, sendSubmission } from "./support/requests.ts";

const POOL_TIMEOUT_MS = 3_000;
const WAIT_OPTIONS = { timeout: 50_000, interval: 100 };

const test = baseTest.extend<{ proxy: DatabaseProxy; proxiedPool: Pool; proxiedAdmin: Agent }>({
  proxy: async ({ databaseUrl }, provide) => provide(await startDatabaseProxy(databaseUrl)),
  /** Has one idle connection. */
  proxiedPool: async ({ proxy }, provide) => {
    const pool = createPool(proxy.databaseUrl, createLogger("silent"), POOL_TIMEOUT_MS);
    await pool.query("select 1");
    await provide(pool);
    void pool.end();
  },
  proxiedAdmin: async ({ admin, dependencies, proxiedPool }, provide) => {
    const server = await startLoopbackServer(createApp({ ...dependencies, pool: proxiedPool }));
    await provide(supertest.agent(server).auth(admin.token, { type: "bearer" }));
  },
});

describe.for(["stopped", "frozen"] as const)("while PostgreSQL is %s", (state) => {
  test("a submission gets 503 with Retry-After", async ({ admin, proxiedAdmin, proxy }) => {
    const surveyId = await createPublishedSurvey(admin);
    proxy.state = state;

    const reply = await sendSubmission(proxiedAdmin, surveyId, buildSubmission());

    expect(reply).toMatchObject({
      status: 503,
      headers: { "retry-after": "30" },
      body: { code: "database_unavailable" },
    });
  });
});

test("a submission that got 503 succeeds after the outage", async ({ admin, proxiedAdmin, proxy }) => {
  const surveyId = await createPublishedSurvey(admin);
  const submission = buildSubmission();
  proxy.state = "stopped";
  await sendSubmission(proxiedAdmin, surveyId, submission).expect(503);
  proxy.state = "running";

  expect((await sendSubmission(proxiedAdmin, surveyId, submission)).status).toBe(201);
});

test("a query may take longer than the pool's timeout", async ({ proxiedPool }) => {
  const { rowCount } = await proxiedPool.query("select pg_sleep($1)", [(2 * POOL_TIMEOUT_MS) / 1000]);

  expect(rowCount).toBe(1);
});

test("a transaction that cannot begin releases its connection", async ({ proxiedPool, proxy }) => {
  proxy.state = "stopped";

  await expect(createDatabase(proxiedPool).transaction(() => Promise.resolve())).rejects.toThrow("begin");

  expect(proxiedPool.totalCount).toBe(0);
});

test("a command that loses its connection rejects with an outage", async ({ proxy }) => {
  const result = runWithConnection(proxy.databaseUrl, (database) => {
    proxy.state = "stopped";
    return database.execute(sql`select 1`);
  });

  await expect(result).rejects.toSatisfy(isDatabaseOutage);
});

test.for([
  { code: "57P01", isOutage: true },
  { code: "57P03", isOutage: true },
  { code: "53100", isOutage: true },
  { code: "25006", isOutage: true },
  { code: "ECONNREFUSED", isOutage: true },
  { code: "23505", isOutage: false },
  { code: "57014", isOutage: false },
])("isDatabaseOutage is $isOutage for a cause with the code $code", ({ code, isOutage }) => {
  const cause = Object.assign(new Error("cause"), { code });

  expect(isDatabaseOutage(new Error("query failed", { cause }))).toBe(isOutage);
});

test("a failed outbound request is no database outage", async () => {
  const server = await startLoopbackServer((request) => request.destroy());

  const reply = new OutboundClient(LOOPBACK_POLICY).sendRequest(getBaseUrl(server), { method: "GET" });

  await expect(reply).rejects.not.toSatisfy(isDatabaseOutage);
});

test("jobs run again after the queue could not record a result", async ({ database, proxiedPool, proxy }) => {
  const logLines: string[] = [];
  const logger = createLogger("error", { write: (line) => logLines.push(line) });
  const stopDatabase: Task = () => void (proxy.state = "stopped");
  let hasRunLaterJob = false;
  const taskList = { stop_database: stopDatabase, later_job: () => void (hasRunLaterJob = true) };
  const options = { pgPool: proxiedPool, logger: createQueueLogger(logger), noHandleSignals: true, taskList };
  const stopController = new AbortController();
  onTestFinished(() => stopController.abort());
  const supervision = superviseRunner({ ...options, parsedCronItems: [] }, logger, stopController.signal);
  await enqueueJob(database, "stop_database", {}, { maxAttempts: 1 });
  await vi.waitUntil(() => logLines.join().includes("job runner failed"), WAIT_OPTIONS);

  proxy.state = "running";
  await enqueueJob(database, "later_job", {}, { maxAttempts: 1 });

  await expect.poll(() => hasRunLaterJob, WAIT_OPTIONS).toBe(true);
  stopController.abort();
  await supervision;
});
