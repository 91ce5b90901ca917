import { normalizeSearchText } from "@cairnfield/form-text";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/routes";
import { AccountBar } from "@/components/account/account-bar";
import { SessionExpiredNotice } from "@/components/account/session-expired-notice";
import { CardList } from "@/components/shared/card-list";
import { Screen } from "@/components/shared/screen";
import { LoadingState, LocalErrorState } from "@/components/shared/state-message";
import { SurveyCard } from "@/components/survey-list/survey-card";
import { SurveyListEmptyState } from "@/components/survey-list/survey-list-empty-state";
import { SurveyListNotice } from "@/components/survey-list/survey-list-notice";
import { SurveyOverview } from "@/components/survey-list/survey-overview";
import { Button } from "@/components/ui/button";
import { SearchField } from "@/components/ui/search-field";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import {
  countQueuedResponses,
  countUnsentResponses,
  sumResponseCounts,
  type ListedStatus,
} from "@/lib/services/response-counts";
import { selectAccount } from "@/store/auth-slice";
import { useCountResponsesQuery, useCountSentTodayQuery, useListSurveysQuery } from "@/store/local-data-api";
import { refreshSurveys } from "@/store/surveys-slice";
import { selectIsOffline } from "@/store/sync-slice";

export function MySurveysScreen({ navigation }: ScreenProps<"MySurveys">): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  const isOffline = useAppSelector(selectIsOffline);
  const surveysQuery = useListSurveysQuery(account.id);
  const { data: sentTodayCount = 0 } = useCountSentTodayQuery(account.id);
  const { data: responseCounts = [] } = useCountResponsesQuery(account.id);
  const counts = sumResponseCounts(responseCounts);
  const [searchQuery, setSearchQuery] = useState("");
  const isRefreshing = useAppSelector((state) => state.surveys.refreshStatus === "refreshing");

  const availableSurveys = (surveysQuery.data ?? [])
    .filter(
      (survey) => survey.isShared || countUnsentResponses(sumResponseCounts(responseCounts, survey.id)) > 0,
    )
    .filter((survey) => !isOffline || survey.downloadedVersion !== null);
  const matchingSurveys = availableSurveys
    .filter((survey) => normalizeSearchText(survey.title).includes(normalizeSearchText(searchQuery)))
    .sort((first, second) => first.title.localeCompare(second.title));
  const hasSurveys = availableSurveys.length > 0;

  function openResponseList(status: ListedStatus): void {
    navigation.navigate("ResponseList", { status });
  }

  function renderEmptyState(): ReactElement {
    if (surveysQuery.isFetching) return <LoadingState />;
    if (surveysQuery.isError) return <LocalErrorState onRetry={() => void surveysQuery.refetch()} />;
    return (
      <SurveyListEmptyState isSearching={hasSurveys} onRefresh={() => void dispatch(refreshSurveys())} />
    );
  }

  return (
    <Screen>
      <AccountBar
        account={account}
        queuedCount={countQueuedResponses(counts)}
        onOpenQueue={() => openResponseList(counts.outbox === 0 && counts.failed > 0 ? "failed" : "outbox")}
        onOpenSettings={() => navigation.navigate("Settings")}
      />
      <CardList
        items={matchingSurveys}
        renderCard={(survey) => (
          <SurveyCard
            survey={survey}
            onOpen={() => navigation.navigate("SurveyHome", { surveyId: survey.id })}
          />
        )}
        header={
          <>
            <SurveyOverview counts={counts} sentTodayCount={sentTodayCount} onSelect={openResponseList} />
            <SessionExpiredNotice onSignIn={() => navigation.navigate("RenewSession")} />
            {hasSurveys && <SurveyListNotice />}
            {hasSurveys && (
              <SearchField label={t("surveys.search")} query={searchQuery} onChangeQuery={setSearchQuery} />
            )}
          </>
        }
        emptyState={renderEmptyState()}
        ListFooterComponent={
          <Button
            label={t("public.title")}
            icon="globe-outline"
            variant="plain"
            onPress={() => navigation.navigate("PublicEntry")}
          />
        }
        isRefreshing={isRefreshing}
        onRefresh={() => void dispatch(refreshSurveys())}
      />
    </Screen>
  );
}
