import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { refreshSurveys } from "@/store/surveys-slice";
import { selectIsOffline } from "@/store/sync-slice";

/** Says why the list may be incomplete. Renders nothing when it is current. */
export function SurveyListNotice(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const hasRefreshFailed = useAppSelector(
    (state) => state.surveys.refreshStatus === "failed" && !state.auth.isSessionExpired,
  );

  if (isOffline) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        title={t("sync.offlineTitle")}
        message={t("surveys.offlineMessage")}
      />
    );
  }
  if (!hasRefreshFailed) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      title={t("surveys.refreshFailed.title")}
      message={t("surveys.refreshFailed.message")}
      action={{ label: t("surveys.checkAgain"), onPress: () => void dispatch(refreshSurveys()) }}
    />
  );
}
