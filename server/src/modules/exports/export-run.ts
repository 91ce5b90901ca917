import { setTimeout as sleep } from "node:timers/promises";
import type { DataDependencies } from "../../data-services.ts";
import type { Services } from "../../services.ts";
import { HOUR_MS } from "../../units.ts";
import type { Dataset } from "../datasets/dataset.ts";
import { countResponses } from "../datasets/queries.ts";
import { hasResponseMovedToNewerVersion } from "../datasets/version-queries.ts";
import { WGS84_WKID } from "../projections/coordinate-system.ts";
import { writeReports } from "../reports/report-export.ts";
import { getExportStorageKey, storeExportFile, type StoredExportFile } from "./export-file.ts";
import { runExportProcess } from "./export-process.ts";
import { enqueueExportRun } from "./export-queue.ts";
import { ExportSource, type ExportOutcome } from "./export-source.ts";
import type { ReportExportContext } from "./export-writer.ts";
import { classifyFailure } from "./failures.ts";
import { updateExport, type ExportJob, type ExportJobUpdate } from "./queries.ts";
import {
  createWorkDirectory,
  deleteDirectory,
  touchWorkDirectory,
  type WorkDirectory,
} from "./work-directory.ts";

const HEARTBEAT_INTERVAL_MS = 500;
// Below the 4 hours after which the queue gives a locked job to another server.
const EXPORT_TIMEOUT_MS = 3 * HOUR_MS;

/** Takes one claimed export to "completed" or "failed", or back to "pending" if it must start again. */
export class ExportRun {
  private readonly abortController = new AbortController();
  private processedCount = 0;
  private isTimedOut = false;

  constructor(
    private readonly dependencies: DataDependencies,
    private readonly services: Services,
    private readonly job: ExportJob,
  ) {}

  async runJob(shutdownSignal: AbortSignal): Promise<void> {
    const abortRun = (): void => this.abortController.abort();
    shutdownSignal.addEventListener("abort", abortRun);
    const timeout = setTimeout(() => {
      this.isTimedOut = true;
      abortRun();
    }, EXPORT_TIMEOUT_MS);
    try {
      const result = await this.produceFile();
      await (result ? this.recordCompletion(result) : this.requeueJob());
    } catch (error) {
      await (shutdownSignal.aborted ? this.requeueJob() : this.recordFailure(error));
    } finally {
      clearTimeout(timeout);
      shutdownSignal.removeEventListener("abort", abortRun);
    }
  }

  /** Undefined if the output can lack a response that was edited onto a version published meanwhile. */
  private async produceFile(): Promise<(ExportOutcome & StoredExportFile) | undefined> {
    const { database, storage, datasetService } = this.dependencies;
    const { id, orgId, surveyId, request } = this.job;
    const { signal } = this.abortController;
    const directory = await createWorkDirectory(id);
    const heartbeats = this.sendHeartbeats(directory);
    try {
      const dataset = await datasetService.getDataset(orgId, surveyId, request.language);
      await this.updateJob({ responseCount: await countResponses(database, dataset, request.filter) });
      const outcome = await this.writeOutput(dataset, directory);
      if (await hasResponseMovedToNewerVersion(database, dataset)) return undefined;
      await deleteDirectory(directory.scratchDirectory);
      return { ...outcome, ...(await storeExportFile(storage, this.job, dataset.title, directory, signal)) };
    } finally {
      this.abortController.abort();
      await heartbeats;
      await deleteDirectory(directory.path);
    }
  }

  private async writeOutput(dataset: Dataset, directory: WorkDirectory): Promise<ExportOutcome> {
    const { database, config } = this.dependencies;
    const { orgId, surveyId, request } = this.job;
    const { signal } = this.abortController;
    const onProgress = (processedCount: number): void => {
      signal.throwIfAborted();
      this.processedCount = processedCount;
    };
    if (request.format !== "report") {
      const task = { databaseUrl: config.DATABASE_URL, orgId, surveyId, request, directory };
      return runExportProcess(task, signal, (processedCount) => (this.processedCount = processedCount));
    }
    const { filter } = request;
    const source = new ExportSource(database, dataset, filter, onProgress);
    const context: ReportExportContext = {
      ...source.createContext(directory, { choiceFormat: "labels", wkid: WGS84_WKID }),
      filter,
      onProgress,
      services: this.services,
    };
    await writeReports(context, request);
    return { ...source.getOutcome(), processedCount: this.processedCount };
  }

  /** Stores the progress until the run ends, and aborts it once the export is deleted or marked as failed. */
  private async sendHeartbeats(directory: WorkDirectory): Promise<void> {
    const { clock, logger } = this.dependencies;
    const { signal } = this.abortController;
    while (await sleep(HEARTBEAT_INTERVAL_MS, true, { signal }).catch(() => false)) {
      try {
        const heartbeat = { heartbeatAt: clock.getCurrentTime(), processedCount: this.processedCount };
        if (!(await this.updateJob(heartbeat))) this.abortController.abort();
        await touchWorkDirectory(directory);
      } catch (error) {
        logger.warn({ error, exportId: this.job.id }, "export heartbeat failed");
      }
    }
  }

  private async recordCompletion(result: ExportOutcome & StoredExportFile): Promise<void> {
    const isStored = await this.updateJob({
      ...result,
      status: "completed",
      responseCount: result.processedCount,
    });
    if (!isStored) await this.dependencies.storage.deleteFile(getExportStorageKey(this.job.id));
  }

  private async recordFailure(error: unknown): Promise<void> {
    const failure = this.isTimedOut ? "timed_out" : classifyFailure(error);
    if (await this.updateJob({ status: "failed", failure })) {
      this.dependencies.logger.error({ error, exportId: this.job.id, failure }, "export failed");
    }
  }

  private requeueJob(): Promise<void> {
    const { id } = this.job;
    return this.dependencies.database.transaction(async (transaction) => {
      if (await updateExport(transaction, id, "running", { status: "pending", processedCount: 0 })) {
        await enqueueExportRun(transaction, id);
      }
    });
  }

  private updateJob(update: ExportJobUpdate): Promise<boolean> {
    return updateExport(this.dependencies.database, this.job.id, "running", update);
  }
}
