import * as ExpoHaptics from "expo-haptics";
import * as ExpoSecureStore from "expo-secure-store";
import { Appearance, AppState } from "react-native";
import { flushPromises } from "@/test/fake-clock";
import { nativeAppLifecycle } from "./app-lifecycle";
import { setNativeColorScheme } from "./color-scheme";
import { expoHaptics } from "./haptics";
import { expoSecureStore } from "./secure-store";

jest.mock("expo-haptics");
jest.mock("expo-secure-store", () => ({ AFTER_FIRST_UNLOCK: "after-first-unlock", setItemAsync: jest.fn() }));

test("stores a secure item so that it is readable on a locked iPhone", async () => {
  await expoSecureStore.setItem("session", "token");

  expect(ExpoSecureStore.setItemAsync).toHaveBeenCalledWith("session", "token", {
    keychainAccessible: "after-first-unlock",
  });
});

test.each([
  ["active", true],
  ["inactive", false],
  ["background", false],
])("reports the app state %s as isInForeground %s", (appState, expectedValue) => {
  const reportedValues = [];
  nativeAppLifecycle.addForegroundListener((isInForeground) => reportedValues.push(isInForeground));

  jest.mocked(AppState.addEventListener).mock.lastCall[1](appState);

  expect(reportedValues).toEqual([expectedValue]);
});

test("logs a failure of the haptic engine instead of rejecting", async () => {
  const warnSpy = jest.spyOn(console, "warn").mockImplementation();
  jest.mocked(ExpoHaptics.notificationAsync).mockRejectedValue(new Error("no vibrator"));

  expoHaptics.playFeedback("success");
  await flushPromises();

  expect(warnSpy.mock.lastCall[0]).toBe('haptic feedback "success" failed');
});

test.each([
  ["light", "light"],
  ["dark", "dark"],
  ["system", "unspecified"],
])("passes the color scheme %s to React Native as %s", (scheme, expectedScheme) => {
  const setColorSchemeSpy = jest.spyOn(Appearance, "setColorScheme");

  setNativeColorScheme(scheme);

  expect(setColorSchemeSpy).toHaveBeenLastCalledWith(expectedScheme);
});
