import { z } from "zod";
import { defineDownloadRoute } from "../../http/file-route.ts";
import { defineRoute } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { dataExportRequestSchema, exportKindSchema, exportListSchema, exportSchema } from "./schemas.ts";

export const exportRoutes = [
  defineRoute({
    method: "post",
    path: "/surveys/:id/exports",
    operationId: "createExport",
    summary: "Queue an export of the responses that match a filter",
    access: "admin",
    request: z.object({ params: idParamsSchema, body: dataExportRequestSchema }),
    response: { schema: exportSchema, statuses: { 202: "The pending export" } },
    problems: ["not_found", "survey_version_unknown", "unknown_projection", "too_many_exports"],
    handle: async ({ user, params, body }, { exportService }) => ({
      status: 202,
      body: await exportService.createExport(user, params.id, body),
    }),
  }),

  defineRoute({
    method: "get",
    path: "/surveys/:id/exports",
    operationId: "listExports",
    summary: "List a survey's recent exports of data, or of reports",
    access: "admin",
    request: z.object({
      params: idParamsSchema,
      query: z.object({ kind: exportKindSchema.default("data") }),
    }),
    response: { schema: exportListSchema, statuses: { 200: "The 20 newest exports, newest first" } },
    problems: ["not_found"],
    handle: async ({ user, params, query }, { exportService }) => ({
      status: 200,
      body: { items: await exportService.listExports(user.orgId, params.id, query.kind) },
    }),
  }),

  defineRoute({
    method: "get",
    path: "/exports/:id",
    operationId: "getExport",
    summary: "Get an export's status, progress and notices",
    access: "admin",
    request: z.object({ params: idParamsSchema }),
    response: { schema: exportSchema, statuses: { 200: "The export" } },
    problems: ["not_found"],
    handle: async ({ user, params }, { exportService }) => ({
      status: 200,
      body: await exportService.getExport(user.orgId, params.id),
    }),
  }),

  defineDownloadRoute({
    path: "/exports/:id/file",
    operationId: "downloadExport",
    summary: "Download a completed export",
    access: "admin",
    request: z.object({ params: idParamsSchema }),
    problems: ["not_found", "export_status_conflict", "storage_unavailable"],
    handle: ({ user, params }, { exportService }) => exportService.getExportFile(user.orgId, params.id),
  }),

  defineRoute({
    method: "post",
    path: "/exports/:id/retry",
    operationId: "retryExport",
    summary: "Replace a failed export with a new one",
    access: "admin",
    request: z.object({ params: idParamsSchema }),
    response: { schema: exportSchema, statuses: { 202: "The new, pending export" } },
    problems: ["not_found", "export_status_conflict", "too_many_exports", "storage_unavailable"],
    handle: async ({ user, params }, { exportService }) => ({
      status: 202,
      body: await exportService.retryExport(user, params.id),
    }),
  }),

  defineRoute({
    method: "delete",
    path: "/exports/:id",
    operationId: "deleteExport",
    summary: "Cancel an export, or delete it and its file",
    access: "admin",
    request: z.object({ params: idParamsSchema }),
    response: { statuses: { 204: "The export is deleted" } },
    problems: ["not_found", "storage_unavailable"],
    handle: async ({ user, params }, { exportService }) => {
      await exportService.deleteExport(user.orgId, params.id);
      return { status: 204, body: undefined };
    },
  }),
];
