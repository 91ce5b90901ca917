import { randomUUID } from "node:crypto";
import type { DataDependencies } from "../../data-services.ts";
import type { DownloadableFile } from "../../http/file-response.ts";
import { createNotFoundError, ProblemError } from "../../http/problem.ts";
import type { Services } from "../../services.ts";
import { DAY_MS } from "../../units.ts";
import { buildFilterCondition } from "../datasets/filter.ts";
import { WGS84_WKID } from "../projections/coordinate-system.ts";
import { assertSurveyExists } from "../surveys/access.ts";
import type { User } from "../users/schemas.ts";
import { getExportStorageKey } from "./export-file.ts";
import { enqueueExportRun } from "./export-queue.ts";
import { ExportRun } from "./export-run.ts";
import {
  claimExport,
  deleteExportRow,
  failInterruptedExports,
  findVisibleExport,
  insertExport,
  lockActiveExportCount,
  selectExpiredExportIds,
  selectPendingExportIds,
  selectRecentExports,
  type ExportJob,
} from "./queries.ts";
import type { Export, ExportKind, ExportRequest } from "./schemas.ts";
import { deleteAbandonedWorkDirectories } from "./work-directory.ts";

const EXPORT_LIFETIME_MS = 7 * DAY_MS;
const MAX_ACTIVE_EXPORT_COUNT = 10;

function describeExport({ request, ...job }: ExportJob): Export {
  const isReport = request.format === "report";
  return {
    id: job.id,
    surveyId: job.surveyId,
    format: request.format,
    templateId: isReport ? request.templateId : null,
    includesAttachments: !isReport && request.includesAttachments,
    status: job.status,
    failure: job.failure,
    responseCount: job.responseCount,
    processedCount: job.processedCount,
    notices: job.notices,
    fileName: job.fileName,
    sizeBytes: job.sizeBytes,
    createdByName: job.createdByName,
    createdAt: job.createdAt.toISOString(),
    expiresAt: job.expiresAt.toISOString(),
  };
}

export class ExportService {
  constructor(private readonly dependencies: DataDependencies) {}

  /** Checks the survey, the filter and the projection, then queues the export. */
  async createExport(user: User, surveyId: string, request: ExportRequest): Promise<Export> {
    const { database, clock, datasetService, projectionService } = this.dependencies;
    const dataset = await datasetService.getDataset(user.orgId, surveyId, request.language);
    buildFilterCondition(dataset, request.filter);
    if (request.format !== "report" && request.wkid !== WGS84_WKID) {
      await projectionService.getCoordinateSystem(request.wkid);
    }

    const id = randomUUID();
    const createdAt = clock.getCurrentTime();
    const expiresAt = new Date(createdAt.getTime() + EXPORT_LIFETIME_MS);
    await failInterruptedExports(database, user.orgId, createdAt);
    await database.transaction(async (transaction) => {
      if ((await lockActiveExportCount(transaction, user.orgId)) >= MAX_ACTIVE_EXPORT_COUNT) {
        throw new ProblemError(
          "too_many_exports",
          `the organization has MAX_ACTIVE_EXPORT_COUNT ${MAX_ACTIVE_EXPORT_COUNT} exports pending or running`,
        );
      }
      await insertExport(transaction, { id, surveyId, userId: user.id, request, createdAt, expiresAt });
      await enqueueExportRun(transaction, id);
    });
    return this.getExport(user.orgId, id);
  }

  /** Replaces a failed export with a new one that has the same request. */
  async retryExport(user: User, id: string): Promise<Export> {
    const { status, surveyId, request } = await this.getJob(user.orgId, id);
    if (status !== "failed") {
      throw new ProblemError("export_status_conflict", `export ${id} is ${status}, not failed`);
    }
    const replacement = await this.createExport(user, surveyId, request);
    await this.deleteJob(id);
    return replacement;
  }

  async listExports(orgId: string, surveyId: string, kind: ExportKind): Promise<Export[]> {
    const { database, clock } = this.dependencies;
    await assertSurveyExists(database, orgId, surveyId);
    const now = clock.getCurrentTime();
    await failInterruptedExports(database, orgId, now);
    return (await selectRecentExports(database, orgId, surveyId, kind, now)).map(describeExport);
  }

  async getExport(orgId: string, id: string): Promise<Export> {
    return describeExport(await this.getJob(orgId, id));
  }

  async getExportFile(orgId: string, id: string): Promise<DownloadableFile> {
    const { status, fileName, mime, sizeBytes, sha256 } = await this.getJob(orgId, id);
    if (fileName === null || mime === null || sizeBytes === null || sha256 === null) {
      throw new ProblemError("export_status_conflict", `export ${id} is ${status}, not completed`);
    }
    return {
      fileName,
      mime,
      sizeBytes,
      sha256,
      openContent: (range) => this.dependencies.storage.openFile(getExportStorageKey(id), range),
    };
  }

  /** A running export stops at its next heartbeat, on whichever server runs it. */
  async deleteExport(orgId: string, id: string): Promise<void> {
    await this.getJob(orgId, id);
    await this.deleteJob(id);
  }

  /** Does nothing unless the export is pending. `shutdownSignal` returns it to the queue. */
  async runExport(id: string, services: Services, shutdownSignal: AbortSignal): Promise<void> {
    const { database, clock } = this.dependencies;
    await deleteAbandonedWorkDirectories();
    const job = await claimExport(database, id, clock.getCurrentTime());
    if (job) await new ExportRun(this.dependencies, services, job).runJob(shutdownSignal);
  }

  /**
   * Gives each pending export another job, of which only the first to start does anything. The queue keeps a job
   * locked for 4 hours if its server is killed, or loses the database, before it claims the export.
   */
  async enqueuePendingExports(): Promise<void> {
    const { database } = this.dependencies;
    for (const id of await selectPendingExportIds(database)) await enqueueExportRun(database, id);
  }

  async deleteExpiredExports(): Promise<void> {
    const { database, clock } = this.dependencies;
    for (const id of await selectExpiredExportIds(database, clock.getCurrentTime())) await this.deleteJob(id);
  }

  private async getJob(orgId: string, id: string): Promise<ExportJob> {
    const { database, clock } = this.dependencies;
    const now = clock.getCurrentTime();
    await failInterruptedExports(database, orgId, now);
    const job = await findVisibleExport(database, orgId, id, now);
    if (!job) throw createNotFoundError("export", id);
    return job;
  }

  /** The row outlives a failure to delete its file, so that no file is left without a row. */
  private deleteJob(id: string): Promise<void> {
    const { database, storage } = this.dependencies;
    return database.transaction(async (transaction) => {
      await deleteExportRow(transaction, id);
      await storage.deleteFile(getExportStorageKey(id));
    });
  }
}
