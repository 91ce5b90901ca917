import type { ExpoConfig } from "expo/config";
import {
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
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

/** The app compares server addresses as text, so this one must have no trailing slash. */
function readCloudPortalUrl(): string | undefined {
  const url = process.env.CLOUD_PORTAL_URL;
  if (!url) return undefined;
  if (!/^https?:\/\/\S+$/.test(url)) throw new Error(`CLOUD_PORTAL_URL "${url}" is not an http(s) URL`);
  return url.replace(/\/+$/, "");
}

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

/**
 * Excludes the directory of `lib/device/tile-store.ts` from iCloud backups, which expo-file-system cannot do.
 * After a restore, the app finds the tiles missing and downloads its offline areas again.
 */
const withoutTileBackup: ConfigPlugin = (baseConfig) =>
  withAppDelegate(baseConfig, (delegateConfig) => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "tile-backup",
      src: delegateConfig.modResults.contents,
      newSrc: [
        '    var tileDirectory = URL.documentsDirectory.appendingPathComponent("tiles", isDirectory: true)',
        "    var tileDirectoryValues = URLResourceValues()",
        "    tileDirectoryValues.isExcludedFromBackup = true",
        "    try? FileManager.default.createDirectory(at: tileDirectory, withIntermediateDirectories: true)",
        "    try? tileDirectory.setResourceValues(tileDirectoryValues)",
      ].join("\n"),
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "    //",
    }).contents;
    return delegateConfig;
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
    // The app never asks for the photo library or for motion. The App Store refuses a build without those
    // two strings, because expo-image-picker and expo-location link the APIs.
    infoPlist: purposeStrings,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // The back button steps through a form's pages in JavaScript, which the system cannot preview.
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon-foreground.png",
      monochromeImage: "./assets/images/adaptive-icon-foreground.png",
      backgroundImage: "./assets/images/adaptive-icon-background.png",
    },
    blockedPermissions: [
      // From Expo's template.
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      // From NetInfo, for the network's name and signal strength.
      "android.permission.ACCESS_WIFI_STATE",
      // From androidx.biometric, for expo-secure-store's `requireAuthentication`.
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
    ],
  },
  plugins: [
    [
      "expo-splash-screen",
      { image: "./assets/images/splash-icon.png", imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-localization",
      // The app reads the languages at start-up, so a change must recreate the activity, which reloads it.
      { supportedLocales: ["en", "es"], supportsRTL: false, allowDynamicLocaleChangesAndroid: false },
    ],
    "expo-sqlite",
    "expo-background-task",
    ["expo-audio", { enableBackgroundPlayback: false }],
    // `microphonePermission: false` on either of these would remove the permission that expo-audio needs.
    "expo-camera",
    "expo-image-picker",
    ["expo-location", { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false }],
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
  extra: { cloudPortalUrl: readCloudPortalUrl(), hasGoogleMapsKey: Boolean(GOOGLE_MAPS_KEY) },
};

export default withLegacyCameraStorage(
  withoutStaleLaunchLink(withoutBackgroundFetch(withoutTileBackup(config))),
);
