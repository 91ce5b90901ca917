import type OpenLayersMap from "ol/Map";
import { unByKey } from "ol/Observable";
import { transformExtent } from "ol/proj";
import type { FitOptions } from "ol/View";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { BoundingBox, MapWindow } from "~/api/response-map";
import { toDegreeExtent } from "~/components/map/degree-extent";
import { convertToArea, getMapWindow } from "./map-window";

/** `hasMoved` is false for the first view, and when only the map's size has changed. */
export type AreaListener = (area: BoundingBox, hasMoved: boolean) => void;

export function fitMapToArea(map: OpenLayersMap, area: BoundingBox, options: FitOptions = {}): void {
  const extent = toDegreeExtent(area);
  map.getView().fit(transformExtent(extent, "EPSG:4326", "EPSG:3857"), { ...options, size: map.getSize() });
}

/** Fits the map once, to `filterArea` or else with `fitAllLocations`, and from then on returns what it shows. */
export function useMapWindow(
  map: OpenLayersMap,
  filterArea: BoundingBox | undefined,
  fitAllLocations: (() => void) | undefined,
  onAreaChange: AreaListener | undefined,
): MapWindow | undefined {
  const [mapWindow, setMapWindow] = useState<MapWindow>();
  const viewpointRef = useRef<string>(undefined);
  const hasInitialArea = filterArea !== undefined || fitAllLocations !== undefined;

  const fitInitialArea = useEffectEvent(() => {
    if (mapWindow) return;
    // Padding would widen the filter, which follows the visible area.
    if (filterArea) fitMapToArea(map, filterArea);
    else fitAllLocations?.();
  });

  const readView = useEffectEvent(() => {
    const view = map.getView();
    const extent = view.calculateExtent(map.getSize());
    setMapWindow(getMapWindow(extent, view.getZoom() ?? 0));
    const viewpoint = JSON.stringify([view.getCenter(), view.getResolution()]);
    const hasMoved = viewpointRef.current !== undefined && viewpointRef.current !== viewpoint;
    viewpointRef.current = viewpoint;
    onAreaChange?.(convertToArea(extent), hasMoved);
  });

  useEffect(() => {
    if (!hasInitialArea) return;
    const listenerKey = map.on("moveend", () => readView());
    fitInitialArea();
    return () => unByKey(listenerKey);
  }, [map, hasInitialArea]);

  return mapWindow;
}
