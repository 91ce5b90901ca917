import { z } from "zod";
import { defineImageRoute } from "../../http/file-route.ts";
import { createNotFoundError } from "../../http/problem.ts";
import { tileParamsSchema, tileQuerySchema } from "./schemas.ts";

export const tileRoutes = [
  defineImageRoute({
    path: "/layers/:id/tiles/:z/:x/:y",
    operationId: "getTile",
    summary: "Get a layer's Web Mercator tile, a PNG or JPEG of 256 by 256 pixels",
    request: z.object({ params: tileParamsSchema, query: tileQuerySchema }),
    anonymousRateLimit: "anonymousTile",
    problems: ["not_found", "survey_closed", "rate_limited", "layer_source_unavailable"],
    findCaller: (token, { params }, { tileAccessService }) => tileAccessService.findMember(token, params.id),
    handle: async ({ user, ipAddress, params, query }, services) => {
      const { publicSurveyService, tileAccessService, tileService } = services;
      const { id, ...tile } = params;
      const layer = user
        ? user.layer
        : await tileAccessService.findPublicLayer(
            await publicSurveyService.getPublicMapViewer(query.publicCode, ipAddress),
            id,
          );
      if (!layer) throw createNotFoundError("layer", id);
      return tileService.getTile(layer, tile);
    },
  }),
];
