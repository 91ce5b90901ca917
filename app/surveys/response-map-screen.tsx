import type { ReactNode } from "react";
import { navigateToResponse, type ScreenProps } from "@/app/routes";
import { ResponseMap } from "@/components/map/response-map";
import { Screen } from "@/components/shared/screen";
import { ScreenHeader } from "@/components/shared/screen-header";
import { LoadingState } from "@/components/shared/state-message";
import { useResponseLocations } from "@/hooks/use-response-locations";
import { useAppSelector } from "@/hooks/use-store";
import { useSurvey } from "@/hooks/use-survey";
import { selectAccount } from "@/store/auth-slice";

export function ResponseMapScreen({ navigation, route }: ScreenProps<"ResponseMap">): ReactNode {
  const key = { accountId: useAppSelector(selectAccount).id, surveyId: route.params.surveyId };
  const survey = useSurvey(key.surveyId);
  const locations = useResponseLocations(key);

  if (!survey || !locations) {
    return (
      <Screen>
        <ScreenHeader onBack={() => navigation.goBack()} />
        <LoadingState />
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
