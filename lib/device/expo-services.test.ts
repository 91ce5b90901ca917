import * as ExpoHaptics from "expo-haptics";
import * as ExpoSecureStore from "expo-secure-store";
import { openDatabaseAsync } from "expo-sqlite";
import { AppState } from "react-native";
import { flushPromises } from "@/test/fake-clock";
import { nativeAppLifecycle } from "./app-lifecycle";
import { expoHaptics } from "./haptics";
import { expoSecureStore } from "./secure-store";
import { openExpoSqliteConnection } from "./sqlite-connection";

jest.mock("expo-haptics");
jest.mock("expo-secure-store", () => ({ AFTER_FIRST_UNLOCK: "after-first-unlock", setItemAsync: jest.fn() }));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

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

test("finalizes a SQLite statement that fails", async () => {
  const statement = {
    executeForRawResultAsync: () => Promise.reject(new Error("disk is full")),
    finalizeAsync: jest.fn(),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue({ prepareAsync: async () => statement });
  const connection = await openExpoSqliteConnection();

  await expect(connection.executeStatement("delete from settings", [])).rejects.toThrow("disk is full");

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
