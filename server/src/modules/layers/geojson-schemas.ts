import { z } from "zod";
import { createInvalidFileError } from "../../imports/errors.ts";
import type { Point } from "../projections/geometry.ts";

const MAX_COLLECTION_DEPTH = 10;
/** Locating an issue collects all of them, which for millions of invalid positions takes gigabytes. */
const MAX_DESCRIBED_JSON_LENGTH = 200_000;

// Heights and measures are dropped.
const positionSchema = z.tuple([z.number(), z.number()], z.unknown()).transform(([x, y]): Point => [x, y]);
const lineSchema = z.array(positionSchema);
const polygonSchema = z.array(lineSchema);

const geometrySchema = z.discriminatedUnion(
  "type",
  [
    z.object({ type: z.literal("Point"), coordinates: positionSchema }),
    z.object({ type: z.literal("MultiPoint"), coordinates: lineSchema }),
    z.object({ type: z.literal("LineString"), coordinates: lineSchema }),
    z.object({ type: z.literal("MultiLineString"), coordinates: polygonSchema }),
    z.object({ type: z.literal("Polygon"), coordinates: polygonSchema }),
    z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(polygonSchema) }),
  ],
  "expected a GeoJSON type, such as FeatureCollection, Point or Polygon",
);

const geometryCollectionSchema = z.object({
  type: z.literal("GeometryCollection"),
  geometries: z.array(z.unknown()),
});
const emptyGeometrySchema = z.object({ coordinates: z.tuple([]) }).nullish();
const featureSchema = z.object({ type: z.literal("Feature"), geometry: z.unknown().optional() });
const featureCollectionSchema = z.object({
  type: z.literal("FeatureCollection"),
  features: z.array(z.unknown()),
});
const foreignFormatSchema = z.union([
  z.object({ geometrytype: z.string() }),
  z.object({ type: z.literal("Topology") }),
]);

const TYPE_NAMES = [
  ...geometrySchema.options,
  geometryCollectionSchema,
  featureSchema,
  featureCollectionSchema,
].map(({ shape }) => shape.type.value);

export type Geometry = z.output<typeof geometrySchema>;

/** Gives a GeoJSON object's own member names and its `type` the specification's letter case. */
export function normalizeLetterCase(value: unknown): unknown {
  if (typeof value !== "object" || value === null || Array.isArray(value)) return value;
  const members = Object.fromEntries<unknown>(
    Object.entries(value).map(([name, member]) => [name.toLowerCase(), member]),
  );
  const foldedType = typeof members.type === "string" ? members.type.trim().toLowerCase() : undefined;
  return { ...members, type: TYPE_NAMES.find((name) => name.toLowerCase() === foldedType) ?? members.type };
}

function parseValue<Output>(schema: z.ZodType<Output>, value: unknown, location: string): Output {
  if (schema.validate(value)) return schema.parse(value);
  const isSmall = JSON.stringify([value]).length <= MAX_DESCRIBED_JSON_LENGTH;
  const issue = isSmall ? schema.safeParse(value).error?.issues[0] : undefined;
  throw createInvalidFileError(
    `${[location, ...(issue?.path ?? [])].join(".")}: ${issue?.message ?? "not valid GeoJSON"}`,
  );
}

function parseGeometries(geometry: unknown, location: string, depth: number): Geometry[] {
  const value = normalizeLetterCase(geometry);
  if (emptyGeometrySchema.validate(value)) return [];
  if (depth < MAX_COLLECTION_DEPTH && geometryCollectionSchema.validate(value)) {
    return value.geometries.flatMap((member) => parseGeometries(member, location, depth + 1));
  }
  return [parseValue(geometrySchema, value, location)];
}

/**
 * Returns each feature's geometries, with collections flattened. A feature with no geometry has none.
 * `document` is a result of `normalizeLetterCase`.
 */
export function parseFeatureGeometries(document: unknown): Geometry[][] {
  if (foreignFormatSchema.validate(document)) {
    throw createInvalidFileError("file is Esri JSON or TopoJSON; export it as GeoJSON", {
      reason: "not_geojson",
    });
  }
  if (featureCollectionSchema.validate(document)) {
    return document.features.map((feature, index) => {
      const { geometry } = parseValue(featureSchema, normalizeLetterCase(feature), `feature ${index + 1}`);
      return parseGeometries(geometry, `feature ${index + 1}: geometry`, 0);
    });
  }
  return [parseGeometries(featureSchema.validate(document) ? document.geometry : document, "GeoJSON", 0)];
}

/** Lists a geometry's connected parts. The points are the geometry's own, not copies. */
export function listParts(geometry: Geometry): Point[][] {
  switch (geometry.type) {
    case "Point":
      return [[geometry.coordinates]];
    case "MultiPoint":
      return geometry.coordinates.map((point) => [point]);
    case "LineString":
      return [geometry.coordinates];
    case "MultiLineString":
    case "Polygon":
      return geometry.coordinates;
    case "MultiPolygon":
      return geometry.coordinates.flat();
  }
}
