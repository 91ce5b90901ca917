import { createFormState, listPages, type CompiledSurvey } from "@cairnfield/form-engine";
import type { AccountRepository } from "@/lib/db/repositories/account-repository";
import type { AttachmentRepository } from "@/lib/db/repositories/attachment-repository";
import {
  EDITABLE_STATUSES,
  type ResponseIdentity,
  type ResponseRepository,
  type StoredResponse,
} from "@/lib/db/repositories/response-repository";
import type { SentResponseRepository } from "@/lib/db/repositories/sent-response-repository";
import type { SurveyKey, SurveyRepository } from "@/lib/db/repositories/survey-repository";
import type { Clock } from "@/lib/device/clock";
import type { SurveyService } from "./survey-service";
import { getEvaluationTime, type WorkingResponse } from "./working-response";

export interface OpenedResponse {
  survey: CompiledSurvey;
  response: WorkingResponse;
  isStoredDraft: boolean;
}

interface LoaderDependencies {
  surveyService: SurveyService;
  accountRepository: AccountRepository;
  surveyRepository: SurveyRepository;
  responseRepository: ResponseRepository;
  sentResponseRepository: SentResponseRepository;
  attachmentRepository: AttachmentRepository;
  clock: Clock;
  createUuid: () => string;
  deviceId: string;
}

/** Builds the form's view of a response. It stores nothing. */
export class ResponseLoader {
  constructor(private readonly dependencies: LoaderDependencies) {}

  /** Starts a response on the newest downloaded version. */
  async startResponse({ accountId, surveyId }: SurveyKey): Promise<OpenedResponse> {
    const { surveyRepository, clock, createUuid } = this.dependencies;
    const { downloadedVersion } = await surveyRepository.getSurvey({ accountId, surveyId });
    if (downloadedVersion === null) throw new Error(`surveyId ${surveyId} has no downloaded version`);

    return this.loadResponse({
      id: createUuid(),
      accountId,
      surveyId,
      surveyVersion: downloadedVersion,
      createdAt: clock.getCurrentTime().toISOString(),
      remoteId: null,
      author: null,
    });
  }

  /**
   * Opens a draft or a failed response on its own survey version. A sent one opens as a working copy, where
   * the survey allows edits and there is none yet. Otherwise resolves to undefined.
   */
  async openForEditing(accountId: string, responseId: string): Promise<OpenedResponse | undefined> {
    const stored = await this.dependencies.responseRepository.findResponseById(responseId);
    if (stored?.accountId !== accountId) return undefined;
    if (stored.status === "sent") return this.openWorkingCopy(stored);
    return EDITABLE_STATUSES.includes(stored.status) ? this.loadStoredResponse(stored) : undefined;
  }

  async openForViewing(responseId: string): Promise<OpenedResponse> {
    const stored = await this.dependencies.responseRepository.findResponseById(responseId);
    if (!stored) throw new Error(`response ${responseId} is not stored`);
    return this.loadStoredResponse(stored);
  }

  private loadStoredResponse(stored: StoredResponse): Promise<OpenedResponse> {
    const { id, accountId, surveyId, surveyVersion, createdAt, remoteId, author } = stored;
    return this.loadResponse({ id, accountId, surveyId, surveyVersion, createdAt, remoteId, author }, stored);
  }

  private async openWorkingCopy(sent: StoredResponse): Promise<OpenedResponse | undefined> {
    const { surveyRepository, sentResponseRepository, createUuid } = this.dependencies;
    const { allowEdit } = await surveyRepository.getSurvey(sent);
    if (!allowEdit || !sent.submission) return undefined;
    if (await sentResponseRepository.findEditId(sent.accountId, sent.submission.id)) return undefined;

    // The sent revision is acknowledged, so an edit needs none of those before it as a base.
    const opened = await this.loadStoredResponse({
      ...sent,
      submission: { ...sent.submission, baseRevisionIds: undefined },
    });
    const identity = { ...opened.response.identity, id: createUuid() };
    return { ...opened, response: { ...opened.response, identity } };
  }

  private async loadResponse(identity: ResponseIdentity, stored?: StoredResponse): Promise<OpenedResponse> {
    const { surveyService, accountRepository, attachmentRepository, clock, deviceId } = this.dependencies;
    const survey = await surveyService.loadCompiledSurvey(identity);
    const account = await accountRepository.getAccountById(identity.accountId);
    // The device id would link a public response to whoever signs in on this device.
    const ownDeviceId = account.role === "anonymous" ? undefined : deviceId;
    const lastSubmission = stored?.submission ?? null;
    const formState = createFormState(survey, stored?.draftAnswers, {
      now: getEvaluationTime(lastSubmission, clock),
      username: (identity.author ?? account).email || undefined,
      deviceId: lastSubmission ? (lastSubmission.deviceId ?? undefined) : ownDeviceId,
    });
    const attachments = stored ? await attachmentRepository.listAttachments(stored.id) : [];

    const response = {
      identity,
      formState,
      lastSubmission,
      capturedGeometry: stored?.capturedGeometry ?? null,
      language: await surveyService.chooseLanguage(identity, survey),
      pageName: stored?.pageName ?? listPages(survey, formState)[0]?.name ?? null,
      rowId: stored?.rowId ?? null,
      attachments: Object.fromEntries(attachments.map((attachment) => [attachment.id, attachment])),
    };
    return { survey, response, isStoredDraft: stored?.status === "draft" };
  }
}
