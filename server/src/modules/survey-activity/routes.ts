import { z } from "zod";
import { defineRoute } from "../../http/route.ts";
import { LATEST_RESPONSE_COUNT, latestResponseListSchema, surveyAlertsSchema } from "./schemas.ts";

export const surveyActivityRoutes = [
  defineRoute({
    method: "get",
    path: "/latest-responses",
    operationId: "listLatestResponses",
    summary: `List the ${LATEST_RESPONSE_COUNT} responses that the organization received last, across its surveys`,
    access: "admin",
    request: z.object({}),
    response: { schema: latestResponseListSchema, statuses: { 200: "The responses, newest first" } },
    handle: async ({ user }, { surveyActivityService }) => ({
      status: 200,
      body: { items: await surveyActivityService.listLatestResponses(user.orgId) },
    }),
  }),

  defineRoute({
    method: "get",
    path: "/survey-alerts",
    operationId: "getSurveyAlerts",
    summary: "Get the organization's failing webhooks and incomplete translations",
    access: "admin",
    request: z.object({}),
    response: { schema: surveyAlertsSchema, statuses: { 200: "The alerts" } },
    handle: async ({ user }, { surveyActivityService }) => ({
      status: 200,
      body: await surveyActivityService.getAlerts(user.orgId),
    }),
  }),
];
