import { fitBounds, getWorldSize, MIN_ZOOM, type MapCamera, type MapSize } from "./camera";
import { projectPosition, wrapLongitude, type Bounds, type LatLon } from "./web-mercator";

/** Where to point a map whose size may not be known yet. */
export type MapTarget = MapCamera | ({ bounds: Bounds; maxZoom?: number } & MapMargins);

/** The space around a target's bounds. `verticalMarginDp` defaults to `marginDp`. */
export interface MapMargins {
  marginDp?: number;
  verticalMarginDp?: number;
}

// Margins shrink in a short view, as in landscape, where they would leave no room for the bounds.
const MIN_INNER_SIZE_RATIO = 1 / 3;
// A platform's map reports its camera with rounding errors.
const MAX_CENTER_OFFSET_DP = 2;

export const WORLD_TARGET: MapTarget = { center: { lat: 20, lon: 0 }, zoom: MIN_ZOOM };

export function getTargetCamera(target: MapTarget, { width, height }: MapSize): MapCamera {
  if ("center" in target) return { center: target.center, zoom: target.zoom };
  const { bounds, maxZoom, marginDp = 0, verticalMarginDp = marginDp } = target;
  const innerSize = {
    width: Math.max(width - 2 * marginDp, width * MIN_INNER_SIZE_RATIO),
    height: Math.max(height - 2 * verticalMarginDp, height * MIN_INNER_SIZE_RATIO),
  };
  return fitBounds(bounds, innerSize, maxZoom);
}

/** Crosses the antimeridian where that is narrower. Undefined when `positions` is empty. */
export function findEnclosingBounds(positions: LatLon[]): Bounds | undefined {
  const [first] = positions;
  if (!first) return undefined;
  const bounds = { west: first.lon, south: first.lat, east: first.lon, north: first.lat };
  for (const { lat, lon } of positions) {
    const nearestLon = first.lon + wrapLongitude(lon - first.lon);
    bounds.west = Math.min(bounds.west, nearestLon);
    bounds.east = Math.max(bounds.east, nearestLon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
  }
  return { ...bounds, west: wrapLongitude(bounds.west), east: wrapLongitude(bounds.east) };
}

/** The offset of the nearest copy of `position` from the view's centre, in dp. */
export function getCenterOffset(position: LatLon, camera: MapCamera): { x: number; y: number } {
  const lonOffset = wrapLongitude(position.lon - camera.center.lon);
  const yOffset = projectPosition(position).y - projectPosition(camera.center).y;
  const worldSize = getWorldSize(camera.zoom);
  return { x: (lonOffset / 360) * worldSize, y: yOffset * worldSize };
}

/** The offset of `position` from the view's top left corner, in dp. */
export function getViewOffset(position: LatLon, camera: MapCamera, size: MapSize): { x: number; y: number } {
  const { x, y } = getCenterOffset(position, camera);
  return { x: size.width / 2 + x, y: size.height / 2 + y };
}

export function isCenteredOn(camera: MapCamera, position: LatLon): boolean {
  const { x, y } = getCenterOffset(position, camera);
  return Math.hypot(x, y) <= MAX_CENTER_OFFSET_DP;
}
