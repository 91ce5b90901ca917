import type { ApiClient } from "@/lib/api/client";
import { hasProblemCode, RequestError } from "@/lib/api/request-failure";
import { fetchPublicSurvey } from "@/lib/api/surveys";
import type { AccountRepository } from "@/lib/db/repositories/account-repository";
import type { SurveyKey, SurveyRepository } from "@/lib/db/repositories/survey-repository";
import type { SurveyVersionRepository } from "@/lib/db/repositories/survey-version-repository";
import type { Clock } from "@/lib/device/clock";
import type { ServiceEvents } from "./service-events";
import type { WebMapService } from "./web-map-service";

const UPDATE_TIMEOUT_MS = 5000;

interface PublicSurveyDependencies {
  apiClient: ApiClient;
  webMapService: WebMapService;
  accountRepository: AccountRepository;
  surveyRepository: SurveyRepository;
  surveyVersionRepository: SurveyVersionRepository;
  clock: Clock;
  events: ServiceEvents;
  createUuid: () => string;
  cloudPortalUrl: string | undefined;
}

/** Public surveys and their responses belong to the anonymous account of their server. */
export class PublicSurveyService {
  constructor(private readonly dependencies: PublicSurveyDependencies) {}

  /** Downloads the survey. One that is already stored opens even when the server does not answer. */
  async openSurvey(baseUrl: string, code: string): Promise<SurveyKey> {
    const { surveyRepository, events } = this.dependencies;
    const storedSurveys = await surveyRepository.listPublicSurveys();
    const stored = storedSurveys.find(
      (survey) => survey.portalUrl === baseUrl && survey.publicCode === code && !survey.isClosed,
    );
    try {
      return await this.downloadSurvey(baseUrl, code, stored && UPDATE_TIMEOUT_MS);
    } catch (error) {
      if (!stored || !(error instanceof RequestError)) throw error;
      const storedKey = { accountId: stored.accountId, surveyId: stored.id };
      const isWithdrawn =
        hasProblemCode(error.failure, "not_found") || hasProblemCode(error.failure, "survey_closed");
      if (!isWithdrawn) return storedKey;

      await surveyRepository.updateSurvey(storedKey, { isClosed: true });
      events.emit("surveysChanged");
      throw error;
    }
  }

  async downloadSurvey(baseUrl: string, code: string, timeoutMs?: number): Promise<SurveyKey> {
    const { apiClient, accountRepository, surveyRepository, surveyVersionRepository, clock, events } =
      this.dependencies;
    const { id, title, orgName, version, definition, webMap } = await fetchPublicSurvey(
      apiClient,
      baseUrl,
      code,
      timeoutMs,
    );
    const { id: accountId } = await accountRepository.upsertAccount({
      id: this.dependencies.createUuid(),
      portalKind: baseUrl === this.dependencies.cloudPortalUrl ? "cloud" : "selfHosted",
      portalUrl: baseUrl,
      role: "anonymous",
      userId: "",
      email: "",
      displayName: "",
      orgId: "",
      orgName,
    });
    await surveyRepository.upsertPublicSurvey({
      accountId,
      id,
      title,
      latestVersion: version,
      publicCode: code,
    });
    const downloadedAt = clock.getCurrentTime().toISOString();
    await surveyVersionRepository.insertVersion({
      accountId,
      surveyId: id,
      version,
      definition,
      downloadedAt,
    });
    const key = { accountId, surveyId: id };
    if (webMap) await this.dependencies.webMapService.storeWebMap(key, webMap);
    events.emit("surveysChanged");
    return key;
  }
}
