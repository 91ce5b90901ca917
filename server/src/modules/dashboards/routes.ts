import { z } from "zod";
import { defineRoute } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import {
  questionSummaryListSchema,
  responseTotalsSchema,
  summariesRequestSchema,
  totalsRequestSchema,
} from "./schemas.ts";

export const dashboardRoutes = [
  defineRoute({
    method: "post",
    path: "/surveys/:id/response-totals",
    operationId: "getResponseTotals",
    summary: "Count the responses that match a filter, in all and on each day",
    access: "admin",
    request: z.object({ params: idParamsSchema, body: totalsRequestSchema }),
    response: { schema: responseTotalsSchema, statuses: { 200: "The totals" } },
    problems: ["not_found", "survey_version_unknown"],
    handle: async ({ user, params, body, signal }, { dashboardService }) => ({
      status: 200,
      body: await dashboardService.getTotals(user.orgId, params.id, body, signal),
    }),
  }),

  defineRoute({
    method: "post",
    path: "/surveys/:id/question-summaries",
    operationId: "listQuestionSummaries",
    summary: "Summarize the answers to some questions in the responses that match a filter",
    access: "admin",
    request: z.object({ params: idParamsSchema, body: summariesRequestSchema }),
    response: { schema: questionSummaryListSchema, statuses: { 200: "The summaries" } },
    problems: ["not_found", "survey_version_unknown"],
    handle: async ({ user, params, body, signal }, { dashboardService }) => ({
      status: 200,
      body: { items: await dashboardService.listQuestionSummaries(user.orgId, params.id, body, signal) },
    }),
  }),
];
