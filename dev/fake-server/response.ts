import { hash } from "node:crypto";
import type { Clock } from "@/lib/device/clock";
import type { FakeReply, Schemas } from "./messages";
import { FakeProblem } from "./problem";
import type { Upload } from "./request-schemas";
import { buildValidRevision, type Revision } from "./revision";
import type { FakeSurvey } from "./survey";

/** A stored response: its current revision and its files. `author` is undefined for an anonymous one. */
export class FakeResponse {
  readonly id: string;
  readonly filesById = new Map<string, { mime: string; content: Buffer }>();
  private readonly createdAt: Date;
  private readonly receivedAt: Date;
  private revisedAt: Date;
  private revision: Revision;
  private readonly replacedRevisionIds = new Set<string>();
  /** True from the first time that no file is missing. */
  private isComplete: boolean;
  private deletedAt: Date | undefined;

  constructor(
    readonly survey: FakeSurvey,
    readonly author: Schemas["User"] | undefined,
    submission: Schemas["ResponseSubmission"],
    private readonly clock: Clock,
  ) {
    this.id = submission.id;
    this.createdAt = new Date(submission.createdAt);
    this.receivedAt = clock.getCurrentTime();
    this.revisedAt = this.receivedAt;
    this.revision = buildValidRevision(survey, submission, author);
    this.isComplete = this.revision.attachments.length === 0;
  }

  get isDeleted(): boolean {
    return this.deletedAt !== undefined;
  }

  /** A deleted response is in no list and takes no revision. Replays, its files and reads by id still succeed. */
  markDeleted(): void {
    this.deletedAt ??= this.clock.getCurrentTime();
  }

  isVisibleTo(user: Schemas["User"]): boolean {
    return user.role === "admin" || user.id === this.author?.id;
  }

  /** A revision id is an anonymous author's only credential. */
  isFromAnonymousAuthor(submission: Schemas["ResponseSubmission"]): boolean {
    return !this.author && (this.hasRevision(submission.revisionId) || this.isBaseOf(submission));
  }

  hasRevision(revisionId: string): boolean {
    return revisionId === this.revision.revisionId || this.replacedRevisionIds.has(revisionId);
  }

  replaceRevision(user: Schemas["User"] | undefined, submission: Schemas["ResponseSubmission"]): void {
    if (this.isDeleted) throw new FakeProblem("response_id_taken", `response ${this.id} is deleted`);
    const canEdit = user !== undefined && (user.role === "admin" || this.survey.allowEdit);
    if (this.isComplete && !canEdit) {
      throw new FakeProblem("response_already_received", `response ${this.id} is complete and not editable`);
    }
    if (!this.isBaseOf(submission)) {
      throw new FakeProblem("revision_conflict", "baseRevisionIds lacks the current revision");
    }
    const { revisionId, surveyVersion, submittedAt } = this.revision;
    if (submission.surveyVersion !== surveyVersion) {
      this.survey.assertVersionNotRetired(submission.surveyVersion);
    }

    this.revision = buildValidRevision(this.survey, { ...submission, submittedAt }, this.author);
    this.replacedRevisionIds.add(revisionId);
    this.revisedAt = this.clock.getCurrentTime();
    this.isComplete ||= this.listMissingAttachmentIds().length === 0;
  }

  listMissingAttachmentIds(): string[] {
    return this.revision.attachments.map(({ id }) => id).filter((id) => !this.filesById.has(id));
  }

  /** Checks the size and hash, but unlike the real server not the file's leading bytes. */
  storeFile({ attachmentId, file }: Upload): FakeReply<Schemas["AttachmentReceipt"]> {
    const declaration = this.revision.attachments.find(({ id }) => id === attachmentId);
    if (!declaration) {
      throw new FakeProblem("attachment_not_declared", `attachment ${attachmentId} is not declared`);
    }
    if (file.length !== declaration.sizeBytes || hash("sha256", file) !== declaration.sha256) {
      throw new FakeProblem("attachment_mismatch", "file does not have the declared sizeBytes and sha256");
    }

    const status = this.filesById.has(attachmentId) ? 200 : 201;
    this.filesById.set(attachmentId, { mime: declaration.mime, content: file });
    const missingAttachmentIds = this.listMissingAttachmentIds();
    this.isComplete ||= missingAttachmentIds.length === 0;
    return { status, body: { attachmentId, remoteKey: `${this.id}/${attachmentId}`, missingAttachmentIds } };
  }

  readFile(attachmentId: string): FakeReply<Buffer> {
    const file = this.filesById.get(attachmentId);
    if (!file) throw new FakeProblem("not_found", `attachment ${attachmentId} not found`);
    return { status: 200, headers: { "content-type": file.mime }, body: file.content };
  }

  getDetail(): Schemas["SurveyResponse"] {
    return {
      ...this.revision,
      id: this.id,
      surveyId: this.survey.id,
      userId: this.author?.id ?? null,
      userEmail: this.author?.email ?? null,
      userDisplayName: this.author?.displayName ?? null,
      attachments: this.revision.attachments.map((declaration) => ({
        ...declaration,
        isReceived: this.filesById.has(declaration.id),
      })),
      createdAt: this.createdAt.toISOString(),
      receivedAt: this.receivedAt.toISOString(),
      revisedAt: this.revisedAt.toISOString(),
      deletedAt: this.deletedAt?.toISOString(),
    };
  }

  private isBaseOf({ baseRevisionIds }: Schemas["ResponseSubmission"]): boolean {
    return baseRevisionIds?.includes(this.revision.revisionId) ?? false;
  }
}
