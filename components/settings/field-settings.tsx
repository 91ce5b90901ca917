import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Switch, View } from "react-native";
import { Section } from "@/components/ui/section";
import { brandColors } from "@/constants/color-schemes";
import { usePreferences } from "@/contexts/preferences-context";
import { useColors } from "@/contexts/theme-context";
import { usePreferenceUpdater } from "@/hooks/use-preference-updater";
import { UNIT_SYSTEMS } from "@/lib/services/preferences";
import { AccuracySetting } from "./accuracy-setting";
import { ClearDataSetting } from "./clear-data-setting";
import { OptionSetting } from "./option-setting";
import { SettingRow } from "./setting-row";

export function FieldSettings(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { unitSystem, isWifiOnly } = usePreferences();
  const updatePreferences = usePreferenceUpdater();

  return (
    <Section title={t("settings.fieldWork")}>
      <OptionSetting
        icon="resize-outline"
        title={t("settings.units")}
        isFirst
        options={UNIT_SYSTEMS.map((value) => ({
          value,
          label: t(`settings.unitSystems.${value}.title`),
          description: t(`settings.unitSystems.${value}.description`),
        }))}
        selectedValue={unitSystem}
        onSelect={(value) => updatePreferences({ unitSystem: value })}
      />
      <AccuracySetting />
      <SettingRow
        icon="wifi-outline"
        title={t("settings.wifiOnly")}
        isChecked={isWifiOnly}
        trailing={
          <View aria-hidden style={styles.switch}>
            <Switch
              value={isWifiOnly}
              thumbColor={brandColors.onBrand}
              trackColor={{ true: colors.primary, false: colors.outline }}
              ios_backgroundColor={colors.outline}
            />
          </View>
        }
        onPress={() => updatePreferences({ isWifiOnly: !isWifiOnly })}
      />
      <ClearDataSetting />
    </Section>
  );
}

const styles = StyleSheet.create({
  // The whole row is the control.
  switch: { pointerEvents: "none" },
});
