import { z } from "zod";
import { definePublicRoute } from "../../http/route.ts";
import { surveyMapSchema } from "../web-maps/schemas.ts";
import { publicCodeParamsSchema, publicSurveySchema } from "./schemas.ts";

export const publicSurveyRoutes = [
  definePublicRoute({
    method: "get",
    path: "/public/:code",
    operationId: "getPublicSurvey",
    summary: "Get a public survey with its latest published definition",
    request: z.object({ params: publicCodeParamsSchema }),
    response: { schema: publicSurveySchema, statuses: { 200: "The survey" } },
    problems: ["not_found", "survey_closed", "rate_limited"],
    handle: async ({ params, ipAddress }, { publicSurveyService }) => ({
      status: 200,
      body: await publicSurveyService.getSurvey(params.code, ipAddress),
    }),
  }),

  definePublicRoute({
    method: "get",
    path: "/public/:code/web-map",
    operationId: "getPublicSurveyMap",
    summary: "Get a public survey's map, with only its public layers",
    request: z.object({ params: publicCodeParamsSchema }),
    response: { schema: surveyMapSchema, statuses: { 200: "The map" } },
    problems: ["not_found", "survey_closed", "rate_limited"],
    handle: async ({ params, ipAddress }, { publicSurveyService }) => ({
      status: 200,
      body: await publicSurveyService.getSurveyMap(params.code, ipAddress),
    }),
  }),
];
