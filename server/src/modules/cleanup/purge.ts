import type { DataDependencies } from "../../data-services.ts";
import { getResponseDirectory, getSurveyDirectory } from "../attachments/storage-keys.ts";
import {
  claimDeletedResponses,
  claimDeletedSurveys,
  deleteResponseRows,
  deleteSurveyRow,
  replaceWithTombstones,
  selectResponseBatch,
  type PurgedResponse,
} from "./purge-queries.ts";

/**
 * Permanently deletes what was deleted at or before `cutoff`, in three stages. A committed claim forbids a restore,
 * so nothing is restored without its files. The files go next. The rows go last, so they record any unfinished work.
 */
export class Purge {
  constructor(
    private readonly dependencies: DataDependencies,
    private readonly cutoff: Date,
    /** Once this returns true, the rest is left to a later run. */
    private readonly isStopped: () => boolean,
  ) {}

  async purgeResponses(): Promise<void> {
    const { database, logger } = this.dependencies;
    while (!this.isStopped()) {
      const batch = await claimDeletedResponses(database, this.cutoff);
      if (batch.length === 0) return;
      const responseIds = await this.deleteFiles(batch);
      await replaceWithTombstones(database, responseIds);
      logger.info({ responseCount: responseIds.length }, "deleted responses purged");
    }
  }

  async purgeSurveys(): Promise<void> {
    for (const surveyId of await claimDeletedSurveys(this.dependencies.database, this.cutoff)) {
      await this.purgeSurvey(surveyId);
    }
  }

  private async purgeSurvey(surveyId: string): Promise<void> {
    const { database, storage, logger } = this.dependencies;
    while (!this.isStopped()) {
      const batch = await selectResponseBatch(database, surveyId);
      if (batch.length === 0) {
        await storage.deleteDirectory(getSurveyDirectory(surveyId));
        if (await deleteSurveyRow(database, surveyId)) logger.info({ surveyId }, "deleted survey purged");
        return;
      }
      await deleteResponseRows(database, await this.deleteFiles(batch));
    }
  }

  /** Returns the ids of the responses that have no file left: all of `batch`, unless the purge is stopped. */
  private async deleteFiles(batch: PurgedResponse[]): Promise<string[]> {
    const responseIds: string[] = [];
    for (const { id, surveyId, declaresFiles } of batch) {
      if (this.isStopped()) break;
      if (declaresFiles) await this.dependencies.storage.deleteDirectory(getResponseDirectory(surveyId, id));
      responseIds.push(id);
    }
    return responseIds;
  }
}
