import { execFileSync } from "node:child_process";
import { mkdir, readdir, rm, utimes } from "node:fs/promises";
import { join } from "node:path";
import { expect, vi } from "vitest";
import { ProblemError } from "../src/http/problem.ts";
import { enqueueJob } from "../src/jobs/queue.ts";
import { classifyFailure } from "../src/modules/exports/failures.ts";
import { createServices } from "../src/services.ts";
import {
  declareFiles,
  listStoredFileNames,
  PHOTO,
  test as baseTest,
  uploadFile,
} from "./support/attachments.ts";
import { countBlockedQueries } from "./support/databases.ts";
import { createExport, finishExport, getExport, runExport } from "./support/exports.ts";
import { MINUTE_MS } from "./support/fake-clock.ts";
import { createResponse } from "./support/requests.ts";

const WAIT_OPTIONS = { timeout: 50_000, interval: 100 };
const QUERY_CANCELED_SQLSTATE = "57014";

interface BlockedExport {
  id: string;
  childPid: number;
  shutdownController: AbortController;
  /** Resolves when the server has finished with the export. */
  completion: Promise<void>;
  releaseLock(): Promise<void>;
}

function findExportProcessId(): number {
  const options = ["-P", String(process.pid), "-f", "export-worker"];
  return Number(execFileSync("pgrep", options, { encoding: "utf8" }));
}

async function listWorkDirectories(temporaryDirectory: string): Promise<string[]> {
  return (await readdir(temporaryDirectory)).filter((name) => name.startsWith("cairnfield-export-"));
}

const test = baseTest.extend<{ temporaryDirectory: string; blockedExport: BlockedExport }>({
  temporaryDirectory: async ({ mediaDirectory }, provide) => {
    const directory = `${mediaDirectory}-temporary`;
    await mkdir(directory);
    vi.stubEnv("TMPDIR", directory);
    await provide(directory);
    vi.unstubAllEnvs();
    await rm(directory, { recursive: true });
  },
  // Only the export's own process reads attachment_files, so a lock on it holds that process mid-export.
  blockedExport: async (
    { admin, photoResponse: _response, surveyId, pool, dependencies, temporaryDirectory: _directory },
    provide,
  ) => {
    const connection = await pool.connect();
    await connection.query("begin; lock table attachment_files");
    const id = await createExport(admin, surveyId);
    const services = createServices(dependencies);
    const shutdownController = new AbortController();
    const completion = services.exportService.runExport(id, services, shutdownController.signal);
    await vi.waitUntil(() => countBlockedQueries(pool), WAIT_OPTIONS);
    const releaseLock = async (): Promise<void> => void (await connection.query("rollback"));
    await provide({ id, childPid: findExportProcessId(), shutdownController, completion, releaseLock });
    await releaseLock();
    connection.release();
    await completion;
  },
});

test("a running export reports its response count", async ({ admin, blockedExport }) => {
  expect(await getExport(admin, blockedExport.id)).toMatchObject({
    status: "running",
    responseCount: 1,
    processedCount: 0,
  });
});

test("an export whose process is killed fails and leaves no files", async ({
  admin,
  blockedExport,
  temporaryDirectory,
}) => {
  process.kill(blockedExport.childPid, "SIGKILL");
  await blockedExport.completion;

  expect(await getExport(admin, blockedExport.id)).toMatchObject({
    status: "failed",
    failure: "interrupted",
  });
  expect(await listWorkDirectories(temporaryDirectory)).toEqual([]);
});

test("cancelling a running export ends its process and leaves no files", async ({
  admin,
  blockedExport,
  temporaryDirectory,
  mediaDirectory,
}) => {
  await admin.delete(`/exports/${blockedExport.id}`).expect(204);
  await blockedExport.completion;

  expect(() => process.kill(blockedExport.childPid, 0)).toThrow("ESRCH");
  expect(await listWorkDirectories(temporaryDirectory)).toEqual([]);
  expect(await listStoredFileNames(mediaDirectory)).toEqual([]);
});

test("the log has the cause of a failure in the export's process", async ({
  blockedExport,
  pool,
  logLines,
}) => {
  await pool.query(
    "select pg_cancel_backend(pid) from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );

  await blockedExport.completion;

  expect(logLines.join()).toContain(`"code":"${QUERY_CANCELED_SQLSTATE}"`);
});

test("a server that stops returns its export to the queue", async ({ admin, runJobs, blockedExport }) => {
  blockedExport.shutdownController.abort();
  await blockedExport.completion;
  await blockedExport.releaseLock();

  expect((await getExport(admin, blockedExport.id)).status).toBe("pending");
  expect((await finishExport(admin, runJobs, blockedExport.id)).responseCount).toBe(1);
});

test("an export starts again if a response moves to a version that was published meanwhile", async ({
  admin,
  runJobs,
  surveyId,
  pool,
  blockedExport,
}) => {
  await admin.post(`/surveys/${surveyId}/versions`).expect(201);
  // An edit through the API would wait for the lock too.
  const columns = "revision_id, survey_version, answers, submitted_at, revised_at";
  await pool.query(`insert into response_revisions (response_id, ${columns}) select id, ${columns} from responses;
    update responses set survey_version = 2, revision_id = gen_random_uuid()`);

  await blockedExport.releaseLock();
  await blockedExport.completion;

  expect((await finishExport(admin, runJobs, blockedExport.id)).responseCount).toBe(1);
});

test("an export whose process loses its database connection is interrupted", async ({
  admin,
  blockedExport,
  pool,
}) => {
  await pool.query(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );

  await blockedExport.completion;

  expect((await getExport(admin, blockedExport.id)).failure).toBe("interrupted");
});

test("an export runs although a killed server holds its job", async ({
  admin,
  runJobs,
  surveyId,
  pool,
  database,
}) => {
  const id = await createExport(admin, surveyId);
  await pool.query("update graphile_worker._private_jobs set locked_at = now(), locked_by = 'killed server'");
  await enqueueJob(database, "enqueue_pending_exports", {}, { maxAttempts: 1 });

  await runJobs();

  expect((await getExport(admin, id)).status).toBe("completed");
});

test("an export fails if storage has lost an attachment", async ({
  admin,
  runJobs,
  surveyId,
  dependencies,
  mediaDirectory,
}) => {
  const { id: responseId } = await createResponse(admin, surveyId, declareFiles(PHOTO));
  const { body: receipt } = await uploadFile(admin, responseId, PHOTO).expect(201);
  await dependencies.storage.deleteFile(receipt.remoteKey);
  const id = await createExport(admin, surveyId, { includesAttachments: true });

  await runJobs();

  expect(await getExport(admin, id)).toMatchObject({ status: "failed", failure: "internal_error" });
  expect(await listStoredFileNames(mediaDirectory)).toEqual([]);
});

test("an export deletes its own and a killed server's temporary files, but not another export's", async ({
  admin,
  runJobs,
  surveyId,
  temporaryDirectory,
}) => {
  const abandonedPath = join(temporaryDirectory, "cairnfield-export-abandoned");
  await Promise.all([mkdir(abandonedPath), mkdir(join(temporaryDirectory, "cairnfield-export-active"))]);
  const lastUseTime = new Date(Date.now() - 11 * MINUTE_MS);
  await utimes(abandonedPath, lastUseTime, lastUseTime);

  await runExport(admin, runJobs, surveyId);

  expect(await listWorkDirectories(temporaryDirectory)).toEqual(["cairnfield-export-active"]);
});

test("a full media store is the failure disk_full", () => {
  const cause = Object.assign(new Error("write failed"), { code: "ENOSPC" });

  expect(classifyFailure(new ProblemError("storage_unavailable", "", { cause }))).toBe("disk_full");
});

test.for([
  { code: "SIGABRT", failure: "out_of_memory" },
  { code: "ENOSPC", failure: "disk_full" },
  { code: undefined, failure: "internal_error" },
])("an error with the code $code is the failure $failure", ({ code, failure }) => {
  expect(classifyFailure(Object.assign(new Error("export failed"), { code }))).toBe(failure);
});
