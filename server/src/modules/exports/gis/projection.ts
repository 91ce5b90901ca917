import type { Geopoint } from "@cairnfield/form-engine";
import { findCoordinateSystem } from "../../projections/catalogue.ts";
import { WGS84_DEFINITION, WGS84_WKID } from "../../projections/coordinate-system.ts";
import { transformPoints } from "../../projections/gdal.ts";
import type { Point } from "../../projections/geometry.ts";
import { createUnknownProjectionError } from "../../projections/service.ts";

/** Near a projection's singularity GDAL returns finite values beyond this, which a geodatabase cannot store. */
const MAX_COORDINATE = 2e9;

/** Returns what GDAL takes as the SRS of `wkid`. */
export async function getProjectionDefinition(wkid: number): Promise<string> {
  if (wkid === WGS84_WKID) return WGS84_DEFINITION;
  const coordinateSystem = await findCoordinateSystem(wkid);
  if (!coordinateSystem) throw createUnknownProjectionError(wkid);
  return coordinateSystem.definition;
}

/** Returns a point for each of `geopoints`: null for a null, and for one that the projection cannot show. */
export async function projectGeopoints(
  geopoints: (Geopoint | null)[],
  definition: string,
): Promise<(Point | null)[]> {
  const positions = geopoints
    .filter((geopoint) => geopoint !== null)
    .map(({ lon, lat }): Point => [lon, lat]);
  const points =
    definition === WGS84_DEFINITION
      ? positions
      : await transformPoints(positions, WGS84_DEFINITION, definition);
  let pointIndex = 0;
  return geopoints.map((geopoint) => {
    const point = geopoint && points[pointIndex++];
    return point?.every((coordinate) => Math.abs(coordinate) < MAX_COORDINATE) ? point : null;
  });
}
