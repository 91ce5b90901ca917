import type { Geopoint } from "@cairnfield/form-engine";
import { useEffect, useEffectEvent, useState } from "react";
import type { Survey } from "@/lib/db/repositories/survey-repository";
import { STREET_ZOOM, type MapCamera } from "@/lib/geo/camera";
import type { Bounds, LatLon } from "@/lib/geo/web-mercator";
import { getHomeTarget } from "@/lib/services/map-layers";
import { useGpsRequest, type GpsRequest } from "./use-gps-request";
import { useKeepCentered } from "./use-keep-centered";
import { useLocationTracker } from "./use-location";
import { useMap, type MapController } from "./use-map";

/** Further out, one dp is more than 100 m on the ground. */
const MIN_PICKING_ZOOM = 10;
// About 10 cm.
const STORED_DECIMAL_COUNT = 6;

interface PointPicker {
  map: MapController;
  /** Undefined while the map is too far out, or unavailable, and no point has been chosen another way. */
  geopoint: Geopoint | undefined;
  /** The map is at the survey's default position, where neither the user nor a fix has put it. */
  isAtDefault: boolean;
  gpsRequest: GpsRequest;
  /** Centres the map on an exact point, which keeps its source until the user moves the map. */
  selectGeopoint: (geopoint: Geopoint) => void;
  /** Centres the map on `position` at the current zoom, as a drag would. */
  selectPosition: (position: LatLon) => void;
  showBounds: (bounds: Bounds) => void;
  handleGestureStart: () => void;
  handleCameraChange: (camera: MapCamera) => void;
}

function findCenterGeopoint(camera: MapCamera | undefined): Geopoint | undefined {
  if (!camera || camera.zoom < MIN_PICKING_ZOOM) return undefined;
  const { lat, lon } = camera.center;
  return {
    lat: Number(lat.toFixed(STORED_DECIMAL_COUNT)),
    lon: Number(lon.toFixed(STORED_DECIMAL_COUNT)),
    accuracyM: null,
    source: "map",
  };
}

/** The point under the map picker's crosshair. */
export function usePickedPoint(survey: Survey, initialGeopoint: Geopoint | undefined): PointPicker {
  const tracker = useLocationTracker();
  const [initialCenter] = useState(() => initialGeopoint ?? tracker.findFreshGeopoint());
  const map = useMap(
    survey,
    initialCenter ? { center: initialCenter, zoom: STREET_ZOOM } : getHomeTarget(survey),
  );
  const [exactGeopoint, setExactGeopoint] = useState(initialGeopoint);
  const [movingCamera, setMovingCamera] = useState<MapCamera>();
  const [awaitsFirstFix, setAwaitsFirstFix] = useState(initialCenter === undefined);
  const gpsRequest = useGpsRequest(selectGeopoint);
  const { cancelRequest } = gpsRequest;
  useKeepCentered(map, exactGeopoint);

  /** After any choice by the user, no later fix moves the map or the point. */
  function recordChoice(geopoint: Geopoint | undefined): void {
    cancelRequest();
    setAwaitsFirstFix(false);
    setExactGeopoint(geopoint);
  }

  function selectGeopoint(geopoint: Geopoint): void {
    recordChoice(geopoint);
    map.moveTo({ center: geopoint, zoom: Math.max(map.viewport?.camera.zoom ?? 0, STREET_ZOOM) });
  }

  function selectPosition(position: LatLon): void {
    if (!map.viewport) return;
    const camera = { center: position, zoom: map.viewport.camera.zoom };
    recordChoice(findCenterGeopoint(camera));
    map.moveTo(camera);
  }

  function showBounds(bounds: Bounds): void {
    recordChoice(undefined);
    map.moveTo({ bounds });
  }

  const showFirstFix = useEffectEvent(() => {
    const fix = tracker.findFreshGeopoint();
    if (!fix || !awaitsFirstFix || !map.viewport) return;
    setAwaitsFirstFix(false);
    map.moveTo({ center: fix, zoom: STREET_ZOOM });
  });
  useEffect(() => tracker.addListener(() => showFirstFix()), [tracker]);

  return {
    map,
    geopoint:
      exactGeopoint ??
      (map.isUnavailable ? undefined : findCenterGeopoint(movingCamera ?? map.viewport?.camera)),
    isAtDefault: awaitsFirstFix,
    gpsRequest,
    selectGeopoint,
    selectPosition,
    showBounds,
    handleGestureStart: () => recordChoice(undefined),
    handleCameraChange: setMovingCamera,
  };
}
