import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { STATUS_APPEARANCE } from "@/components/responses/status-appearance";
import { Pill, type PillProps } from "@/components/ui/pill";
import { useAppSelector } from "@/hooks/use-store";
import { useSyncAnnouncement } from "@/hooks/use-sync-announcement";
import type { CountsByStatus } from "@/lib/services/response-counts";
import { selectIsSessionExpired } from "@/store/auth-slice";
import { selectIsOffline, selectIsWaitingForWifi } from "@/store/sync-slice";

interface SyncStatusPillProps {
  counts: CountsByStatus;
}

/** The most pressing fact about this device's contact with the server. */
function useSyncStatus(counts: CountsByStatus): PillProps {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const isWaitingForWifi = useAppSelector(selectIsWaitingForWifi);
  const refreshStatus = useAppSelector((state) => state.surveys.refreshStatus);

  if (isOffline) return { tone: "warning", icon: "cloud-offline-outline", label: t("sync.offline") };
  if (isSessionExpired) return { tone: "warning", icon: "pause-circle-outline", label: t("sync.paused") };
  if (isWaitingForWifi && counts.outbox > 0)
    return { tone: "warning", icon: "wifi-outline", label: t("responses.waitReason.wifi") };
  if (counts.failed > 0)
    return { ...STATUS_APPEARANCE.failed, label: t("responses.count.failed", { count: counts.failed }) };
  if (counts.outbox > 0) return { ...STATUS_APPEARANCE.outbox, label: t("responses.status.outbox") };
  if (refreshStatus === "failed")
    return { tone: "warning", icon: "cloud-offline-outline", label: t("sync.notChecked") };
  if (refreshStatus !== "succeeded") return { tone: "info", icon: "sync-outline", label: t("sync.checking") };
  return { ...STATUS_APPEARANCE.sent, label: t("sync.upToDate") };
}

/** My surveys stays mounted under every other screen of an account, so this announces for all of them. */
export function SyncStatusPill({ counts }: SyncStatusPillProps): ReactNode {
  const { t } = useTranslation();
  const status = useSyncStatus(counts);
  useSyncAnnouncement(t("sync.announcement", { status: status.label }));
  return <Pill {...status} />;
}
