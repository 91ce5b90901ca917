import type { ExpoConfig } from "expo/config";
import {
  CodeGenerator,
  withAndroidManifest,
  withInfoPlist,
  withMainActivity,
  type ConfigPlugin,
} from "expo/config-plugins";
import { ios as purposeStrings } from "./locales/native/en.json";
import { version } from "./package.json";

const APPLICATION_ID = "app.cairnfield.field";
const BRAND_COLOR = "#B8147C";
const PICKER_COLOR = { light: BRAND_COLOR, dark: BRAND_COLOR };
const WRITE_STORAGE_PERMISSION = "android.permission.WRITE_EXTERNAL_STORAGE";
const GOOGLE_MAPS_KEY = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

/** expo-image-picker opens the camera on Android 9 (API 28) and lower only with this permission. */
const withLegacyCameraStorage: ConfigPlugin = (baseConfig) =>
  withAndroidManifest(baseConfig, (manifestConfig) => {
    for (const { $: attributes } of manifestConfig.modResults.manifest["uses-permission"] ?? []) {
      if (attributes["android:name"] !== WRITE_STORAGE_PERMISSION) continue;
      Object.assign(attributes, { "android:maxSdkVersion": "28", "tools:replace": "android:maxSdkVersion" });
    }
    return manifestConfig;
  });

/**
 * Android passes an activity its original link again when it recreates it or relaunches it from Recents,
 * and JavaScript cannot tell that from a new link. A new link for a recreated activity comes by `onNewIntent`.
 */
const withoutStaleLaunchLink: ConfigPlugin = (baseConfig) =>
  withMainActivity(baseConfig, (activityConfig) => {
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "stale-launch-link",
      src: activityConfig.modResults.contents,
      newSrc: [
        "    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0",
        "    if (savedInstanceState != null || isFromRecents) intent.data = null",
      ].join("\n"),
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: "    //",
    }).contents;
    return activityConfig;
  });

/** Expo applies expo-task-manager's plugin, which adds `fetch`. expo-background-task uses only `processing`. */
const withoutBackgroundFetch: ConfigPlugin = (baseConfig) =>
  withInfoPlist(baseConfig, (plistConfig) => {
    const modes = plistConfig.modResults.UIBackgroundModes;
    if (Array.isArray(modes))
      plistConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== "fetch");
    return plistConfig;
  });

const config: ExpoConfig = {
  name: "Cairnfield",
  slug: "cairnfield",
  scheme: "cairnfield",
  version,
  icon: "./assets/images/icon.png",
  primaryColor: BRAND_COLOR,
  userInterfaceStyle: "automatic",
  locales: { en: "./locales/native/en.json", es: "./locales/native/es.json" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    // The app never asks for the photo library, but the App Store requires that string too.
    infoPlist: purposeStrings,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon-foreground.png",
      monochromeImage: "./assets/images/adaptive-icon-foreground.png",
      backgroundImage: "./assets/images/adaptive-icon-background.png",
    },
    // Expo's template requests these by default, and the app uses neither.
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    [
      "expo-splash-screen",
      { image: "./assets/images/splash-icon.png", imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-localization", { supportedLocales: ["en", "es"], supportsRTL: false }],
    "expo-sqlite",
    "expo-background-task",
    ["expo-audio", { enableBackgroundPlayback: false }],
    // `microphonePermission: false` on either of these would remove the permission that expo-audio needs.
    "expo-camera",
    "expo-image-picker",
    [
      "expo-location",
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: GOOGLE_MAPS_KEY }],
    [
      "@react-native-community/datetimepicker",
      {
        android: {
          // The plugin's dialog theme is light in dark mode too.
          datePicker: { colorAccent: PICKER_COLOR },
          timePicker: { headerBackground: PICKER_COLOR, numbersSelectorColor: PICKER_COLOR },
        },
      },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: { cloudPortalUrl: process.env.CLOUD_PORTAL_URL, hasGoogleMapsKey: Boolean(GOOGLE_MAPS_KEY) },
};

export default withLegacyCameraStorage(withoutStaleLaunchLink(withoutBackgroundFetch(config)));
