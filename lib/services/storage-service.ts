import type { DownloadedDataRepository } from "@/lib/db/repositories/downloaded-data-repository";
import type { SurveyRepository } from "@/lib/db/repositories/survey-repository";
import type { FileStore } from "@/lib/device/file-store";
import type { AttachmentService } from "./attachment-service";
import type { MapStorageService } from "./map-storage-service";
import type { ServiceEvents } from "./service-events";

interface StorageDependencies {
  downloadedDataRepository: DownloadedDataRepository;
  surveyRepository: SurveyRepository;
  attachmentService: AttachmentService;
  mapStorageService: MapStorageService;
  files: FileStore;
  events: ServiceEvents;
}

export class StorageService {
  constructor(private readonly dependencies: StorageDependencies) {}

  /** Approximately how many bytes `clearDownloadedData` frees. */
  async measureDownloadedData(signedInAccountId: string): Promise<number> {
    const { downloadedDataRepository, mapStorageService, files } = this.dependencies;
    const storedFileNames = new Set(files.listFileNames());
    let totalBytes = 0;
    for (const accountId of await this.listAccountIds(signedInAccountId)) {
      const { databaseBytes, attachments } = await downloadedDataRepository.getDownloadedData(accountId);
      totalBytes += attachments
        .filter(({ fileName }) => storedFileNames.has(fileName))
        .reduce((total, { sizeBytes }) => total + sizeBytes, databaseBytes);
      const retainedSurveyIds = await downloadedDataRepository.listRetainedSurveyIds(accountId);
      totalBytes += await mapStorageService.measureMapData(accountId, retainedSurveyIds);
    }
    return totalBytes;
  }

  /** Clears the account's data and the public surveys. Keeps unsent work, its files, its surveys and their offline areas. */
  async clearDownloadedData(signedInAccountId: string): Promise<void> {
    const { downloadedDataRepository, attachmentService, mapStorageService, events } = this.dependencies;
    for (const accountId of await this.listAccountIds(signedInAccountId)) {
      const { attachments } = await downloadedDataRepository.getDownloadedData(accountId);
      await downloadedDataRepository.deleteDownloadedData(accountId);
      await attachmentService.deleteUnusedFiles(attachments);
      await mapStorageService.clearMapData(accountId);
    }
    events.emit("surveysChanged");
    events.emit("responsesChanged");
    // VACUUM needs free space of its own. Without it, SQLite reuses the freed pages.
    await downloadedDataRepository
      .vacuumDatabase()
      .catch((error: unknown) => console.warn("VACUUM failed", error));
  }

  private async listAccountIds(signedInAccountId: string): Promise<Set<string>> {
    const publicSurveys = await this.dependencies.surveyRepository.listPublicSurveys();
    return new Set([signedInAccountId, ...publicSurveys.map(({ accountId }) => accountId)]);
  }
}
