import { ProblemError } from "../../http/problem.ts";
import { isUsablePosition, type CoordinateSystem } from "../projections/coordinate-system.ts";
import { getCentreLongitude } from "../projections/geometry.ts";
import type { Bounds } from "../projections/schemas.ts";
import type { ProjectionService } from "../projections/service.ts";
import type { MapBookmark, NewBookmark } from "./schemas.ts";

function isUsableCentre(bounds: Bounds, coordinateSystem: CoordinateSystem): boolean {
  return isUsablePosition(coordinateSystem, [getCentreLongitude(bounds), (bounds.south + bounds.north) / 2]);
}

function createOutsideAreaError(name: string, coordinateSystem: CoordinateSystem): ProblemError {
  return new ProblemError(
    "invalid_request",
    `bookmark "${name}" is outside the area of ${coordinateSystem.name}`,
    {
      refusal: { reason: "bookmark_outside_area", bookmarkName: name, projectionName: coordinateSystem.name },
    },
  );
}

/** Adds WGS 84 bounds to bookmarks whose extents are in `wkid`. */
export async function locateBookmarks(
  projectionService: ProjectionService,
  bookmarks: NewBookmark[],
  wkid: number,
): Promise<MapBookmark[]> {
  const coordinateSystem = await projectionService.getCoordinateSystem(wkid);
  return Promise.all(
    bookmarks.map(async (bookmark) => {
      const bounds = await projectionService.convertToBounds(bookmark, coordinateSystem);
      if (!bounds || !isUsableCentre(bounds, coordinateSystem))
        throw createOutsideAreaError(bookmark.name, coordinateSystem);
      return { ...bookmark, bounds };
    }),
  );
}

/** Gives bookmarks their extents in `wkid`, and keeps their bounds. */
export async function reprojectBookmarks(
  projectionService: ProjectionService,
  bookmarks: MapBookmark[],
  wkid: number,
): Promise<MapBookmark[]> {
  const coordinateSystem = await projectionService.getCoordinateSystem(wkid);
  return Promise.all(
    bookmarks.map(async ({ name, bounds }) => {
      const extent = await projectionService.convertToExtent(bounds, coordinateSystem);
      if (!extent || !isUsableCentre(bounds, coordinateSystem))
        throw createOutsideAreaError(name, coordinateSystem);
      return { name, ...extent, bounds };
    }),
  );
}
