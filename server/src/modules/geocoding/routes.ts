import { z } from "zod";
import { defineOptionalTokenRoute } from "../../http/route.ts";
import { geocodeQuerySchema, geocodeResultListSchema } from "./schemas.ts";

export const geocodingRoutes = [
  defineOptionalTokenRoute({
    method: "get",
    path: "/geocode",
    operationId: "searchAddresses",
    summary: "Search the organization's address list, then the operator's geocoder",
    request: z.object({ query: geocodeQuerySchema }),
    anonymousRateLimit: "anonymousSearch",
    response: { schema: geocodeResultListSchema, statuses: { 200: "The matches, best first" } },
    problems: ["not_found", "survey_closed", "rate_limited", "geocoder_unavailable"],
    handle: async ({ user, ipAddress, query }, { geocodingService, publicSurveyService }) => {
      const viewer = await publicSurveyService.getMapViewer(user, query.publicCode, ipAddress);
      return { status: 200, body: await geocodingService.searchAddresses(viewer, query.q) };
    },
  }),
];
