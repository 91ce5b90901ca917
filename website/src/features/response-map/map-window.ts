import type { Extent } from "ol/extent";
import { toLonLat } from "ol/proj";
import { createXYZ } from "ol/tilegrid";
import type { BoundingBox, MapWindow } from "~/api/response-map";

const TILE_GRID = createXYZ();
const TILE_SIZE_PX = 256;
const WORLD_WIDTH_METRES = TILE_GRID.getResolution(0) * TILE_SIZE_PX;

/** Takes a Web Mercator extent, which may lie in any copy of the world. */
export function convertToArea([left = 0, bottom = 0, right = 0, top = 0]: Extent): BoundingBox {
  const [west = 0, south = 0] = toLonLat([left, bottom]);
  const [east = 0, north = 0] = toLonLat([right, top]);
  return right - left >= WORLD_WIDTH_METRES
    ? { west: -180, south, east: 180, north }
    : { west, south, east, north };
}

/** Grows the visible extent to whole tiles, so that a small pan needs no request. */
export function getMapWindow(
  [left = 0, bottom = 0, right = 0, top = 0]: Extent,
  viewZoom: number,
): MapWindow {
  const zoom = Math.round(viewZoom);
  const tileSizeMetres = WORLD_WIDTH_METRES / 2 ** zoom;
  const minimums = [left, bottom].map((metres) => Math.floor(metres / tileSizeMetres) * tileSizeMetres);
  const maximums = [right, top].map((metres) => Math.ceil(metres / tileSizeMetres) * tileSizeMetres);
  return { area: convertToArea([...minimums, ...maximums]), zoom };
}
