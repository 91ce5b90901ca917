import { z } from "zod";
import { defineFeedDocumentRoute, defineFeedTextRoute, feedParamsSchema } from "../../http/feed-route.ts";
import type { Route } from "../../http/route.ts";
import { buildApiDefinition } from "./api-definition.ts";
import { getFeedTable } from "./feed.ts";
import { formatQuerySchema, itemsQuerySchema } from "./items-query.ts";
import { buildCollectionList, buildLandingPage, CONFORMANCE, getCollectionUrl } from "./ogc-documents.ts";
import {
  collectionListSchema,
  collectionSchema,
  conformanceSchema,
  featurePageSchema,
  featureSchema,
  GEOJSON_MEDIA_TYPE,
  JSON_MEDIA_TYPE,
  JSON_SCHEMA_MEDIA_TYPE,
  jsonObjectSchema,
  landingPageSchema,
  OPENAPI_MEDIA_TYPE,
  XML_MEDIA_TYPE,
} from "./ogc-schemas.ts";
import { buildJsonSchema, buildXmlSchema } from "./table-schemas.ts";

const collectionParamsSchema = feedParamsSchema.extend({
  collectionId: z.string().describe("A table's name."),
});
const featureParamsSchema = collectionParamsSchema.extend({ featureId: z.string() });

const feedRequestSchema = z.object({ params: feedParamsSchema, query: formatQuerySchema });
const collectionRequestSchema = z.object({ params: collectionParamsSchema, query: formatQuerySchema });

/** OGC API Features. */
export const ogcRoutes: Route[] = [
  defineFeedDocumentRoute({
    path: "",
    operationId: "getFeedLandingPage",
    summary: "Get a feed's OGC API Features landing page",
    request: feedRequestSchema,
    mediaType: JSON_MEDIA_TYPE,
    schema: landingPageSchema,
    handle: ({ feed }) => buildLandingPage(feed),
  }),

  defineFeedDocumentRoute({
    path: "/api",
    operationId: "getFeedApiDefinition",
    summary: "Get a feed's OpenAPI 3.0 definition",
    request: feedRequestSchema,
    mediaType: OPENAPI_MEDIA_TYPE,
    schema: jsonObjectSchema,
    handle: ({ feed }) => buildApiDefinition(feed, ogcRoutes),
  }),

  defineFeedDocumentRoute({
    path: "/conformance",
    operationId: "getFeedConformance",
    summary: "List the conformance classes that a feed implements",
    request: feedRequestSchema,
    mediaType: JSON_MEDIA_TYPE,
    schema: conformanceSchema,
    handle: () => CONFORMANCE,
  }),

  defineFeedDocumentRoute({
    path: "/collections",
    operationId: "listFeedCollections",
    summary: "List a feed's collections: the responses, then each repeat",
    request: feedRequestSchema,
    mediaType: JSON_MEDIA_TYPE,
    schema: collectionListSchema,
    handle: async ({ feed }, { feedService }) => {
      const collections = feed.dataset.tables.map((table) => feedService.describeCollection(feed, table));
      return buildCollectionList(feed, await Promise.all(collections));
    },
  }),

  defineFeedDocumentRoute({
    path: "/collections/:collectionId",
    operationId: "getFeedCollection",
    summary: "Get a collection's extent and links",
    request: collectionRequestSchema,
    mediaType: JSON_MEDIA_TYPE,
    schema: collectionSchema,
    handle: ({ feed, params }, { feedService }) =>
      feedService.describeCollection(feed, getFeedTable(feed, params.collectionId)),
  }),

  defineFeedDocumentRoute({
    path: "/collections/:collectionId/schema",
    operationId: "getFeedJsonSchema",
    summary: "Get a collection's property types and labels as a JSON Schema",
    request: collectionRequestSchema,
    mediaType: JSON_SCHEMA_MEDIA_TYPE,
    schema: jsonObjectSchema,
    handle: ({ feed, params }) => {
      const table = getFeedTable(feed, params.collectionId);
      return buildJsonSchema(table, `${getCollectionUrl(feed, table)}/schema`);
    },
  }),

  defineFeedTextRoute({
    path: "/collections/:collectionId/schema.xsd",
    operationId: "getFeedXmlSchema",
    summary: "Get a collection's property types as an XML Schema",
    request: collectionRequestSchema,
    mediaType: XML_MEDIA_TYPE,
    schema: z.string(),
    handle: ({ feed, params }) => [buildXmlSchema(getFeedTable(feed, params.collectionId))],
  }),

  defineFeedTextRoute({
    path: "/collections/:collectionId/items",
    operationId: "listFeedFeatures",
    summary: "Get a page of a collection's features",
    request: z.object({ params: collectionParamsSchema, query: itemsQuerySchema }),
    mediaType: GEOJSON_MEDIA_TYPE,
    schema: featurePageSchema,
    handle: ({ feed, params, query, search }, { feedService }) =>
      feedService.streamFeaturePage(feed, getFeedTable(feed, params.collectionId), query, search),
  }),

  defineFeedTextRoute({
    path: "/collections/:collectionId/items/:featureId",
    operationId: "getFeedFeature",
    summary: "Get one feature",
    request: z.object({ params: featureParamsSchema, query: formatQuerySchema }),
    mediaType: GEOJSON_MEDIA_TYPE,
    schema: featureSchema,
    handle: async ({ feed, params }, { feedService }) => [
      await feedService.getFeatureText(feed, getFeedTable(feed, params.collectionId), params.featureId),
    ],
  }),
];
