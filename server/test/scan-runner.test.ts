import { sql } from "drizzle-orm";
import type { Pool } from "pg";
import { expect } from "vitest";
import type { Database } from "../src/db/database.ts";
import { ScanRunner } from "../src/db/scan-runner.ts";
import { test, type Client } from "./support/fixtures.ts";
import { createPublishedSurvey } from "./support/requests.ts";

const POLL_OPTIONS = { timeout: 10_000 };
const ABORT_REASON = new Error("aborted by the test");

function runEndlessScan(database: Database): Promise<unknown> {
  return database.execute(sql`select pg_sleep(3600)`);
}

async function countWaitingQueries(pool: Pool, waitEvent: "PgSleep" | "relation"): Promise<number> {
  const { rows } = await pool.query(
    "select from pg_stat_activity where datname = current_database() and wait_event = $1",
    [waitEvent],
  );
  return rows.length;
}

/** Returns a function that aborts the scans and resolves to their errors. */
function startEndlessScans(scanRunner: ScanRunner, scanCount: number): () => Promise<unknown[]> {
  const controller = new AbortController();
  const errors = Array.from({ length: scanCount }, () =>
    scanRunner.runScan(controller.signal, runEndlessScan).catch((error: unknown) => error),
  );
  return () => {
    controller.abort(ABORT_REASON);
    return Promise.all(errors);
  };
}

test("20 scans take only 3 of the pool's connections", async ({ pool }) => {
  const abortScans = startEndlessScans(new ScanRunner(pool), 20);

  await expect.poll(() => countWaitingQueries(pool, "PgSleep"), POLL_OPTIONS).toBe(3);

  expect(pool.totalCount - pool.idleCount).toBe(3);
  await abortScans();
});

test("aborted scans reject with the reason, whether running or queued", async ({ pool }) => {
  const abortScans = startEndlessScans(new ScanRunner(pool), 4);
  await expect.poll(() => countWaitingQueries(pool, "PgSleep"), POLL_OPTIONS).toBe(3);

  const errors = await abortScans();

  expect(errors).toEqual(Array(4).fill(ABORT_REASON));
});

test("a scan that is queued behind aborted ones runs", async ({ pool }) => {
  const scanRunner = new ScanRunner(pool);
  const abortScans = startEndlessScans(scanRunner, 3);
  const result = scanRunner.runScan(new AbortController().signal, (database) =>
    database.execute(sql`select 1 as value`),
  );
  await expect.poll(() => countWaitingQueries(pool, "PgSleep"), POLL_OPTIONS).toBe(3);

  await abortScans();

  expect((await result).rows).toEqual([{ value: 1 }]);
});

/** Makes every scan wait, and returns the function that ends the lock. */
async function lockResponses(pool: Pool): Promise<() => void> {
  const connection = await pool.connect();
  await connection.query("begin; lock table responses");
  return () => connection.release(true);
}

/** Closes the request's connection once its query has started. */
async function abandonRequest(pool: Pool, admin: Client, path: string, body: object): Promise<void> {
  const controller = new AbortController();
  const reply = fetch(admin.baseUrl + path, {
    method: "POST",
    headers: { authorization: `Bearer ${admin.token}`, "content-type": "application/json" },
    body: JSON.stringify(body),
    signal: controller.signal,
  });
  await expect.poll(() => countWaitingQueries(pool, "relation"), POLL_OPTIONS).toBe(1);
  controller.abort(ABORT_REASON);
  await expect(reply).rejects.toBe(ABORT_REASON);
}

test.for([
  { route: "response-totals", body: {} },
  { route: "response-count", body: { filter: {} } },
  { route: "response-rows", body: { filter: { search: "oak" }, columnNames: [] } },
  { route: "map-summary", body: {} },
  { route: "map-points", body: { area: { west: 0, south: 0, east: 1, north: 1 }, zoom: 8 } },
])("abandoning a request to $route cancels its query", async ({ route, body }, { admin, pool }) => {
  const surveyId = await createPublishedSurvey(admin);
  const unlockResponses = await lockResponses(pool);

  try {
    await abandonRequest(pool, admin, `/surveys/${surveyId}/${route}`, body);

    await expect.poll(() => countWaitingQueries(pool, "relation"), POLL_OPTIONS).toBe(0);
  } finally {
    unlockResponses();
  }
});

test("another request is answered while 12 survey lists wait", async ({ admin, pool }) => {
  const unlockResponses = await lockResponses(pool);
  const lists = Promise.all(Array.from({ length: 12 }, () => admin.get("/survey-overviews").expect(200)));

  try {
    await expect.poll(() => countWaitingQueries(pool, "relation"), POLL_OPTIONS).toBe(2);
    const reply = await admin.get("/groups");

    expect(reply.status).toBe(200);
    expect(await countWaitingQueries(pool, "relation")).toBe(2);
  } finally {
    unlockResponses();
    await lists;
  }
});
