import type { MapLayer } from "@/lib/api/web-maps";
import type { Survey } from "@/lib/db/repositories/survey-repository";
import { STREET_ZOOM } from "@/lib/geo/camera";
import { findEnclosingBounds, WORLD_TARGET, type MapMargins, type MapTarget } from "@/lib/geo/map-target";
import type { LatLon } from "@/lib/geo/web-mercator";

/** The key in `Survey.layerVisibility` of the layer that the app draws itself. */
export const RESPONSE_LAYER = { id: "responses", visible: true };

export function isLayerVisible(survey: Survey, { id, visible }: Pick<MapLayer, "id" | "visible">): boolean {
  return survey.layerVisibility[id] ?? visible;
}

export function listVisibleLayers(survey: Survey): MapLayer[] {
  return survey.webMap.layers.filter((layer) => isLayerVisible(survey, layer));
}

/** Where the survey takes place, as far as its web map tells: the first bookmark, or the top layer's extent. */
export function getHomeTarget({ webMap }: Survey): MapTarget {
  const bounds = webMap.bookmarks[0]?.bounds ?? webMap.layers.findLast((layer) => layer.bounds)?.bounds;
  return bounds ? { bounds } : WORLD_TARGET;
}

/** Shows all of `positions`, or the survey's area when there are none. */
export function getResponsesTarget(survey: Survey, positions: LatLon[], margins: MapMargins): MapTarget {
  const bounds = findEnclosingBounds(positions);
  return bounds ? { bounds, maxZoom: STREET_ZOOM, ...margins } : getHomeTarget(survey);
}
