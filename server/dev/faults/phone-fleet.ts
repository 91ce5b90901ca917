import { hash, randomInt, randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { z } from "zod";
import { buildSubmission } from "../../bench/workload.ts";
import type { AttachmentDeclaration } from "../../src/modules/attachments/schemas.ts";
import { buildFileContent, JPEG_HEADER } from "../../test/support/media-files.ts";
import type { PhoneTransport } from "./phone-transport.ts";

export const PHONE_COUNT = 40;
const MAX_PAUSE_MS = 1_000;
const MAX_PHOTO_COUNT = 2;
const PHOTO_BYTES = 100_000;
const EDIT_PROBABILITY = 1 / 3;

export interface AcknowledgedRevision {
  responseId: string;
  revisionId: string;
  remark: string;
  isEdit: boolean;
}

export interface AcknowledgedFile {
  responseId: string;
  attachmentId: string;
  sha256: string;
  acknowledgedAtMs: number;
}

interface Photo {
  declaration: AttachmentDeclaration;
  content: Buffer;
}

function buildPhoto(index: number): Photo {
  const content = buildFileContent(JPEG_HEADER, PHOTO_BYTES);
  const declaration: AttachmentDeclaration = {
    id: randomUUID(),
    questionName: `photo_${index}`,
    kind: "photo",
    mime: "image/jpeg",
    sizeBytes: content.length,
    sha256: hash("sha256", content),
  };
  return { declaration, content };
}

/** Phones that each send a response, then its files, sometimes an edit with new files, and then the next one. */
export class PhoneFleet {
  readonly revisions: AcknowledgedRevision[] = [];
  readonly files: AcknowledgedFile[] = [];
  private readonly errors: unknown[] = [];
  private readonly phones: Promise<unknown>[];
  private isStopping = false;

  constructor(
    private readonly transport: PhoneTransport,
    private readonly surveyId: string,
  ) {
    this.phones = Array.from({ length: PHONE_COUNT }, () =>
      this.runPhone().catch((error: unknown) => this.errors.push(error)),
    );
  }

  /** Resolves when every response that was begun is acknowledged with its files. */
  async stop(): Promise<void> {
    this.isStopping = true;
    await Promise.all(this.phones);
    this.assertNoPhoneFailed();
  }

  assertNoPhoneFailed(): void {
    if (this.errors.length > 0)
      throw new Error(`${this.errors.length} phones failed`, { cause: this.errors[0] });
  }

  private async runPhone(): Promise<void> {
    while (!this.isStopping) {
      await sleep(randomInt(MAX_PAUSE_MS));
      const responseId = randomUUID();
      const revisionId = await this.sendRevision(responseId);
      if (Math.random() < EDIT_PROBABILITY) await this.sendRevision(responseId, revisionId);
    }
  }

  /** Returns the revision's id. */
  private async sendRevision(responseId: string, baseRevisionId?: string): Promise<string> {
    const revisionId = randomUUID();
    const remark = randomUUID();
    const isEdit = baseRevisionId !== undefined;
    const photos = Array.from({ length: randomInt(MAX_PHOTO_COUNT + 1) }, (_, index) => buildPhoto(index));
    const attachments = photos.map(({ declaration }) => declaration);
    const body = {
      ...buildSubmission(),
      id: responseId,
      revisionId,
      baseRevisionIds: isEdit ? [baseRevisionId] : [],
      answers: {
        remark,
        ...Object.fromEntries(attachments.map(({ questionName, id }) => [questionName, id])),
      },
      attachments,
    };
    const receipt = await this.transport.sendUntilAcknowledged(
      isEdit
        ? { method: "PUT", path: `/responses/${responseId}`, body }
        : { method: "POST", path: `/surveys/${this.surveyId}/responses`, body },
    );
    const { missingAttachmentIds } = z
      .object({
        remoteId: z.literal(responseId),
        revisionId: z.literal(revisionId),
        missingAttachmentIds: z.array(z.string()),
      })
      .parse(receipt);
    this.revisions.push({ responseId, revisionId, remark, isEdit });

    for (const photo of photos) {
      const { id: attachmentId, sha256 } = photo.declaration;
      // A receipt that omits a file acknowledges it too.
      if (missingAttachmentIds.includes(attachmentId)) await this.uploadPhoto(responseId, photo);
      this.files.push({ responseId, attachmentId, sha256, acknowledgedAtMs: performance.now() });
    }
    return revisionId;
  }

  private async uploadPhoto(responseId: string, { declaration, content }: Photo): Promise<void> {
    const body = new FormData();
    body.set("attachmentId", declaration.id);
    body.set("file", new Blob([new Uint8Array(content)]), "photo.jpg");
    const path = `/responses/${responseId}/attachments`;
    const receipt = await this.transport.sendUntilAcknowledged({ method: "POST", path, body });
    z.object({ attachmentId: z.literal(declaration.id) }).parse(receipt);
  }
}
