import type { IconType } from "react-icons";
import { IoAlertCircleOutline, IoCreateOutline, IoEyeOffOutline, IoLanguageOutline } from "react-icons/io5";
import type { IncompleteTranslation, SurveyAlerts, SurveyOverview } from "~/api/surveys";
import type { Webhook } from "~/api/webhooks";
import { getDeliveryLogPath } from "~/features/integrations/webhooks/delivery-log-path";
import { formatEndpoint } from "~/features/integrations/webhooks/webhook-text";
import { isSharedWithAnyone } from "~/features/sharing/access-summary";
import { getSurveyStatus } from "~/features/survey/survey-appearance";
import { getTranslationPath } from "~/features/translations/translation-path";
import { getEnglishLanguageName } from "~/text/language-names";
import { formatCount, formatTimeAgo } from "~/text/quantities";
import type { Tone } from "~/theme/theme";

export interface AttentionItem {
  survey: SurveyOverview;
  icon: IconType;
  tone: Tone;
  title: string;
  detail: string;
  actionLabel: string;
  /** Unique among the items. */
  path: string;
}

function describeBacklog({ failedCount, pendingCount }: Webhook): string {
  if (failedCount > 0) return `${formatCount(failedCount, "event")} not delivered`;
  return pendingCount > 0
    ? `${formatCount(pendingCount, "event")} waiting, none lost`
    : "The last attempt failed";
}

function buildWebhookItem(survey: SurveyOverview, webhook: Webhook): AttentionItem {
  const problem = webhook.lastAttempt?.isSuccessful ? "missed some events" : "is failing";
  return {
    survey,
    icon: IoAlertCircleOutline,
    tone: "error",
    title: `Webhook to ${formatEndpoint(webhook.url)} ${problem}`,
    detail: describeBacklog(webhook),
    actionLabel: "View log",
    path: getDeliveryLogPath(survey.id, webhook.id),
  };
}

function buildSharingItem(survey: SurveyOverview): AttentionItem {
  return {
    survey,
    icon: IoEyeOffOutline,
    tone: "warning",
    title: "Published, but not shared with anyone",
    detail: "No member sees it",
    actionLabel: "Share",
    path: `/surveys/${survey.id}/share`,
  };
}

function buildDraftItem(survey: SurveyOverview): AttentionItem {
  return {
    survey,
    icon: IoCreateOutline,
    tone: "info",
    title: `Version ${(survey.version ?? 0) + 1} is not published yet`,
    detail: formatTimeAgo(survey.updatedAt),
    actionLabel: "Review",
    path: `/surveys/${survey.id}/design`,
  };
}

function buildTranslationItem(
  survey: SurveyOverview,
  { language, missingTextCount }: IncompleteTranslation,
): AttentionItem {
  const name = getEnglishLanguageName(language);
  return {
    survey,
    icon: IoLanguageOutline,
    tone: "warning",
    title: `${formatCount(missingTextCount, `${name} translation is`, `${name} translations are`)} missing`,
    detail: `${getEnglishLanguageName(survey.defaultLang)} is shown instead`,
    actionLabel: "Translate",
    path: getTranslationPath(survey.id, language),
  };
}

/** Most urgent first. An alert whose survey is not in `surveys` is left out. */
export function listAttentionItems(
  surveys: SurveyOverview[],
  { failingWebhooks, incompleteTranslations }: SurveyAlerts,
): AttentionItem[] {
  const publishedSurveys = surveys.filter((survey) => getSurveyStatus(survey) === "published");
  return [
    ...surveys.flatMap((survey) =>
      failingWebhooks
        .filter(({ surveyId }) => surveyId === survey.id)
        .map((webhook) => buildWebhookItem(survey, webhook)),
    ),
    ...publishedSurveys.filter((survey) => !isSharedWithAnyone(survey)).map(buildSharingItem),
    ...publishedSurveys.filter((survey) => survey.hasUnpublishedChanges).map(buildDraftItem),
    ...surveys.flatMap((survey) =>
      incompleteTranslations
        .filter(({ surveyId }) => surveyId === survey.id)
        .map((translation) => buildTranslationItem(survey, translation)),
    ),
  ];
}
