import { and, desc, eq, getTableColumns, gt, inArray, lt, lte, not, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { users } from "../../db/schema/accounts.ts";
import { exportJobs } from "../../db/schema/exports.ts";
import { IS_SURVEY_UNDELETED, surveys } from "../../db/schema/surveys.ts";
import { lockOrganization } from "../organizations/queries.ts";
import type { ExportKind, ExportStatus } from "./schemas.ts";

const MAX_LISTED_EXPORT_COUNT = 20;
const MAX_HEARTBEAT_AGE_MS = 60_000;

export type ExportJob = typeof exportJobs.$inferSelect & { orgId: string; createdByName: string };
export type ExportJobUpdate = Partial<typeof exportJobs.$inferInsert>;

function selectExports(database: Database, condition: SQL | undefined): Promise<ExportJob[]> {
  return database
    .select({ ...getTableColumns(exportJobs), orgId: surveys.orgId, createdByName: users.displayName })
    .from(exportJobs)
    .innerJoin(surveys, eq(surveys.id, exportJobs.surveyId))
    .innerJoin(users, eq(users.id, exportJobs.userId))
    .where(condition)
    .orderBy(desc(exportJobs.createdAt), desc(exportJobs.id))
    .limit(MAX_LISTED_EXPORT_COUNT);
}

function isVisible(orgId: string, now: Date): SQL | undefined {
  return and(eq(surveys.orgId, orgId), IS_SURVEY_UNDELETED, gt(exportJobs.expiresAt, now));
}

function belongsToOrganization(database: Database, orgId: string): SQL {
  const surveyIds = database.select({ id: surveys.id }).from(surveys).where(eq(surveys.orgId, orgId));
  return inArray(exportJobs.surveyId, surveyIds);
}

export async function findVisibleExport(
  database: Database,
  orgId: string,
  id: string,
  now: Date,
): Promise<ExportJob | undefined> {
  const [job] = await selectExports(database, and(isVisible(orgId, now), eq(exportJobs.id, id)));
  return job;
}

/** Newest first. */
export function selectRecentExports(
  database: Database,
  orgId: string,
  surveyId: string,
  kind: ExportKind,
  now: Date,
): Promise<ExportJob[]> {
  const isReport = sql`(${exportJobs.request} ->> 'format' = 'report')`;
  return selectExports(
    database,
    and(
      isVisible(orgId, now),
      eq(exportJobs.surveyId, surveyId),
      kind === "report" ? isReport : not(isReport),
    ),
  );
}

/** Counts the pending and running exports, and blocks other callers for the organization until the commit. */
export async function lockActiveExportCount(transaction: Database, orgId: string): Promise<number> {
  await lockOrganization(transaction, orgId);
  // A deleted survey's exports still occupy the queue.
  return transaction.$count(
    exportJobs,
    and(belongsToOrganization(transaction, orgId), inArray(exportJobs.status, ["pending", "running"])),
  );
}

export async function insertExport(database: Database, job: typeof exportJobs.$inferInsert): Promise<void> {
  await database.insert(exportJobs).values(job);
}

/** Returns false, and changes nothing, if the export is deleted or no longer has `expectedStatus`. */
export async function updateExport(
  database: Database,
  id: string,
  expectedStatus: ExportStatus,
  update: ExportJobUpdate,
): Promise<boolean> {
  const { rowCount } = await database
    .update(exportJobs)
    .set(update)
    .where(and(eq(exportJobs.id, id), eq(exportJobs.status, expectedStatus)));
  return rowCount === 1;
}

/** Marks a pending export as running. Returns undefined if it is not pending. */
export async function claimExport(database: Database, id: string, now: Date): Promise<ExportJob | undefined> {
  const isClaimed = await updateExport(database, id, "pending", { status: "running", heartbeatAt: now });
  return isClaimed ? (await selectExports(database, eq(exportJobs.id, id)))[0] : undefined;
}

/** Fails the organization's running exports whose server has stopped sending heartbeats. */
export async function failInterruptedExports(database: Database, orgId: string, now: Date): Promise<void> {
  await database
    .update(exportJobs)
    .set({ status: "failed", failure: "interrupted" })
    .where(
      and(
        belongsToOrganization(database, orgId),
        eq(exportJobs.status, "running"),
        lt(exportJobs.heartbeatAt, new Date(now.getTime() - MAX_HEARTBEAT_AGE_MS)),
      ),
    );
}

export async function selectExpiredExportIds(database: Database, now: Date): Promise<string[]> {
  const rows = await database
    .select({ id: exportJobs.id })
    .from(exportJobs)
    .where(lte(exportJobs.expiresAt, now));
  return rows.map(({ id }) => id);
}

export async function selectPendingExportIds(database: Database): Promise<string[]> {
  const rows = await database
    .select({ id: exportJobs.id })
    .from(exportJobs)
    .where(eq(exportJobs.status, "pending"))
    .orderBy(exportJobs.createdAt);
  return rows.map(({ id }) => id);
}

export async function deleteExportRow(database: Database, id: string): Promise<void> {
  await database.delete(exportJobs).where(eq(exportJobs.id, id));
}
