import type { Clock } from "../../clock.ts";
import type { Database } from "../../db/database.ts";
import type { DownloadableFile } from "../../http/file-response.ts";
import type { Upload } from "../../http/file-route.ts";
import { createNotFoundError, ProblemError } from "../../http/problem.ts";
import type { FileStorage } from "../../storage/file-storage.ts";
import { createSurveyDeletedError } from "../surveys/errors.ts";
import type { User } from "../users/schemas.ts";
import { ContentVerifier } from "./content-verifier.ts";
import {
  findUploadTarget,
  findVisibleFile,
  insertAttachmentFile,
  lockDeclarations,
  recordCompleteRevision,
  selectAllDeclarations,
  selectMissingAttachmentIds,
  type AttachmentFile,
  type UploadTarget,
} from "./queries.ts";
import type { AttachmentDeclaration, AttachmentReceipt, UploadFields } from "./schemas.ts";
import { getAttachmentStorageKey } from "./storage-keys.ts";

interface UploadResult {
  receipt: AttachmentReceipt;
  isReplay: boolean;
}

/** An anonymous response needs no token: only the bytes that its author declared are accepted. */
function assertCanUpload(user: User | undefined, responseId: string, target: UploadTarget): void {
  if (target.userId === null) return;
  const isAdmin = user?.role === "admin" && user.orgId === target.orgId;
  if (user?.id !== target.userId && !isAdmin) throw createNotFoundError("response", responseId);
}

/** For this code a client keeps its copy and offers to send it with a new id. */
function createPurgedError(responseId: string): ProblemError {
  return new ProblemError(
    "response_id_taken",
    `response ${responseId} is permanently deleted and takes no file`,
  );
}

export class AttachmentService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly storage: FileStorage,
  ) {}

  /** The file is durable before its row is written. No database connection is held while it streams. */
  async uploadAttachment(
    user: User | undefined,
    responseId: string,
    upload: Upload<UploadFields>,
  ): Promise<UploadResult> {
    const target = await findUploadTarget(this.database, responseId);
    if (!target) throw createNotFoundError("response", responseId);
    assertCanUpload(user, responseId, target);
    if (target.surveyDeletedAt) throw createSurveyDeletedError(target.surveyId);
    if (target.isPurged) throw createPurgedError(responseId);

    const file = await this.storeVerifiedFile(responseId, target, upload);
    const result = await this.recordFile(file);
    if (result) return result;
    // The purge ran during the upload, and may have deleted the response's files before this one was stored.
    await this.storage.deleteFile(file.storageKey);
    throw createPurgedError(responseId);
  }

  async isAnonymousResponse(responseId: string): Promise<boolean> {
    const target = await findUploadTarget(this.database, responseId);
    return target?.userId === null;
  }

  /** Also finds a file that only a replaced revision declares. */
  async getAttachment(user: User, responseId: string, attachmentId: string): Promise<DownloadableFile> {
    const file = await findVisibleFile(this.database, user, responseId, attachmentId);
    if (!file) throw createNotFoundError("attachment", attachmentId);
    return { ...file, openContent: (range) => this.storage.openFile(file.storageKey, range) };
  }

  /** Searches replaced revisions too, since an admin can replace a file that a phone has yet to upload. */
  private async getDeclaration(
    responseId: string,
    currentDeclarations: AttachmentDeclaration[],
    attachmentId: string,
  ): Promise<AttachmentDeclaration> {
    const hasId = ({ id }: AttachmentDeclaration): boolean => id === attachmentId;
    const declaration =
      currentDeclarations.find(hasId) ?? (await selectAllDeclarations(this.database, responseId)).find(hasId);
    if (declaration) return declaration;
    throw new ProblemError("attachment_not_declared", `no revision declares attachment ${attachmentId}`);
  }

  private async storeVerifiedFile(
    responseId: string,
    { surveyId, attachments }: UploadTarget,
    upload: Upload<UploadFields>,
  ): Promise<AttachmentFile> {
    const verifier = new ContentVerifier();
    const stagedFile = await this.storage.stageFile(verifier.measureContent(upload.content));
    try {
      const declaration = await this.getDeclaration(
        responseId,
        attachments,
        upload.parseFields().attachmentId,
      );
      await verifier.assertMatchesDeclaration(declaration);

      const { id: attachmentId, mime, sizeBytes, sha256 } = declaration;
      // Parallel uploads to one key are safe, because each has the declared hash.
      const storageKey = getAttachmentStorageKey(surveyId, responseId, attachmentId);
      await stagedFile.commit(storageKey);
      const receivedAt = this.clock.getCurrentTime();
      return { responseId, attachmentId, storageKey, mime, sizeBytes, sha256, receivedAt };
    } finally {
      await stagedFile.discard();
    }
  }

  /** The lock serializes a response's uploads, so exactly one of them completes the revision. */
  private recordFile(file: AttachmentFile): Promise<UploadResult | undefined> {
    const { responseId, attachmentId, storageKey, receivedAt } = file;
    return this.database.transaction(async (transaction) => {
      // Read again: if an edit has replaced the revision during the upload, the file stays with that revision.
      const declarations = await lockDeclarations(transaction, responseId);
      if (!declarations) return undefined;
      const isInserted = await insertAttachmentFile(transaction, file);
      const missingAttachmentIds = await selectMissingAttachmentIds(transaction, responseId, declarations);
      const isCurrentFile = declarations.some(({ id }) => id === attachmentId);
      if (isInserted && isCurrentFile && missingAttachmentIds.length === 0) {
        await recordCompleteRevision(transaction, responseId, receivedAt);
      }
      return {
        receipt: { attachmentId, remoteKey: storageKey, missingAttachmentIds },
        isReplay: !isInserted,
      };
    });
  }
}
