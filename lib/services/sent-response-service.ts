import { createFormState, getResponseTitle } from "@cairnfield/form-engine";
import { fetchResponse, fetchResponsePage, type RemoteResponse } from "@/lib/api/responses";
import type { Account } from "@/lib/db/repositories/account-repository";
import type {
  DownloadedResponse,
  SentResponseRepository,
} from "@/lib/db/repositories/sent-response-repository";
import type { AttachmentService } from "./attachment-service";
import type { AuthService } from "./auth-service";
import type { ServiceEvents } from "./service-events";
import type { SurveyService } from "./survey-service";
import { buildGeometryColumns } from "./working-response";

interface SentResponseDependencies {
  authService: AuthService;
  surveyService: SurveyService;
  attachmentService: AttachmentService;
  sentResponseRepository: SentResponseRepository;
  events: ServiceEvents;
}

/** Copies responses from the server into Sent. Their files are downloaded only when they are shown. */
export class SentResponseService {
  constructor(private readonly dependencies: SentResponseDependencies) {}

  /** Stores the page at `cursor`, or the newest one, and resolves to the next page's cursor. */
  async downloadPage(account: Account, surveyId: string, cursor?: string): Promise<string | undefined> {
    const { items, nextCursor } = await this.dependencies.authService.callAsAccount(
      account.id,
      (client, connection) => fetchResponsePage(client, connection, surveyId, cursor),
    );
    await this.storeResponses(account, items);
    return nextCursor ?? undefined;
  }

  async downloadResponse(account: Account, remoteId: string): Promise<void> {
    const response = await this.dependencies.authService.callAsAccount(account.id, (client, connection) =>
      fetchResponse(client, connection, remoteId),
    );
    await this.storeResponses(account, [response]);
  }

  private async storeResponses(account: Account, remoteResponses: RemoteResponse[]): Promise<void> {
    const { sentResponseRepository, attachmentService, events } = this.dependencies;
    const responses: DownloadedResponse[] = [];
    // One at a time, so that a survey version that several need is downloaded once.
    for (const response of remoteResponses) responses.push(await this.convertResponse(account, response));
    await attachmentService.deleteUnusedFiles(
      await sentResponseRepository.saveDownloadedResponses(responses),
    );
    events.emit("responsesChanged");
  }

  private async convertResponse(account: Account, response: RemoteResponse): Promise<DownloadedResponse> {
    const { surveyService, attachmentService } = this.dependencies;
    const { surveyId, userId, userDisplayName, userEmail, receivedAt, ...submission } = response;
    const { surveyVersion, answers, submittedAt, deviceId } = submission;
    const versionKey = { accountId: account.id, surveyId, surveyVersion };
    await surveyService.downloadMissingVersion(versionKey);
    const survey = await surveyService.loadCompiledSurvey(versionKey);
    const context = { now: submittedAt, username: userEmail ?? undefined, deviceId: deviceId ?? undefined };
    const language = await surveyService.chooseLanguage(versionKey, survey);
    const updatedAt = new Date(submittedAt).toISOString();

    return {
      ...versionKey,
      ...buildGeometryColumns(survey, answers, submission.geometry),
      remoteId: submission.id,
      author: userId === account.userId ? null : { displayName: userDisplayName, email: userEmail },
      title: getResponseTitle(survey, createFormState(survey, answers, context), language) ?? null,
      pageName: null,
      rowId: null,
      createdAt: new Date(submission.createdAt).toISOString(),
      updatedAt,
      sentAt: new Date(receivedAt).toISOString(),
      draftAnswers: answers,
      submission,
      attachments: submission.attachments.map((declaration) =>
        attachmentService.describeRemoteFile(declaration, updatedAt),
      ),
    };
  }
}
