import type { Coordinate } from "ol/coordinate";
import { boundingExtent, type Extent } from "ol/extent";
import { addCoordinateTransforms, fromLonLat, toLonLat, transform } from "ol/proj";
import ViewProjection from "ol/proj/Projection";
import proj4 from "proj4";
import type { Schemas } from "~/api/client";
import { WEB_MERCATOR_WKID, WGS84_WKID, type Projection } from "~/api/projections";
import { toDegreeExtent } from "~/components/map/degree-extent";

export type Bounds = Schemas["Bounds"];

export const WORLD_BOUNDS: Bounds = { west: -180, south: -85, east: 180, north: 85 };

/** The server accepts positions this far beyond a projection's area of use. */
const AREA_MARGIN_DEGREES = 20;
const SAMPLE_FRACTIONS = Array.from({ length: 17 }, (_, index) => index / 16);

function addAreaMargin(bounds: Bounds): Extent {
  const [west = 0, south = 0, east = 0, north = 0] = toDegreeExtent(bounds);
  const isWorldWide = east - west + 2 * AREA_MARGIN_DEGREES >= 360;
  return [
    isWorldWide ? -180 : west - AREA_MARGIN_DEGREES,
    Math.max(south - AREA_MARGIN_DEGREES, WORLD_BOUNDS.south),
    isWorldWide ? 180 : east + AREA_MARGIN_DEGREES,
    Math.min(north + AREA_MARGIN_DEGREES, WORLD_BOUNDS.north),
  ];
}

/** Samples the interior too, since a pole or the antimeridian can put an extreme there. */
export function projectExtent(degreeExtent: Extent, projection: ViewProjection): Extent {
  const [west = 0, south = 0, east = 0, north = 0] = degreeExtent;
  const points = SAMPLE_FRACTIONS.flatMap((x) =>
    SAMPLE_FRACTIONS.map((y) =>
      transform([west + x * (east - west), south + y * (north - south)], "EPSG:4326", projection),
    ),
  );
  return boundingExtent(points.filter((point) => point.every(Number.isFinite)));
}

/** proj4 throws outside a projection's domain, where OpenLayers expects NaN. */
function mapErrorsToNaN(convert: (point: Coordinate) => Coordinate): (point: Coordinate) => Coordinate {
  return (point) => {
    try {
      return convert(point);
    } catch {
      return [NaN, NaN];
    }
  };
}

function defineProjection(code: string, definition: string, bounds: Bounds): ViewProjection {
  proj4.defs(code, definition);
  const { projName, to_meter: metersPerUnit = 1 } = proj4.defs(code);
  const converter = proj4("EPSG:4326", code);
  const project = mapErrorsToNaN((point) => converter.forward(point));
  const unproject = mapErrorsToNaN((point) => converter.inverse(point));

  const projection = new ViewProjection(
    projName === "longlat" ? { code, units: "degrees" } : { code, units: "m", metersPerUnit },
  );
  addCoordinateTransforms("EPSG:4326", projection, project, unproject);
  addCoordinateTransforms(
    "EPSG:3857",
    projection,
    (point) => project(toLonLat(point)),
    (point) => fromLonLat(unproject(point)),
  );
  projection.setExtent(projectExtent(addAreaMargin(bounds), projection));
  return projection;
}

/** Returns undefined for a projection that has no proj4js definition, and a code for one that OpenLayers has. */
export function findViewProjection(projection: Projection): ViewProjection | string | undefined {
  const { wkid, epsgCode, areaOfUse, proj4: definition } = projection;
  if (epsgCode === WEB_MERCATOR_WKID || epsgCode === WGS84_WKID) return `EPSG:${epsgCode}`;
  if (definition === null) return undefined;
  return defineProjection(`WKID:${wkid}`, definition, areaOfUse?.bounds ?? WORLD_BOUNDS);
}
