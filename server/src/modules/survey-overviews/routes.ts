import { z } from "zod";
import { defineRoute } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { overviewQuerySchema, surveyOverviewListSchema, surveyOverviewSchema } from "./schemas.ts";

export const surveyOverviewRoutes = [
  defineRoute({
    method: "get",
    path: "/survey-overviews",
    operationId: "listSurveyOverviews",
    summary: "List the organization's surveys with their counts, including those that can be restored",
    access: "admin",
    request: z.object({ query: overviewQuerySchema }),
    response: { schema: surveyOverviewListSchema, statuses: { 200: "The surveys, by title" } },
    handle: async ({ user, query }, { surveyOverviewService }) => ({
      status: 200,
      body: { items: await surveyOverviewService.listOverviews(user.orgId, query.timeZone) },
    }),
  }),

  defineRoute({
    method: "get",
    path: "/survey-overviews/:id",
    operationId: "getSurveyOverview",
    summary: "Get a survey with its counts, also while it can be restored",
    access: "admin",
    request: z.object({ params: idParamsSchema, query: overviewQuerySchema }),
    response: { schema: surveyOverviewSchema, statuses: { 200: "The survey" } },
    problems: ["not_found"],
    handle: async ({ user, params, query }, { surveyOverviewService }) => ({
      status: 200,
      body: await surveyOverviewService.getOverview(user.orgId, params.id, query.timeZone),
    }),
  }),
];
