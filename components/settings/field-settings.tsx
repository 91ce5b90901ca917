import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "@/components/ui/section";
import { SwitchMark } from "@/components/ui/switch-mark";
import { usePreferences } from "@/contexts/preferences-context";
import { usePreferenceUpdater } from "@/hooks/use-preference-updater";
import { UNIT_SYSTEMS } from "@/lib/services/preferences";
import { AccuracySetting } from "./accuracy-setting";
import { ClearDataSetting } from "./clear-data-setting";
import { OptionSetting } from "./option-setting";
import { SettingRow } from "./setting-row";

export function FieldSettings(): ReactNode {
  const { t } = useTranslation();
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
        trailing={<SwitchMark isOn={isWifiOnly} />}
        onPress={() => updatePreferences({ isWifiOnly: !isWifiOnly })}
      />
      <ClearDataSetting />
    </Section>
  );
}
