import { readFileSync } from "node:fs";
import { z } from "zod";
import type { Bounds, LatLon } from "@/lib/geo/web-mercator";

export interface Feature {
  kind?: string;
  name?: string | null;
  shape: "Point" | "LineString" | "Polygon";
  /** A polygon's rings, a line as one path, or a point as a path of one position. */
  paths: LatLon[][];
  bounds: Bounds;
}

const positionSchema = z.tuple([z.number(), z.number()]).transform(([lon, lat]) => ({ lat, lon }));
const geometrySchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("Point"), coordinates: positionSchema.transform((point) => [[point]]) }),
  z.object({
    type: z.literal("LineString"),
    coordinates: positionSchema.array().transform((line) => [line]),
  }),
  z.object({ type: z.literal("Polygon"), coordinates: positionSchema.array().array() }),
]);
const propertiesSchema = z.object({ kind: z.string().optional(), name: z.string().nullish() });
const collectionSchema = z.object({
  features: z.object({ properties: propertiesSchema, geometry: geometrySchema }).array(),
});

export function getEnclosingBounds(positions: LatLon[]): Bounds {
  const lons = positions.map(({ lon }) => lon);
  const lats = positions.map(({ lat }) => lat);
  return {
    west: Math.min(...lons),
    south: Math.min(...lats),
    east: Math.max(...lons),
    north: Math.max(...lats),
  };
}

export function intersectsBounds(left: Bounds, right: Bounds): boolean {
  return (
    left.west <= right.east &&
    left.east >= right.west &&
    left.south <= right.north &&
    left.north >= right.south
  );
}

export function createFeature(shape: Feature["shape"], kind: string | undefined, paths: LatLon[][]): Feature {
  return { shape, kind, paths, bounds: getEnclosingBounds(paths.flat()) };
}

/** Reads a GeoJSON FeatureCollection of points, lines and polygons. */
export function readFeatures(path: string): Feature[] {
  const { features } = collectionSchema.parse(JSON.parse(readFileSync(path, "utf8")));
  return features.map(({ properties: { kind, name }, geometry }) => ({
    ...createFeature(geometry.type, kind, geometry.coordinates),
    name,
  }));
}

export function filterByKind(features: Feature[], kind: string): Feature[] {
  return features.filter((feature) => feature.kind === kind);
}
