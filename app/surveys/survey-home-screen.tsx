import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/routes";
import { SessionExpiredNotice } from "@/components/account/session-expired-notice";
import { RecentResponses } from "@/components/responses/recent-responses";
import { StatusTiles } from "@/components/responses/status-tiles";
import { Screen, ScreenScrollView } from "@/components/shared/screen";
import { ScreenHeader } from "@/components/shared/screen-header";
import { SurveyActions } from "@/components/survey-list/survey-actions";
import { SurveyVersionLine } from "@/components/survey-list/survey-version-line";
import { useResponseCounts } from "@/hooks/use-response-counts";
import { useAppSelector } from "@/hooks/use-store";
import { useSurvey } from "@/hooks/use-survey";
import type { ResponseSummary } from "@/lib/db/repositories/response-repository";
import { selectAccount } from "@/store/auth-slice";
import { getFormTarget } from "@/store/form-slice";
import { useListRecentResponsesQuery } from "@/store/local-data-api";

export function SurveyHomeScreen({ navigation, route }: ScreenProps<"SurveyHome">): ReactNode {
  const { surveyId } = route.params;
  const account = useAppSelector(selectAccount);
  const survey = useSurvey(surveyId);
  const { data: recentResponses } = useListRecentResponsesQuery({ accountId: account.id, surveyId });
  const counts = useResponseCounts(surveyId);

  function openResponse(response: ResponseSummary): void {
    if (response.status === "draft") navigation.navigate("Form", getFormTarget(response));
    else navigation.navigate("ResponseDetail", { responseId: response.id });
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
            onStartResponse={() => navigation.navigate("Form", { accountId: account.id, surveyId })}
          />
        )}
        <StatusTiles
          counts={counts}
          onSelect={(status) => navigation.navigate("ResponseList", { surveyId, status })}
        />
        {recentResponses && <RecentResponses responses={recentResponses} onSelect={openResponse} />}
      </ScreenScrollView>
    </Screen>
  );
}
