import { MAX_ATTACHMENT_BYTES, type AttachmentKind } from "@cairnfield/form-engine";
import { getAttachmentRequest } from "@/lib/api/attachments";
import { RequestError } from "@/lib/api/request-failure";
import type { ResponseSubmission } from "@/lib/api/responses";
import type { Attachment, AttachmentRepository } from "@/lib/db/repositories/attachment-repository";
import type { Clock } from "@/lib/device/clock";
import type { DownloadFile } from "@/lib/device/file-downloader";
import type { CapturedFile, FileStore } from "@/lib/device/file-store";
import type { AuthService } from "./auth-service";

// The iOS audio player chooses its decoder by the extension.
const EXTENSIONS_BY_MIME: Record<string, string> = {
  "image/jpeg": ".jpg",
  "image/png": ".png",
  "audio/mp4": ".m4a",
};

interface AttachmentDependencies {
  authService: AuthService;
  attachmentRepository: AttachmentRepository;
  files: FileStore;
  downloadFile: DownloadFile;
  clock: Clock;
  createUuid: () => string;
}

export interface RemoteFile {
  accountId: string;
  remoteId: string;
  attachment: Attachment;
}

export class AttachmentTooLargeError extends Error {
  constructor(sizeBytes: number) {
    super(`attachment sizeBytes ${sizeBytes} exceeds MAX_ATTACHMENT_BYTES ${MAX_ATTACHMENT_BYTES}`);
  }
}

/** A file is written before the row that names it and deleted after that row, so no row lacks its file. */
export class AttachmentService {
  private readonly downloadsByFileName = new Map<string, Promise<void>>();

  constructor(private readonly dependencies: AttachmentDependencies) {}

  /** Moves a captured file to permanent storage. Saving the response then stores the returned record. */
  async importAttachment(kind: AttachmentKind, { uri, mime, durationMs }: CapturedFile): Promise<Attachment> {
    const { files, clock, createUuid } = this.dependencies;
    const id = createUuid();
    const fileName = this.createFileName(mime);
    const { sizeBytes, sha256 } = await files.importFile(uri, fileName);
    if (sizeBytes === 0 || sizeBytes > MAX_ATTACHMENT_BYTES) {
      await files.deleteFile(fileName);
      throw sizeBytes === 0
        ? new Error(`captured file ${uri} is empty`)
        : new AttachmentTooLargeError(sizeBytes);
    }
    const createdAt = clock.getCurrentTime().toISOString();
    return {
      id,
      kind,
      fileName,
      mime,
      sizeBytes,
      sha256,
      durationMs: durationMs ?? null,
      isRemote: false,
      createdAt,
    };
  }

  /** The record of a file that the server holds and `downloadAttachment` can fetch. */
  describeRemoteFile(
    { id, kind, mime, sizeBytes, sha256 }: ResponseSubmission["attachments"][number],
    createdAt: string,
  ): Attachment {
    return {
      id,
      kind,
      fileName: this.createFileName(mime),
      mime,
      sizeBytes,
      sha256,
      durationMs: null,
      isRemote: true,
      createdAt,
    };
  }

  /** Resolves to the URI of the stored file. Uses the file or the download that already exists. */
  async downloadAttachment(remoteFile: RemoteFile): Promise<string | undefined> {
    const { files } = this.dependencies;
    const { fileName } = remoteFile.attachment;
    if (!this.downloadsByFileName.has(fileName) && files.findFileUri(fileName) === undefined) {
      const download = this.fetchVerifiedFile(remoteFile).finally(() =>
        this.downloadsByFileName.delete(fileName),
      );
      this.downloadsByFileName.set(fileName, download);
    }
    await this.downloadsByFileName.get(fileName);
    return files.findFileUri(fileName);
  }

  async downloadAllAttachments(source: Omit<RemoteFile, "attachment">, responseId: string): Promise<void> {
    for (const attachment of await this.dependencies.attachmentRepository.listAttachments(responseId)) {
      await this.downloadAttachment({ ...source, attachment });
    }
  }

  /** Deletes those of the files that no stored response names. A failure is left to `deleteOrphanedFiles`. */
  async deleteUnusedFiles(attachments: Pick<Attachment, "fileName">[]): Promise<void> {
    if (attachments.length === 0) return;
    await this.deleteFilesWithoutRows(attachments.map(({ fileName }) => fileName)).catch((error: unknown) =>
      console.warn("deleting unused attachment files failed", error),
    );
  }

  /** Deletes the files that an interrupted write left behind. Call it only while no form is open. */
  async deleteOrphanedFiles(): Promise<void> {
    await this.deleteFilesWithoutRows(this.dependencies.files.listFileNames());
  }

  private async fetchVerifiedFile({ accountId, remoteId, attachment }: RemoteFile): Promise<void> {
    const { authService, files, downloadFile } = this.dependencies;
    const temporaryUri = await authService.callAsAccount(accountId, (_client, connection) =>
      downloadFile(getAttachmentRequest(connection, remoteId, attachment.id)).catch((error: unknown) => {
        // The device's downloader reports no status that could be told from a lost connection.
        console.info(`download of attachment ${attachment.id} failed`, error);
        throw new RequestError({ kind: "network" });
      }),
    );
    const { sha256 } = await files.importFile(temporaryUri, attachment.fileName);
    if (sha256 === attachment.sha256) return;
    // A captive portal answers 200 with its own page.
    await files.deleteFile(attachment.fileName);
    throw new RequestError({ kind: "unexpected_reply" });
  }

  private createFileName(mime: string): string {
    return this.dependencies.createUuid() + (EXTENSIONS_BY_MIME[mime] ?? "");
  }

  private async deleteFilesWithoutRows(fileNames: string[]): Promise<void> {
    const { attachmentRepository, files } = this.dependencies;
    for (const fileName of await attachmentRepository.filterUnusedFileNames(fileNames)) {
      await files.deleteFile(fileName);
    }
  }
}
