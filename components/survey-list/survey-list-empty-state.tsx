import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LoadingState, StateMessage } from "@/components/shared/state-message";
import { useAppSelector } from "@/hooks/use-store";
import { selectAccount, selectIsSessionExpired } from "@/store/auth-slice";
import { selectIsOffline } from "@/store/sync-slice";
import { NoSurveysIllustration } from "./no-surveys-illustration";

interface SurveyListEmptyStateProps {
  isSearching: boolean;
  onRefresh: () => void;
}

/** Says why the survey list is empty. "No surveys shared" is claimed only once the server has said so. */
export function SurveyListEmptyState({ isSearching, onRefresh }: SurveyListEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const { orgName } = useAppSelector(selectAccount);
  const isOffline = useAppSelector(selectIsOffline);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const refreshStatus = useAppSelector((state) => state.surveys.refreshStatus);
  const action = { label: t("surveys.checkAgain"), icon: "refresh-outline", onPress: onRefresh } as const;

  if (isSearching) {
    return (
      <StateMessage
        icon="search-outline"
        title={t("common.noMatches.title")}
        message={t("common.noMatches.message")}
      />
    );
  }
  if (isOffline) {
    return (
      <StateMessage
        icon="cloud-offline-outline"
        tone="warning"
        title={t("surveys.noneDownloaded.title")}
        message={t("surveys.noneDownloaded.message")}
      />
    );
  }
  // The notice above the list already says what to do.
  if (isSessionExpired) return null;
  if (refreshStatus === "failed") {
    return (
      <StateMessage
        icon="cloud-offline-outline"
        tone="warning"
        title={t("surveys.refreshFailed.title")}
        message={t("surveys.refreshFailed.advice")}
        action={action}
      />
    );
  }
  if (refreshStatus !== "succeeded") return <LoadingState />;
  return (
    <StateMessage
      illustration={<NoSurveysIllustration />}
      title={t("surveys.empty.title")}
      message={t("surveys.empty.message", { orgName })}
      action={action}
    />
  );
}
