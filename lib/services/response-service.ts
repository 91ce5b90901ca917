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
import type { ResponseRepository } from "@/lib/db/repositories/response-repository";
import type { SurveyRepository } from "@/lib/db/repositories/survey-repository";
import type { Clock } from "@/lib/device/clock";
import type { AttachmentService } from "./attachment-service";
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
    const {
      surveyService,
      surveyRepository,
      responseRepository,
      attachmentService,
      syncService,
      clock,
      events,
    } = this.dependencies;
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
    await attachmentService.deleteUnusedFiles(await responseRepository.saveSubmission(content, submission));
    events.emit("responsesChanged");
    void syncService.sendQueuedResponses();
    return { status: "queued", responseId: content.id };
  }

  async discardResponse(responseId: string): Promise<void> {
    await this.draftMutex.waitForUnlock();
    const { responseRepository, attachmentService, events } = this.dependencies;
    await attachmentService.deleteUnusedFiles(await responseRepository.deleteEditableResponse(responseId));
    events.emit("responsesChanged");
  }
}
