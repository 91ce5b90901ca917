import { AppState, Linking, Platform } from "react-native";
import { silenceLogs } from "@/test/console-logs";
import { flushPromises } from "@/test/fake-clock";
import {
  emitNativeLocation,
  emitNativeLocationError,
  expoLocation,
  nativeLocation,
} from "@/test/native-location";

const FIX = { lat: 52.73038, lon: -4.07911, accuracyM: 4, timestampMs: 1_700_000_000_000 };

function startWatch() {
  const fixes = [];
  const errors = [];
  const stopWatch = expoLocation.watchPosition(
    (fix) => fixes.push(fix),
    (error) => errors.push(error),
  );
  return { fixes, errors, stopWatch };
}

afterEach(() => jest.clearAllMocks());

test.each([true, false])("reads isEnabled %s", async (areServicesEnabled) => {
  nativeLocation.areServicesEnabled = areServicesEnabled;

  expect(await expoLocation.isEnabled()).toBe(areServicesEnabled);
});

test("asks for a fix each second with no minimum distance and no dialog", () => {
  startWatch();

  expect([...nativeLocation.watches.values()]).toEqual([
    { accuracy: 6, distanceInterval: 0, timeInterval: 1000, mayShowUserSettingsDialog: false },
  ]);
});

test("reports a fix with the provider's time", async () => {
  const { fixes } = startWatch();

  await emitNativeLocation(FIX);

  expect(fixes).toEqual([FIX]);
});

test("drops a location with a negative accuracy", async () => {
  const { fixes } = startWatch();

  await emitNativeLocation({ ...FIX, accuracyM: -1 });

  expect(fixes).toEqual([]);
});

test("reports an accuracy of 0 as unknown", async () => {
  const { fixes } = startWatch();

  await emitNativeLocation({ ...FIX, accuracyM: 0 });

  expect(fixes).toEqual([{ ...FIX, accuracyM: null }]);
});

test("reports a watch that could not start", async () => {
  nativeLocation.startError = new Error("Not authorized to use location services");
  const { errors } = startWatch();

  await flushPromises();

  expect(errors).toEqual([nativeLocation.startError]);
});

test("reports a watch that the system ended", async () => {
  const { errors } = startWatch();

  await emitNativeLocationError("Location services are disabled");

  expect(errors).toEqual(["Location services are disabled"]);
});

test("removes a native watch that was stopped before it had started", async () => {
  startWatch().stopWatch();

  await flushPromises();

  expect(nativeLocation.watches.size).toBe(0);
});

test("reports no fix that arrives after the stop", async () => {
  const { fixes, stopWatch } = startWatch();

  stopWatch();
  await emitNativeLocation(FIX);

  expect(fixes).toEqual([]);
});

if (Platform.OS === "ios") {
  test("opens the settings to turn on location services", async () => {
    await expoLocation.requestEnable();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
}

if (Platform.OS === "android") {
  const dialogError = new Error("Location request failed due to unsatisfied device settings");

  test("turns on location services through the dialog", async () => {
    nativeLocation.areServicesEnabled = false;
    nativeLocation.showSettingsDialog = async () => void (nativeLocation.areServicesEnabled = true);

    await expoLocation.requestEnable();

    expect(await expoLocation.isEnabled()).toBe(true);
  });

  test("stays in the app when the user refuses the dialog", async () => {
    nativeLocation.showSettingsDialog = async () => {
      jest.mocked(AppState.addEventListener).mock.lastCall[1]("background");
      throw dialogError;
    };

    await expoLocation.requestEnable();

    expect(Linking.sendIntent).not.toHaveBeenCalled();
  });

  test("opens the location settings when the dialog is unavailable", async () => {
    silenceLogs();
    nativeLocation.showSettingsDialog = () => Promise.reject(dialogError);

    await expoLocation.requestEnable();

    expect(Linking.sendIntent).toHaveBeenCalledWith("android.settings.LOCATION_SOURCE_SETTINGS");
  });
}
