import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice, type NoticeAction } from "@/components/ui/notice";
import { useDeviceServices } from "@/contexts/services-context";
import { useToast } from "@/hooks/use-toast";

interface PermissionNoticeProps {
  questionType: "photo" | "audio" | "barcode";
  /** A way to answer that does not need the permission. */
  alternative?: NoticeAction;
}

export function PermissionNotice({ questionType, alternative }: PermissionNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useDeviceServices();
  const { showToast } = useToast();

  function openSettings(): void {
    permissions.openSystemSettings().catch((error: unknown) => {
      console.warn("opening the system settings failed", error);
      showToast("error", t("media.settingsUnavailable"));
    });
  }

  return (
    <Notice
      tone="warning"
      icon="warning"
      title={t(questionType === "audio" ? "media.microphoneOff" : "media.cameraOff")}
      message={t(`media.${questionType}.permission`)}
      action={{ label: t("media.openSettings"), icon: "settings-outline", onPress: openSettings }}
      secondaryAction={alternative}
    />
  );
}
