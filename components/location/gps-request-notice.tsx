import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice";
import { useAccuracy } from "@/hooks/use-accuracy";
import type { GpsRequest } from "@/hooks/use-gps-request";
import type { LocationState } from "@/lib/services/location-tracker";
import { LocationBlockerNotice } from "./location-blocker-notice";

interface GpsRequestNoticeProps {
  request: GpsRequest;
  location: LocationState;
  /** What the user can do without GPS. */
  alternative?: string;
}

/** What a waiting "Use GPS" is waiting for. */
export function GpsRequestNotice({ request, location, alternative }: GpsRequestNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { thresholdText, getAccuracyText } = useAccuracy();
  const cancelAction = { label: t("common.cancel"), onPress: request.cancelRequest };

  if (location.status === "ready") {
    return (
      <Notice
        tone="info"
        icon="locate-outline"
        title={t("location.improving.title")}
        message={t("location.improving.message", { threshold: thresholdText })}
        // The accuracy changes every second, and a screen reader would speak each change of the title or message.
        action={{
          label: t("location.improving.action", { accuracy: getAccuracyText(location.geopoint) }),
          onPress: request.requestFix,
        }}
        secondaryAction={cancelAction}
      />
    );
  }
  if (location.status !== "searching") {
    return <LocationBlockerNotice blocker={location.status} alternative={alternative} />;
  }
  return (
    <Notice
      tone="info"
      icon="hourglass-outline"
      title={t("location.searching.title")}
      message={t("location.searching.message")}
      action={cancelAction}
    />
  );
}
