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

/** The server may also lack files of someone else's later revision, which this device cannot supply. */
function isComplete({ submission }: QueuedResponse, missingAttachmentIds: string[]): boolean {
  return !submission.attachments.some(({ id }) => missingAttachmentIds.includes(id));
}

/** Sends a response in two stages, answers and then files, and stores each acknowledgement at once. */
export class ResponseSender {
  constructor(private readonly dependencies: SenderDependencies) {}

  /** Ends with the response sent, or back in `outbox`, or rejects. `canContinue` is asked after each file. */
  async sendNextStage(response: QueuedResponse, canContinue: () => boolean): Promise<void> {
    const hasAttachments = response.submission.attachments.length > 0;
    const attachments = hasAttachments
      ? await this.dependencies.attachmentRepository.listAttachments(response.id)
      : [];
    const hasRequestedFiles = attachments.some(({ uploadStatus }) => uploadStatus === "requested");
    if (!hasRequestedFiles) return this.sendAnswers(response);
    try {
      await this.uploadRequestedFiles(response, attachments, canContinue);
    } finally {
      this.dependencies.events.emit("uploadProgressed", { responseId: response.id, sentBytes: undefined });
    }
  }

  private async sendAnswers(response: QueuedResponse): Promise<void> {
    const { missingAttachmentIds } = await this.dependencies.authService.callAsAccount(
      response.accountId,
      (client, connection) => sendSubmission(client, connection, response),
    );
    await this.recordReceipt(response, { missingAttachmentIds }, "outbox");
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
      const isLastUpload = attachment === requestedAttachments.at(-1) || !canContinue();
      await this.recordReceipt(
        response,
        { missingAttachmentIds, uploadedFile },
        isLastUpload ? "outbox" : "sending",
      );
      if (isLastUpload || isComplete(response, missingAttachmentIds)) return;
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
    if (isComplete(response, receipt.missingAttachmentIds)) {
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
