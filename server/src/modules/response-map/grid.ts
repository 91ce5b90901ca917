import type { BoundingBox } from "../datasets/schemas.ts";
import { getLongitudeSpan } from "../projections/geometry.ts";
import { clampLatitude, TILE_SIZE_PIXELS } from "../tiles/tile-grid.ts";

const MIN_CELL_SIZE_PIXELS = 8;
const MAX_CELL_COUNT = 10_000;

function getMercatorY(latitude: number): number {
  return Math.asinh(Math.tan((clampLatitude(latitude) * Math.PI) / 180));
}

/**
 * The side of a square cell in radians of Web Mercator. It doubles until `area` has at most about
 * `MAX_CELL_COUNT` cells, so a reply's size does not depend on the number of responses.
 */
export function getCellSizeRadians(area: BoundingBox, zoom: number): number {
  const width = (getLongitudeSpan(area) * Math.PI) / 180;
  const height = getMercatorY(area.north) - getMercatorY(area.south);
  let cellSize = (2 * Math.PI * MIN_CELL_SIZE_PIXELS) / (TILE_SIZE_PIXELS * 2 ** zoom);
  while ((width / cellSize + 1) * (height / cellSize + 1) > MAX_CELL_COUNT) cellSize *= 2;
  return cellSize;
}
