import { z } from "zod";
import { defineRoute } from "../../http/route.ts";
import {
  projectionListSchema,
  projectionQuerySchema,
  projectionSchema,
  wkidParameterSchema,
} from "./schemas.ts";

export const projectionRoutes = [
  defineRoute({
    method: "get",
    path: "/projections",
    operationId: "searchProjections",
    summary: "Search projections by code, name or area of use",
    access: "admin",
    request: z.object({ query: projectionQuerySchema }),
    response: { schema: projectionListSchema, statuses: { 200: "At most 20 matches, best first" } },
    handle: async ({ query }, { projectionService }) => ({
      status: 200,
      body: { items: await projectionService.searchProjections(query.q) },
    }),
  }),

  defineRoute({
    method: "get",
    path: "/projections/:wkid",
    operationId: "getProjection",
    summary: "Describe an EPSG code or Esri WKID",
    access: "admin",
    request: z.object({ params: z.object({ wkid: wkidParameterSchema }) }),
    response: { schema: projectionSchema, statuses: { 200: "The projection" } },
    problems: ["unknown_projection"],
    handle: async ({ params }, { projectionService }) => ({
      status: 200,
      body: await projectionService.getProjection(params.wkid),
    }),
  }),
];
