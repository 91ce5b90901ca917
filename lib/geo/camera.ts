import {
  clampNumber,
  projectBounds,
  projectPosition,
  unprojectPoint,
  type Bounds,
  type LatLon,
} from "./web-mercator";

/** At `zoom` the world is `TILE_SIZE * 2 ** zoom` dp wide. It can be fractional. North is always up. */
export interface MapCamera {
  center: LatLon;
  zoom: number;
}

/** In dp. */
export interface MapSize {
  width: number;
  height: number;
}

export const TILE_SIZE = 256;
export const MIN_ZOOM = 2;
export const MAX_ZOOM = 20;
/** Shows single buildings. */
export const STREET_ZOOM = 17;

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function getVisibleBounds({ center, zoom }: MapCamera, { width, height }: MapSize): Bounds {
  const { x, y } = projectPosition(center);
  const halfWidth = width / getWorldSize(zoom) / 2;
  const halfHeight = height / getWorldSize(zoom) / 2;
  const { lat: north, lon: west } = unprojectPoint({ x: x - halfWidth, y: y - halfHeight });
  const { lat: south, lon: east } = unprojectPoint({ x: x + halfWidth, y: y + halfHeight });
  return halfWidth >= 0.5 ? { west: -180, south, east: 180, north } : { west, south, east, north };
}

/** The closest camera, up to `maxZoom`, that shows all of `bounds`. */
export function fitBounds(bounds: Bounds, { width, height }: MapSize, maxZoom = MAX_ZOOM): MapCamera {
  const { min, max } = projectBounds(bounds);
  const worldSize = Math.min(width / (max.x - min.x), height / (max.y - min.y));
  return {
    center: unprojectPoint({ x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 }),
    zoom: clampNumber(Math.log2(worldSize / TILE_SIZE), MIN_ZOOM, maxZoom),
  };
}
