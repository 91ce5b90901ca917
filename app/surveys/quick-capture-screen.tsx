import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/routes";
import { CapturePad } from "@/components/quick-capture/capture-pad";
import { Screen, ScreenScrollView } from "@/components/shared/screen";
import { ScreenHeader } from "@/components/shared/screen-header";
import { LoadingState, LocalErrorState, StateMessage } from "@/components/shared/state-message";
import { Text } from "@/components/ui/text";
import { useAppSelector } from "@/hooks/use-store";
import { useSurvey } from "@/hooks/use-survey";
import { acceptsNewResponses } from "@/lib/services/survey-service";
import { selectAccount } from "@/store/auth-slice";
import { useFindQuickCaptureSetupQuery } from "@/store/location-api";

export function QuickCaptureScreen({ navigation, route }: ScreenProps<"QuickCapture">): ReactNode {
  const { t } = useTranslation();
  const surveyKey = { accountId: useAppSelector(selectAccount).id, surveyId: route.params.surveyId };
  const survey = useSurvey(surveyKey.surveyId);
  const { data: setup, isError, refetch } = useFindQuickCaptureSetupQuery(surveyKey);

  function renderContent(): ReactNode {
    if (setup === undefined || !survey) {
      return (
        <ScreenScrollView>
          {isError ? <LocalErrorState onRetry={() => void refetch()} /> : <LoadingState />}
        </ScreenScrollView>
      );
    }
    if (setup === null || !acceptsNewResponses(survey)) {
      return (
        <ScreenScrollView>
          <StateMessage
            icon="lock-closed-outline"
            tone="warning"
            title={t("quickCapture.unavailable.title")}
            message={t("quickCapture.unavailable.message")}
            action={{
              label: t("result.backToSurvey"),
              icon: "arrow-back",
              onPress: () => navigation.goBack(),
            }}
          />
        </ScreenScrollView>
      );
    }
    return (
      <CapturePad
        surveyKey={surveyKey}
        setup={setup}
        onOpenDraft={(responseId) => navigation.navigate("Form", { ...surveyKey, responseId })}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t("quickCapture.title")}
        subtitle={
          <Text variant="caption" isMuted numberOfLines={1}>
            {survey?.title}
          </Text>
        }
        onBack={() => navigation.goBack()}
      />
      {renderContent()}
    </Screen>
  );
}
