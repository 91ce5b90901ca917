import { z } from "zod";
import { definePublicRoute } from "../../http/route.ts";
import { portalSchema } from "./schemas.ts";

export const organizationRoutes = [
  definePublicRoute({
    method: "get",
    path: "/portal",
    operationId: "getPortal",
    summary: "Identify this server as a Cairnfield portal",
    request: z.object({}),
    response: { schema: portalSchema, statuses: { 200: "The portal" } },
    handle: async (_input, { organizationService }) => ({
      status: 200,
      body: await organizationService.getPortal(),
    }),
  }),
];
