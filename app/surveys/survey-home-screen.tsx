import type { ReactNode } from "react";
import { navigateToResponse, type ScreenProps } from "@/app/routes";
import { SessionExpiredNotice } from "@/components/account/session-expired-notice";
import { ResponseMapPanel } from "@/components/map/response-map-panel";
import { RecentResponses } from "@/components/responses/recent-responses";
import { StatusTiles } from "@/components/responses/status-tiles";
import { Screen, ScreenScrollView } from "@/components/shared/screen";
import { ScreenHeader } from "@/components/shared/screen-header";
import { SurveyActions } from "@/components/survey-list/survey-actions";
import { SurveyVersionLine } from "@/components/survey-list/survey-version-line";
import { useResponseCounts } from "@/hooks/use-response-counts";
import { useResponseLocations } from "@/hooks/use-response-locations";
import { useAppSelector } from "@/hooks/use-store";
import { useSurvey } from "@/hooks/use-survey";
import { useHasGeopoint, useHasQuickCapture } from "@/hooks/use-survey-features";
import type { ResponseSummary } from "@/lib/db/repositories/response-repository";
import { selectAccount } from "@/store/auth-slice";
import { useListRecentResponsesQuery } from "@/store/local-data-api";

export function SurveyHomeScreen({ navigation, route }: ScreenProps<"SurveyHome">): ReactNode {
  const { surveyId } = route.params;
  const key = { accountId: useAppSelector(selectAccount).id, surveyId };
  const survey = useSurvey(surveyId);
  const hasGeopoint = useHasGeopoint(survey);
  const hasQuickCapture = useHasQuickCapture(survey);
  const { data: recentResponses } = useListRecentResponsesQuery(key);
  const counts = useResponseCounts(surveyId);
  const { locations } = useResponseLocations(key);
  const hasMap = hasGeopoint || hasQuickCapture || Boolean(locations?.length);

  function openResponse({ id, status }: Pick<ResponseSummary, "id" | "status">): void {
    navigateToResponse(navigation, { ...key, id, status });
  }

  return (
    <Screen>
      <ScreenHeader
        title={survey?.title}
        subtitle={survey && <SurveyVersionLine survey={survey} variant="caption" />}
        onBack={() => navigation.goBack()}
      />
      <ScreenScrollView>
        <SessionExpiredNotice onSignIn={() => navigation.navigate("RenewSession")} />
        {survey && (
          <SurveyActions
            survey={survey}
            onStartResponse={() => navigation.navigate("Form", key)}
            onStartQuickCapture={
              hasQuickCapture ? () => navigation.navigate("QuickCapture", { surveyId }) : undefined
            }
          />
        )}
        <StatusTiles
          counts={counts}
          onSelect={(status) => navigation.navigate("ResponseList", { surveyId, status })}
        />
        {hasMap && survey && locations && (
          <ResponseMapPanel
            survey={survey}
            locations={locations}
            onOpenResponse={openResponse}
            onOpenMap={() => navigation.navigate("ResponseMap", { surveyId })}
          />
        )}
        {recentResponses && !(hasMap && recentResponses.length === 0) && (
          <RecentResponses responses={recentResponses} onSelect={openResponse} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
