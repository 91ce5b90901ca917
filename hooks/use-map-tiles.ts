import isEqual from "fast-deep-equal";
import { useEffect, useState } from "react";
import type { MapLayer } from "@/lib/api/web-maps";
import type { SurveyKey } from "@/lib/db/repositories/survey-repository";
import type { MapViewport } from "@/lib/services/tile-coverage";
import type { MapTiles } from "@/lib/services/tile-service";
import { watchMapTiles } from "@/store/map-data-api";
import { useAppDispatch } from "./use-store";

const INITIAL_TILES: MapTiles = {
  tileLayers: [],
  coverage: "loading",
  failure: undefined,
  isStorageFull: false,
};

/** The tiles of the visible `layers`. Arguments are compared by value, and a change keeps the drawn tiles. */
export function useMapTiles(
  key: SurveyKey,
  layers: MapLayer[],
  viewport: MapViewport | undefined,
): MapTiles & { retry: () => void } {
  const dispatch = useAppDispatch();
  const [request, setRequest] = useState(viewport && { key, layers, viewport });
  const [mapTiles, setMapTiles] = useState(INITIAL_TILES);

  const nextRequest = viewport && { key, layers, viewport };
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
    retry: () => setRequest((currentRequest) => currentRequest && { ...currentRequest }),
  };
}
