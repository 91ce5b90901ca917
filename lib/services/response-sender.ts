import { postAttachment, type AttachmentReceipt } from "@/lib/api/attachments";
import { RequestError } from "@/lib/api/request-failure";
import { sendSubmission } from "@/lib/api/responses";
import type { AttachmentRepository, StoredAttachment } from "@/lib/db/repositories/attachment-repository";
import type { Receipt, ReceiptRepository } from "@/lib/db/repositories/receipt-repository";
import type { QueuedResponse } from "@/lib/db/repositories/response-queue-repository";
import type { Clock } from "@/lib/device/clock";
import type { FileStore } from "@/lib/device/file-store";
import type { AttachmentService } from "./attachment-service";
import type { AuthService } from "./auth-service";
import type { ServiceEvents } from "./service-events";

interface SenderDependencies {
  authService: AuthService;
  attachmentService: AttachmentService;
  receiptRepository: ReceiptRepository;
  attachmentRepository: AttachmentRepository;
  files: FileStore;
  clock: Clock;
  events: ServiceEvents;
}

/** The server may also lack files that only another device can supply. */
function filterOwnIds(missingAttachmentIds: string[], ownAttachments: StoredAttachment[]): string[] {
  return missingAttachmentIds.filter((missingId) => ownAttachments.some(({ id }) => id === missingId));
}

/** Sends a response in two stages, answers and then files, and stores each acknowledgement at once. */
export class ResponseSender {
  constructor(private readonly dependencies: SenderDependencies) {}

  /** Ends with the response sent, or back in `outbox`, or rejects. `canContinue` is asked after each file. */
  async sendNextStage(response: QueuedResponse, canContinue: () => boolean): Promise<void> {
    const attachments = await this.listOwnAttachments(response);
    const hasRequestedFiles = attachments.some(({ uploadStatus }) => uploadStatus === "requested");
    if (!hasRequestedFiles) return this.sendAnswers(response, attachments);
    try {
      await this.uploadRequestedFiles(response, attachments, canContinue);
    } finally {
      this.dependencies.events.emit("uploadProgressed", { responseId: response.id, sentBytes: undefined });
    }
  }

  private async listOwnAttachments({
    id,
    remoteId,
    submission,
  }: QueuedResponse): Promise<StoredAttachment[]> {
    const { attachmentRepository, files } = this.dependencies;
    if (submission.attachments.length === 0) return [];
    const attachments = await attachmentRepository.listAttachments(id);
    if (remoteId === null) return attachments;
    return attachments.filter(
      ({ isRemote, fileName }) => !isRemote || files.findFileUri(fileName) !== undefined,
    );
  }

  private async sendAnswers(response: QueuedResponse, attachments: StoredAttachment[]): Promise<void> {
    const { missingAttachmentIds } = await this.dependencies.authService.callAsAccount(
      response.accountId,
      (client, connection) => sendSubmission(client, connection, response),
    );
    await this.recordReceipt(
      response,
      { missingAttachmentIds: filterOwnIds(missingAttachmentIds, attachments) },
      "outbox",
    );
  }

  private async uploadRequestedFiles(
    response: QueuedResponse,
    attachments: StoredAttachment[],
    canContinue: () => boolean,
  ): Promise<void> {
    const requestedAttachments = attachments.filter(({ uploadStatus }) => uploadStatus === "requested");
    let uploadedBytes = attachments
      .filter(({ uploadStatus }) => uploadStatus === "uploaded")
      .reduce((total, { sizeBytes }) => total + sizeBytes, 0);

    for (const attachment of requestedAttachments) {
      const { missingAttachmentIds, ...uploadedFile } = await this.uploadFile(
        response,
        attachment,
        uploadedBytes,
      );
      const receipt = { missingAttachmentIds: filterOwnIds(missingAttachmentIds, attachments), uploadedFile };
      const isLastUpload = attachment === requestedAttachments.at(-1) || !canContinue();
      await this.recordReceipt(response, receipt, isLastUpload ? "outbox" : "sending");
      if (isLastUpload || receipt.missingAttachmentIds.length === 0) return;
      uploadedBytes += attachment.sizeBytes;
    }
  }

  private uploadFile(
    { id: responseId, accountId, submission }: QueuedResponse,
    { id: attachmentId, fileName, mime, sizeBytes }: StoredAttachment,
    uploadedBytes: number,
  ): Promise<AttachmentReceipt> {
    const { authService, files, events } = this.dependencies;
    const fileUri = files.findFileUri(fileName);
    if (fileUri === undefined) {
      const declarations = submission.attachments.filter(({ id }) => id === attachmentId);
      throw new RequestError({
        kind: "missing_file",
        questionNames: declarations.map(({ questionName }) => questionName),
      });
    }
    // `bodyBytes` includes the multipart framing.
    const onProgress = (bodyBytes: number): void =>
      events.emit("uploadProgressed", {
        responseId,
        sentBytes: uploadedBytes + Math.min(bodyBytes, sizeBytes),
      });
    // An edit of a sent response has a local id that the server does not know.
    return authService.callAsAccount(accountId, (client, connection) =>
      postAttachment(client, connection, {
        responseId: submission.id,
        attachmentId,
        fileUri,
        mime,
        onProgress,
      }),
    );
  }

  private async recordReceipt(
    response: QueuedResponse,
    receipt: Receipt,
    statusIfIncomplete: "outbox" | "sending",
  ): Promise<void> {
    const { receiptRepository, attachmentService, clock, events } = this.dependencies;
    if (receipt.missingAttachmentIds.length === 0) {
      const removedAttachments = await receiptRepository.recordFinalReceipt(
        response,
        receipt,
        clock.getCurrentTime(),
      );
      await attachmentService.deleteUnusedFiles(removedAttachments);
    } else {
      await receiptRepository.recordPartialReceipt(response, receipt, statusIfIncomplete);
    }
    events.emit("responsesChanged");
  }
}
