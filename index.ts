import { getAdapter } from "axios";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { createElement } from "react";
import { PixelRatio, Platform } from "react-native";
import { z } from "zod";
import { App } from "@/app/app";
import { ActivityGuard } from "@/lib/device/activity-guard";
import { nativeAppLifecycle } from "@/lib/device/app-lifecycle";
import { createExpoAudioPlayer } from "@/lib/device/audio-player";
import { startExpoRecording } from "@/lib/device/audio-recorder";
import { AudioRecorderHost } from "@/lib/device/audio-recorder-host";
import { expoAuthBrowser } from "@/lib/device/auth-browser";
import { defineBackgroundSyncTask } from "@/lib/device/background-sync";
import { ExpoBarcodeScanner } from "@/lib/device/barcode-scanner";
import { systemClock } from "@/lib/device/clock";
import { setNativeColorScheme } from "@/lib/device/color-scheme";
import { NativeDatePicker } from "@/lib/device/date-picker";
import type { DeviceServices } from "@/lib/device/device-services";
import { downloadExpoFile } from "@/lib/device/file-downloader";
import { createExpoFileStore, deleteFileIfExists } from "@/lib/device/file-store";
import { uploadExpoFile } from "@/lib/device/file-uploader";
import { expoHaptics } from "@/lib/device/haptics";
import { keepExpoScreenAwake } from "@/lib/device/keep-awake";
import { expoLinks } from "@/lib/device/links";
import { expoLocation } from "@/lib/device/location";
import { NativeMapView } from "@/lib/device/native-map/native-map-view";
import { createNetInfoNetworkMonitor } from "@/lib/device/network-monitor";
import { expoPermissions } from "@/lib/device/permissions";
import { createExpoPhotoPicker } from "@/lib/device/photo-picker";
import { moveNativeScreenReaderFocus } from "@/lib/device/screen-reader";
import { expoSecureStore } from "@/lib/device/secure-store";
import { WebViewSignaturePad } from "@/lib/device/signature-pad";
import { openExpoSqliteConnection } from "@/lib/device/sqlite-connection";
import { createExpoTileStore } from "@/lib/device/tile-store";
import { runBackgroundSync } from "@/lib/services/background-sync";

// Google's map crashes the app when it is mounted without a key.
const isMapAvailable = Platform.OS !== "android" || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

const services: DeviceServices = {
  openSqliteConnection: openExpoSqliteConnection,
  secureStore: expoSecureStore,
  files: createExpoFileStore(),
  tileStore: createExpoTileStore(),
  httpAdapter: getAdapter("xhr"),
  uploadFile: uploadExpoFile,
  downloadFile: downloadExpoFile,
  network: createNetInfoNetworkMonitor(),
  lifecycle: nativeAppLifecycle,
  links: expoLinks,
  authBrowser: expoAuthBrowser,
  keepScreenAwake: keepExpoScreenAwake,
  scheduleBackgroundSync: defineBackgroundSyncTask(() => runBackgroundSync(services)),
  setColorScheme: setNativeColorScheme,
  moveScreenReaderFocus: moveNativeScreenReaderFocus,
  clock: systemClock,
  haptics: expoHaptics,
  permissions: expoPermissions,
  location: expoLocation,
  photoPicker: createExpoPhotoPicker(deleteFileIfExists),
  startRecording: startExpoRecording,
  createAudioPlayer: createExpoAudioPlayer,
  createUuid: randomUUID,
  getFontScale: () => PixelRatio.getFontScale(),
  preferredLanguages: getLocales().map((locale) => locale.languageTag),
  appVersion: z.string().parse(Constants.expoConfig?.version),
  cloudPortalUrl: z.string().optional().parse(Constants.expoConfig?.extra?.cloudPortalUrl),
  DatePicker: NativeDatePicker,
  BarcodeScanner: ExpoBarcodeScanner,
  SignaturePad: WebViewSignaturePad,
  MapView: isMapAvailable ? NativeMapView : undefined,
};

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() =>
  createElement(ActivityGuard, null, createElement(App, { services }), createElement(AudioRecorderHost)),
);
