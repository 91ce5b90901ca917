import type { LatLon } from "@/lib/geo/web-mercator";

export interface LocationFix extends LatLon {
  accuracyM: number | null;
  /** The provider's time, which can differ from the device clock. */
  timestampMs: number;
}

export interface LocationProvider {
  /** Whether the system's location services are switched on. */
  isEnabled: () => Promise<boolean>;
  /** Android's in-app dialog where available, otherwise the system settings. Resolves whatever the user chooses. */
  requestEnable: () => Promise<void>;
  /**
   * Best accuracy, about once a second, also while standing still. Returns a function that stops it, safe to
   * call before the native watch has started. `onError` reports a watch that failed or ended.
   */
  watchPosition: (onFix: (fix: LocationFix) => void, onError: (error: unknown) => void) => () => void;
}
