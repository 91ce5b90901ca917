import type { Geopoint } from "@cairnfield/form-engine";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { IconName } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { useAccuracy } from "@/hooks/use-accuracy";

const ICONS_BY_SOURCE: Record<Geopoint["source"], IconName> = {
  gps: "locate-outline",
  map: "map-outline",
  search: "search-outline",
  manual: "keypad-outline",
};

/** A point's source and, for a GPS fix, its accuracy. */
export function GeopointPills({ geopoint }: { geopoint: Geopoint }): ReactNode {
  const { t } = useTranslation();
  const { hasPoorAccuracy, getAccuracyText } = useAccuracy();
  const accuracy = getAccuracyText(geopoint);
  const isPoor = hasPoorAccuracy(geopoint);
  return (
    <>
      <Pill
        tone="primary"
        icon={ICONS_BY_SOURCE[geopoint.source]}
        label={t(`location.sources.${geopoint.source}`)}
      />
      {accuracy !== undefined && (
        <Pill
          tone={isPoor ? "warning" : "success"}
          icon={isPoor ? "warning-outline" : "checkmark-circle-outline"}
          label={t("location.accuracy", { accuracy })}
        />
      )}
    </>
  );
}
