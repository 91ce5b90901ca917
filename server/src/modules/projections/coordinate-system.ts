import {
  containsPoint,
  getCentreLongitude,
  getLongitudeSpan,
  normalizeBounds,
  unwrapEast,
  wrapLongitude,
  type Point,
} from "./geometry.ts";
import type { Bounds, Projection } from "./schemas.ts";

export const WGS84_WKID = 4326;
export const WEB_MERCATOR_WKID = 3857;
export const WGS84_DEFINITION = `EPSG:${WGS84_WKID}`;

// A national grid is often used beyond its official area: Norway spans five UTM zones and is mapped in one.
const AREA_OF_USE_MARGIN_DEGREES = 20;

export interface CoordinateSystem extends Omit<Projection, "wkid" | "proj4"> {
  /** What GDAL takes as an SRS: `EPSG:CODE`, `ESRI:WKID` or WKT. */
  definition: string;
  isGeographic: boolean;
  /** The authority's axis order, which only WMS 1.3.0 follows. */
  isNorthingFirst: boolean;
}

/** The area in which coordinates in this system are plausible, or null when it has no area of use. */
function getUsableBounds({ areaOfUse }: CoordinateSystem): Bounds | null {
  if (!areaOfUse) return null;
  const { bounds } = areaOfUse;
  return normalizeBounds({
    west: bounds.west - AREA_OF_USE_MARGIN_DEGREES,
    south: bounds.south - AREA_OF_USE_MARGIN_DEGREES,
    east: unwrapEast(bounds) + AREA_OF_USE_MARGIN_DEGREES,
    north: bounds.north + AREA_OF_USE_MARGIN_DEGREES,
  });
}

/** Whether a WGS 84 position that was transformed from this system is plausible. */
export function isUsablePosition(coordinateSystem: CoordinateSystem, position: Point): boolean {
  const usableBounds = getUsableBounds(coordinateSystem) ?? { west: -180, south: -90, east: 180, north: 90 };
  return containsPoint(usableBounds, position);
}

/** Services often declare the whole world for data in a national grid, which cannot be warped that far. */
export function limitToUsableBounds(
  bounds: Bounds | null,
  coordinateSystem: CoordinateSystem,
): Bounds | null {
  const usableBounds = getUsableBounds(coordinateSystem);
  if (!bounds || !usableBounds) return bounds ?? usableBounds;
  return getLongitudeSpan(bounds) > getLongitudeSpan(usableBounds) ? usableBounds : bounds;
}

/** Degrees that are read as projected coordinates all land within a few hundred metres of the false origin. */
export function isMistakenForProjected(coordinateSystem: CoordinateSystem, points: Point[]): boolean {
  return !coordinateSystem.isGeographic && points.every(([x, y]) => Math.abs(x) <= 180 && Math.abs(y) <= 90);
}

/** Goes beyond ±180 where the system's area crosses the antimeridian, so that a line there stays short. */
export function unwrapLongitude({ areaOfUse }: CoordinateSystem, longitude: number): number {
  const centre = areaOfUse ? getCentreLongitude(areaOfUse.bounds) : 0;
  return centre + wrapLongitude(longitude - centre);
}
