import type { Coordinate } from "ol/coordinate";
import { boundingExtent, type Extent } from "ol/extent";
import TopoJSON from "ol/format/TopoJSON";
import MultiPolygon from "ol/geom/MultiPolygon";
import Polygon from "ol/geom/Polygon";
import { fromLonLat } from "ol/proj";
import countriesUrl from "world-atlas/countries-50m.json?url";

/** In the units of the projection that `fetchCountryShapes` was given. */
export interface CountryShape {
  rings: Coordinate[][];
  extent: Extent;
}

/** The data is spherical: a ring may cross the antimeridian, and Antarctica's encircles the pole. */
function flattenRing(ring: Coordinate[]): Coordinate[] {
  const startLongitude = ring[0]?.[0] ?? 0;
  let endLongitude = startLongitude;
  const points = ring.map(([longitude = 0, latitude = 0]) => {
    endLongitude = longitude - 360 * Math.round((longitude - endLongitude) / 360);
    return [endLongitude, latitude];
  });
  if (Math.abs(endLongitude - startLongitude) > 180) points.push([endLongitude, -90], [startLongitude, -90]);
  return points;
}

function toShape(polygon: Polygon, projectionCode: string): CountryShape {
  const rings = polygon
    .getCoordinates()
    .map((ring) => flattenRing(ring).map((point) => fromLonLat(point, projectionCode)));
  return { rings, extent: boundingExtent(rings.flat()) };
}

export async function fetchCountryShapes(projectionCode: string): Promise<CountryShape[]> {
  const response = await fetch(countriesUrl);
  if (!response.ok) throw new Error(`${countriesUrl} answered with status ${response.status}`);
  return new TopoJSON({ layers: ["countries"] })
    .readFeatures(await response.text())
    .map((feature) => feature.getGeometry())
    .flatMap((geometry) => (geometry instanceof MultiPolygon ? geometry.getPolygons() : [geometry]))
    .filter((geometry) => geometry instanceof Polygon)
    .map((polygon) => toShape(polygon, projectionCode));
}
