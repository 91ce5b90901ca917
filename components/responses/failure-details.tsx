import { skipToken } from "@reduxjs/toolkit/query/react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { useColors } from "@/contexts/theme-context";
import { describeFailureReason } from "@/hooks/use-failure-text";
import { classifyFailure } from "@/lib/services/failure-category";
import { useListQuestionLabelsQuery } from "@/store/local-data-api";
import { FailureActions, type FailureActionsProps } from "./failure-actions";

/** Why a failed response was not sent, and what the user can do. Renders nothing for any other status. */
export function FailureDetails({ response, onOpenForm }: FailureActionsProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { status, failure, accountId, surveyId, surveyVersion } = response;
  const questionNames = failure && "questionNames" in failure ? failure.questionNames : undefined;
  const { currentData: questionLabels = [] } = useListQuestionLabelsQuery(
    questionNames ? { accountId, surveyId, surveyVersion, questionNames } : skipToken,
  );
  const category = classifyFailure(response);
  if (status !== "failed" || !failure) return null;

  return (
    <>
      <View>
        <Text variant="secondaryStrong" color={colors.tones.error.foreground}>
          {category === "other"
            ? describeFailureReason(t, failure)
            : t(`responses.failures.${category}.reason`, { surveyVersion })}
        </Text>
        {questionLabels.length > 0 && (
          <Text variant="secondary" numberOfLines={4}>
            {t("responses.checkQuestions", { questionLabels: questionLabels.join(" · ") })}
          </Text>
        )}
        <Text variant="secondary" isMuted>
          {t(`responses.failures.${category}.advice`)}
        </Text>
      </View>
      <FailureActions response={response} onOpenForm={onOpenForm} />
    </>
  );
}
