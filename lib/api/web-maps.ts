import type { components } from "@cairnfield/api-types";
import { z } from "zod";
import type { ApiClient, PortalConnection } from "./client";

const boundsSchema = z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() });

const mapLayerSchema = z.object({
  id: z.string(),
  title: z.string(),
  url: z.string(),
  visible: z.boolean(),
  isBaseLayer: z.boolean(),
  revision: z.string(),
  opacity: z.number(),
  attribution: z.string().nullable(),
  allowsDownload: z.boolean(),
  minZoom: z.int().nonnegative(),
  maxZoom: z.int().nonnegative(),
  bounds: boundsSchema.nullable(),
  color: z.string().nullable(),
});

const mapBookmarkSchema = z.object({
  name: z.string(),
  xmin: z.number(),
  ymin: z.number(),
  xmax: z.number(),
  ymax: z.number(),
  bounds: boundsSchema,
});

export const surveyMapSchema = z.object({
  id: z.string().nullable(),
  projectionWkid: z.number(),
  layers: z.array(mapLayerSchema),
  bookmarks: z.array(mapBookmarkSchema),
  hasAddressSearch: z.boolean(),
}) satisfies z.ZodType<components["schemas"]["SurveyMap"]>;

/** `revision` changes when the layer's pixels do. Tiles come from the account's portal, never from `url`. */
export type MapLayer = z.infer<typeof mapLayerSchema>;
/** The extent is in the map's projection, and `bounds` is the same in WGS 84. */
/** `layers` lists the bottom one first. */
export type SurveyMap = z.infer<typeof surveyMapSchema>;

export const EMPTY_SURVEY_MAP: SurveyMap = {
  id: null,
  projectionWkid: 3857,
  layers: [],
  bookmarks: [],
  hasAddressSearch: false,
};

export function fetchSurveyMap(
  client: ApiClient,
  connection: PortalConnection,
  surveyId: string,
): Promise<SurveyMap> {
  const path = `/surveys/${encodeURIComponent(surveyId)}/web-map`;
  return client.sendRequest(connection, { method: "GET", path, replySchema: surveyMapSchema });
}
