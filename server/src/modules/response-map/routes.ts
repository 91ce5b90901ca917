import { z } from "zod";
import { defineRoute } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import {
  mapPointListSchema,
  mapPointsRequestSchema,
  mapSummaryRequestSchema,
  mapSummarySchema,
} from "./schemas.ts";

export const responseMapRoutes = [
  defineRoute({
    method: "post",
    path: "/surveys/:id/map-summary",
    operationId: "getResponseMapSummary",
    summary: "Get the extent of the matching responses, and their counts by a choice",
    access: "admin",
    request: z.object({ params: idParamsSchema, body: mapSummaryRequestSchema }),
    response: { schema: mapSummarySchema, statuses: { 200: "The extent and the legend" } },
    problems: ["not_found", "survey_version_unknown"],
    handle: async ({ user, params, body, signal }, { responseMapService }) => ({
      status: 200,
      body: await responseMapService.getSummary(user.orgId, params.id, body, signal),
    }),
  }),

  defineRoute({
    method: "post",
    path: "/surveys/:id/map-points",
    operationId: "listResponseMapPoints",
    summary: "List the matching responses in an area, merging those that would overlap on a map",
    access: "admin",
    request: z.object({ params: idParamsSchema, body: mapPointsRequestSchema }),
    response: { schema: mapPointListSchema, statuses: { 200: "At most about 10,000 points" } },
    problems: ["not_found", "survey_version_unknown"],
    handle: async ({ user, params, body, signal }, { responseMapService }) => ({
      status: 200,
      body: { items: await responseMapService.listPoints(user.orgId, params.id, body, signal) },
    }),
  }),
];
