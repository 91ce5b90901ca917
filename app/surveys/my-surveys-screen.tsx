import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl } from "react-native";
import type { ScreenProps } from "@/app/routes";
import { AccountBar } from "@/components/account/account-bar";
import { AccountSheet } from "@/components/account/account-sheet";
import { SessionExpiredNotice } from "@/components/account/session-expired-notice";
import { CardList } from "@/components/shared/card-list";
import { Screen } from "@/components/shared/screen";
import { LoadingState, LocalErrorState } from "@/components/shared/state-message";
import { SurveyCard } from "@/components/survey-list/survey-card";
import { SurveyListEmptyState } from "@/components/survey-list/survey-list-empty-state";
import { SurveyListNotice } from "@/components/survey-list/survey-list-notice";
import { SurveyOverview } from "@/components/survey-list/survey-overview";
import { SearchField } from "@/components/ui/search-field";
import { useColors } from "@/contexts/theme-context";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { useToast } from "@/hooks/use-toast";
import { normalizeSearchText } from "@/lib/i18n/search-text";
import {
  countQueuedResponses,
  countUnsentResponses,
  sumResponseCounts,
  type ListedStatus,
} from "@/lib/services/response-counts";
import { selectAccount } from "@/store/auth-slice";
import { signOut } from "@/store/auth-thunks";
import { useCountResponsesQuery, useCountSentTodayQuery, useListSurveysQuery } from "@/store/local-data-api";
import { refreshSurveys } from "@/store/surveys-slice";
import { selectIsOffline } from "@/store/sync-slice";

export function MySurveysScreen({ navigation }: ScreenProps<"MySurveys">): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const account = useAppSelector(selectAccount);
  const isOffline = useAppSelector(selectIsOffline);
  const surveysQuery = useListSurveysQuery(account.id);
  const { data: sentTodayCount = 0 } = useCountSentTodayQuery(account.id);
  const { data: responseCounts = [] } = useCountResponsesQuery(account.id);
  const counts = sumResponseCounts(responseCounts);
  const [searchQuery, setSearchQuery] = useState("");
  const [isPullRefreshing, setIsPullRefreshing] = useState(false);
  const [isAccountSheetOpen, setIsAccountSheetOpen] = useState(false);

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

  async function refreshOnPull(): Promise<void> {
    setIsPullRefreshing(true);
    await dispatch(refreshSurveys());
    setIsPullRefreshing(false);
  }

  function handleSignOut(): void {
    setIsAccountSheetOpen(false);
    dispatch(signOut()).catch(showError);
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
        onOpenAccount={() => setIsAccountSheetOpen(true)}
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
        refreshControl={
          <RefreshControl
            refreshing={isPullRefreshing}
            onRefresh={() => void refreshOnPull()}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        }
      />
      {isAccountSheetOpen && (
        <AccountSheet
          account={account}
          counts={counts}
          onSignOut={handleSignOut}
          onClose={() => setIsAccountSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
