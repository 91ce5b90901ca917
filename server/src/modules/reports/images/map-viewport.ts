import type { Geopoint } from "@cairnfield/form-engine";
import type { Point } from "../../projections/geometry.ts";
import { MAX_MERCATOR_LATITUDE } from "../../response-map/grid.ts";
import { convertPixelToPosition, convertPositionToPixel } from "../../tiles/tile-grid.ts";

export const MAP_WIDTH_PIXELS = 1024;
export const MAP_HEIGHT_PIXELS = 480;
export const MAX_MAP_ZOOM = 17;
const MARGIN_PIXELS = 56;

export type MapPosition = Pick<Geopoint, "lat" | "lon">;

/** The part of the Web Mercator world that a map image shows. `left` and `top` are the world's pixels. */
export interface MapViewport {
  zoom: number;
  left: number;
  top: number;
}

export function projectPosition({ zoom, left, top }: MapViewport, { lat, lon }: MapPosition): Point {
  const latitude = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
  const [x, y] = convertPositionToPixel({ z: zoom, x: 0, y: 0 }, [lon, latitude]);
  return [x - left, y - top];
}

export function unprojectPixel({ zoom, left, top }: MapViewport, [x, y]: Point): MapPosition {
  const [lon, lat] = convertPixelToPosition({ z: zoom, x: 0, y: 0 }, [left + x, top + y]);
  return { lat, lon };
}

/** The closest view, up to `maxZoom`, that shows all of `positions`, which is not empty. */
export function fitViewport(positions: MapPosition[], maxZoom: number): MapViewport {
  const pixels = positions.map((position) => projectPosition({ zoom: 0, left: 0, top: 0 }, position));
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of pixels) {
    [minX, minY, maxX, maxY] = [Math.min(minX, x), Math.min(minY, y), Math.max(maxX, x), Math.max(maxY, y)];
  }
  const maxScale = Math.min(
    (MAP_WIDTH_PIXELS - 2 * MARGIN_PIXELS) / (maxX - minX),
    (MAP_HEIGHT_PIXELS - 2 * MARGIN_PIXELS) / (maxY - minY),
  );
  const zoom = Math.max(0, Math.min(maxZoom, Math.floor(Math.log2(maxScale))));
  return {
    zoom,
    left: Math.round(((minX + maxX) * 2 ** zoom - MAP_WIDTH_PIXELS) / 2),
    top: Math.round(((minY + maxY) * 2 ** zoom - MAP_HEIGHT_PIXELS) / 2),
  };
}
