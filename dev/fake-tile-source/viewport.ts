import {
  getWorldWidthM,
  projectPosition,
  unprojectPoint,
  type Bounds,
  type LatLon,
} from "@/lib/geo/web-mercator";
import { getEnclosingBounds } from "./features";
import { listGridCorners, projectToGrid, type GridExtent } from "./national-grid";
import type { TileAddress } from "./tile-address";

export const TILE_SIZE_PX = 256;
/** A feature this far outside an image can still reach into it with its stroke or text. */
const MARGIN_PX = 48;

export interface Pixel {
  x: number;
  y: number;
}

/** The part of the world that an image shows. */
export interface Viewport {
  widthPx: number;
  heightPx: number;
  metersPerPixel: number;
  /** Includes `MARGIN_PX` on every side. */
  bounds: Bounds;
  projectToPixel: (position: LatLon) => Pixel;
}

/** The pixel of `position` in one image of the whole world at `zoom`. */
export function projectToWorldPixel(position: LatLon, zoom: number): Pixel {
  const { x, y } = projectPosition(position);
  return { x: x * TILE_SIZE_PX * 2 ** zoom, y: y * TILE_SIZE_PX * 2 ** zoom };
}

export function createTileViewport({ z, x, y }: TileAddress): Viewport {
  const tileCount = 2 ** z;
  const unprojectCorner = (offset: number): LatLon => ({
    lat: unprojectPoint({ x: 0, y: (y + offset) / tileCount }).lat,
    // Not wrapped, so that the margin can pass the antimeridian.
    lon: ((x + offset) / tileCount - 0.5) * 360,
  });
  const margin = MARGIN_PX / TILE_SIZE_PX;
  return {
    widthPx: TILE_SIZE_PX,
    heightPx: TILE_SIZE_PX,
    metersPerPixel: getWorldWidthM(unprojectCorner(0.5).lat) / (tileCount * TILE_SIZE_PX),
    bounds: getEnclosingBounds([unprojectCorner(-margin), unprojectCorner(1 + margin)]),
    projectToPixel: (position) => {
      const pixel = projectToWorldPixel(position, z);
      return { x: pixel.x - x * TILE_SIZE_PX, y: pixel.y - y * TILE_SIZE_PX };
    },
  };
}

export function createGridViewport(extent: GridExtent, widthPx: number, heightPx: number): Viewport {
  const { xmin, ymin, xmax, ymax } = extent;
  const metersPerPixel = (xmax - xmin) / widthPx;
  const marginM = MARGIN_PX * metersPerPixel;
  return {
    widthPx,
    heightPx,
    metersPerPixel,
    bounds: getEnclosingBounds(
      listGridCorners({
        xmin: xmin - marginM,
        ymin: ymin - marginM,
        xmax: xmax + marginM,
        ymax: ymax + marginM,
      }),
    ),
    projectToPixel: (position) => {
      const { x, y } = projectToGrid(position);
      return { x: (x - xmin) / metersPerPixel, y: ((ymax - y) / (ymax - ymin)) * heightPx };
    },
  };
}
