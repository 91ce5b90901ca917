import type { Extent } from "ol/extent";
import type { Schemas } from "~/api/client";

/** The east edge exceeds 180 across the antimeridian. */
export function toDegreeExtent({ west, south, east, north }: Schemas["Bounds"]): Extent {
  return [west, south, west > east ? east + 360 : east, north];
}
