import { z } from "zod";
import { defineRoute } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { MAX_DEFINITION_BYTES } from "../surveys/limits.ts";
import {
  draftUpdateQuerySchema,
  draftUpdateSchema,
  publishedVersionSchema,
  publishQuerySchema,
  savedDraftSchema,
  surveyDraftSchema,
} from "./schemas.ts";

export const draftRoutes = [
  defineRoute({
    method: "get",
    path: "/surveys/:id/draft",
    operationId: "getDraft",
    summary: "Get a survey's draft definition",
    access: "admin",
    request: z.object({ params: idParamsSchema }),
    response: { schema: surveyDraftSchema, statuses: { 200: "The draft" } },
    problems: ["not_found"],
    handle: async ({ user, params }, { draftService }) => ({
      status: 200,
      body: await draftService.getDraft(user, params.id),
    }),
  }),

  defineRoute({
    method: "put",
    path: "/surveys/:id/draft",
    operationId: "replaceDraft",
    summary: "Replace a survey's draft definition, which may have issues until it is published",
    access: "admin",
    request: z.object({ params: idParamsSchema, query: draftUpdateQuerySchema, body: draftUpdateSchema }),
    maxBodyBytes: MAX_DEFINITION_BYTES,
    response: { schema: savedDraftSchema, statuses: { 200: "The stored draft" } },
    problems: ["not_found", "draft_conflict"],
    handle: async ({ user, params, query, body }, { draftService }) => {
      const state = await draftService.replaceDraft(user, params.id, body);
      return {
        status: 200,
        body: query.return === "minimal" ? state : { ...state, definition: body.definition },
      };
    },
  }),

  defineRoute({
    method: "post",
    path: "/surveys/:id/versions",
    operationId: "publishDraft",
    summary: "Publish the draft as the survey's next version",
    access: "admin",
    request: z.object({ params: idParamsSchema, query: publishQuerySchema }),
    response: { schema: publishedVersionSchema, statuses: { 201: "The new version" } },
    problems: ["not_found", "draft_conflict", "invalid_definition"],
    handle: async ({ user, params, query }, { draftService }) => ({
      status: 201,
      body: { version: await draftService.publishDraft(user, params.id, query.draftRevision) },
    }),
  }),
];
