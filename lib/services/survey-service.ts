import { compileSurvey, getLocalizedText, type CompiledSurvey } from "@cairnfield/form-engine";
import { findBestLanguage } from "@cairnfield/form-text";
import { fetchSurveys, fetchSurveyVersion } from "@/lib/api/surveys";
import type { Survey, SurveyKey, SurveyRepository } from "@/lib/db/repositories/survey-repository";
import type {
  SurveyVersionKey,
  SurveyVersionRepository,
} from "@/lib/db/repositories/survey-version-repository";
import type { Clock } from "@/lib/device/clock";
import type { AuthService } from "./auth-service";
import type { PreferenceService } from "./preference-service";
import type { ServiceEvents } from "./service-events";
import type { WebMapService } from "./web-map-service";

interface SurveyDependencies {
  authService: AuthService;
  preferenceService: PreferenceService;
  webMapService: WebMapService;
  surveyRepository: SurveyRepository;
  surveyVersionRepository: SurveyVersionRepository;
  clock: Clock;
  events: ServiceEvents;
  preferredLanguages: string[];
}

export function acceptsNewResponses({ isShared, isClosed }: Pick<Survey, "isShared" | "isClosed">): boolean {
  return isShared && !isClosed;
}

export function hasUpdate({ isShared, downloadedVersion, latestVersion }: Survey): boolean {
  return isShared && downloadedVersion !== null && downloadedVersion < latestVersion;
}

export class SurveyService {
  // A crew fills in the same survey many times in a row, so only the last compiled version is cached.
  private cachedSurvey: { cacheKey: string; survey: CompiledSurvey } | undefined;

  constructor(private readonly dependencies: SurveyDependencies) {}

  /** Stores the server's list of published surveys and returns the local list. Web maps refresh afterwards. */
  async refreshSurveyList(accountId: string): Promise<Survey[]> {
    const { authService, webMapService, surveyRepository, events } = this.dependencies;
    const summaries = await authService.callAsAccount(accountId, fetchSurveys);
    const publishedSurveys = summaries.flatMap(({ version, ...summary }) =>
      version === null ? [] : [{ ...summary, latestVersion: version }],
    );
    await surveyRepository.replaceSharedSurveys(accountId, publishedSurveys);
    events.emit("surveysChanged");
    const surveys = await surveyRepository.listSurveys(accountId);
    void webMapService.refreshWebMaps(accountId, surveys);
    return surveys;
  }

  /** Adds `requestedVersion`, or else the latest. Earlier versions stay, because drafts are bound to them. */
  async downloadSurvey(accountId: string, surveyId: string, requestedVersion?: number): Promise<void> {
    const { authService, webMapService, surveyVersionRepository, clock, events } = this.dependencies;
    const { version, definition, webMap } = await authService.callAsAccount(accountId, (client, connection) =>
      fetchSurveyVersion(client, connection, surveyId, requestedVersion),
    );
    const downloadedAt = clock.getCurrentTime().toISOString();
    await surveyVersionRepository.insertVersion({ accountId, surveyId, version, definition, downloadedAt });
    if (webMap && requestedVersion === undefined)
      await webMapService.storeWebMap({ accountId, surveyId }, webMap);
    events.emit("surveysChanged");
  }

  async downloadMissingVersion(key: SurveyVersionKey): Promise<void> {
    const { surveyRepository, surveyVersionRepository } = this.dependencies;
    if (await surveyVersionRepository.hasVersion(key)) return;
    // New responses start on the newest stored version, so an old one must not be the only one.
    const { isShared, downloadedVersion, latestVersion } = await surveyRepository.getSurvey(key);
    if (isShared && downloadedVersion === null && key.surveyVersion < latestVersion) {
      await this.downloadSurvey(key.accountId, key.surveyId);
    }
    await this.downloadSurvey(key.accountId, key.surveyId, key.surveyVersion);
  }

  async setLayerVisibility(key: SurveyKey, layerId: string, isVisible: boolean): Promise<void> {
    const { surveyRepository, events } = this.dependencies;
    await surveyRepository.setLayerVisibility(key, layerId, isVisible);
    events.emit("surveysChanged");
  }

  /** The language last chosen for the survey, or else the app's, the device's or the survey's default. */
  async chooseLanguage(key: SurveyKey, { definition }: CompiledSurvey): Promise<string> {
    const { surveyRepository, preferenceService, preferredLanguages } = this.dependencies;
    const { language: chosenLanguage } = await surveyRepository.getSurvey(key);
    if (chosenLanguage !== null && definition.languages.includes(chosenLanguage)) return chosenLanguage;
    const { language: appLanguage } = preferenceService.getPreferences();
    return (
      findBestLanguage(definition.languages, [appLanguage, ...preferredLanguages]) ?? definition.defaultLang
    );
  }

  /** The default-language labels of the named questions, in definition order. */
  async listQuestionLabels(key: SurveyVersionKey, questionNames: string[]): Promise<string[]> {
    const survey = await this.loadCompiledSurvey(key);
    const { questions, defaultLang } = survey.definition;
    return questions
      .filter(({ name }) => questionNames.includes(name))
      .map(({ name, labels }) => getLocalizedText(survey, labels, defaultLang) || name);
  }

  async loadCompiledSurvey(key: SurveyVersionKey): Promise<CompiledSurvey> {
    const cacheKey = `${key.accountId}/${key.surveyId}/${key.surveyVersion}`;
    if (this.cachedSurvey?.cacheKey !== cacheKey) {
      const definition = await this.dependencies.surveyVersionRepository.getDefinition(key);
      this.cachedSurvey = { cacheKey, survey: compileSurvey(definition) };
    }
    return this.cachedSurvey.survey;
  }
}
