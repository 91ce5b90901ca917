import type { Geopoint } from "@cairnfield/form-engine";
import { useEffect, useEffectEvent, useState } from "react";
import { useDeviceServices } from "@/contexts/services-context";
import { useAccuracy } from "./use-accuracy";
import { useLocationTracker } from "./use-location";

/** Long enough to allow location in the system settings. After it, the user may be somewhere else. */
const MAX_BACKGROUND_DURATION_MS = 60_000;

export interface GpsRequest {
  isWaiting: boolean;
  /** Takes the current fix. Without one, it asks for the permission and waits for a fix within the threshold. */
  requestFix: () => void;
  /** Call this when the user chooses a point any other way, so that a late fix cannot replace it. */
  cancelRequest: () => void;
}

/** What "Use GPS" does. `onFix` is called at most once for each request. */
export function useGpsRequest(onFix: (geopoint: Geopoint) => void): GpsRequest {
  const tracker = useLocationTracker();
  const { lifecycle, clock } = useDeviceServices();
  const { hasPoorAccuracy } = useAccuracy();
  const [isWaiting, setIsWaiting] = useState(false);

  function acceptFix(geopoint: Geopoint): void {
    setIsWaiting(false);
    onFix(geopoint);
  }

  const acceptAccurateFix = useEffectEvent(() => {
    const geopoint = tracker.findFreshGeopoint();
    if (isWaiting && geopoint && !hasPoorAccuracy(geopoint)) acceptFix(geopoint);
  });
  useEffect(() => {
    if (!isWaiting) return undefined;
    return tracker.addListener(() => acceptAccurateFix());
  }, [tracker, isWaiting]);

  useEffect(() => {
    if (!isWaiting) return undefined;
    let expiresAtMs = Infinity;
    return lifecycle.addForegroundListener((isInForeground) => {
      const nowMs = clock.getCurrentTime().getTime();
      if (nowMs > expiresAtMs) setIsWaiting(false);
      expiresAtMs = isInForeground ? Infinity : nowMs + MAX_BACKGROUND_DURATION_MS;
    });
  }, [lifecycle, clock, isWaiting]);

  function requestFix(): void {
    const geopoint = tracker.findFreshGeopoint();
    if (geopoint) {
      acceptFix(geopoint);
    } else {
      setIsWaiting(true);
      void tracker.requestPermission();
    }
  }

  return { isWaiting, requestFix, cancelRequest: () => setIsWaiting(false) };
}
