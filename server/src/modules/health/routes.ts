import { z } from "zod";
import { definePublicRoute } from "../../http/route.ts";
import { healthSchema } from "./schemas.ts";

export const healthRoutes = [
  definePublicRoute({
    method: "get",
    path: "/health",
    operationId: "checkHealth",
    summary: "Check that the server can query its database and write to its media store",
    request: z.object({}),
    response: { schema: healthSchema, statuses: { 200: "The server is healthy" } },
    problems: ["storage_unavailable"],
    handle: async (_input, { healthService }) => ({ status: 200, body: await healthService.checkHealth() }),
  }),
];
