import type { DataDependencies } from "../../data-services.ts";
import { runUnlessLocked } from "../../db/advisory-lock.ts";
import { deleteStaleJobs } from "../../jobs/queue.ts";
import { BYTES_PER_MEGABYTE, DAY_MS, MINUTE_MS } from "../../units.ts";
import { TOKEN_IDLE_TIMEOUT_MS } from "../auth/service.ts";
import type { ExportService } from "../exports/service.ts";
import { deleteAbandonedWorkDirectories } from "../exports/work-directory.ts";
import { deleteExpiredOffsetCursors } from "../feeds/offset-cursor-cache.ts";
import { deleteExpiredLogins } from "../sso/queries.ts";
import { getRestoreCutoff } from "../surveys/queries.ts";
import { deleteOldestTiles } from "../tiles/queries.ts";
import { deleteFinishedDeliveries } from "../webhooks/log-queries.ts";
import { deleteObsoleteTiles } from "./obsolete-tiles.ts";
import { Purge } from "./purge.ts";
import {
  clearExpiredWebhookSecrets,
  deleteExpiredPasswordLinks,
  deleteExpiredRateLimits,
  deleteIdleTokens,
  deleteTilesFetchedBefore,
} from "./queries.ts";

const LOCK_NAME = "cairnfield.cleanup";
const WEBHOOK_LOG_RETENTION_MS = 30 * DAY_MS;
// Far above a tile's lifetime, because an expired tile is served while its source is down.
const TILE_RETENTION_MS = 30 * DAY_MS;
const STALE_JOB_RETENTION_MS = 30 * DAY_MS;
// Below the schedule's interval, so that a long purge never delays the other steps.
const PURGE_TIMEOUT_MS = 50 * MINUTE_MS;

type CleanupStep = () => Promise<void>;

/** Every step is idempotent, so the next run finishes what a failed, stopped or killed one left. */
export class CleanupService {
  constructor(
    private readonly dependencies: DataDependencies,
    private readonly exportService: ExportService,
  ) {}

  /** Does nothing while another process is running it. */
  runCleanup(shutdownSignal: AbortSignal): Promise<void> {
    return runUnlessLocked(this.dependencies.pool, LOCK_NAME, () => this.runSteps(shutdownSignal));
  }

  /** Logs a step that fails and continues with the next one. */
  private async runSteps(shutdownSignal: AbortSignal): Promise<void> {
    const { clock, logger } = this.dependencies;
    const now = clock.getCurrentTime();
    const isPurgeStopped = (): boolean =>
      shutdownSignal.aborted || clock.getCurrentTime().getTime() - now.getTime() >= PURGE_TIMEOUT_MS;
    const purge = new Purge(this.dependencies, getRestoreCutoff(now), isPurgeStopped);

    for (const [stepName, runStep] of Object.entries(this.buildSteps(now, purge))) {
      if (shutdownSignal.aborted) return;
      try {
        await runStep();
      } catch (error) {
        logger.error({ error, stepName }, "cleanup step failed");
      }
    }
    logger.info("cleanup finished");
  }

  /** By name, in the order in which they run. */
  private buildSteps(now: Date, purge: Purge): Record<string, CleanupStep> {
    const { database, storage, config } = this.dependencies;
    const getCutoff = (ageMs: number): Date => new Date(now.getTime() - ageMs);
    return {
      tokens: () => deleteIdleTokens(database, getCutoff(TOKEN_IDLE_TIMEOUT_MS)),
      passwordLinks: () => deleteExpiredPasswordLinks(database, now),
      ssoLogins: () => deleteExpiredLogins(database, now),
      rateLimits: () => deleteExpiredRateLimits(database, now),
      feedCursors: () => deleteExpiredOffsetCursors(database, now),
      webhookSecrets: () => clearExpiredWebhookSecrets(database, now),
      webhookLog: () => deleteFinishedDeliveries(database, getCutoff(WEBHOOK_LOG_RETENTION_MS)),
      staleJobs: () => deleteStaleJobs(database, getCutoff(STALE_JOB_RETENTION_MS)),
      oldTiles: () => deleteTilesFetchedBefore(database, getCutoff(TILE_RETENTION_MS)),
      obsoleteTiles: () => deleteObsoleteTiles(database, config),
      excessTiles: () => deleteOldestTiles(database, config.TILE_CACHE_MEGABYTES * BYTES_PER_MEGABYTE),
      stagedFiles: () => storage.deleteStaleStagedFiles(),
      workDirectories: () => deleteAbandonedWorkDirectories(),
      exports: () => this.exportService.deleteExpiredExports(),
      responses: () => purge.purgeResponses(),
      surveys: () => purge.purgeSurveys(),
    };
  }
}
