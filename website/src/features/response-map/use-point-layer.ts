import type OpenLayersMap from "ol/Map";
import { unByKey } from "ol/Observable";
import { fromLonLat } from "ol/proj";
import { useEffect, useEffectEvent } from "react";
import type { DatasetQuestion } from "~/api/datasets";
import type { MapPoint } from "~/api/response-map";
import { getAnimationDurationMs } from "~/components/map/animation-duration";
import { formatCount } from "~/text/quantities";
import { createPointLayer, findPointAtPixel } from "./point-layer";

const ZOOM_STEP = 2;

/** Draws the points. A click opens a response, or zooms into a point that merges several. */
export function usePointLayer(
  map: OpenLayersMap,
  points: MapPoint[] | undefined,
  colorQuestion: DatasetQuestion | undefined,
  onSelect: (responseId: string) => void,
): void {
  const activatePoint = useEffectEvent(({ count, responseId, lat, lon }: MapPoint) => {
    const view = map.getView();
    const zoom = view.getZoom() ?? 0;
    if (count === 1 || zoom >= view.getMaxZoom()) onSelect(responseId);
    else
      view.animate({
        center: fromLonLat([lon, lat]),
        zoom: zoom + ZOOM_STEP,
        duration: getAnimationDurationMs(),
      });
  });

  useEffect(() => {
    if (!points) return;
    const layer = createPointLayer(points, colorQuestion);
    map.addLayer(layer);
    const listenerKeys = [
      map.on("click", ({ pixel }) => {
        const point = findPointAtPixel(map, pixel, points);
        if (point) activatePoint(point);
      }),
      map.on("pointermove", ({ pixel, dragging }) => {
        const point = dragging ? undefined : findPointAtPixel(map, pixel, points);
        const viewport = map.getViewport();
        if (!viewport) return;
        viewport.style.cursor = point ? "pointer" : "";
        viewport.title = point ? formatCount(point.count, "response") : "";
      }),
    ];
    return () => {
      unByKey(listenerKeys);
      map.removeLayer(layer);
    };
  }, [map, points, colorQuestion]);
}
