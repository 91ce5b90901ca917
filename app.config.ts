import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const APPLICATION_ID = "app.cairnfield.field";
const BRAND_COLOR = "#B8147C";

const config: ExpoConfig = {
  name: "Cairnfield",
  slug: "cairnfield",
  scheme: "cairnfield",
  version,
  icon: "./assets/images/icon.png",
  primaryColor: BRAND_COLOR,
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription:
        "Cairnfield uses the local network to reach your organization's own server.",
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon-foreground.png",
      monochromeImage: "./assets/images/adaptive-icon-foreground.png",
      backgroundImage: "./assets/images/adaptive-icon-background.png",
    },
    // Expo's template requests these by default, and the app uses none of them.
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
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
    [
      "@react-native-community/datetimepicker",
      // The plugin's dialog theme is light in dark mode too.
      { android: { datePicker: { colorAccent: { light: BRAND_COLOR, dark: BRAND_COLOR } } } },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: { cloudPortalUrl: process.env.CLOUD_PORTAL_URL },
};

export default config;
