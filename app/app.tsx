import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ToastHost } from "@/components/shared/toast-host";
import { darkColorScheme, lightColorScheme } from "@/constants/color-schemes";
import { ServicesContext } from "@/contexts/services-context";
import { ThemeContext } from "@/contexts/theme-context";
import type { DeviceServices } from "@/lib/device/device-services";
import { createI18n } from "@/lib/i18n/create-i18n";
import { Navigator } from "./navigator";
import { StoreProvider } from "./store-provider";

interface AppProps {
  services: DeviceServices;
}

export function App({ services }: AppProps): ReactNode {
  const colors = useColorScheme() === "dark" ? darkColorScheme : lightColorScheme;
  const [i18n] = useState(() => createI18n(services.preferredLanguages));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ThemeContext value={colors}>
              <I18nextProvider i18n={i18n}>
                <StatusBar style="auto" />
                <StoreProvider>
                  <Navigator />
                </StoreProvider>
                <ToastHost />
              </I18nextProvider>
            </ThemeContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
