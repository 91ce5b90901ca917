import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Notice } from "@/components/ui/notice";
import { useDeviceServices } from "@/contexts/services-context";
import { useLocationTracker } from "@/hooks/use-location";
import { useToast } from "@/hooks/use-toast";
import type { LocationBlocker } from "@/lib/services/location-tracker";

interface LocationBlockerNoticeProps {
  blocker: LocationBlocker;
  /** What the user can do without GPS. */
  alternative?: string;
}

/** Why there is no GPS, with the action that restores it. */
export function LocationBlockerNotice({ blocker, alternative }: LocationBlockerNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useDeviceServices();
  const { showToast } = useToast();
  const tracker = useLocationTracker();
  const remedies: Record<LocationBlocker, () => Promise<void>> = {
    undetermined: () => tracker.requestPermission(),
    denied: () => permissions.openSystemSettings(),
    approximate: () => permissions.openSystemSettings(),
    disabled: () => tracker.requestEnable(),
  };

  // iOS lets an app open only its own settings page, so the text gives the way to the system's switch.
  const isManualSetting = blocker === "disabled" && Platform.OS === "ios";
  const message = t(
    isManualSetting ? "location.blockers.disabled.iosMessage" : `location.blockers.${blocker}.message`,
  );

  function applyRemedy(): void {
    remedies[blocker]().catch((error: unknown) => {
      console.warn(`the remedy for location blocker "${blocker}" failed`, error);
      showToast("error", t("media.settingsUnavailable"));
    });
  }

  return (
    <Notice
      tone="warning"
      icon="warning"
      title={t(`location.blockers.${blocker}.title`)}
      message={[message, alternative].filter(Boolean).join(" ")}
      action={{
        label: t(`location.blockers.${blocker}.action`),
        icon: "settings-outline",
        onPress: applyRemedy,
      }}
    />
  );
}
