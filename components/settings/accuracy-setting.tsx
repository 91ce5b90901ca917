import { getRangeScale } from "@cairnfield/form-engine";
import { formatDistance } from "@cairnfield/form-text";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RangeSlider } from "@/components/survey/range-slider";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { usePreferences } from "@/contexts/preferences-context";
import { usePreferenceUpdater } from "@/hooks/use-preference-updater";
import { MAX_ACCURACY_THRESHOLD_M, MIN_ACCURACY_THRESHOLD_M } from "@/lib/services/preferences";
import { SettingRow } from "./setting-row";

const THRESHOLD_SCALE = getRangeScale({
  range: { start: MIN_ACCURACY_THRESHOLD_M, end: MAX_ACCURACY_THRESHOLD_M, step: 1 },
});

export function AccuracySetting(): ReactNode {
  const { t } = useTranslation();
  const { accuracyThresholdM, unitSystem } = usePreferences();
  const updatePreferences = usePreferenceUpdater();
  // Set while the sheet is open. It is stored on closing, so that dragging does not write every step.
  const [editedThresholdM, setEditedThresholdM] = useState<number>();
  const formatThreshold = (thresholdM: number): string => formatDistance(t, thresholdM, unitSystem);

  function saveThreshold(thresholdM: number): void {
    updatePreferences({ accuracyThresholdM: thresholdM });
    setEditedThresholdM(undefined);
  }

  return (
    <>
      <SettingRow
        icon="locate-outline"
        title={t("settings.accuracy.title")}
        value={formatThreshold(accuracyThresholdM)}
        onPress={() => setEditedThresholdM(accuracyThresholdM)}
      />
      {editedThresholdM !== undefined && (
        <BottomSheet title={t("settings.accuracy.title")} onClose={() => saveThreshold(editedThresholdM)}>
          <Text isMuted>{t("settings.accuracy.description")}</Text>
          <RangeSlider
            label={t("settings.accuracy.title")}
            scale={THRESHOLD_SCALE}
            value={editedThresholdM}
            formatValue={formatThreshold}
            hasError={false}
            isReadOnly={false}
            onSelectIndex={(index) => setEditedThresholdM(THRESHOLD_SCALE.getValue(index))}
          />
          <Button label={t("common.done")} onPress={() => saveThreshold(editedThresholdM)} />
        </BottomSheet>
      )}
    </>
  );
}
