import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice";
import type { AttachmentDownload } from "@/hooks/use-attachment-uri";

interface MissingFileNoticeProps {
  /** Undefined when the file was removed from outside the app before it was sent. */
  download: AttachmentDownload | undefined;
  onClear?: () => void;
}

export function MissingFileNotice({ download, onClear }: MissingFileNoticeProps): ReactNode {
  const { t } = useTranslation();
  const clearAction = onClear && { label: t("form.clearAnswer"), onPress: onClear };

  if (download) {
    const { isInProgress, retryDownload } = download;
    return (
      <Notice
        tone="info"
        icon="cloud-download-outline"
        title={t("media.remoteFile.title")}
        message={t(isInProgress ? "surveys.downloading" : "media.remoteFile.message")}
        action={{ label: t("media.remoteFile.action"), isBusy: isInProgress, onPress: retryDownload }}
        secondaryAction={clearAction}
      />
    );
  }
  return (
    <Notice
      tone="error"
      icon="alert-circle-outline"
      title={t("media.missingFile.title")}
      message={t("media.missingFile.message")}
      action={clearAction}
    />
  );
}
