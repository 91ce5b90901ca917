import { getAdapter } from "axios";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { createElement } from "react";
import { PixelRatio } from "react-native";
import { z } from "zod";
import { App } from "@/app/app";
import { nativeAppLifecycle } from "@/lib/device/app-lifecycle";
import { systemClock } from "@/lib/device/clock";
import { NativeDatePicker } from "@/lib/device/date-picker";
import type { DeviceServices } from "@/lib/device/device-services";
import { expoHaptics } from "@/lib/device/haptics";
import { createNetInfoNetworkMonitor } from "@/lib/device/network-monitor";
import { expoSecureStore } from "@/lib/device/secure-store";
import { openExpoSqliteConnection } from "@/lib/device/sqlite-connection";

const services: DeviceServices = {
  openSqliteConnection: openExpoSqliteConnection,
  secureStore: expoSecureStore,
  httpAdapter: getAdapter("xhr"),
  network: createNetInfoNetworkMonitor(),
  lifecycle: nativeAppLifecycle,
  clock: systemClock,
  haptics: expoHaptics,
  createUuid: randomUUID,
  getFontScale: () => PixelRatio.getFontScale(),
  preferredLanguages: getLocales().map((locale) => locale.languageTag),
  cloudPortalUrl: z.string().optional().parse(Constants.expoConfig?.extra?.cloudPortalUrl),
  DatePicker: NativeDatePicker,
};

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
