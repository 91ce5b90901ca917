import { unwrapEast, type Extent, type Point } from "../projections/geometry.ts";
import type { Bounds } from "../projections/schemas.ts";

export const TILE_SIZE_PIXELS = 256;
export const MAX_MERCATOR_LATITUDE = 85.06;
export const HALF_WORLD_METRES = Math.PI * 6_378_137;
/** A symbol or line at the edge of a layer's bounds reaches this far beyond them. */
const BOUNDS_MARGIN_PIXELS = 16;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** A rectangle of a tile's pixels; `right` and `bottom` are exclusive. */
export interface PixelWindow {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Web Mercator puts the poles at infinity. */
export function clampLatitude(latitude: number): number {
  return Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, latitude));
}

/** In Web Mercator metres per pixel. */
export function getResolution(zoom: number): number {
  return (2 * HALF_WORLD_METRES) / (TILE_SIZE_PIXELS * 2 ** zoom);
}

/** In Web Mercator metres. */
export function getTileExtent({ z, x, y }: TileAddress): Extent {
  const size = getResolution(z) * TILE_SIZE_PIXELS;
  const [xmin, ymax] = [x * size - HALF_WORLD_METRES, HALF_WORLD_METRES - y * size];
  return { xmin, ymin: ymax - size, xmax: xmin + size, ymax };
}

export function convertPixelToPosition({ z, x, y }: TileAddress, [column, row]: Point): Point {
  const worldX = (x + column / TILE_SIZE_PIXELS) / 2 ** z;
  const worldY = (y + row / TILE_SIZE_PIXELS) / 2 ** z;
  return [worldX * 360 - 180, Math.atan(Math.sinh(Math.PI * (1 - 2 * worldY))) / RADIANS_PER_DEGREE];
}

export function convertPositionToPixel({ z, x, y }: TileAddress, [longitude, latitude]: Point): Point {
  const worldX = (longitude + 180) / 360;
  const worldY = (1 - Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE)) / Math.PI) / 2;
  return [(worldX * 2 ** z - x) * TILE_SIZE_PIXELS, (worldY * 2 ** z - y) * TILE_SIZE_PIXELS];
}

function findOverlap(tile: TileAddress, { west, south, east, north }: Bounds): PixelWindow | undefined {
  const [left, top] = convertPositionToPixel(tile, [west, north]);
  const [right, bottom] = convertPositionToPixel(tile, [east, south]);
  const window = {
    left: Math.max(0, Math.floor(left) - BOUNDS_MARGIN_PIXELS),
    top: Math.max(0, Math.floor(top) - BOUNDS_MARGIN_PIXELS),
    right: Math.min(TILE_SIZE_PIXELS, Math.ceil(right) + BOUNDS_MARGIN_PIXELS),
    bottom: Math.min(TILE_SIZE_PIXELS, Math.ceil(bottom) + BOUNDS_MARGIN_PIXELS),
  };
  return window.left < window.right && window.top < window.bottom ? window : undefined;
}

/** Returns the part of the tile that a layer with these bounds can draw on, if any. */
export function findDataWindow(tile: TileAddress, bounds: Bounds | null): PixelWindow | undefined {
  if (!bounds) return { left: 0, top: 0, right: TILE_SIZE_PIXELS, bottom: TILE_SIZE_PIXELS };
  if (bounds.west <= bounds.east) return findOverlap(tile, bounds);
  const easternWindow = findOverlap(tile, { ...bounds, east: unwrapEast(bounds) });
  const westernWindow = findOverlap(tile, { ...bounds, west: bounds.west - 360 });
  if (easternWindow && westernWindow) return { ...westernWindow, right: easternWindow.right };
  return easternWindow ?? westernWindow;
}
