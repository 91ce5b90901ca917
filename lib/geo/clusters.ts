import Supercluster from "supercluster";
import { MAX_ZOOM, TILE_SIZE, type MapCamera, type MapSize } from "./camera";
import { findEnclosingBounds, getTargetCamera } from "./map-target";
import type { Bounds, LatLon } from "./web-mercator";

const CLUSTER_RADIUS_DP = 48;
// Not every platform's map reaches `MAX_ZOOM`.
const MAX_EXPANSION_ZOOM = MAX_ZOOM - 1;
const MIN_EXPANSION_STEP = 0.5;

/** One or more points that are drawn as one marker. */
export interface Cluster<Point> {
  position: LatLon;
  pointCount: number;
  listPoints: () => Point[];
}

export type ListClusters<Point> = (bounds: Bounds) => Cluster<Point>[];

/** Clusters at one integer `zoom`. Indexing every level at once would take five times as long. */
export function indexClusters<Point extends LatLon>(points: Point[], zoom: number): ListClusters<Point> {
  const options = { minZoom: zoom, maxZoom: zoom, radius: CLUSTER_RADIUS_DP, extent: TILE_SIZE };
  const index = new Supercluster<{ point: Point }>(options).load(
    points.map((point) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [point.lon, point.lat] },
      properties: { point },
    })),
  );

  return ({ west, south, east, north }) =>
    index.getClusters([west, south, east, north], zoom).map(({ geometry, properties }) => {
      const [lon = 0, lat = 0] = geometry.coordinates;
      if (!("cluster_id" in properties)) {
        return { position: { lat, lon }, pointCount: 1, listPoints: () => [properties.point] };
      }
      return {
        position: { lat, lon },
        pointCount: properties.point_count,
        listPoints: () =>
          index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.point),
      };
    });
}

/** A closer camera that splits the cluster of `points`. Undefined when no zoom separates them. */
export function findExpansionTarget(
  points: LatLon[],
  camera: MapCamera,
  size: MapSize,
): MapCamera | undefined {
  const bounds = findEnclosingBounds(points);
  if (!bounds) return undefined;
  const target = getTargetCamera(
    { bounds, maxZoom: MAX_EXPANSION_ZOOM, marginDp: 2 * CLUSTER_RADIUS_DP },
    size,
  );
  const hasOnePosition = bounds.west === bounds.east && bounds.south === bounds.north;
  return hasOnePosition || target.zoom < camera.zoom + MIN_EXPANSION_STEP ? undefined : target;
}
