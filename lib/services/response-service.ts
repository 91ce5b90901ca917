import {
  createFormState,
  getDraftAnswers,
  getSubmissionAnswers,
  listPages,
  listValidationErrors,
  setFormContext,
  type CompiledSurvey,
  type FormContext,
  type FormState,
  type ValidationError,
} from "@cairnfield/form-engine";
import { Mutex } from "async-mutex";
import { formatRFC3339 } from "date-fns";
import type { ResponseSubmission } from "@/lib/api/responses";
import type { Account } from "@/lib/db/repositories/account-repository";
import type { AttachmentRepository } from "@/lib/db/repositories/attachment-repository";
import type { ResponseQueueRepository } from "@/lib/db/repositories/response-queue-repository";
import {
  EDITABLE_STATUSES,
  type ResponseContent,
  type ResponseIdentity,
  type ResponseRepository,
  type StoredResponse,
} from "@/lib/db/repositories/response-repository";
import type { Survey, SurveyRepository } from "@/lib/db/repositories/survey-repository";
import type { Clock } from "@/lib/device/clock";
import { findBestLanguage } from "@/lib/i18n/languages";
import type { AttachmentService } from "./attachment-service";
import type { ServiceEvents } from "./service-events";
import type { SurveyService } from "./survey-service";
import type { SyncService } from "./sync-service";
import { buildResponseContent, declareAttachments, type WorkingResponse } from "./working-response";

export interface OpenedResponse {
  survey: CompiledSurvey;
  response: WorkingResponse;
  isStoredDraft: boolean;
}

export type SubmitResult =
  | { status: "queued"; responseId: string }
  | { status: "invalid"; formState: FormState; firstError: ValidationError };

interface ResponseDependencies {
  surveyService: SurveyService;
  syncService: SyncService;
  attachmentService: AttachmentService;
  attachmentRepository: AttachmentRepository;
  surveyRepository: SurveyRepository;
  responseRepository: ResponseRepository;
  responseQueueRepository: ResponseQueueRepository;
  clock: Clock;
  events: ServiceEvents;
  createUuid: () => string;
  deviceId: string;
  preferredLanguages: string[];
}

export class ResponseService {
  // Submit and Discard wait for autosaves in progress, so that no older draft is written after them.
  private readonly draftMutex = new Mutex();

  constructor(private readonly dependencies: ResponseDependencies) {}

  /** Starts a response on the newest downloaded version. Nothing is stored until `saveDraft`. */
  async startResponse(account: Account, surveyId: string): Promise<OpenedResponse> {
    const { clock, createUuid } = this.dependencies;
    const { downloadedVersion } = await this.getStoredSurvey(account.id, surveyId);
    if (downloadedVersion === null) throw new Error(`surveyId ${surveyId} has no downloaded version`);

    const identity = {
      id: createUuid(),
      accountId: account.id,
      surveyId,
      surveyVersion: downloadedVersion,
      createdAt: clock.getCurrentTime().toISOString(),
    };
    return this.loadResponse(account, identity);
  }

  /** Opens a draft or a failed response on its own survey version. Returns undefined for any other status. */
  async openResponse(account: Account, responseId: string): Promise<OpenedResponse | undefined> {
    const stored = await this.dependencies.responseRepository.findResponseById(responseId);
    if (stored?.accountId !== account.id || !EDITABLE_STATUSES.includes(stored.status)) return undefined;

    const { id, accountId, surveyId, surveyVersion, createdAt } = stored;
    return this.loadResponse(account, { id, accountId, surveyId, surveyVersion, createdAt }, stored);
  }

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
  async submitResponse(account: Account, response: WorkingResponse): Promise<SubmitResult> {
    const { surveyService, responseRepository, attachmentService, syncService, clock, events } =
      this.dependencies;
    const survey = await surveyService.loadCompiledSurvey(response.identity);
    const context = this.createFormContext(account, response.submittedAt);
    const formState = setFormContext(survey, response.formState, context);
    const [firstError] = listValidationErrors(survey, formState);
    if (firstError) return { status: "invalid", formState, firstError };

    await this.draftMutex.waitForUnlock();
    const submittedResponse = { ...response, formState, pageName: null, rowId: null };
    const answers = getSubmissionAnswers(survey, formState);
    const content = buildResponseContent(survey, submittedResponse, answers, clock.getCurrentTime());
    const submission = await this.buildSubmission(survey, content, context.now);
    await attachmentService.deleteUnusedFiles(await responseRepository.saveSubmission(content, submission));
    events.emit("responsesChanged");
    void syncService.sendQueuedResponses();
    return { status: "queued", responseId: submission.id };
  }

  async discardResponse(responseId: string): Promise<void> {
    await this.draftMutex.waitForUnlock();
    const { responseRepository, attachmentService, events } = this.dependencies;
    await attachmentService.deleteUnusedFiles(await responseRepository.deleteEditableResponse(responseId));
    events.emit("responsesChanged");
  }

  /** Queues a refused edit as a separate response, leaving the server's earlier revision as it is. */
  async resubmitAsNewResponse(responseId: string): Promise<void> {
    const { responseRepository, responseQueueRepository, syncService, events, createUuid } =
      this.dependencies;
    const submission = (await responseRepository.findResponseById(responseId))?.submission;
    // A second tap finds that the id has already been replaced.
    if (!submission) return;
    await responseQueueRepository.requeueWithNewId(responseId, {
      ...submission,
      id: createUuid(),
      revisionId: createUuid(),
      baseRevisionIds: undefined,
    });
    events.emit("responsesChanged");
    void syncService.sendQueuedResponses();
  }

  createFormContext(account: Account, submittedAt?: string): FormContext {
    const { clock, deviceId } = this.dependencies;
    return {
      now: submittedAt ?? formatRFC3339(clock.getCurrentTime(), { fractionDigits: 3 }),
      username: account.email,
      deviceId,
    };
  }

  private async loadResponse(
    account: Account,
    identity: ResponseIdentity,
    stored?: StoredResponse,
  ): Promise<OpenedResponse> {
    const storedSurvey = await this.getStoredSurvey(account.id, identity.surveyId);
    const survey = await this.dependencies.surveyService.loadCompiledSurvey(identity);
    const language = this.chooseLanguage(survey, storedSurvey.language);
    const submittedAt = stored?.submission?.submittedAt;
    const formState = createFormState(
      survey,
      stored?.draftAnswers,
      this.createFormContext(account, submittedAt),
    );
    const pageName = stored?.pageName ?? listPages(survey, formState)[0]?.name ?? null;
    const storedAttachments = stored
      ? await this.dependencies.attachmentRepository.listAttachments(stored.id)
      : [];
    const attachments = Object.fromEntries(
      storedAttachments.map((attachment) => [attachment.id, attachment]),
    );
    const response = {
      identity,
      formState,
      language,
      pageName,
      rowId: stored?.rowId ?? null,
      attachments,
      submittedAt,
    };
    return { survey, response, isStoredDraft: stored?.status === "draft" };
  }

  private async getStoredSurvey(accountId: string, surveyId: string): Promise<Survey> {
    const surveys = await this.dependencies.surveyRepository.listSurveys(accountId);
    const survey = surveys.find(({ id }) => id === surveyId);
    if (!survey) throw new Error(`surveyId ${surveyId} is not stored for accountId ${accountId}`);
    return survey;
  }

  private chooseLanguage({ definition }: CompiledSurvey, lastChosenLanguage: string | null): string {
    if (lastChosenLanguage !== null && definition.languages.includes(lastChosenLanguage))
      return lastChosenLanguage;
    return (
      findBestLanguage(definition.languages, this.dependencies.preferredLanguages) ?? definition.defaultLang
    );
  }

  private async buildSubmission(
    survey: CompiledSurvey,
    content: ResponseContent,
    submittedAt: string,
  ): Promise<ResponseSubmission> {
    const { responseRepository, createUuid, deviceId } = this.dependencies;
    // An earlier revision may have arrived although its reply did not, so the new one names them all.
    const earlierSubmission = (await responseRepository.findResponseById(content.id))?.submission;
    return {
      id: content.id,
      revisionId: createUuid(),
      baseRevisionIds: earlierSubmission
        ? [...(earlierSubmission.baseRevisionIds ?? []), earlierSubmission.revisionId]
        : undefined,
      surveyVersion: content.surveyVersion,
      answers: content.draftAnswers,
      createdAt: content.createdAt,
      submittedAt,
      deviceId,
      attachments: declareAttachments(survey, content),
    };
  }
}
