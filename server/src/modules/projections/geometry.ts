import type { Bounds } from "./schemas.ts";

/** Easting then northing, or longitude then latitude. */
export type Point = [x: number, y: number];

export interface Extent {
  xmin: number;
  ymin: number;
  xmax: number;
  ymax: number;
}

const SEGMENTS_PER_EDGE = 32;

export function isFinitePoint([x, y]: Point): boolean {
  return Number.isFinite(x) && Number.isFinite(y);
}

export function wrapLongitude(longitude: number): number {
  return Math.abs(longitude) <= 180 ? longitude : longitude - 360 * Math.round(longitude / 360);
}

/** The east edge as a longitude that is not below the west edge. */
export function unwrapEast({ west, east }: Bounds): number {
  return west > east ? east + 360 : east;
}

export function getLongitudeSpan(bounds: Bounds): number {
  return unwrapEast(bounds) - bounds.west;
}

export function getCentreLongitude(bounds: Bounds): number {
  return wrapLongitude(bounds.west + getLongitudeSpan(bounds) / 2);
}

/** Takes bounds with `west` <= `east`, which may lie beyond the antimeridian and the poles. */
export function normalizeBounds({ west, south, east, north }: Bounds): Bounds {
  const isWorldWide = east - west >= 360;
  return {
    west: isWorldWide ? -180 : wrapLongitude(west),
    south: Math.max(south, -90),
    east: isWorldWide ? 180 : wrapLongitude(east),
    north: Math.min(north, 90),
  };
}

export function containsPoint(bounds: Bounds, [longitude, latitude]: Point): boolean {
  const eastwardOffset = (wrapLongitude(longitude) - bounds.west + 360) % 360;
  return eastwardOffset <= getLongitudeSpan(bounds) && latitude >= bounds.south && latitude <= bounds.north;
}

export function getExtent(points: Point[]): Extent {
  const extent = { xmin: Infinity, ymin: Infinity, xmax: -Infinity, ymax: -Infinity };
  for (const [x, y] of points) {
    extent.xmin = Math.min(extent.xmin, x);
    extent.ymin = Math.min(extent.ymin, y);
    extent.xmax = Math.max(extent.xmax, x);
    extent.ymax = Math.max(extent.ymax, y);
  }
  return extent;
}

/** The extent's outline as a closed ring with points along its edges, which curve in another projection. */
export function createOutline({ xmin, ymin, xmax, ymax }: Extent): Point[] {
  const fractions = Array.from({ length: SEGMENTS_PER_EDGE }, (_, index) => index / SEGMENTS_PER_EDGE);
  const [width, height] = [xmax - xmin, ymax - ymin];
  return [
    ...fractions.map((fraction): Point => [xmin + fraction * width, ymin]),
    ...fractions.map((fraction): Point => [xmax, ymin + fraction * height]),
    ...fractions.map((fraction): Point => [xmax - fraction * width, ymax]),
    ...fractions.map((fraction): Point => [xmin, ymax - fraction * height]),
    [xmin, ymin],
  ];
}

/** The bounds of a closed WGS 84 ring, which may cross the antimeridian or enclose a pole. */
export function getRingBounds(ring: Point[]): Bounds {
  const startLongitude = ring[0]?.[0] ?? 0;
  let previousLongitude = startLongitude;
  const continuousRing = ring.map(([longitude, latitude]): Point => {
    previousLongitude = longitude - 360 * Math.round((longitude - previousLongitude) / 360);
    return [previousLongitude, latitude];
  });
  const { xmin: west, ymin: south, xmax: east, ymax: north } = getExtent(continuousRing);
  const enclosesPole = Math.abs(previousLongitude - startLongitude) > 180;
  if (!enclosesPole) return normalizeBounds({ west, south, east, north });
  return south + north > 0
    ? { west: -180, south, east: 180, north: 90 }
    : { west: -180, south: -90, east: 180, north };
}
