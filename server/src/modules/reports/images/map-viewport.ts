import type { Geopoint } from "@cairnfield/form-engine";
import { getExtent, type Point } from "../../projections/geometry.ts";
import { clampLatitude, convertPixelToPosition, convertPositionToPixel } from "../../tiles/tile-grid.ts";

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
  const [x, y] = convertPositionToPixel({ z: zoom, x: 0, y: 0 }, [lon, clampLatitude(lat)]);
  return [x - left, y - top];
}

export function unprojectPixel({ zoom, left, top }: MapViewport, [x, y]: Point): MapPosition {
  const [lon, lat] = convertPixelToPosition({ z: zoom, x: 0, y: 0 }, [left + x, top + y]);
  return { lat, lon };
}

/** The closest view, up to `maxZoom`, that shows all of `positions`, which is not empty. */
export function fitViewport(positions: MapPosition[], maxZoom: number): MapViewport {
  const pixels = positions.map((position) => projectPosition({ zoom: 0, left: 0, top: 0 }, position));
  const { xmin, ymin, xmax, ymax } = getExtent(pixels);
  const maxScale = Math.min(
    (MAP_WIDTH_PIXELS - 2 * MARGIN_PIXELS) / (xmax - xmin),
    (MAP_HEIGHT_PIXELS - 2 * MARGIN_PIXELS) / (ymax - ymin),
  );
  const zoom = Math.max(0, Math.min(maxZoom, Math.floor(Math.log2(maxScale))));
  return {
    zoom,
    left: Math.round(((xmin + xmax) * 2 ** zoom - MAP_WIDTH_PIXELS) / 2),
    top: Math.round(((ymin + ymax) * 2 ** zoom - MAP_HEIGHT_PIXELS) / 2),
  };
}
