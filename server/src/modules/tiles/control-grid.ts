import { getExtent, isFinitePoint, type Extent, type Point } from "../projections/geometry.ts";
import { convertPixelToPosition, type PixelWindow, type TileAddress } from "./tile-grid.ts";

/** Along each side. The 256 points are one batch for GDAL. */
const CELL_COUNT = 15;
/** A tile up to this zoom spans so much of the Earth that it needs a finer grid to stay within a pixel. */
const MAX_FINE_GRID_ZOOM = 4;
const FINE_CELL_COUNT = 47;
const MISSING_POINT: Point = [NaN, NaN];

function getCellCount(tile: TileAddress): number {
  return tile.z <= MAX_FINE_GRID_ZOOM ? FINE_CELL_COUNT : CELL_COUNT;
}

function interpolateValue(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return [interpolateValue(start[0], end[0], fraction), interpolateValue(start[1], end[1], fraction)];
}

function getDistance(start: Point, end: Point): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

/** The WGS 84 positions of a grid over the window, row by row. */
export function listControlPositions(tile: TileAddress, { left, top, right, bottom }: PixelWindow): Point[] {
  const cellCount = getCellCount(tile);
  const fractions = Array.from({ length: cellCount + 1 }, (_, index) => index / cellCount);
  return fractions.flatMap((rowFraction) =>
    fractions.map((columnFraction) =>
      convertPixelToPosition(tile, [
        interpolateValue(left, right, columnFraction),
        interpolateValue(top, bottom, rowFraction),
      ]),
    ),
  );
}

/** Maps a tile's pixels to a source's coordinates, exactly at the grid's points and linearly between them. */
export class ControlGrid {
  private readonly cellCount: number;

  /** `sourcePoints` are `listControlPositions` in the source's coordinate system. */
  constructor(
    tile: TileAddress,
    readonly window: PixelWindow,
    private readonly sourcePoints: Point[],
  ) {
    this.cellCount = getCellCount(tile);
  }

  getSourceExtent(): Extent {
    return getExtent(this.sourcePoints.filter(isFinitePoint));
  }

  /** The source units that one tile pixel typically covers; undefined if the source cannot show the tile. */
  findSourceResolution(): number | undefined {
    const { left, top, right, bottom } = this.window;
    const [cellWidth, cellHeight] = [(right - left) / this.cellCount, (bottom - top) / this.cellCount];
    const resolutions = Array.from({ length: this.cellCount }, (_, index) => {
      const corner = this.getPoint(index, index);
      const horizontal = getDistance(corner, this.getPoint(index + 1, index)) / cellWidth;
      return Math.min(horizontal, getDistance(corner, this.getPoint(index, index + 1)) / cellHeight);
    }).filter((resolution) => Number.isFinite(resolution) && resolution > 0);
    return resolutions.sort((a, b) => a - b)[Math.floor(resolutions.length / 2)];
  }

  /** The source coordinates of the centres of one row's pixels, from the window's left edge to its right. */
  listRowPoints(row: number): Point[] {
    const { left, top, right, bottom } = this.window;
    const gridY = ((row + 0.5 - top) / (bottom - top)) * this.cellCount;
    const cellY = Math.floor(gridY);
    const edgePoints = Array.from({ length: this.cellCount + 1 }, (_, cellX) =>
      interpolatePoint(this.getPoint(cellX, cellY), this.getPoint(cellX, cellY + 1), gridY - cellY),
    );
    const points: Point[] = [];
    for (let column = left; column < right; column++) {
      const gridX = ((column + 0.5 - left) / (right - left)) * this.cellCount;
      const cellX = Math.floor(gridX);
      points.push(
        interpolatePoint(
          edgePoints[cellX] ?? MISSING_POINT,
          edgePoints[cellX + 1] ?? MISSING_POINT,
          gridX - cellX,
        ),
      );
    }
    return points;
  }

  private getPoint(gridColumn: number, gridRow: number): Point {
    return this.sourcePoints[gridRow * (this.cellCount + 1) + gridColumn] ?? MISSING_POINT;
  }
}
