import type { DownloadedDataRepository } from "@/lib/db/repositories/downloaded-data-repository";
import type { FileStore } from "@/lib/device/file-store";
import type { AttachmentService } from "./attachment-service";
import type { ServiceEvents } from "./service-events";

interface StorageDependencies {
  downloadedDataRepository: DownloadedDataRepository;
  attachmentService: AttachmentService;
  files: FileStore;
  events: ServiceEvents;
}

export class StorageService {
  constructor(private readonly dependencies: StorageDependencies) {}

  /** Approximately how many bytes `clearDownloadedData` frees. */
  async measureDownloadedData(accountId: string): Promise<number> {
    const { downloadedDataRepository, files } = this.dependencies;
    const { databaseBytes, attachments } = await downloadedDataRepository.getDownloadedData(accountId);
    const storedFileNames = new Set(files.listFileNames());
    return attachments
      .filter(({ fileName }) => storedFileNames.has(fileName))
      .reduce((total, { sizeBytes }) => total + sizeBytes, databaseBytes);
  }

  /** Keeps unsent work, its files and its surveys. */
  async clearDownloadedData(accountId: string): Promise<void> {
    const { downloadedDataRepository, attachmentService, events } = this.dependencies;
    const { attachments } = await downloadedDataRepository.getDownloadedData(accountId);
    await downloadedDataRepository.deleteDownloadedData(accountId);
    await attachmentService.deleteUnusedFiles(attachments);
    events.emit("surveysChanged");
    events.emit("responsesChanged");
    // VACUUM needs free space of its own. Without it, SQLite reuses the freed pages.
    await downloadedDataRepository
      .vacuumDatabase()
      .catch((error: unknown) => console.warn("VACUUM failed", error));
  }
}
