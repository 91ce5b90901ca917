import { z } from "zod";
import { idListSchema, idSchema, nameSchema } from "../../http/schemas.ts";
import { layerSchema, mapLayerSchema } from "../layers/schemas.ts";
import { boundsSchema, wkidSchema } from "../projections/schemas.ts";

const MAX_BOOKMARK_COUNT = 200;

const bookmarkFields = {
  name: nameSchema,
  xmin: z.number(),
  ymin: z.number(),
  xmax: z.number(),
  ymax: z.number(),
};

const newBookmarkSchema = z
  .object(bookmarkFields)
  .refine(({ xmin, ymin, xmax, ymax }) => xmin < xmax && ymin < ymax, "expected xmin < xmax and ymin < ymax")
  .meta({ id: "NewBookmark", description: "In the map's projection. x is always easting or longitude." });

const mapBookmarkSchema = z
  .object({ ...bookmarkFields, bounds: boundsSchema })
  .meta({ id: "MapBookmark", description: "An extent in the map's projection, and its WGS 84 bounds." });

export const surveyMapSchema = z
  .object({
    id: idSchema.nullable().describe("Null when the survey has no web map."),
    projectionWkid: wkidSchema,
    layers: z.array(mapLayerSchema).describe("In drawing order, bottom first."),
    bookmarks: z.array(mapBookmarkSchema),
    hasAddressSearch: z.boolean().describe("Whether `GET /geocode` has anything to search for this caller."),
  })
  .meta({ id: "SurveyMap" });

export const webMapSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    projectionWkid: wkidSchema,
    layers: z.array(layerSchema).describe("In drawing order, bottom first."),
    bookmarks: z.array(mapBookmarkSchema),
  })
  .meta({ id: "WebMap" });

export const webMapListSchema = z.object({ items: z.array(webMapSchema) }).meta({ id: "WebMapList" });

export const newWebMapSchema = z
  .strictObject({
    title: nameSchema,
    projectionWkid: wkidSchema,
    bookmarks: z.array(newBookmarkSchema).max(MAX_BOOKMARK_COUNT).optional(),
  })
  .meta({ id: "NewWebMap" });

export const webMapUpdateSchema = newWebMapSchema
  .extend({ layerIds: idListSchema.describe("Every layer of the map, bottom first.") })
  .partial()
  .meta({
    id: "WebMapUpdate",
    description: "A new projection without `bookmarks` converts the stored ones.",
  });

export type NewBookmark = z.output<typeof newBookmarkSchema>;
export type MapBookmark = z.output<typeof mapBookmarkSchema>;
export type SurveyMap = z.output<typeof surveyMapSchema>;
export type WebMap = z.output<typeof webMapSchema>;
export type NewWebMap = z.output<typeof newWebMapSchema>;
export type WebMapUpdate = z.output<typeof webMapUpdateSchema>;
