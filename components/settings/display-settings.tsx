import { getLanguageName } from "@cairnfield/form-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "@/components/ui/section";
import { COLOR_SCHEME_NAMES, COLOR_SCHEMES } from "@/constants/color-scheme-options";
import { usePreferences } from "@/contexts/preferences-context";
import { usePreferenceUpdater } from "@/hooks/use-preference-updater";
import { APP_LANGUAGES, TEXT_SCALES, THEMES } from "@/lib/services/preferences";
import { OptionSetting } from "./option-setting";

const ICONS_BY_THEME = {
  system: "phone-portrait-outline",
  light: "sunny-outline",
  dark: "moon-outline",
} as const;

export function DisplaySettings(): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const updatePreferences = usePreferenceUpdater();
  const systemLabel = t("settings.system");

  return (
    <Section title={t("settings.display")}>
      <OptionSetting
        icon="language"
        title={t("form.language")}
        isFirst
        options={APP_LANGUAGES.map((value) => ({
          value,
          label: value === "system" ? systemLabel : getLanguageName(value),
        }))}
        selectedValue={preferences.language}
        onSelect={(language) => updatePreferences({ language })}
      />
      <OptionSetting
        icon="text"
        title={t("settings.textSize")}
        options={TEXT_SCALES.map((value) => ({
          value,
          label: value === 1 ? systemLabel : t("units.percent", { value: Math.round(100 * value) }),
        }))}
        selectedValue={preferences.textScale}
        onSelect={(textScale) => updatePreferences({ textScale })}
      />
      <OptionSetting
        icon="contrast"
        title={t("settings.theme")}
        options={THEMES.map((value) => ({
          value,
          label: value === "system" ? systemLabel : t(`settings.themes.${value}`),
          icon: ICONS_BY_THEME[value],
        }))}
        selectedValue={preferences.theme}
        onSelect={(theme) => updatePreferences({ theme })}
      />
      <OptionSetting
        icon="color-palette-outline"
        title={t("settings.colorScheme")}
        isLast
        options={COLOR_SCHEME_NAMES.map((value) => ({
          value,
          label: t(`settings.colorSchemes.${value}`),
          description: value === "sunlight" ? t("settings.sunlightDescription") : undefined,
          swatchColor: COLOR_SCHEMES[value].light.primary,
        }))}
        selectedValue={preferences.colorScheme}
        onSelect={(colorScheme) => updatePreferences({ colorScheme })}
      />
    </Section>
  );
}
