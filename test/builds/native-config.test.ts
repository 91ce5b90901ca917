import { readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { AndroidConfig, IOSConfig } from "expo/config-plugins.js";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import {
  generateNativeProject,
  listLibraryPermissions,
  readNativeConfig,
  readPublicConfig,
} from "./native-project";

const EXPECTED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_COARSE_LOCATION", // Android grants fine location only together with this.
  "android.permission.ACCESS_FINE_LOCATION",
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.CAMERA",
  "android.permission.INTERNET",
  "android.permission.MODIFY_AUDIO_SETTINGS", // Playback through the speaker.
  "android.permission.RECORD_AUDIO",
  "android.permission.VIBRATE",
  "android.permission.WRITE_EXTERNAL_STORAGE", // The camera on Android 9 and lower.
];
const EXPECTED_PURPOSE_KEYS = [
  "NSCameraUsageDescription",
  "NSLocalNetworkUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSMicrophoneUsageDescription",
  "NSMotionUsageDescription", // Never shown. The App Store requires it of expo-location.
  "NSPhotoLibraryUsageDescription", // Never shown. The App Store requires it of expo-image-picker.
];

let projectDirectory: string;
let nativeConfig: Awaited<ReturnType<typeof readNativeConfig>>;

beforeAll(async () => {
  projectDirectory = await generateNativeProject();
  nativeConfig = await readNativeConfig(projectDirectory);
});
afterAll(() => rmSync(projectDirectory, { recursive: true }));

function listPermissionAttributes(): Record<string, string>[] {
  return nativeConfig.manifest["uses-permission"].map((element) => element.$);
}

async function listMergedPermissions(): Promise<string[]> {
  const permissions = new Set(await listLibraryPermissions());
  for (const attributes of listPermissionAttributes()) {
    if (attributes["tools:node"] === "remove") permissions.delete(attributes["android:name"]);
    else permissions.add(attributes["android:name"]);
  }
  return [...permissions].sort();
}

function readPurposeStrings(language: string): Record<string, string> {
  const supportingDirectory = IOSConfig.Paths.getSupportingPath(projectDirectory);
  const text = readFileSync(join(supportingDirectory, `${language}.lproj/InfoPlist.strings`), "utf8");
  return Object.fromEntries([...text.matchAll(/(\w+) = "(.+)";/g)].map(([, key, value]) => [key, value]));
}

describe("the Android project", () => {
  test("asks only for the permissions in use, its libraries included", async () => {
    expect(await listMergedPermissions()).toEqual(EXPECTED_ANDROID_PERMISSIONS);
  });

  test("asks for storage only up to Android 9", () => {
    expect(listPermissionAttributes()).toContainEqual({
      "android:name": "android.permission.WRITE_EXTERNAL_STORAGE",
      "android:maxSdkVersion": "28",
      "tools:replace": "android:maxSdkVersion",
    });
  });

  test("recreates the activity when the language changes", () => {
    const [activity] = nativeConfig.manifest.application[0].activity;

    expect(activity.$["android:configChanges"].split("|")).not.toContain("locale");
  });

  test("opts out of predictive back", () => {
    const [application] = nativeConfig.manifest.application;

    expect(application.$["android:enableOnBackInvokedCallback"]).toBe("false");
  });

  test("drops a stale launch link before React Native reads it", async () => {
    const { contents } = await AndroidConfig.Paths.getMainActivityAsync(projectDirectory);

    expect(contents).toMatch(/intent\.data = null.*super\.onCreate\(/s);
  });
});

describe("the iOS project", () => {
  test("declares only the purposes that are in use or that the App Store requires", () => {
    const purposeKeys = Object.keys(nativeConfig.infoPlist).filter((key) => key.endsWith("UsageDescription"));

    expect(purposeKeys.sort()).toEqual(EXPECTED_PURPOSE_KEYS);
  });

  test.each(["en", "es"])("has every purpose string in language %s", (language) => {
    expect(Object.keys(readPurposeStrings(language)).sort()).toEqual(EXPECTED_PURPOSE_KEYS);
  });

  test.each(EXPECTED_PURPOSE_KEYS)("translates %s into Spanish", (key) => {
    expect(readPurposeStrings("es")[key]).not.toBe(readPurposeStrings("en")[key]);
  });

  test("falls back to the English purpose strings, not to a library's", () => {
    expect(nativeConfig.infoPlist).toMatchObject(readPurposeStrings("en"));
  });

  test("runs in the background only for the sync task", () => {
    expect(nativeConfig.infoPlist.UIBackgroundModes).toEqual(["processing"]);
  });

  test("excludes the tile directory from iCloud backups", () => {
    const { contents } = IOSConfig.Paths.getAppDelegate(projectDirectory);

    expect(contents).toMatch(/"tiles".*isExcludedFromBackup = true.*startReactNative/s);
  });
});

describe("CLOUD_PORTAL_URL", () => {
  test("loses its trailing slash", async () => {
    const { extra } = await readPublicConfig({ CLOUD_PORTAL_URL: "https://surveys.example.org/" });

    expect(extra.cloudPortalUrl).toBe("https://surveys.example.org");
  });

  test("stops the build when it has no scheme", async () => {
    await expect(readPublicConfig({ CLOUD_PORTAL_URL: "surveys.example.org" })).rejects.toThrow(
      "is not an http(s) URL",
    );
  });
});
