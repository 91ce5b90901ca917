import { splitWords, toText } from "../values.ts";
import type { FunctionTable } from "./function-definition.ts";

/** ODK's sphere, so that an imported form gives the same distances. */
const EARTH_RADIUS_M = 6_378_100;
const RADIANS_PER_DEGREE = Math.PI / 180;

interface Point {
  latRadians: number;
  lonRadians: number;
}

/** Reads "lat lon altitude accuracy". An invalid coordinate is NaN, which makes the distance empty. */
function parsePoint(text: string): Point {
  const [lat = NaN, lon = NaN] = splitWords(text).map(Number);
  return {
    latRadians: Math.abs(lat) <= 90 ? lat * RADIANS_PER_DEGREE : NaN,
    lonRadians: Math.abs(lon) <= 180 ? lon * RADIANS_PER_DEGREE : NaN,
  };
}

function computeHaversine(angleRadians: number): number {
  return Math.sin(angleRadians / 2) ** 2;
}

function measureSegmentM(start: Point, end: Point): number {
  const haversine =
    computeHaversine(end.latRadians - start.latRadians) +
    Math.cos(start.latRadians) *
      Math.cos(end.latRadians) *
      computeHaversine(end.lonRadians - start.lonRadians);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(Math.sqrt(haversine), 1));
}

export const GEO_FUNCTIONS: FunctionTable = {
  distance: {
    arity: [1, Infinity],
    evaluate: (args) => {
      const points = args
        .listScalars()
        .flatMap((scalar) => toText(scalar).split(";"))
        .filter((text) => text.trim() !== "")
        .map(parsePoint);
      if (points.length < 2) return NaN;
      return points.reduce(
        (totalM, point, index) => totalM + measureSegmentM(points[index - 1] ?? point, point),
        0,
      );
    },
  },
};
