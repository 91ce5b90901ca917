import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import type { SentDownload } from "@/hooks/use-sent-download";
import { useAppSelector } from "@/hooks/use-store";
import { selectIsSessionExpired } from "@/store/auth-slice";
import { selectIsOffline } from "@/store/sync-slice";

export function SentDownloadButton({ download }: { download: SentDownload }): ReactNode {
  const { t } = useTranslation();
  const isUnavailable = useAppSelector((state) => selectIsOffline(state) || selectIsSessionExpired(state));
  const { status, isBusy, downloadEarlierPage, downloadNewestPage } = download;

  return (
    <Button
      label={t(`responses.download.${status}`)}
      icon={status === "complete" ? "cloud-done-outline" : "cloud-download-outline"}
      variant="tonal"
      isBusy={isBusy}
      isDisabled={isUnavailable}
      onPress={status === "hasEarlierPages" ? downloadEarlierPage : downloadNewestPage}
    />
  );
}
