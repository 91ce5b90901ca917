import { z } from "zod";
import { defineFeedFileRoute, defineFeedTextRoute, feedParamsSchema } from "../../http/feed-route.ts";
import type { Route } from "../../http/route.ts";
import { idSchema } from "../../http/schemas.ts";
import { getFeedTable } from "./feed.ts";
import { feedKeyRoutes } from "./key-routes.ts";
import { ogcRoutes } from "./ogc-routes.ts";
import { CSV_MEDIA_TYPE } from "./ogc-schemas.ts";

export const feedRoutes: Route[] = [
  ...feedKeyRoutes,
  ...ogcRoutes,

  defineFeedTextRoute({
    path: "/tables/:tableName.csv",
    operationId: "getFeedCsv",
    summary: "Stream a whole table as CSV",
    request: z.object({
      params: feedParamsSchema.extend({ tableName: z.string() }),
      query: z.strictObject({}),
    }),
    mediaType: CSV_MEDIA_TYPE,
    schema: z.string(),
    handle: ({ feed, params }, { feedService }) =>
      feedService.streamCsv(feed, getFeedTable(feed, params.tableName)),
  }),

  defineFeedFileRoute({
    path: "/attachments/:responseId/:attachmentId.:extension",
    operationId: "getFeedAttachment",
    summary: "Get a file by the path in its cell",
    request: z.object({
      params: feedParamsSchema.extend({
        responseId: idSchema,
        attachmentId: idSchema,
        extension: z.string(),
      }),
    }),
    handle: ({ feed, params }, { feedService }) =>
      feedService.getAttachment(feed, params.responseId, params.attachmentId),
  }),
];
