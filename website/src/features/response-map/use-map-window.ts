import type OpenLayersMap from "ol/Map";
import { unByKey } from "ol/Observable";
import { transformExtent } from "ol/proj";
import { useEffect, useEffectEvent, useState } from "react";
import type { BoundingBox, MapWindow } from "~/api/response-map";
import { convertToArea, getMapWindow } from "./map-window";

const FIT_OPTIONS = { padding: [32, 32, 56, 32], maxZoom: 17 };

export function fitMapToArea(map: OpenLayersMap, { west, south, east, north }: BoundingBox): void {
  const extent = [west, south, east < west ? east + 360 : east, north];
  map
    .getView()
    .fit(transformExtent(extent, "EPSG:4326", "EPSG:3857"), { ...FIT_OPTIONS, size: map.getSize() });
}

/** Fits the map to the first `initialArea` that is known, and from then on returns what it shows. */
export function useMapWindow(
  map: OpenLayersMap,
  initialArea: BoundingBox | undefined,
  onAreaChange: ((area: BoundingBox) => void) | undefined,
): MapWindow | undefined {
  const [mapWindow, setMapWindow] = useState<MapWindow>();
  const hasInitialArea = initialArea !== undefined;

  const fitInitialArea = useEffectEvent(() => {
    if (initialArea && !mapWindow) fitMapToArea(map, initialArea);
  });

  const readView = useEffectEvent(() => {
    const view = map.getView();
    const extent = view.calculateExtent(map.getSize());
    setMapWindow(getMapWindow(extent, view.getZoom() ?? 0));
    onAreaChange?.(convertToArea(extent));
  });

  useEffect(() => {
    if (!hasInitialArea) return;
    const listenerKey = map.on("moveend", () => readView());
    fitInitialArea();
    return () => unByKey(listenerKey);
  }, [map, hasInitialArea]);

  return mapWindow;
}
