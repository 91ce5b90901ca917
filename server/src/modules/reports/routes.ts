import { z } from "zod";
import { defineDownloadRoute } from "../../http/file-route.ts";
import { defineRoute } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { exportSchema } from "../exports/schemas.ts";
import { newReportExportSchema, reportOptionsSchema } from "./schemas.ts";
import { templateRoutes } from "./template-routes.ts";

export const reportRoutes = [
  ...templateRoutes,

  defineDownloadRoute({
    path: "/responses/:id/report",
    operationId: "downloadResponseReport",
    summary: "Fill a Word template with one response",
    access: "admin",
    request: z.object({ params: idParamsSchema, query: reportOptionsSchema }),
    problems: ["not_found", "invalid_template", "report_too_large", "storage_unavailable"],
    handle: ({ user, params, query }, { reportService }) =>
      reportService.createResponseReport(user, params.id, query),
  }),

  defineRoute({
    method: "post",
    path: "/surveys/:id/reports",
    operationId: "createReportExport",
    summary: "Queue a summary report, or a report for each matching response",
    access: "admin",
    request: z.object({ params: idParamsSchema, body: newReportExportSchema }),
    response: { schema: exportSchema, statuses: { 202: "The pending export" } },
    problems: [
      "not_found",
      "survey_version_unknown",
      "invalid_template",
      "report_too_large",
      "too_many_exports",
    ],
    handle: async ({ user, params, body, signal }, { reportService }) => ({
      status: 202,
      body: await reportService.createReportExport(user, params.id, body, signal),
    }),
  }),
];
