import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { COLOR_SCHEMES } from "@/constants/color-scheme-options";
import { PreferencesContext } from "@/contexts/preferences-context";
import { useDeviceServices } from "@/contexts/services-context";
import { ThemeContext } from "@/contexts/theme-context";
import { createI18n } from "@/lib/i18n/create-i18n";
import type { Preferences } from "@/lib/services/preferences";

interface AppearanceProviderProps {
  preferences: Preferences;
  children: ReactNode;
}

/** Applies the language, text size, theme and colour scheme. */
export function AppearanceProvider({ preferences, children }: AppearanceProviderProps): ReactNode {
  const { language, theme, colorScheme } = preferences;
  const { preferredLanguages, setColorScheme, lifecycle } = useDeviceServices();
  const systemTheme = useColorScheme();
  const i18n = useMemo(() => createI18n(preferredLanguages, [language]), [language, preferredLanguages]);
  const { light, dark } = COLOR_SCHEMES[colorScheme];
  const nativeTheme = dark ? theme : "light";
  const colors = dark && (theme === "system" ? systemTheme : theme) === "dark" ? dark : light;
  useEffect(() => {
    setColorScheme(nativeTheme);
    // After a launch in the background, iOS has had no window to apply it to.
    return lifecycle.addForegroundListener(() => setColorScheme(nativeTheme));
  }, [setColorScheme, lifecycle, nativeTheme]);

  return (
    <PreferencesContext value={preferences}>
      <ThemeContext value={colors}>
        <I18nextProvider i18n={i18n}>
          <StatusBar style={colors.isDark ? "light" : "dark"} />
          {children}
        </I18nextProvider>
      </ThemeContext>
    </PreferencesContext>
  );
}
