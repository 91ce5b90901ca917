import type { TileAddress } from "@/lib/device/tile-store";
import { getVisibleBounds, type MapCamera, type MapSize } from "@/lib/geo/camera";
import {
  countTiles,
  getTileRanges,
  getTileRangesWithin,
  listTiles,
  type TileExtent,
  type TileRange,
} from "@/lib/geo/tiles";

const MARGIN_DP = 64;
const MAX_FALLBACK_LEVELS = 5;
/** A level that is scaled further than this shows too little to count as complete. */
const MAX_LEGIBLE_FALLBACK_LEVELS = 3;
/** How much detail is given up to fill a view that is already half covered. */
const MAX_GAP_FILLING_LEVELS = 2;

export interface MapViewport {
  camera: MapCamera;
  size: MapSize;
}

export type TileCoverage = "loading" | "complete" | "partial" | "none";

export interface LayerLevel {
  level: number;
  /** The fraction of the visible tiles that are stored, from 0 to 1. */
  storedFraction: number;
}

export function getTargetLevel(layer: TileExtent, { camera }: MapViewport): number {
  return Math.min(Math.ceil(camera.zoom), layer.maxZoom);
}

/** The fraction of the visible tiles that are within the layer's bounds and zoom range, from 0 to 1. */
export function getExtentFraction(layer: TileExtent, viewport: MapViewport): number {
  const bounds = getVisibleBounds(viewport.camera, viewport.size);
  const level = getTargetLevel(layer, viewport);
  return countTiles(getTileRangesWithin(layer, bounds, level)) / countTiles(getTileRanges(bounds, level));
}

/** The target level, then those that can be scaled in its place. */
function listUsableLevels(layer: TileExtent, viewport: MapViewport): number[] {
  const targetLevel = getTargetLevel(layer, viewport);
  const levels = Array.from({ length: MAX_FALLBACK_LEVELS + 1 }, (_value, index) => targetLevel - index);
  return levels.filter((level) => level === targetLevel || level >= layer.minZoom);
}

function getPaddedRanges(layer: TileExtent, { camera, size }: MapViewport, levels: number[]): TileRange[] {
  const paddedSize = { width: size.width + 2 * MARGIN_DP, height: size.height + 2 * MARGIN_DP };
  const bounds = getVisibleBounds(camera, paddedSize);
  return levels.flatMap((level) => getTileRangesWithin(layer, bounds, level));
}

/** Every tile that could be drawn for `viewport`. */
export function getUsableRanges(layer: TileExtent, viewport: MapViewport): TileRange[] {
  return getPaddedRanges(layer, viewport, listUsableLevels(layer, viewport));
}

/** The tiles to download for `viewport`: the target level and the one before it. */
export function getRequiredRanges(layer: TileExtent, viewport: MapViewport): TileRange[] {
  return getPaddedRanges(layer, viewport, listUsableLevels(layer, viewport).slice(0, 2));
}

/** The stored fraction of each usable level, most detailed first. */
export function measureLevels(
  layer: TileExtent,
  viewport: MapViewport,
  isStored: (tile: TileAddress) => boolean,
): LayerLevel[] {
  const bounds = getVisibleBounds(viewport.camera, viewport.size);
  function getStoredFraction(level: number): number {
    const tiles = listTiles(getTileRangesWithin(layer, bounds, level));
    return tiles.length === 0 ? 1 : tiles.filter(isStored).length / tiles.length;
  }
  // Between two levels, the platform decides which one it reads.
  const floorLevel = Math.floor(viewport.camera.zoom);
  return listUsableLevels(layer, viewport).map((level) => ({
    level,
    storedFraction: Math.min(
      getStoredFraction(level),
      level > floorLevel ? getStoredFraction(floorLevel) : 1,
    ),
  }));
}

/** The level to draw. While `isLoading`, gaps are left to the download, which saves a change of level. */
export function chooseLevel(levels: LayerLevel[], isLoading: boolean): LayerLevel {
  const detailedLevel = levels.find(({ storedFraction }) => storedFraction >= 0.5);
  if (!detailedLevel) {
    return levels.reduce((best, level) => (level.storedFraction > best.storedFraction ? level : best));
  }
  if (isLoading) return detailedLevel;
  const completeLevel = levels.find(
    ({ level, storedFraction }) =>
      storedFraction === 1 && level >= detailedLevel.level - MAX_GAP_FILLING_LEVELS,
  );
  return completeLevel ?? detailedLevel;
}

export function getLayerCoverage(
  { level, storedFraction }: LayerLevel,
  targetLevel: number,
  isLoading: boolean,
): TileCoverage {
  if (storedFraction === 1 && level === targetLevel) return "complete";
  if (isLoading) return "loading";
  if (storedFraction === 0) return "none";
  return storedFraction === 1 && targetLevel - level <= MAX_LEGIBLE_FALLBACK_LEVELS ? "complete" : "partial";
}

/** No layers at all count as complete. */
export function combineCoverages(coverages: TileCoverage[]): TileCoverage {
  if (coverages.includes("loading")) return "loading";
  if (coverages.every((coverage) => coverage === "complete")) return "complete";
  return coverages.every((coverage) => coverage === "none") ? "none" : "partial";
}
