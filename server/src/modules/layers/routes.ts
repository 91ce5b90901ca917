import { z } from "zod";
import { defineImportRoute } from "../../http/import-route.ts";
import { defineRoute } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { defaultLayerSchema, layerSchema, layerUpdateSchema, newLayerSchema } from "./schemas.ts";

export const layerRoutes = [
  defineRoute({
    method: "post",
    path: "/web-maps/:id/layers",
    operationId: "createLayer",
    summary: "Add a layer on top of a web map's others",
    access: "admin",
    request: z.object({ params: idParamsSchema, body: newLayerSchema }),
    response: { schema: layerSchema, statuses: { 201: "The new layer" } },
    problems: ["not_found", "invalid_layer_source", "layer_source_unavailable"],
    handle: async ({ user, params, body }, { layerService }) => ({
      status: 201,
      body: await layerService.createLayer(user.orgId, params.id, body),
    }),
  }),

  defineRoute({
    method: "patch",
    path: "/layers/:id",
    operationId: "updateLayer",
    summary: "Change a layer's settings or source",
    access: "admin",
    request: z.object({ params: idParamsSchema, body: layerUpdateSchema }),
    response: { schema: layerSchema, statuses: { 200: "The updated layer" } },
    problems: ["not_found", "invalid_layer_source", "layer_source_unavailable"],
    handle: async ({ user, params, body }, { layerService }) => ({
      status: 200,
      body: await layerService.updateLayer(user.orgId, params.id, body),
    }),
  }),

  defineRoute({
    method: "delete",
    path: "/layers/:id",
    operationId: "deleteLayer",
    summary: "Delete a layer with its features and cached tiles",
    access: "admin",
    request: z.object({ params: idParamsSchema }),
    response: { statuses: { 204: "The layer is deleted" } },
    problems: ["not_found"],
    handle: async ({ user, params }, { layerService }) => {
      await layerService.deleteLayer(user.orgId, params.id);
      return { status: 204, body: undefined };
    },
  }),

  defineImportRoute({
    method: "put",
    path: "/layers/:id/features",
    operationId: "replaceLayerFeatures",
    summary: "Replace a GeoJSON layer's features with a file's",
    request: z.object({ params: idParamsSchema }),
    response: { schema: layerSchema, statuses: { 200: "The updated layer" } },
    problems: ["not_found", "unknown_projection"],
    handle: async ({ user, params, file }, { layerService }) => ({
      status: 200,
      body: await layerService.replaceFeatures(user.orgId, params.id, file),
    }),
  }),

  defineRoute({
    method: "get",
    path: "/default-layer",
    operationId: "getDefaultLayer",
    summary: "Get the operator's base layer, which a map without its own shows",
    access: "admin",
    request: z.object({}),
    response: { schema: defaultLayerSchema, statuses: { 200: "The layer, or null" } },
    handle: ({ user }, { surveyMapService }) => ({
      status: 200,
      body: { layer: surveyMapService.findDefaultMapLayer(user.orgId) ?? null },
    }),
  }),
];
