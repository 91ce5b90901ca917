/** Degrees in WGS 84. */
export interface LatLon {
  lat: number;
  lon: number;
}

/** Degrees in WGS 84. `west` is greater than `east` when the bounds cross the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Web Mercator, scaled so that the world spans 0 to 1 from its north-west corner. */
export interface WorldPoint {
  x: number;
  y: number;
}

const MAX_LATITUDE = 85.051129;
const EQUATOR_LENGTH_M = 40_075_016.686;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** The same meridian, from -180 to 180. */
export function wrapLongitude(lon: number): number {
  return Math.abs(lon) <= 180 ? lon : lon - 360 * Math.floor((lon + 180) / 360);
}

export function projectPosition({ lat, lon }: LatLon): WorldPoint {
  const latRadians = clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: WorldPoint): LatLon {
  return {
    lat: Math.atan(Math.sinh((0.5 - clampNumber(y, 0, 1)) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: wrapLongitude((x - 0.5) * 360),
  };
}

/** `max.x` exceeds 1 when the bounds cross the antimeridian. */
export function projectBounds({ west, south, east, north }: Bounds): { min: WorldPoint; max: WorldPoint } {
  return {
    min: projectPosition({ lat: north, lon: west }),
    max: projectPosition({ lat: south, lon: east < west ? east + 360 : east }),
  };
}

/** The ground distance that one world unit covers at `lat`. */
export function getWorldWidthM(lat: number): number {
  return EQUATOR_LENGTH_M * Math.cos(lat * RADIANS_PER_DEGREE);
}
