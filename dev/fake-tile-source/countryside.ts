import { hash } from "node:crypto";
import type { LatLon } from "@/lib/geo/web-mercator";
import { createFeature, intersectsBounds, type Feature } from "./features";
import { TOWN } from "./town";

const TOWN_CENTER = { lat: 52.73, lon: -4.08 };
const METERS_PER_DEGREE = { lat: 111_300, lon: 67_500 };
const STEP_M = 100;
const STEPS_PER_FEATURE = 10;
const EXTENSION_STEP_COUNT = 1000;
const OPEN_SEA_LON = -6;

function offsetPosition({ lat, lon }: LatLon, eastM: number, northM: number): LatLon {
  return { lat: lat + northM / METERS_PER_DEGREE.lat, lon: lon + eastM / METERS_PER_DEGREE.lon };
}

/** From 0 to 1, and the same for the same `keys`, so that every start draws the same tiles. */
function getPseudoRandom(...keys: (string | number)[]): number {
  return hash("md5", keys.join(), "buffer").readUInt16BE() / 2 ** 16;
}

function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** A line that leaves `start` on `bearingDegrees` and meanders by up to about `amplitude` radians. */
function buildMeander(start: LatLon, bearingDegrees: number, amplitude: number): LatLon[] {
  let position = start;
  const positions = listIndexes(EXTENSION_STEP_COUNT).map((step) => {
    const deviation = (Math.sin(step / 3.1) + Math.sin(step / 11.3) - Math.sin(step / 37)) / 2;
    const bearing = (bearingDegrees * Math.PI) / 180 + amplitude * deviation;
    position = offsetPosition(position, STEP_M * Math.sin(bearing), STEP_M * Math.cos(bearing));
    return position;
  });
  return [start, ...positions];
}

/** Split into short features, so that a tile draws only the few that it shows. */
function buildRoute(kind: string, start: LatLon, bearingDegrees: number, amplitude: number): Feature[] {
  const line = buildMeander(start, bearingDegrees, amplitude);
  return listIndexes(EXTENSION_STEP_COUNT / STEPS_PER_FEATURE).map((index) =>
    createFeature("LineString", kind, [
      line.slice(index * STEPS_PER_FEATURE, (index + 1) * STEPS_PER_FEATURE + 1),
    ]),
  );
}

/** The sea to the west of `coast`. */
function buildSea(coast: LatLon[]): Feature {
  const ends = [...coast.slice(-1), ...coast.slice(0, 1)];
  return createFeature("Polygon", "sea", [
    [...coast, ...ends.map(({ lat }) => ({ lat, lon: OPEN_SEA_LON }))],
  ]);
}

/** Replaces each corner of an open `ring` with two, at `fraction` of the way along its edges. */
function cutCorners(ring: LatLon[], fraction: number): LatLon[] {
  return ring.flatMap((from, index) => {
    const to = ring[(index + 1) % ring.length] ?? from;
    return [fraction, 1 - fraction].map((weight) => ({
      lat: from.lat + (to.lat - from.lat) * weight,
      lon: from.lon + (to.lon - from.lon) * weight,
    }));
  });
}

/** The cells of a jittered square grid around the town, less those that touch the town's own land use. */
function buildCells(
  sizeM: number,
  cellsPerSide: number,
  chooseKind: (random: number) => string | undefined,
): Feature[] {
  const getCorner = (column: number, row: number): LatLon =>
    offsetPosition(
      TOWN_CENTER,
      (column - cellsPerSide / 2 + 0.6 * getPseudoRandom("east", column, row)) * sizeM,
      (row - cellsPerSide / 2 + 0.6 * getPseudoRandom("north", column, row)) * sizeM,
    );
  return listIndexes(cellsPerSide ** 2)
    .flatMap((index) => {
      const kind = chooseKind(getPseudoRandom(sizeM, index));
      if (!kind) return [];
      const [column, row] = [index % cellsPerSide, Math.floor(index / cellsPerSide)];
      const ring = [
        getCorner(column, row),
        getCorner(column + 1, row),
        getCorner(column + 1, row + 1),
        getCorner(column, row + 1),
      ];
      const roundedRing = cutCorners(cutCorners(ring, kind === "wood" ? 0.25 : 0.06), 0.25);
      return createFeature("Polygon", kind, [[...roundedRing, ...roundedRing.slice(0, 1)]]);
    })
    .filter((cell) => !TOWN.landUse.some(({ bounds }) => intersectsBounds(bounds, cell.bounds)));
}

/** Generated surroundings, so that the map does not end where the town's data does. */
export const COUNTRYSIDE = {
  landUse: [
    ...buildCells(280, 44, (random) => (random < 0.06 ? "wood" : "farmland")),
    ...buildCells(1400, 80, (random) => (random < 0.08 ? "wood" : undefined)),
  ],
  // To the north, south and west of the town's sea polygon, each overlapping it.
  sea: [
    buildSea(buildMeander({ lat: 52.783815, lon: -4.102148 }, -20, 0.9)),
    buildSea(buildMeander({ lat: 52.676182, lon: -4.097763 }, 200, 0.9)),
    buildSea([52.67, 52.79].map((lat) => ({ lat, lon: -4.19 }))),
  ],
  river: buildRoute("river", { lat: 52.735392, lon: -4.050394 }, 75, 0.9),
  // Each starts where the town's route of that kind ends.
  roads: [
    ...buildRoute("primary", { lat: 52.742581, lon: -4.085773 }, 5, 0.3),
    ...buildRoute("primary", { lat: 52.717419, lon: -4.078076 }, 170, 0.3),
    ...buildRoute("secondary", { lat: 52.742581, lon: -4.073191 }, 25, 0.5),
    ...buildRoute("secondary", { lat: 52.726226, lon: -4.059276 }, 110, 0.5),
    ...buildRoute("railway", { lat: 52.739885, lon: -4.050394 }, 52, 0.2),
  ],
};
