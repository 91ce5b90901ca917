import { z } from "zod";
import { identifierSchema, idSchema } from "../../http/schemas.ts";
import { boundingBoxSchema, responseFilterSchema } from "../datasets/schemas.ts";

const MAX_ZOOM = 22;

export const mapSummaryRequestSchema = z.object({
  filter: responseFilterSchema.default({}),
  colorQuestionName: identifierSchema.optional().describe("A `select_one` outside every repeat."),
});

export const mapPointsRequestSchema = mapSummaryRequestSchema.extend({
  area: boundingBoxSchema,
  zoom: z.int().min(0).max(MAX_ZOOM).describe("Of 256 px Web Mercator tiles."),
});

const colorValueSchema = z.string().nullable().describe("The answer to `colorQuestionName`.");

export const mapSummarySchema = z
  .object({
    bounds: boundingBoxSchema.nullable().describe("Null when no matching response has a location."),
    locatedCount: z.int(),
    legend: z.array(z.object({ value: colorValueSchema, count: z.int() })).describe("Most frequent first."),
  })
  .meta({ id: "ResponseMapSummary" });

const mapPointSchema = z
  .object({
    lat: z.number(),
    lon: z.number(),
    count: z.int(),
    value: colorValueSchema,
    responseId: idSchema,
  })
  .meta({
    id: "ResponseMapPoint",
    description:
      "The responses in one grid cell. The other fields are those of the ones with the most frequent `value`.",
  });

export const mapPointListSchema = z
  .object({ items: z.array(mapPointSchema) })
  .meta({ id: "ResponseMapPointList" });

export type MapSummaryRequest = z.output<typeof mapSummaryRequestSchema>;
export type MapPointsRequest = z.output<typeof mapPointsRequestSchema>;
export type MapSummary = z.output<typeof mapSummarySchema>;
export type MapPoint = z.output<typeof mapPointSchema>;
