import isEqual from "fast-deep-equal";
import { useEffect, useState } from "react";
import type { MapLayer } from "@/lib/api/web-maps";
import type { SurveyKey } from "@/lib/db/repositories/survey-repository";
import { isCenteredOn } from "@/lib/geo/map-target";
import type { MapViewport } from "@/lib/services/tile-coverage";
import type { MapTiles } from "@/lib/services/tile-service";
import { watchMapTiles } from "@/store/map-data-api";
import { useAppDispatch } from "./use-store";

// A platform's map reports its camera again after a resize, with rounding errors.
const MAX_ZOOM_DIFFERENCE = 0.01;

const INITIAL_TILES: MapTiles = {
  tileLayers: [],
  coverage: "loading",
  failure: undefined,
  isStorageFull: false,
};

function isShrunkViewport({ camera, size }: MapViewport, original: MapViewport): boolean {
  return (
    size.width === original.size.width &&
    size.height < original.size.height &&
    isCenteredOn(original.camera, camera.center) &&
    Math.abs(camera.zoom - original.camera.zoom) <= MAX_ZOOM_DIFFERENCE
  );
}

/** The tiles of the visible `layers`. Arguments are compared by value, and a change keeps the drawn tiles. */
export function useMapTiles(
  key: SurveyKey,
  layers: MapLayer[],
  viewport: MapViewport | undefined,
): MapTiles & { reloadTiles: () => void } {
  const dispatch = useAppDispatch();
  const [request, setRequest] = useState(viewport && { key, layers, viewport });
  const [mapTiles, setMapTiles] = useState(INITIAL_TILES);

  // A failure's notice shrinks the map. Loading again would clear the notice and enlarge the map, in a loop.
  const nextViewport =
    viewport && request && isShrunkViewport(viewport, request.viewport) ? request.viewport : viewport;
  const nextRequest = nextViewport && { key, layers, viewport: nextViewport };
  if (!isEqual(nextRequest, request)) {
    setRequest(nextRequest);
    if (!isEqual(nextRequest?.key, request?.key)) setMapTiles(INITIAL_TILES);
  }

  useEffect(() => {
    if (!request) return undefined;
    return dispatch(
      watchMapTiles(request, (nextTiles) =>
        setMapTiles((tiles) => (isEqual(tiles, nextTiles) ? tiles : nextTiles)),
      ),
    );
  }, [dispatch, request]);

  return {
    ...mapTiles,
    reloadTiles: () => setRequest((currentRequest) => currentRequest && { ...currentRequest }),
  };
}
