import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { navigateToResponse, type ScreenProps } from "@/app/routes";
import { ResponseMap } from "@/components/map/response-map";
import { Screen, ScreenScrollView } from "@/components/shared/screen";
import { ScreenHeader } from "@/components/shared/screen-header";
import { LoadingState, LocalErrorState } from "@/components/shared/state-message";
import { useResponseLocations } from "@/hooks/use-response-locations";
import { useAppSelector } from "@/hooks/use-store";
import { useSurvey } from "@/hooks/use-survey";
import { selectAccount } from "@/store/auth-slice";

export function ResponseMapScreen({ navigation, route }: ScreenProps<"ResponseMap">): ReactNode {
  const { t } = useTranslation();
  const key = { accountId: useAppSelector(selectAccount).id, surveyId: route.params.surveyId };
  const survey = useSurvey(key.surveyId);
  const { locations, hasReadFailed, retryRead } = useResponseLocations(key);

  if (!survey || !locations) {
    return (
      <Screen>
        <ScreenHeader title={t("map.responses.title")} onBack={() => navigation.goBack()} />
        <ScreenScrollView>
          {hasReadFailed ? <LocalErrorState onRetry={retryRead} /> : <LoadingState />}
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <ResponseMap
      survey={survey}
      locations={locations}
      onOpenResponse={(response) => navigateToResponse(navigation, { ...key, ...response })}
      onBack={() => navigation.goBack()}
    />
  );
}
