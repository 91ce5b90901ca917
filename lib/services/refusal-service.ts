import { copyCompatibleAnswers, createFormState, getDraftAnswers } from "@cairnfield/form-engine";
import { fetchResponse, type ResponseSubmission } from "@/lib/api/responses";
import type { AccountRepository } from "@/lib/db/repositories/account-repository";
import type {
  ResponseQueueRepository,
  ResponseReplacement,
} from "@/lib/db/repositories/response-queue-repository";
import type { ResponseRepository, StoredResponse } from "@/lib/db/repositories/response-repository";
import type { Clock } from "@/lib/device/clock";
import type { AttachmentService } from "./attachment-service";
import type { AuthService } from "./auth-service";
import type { PublicSurveyService } from "./public-survey-service";
import type { ResponseLoader } from "./response-loader";
import type { ResponseService } from "./response-service";
import type { SentResponseService } from "./sent-response-service";
import type { ServiceEvents } from "./service-events";
import type { SurveyService } from "./survey-service";
import type { SyncService } from "./sync-service";
import { buildResponseContent } from "./working-response";

interface RefusalDependencies {
  attachmentService: AttachmentService;
  authService: AuthService;
  surveyService: SurveyService;
  publicSurveyService: PublicSurveyService;
  responseLoader: ResponseLoader;
  responseService: ResponseService;
  sentResponseService: SentResponseService;
  syncService: SyncService;
  accountRepository: AccountRepository;
  responseRepository: ResponseRepository;
  responseQueueRepository: ResponseQueueRepository;
  clock: Clock;
  events: ServiceEvents;
  createUuid: () => string;
}

export interface CopiedResponse {
  draftId: string;
  /** When false, the refused response holds answers that the draft lacks, and stays until that is submitted. */
  isComplete: boolean;
}

/** What the user can do with a response that the server refused with 409. Each method takes a failed one. */
export class RefusalService {
  constructor(private readonly dependencies: RefusalDependencies) {}

  /** Queues it as a separate response, leaving the server's earlier revision as it is. */
  async resubmitAsNewResponse(responseId: string): Promise<void> {
    const { attachmentService, createUuid } = this.dependencies;
    const { accountId, remoteId, submission } = await this.getFailedResponse(responseId);
    // The new response must upload every file, including those that only the server has so far.
    if (remoteId) await attachmentService.downloadAllAttachments({ accountId, remoteId }, responseId);
    const id = createUuid();
    await this.requeueResponse(responseId, {
      id,
      remoteId: null,
      author: null,
      submission: { ...submission, id, revisionId: createUuid(), baseRevisionIds: undefined },
    });
  }

  /** Queues it to replace the revision that the server holds now. A later one would conflict again. */
  async overwriteServerResponse(responseId: string): Promise<void> {
    const { accountId, submission } = await this.getFailedResponse(responseId);
    const { revisionId } = await this.dependencies.authService.callAsAccount(
      accountId,
      (client, connection) => fetchResponse(client, connection, submission.id),
    );
    const baseRevisionIds = [...(submission.baseRevisionIds ?? []), revisionId];
    await this.requeueResponse(responseId, {
      id: responseId,
      submission: { ...submission, baseRevisionIds },
    });
  }

  /** Discards it. The server's revision appears in Sent now or, without a connection, at the next refresh. */
  async keepServerResponse(responseId: string): Promise<void> {
    const { accountRepository, responseService, sentResponseService } = this.dependencies;
    const { accountId, submission } = await this.getFailedResponse(responseId);
    const account = await accountRepository.getAccountById(accountId);
    await responseService.deleteResponse(responseId);
    if (account.role === "anonymous") return;
    sentResponseService
      .downloadResponse(account, submission.id)
      .catch((error: unknown) => console.info(`downloading response ${submission.id} failed`, error));
  }

  /** Downloads the survey's latest version and starts a draft on it with every compatible answer and file. */
  async copyToLatestVersion(responseId: string): Promise<CopiedResponse> {
    const { responseRepository, responseLoader, attachmentService, clock, events } = this.dependencies;
    const refused = await this.getFailedResponse(responseId);
    const existingCopyId = await responseRepository.findCopyId(refused.accountId, responseId);
    if (existingCopyId) return { draftId: existingCopyId, isComplete: false };

    await this.downloadLatestVersion(refused);
    const source = await responseLoader.openForViewing(responseId);
    const { survey, response } = await responseLoader.startResponse(refused);
    const copy = copyCompatibleAnswers(source.survey, survey, refused.submission.answers);
    // Only added questions take their defaults: the user may have cleared an existing one on purpose.
    const defaults = Object.entries(getDraftAnswers(survey, response.formState));
    const addedDefaults = defaults.filter(([name]) => !source.survey.questionsByName.has(name));
    const draftAnswers = { ...Object.fromEntries(addedDefaults), ...copy.answers };
    const formState = createFormState(survey, draftAnswers, response.formState.context);
    // The original start time is what lets a response through after its survey has closed.
    const identity = { ...response.identity, createdAt: refused.createdAt };
    const { attachments, capturedGeometry } = source.response;
    const draft = { ...response, identity, formState, attachments, capturedGeometry };
    const content = buildResponseContent(
      survey,
      draft,
      getDraftAnswers(survey, formState),
      clock.getCurrentTime(),
    );

    await attachmentService.deleteUnusedFiles(
      await responseRepository.saveCopy(content, responseId, copy.isComplete),
    );
    events.emit("responsesChanged");
    return { draftId: identity.id, isComplete: copy.isComplete };
  }

  private async downloadLatestVersion({ accountId, surveyId, submission }: StoredResponse): Promise<void> {
    const { accountRepository, surveyService, publicSurveyService } = this.dependencies;
    if (!submission?.publicCode) return surveyService.downloadSurvey(accountId, surveyId);
    const { portalUrl } = await accountRepository.getAccountById(accountId);
    await publicSurveyService.downloadSurvey(portalUrl, submission.publicCode);
  }

  private async getFailedResponse(
    responseId: string,
  ): Promise<StoredResponse & { submission: ResponseSubmission }> {
    const response = await this.dependencies.responseRepository.findResponseById(responseId);
    if (response?.status !== "failed" || !response.submission)
      throw new Error(`response ${responseId} does not have status "failed"`);
    return { ...response, submission: response.submission };
  }

  private async requeueResponse(responseId: string, changes: ResponseReplacement): Promise<void> {
    const { responseQueueRepository, syncService, events } = this.dependencies;
    await responseQueueRepository.requeueWithChanges(responseId, changes);
    events.emit("responsesChanged");
    void syncService.sendQueuedResponses();
  }
}
