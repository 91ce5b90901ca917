// Runs the app's `expoLocation` and the real expo-location on a fake native module.
//   createFakeDevice({ location: expoLocation })
//   await emitNativeLocation({ lat, lon, accuracyM, timestampMs })   one event for each native watch
//   nativeLocation.areServicesEnabled = false                        reset before each test
//   nativeLocation.watches.size                                      the running native watches
// The permission stays with the fake device's `permissions`.
import { act } from "@testing-library/react-native";
import { Platform } from "react-native";
import type { LocationProvider } from "@/lib/device/location";
import { replaceNativeModule } from "./native-modules";

export const nativeLocation = {
  areServicesEnabled: true,
  /** The options of each watch, by its id. */
  watches: new Map<number, object>(),
  /** Rejects the start of a watch when set. */
  startError: undefined,
  showSettingsDialog: async () => undefined,
};

const nativeModule = Object.assign(new globalThis.expo.EventEmitter(), {
  hasServicesEnabledAsync: async () => nativeLocation.areServicesEnabled,
  enableNetworkProviderAsync: () => nativeLocation.showSettingsDialog(),
  watchPositionImplAsync: async (watchId: number, options: object) => {
    if (nativeLocation.startError) throw nativeLocation.startError;
    nativeLocation.watches.set(watchId, options);
  },
  removeWatchAsync: async (watchId: number) => void nativeLocation.watches.delete(watchId),
});

replaceNativeModule("ExpoLocation", nativeModule);

export const expoLocation: LocationProvider = jest.requireActual("@/lib/device/location").expoLocation;

beforeEach(() => {
  nativeLocation.watches.clear();
  Object.assign(nativeLocation, { areServicesEnabled: true, startError: undefined });
});

function emitToWatches(eventName: string, fields: object): Promise<void> {
  if (nativeLocation.watches.size === 0) throw new Error(`no native watch is running for ${eventName}`);
  return act(async () => {
    for (const watchId of [...nativeLocation.watches.keys()])
      nativeModule.emit(eventName, { watchId, ...fields });
  });
}

/** Take `timestampMs` from the fake device's clock. Throws when no watch is running. */
export function emitNativeLocation(fix: {
  lat: number;
  lon: number;
  accuracyM: number;
  timestampMs: number;
}) {
  const coords = {
    latitude: fix.lat,
    longitude: fix.lon,
    accuracy: fix.accuracyM,
    altitude: 21,
    altitudeAccuracy: 3,
  };
  const location = Platform.select({
    android: { coords: { ...coords, heading: 0, speed: 0 }, timestamp: fix.timestampMs, mocked: false },
    ios: { coords: { ...coords, heading: -1, speed: -1 }, timestamp: fix.timestampMs },
  });
  return emitToWatches("Expo.locationChanged", { location });
}

/** Only iOS sends this event, when a watch ends. */
export function emitNativeLocationError(reason: string) {
  return emitToWatches("Expo.locationError", { reason });
}
