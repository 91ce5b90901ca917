import type { Point } from "../projections/geometry.ts";
import type { ControlGrid } from "./control-grid.ts";
import { CHANNEL_COUNT } from "./images.ts";
import { TILE_SIZE_PIXELS } from "./tile-grid.ts";

/** RGBA pixels in a source's coordinate system. */
export interface SourceRaster {
  pixels: Buffer;
  width: number;
  height: number;
  topLeft: Point;
  /** Source units per pixel. */
  resolution: number;
}

/** Samples bilinearly, weighting colours by their opacity so that transparent pixels leave no dark fringe. */
function copySample(
  source: SourceRaster,
  [x, y]: Point,
  target: Uint8ClampedArray,
  targetOffset: number,
): void {
  const { pixels, width, height, topLeft, resolution } = source;
  // Relative to pixel centres.
  const column = (x - topLeft[0]) / resolution - 0.5;
  const row = (topLeft[1] - y) / resolution - 0.5;
  if (!(column > -1 && column < width && row > -1 && row < height)) return;

  let [red, green, blue, alpha] = [0, 0, 0, 0];
  const [lastColumn, lastRow] = [
    Math.min(Math.ceil(column), width - 1),
    Math.min(Math.ceil(row), height - 1),
  ];
  for (let sourceRow = Math.max(Math.floor(row), 0); sourceRow <= lastRow; sourceRow++) {
    for (let sourceColumn = Math.max(Math.floor(column), 0); sourceColumn <= lastColumn; sourceColumn++) {
      const offset = (sourceRow * width + sourceColumn) * CHANNEL_COUNT;
      const weight =
        (1 - Math.abs(column - sourceColumn)) * (1 - Math.abs(row - sourceRow)) * (pixels[offset + 3] ?? 0);
      red += weight * (pixels[offset] ?? 0);
      green += weight * (pixels[offset + 1] ?? 0);
      blue += weight * (pixels[offset + 2] ?? 0);
      alpha += weight;
    }
  }
  if (alpha === 0) return;
  target[targetOffset] = red / alpha;
  target[targetOffset + 1] = green / alpha;
  target[targetOffset + 2] = blue / alpha;
  target[targetOffset + 3] = alpha;
}

/** Returns the tile's RGBA pixels, transparent where the source has none. */
export function warpRaster(source: SourceRaster, grid: ControlGrid): Buffer {
  const target = new Uint8ClampedArray(TILE_SIZE_PIXELS * TILE_SIZE_PIXELS * CHANNEL_COUNT);
  const { left, top, bottom } = grid.window;
  for (let row = top; row < bottom; row++) {
    grid.listRowPoints(row).forEach((point, index) => {
      copySample(source, point, target, (row * TILE_SIZE_PIXELS + left + index) * CHANNEL_COUNT);
    });
  }
  return Buffer.from(target.buffer);
}
