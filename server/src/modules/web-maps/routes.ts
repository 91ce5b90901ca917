import { z } from "zod";
import { defineRoute } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { newWebMapSchema, webMapListSchema, webMapSchema, webMapUpdateSchema } from "./schemas.ts";

export const webMapRoutes = [
  defineRoute({
    method: "get",
    path: "/web-maps",
    operationId: "listWebMaps",
    summary: "List the organization's web maps",
    access: "admin",
    request: z.object({}),
    response: { schema: webMapListSchema, statuses: { 200: "The web maps, by title" } },
    handle: async ({ user }, { webMapService }) => ({
      status: 200,
      body: { items: await webMapService.listWebMaps(user.orgId) },
    }),
  }),

  defineRoute({
    method: "post",
    path: "/web-maps",
    operationId: "createWebMap",
    summary: "Create a web map with no layers",
    access: "admin",
    request: z.object({ body: newWebMapSchema }),
    response: { schema: webMapSchema, statuses: { 201: "The new web map" } },
    problems: ["unknown_projection"],
    handle: async ({ user, body }, { webMapService }) => ({
      status: 201,
      body: await webMapService.createWebMap(user.orgId, body),
    }),
  }),

  defineRoute({
    method: "get",
    path: "/web-maps/:id",
    operationId: "getWebMap",
    summary: "Get a web map with its layers' sources",
    access: "admin",
    request: z.object({ params: idParamsSchema }),
    response: { schema: webMapSchema, statuses: { 200: "The web map" } },
    problems: ["not_found"],
    handle: async ({ user, params }, { webMapService }) => ({
      status: 200,
      body: await webMapService.getWebMap(user.orgId, params.id),
    }),
  }),

  defineRoute({
    method: "patch",
    path: "/web-maps/:id",
    operationId: "updateWebMap",
    summary: "Change a web map's title, projection, bookmarks or layer order",
    access: "admin",
    request: z.object({ params: idParamsSchema, body: webMapUpdateSchema }),
    response: { schema: webMapSchema, statuses: { 200: "The updated web map" } },
    problems: ["not_found", "unknown_projection"],
    handle: async ({ user, params, body }, { webMapService }) => ({
      status: 200,
      body: await webMapService.updateWebMap(user.orgId, params.id, body),
    }),
  }),

  defineRoute({
    method: "delete",
    path: "/web-maps/:id",
    operationId: "deleteWebMap",
    summary: "Delete a web map and its layers; the surveys that use it are left without one",
    access: "admin",
    request: z.object({ params: idParamsSchema }),
    response: { statuses: { 204: "The web map is deleted" } },
    problems: ["not_found"],
    handle: async ({ user, params }, { webMapService }) => {
      await webMapService.deleteWebMap(user.orgId, params.id);
      return { status: 204, body: undefined };
    },
  }),
];
