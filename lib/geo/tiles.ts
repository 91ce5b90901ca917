import type { TileAddress } from "@/lib/device/tile-store";
import { clampNumber, projectBounds, projectPosition, type Bounds, type LatLon } from "./web-mercator";

/** A rectangle of tiles at level `z`. All four limits are inclusive. */
export interface TileRange {
  z: number;
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

/** Where a layer has tiles. Null `bounds` is the whole world. */
export interface TileExtent {
  minZoom: number;
  maxZoom: number;
  bounds: Bounds | null;
}

export function getTileKey({ z, x, y }: TileAddress): string {
  return `${z}/${x}/${y}`;
}

/** The tiles that `bounds` touches: one range, or two that do not overlap across the antimeridian. */
export function getTileRanges(bounds: Bounds, z: number): TileRange[] {
  const gridSize = 2 ** z;
  const { min, max } = projectBounds(bounds);
  const minX = clampNumber(Math.floor(min.x * gridSize), 0, gridSize - 1);
  const maxX = Math.max(Math.ceil(max.x * gridSize) - 1, minX);
  const minY = clampNumber(Math.floor(min.y * gridSize), 0, gridSize - 1);
  const maxY = clampNumber(Math.ceil(max.y * gridSize) - 1, minY, gridSize - 1);

  if (maxX - minX + 1 >= gridSize) return [{ z, minX: 0, maxX: gridSize - 1, minY, maxY }];
  if (maxX < gridSize) return [{ z, minX, maxX, minY, maxY }];
  return [
    { z, minX, maxX: gridSize - 1, minY, maxY },
    { z, minX: 0, maxX: maxX - gridSize, minY, maxY },
  ];
}

function intersectRanges(first: TileRange, second: TileRange): TileRange {
  return {
    z: first.z,
    minX: Math.max(first.minX, second.minX),
    maxX: Math.min(first.maxX, second.maxX),
    minY: Math.max(first.minY, second.minY),
    maxY: Math.min(first.maxY, second.maxY),
  };
}

/** The tiles that `bounds` touches and that are within `extent`. */
export function getTileRangesWithin(extent: TileExtent, bounds: Bounds, z: number): TileRange[] {
  if (z < extent.minZoom || z > extent.maxZoom) return [];
  const ranges = getTileRanges(bounds, z);
  if (!extent.bounds) return ranges;
  return getTileRanges(extent.bounds, z)
    .flatMap((extentRange) => ranges.map((range) => intersectRanges(range, extentRange)))
    .filter(({ minX, maxX, minY, maxY }) => minX <= maxX && minY <= maxY);
}

export function countTiles(ranges: TileRange[]): number {
  return ranges.reduce(
    (total, { minX, maxX, minY, maxY }) => total + (maxX - minX + 1) * (maxY - minY + 1),
    0,
  );
}

export function listTiles(ranges: TileRange[]): TileAddress[] {
  const tiles: TileAddress[] = [];
  for (const { z, minX, maxX, minY, maxY } of ranges) {
    for (let x = minX; x <= maxX; x += 1) {
      for (let y = minY; y <= maxY; y += 1) tiles.push({ z, x, y });
    }
  }
  return tiles;
}

/** Splits `range` into blocks of at most `blockSize` by `blockSize` tiles. */
export function splitRange({ z, minX, maxX, minY, maxY }: TileRange, blockSize: number): TileRange[] {
  const blocks: TileRange[] = [];
  for (let x = minX; x <= maxX; x += blockSize) {
    for (let y = minY; y <= maxY; y += blockSize) {
      const block = { z, minX: x, maxX: x + blockSize - 1, minY: y, maxY: y + blockSize - 1 };
      blocks.push(intersectRanges(block, { z, minX, maxX, minY, maxY }));
    }
  }
  return blocks;
}

/** A copy of `tiles` with the nearest to `position` first. */
export function sortTilesByDistance(tiles: TileAddress[], position: LatLon): TileAddress[] {
  const origin = projectPosition(position);
  function getDistance({ z, x, y }: TileAddress): number {
    const offsetX = Math.abs((x + 0.5) / 2 ** z - origin.x);
    return Math.hypot(Math.min(offsetX, 1 - offsetX), (y + 0.5) / 2 ** z - origin.y);
  }
  return [...tiles].sort((first, second) => getDistance(first) - getDistance(second));
}
