import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Panel } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/design-tokens";
import { useSurvey } from "@/hooks/use-survey";
import type { ResponseSummary } from "@/lib/db/repositories/response-repository";
import { formatByteCount } from "@/lib/i18n/quantity-text";
import { RETRY_DELAYS_MS } from "@/lib/services/retry-policy";
import { FailureDetails, type FailureActions } from "./failure-details";
import { ResponseHeading } from "./response-heading";
import { ResponseStatusPill } from "./response-status-pill";
import { isUploadStarted, UploadProgress } from "./upload-progress";

interface ResponseCardProps extends FailureActions {
  response: ResponseSummary;
  /** For a list that spans surveys. */
  hasSurveyTitle: boolean;
}

function getCaption(t: TFunction, response: ResponseSummary): string {
  const { status, nextAttemptAt, attemptCount, attachmentCount, attachmentBytes, uploadedCount } = response;
  if (status === "failed" && nextAttemptAt) {
    return t("responses.retryNumber", { attemptCount, retryCount: RETRY_DELAYS_MS.length });
  }
  if (isUploadStarted(response))
    return t("responses.uploadedCount", { uploadedCount, count: attachmentCount });
  if (status === "outbox" && attachmentCount > 0) return formatByteCount(t, attachmentBytes);
  return t("surveys.version", { version: response.surveyVersion });
}

export function ResponseCard({ response, hasSurveyTitle, ...actions }: ResponseCardProps): ReactNode {
  const { t } = useTranslation();
  const { status, failure, accountId, surveyId, surveyVersion } = response;
  const survey = useSurvey(surveyId);
  const isDraft = status === "draft";

  return (
    <Panel onPress={isDraft ? actions.onEdit : undefined} style={styles.card}>
      <ResponseHeading
        response={response}
        surveyTitle={hasSurveyTitle ? survey?.title : undefined}
        hasChevron={isDraft}
      />
      <Row gap="sm" justify="space-between" isWrapping>
        <ResponseStatusPill response={response} />
        <Text variant="caption" isMuted>
          {getCaption(t, response)}
        </Text>
      </Row>
      <UploadProgress response={response} />
      {status === "failed" && failure && (
        <FailureDetails
          failure={failure}
          surveyVersionKey={{ accountId, surveyId, surveyVersion }}
          {...actions}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.lg },
});
