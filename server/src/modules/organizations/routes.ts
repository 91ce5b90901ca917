import { z } from "zod";
import { definePublicRoute, defineRoute } from "../../http/route.ts";
import { organizationUpdateSchema, portalSchema } from "./schemas.ts";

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

  defineRoute({
    method: "patch",
    path: "/organization",
    operationId: "updateOrganization",
    summary: "Rename the organization",
    access: "admin",
    request: z.object({ body: organizationUpdateSchema }),
    response: { statuses: { 204: "The organization is renamed" } },
    handle: async ({ user, body }, { organizationService }) => {
      await organizationService.renameOrganization(user.orgId, body.name);
      return { status: 204, body: undefined };
    },
  }),
];
