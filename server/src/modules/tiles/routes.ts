import { z } from "zod";
import { defineImageRoute } from "../../http/file-route.ts";
import { tileParamsSchema, tileQuerySchema } from "./schemas.ts";

export const tileRoutes = [
  defineImageRoute({
    path: "/layers/:id/tiles/:z/:x/:y",
    operationId: "getTile",
    summary: "Get a layer's Web Mercator tile, a PNG or JPEG of 256 by 256 pixels",
    request: z.object({ params: tileParamsSchema, query: tileQuerySchema }),
    anonymousRateLimit: "anonymousTile",
    problems: ["not_found", "survey_closed", "rate_limited", "layer_source_unavailable"],
    handle: async ({ user, ipAddress, params, query }, { publicSurveyService, tileService }) => {
      const { id, ...tile } = params;
      const viewer = await publicSurveyService.getMapViewer(user, query.publicCode, ipAddress);
      return tileService.getTile(viewer, id, tile);
    },
  }),
];
