import type { BoundingBox } from "../datasets/schemas.ts";
import { TILE_SIZE_PIXELS } from "../tiles/tile-grid.ts";

const MIN_CELL_SIZE_PIXELS = 8;
const MAX_CELL_COUNT = 10_000;

export const MAX_MERCATOR_LATITUDE = 85.06;

function getMercatorY(latitude: number): number {
  const clampedLatitude = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, latitude));
  return Math.asinh(Math.tan((clampedLatitude * Math.PI) / 180));
}

/**
 * The side of a square cell in radians of Web Mercator. It doubles until `area` has at most about
 * `MAX_CELL_COUNT` cells, so a reply's size does not depend on the number of responses.
 */
export function getCellSizeRadians({ west, south, east, north }: BoundingBox, zoom: number): number {
  const width = ((east - west + (west > east ? 360 : 0)) * Math.PI) / 180;
  const height = getMercatorY(north) - getMercatorY(south);
  let cellSize = (2 * Math.PI * MIN_CELL_SIZE_PIXELS) / (TILE_SIZE_PIXELS * 2 ** zoom);
  while ((width / cellSize + 1) * (height / cellSize + 1) > MAX_CELL_COUNT) cellSize *= 2;
  return cellSize;
}
