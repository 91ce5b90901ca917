import { useEffect, useMemo, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import { useDeviceServices } from "@/contexts/services-context";
import type { MapLayer } from "@/lib/api/web-maps";
import type { Survey, SurveyKey } from "@/lib/db/repositories/survey-repository";
import { MAX_ZOOM, MIN_ZOOM, type MapCamera, type MapSize } from "@/lib/geo/camera";
import { getTargetCamera, type MapTarget } from "@/lib/geo/map-target";
import { clampNumber } from "@/lib/geo/web-mercator";
import { listVisibleLayers } from "@/lib/services/map-layers";
import { getExtentFraction, type MapViewport } from "@/lib/services/tile-coverage";
import { useMapTiles } from "./use-map-tiles";

// Android's map never reports that it is ready on a device without Google Play services.
const READY_TIMEOUT_MS = 15_000;

export interface MapController {
  survey: Survey;
  surveyKey: SurveyKey;
  /** Those that are switched on and whose extent reaches the view. */
  layers: MapLayer[];
  tiles: ReturnType<typeof useMapTiles>;
  /** The last camera that the app asked for. Undefined until the view is measured, as is `viewport`. */
  requestedCamera: MapCamera | undefined;
  /** Where the map last came to rest, or is moving to. */
  viewport: MapViewport | undefined;
  isUnavailable: boolean;
  moveTo: (target: MapTarget) => void;
  /** Keeps the centre. A negative `levelCount` zooms out. */
  changeZoom: (levelCount: number) => void;
  handleLayout: (event: LayoutChangeEvent) => void;
  handleSettled: (camera: MapCamera) => void;
  handleReady: () => void;
  handleError: () => void;
}

/** The state of one map of a survey: its size, camera, layers and tiles. `MapCanvas` draws it. */
export function useMap(survey: Survey, initialTarget: MapTarget): MapController {
  const { MapView, clock } = useDeviceServices();
  const [size, setSize] = useState<MapSize>();
  const [requestedCamera, setRequestedCamera] = useState<MapCamera>();
  const [settledCamera, setSettledCamera] = useState<MapCamera>();
  const [status, setStatus] = useState<"starting" | "ready" | "failed">("starting");
  const camera = settledCamera ?? requestedCamera;
  const isUnavailable = MapView === undefined || status === "failed";

  const viewport = useMemo(() => camera && size && { camera, size }, [camera, size]);
  const layers = useMemo(
    () => listVisibleLayers(survey).filter((layer) => !viewport || getExtentFraction(layer, viewport) > 0),
    [survey, viewport],
  );
  const surveyKey = { accountId: survey.accountId, surveyId: survey.id };
  const tiles = useMapTiles(surveyKey, layers, isUnavailable ? undefined : viewport);

  useEffect(() => {
    if (status !== "starting" || !size) return undefined;
    return clock.startTimer(() => setStatus("failed"), READY_TIMEOUT_MS);
  }, [clock, status, size]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { width, height } = layout;
    if (width === 0 || height === 0 || (width === size?.width && height === size.height)) return;
    setSize({ width, height });
    if (!requestedCamera) setRequestedCamera(getTargetCamera(initialTarget, { width, height }));
  }

  function moveTo(target: MapTarget): void {
    if (!size) return;
    setRequestedCamera(getTargetCamera(target, size));
    setSettledCamera(undefined);
  }

  function changeZoom(levelCount: number): void {
    if (!camera) return;
    moveTo({ center: camera.center, zoom: clampNumber(camera.zoom + levelCount, MIN_ZOOM, MAX_ZOOM) });
  }

  return {
    survey,
    surveyKey,
    layers,
    tiles,
    requestedCamera,
    viewport,
    isUnavailable,
    moveTo,
    changeZoom,
    handleLayout,
    handleSettled: setSettledCamera,
    handleReady: () => setStatus("ready"),
    handleError: () => setStatus("failed"),
  };
}
