import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ScreenProps } from "@/app/routes";
import { SessionExpiredNotice } from "@/components/account/session-expired-notice";
import { ConnectionNotice } from "@/components/responses/connection-notice";
import { ResponseCard } from "@/components/responses/response-card";
import { SentDownloadButton } from "@/components/responses/sent-download-button";
import { STATUS_APPEARANCE } from "@/components/responses/status-appearance";
import { StatusTabs } from "@/components/responses/status-tabs";
import { CardList } from "@/components/shared/card-list";
import { BottomBar, Screen } from "@/components/shared/screen";
import { ScreenHeader } from "@/components/shared/screen-header";
import { LoadingState, LocalErrorState, StateMessage } from "@/components/shared/state-message";
import { SurveyVersionLine } from "@/components/survey-list/survey-version-line";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { spacing } from "@/constants/design-tokens";
import { useResponseCounts } from "@/hooks/use-response-counts";
import { useSentDownload } from "@/hooks/use-sent-download";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { useToast } from "@/hooks/use-toast";
import type { ResponseSummary } from "@/lib/db/repositories/response-repository";
import { getStoredStatuses } from "@/lib/services/response-counts";
import { selectAccount, selectIsSessionExpired } from "@/store/auth-slice";
import { getFormTarget, type FormTarget } from "@/store/form-slice";
import { useListResponsesInfiniteQuery, useListSurveysQuery } from "@/store/local-data-api";
import { requeueResponses } from "@/store/service-thunks";
import { selectIsNetworkBlocked, selectIsOffline } from "@/store/sync-slice";

export function ResponseListScreen({ navigation, route }: ScreenProps<"ResponseList">): ReactNode {
  const { surveyId, status } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const accountId = useAppSelector(selectAccount).id;
  const isNetworkBlocked = useAppSelector(selectIsNetworkBlocked);
  const isOffline = useAppSelector(selectIsOffline);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const { data: surveys = [] } = useListSurveysQuery(accountId);
  const survey = surveys.find(({ id }) => id === surveyId);
  const sentDownload = useSentDownload(surveyId);
  const counts = useResponseCounts(surveyId);
  const listQuery = useListResponsesInfiniteQuery({
    accountId,
    surveyId,
    statuses: getStoredStatuses(status),
  });
  const hasQueuedResponses = (status === "outbox" || status === "failed") && counts[status] > 0;

  function openForm(target: FormTarget): void {
    if (navigation.isFocused()) navigation.navigate("Form", target);
  }

  function openResponse(response: ResponseSummary): void {
    if (response.status === "draft") openForm(getFormTarget(response));
    else navigation.navigate("ResponseDetail", { responseId: response.id });
  }

  function renderCard(response: ResponseSummary): ReactElement {
    return (
      <ResponseCard
        response={response}
        surveyTitle={survey ? undefined : surveys.find(({ id }) => id === response.surveyId)?.title}
        onPress={() => openResponse(response)}
        onOpenForm={openForm}
      />
    );
  }

  function renderEmptyState(): ReactElement {
    if (listQuery.isError) return <LocalErrorState onRetry={() => void listQuery.refetch()} />;
    if (!listQuery.currentData) return <LoadingState />;
    return (
      <StateMessage
        // An empty Failed list is good news, so it must not look like an error.
        {...STATUS_APPEARANCE[status === "failed" ? "sent" : status]}
        title={t(`responses.empty.${status}.title`)}
        message={t(`responses.empty.${status}.message`)}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={survey?.title ?? t("responses.allSurveys")}
        subtitle={survey && <SurveyVersionLine survey={survey} variant="caption" />}
        onBack={() => navigation.goBack()}
      />
      <CardList
        items={listQuery.currentData?.pages.flat() ?? []}
        renderCard={renderCard}
        header={
          <View style={styles.listHeader}>
            <StatusTabs
              counts={counts}
              selectedStatus={status}
              onSelect={(selectedStatus) => navigation.setParams({ status: selectedStatus })}
            />
            {hasQueuedResponses && <ConnectionNotice status={status} responseCount={counts[status]} />}
            {status === "sent" && isOffline && (
              <Notice
                tone="warning"
                icon="cloud-offline-outline"
                title={t("sync.offlineTitle")}
                message={t("responses.offline.sent")}
              />
            )}
            {(hasQueuedResponses || status === "sent") && (
              <SessionExpiredNotice onSignIn={() => navigation.navigate("RenewSession")} />
            )}
          </View>
        }
        emptyState={renderEmptyState()}
        onRefresh={status === "sent" ? sentDownload.downloadNewestPage : undefined}
        isRefreshing={sentDownload.isBusy}
        onEndReached={listQuery.hasNextPage ? () => void listQuery.fetchNextPage() : undefined}
      />
      {status === "sent" && (
        <BottomBar contentStyle={styles.bottomBar}>
          <SentDownloadButton download={sentDownload} />
        </BottomBar>
      )}
      {hasQueuedResponses && (
        <BottomBar contentStyle={styles.bottomBar}>
          <Button
            label={t("responses.sendAll")}
            icon={isNetworkBlocked ? "cloud-offline-outline" : "cloud-upload-outline"}
            isDisabled={isNetworkBlocked || isSessionExpired}
            onPress={() => void dispatch(requeueResponses({ accountId, surveyId })).catch(showError)}
          />
        </BottomBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.md, paddingTop: 6 },
  bottomBar: { paddingHorizontal: spacing.lg },
});
