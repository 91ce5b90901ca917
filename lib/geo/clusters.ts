import Supercluster from "supercluster";
import { getWorldSize, MAX_ZOOM, TILE_SIZE, type MapCamera, type MapSize } from "./camera";
import { findEnclosingBounds, getTargetCamera } from "./map-target";
import { projectPosition, type Bounds, type LatLon } from "./web-mercator";

const CLUSTER_RADIUS_DP = 48;
// Any two points in a cell are within the radius of each other.
const CELL_SIZE_DP = CLUSTER_RADIUS_DP / Math.SQRT2;
// Not every platform's map reaches `MAX_ZOOM`.
const MAX_EXPANSION_ZOOM = MAX_ZOOM - 1;
const MIN_EXPANSION_STEP = 0.5;

/** One or more points that are drawn as one marker. */
export interface Cluster<Point> {
  position: LatLon;
  points: Point[];
}

/** Groups the points within `bounds` by the square of the world grid that they lie in. */
function groupByCell<Point extends LatLon>(points: Point[], bounds: Bounds, zoom: number): Point[][] {
  const { west, south, east, north } = bounds;
  const gridSize = Math.ceil(getWorldSize(zoom) / CELL_SIZE_DP);
  const cells = new Map<number, Point[]>();
  for (const point of points) {
    const { lat, lon } = point;
    const isWithinLongitudes = west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
    if (!isWithinLongitudes || lat < south || lat > north) continue;
    const { x, y } = projectPosition(point);
    const cellIndex = Math.floor(y * gridSize) * gridSize + Math.floor(x * gridSize);
    const cell = cells.get(cellIndex);
    if (cell) cell.push(point);
    else cells.set(cellIndex, [point]);
  }
  return [...cells.values()];
}

/** For positions on one side of the antimeridian. */
function getMeanCoordinates(positions: LatLon[]): [lon: number, lat: number] {
  let latSum = 0;
  let lonSum = 0;
  for (const { lat, lon } of positions) {
    latSum += lat;
    lonSum += lon;
  }
  return [lonSum / positions.length, latSum / positions.length];
}

/**
 * Clusters the points within `bounds` at an integer `zoom`. Supercluster gets one feature for each grid cell,
 * because indexing 10,000 points takes over 100 ms without a JIT.
 */
export function listClusters<Point extends LatLon>(
  points: Point[],
  bounds: Bounds,
  zoom: number,
): Cluster<Point>[] {
  const options = { minZoom: zoom, maxZoom: zoom, radius: CLUSTER_RADIUS_DP, extent: TILE_SIZE };
  const index = new Supercluster<{ cell: Point[] }>(options).load(
    groupByCell(points, bounds, zoom).map((cell) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: getMeanCoordinates(cell) },
      properties: { cell },
    })),
  );

  return index.getClusters([-180, -90, 180, 90], zoom).map(({ geometry, properties }) => {
    const [lon = 0, lat = 0] = geometry.coordinates;
    const cells =
      "cluster_id" in properties
        ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.cell)
        : [properties.cell];
    return { position: { lat, lon }, points: cells.flat() };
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
