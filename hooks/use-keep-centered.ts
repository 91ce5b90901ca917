import { useEffect, useEffectEvent, useRef } from "react";
import type { MapCamera } from "@/lib/geo/camera";
import { isCenteredOn } from "@/lib/geo/map-target";
import type { LatLon } from "@/lib/geo/web-mercator";
import type { MapController } from "./use-map";

/** Moves the map back when it comes to rest beside `position`, as it does when a tap interrupts its animation. */
export function useKeepCentered(map: MapController, position: LatLon | undefined): void {
  const lastCorrection = useRef<{ from: LatLon; to: LatLon }>(undefined);

  const correctCamera = useEffectEvent((camera: MapCamera) => {
    if (!position || isCenteredOn(camera, position)) return;
    // A map cannot centre on every position, such as one near a pole.
    const previous = lastCorrection.current;
    if (previous?.to === position && isCenteredOn(camera, previous.from)) return;
    lastCorrection.current = { from: camera.center, to: position };
    map.moveTo({ center: position, zoom: map.requestedCamera?.zoom ?? camera.zoom });
  });

  const camera = map.viewport?.camera;
  useEffect(() => {
    if (camera) correctCamera(camera);
  }, [camera]);
}
