import { mkdir, readdir, utimes, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { isNotNull, sql } from "drizzle-orm";
import { describe, expect, onTestFinished, vi } from "vitest";
import type { Database } from "../src/db/database.ts";
import { authTokens, passwordLinks, rateLimits } from "../src/db/schema/accounts.ts";
import { exportJobs } from "../src/db/schema/exports.ts";
import { feedOffsetCursors } from "../src/db/schema/feeds.ts";
import { ssoAttempts, ssoCodes } from "../src/db/schema/sso.ts";
import { cachedTiles } from "../src/db/schema/web-maps.ts";
import { webhookDeliveries, webhooks } from "../src/db/schema/webhooks.ts";
import type { ServiceDependencies } from "../src/dependencies.ts";
import { enqueueJob } from "../src/jobs/queue.ts";
import { startJobRunners } from "../src/jobs/runner.ts";
import { CLEANUP_TASK, createCleanupJobGroup } from "../src/modules/cleanup/jobs.ts";
import { createServices } from "../src/services.ts";
import { STAGING_DIRECTORY_NAME } from "../src/storage/directory-storage.ts";
import { BYTES_PER_MEGABYTE } from "../src/units.ts";
import { listStoredFileNames } from "./support/attachments.ts";
import { listFailedSteps, runCleanup } from "./support/cleanup.ts";
import { createExport, runExport } from "./support/exports.ts";
import { DAY_MS, MINUTE_MS, START_TIME } from "./support/fake-clock.ts";
import { createResponse } from "./support/requests.ts";
import { configureProvider, obtainSsoCode, sendSsoStart } from "./support/sso.ts";
import { requestTile, test } from "./support/web-maps.ts";
import { createWebhook, Receiver } from "./support/webhooks.ts";
import { createLinkToken } from "./support/website-session.ts";

const QUEUED_JOBS = sql`graphile_worker.jobs`;
const WAIT_OPTIONS = { timeout: 20_000 };

/** The last age at which a row is kept, and the first at which it is deleted. */
function listBoundaryCases(lifetimeMs: number): { ageMs: number; rowCount: number }[] {
  return [
    { ageMs: lifetimeMs - 1, rowCount: 1 },
    { ageMs: lifetimeMs, rowCount: 0 },
  ];
}

function setAge(path: string, ageMs: number): Promise<void> {
  const modifiedAt = new Date(Date.now() - ageMs);
  return utimes(path, modifiedAt, modifiedAt);
}

describe("sign-in data", () => {
  test.for(listBoundaryCases(90 * DAY_MS))(
    "$rowCount token remains $ageMs ms after its last use",
    async ({ ageMs, rowCount }, { admin, clock, database, dependencies }) => {
      clock.advanceTime(DAY_MS);
      await admin.get("/surveys").expect(200);
      clock.advanceTime(ageMs);

      await runCleanup(dependencies);

      expect(await database.$count(authTokens)).toBe(rowCount);
    },
  );

  test.for(listBoundaryCases(7 * DAY_MS))(
    "$rowCount password link remains after $ageMs ms",
    async ({ ageMs, rowCount }, { admin, member, clock, database, dependencies }) => {
      await createLinkToken(admin, member.user.id);
      clock.advanceTime(ageMs);

      await runCleanup(dependencies);

      expect(await database.$count(passwordLinks)).toBe(rowCount);
    },
  );

  test.for(listBoundaryCases(15 * MINUTE_MS))(
    "$rowCount single sign-on attempt remains after $ageMs ms",
    async ({ ageMs, rowCount }, { admin, anonymous, clock, database, dependencies }) => {
      await configureProvider(admin);
      await sendSsoStart(anonymous, admin.user.email).expect(200);
      clock.advanceTime(ageMs);

      await runCleanup(dependencies);

      expect(await database.$count(ssoAttempts)).toBe(rowCount);
    },
  );

  test.for(listBoundaryCases(2 * MINUTE_MS))(
    "$rowCount single sign-on code remains after $ageMs ms",
    async ({ ageMs, rowCount }, { admin, anonymous, clock, database, dependencies }) => {
      await configureProvider(admin);
      await obtainSsoCode(anonymous, admin.user.email);
      clock.advanceTime(ageMs);

      await runCleanup(dependencies);

      expect(await database.$count(ssoCodes)).toBe(rowCount);
    },
  );

  test.for(listBoundaryCases(15 * MINUTE_MS))(
    "$rowCount rate limit counter remains after $ageMs ms",
    async ({ ageMs, rowCount }, { clock, database, dependencies }) => {
      const expire = Date.parse(START_TIME) + 15 * MINUTE_MS;
      await database.insert(rateLimits).values({ key: "login:192.0.2.1", points: 3, expire });
      clock.advanceTime(ageMs);

      await runCleanup(dependencies);

      expect(await database.$count(rateLimits)).toBe(rowCount);
    },
  );
});

describe("webhooks", () => {
  const webhookTest = test.extend<{ webhookId: string }>({
    webhookId: async ({ admin, surveyId }, provide) => {
      const receiver = await Receiver.start();
      await provide((await createWebhook(admin, surveyId, { url: receiver.url })).id);
    },
  });

  webhookTest.for(listBoundaryCases(DAY_MS))(
    "$rowCount replaced secret remains after $ageMs ms",
    async ({ ageMs, rowCount }, { admin, webhookId, clock, database, dependencies }) => {
      await admin.post(`/webhooks/${webhookId}/secret`).expect(200);
      clock.advanceTime(ageMs);

      await runCleanup(dependencies);

      expect(await database.$count(webhooks, isNotNull(webhooks.previousSecret))).toBe(rowCount);
    },
  );

  webhookTest.for(listBoundaryCases(30 * DAY_MS))(
    "$rowCount finished delivery remains after $ageMs ms",
    async ({ ageMs, rowCount }, { admin, webhookId, clock, database, dependencies }) => {
      await admin.post(`/webhooks/${webhookId}/test`).expect(201);
      clock.advanceTime(ageMs);

      await runCleanup(dependencies);

      expect(await database.$count(webhookDeliveries)).toBe(rowCount);
    },
  );

  webhookTest(
    "a pending delivery is kept",
    async ({ admin, surveyId, webhookId, clock, database, dependencies }) => {
      await createResponse(admin, surveyId, { answers: {} });
      clock.advanceTime(365 * DAY_MS);

      await runCleanup(dependencies);

      expect(await database.select().from(webhookDeliveries)).toMatchObject([
        { webhookId, status: "pending" },
      ]);
    },
  );
});

describe("exports", () => {
  test.for(listBoundaryCases(7 * DAY_MS))(
    "$rowCount export remains after $ageMs ms",
    async ({ ageMs, rowCount }, { admin, surveyId, clock, database, dependencies }) => {
      await createExport(admin, surveyId);
      clock.advanceTime(ageMs);

      await runCleanup(dependencies);

      expect(await database.$count(exportJobs)).toBe(rowCount);
    },
  );

  test("only an expired export's file is deleted", async ({
    admin,
    surveyId,
    runJobs,
    clock,
    dependencies,
    mediaDirectory,
  }) => {
    await runExport(admin, runJobs, surveyId);
    clock.advanceTime(7 * DAY_MS);
    const newerExport = await runExport(admin, runJobs, surveyId);

    await runCleanup(dependencies);

    expect(await listStoredFileNames(mediaDirectory)).toEqual([newerExport.id]);
  });
});

describe("cached tiles", () => {
  test.for(listBoundaryCases(30 * DAY_MS))(
    "$rowCount tile remains after $ageMs ms",
    async ({ ageMs, rowCount }, { admin, xyzLayer, clock, database, dependencies }) => {
      await requestTile(admin, xyzLayer.id).expect(200);
      clock.advanceTime(ageMs);

      await runCleanup(dependencies);

      expect(await database.$count(cachedTiles)).toBe(rowCount);
    },
  );

  test.for([{ layerId: "deleted" }, { layerId: "default" }, { revision: "replaced" }])(
    "a tile with %j is deleted, and the current one is kept",
    async (overrides, { admin, xyzLayer, database, dependencies }) => {
      await requestTile(admin, xyzLayer.id).expect(200);
      const [currentTile] = await database.select().from(cachedTiles);
      await database.insert(cachedTiles).values({ ...currentTile, ...overrides });

      await runCleanup(dependencies);

      expect(await database.select().from(cachedTiles)).toEqual([currentTile]);
    },
  );

  test("the oldest tile is deleted past TILE_CACHE_MEGABYTES", async ({
    admin,
    xyzLayer,
    clock,
    database,
    dependencies,
  }) => {
    await requestTile(admin, xyzLayer.id, "3/4/2").expect(200);
    clock.advanceTime(MINUTE_MS);
    await requestTile(admin, xyzLayer.id, "3/5/2").expect(200);
    await database
      .update(cachedTiles)
      .set({ sizeBytes: dependencies.config.TILE_CACHE_MEGABYTES * BYTES_PER_MEGABYTE });

    await runCleanup(dependencies);

    expect(await database.select().from(cachedTiles)).toMatchObject([{ x: 5 }]);
  });

  describe("of a default layer with a key", () => {
    const defaultLayerTest = test.extend({
      settings: ({ xyzSource }, provide) =>
        provide({ BASE_LAYER_URL: `${xyzSource.baseUrl}/{z}/{x}/{y}.png?key=operator-secret` }),
    });

    defaultLayerTest("are kept", async ({ admin, database, dependencies }) => {
      await requestTile(admin, "default").expect(200);

      await runCleanup(dependencies);

      expect(await database.$count(cachedTiles)).toBe(1);
    });
  });
});

describe("files and jobs of a killed process", () => {
  test("a staged file is deleted after a day", async ({ dependencies, mediaDirectory }) => {
    for (const [name, ageMs] of Object.entries({ recent: DAY_MS - MINUTE_MS, stale: DAY_MS + MINUTE_MS })) {
      const path = join(mediaDirectory, STAGING_DIRECTORY_NAME, name);
      await writeFile(path, "");
      await setAge(path, ageMs);
    }

    await runCleanup(dependencies);

    expect(await listStoredFileNames(mediaDirectory)).toEqual(["recent"]);
  });

  test.for([
    { name: "cairnfield-export-a", ageMinutes: 9, entryCount: 1 },
    { name: "cairnfield-export-a", ageMinutes: 11, entryCount: 0 },
    { name: "cairnfield-xlsform-a", ageMinutes: 11, entryCount: 0 },
    { name: "cairnfield-projection-a", ageMinutes: 11, entryCount: 0 },
    { name: "cairnfield-media", ageMinutes: 11, entryCount: 1 },
  ])(
    "$entryCount temporary directory $name remains after $ageMinutes minutes",
    async ({ name, ageMinutes, entryCount }, { dependencies, mediaDirectory }) => {
      const temporaryDirectory = join(mediaDirectory, "temporary");
      await mkdir(join(temporaryDirectory, name), { recursive: true });
      await setAge(join(temporaryDirectory, name), ageMinutes * MINUTE_MS);
      vi.stubEnv("TMPDIR", temporaryDirectory);
      onTestFinished(() => void vi.unstubAllEnvs());

      await runCleanup(dependencies);

      expect(await readdir(temporaryDirectory)).toHaveLength(entryCount);
    },
  );

  test.for(listBoundaryCases(30 * DAY_MS))(
    "$rowCount job that never ran remains $ageMs ms after it was due",
    async ({ ageMs, rowCount }, { clock, database, dependencies }) => {
      await enqueueJob(database, "unknown_task", {}, { runAt: clock.getCurrentTime(), maxAttempts: 1 });
      clock.advanceTime(ageMs);

      await runCleanup(dependencies);

      expect(await database.$count(QUEUED_JOBS)).toBe(rowCount);
    },
  );
});

function countFinishedRuns(logLines: string[]): number {
  return logLines.filter((line) => line.includes("cleanup finished")).length;
}

/** Makes the scheduler enqueue the cleanup when it starts, and at no later time in the test. */
async function recordMissedSchedule(database: Database): Promise<void> {
  // The scheduler reads Date.
  vi.setSystemTime(START_TIME);
  onTestFinished(() => void vi.useRealTimers());
  const lastRunAt = new Date(Date.parse(START_TIME) - 7 * DAY_MS);
  await database.execute(sql`delete from graphile_worker._private_known_crontabs`);
  await database.execute(sql`insert into graphile_worker._private_known_crontabs
    (identifier, known_since, last_execution) values (${CLEANUP_TASK}, ${lastRunAt}, ${lastRunAt})`);
}

/** Leaves the scheduled job as a process does that is killed while it runs the job. */
async function enqueueAbandonedJob(dependencies: ServiceDependencies, database: Database): Promise<void> {
  const [{ options }] = createCleanupJobGroup(createServices(dependencies)).parsedCronItems;
  await database.execute(sql`select graphile_worker.add_job(
    ${CLEANUP_TASK}, queue_name => ${options.queueName ?? null}, job_key => ${options.jobKey})`);
  for (const table of [sql`graphile_worker._private_jobs`, sql`graphile_worker._private_job_queues`]) {
    await database.execute(sql`update ${table} set locked_at = now(), locked_by = 'killed process'`);
  }
}

describe("a run", () => {
  test("has no failed step on a healthy server", async ({ dependencies, logLines }) => {
    await runCleanup(dependencies);

    expect(listFailedSteps(logLines)).toEqual([]);
  });

  test("logs a failed step and runs the later ones", async ({
    admin,
    surveyId,
    clock,
    database,
    dependencies,
    logLines,
  }) => {
    await createExport(admin, surveyId);
    clock.advanceTime(7 * DAY_MS);
    vi.spyOn(dependencies.storage, "deleteStaleStagedFiles").mockRejectedValue(new Error("EIO"));

    await runCleanup(dependencies);

    expect(listFailedSteps(logLines)).toEqual(["stagedFiles"]);
    expect(await database.$count(exportJobs)).toBe(0);
  });

  test("happens once when two processes start after a week of downtime", async ({
    database,
    dependencies,
    logLines,
  }) => {
    await recordMissedSchedule(database);

    const stopFunctions = [startJobRunners(dependencies), startJobRunners(dependencies)];
    await expect.poll(() => countFinishedRuns(logLines), WAIT_OPTIONS).toBeGreaterThan(0);
    await expect.poll(() => database.$count(QUEUED_JOBS), WAIT_OPTIONS).toBe(0);
    await Promise.all(stopFunctions.map((stopJobRunners) => stopJobRunners()));

    expect(countFinishedRuns(logLines)).toBe(1);
  });

  test("is skipped while another one is in progress", async ({ dependencies, logLines }) => {
    vi.spyOn(dependencies.storage, "deleteStaleStagedFiles").mockImplementationOnce(() =>
      runCleanup(dependencies),
    );

    await runCleanup(dependencies);

    expect(countFinishedRuns(logLines)).toBe(1);
  });

  test("happens on schedule although a killed process holds the previous job", async ({
    database,
    dependencies,
    logLines,
  }) => {
    await enqueueAbandonedJob(dependencies, database);
    await recordMissedSchedule(database);

    const stopJobRunners = startJobRunners(dependencies);
    await vi.waitUntil(() => countFinishedRuns(logLines), WAIT_OPTIONS).finally(stopJobRunners);

    expect(countFinishedRuns(logLines)).toBe(1);
  });
});

test.for(listBoundaryCases(MINUTE_MS))(
  "$rowCount feed cursor remains after $ageMs ms",
  async ({ ageMs, rowCount }, { clock, database, dependencies }) => {
    const expiresAt = new Date(Date.parse(START_TIME) + MINUTE_MS);
    await database.insert(feedOffsetCursors).values({ requestHash: "hash", cursor: "", expiresAt });
    clock.advanceTime(ageMs);

    await runCleanup(dependencies);

    expect(await database.$count(feedOffsetCursors)).toBe(rowCount);
  },
);
