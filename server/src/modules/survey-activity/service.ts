import { getResponseTitle } from "@cairnfield/form-engine";
import type { Database } from "../../db/database.ts";
import { restoreFormState } from "../datasets/stored-answers.ts";
import { CompiledSurveyCache } from "../surveys/compiled-survey-cache.ts";
import { selectOrganizationWebhooks } from "../webhooks/queries.ts";
import type { Webhook } from "../webhooks/schemas.ts";
import { selectLatestResponses, selectMultilingualDraftKeys, type LatestResponseRow } from "./queries.ts";
import {
  LATEST_RESPONSE_COUNT,
  type IncompleteTranslation,
  type LatestResponse,
  type SurveyAlerts,
} from "./schemas.ts";
import { TranslationCache } from "./translation-cache.ts";

function isFailingWebhook({ isPaused, lastAttempt, failedCount }: Webhook): boolean {
  return !isPaused && (lastAttempt?.isSuccessful === false || failedCount > 0);
}

export class SurveyActivityService {
  private readonly surveyCache: CompiledSurveyCache;
  private readonly translationCache: TranslationCache;

  constructor(private readonly database: Database) {
    this.surveyCache = new CompiledSurveyCache(database);
    this.translationCache = new TranslationCache(database);
  }

  async listLatestResponses(orgId: string): Promise<LatestResponse[]> {
    const rows = await selectLatestResponses(this.database, orgId, LATEST_RESPONSE_COUNT);
    return Promise.all(rows.map((row) => this.describeResponse(row)));
  }

  async getAlerts(orgId: string): Promise<SurveyAlerts> {
    const webhooks = await selectOrganizationWebhooks(this.database, orgId);
    return {
      failingWebhooks: webhooks.filter(isFailingWebhook),
      incompleteTranslations: await this.listIncompleteTranslations(orgId),
    };
  }

  private async describeResponse(row: LatestResponseRow): Promise<LatestResponse> {
    const { id, surveyId, surveyVersion, authorName, receivedAt } = row;
    const survey = await this.surveyCache.findCompiledSurvey(surveyId, surveyVersion);
    const title =
      survey && getResponseTitle(survey, restoreFormState(survey, row), survey.definition.defaultLang);
    return { id, surveyId, title: title ?? null, authorName, receivedAt: receivedAt.toISOString() };
  }

  /** Reads one draft at a time, because a definition can be megabytes long. */
  private async listIncompleteTranslations(orgId: string): Promise<IncompleteTranslation[]> {
    const translations: IncompleteTranslation[] = [];
    for (const draftKey of await selectMultilingualDraftKeys(this.database, orgId)) {
      translations.push(...(await this.translationCache.listIncompleteTranslations(draftKey)));
    }
    return translations;
  }
}
