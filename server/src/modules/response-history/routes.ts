import { z } from "zod";
import { defineRoute } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { historyQuerySchema, responseHistorySchema } from "./schemas.ts";

export const responseHistoryRoutes = [
  defineRoute({
    method: "get",
    path: "/responses/:id/history",
    operationId: "getResponseHistory",
    summary: "List who changed a response, when, and from what to what",
    access: "admin",
    request: z.object({ params: idParamsSchema, query: historyQuerySchema }),
    response: { schema: responseHistorySchema, statuses: { 200: "A page of revisions" } },
    problems: ["not_found"],
    handle: async ({ user, params, query }, { responseHistoryService }) => ({
      status: 200,
      body: await responseHistoryService.getHistory(user, params.id, query.before),
    }),
  }),
];
