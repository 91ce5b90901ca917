import { listBaseRevisionIds } from "@cairnfield/form-text";
import {
  getDraftAnswers,
  getSubmissionAnswers,
  listValidationErrors,
  MAX_ANONYMOUS_ATTACHMENT_BYTES,
  RESPONSE_TOO_LARGE_ERROR,
  type FormState,
  type ValidationError,
} from "@cairnfield/form-engine";
import { Mutex } from "async-mutex";
import type { ResponseSubmission } from "@/lib/api/responses";
import type { AttachmentRepository } from "@/lib/db/repositories/attachment-repository";
import type { ResponseContent, ResponseRepository } from "@/lib/db/repositories/response-repository";
import type { SentResponseRepository } from "@/lib/db/repositories/sent-response-repository";
import type { SurveyRepository } from "@/lib/db/repositories/survey-repository";
import type { Clock } from "@/lib/device/clock";
import type { AttachmentService } from "./attachment-service";
import { isDeletedOnServer } from "./failure-category";
import type { ServiceEvents } from "./service-events";
import type { SurveyService } from "./survey-service";
import type { SyncService } from "./sync-service";
import {
  buildResponseContent,
  buildSubmission,
  refreshFormTime,
  type WorkingResponse,
} from "./working-response";

export type SubmitResult =
  | { status: "queued"; responseId: string }
  | { status: "invalid"; formState: FormState; firstError: ValidationError };

interface ResponseDependencies {
  surveyService: SurveyService;
  syncService: SyncService;
  attachmentService: AttachmentService;
  surveyRepository: SurveyRepository;
  responseRepository: ResponseRepository;
  sentResponseRepository: SentResponseRepository;
  attachmentRepository: AttachmentRepository;
  clock: Clock;
  events: ServiceEvents;
  createUuid: () => string;
}

/** Stores what the user does with an open response. */
export class ResponseService {
  // Submit and Discard wait for autosaves in progress, so that no older draft is written after them.
  private readonly draftMutex = new Mutex();

  constructor(private readonly dependencies: ResponseDependencies) {}

  saveDraft(response: WorkingResponse): Promise<void> {
    const { surveyService, responseRepository, attachmentService, clock } = this.dependencies;
    return this.draftMutex.runExclusive(async () => {
      const survey = await surveyService.loadCompiledSurvey(response.identity);
      const answers = getDraftAnswers(survey, response.formState);
      const content = buildResponseContent(survey, response, answers, clock.getCurrentTime());
      await attachmentService.deleteUnusedFiles(await responseRepository.saveDraft(content));
    });
  }

  /**
   * Validates at the current time and, when there is no error, moves the response to the outbox without its
   * hidden answers and their files.
   */
  async submitResponse(draft: WorkingResponse): Promise<SubmitResult> {
    const { surveyService, surveyRepository, clock } = this.dependencies;
    const survey = await surveyService.loadCompiledSurvey(draft.identity);
    const formState = refreshFormTime(survey, draft, clock);
    const [firstError] = listValidationErrors(survey, formState);
    if (firstError) return { status: "invalid", formState, firstError };

    const response = { ...draft, formState, pageName: null, rowId: null };
    const content = buildResponseContent(
      survey,
      response,
      getSubmissionAnswers(survey, formState),
      clock.getCurrentTime(),
    );
    const { publicCode } = await surveyRepository.getSurvey(draft.identity);
    const attachmentBytes = content.attachments.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
    if (publicCode !== null && attachmentBytes > MAX_ANONYMOUS_ATTACHMENT_BYTES) {
      return { status: "invalid", formState, firstError: RESPONSE_TOO_LARGE_ERROR };
    }

    const submission = {
      ...buildSubmission(survey, content, formState.context, this.dependencies.createUuid()),
      publicCode,
    };
    await this.draftMutex.waitForUnlock();
    await this.queueSubmission(content, submission);
    return { status: "queued", responseId: content.id };
  }

  /**
   * Deletes a draft or a failed response. A submitted edit may have reached the server, even with no reply, so
   * in its place the sent response is queued again as a new revision.
   */
  async discardResponse(responseId: string): Promise<void> {
    const { responseRepository, sentResponseRepository, attachmentRepository, createUuid } =
      this.dependencies;
    await this.draftMutex.waitForUnlock();
    const edit = await responseRepository.findResponseById(responseId);
    if (!edit?.remoteId || !edit.submission?.baseRevisionIds) return this.deleteResponse(responseId);
    // The server would refuse the sent response too, which would put it back in Failed after every discard.
    if (isDeletedOnServer(edit.failure)) return this.deleteResponse(responseId);
    const sent = await sentResponseRepository.findSentResponse(edit.accountId, edit.remoteId);
    if (!sent?.submission) return this.deleteResponse(responseId);

    const content = {
      ...sent,
      id: edit.id,
      sentAt: null,
      attachments: await attachmentRepository.listAttachments(sent.id),
    };
    const baseRevisionIds = listBaseRevisionIds(edit.submission);
    await this.queueSubmission(content, { ...sent.submission, revisionId: createUuid(), baseRevisionIds });
  }

  /** Changes only the device. */
  async deleteResponse(responseId: string): Promise<void> {
    const { responseRepository, attachmentService, events } = this.dependencies;
    await attachmentService.deleteUnusedFiles(await responseRepository.deleteEditableResponse(responseId));
    events.emit("responsesChanged");
  }

  private async queueSubmission(content: ResponseContent, submission: ResponseSubmission): Promise<void> {
    const { responseRepository, attachmentService, syncService, events } = this.dependencies;
    await attachmentService.deleteUnusedFiles(await responseRepository.saveSubmission(content, submission));
    events.emit("responsesChanged");
    void syncService.sendQueuedResponses();
  }
}
