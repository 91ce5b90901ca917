import type { MapLayer } from "@/lib/api/web-maps";
import type { StoredArea } from "@/lib/db/repositories/offline-area-repository";
import type { Survey } from "@/lib/db/repositories/survey-repository";
import { countTiles, getTileRangesWithin, type TileRange } from "@/lib/geo/tiles";
import type { Bounds } from "@/lib/geo/web-mercator";

export const MAX_AREA_TILE_COUNT = 20_000;
const FULL_DETAIL_LEVEL = 18;
/** The closest zoom can still scale this level. */
const MIN_DETAIL_LEVEL = 15;

export interface AreaPlan {
  layers: { layer: MapLayer; ranges: TileRange[] }[];
  tileCount: number;
  maxZoom: number;
  isDetailReduced: boolean;
  isTooLarge: boolean;
}

function planLevels(
  layers: MapLayer[],
  bounds: Bounds,
  maxZoom: number,
): Pick<AreaPlan, "layers" | "tileCount"> {
  const levels = Array.from({ length: maxZoom + 1 }, (_value, level) => level);
  const plannedLayers = layers.map((layer) => ({
    layer,
    ranges: levels.flatMap((level) => getTileRangesWithin(layer, bounds, level)),
  }));
  return { layers: plannedLayers, tileCount: countTiles(plannedLayers.flatMap(({ ranges }) => ranges)) };
}

/** Every level from 0 to the most detailed one that fits `MAX_AREA_TILE_COUNT`. Lists no tile. */
export function planArea(layers: MapLayer[], bounds: Bounds): AreaPlan {
  const fullLevel = Math.min(FULL_DETAIL_LEVEL, Math.max(0, ...layers.map((layer) => layer.maxZoom)));
  let maxZoom = fullLevel;
  while (maxZoom > 0 && planLevels(layers, bounds, maxZoom).tileCount > MAX_AREA_TILE_COUNT) maxZoom -= 1;
  return {
    ...planLevels(layers, bounds, maxZoom),
    maxZoom,
    isDetailReduced: maxZoom < fullLevel,
    isTooLarge: maxZoom < Math.min(fullLevel, MIN_DETAIL_LEVEL),
  };
}

export function listDownloadableLayers({ webMap }: Survey): MapLayer[] {
  return webMap.layers.filter(({ allowsDownload }) => allowsDownload);
}

/** An area belongs to the survey that it was saved from, and to any whose downloadable layers it all has. */
export function isAreaOfSurvey(area: StoredArea, survey: Survey): boolean {
  if (area.surveyId === survey.id) return true;
  const layers = listDownloadableLayers(survey);
  return layers.length > 0 && layers.every(({ id }) => id in area.layerRevisions);
}

/** What an update saves: the layers of the area's own survey, and those that it has for other surveys. */
export function listCurrentLayers(area: StoredArea, downloadedSurveys: Survey[]): MapLayer[] {
  const sharedLayers = downloadedSurveys
    .flatMap(listDownloadableLayers)
    .filter(({ id }) => id in area.layerRevisions);
  const ownLayers = downloadedSurveys
    .filter(({ id }) => id === area.surveyId)
    .flatMap(listDownloadableLayers);
  return [...new Map([...sharedLayers, ...ownLayers].map((layer) => [layer.id, layer])).values()];
}
