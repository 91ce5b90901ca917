import { Matrix, solve } from "ml-matrix";
import proj4 from "proj4";
import { z } from "zod";
import { WGS84_DEFINITION } from "./coordinate-system.ts";
import { readDefinitionInfo, transformPoints } from "./gdal.ts";
import { getLongitudeSpan, isFinitePoint, wrapLongitude, type Point } from "./geometry.ts";
import type { Bounds } from "./schemas.ts";

const METRES_PER_DEGREE = 111_320;
// The middle of the area of use: near its edges, GDAL may have no datum transformation.
const SAMPLE_FRACTIONS = [0.3, 0.4, 0.5, 0.6, 0.7];
const NEGLIGIBLE_ERROR_METRES = 1;
const MAX_ERROR_METRES = 100;
// Not all zeros, which proj4js takes as no datum shift at all.
const INITIAL_SHIFT = [1, 1, 1, 0, 0, 0, 0];
// In a small area the seven parameters are interchangeable. This weight prefers small values.
const RIDGE_WEIGHT = 1e-3;

const proj4InfoSchema = z.object({ coordinateSystem: z.object({ proj4: z.string().min(1) }) });

/** A WGS 84 position, and where GDAL puts it. */
interface ControlPoint {
  position: Point;
  projected: Point;
}

async function listControlPoints(definition: string, bounds: Bounds): Promise<ControlPoint[]> {
  const positions = SAMPLE_FRACTIONS.flatMap((eastFraction) =>
    SAMPLE_FRACTIONS.map((northFraction): Point => [
      wrapLongitude(bounds.west + eastFraction * getLongitudeSpan(bounds)),
      bounds.south + northFraction * (bounds.north - bounds.south),
    ]),
  );
  const projectedPoints = await transformPoints(positions, WGS84_DEFINITION, definition);
  return positions.flatMap((position, index) => {
    const projected = projectedPoints[index];
    return projected && isFinitePoint(projected) ? { position, projected } : [];
  });
}

/** How far east and north of GDAL proj4js puts each point, in metres. NaN where it cannot transform. */
function listErrors(proj4Definition: string, controlPoints: ControlPoint[]): number[] {
  return controlPoints.flatMap(({ position: [longitude, latitude], projected }) => {
    const [x, y] = transformWithProj4(proj4Definition, projected);
    const eastErrorDegrees = wrapLongitude(x - longitude) * Math.cos((latitude * Math.PI) / 180);
    return [eastErrorDegrees * METRES_PER_DEGREE, (y - latitude) * METRES_PER_DEGREE];
  });
}

function transformWithProj4(proj4Definition: string, point: Point): Point {
  try {
    return proj4(proj4Definition, WGS84_DEFINITION, point);
  } catch {
    // proj4js throws for a method that it lacks, and for a point outside the method's domain.
    return [NaN, NaN];
  }
}

function getMaxError(proj4Definition: string, controlPoints: ControlPoint[]): number {
  return Math.max(...listErrors(proj4Definition, controlPoints).map(Math.abs));
}

function setDatumShift(proj4Definition: string, shift: number[]): string {
  const parameters = proj4Definition.split(" ").filter((parameter) => !parameter.startsWith("+towgs84="));
  return [...parameters, `+towgs84=${shift.map((value) => Number(value.toFixed(4))).join(",")}`].join(" ");
}

/** Fits the seven Helmert parameters by least squares. The errors are linear in them, so one step suffices. */
function fitDatumShift(proj4Definition: string, controlPoints: ControlPoint[]): string {
  function measureErrors(shift: number[]): Matrix {
    return Matrix.rowVector(listErrors(setDatumShift(proj4Definition, shift), controlPoints));
  }
  const initialErrors = measureErrors(INITIAL_SHIFT);
  const gradients = new Matrix(
    INITIAL_SHIFT.map((value, index) =>
      measureErrors(INITIAL_SHIFT.with(index, value + 1))
        .sub(initialErrors)
        .getRow(0),
    ),
  );
  const normalMatrix = gradients
    .mmul(gradients.transpose())
    .add(Matrix.eye(INITIAL_SHIFT.length).mul(RIDGE_WEIGHT ** 2));
  const step = solve(normalMatrix, gradients.mmul(initialErrors.transpose()));
  return setDatumShift(proj4Definition, Matrix.columnVector(INITIAL_SHIFT).sub(step).getColumn(0));
}

/**
 * Returns a definition with which proj4js agrees with GDAL, or undefined if there is none. GDAL's own
 * omits the datum shift of many national grids, an error of over 100 m, so the shift is fitted to GDAL's results.
 */
export async function createProj4Definition(
  definition: string,
  areaOfUse: Bounds | undefined,
): Promise<string | undefined> {
  const info = proj4InfoSchema.safeParse(await readDefinitionInfo(definition, ["-proj4"])).data;
  const controlPoints = info && areaOfUse ? await listControlPoints(definition, areaOfUse) : [];
  if (!info || controlPoints.length === 0) return undefined;

  const gdalDefinition = info.coordinateSystem.proj4.trim();
  const gdalError = getMaxError(gdalDefinition, controlPoints);
  if (Number.isNaN(gdalError)) return undefined;
  if (gdalError <= NEGLIGIBLE_ERROR_METRES) return gdalDefinition;
  const fittedDefinition = fitDatumShift(gdalDefinition, controlPoints);
  return getMaxError(fittedDefinition, controlPoints) <= MAX_ERROR_METRES ? fittedDefinition : undefined;
}
