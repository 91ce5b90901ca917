import type { Geopoint } from "@cairnfield/form-engine";
import { formatAccuracy, formatDistance } from "@cairnfield/form-text";
import { useTranslation } from "react-i18next";
import { usePreferences } from "@/contexts/preferences-context";

interface AccuracyRules {
  thresholdText: string;
  /** Compares the rounded value, so that "±10 m" is never called worse than 10 m. */
  hasPoorAccuracy: (geopoint: Geopoint) => boolean;
  /** Such as "±4 m". Undefined when the point has no accuracy. */
  getAccuracyText: (geopoint: Geopoint) => string | undefined;
}

/** Accuracy by the user's threshold and in their units. */
export function useAccuracy(): AccuracyRules {
  const { t } = useTranslation();
  const { accuracyThresholdM, unitSystem } = usePreferences();
  return {
    thresholdText: formatDistance(t, accuracyThresholdM, unitSystem),
    hasPoorAccuracy: ({ accuracyM }) => accuracyM !== null && Math.round(accuracyM) > accuracyThresholdM,
    getAccuracyText: ({ accuracyM }) =>
      accuracyM === null ? undefined : formatAccuracy(t, accuracyM, unitSystem),
  };
}
