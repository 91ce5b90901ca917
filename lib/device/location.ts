import {
  Accuracy,
  enableNetworkProviderAsync,
  hasServicesEnabledAsync,
  watchPositionAsync,
  type LocationObject,
  type LocationOptions,
} from "expo-location";
import { AppState, Linking, Platform } from "react-native";
import type { LatLon } from "@/lib/geo/web-mercator";

export interface LocationFix extends LatLon {
  accuracyM: number | null;
  /** The provider's time, which can differ from the device clock. */
  timestampMs: number;
}

export interface LocationProvider {
  /** Whether the system's location services are switched on. While they are off, iOS also denies the permission. */
  isEnabled: () => Promise<boolean>;
  /** Android's in-app dialog where available, otherwise the system settings. Resolves whatever the user chooses. */
  requestEnable: () => Promise<void>;
  /**
   * Best accuracy, about once a second, also while standing still. The first fix can be a cached one.
   * Returns a function that stops it, safe to call before the native watch has started.
   * `onError` reports a watch that failed or ended. On Android a started watch only falls silent.
   */
  watchPosition: (onFix: (fix: LocationFix) => void, onError: (error: unknown) => void) => () => void;
}

const WATCH_OPTIONS: LocationOptions = {
  accuracy: Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
  // Otherwise Android asks to turn on network positioning each time a watch starts.
  mayShowUserSettingsDialog: false,
};

/** Undefined for a negative accuracy, with which iOS marks invalid coordinates. Android reports an unknown one as 0. */
function convertToFix({ coords, timestamp }: LocationObject): LocationFix | undefined {
  const { latitude, longitude, accuracy } = coords;
  if (accuracy !== null && accuracy < 0) return undefined;
  return {
    lat: latitude,
    lon: longitude,
    accuracyM: accuracy === 0 ? null : accuracy,
    timestampMs: timestamp,
  };
}

async function requestEnableOnAndroid(): Promise<void> {
  // A refusal and an unavailable dialog reject with the same error, but only a dialog pauses the activity.
  const dialog = { wasShown: false };
  const subscription = AppState.addEventListener("change", () => (dialog.wasShown = true));
  try {
    await enableNetworkProviderAsync();
  } catch (error) {
    if (dialog.wasShown) return;
    console.info("the location settings dialog is unavailable", error);
    await Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS");
  } finally {
    subscription.remove();
  }
}

export const expoLocation: LocationProvider = {
  isEnabled: hasServicesEnabledAsync,
  requestEnable: () => (Platform.OS === "android" ? requestEnableOnAndroid() : Linking.openSettings()),
  watchPosition: (onFix, onError) => {
    let isStopped = false;

    function reportLocation(location: LocationObject): void {
      const fix = convertToFix(location);
      if (fix && !isStopped) onFix(fix);
    }

    function reportError(error: unknown): void {
      if (!isStopped) onError(error);
    }

    const pendingSubscription = watchPositionAsync(WATCH_OPTIONS, reportLocation, reportError).catch(
      reportError,
    );
    return () => {
      isStopped = true;
      void pendingSubscription.then((subscription) => subscription?.remove());
    };
  },
};
