import type { Geopoint } from "@cairnfield/form-engine";
import { useEffect, useEffectEvent, useState } from "react";
import { classifyAccessError, type AccessFailure } from "../media/device-access";

const POSITION_OPTIONS = { enableHighAccuracy: true, timeout: 60_000, maximumAge: 5000 };

export type GpsStatus = "idle" | "waiting" | AccessFailure;

interface GpsRequest {
  status: GpsStatus;
  requestFix: () => void;
  /** Call this when the user chooses a point any other way, so that a late fix cannot replace it. */
  cancelRequest: () => void;
}

export function useGps(onFix: (geopoint: Geopoint) => void): GpsRequest {
  const [status, setStatus] = useState<GpsStatus>("idle");
  const acceptFix = useEffectEvent(({ latitude, longitude, accuracy }: GeolocationCoordinates) => {
    setStatus("idle");
    onFix({ lat: latitude, lon: longitude, accuracyM: accuracy, source: "gps" });
  });

  useEffect(() => {
    if (status !== "waiting") return undefined;
    const watchId = navigator.geolocation.watchPosition(
      ({ coords }) => acceptFix(coords),
      (error) => setStatus(classifyAccessError(error)),
      POSITION_OPTIONS,
    );
    return () => navigator.geolocation.clearWatch(watchId);
  }, [status]);

  return { status, requestFix: () => setStatus("waiting"), cancelRequest: () => setStatus("idle") };
}
