import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice";
import { usePreferenceUpdater } from "@/hooks/use-preference-updater";
import { useAppSelector } from "@/hooks/use-store";
import { selectIsOffline, selectIsWaitingForWifi } from "@/store/sync-slice";

interface ConnectionNoticeProps {
  status: "outbox" | "failed";
  responseCount: number;
}

/** Says why queued responses cannot use the network. Renders nothing when they can. */
export function ConnectionNotice({ status, responseCount: count }: ConnectionNoticeProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const isWaitingForWifi = useAppSelector(selectIsWaitingForWifi);
  const updatePreferences = usePreferenceUpdater();
  if (!isOffline && !isWaitingForWifi) return null;

  return (
    <Notice
      tone="warning"
      icon={isOffline ? "cloud-offline-outline" : "wifi-outline"}
      title={t(isOffline ? "sync.offlineTitle" : "sync.cellularTitle")}
      message={t(isWaitingForWifi ? "responses.waitingForWifi" : `responses.offline.${status}`, { count })}
      action={
        isOffline
          ? undefined
          : { label: t("sync.allowCellular"), onPress: () => updatePreferences({ isWifiOnly: false }) }
      }
    />
  );
}
