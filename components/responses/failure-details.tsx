import { skipToken } from "@reduxjs/toolkit/query/react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useColors } from "@/contexts/theme-context";
import { useFailureText } from "@/hooks/use-failure-text";
import { hasProblemCode, type RequestFailure } from "@/lib/api/request-failure";
import type { SurveyVersionKey } from "@/lib/db/repositories/survey-version-repository";
import { useListQuestionLabelsQuery } from "@/store/local-data-api";

// The server holds something else under this response's id, so a retry cannot succeed.
const CONFLICT_CODES = ["response_already_received", "revision_conflict", "response_id_taken"] as const;

export interface FailureActions {
  onEdit: () => void;
  onRetry: () => void;
  onSendAsNew: () => void;
}

interface FailureDetailsProps extends FailureActions {
  failure: RequestFailure;
  surveyVersionKey: SurveyVersionKey;
}

export function FailureDetails({
  failure,
  surveyVersionKey,
  onEdit,
  onRetry,
  onSendAsNew,
}: FailureDetailsProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const describeFailure = useFailureText();
  const questionNames = "questionNames" in failure ? failure.questionNames : undefined;
  const { currentData: questionLabels = [] } = useListQuestionLabelsQuery(
    questionNames ? { ...surveyVersionKey, questionNames } : skipToken,
  );
  const isConflict = CONFLICT_CODES.some((code) => hasProblemCode(failure, code));

  return (
    <>
      <View>
        <Text variant="secondaryStrong" color={colors.tones.error.foreground}>
          {describeFailure(failure)}
        </Text>
        {questionLabels.length > 0 && (
          <Text variant="secondary" numberOfLines={4}>
            {t("responses.checkQuestions", { questionLabels: questionLabels.join(" · ") })}
          </Text>
        )}
        <Text variant="secondary" isMuted>
          {t(isConflict ? "responses.conflictAdvice" : "responses.safeOnDevice")}
        </Text>
      </View>
      <Row gap="sm" isWrapping>
        <Button
          label={t("responses.edit")}
          icon="create-outline"
          variant="outline"
          isCompact
          onPress={onEdit}
          style={styles.action}
        />
        <Button
          label={t(isConflict ? "responses.sendAsNew" : "responses.retry")}
          icon={isConflict ? "add-circle-outline" : "refresh-outline"}
          variant="tonal"
          isCompact
          onPress={isConflict ? onSendAsNew : onRetry}
          style={styles.action}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: "45%" },
});
