import { ProblemError } from "../../http/problem.ts";
import type { Workers } from "../../workers/worker-process.ts";
import { WGS84_DEFINITION, type CoordinateSystem } from "./coordinate-system.ts";
import {
  createOutline,
  getExtent,
  getRingBounds,
  isFinitePoint,
  unwrapEast,
  type Extent,
} from "./geometry.ts";
import type { Bounds, Projection } from "./schemas.ts";

export function createUnknownProjectionError(wkid: number): ProblemError {
  return new ProblemError(
    "unknown_projection",
    `${wkid} is not the EPSG code or Esri WKID of a supported projected or geographic coordinate system`,
  );
}

export class ProjectionService {
  constructor(private readonly workers: Workers) {}

  findCoordinateSystem(wkid: number): Promise<CoordinateSystem | undefined> {
    return this.workers.maps.runTask("findCoordinateSystem", wkid);
  }

  findCoordinateSystemByWkt(wkt: string): Promise<CoordinateSystem | undefined> {
    return this.workers.maps.runTask("findCoordinateSystemByWkt", wkt);
  }

  async getCoordinateSystem(wkid: number): Promise<CoordinateSystem> {
    const coordinateSystem = await this.findCoordinateSystem(wkid);
    if (!coordinateSystem) throw createUnknownProjectionError(wkid);
    return coordinateSystem;
  }

  async getProjection(wkid: number): Promise<Projection> {
    const { epsgCode, name, units, areaOfUse, definition } = await this.getCoordinateSystem(wkid);
    const proj4 = await this.workers.maps.runTask("createProj4Definition", definition, areaOfUse?.bounds);
    return { wkid, epsgCode, name, units, areaOfUse, proj4: proj4 ?? null };
  }

  searchProjections(query: string): Promise<Projection[]> {
    return this.workers.maps.runTask("searchProjections", query);
  }

  /** Returns undefined when part of the extent is not on the Earth. */
  async convertToBounds(extent: Extent, { definition }: CoordinateSystem): Promise<Bounds | undefined> {
    const outline = createOutline(extent);
    const ring = await this.workers.maps.runTask("transformPoints", outline, definition, WGS84_DEFINITION);
    const isOnEarth = ring.every((point) => isFinitePoint(point) && Math.abs(point[1]) <= 90);
    return isOnEarth ? getRingBounds(ring) : undefined;
  }

  /** Returns undefined when the projection cannot show part of the bounds. */
  async convertToExtent(bounds: Bounds, { definition }: CoordinateSystem): Promise<Extent | undefined> {
    const outline = createOutline({
      xmin: bounds.west,
      ymin: bounds.south,
      xmax: unwrapEast(bounds),
      ymax: bounds.north,
    });
    const ring = await this.workers.maps.runTask("transformPoints", outline, WGS84_DEFINITION, definition);
    return ring.every(isFinitePoint) ? getExtent(ring) : undefined;
  }
}
