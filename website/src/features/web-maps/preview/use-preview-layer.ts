import type BaseLayer from "ol/layer/Base";
import type OpenLayersMap from "ol/Map";
import { useEffect, useMemo, useReducer, useState } from "react";
import { CountryOutlineLayer } from "~/components/map/country-outline-layer";
import { createTileLayer, type MapLayer, type TileResult } from "~/components/map/map-layers";
import type { Preview } from "./use-preview";

const COUNTRY_OUTLINE_Z_INDEX = -2;
export const DEFAULT_LAYER_Z_INDEX = -1;

interface PreviewLayer {
  /** The worst result so far: a failure, or else `empty` until a tile has been drawn. */
  result: TileResult | undefined;
  reloadTiles: () => void;
}

interface TileHistory {
  layer: MapLayer;
  loadCount: number;
  result: TileResult;
}

function useLayerOnMap(map: OpenLayersMap, layer: BaseLayer | undefined, zIndex: number): void {
  useEffect(() => layer?.setZIndex(zIndex), [layer, zIndex]);
  useEffect(() => {
    if (!layer) return;
    map.addLayer(layer);
    return () => void map.removeLayer(layer);
  }, [map, layer]);
}

function replacesResult(result: TileResult, previousResult: TileResult): boolean {
  return (
    previousResult.status === "empty" || (previousResult.status === "drawn" && result.status === "failed")
  );
}

/** Draws `layer` for as long as the caller is mounted. */
export function usePreviewLayer(map: OpenLayersMap, layer: MapLayer, zIndex: number): PreviewLayer {
  const [loadCount, reloadTiles] = useReducer((count: number) => count + 1, 0);
  const [history, setHistory] = useState<TileHistory>();

  const tileLayer = useMemo(() => {
    function recordResult(result: TileResult): void {
      setHistory((previous) => {
        const isSameLoad = previous?.layer === layer && previous.loadCount === loadCount;
        return isSameLoad && !replacesResult(result, previous.result)
          ? previous
          : { layer, loadCount, result };
      });
    }
    return createTileLayer(layer, { onTileResult: recordResult });
  }, [layer, loadCount]);
  useLayerOnMap(map, tileLayer, zIndex);

  const isCurrent = history?.layer === layer && history.loadCount === loadCount;
  return { result: isCurrent ? history.result : undefined, reloadTiles };
}

export function useCountryOutlines({ map, showsSouthPole }: Preview, isShown: boolean): void {
  const layer = useMemo(
    () => (isShown ? new CountryOutlineLayer(showsSouthPole ? "EPSG:4326" : "EPSG:3857") : undefined),
    [isShown, showsSouthPole],
  );
  useLayerOnMap(map, layer, COUNTRY_OUTLINE_Z_INDEX);
}
