import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "@/components/ui/pill";
import { useAccuracy } from "@/hooks/use-accuracy";
import type { LocationState } from "@/lib/services/location-tracker";

/** The receiver's state now, with its live accuracy. */
export function GpsPill({ location }: { location: LocationState }): ReactNode {
  const { t } = useTranslation();
  const { hasPoorAccuracy, getAccuracyText } = useAccuracy();
  if (location.status === "searching") {
    return <Pill tone="neutral" icon="hourglass-outline" label={t("location.gps.searching")} />;
  }
  if (location.status !== "ready")
    return <Pill tone="error" icon="ban-outline" label={t("location.gps.off")} />;

  const isPoor = hasPoorAccuracy(location.geopoint);
  const parts = [t(isPoor ? "location.gps.weak" : "location.gps.ready"), getAccuracyText(location.geopoint)];
  return (
    <Pill
      tone={isPoor ? "warning" : "success"}
      icon={isPoor ? "warning-outline" : "locate-outline"}
      label={parts.filter(Boolean).join(" · ")}
    />
  );
}
