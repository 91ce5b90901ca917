import { hash } from "node:crypto";
import { z } from "zod";
import { createInvalidFileError } from "../../imports/errors.ts";
import { decodeTextFile, quoteFirstLine } from "../../imports/text-file.ts";
import { describeError } from "../../logger.ts";
import { findCoordinateSystem } from "../projections/catalogue.ts";
import {
  isMistakenForProjected,
  isUsablePosition,
  unwrapLongitude,
  WGS84_DEFINITION,
  WGS84_WKID,
  type CoordinateSystem,
} from "../projections/coordinate-system.ts";
import { transformPoints } from "../projections/gdal.ts";
import { getExtent, normalizeBounds, type Point } from "../projections/geometry.ts";
import type { Bounds } from "../projections/schemas.ts";
import { createUnknownProjectionError } from "../projections/service.ts";
import { listParts, normalizeLetterCase, parseFeatureGeometries, type Geometry } from "./geojson-schemas.ts";

/** About a centimetre. */
const DEGREE_DECIMAL_COUNT = 7;
/** A geometry's first position, such as [-4,5, 52,7], which JSON would read as four integers. */
const DECIMAL_COMMA_POSITION_PATTERN =
  /"coordinates"\s*:[\s[]+(-?\d+,0*[1-9]\d*\s*[,;]\s*-?\d+,0*[1-9]\d*)(?:\s*[,;]\s*-?\d+){0,2}\s*\]/i;

/** The 2008 specification's `crs` member, which QGIS, GDAL and ArcGIS still write. */
const crsMemberSchema = z.object({
  crs: z.object({
    properties: z.object({ name: z.string().optional(), code: z.coerce.string().optional() }).optional(),
  }),
});

interface FeatureImport {
  geojson: string;
  featuresSha256: string;
  featureCount: number;
  bounds: Bounds;
}

function parseJson(text: string): unknown {
  if (text.trim() === "") throw createInvalidFileError("file is empty", { reason: "no_features" });
  if (!text.trimStart().startsWith("{")) {
    throw createInvalidFileError(`file is not GeoJSON: it starts with ${quoteFirstLine(text)}`, {
      reason: "not_geojson",
    });
  }
  const position = DECIMAL_COMMA_POSITION_PATTERN.exec(text)?.[1];
  if (position) throw createInvalidFileError(`position [${position}] has decimal commas; use decimal points`);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw createInvalidFileError(`file is not JSON: ${describeError(error).message}`, {
      reason: "not_geojson",
    });
  }
}

/** Returns undefined for WGS 84. */
async function findDeclaredCoordinateSystem(document: unknown): Promise<CoordinateSystem | undefined> {
  const { data } = crsMemberSchema.safeParse(document);
  if (!data) return undefined;
  const { name, code } = data.crs.properties ?? {};
  const crsName = name ?? `EPSG:${code ?? ""}`;
  if (/CRS:?84$/i.test(crsName)) return undefined;
  const wkid = Number(/(?:EPSG|ESRI)[:/](?:[\d.]*[:/])?(\d{1,9})$/i.exec(crsName)?.[1]);
  if (!wkid)
    throw createInvalidFileError(`crs "${crsName}" names no EPSG code or Esri WKID`, {
      reason: "unnamed_projection",
    });
  if (wkid === WGS84_WKID) return undefined;
  const coordinateSystem = await findCoordinateSystem(wkid);
  if (!coordinateSystem) throw createUnknownProjectionError(wkid);
  return coordinateSystem;
}

function listPoints(geometries: Geometry[]): Point[] {
  return geometries.flatMap(listParts).flat();
}

/** Overwrites each point with its WGS 84 position. */
async function transformToDegrees(points: Point[], coordinateSystem: CoordinateSystem): Promise<void> {
  if (isMistakenForProjected(coordinateSystem, points)) {
    throw createInvalidFileError(
      `the coordinates look like degrees, not ${coordinateSystem.name}; remove the "crs" member`,
    );
  }
  const positions = await transformPoints(points, coordinateSystem.definition, WGS84_DEFINITION);
  for (const [index, point] of points.entries()) {
    const position = positions[index];
    if (!position || !isUsablePosition(coordinateSystem, position)) {
      throw createInvalidFileError(
        `position [${point.join(", ")}] is outside the area of crs ${coordinateSystem.name}`,
        { reason: "position_outside_area", position: point, projectionName: coordinateSystem.name },
      );
    }
    point[0] = Number(unwrapLongitude(coordinateSystem, position[0]).toFixed(DEGREE_DECIMAL_COUNT));
    point[1] = Number(position[1].toFixed(DEGREE_DECIMAL_COUNT));
  }
}

function assertDegrees(geometries: Geometry[], featureIndex: number): void {
  // Pacific data often runs from 0 to 360.
  const point = listPoints(geometries).find(([x, y]) => Math.abs(x) > 360 || Math.abs(y) > 90);
  if (!point) return;
  const featureNumber = featureIndex + 1;
  const isSwapped = point.every((value) => Math.abs(value) <= 180);
  const cause = isSwapped
    ? "longitude must come before latitude"
    : 'the coordinates look projected; export the file in WGS 84, or add a "crs" member with its EPSG code';
  throw createInvalidFileError(
    `feature ${featureNumber}: position [${point.join(", ")}] is not in degrees: ${cause}`,
    { reason: isSwapped ? "swapped_coordinates" : "projected_coordinates", featureNumber, position: point },
  );
}

/** Goes across the antimeridian when that is shorter and no part crosses the prime meridian. */
function getFeatureBounds(geometries: Geometry[]): Bounds {
  const parts = geometries.flatMap(listParts);
  const points = parts.flat();
  const { xmin, ymin: south, xmax, ymax: north } = getExtent(points);
  const shifted = getExtent(points.map(([x, y]) => [x < 0 ? x + 360 : x, y]));
  const crossesPrimeMeridian = parts.some((part) => part.some(([x]) => x < 0) && part.some(([x]) => x >= 0));
  const isShorterAcrossAntimeridian = xmin < 0 && xmax > 0 && shifted.xmax - shifted.xmin < xmax - xmin;
  return isShorterAcrossAntimeridian && !crossesPrimeMeridian
    ? normalizeBounds({ west: shifted.xmin, south, east: shifted.xmax, north })
    : normalizeBounds({ west: xmin, south, east: xmax, north });
}

/** Reads a GeoJSON file into a WGS 84 FeatureCollection with no properties, which tiles do not show. */
export async function parseFeatureFile(content: Uint8Array): Promise<FeatureImport> {
  const document = normalizeLetterCase(parseJson(decodeTextFile(content, "GeoJSON")));
  const geometriesByFeature = parseFeatureGeometries(document);
  const geometries = geometriesByFeature.flat();
  const points = listPoints(geometries);
  if (points.length === 0)
    throw createInvalidFileError("file has no feature with a geometry", { reason: "no_features" });

  const coordinateSystem = await findDeclaredCoordinateSystem(document);
  if (coordinateSystem) await transformToDegrees(points, coordinateSystem);
  else geometriesByFeature.forEach(assertDegrees);

  const features = geometries.map((geometry) => ({ type: "Feature", properties: null, geometry }));
  const geojson = JSON.stringify({ type: "FeatureCollection", features });
  return {
    geojson,
    featuresSha256: hash("sha256", geojson),
    featureCount: geometriesByFeature.filter((featureGeometries) => featureGeometries.length > 0).length,
    bounds: getFeatureBounds(geometries),
  };
}
