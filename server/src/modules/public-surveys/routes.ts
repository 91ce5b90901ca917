import { z } from "zod";
import { definePageRoute } from "../../http/page-route.ts";
import { definePublicRoute } from "../../http/route.ts";
import { createNoticePage } from "../../pages/notice-page.ts";
import { createPublicSurveyPage } from "../../pages/public-survey-page.ts";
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

  definePageRoute({
    path: "/s/:code",
    operationId: "getPublicSurveyPage",
    summary: "Show the page that opens a public survey in the app",
    request: z.object({ params: publicCodeParamsSchema }),
    statuses: { 200: "The survey's link and code", 404: "Unknown code", 409: "Closed", 429: "Rate limited" },
    problemPages: {
      not_found: createNoticePage("surveyNotFound"),
      survey_closed: createNoticePage("surveyClosed"),
      rate_limited: createNoticePage("rateLimited"),
    },
    handle: async ({ params, ipAddress }, { publicSurveyService }) => ({
      status: 200,
      page: createPublicSurveyPage(await publicSurveyService.getLink(params.code, ipAddress)),
    }),
  }),
];
