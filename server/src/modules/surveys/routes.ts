import { z } from "zod";
import { BYTES_PER_MEGABYTE } from "../../http/json-body.ts";
import { defineRoute } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { sharingSchema } from "../sharing/schemas.ts";
import { surveyMapSchema } from "../web-maps/schemas.ts";
import {
  draftContentSchema,
  publishedVersionSchema,
  surveyDraftSchema,
  surveyListSchema,
  surveySchema,
  surveyUpdateSchema,
} from "./schemas.ts";

const MAX_DEFINITION_BYTES = 50 * BYTES_PER_MEGABYTE;

export const surveyRoutes = [
  defineRoute({
    method: "get",
    path: "/surveys",
    operationId: "listSurveys",
    summary: "List the published surveys shared with a member, or all of an admin's organization",
    access: "authenticated",
    request: z.object({}),
    response: { schema: surveyListSchema, statuses: { 200: "The surveys, by title" } },
    handle: async ({ user }, { surveyService }) => ({
      status: 200,
      body: { items: await surveyService.listSurveys(user) },
    }),
  }),

  defineRoute({
    method: "post",
    path: "/surveys",
    operationId: "createSurvey",
    summary: "Create a survey, unpublished and shared with nobody",
    access: "admin",
    request: z.object({ body: draftContentSchema }),
    maxBodyBytes: MAX_DEFINITION_BYTES,
    response: { schema: surveySchema, statuses: { 201: "The new survey" } },
    handle: async ({ user, body }, { surveyService }) => ({
      status: 201,
      body: await surveyService.createSurvey(user, body.definition),
    }),
  }),

  defineRoute({
    method: "get",
    path: "/surveys/:id",
    operationId: "getSurvey",
    summary: "Get a survey with its latest published definition",
    access: "authenticated",
    request: z.object({ params: idParamsSchema }),
    response: { schema: surveySchema, statuses: { 200: "The survey" } },
    problems: ["not_found"],
    handle: async ({ user, params }, { surveyService }) => ({
      status: 200,
      body: await surveyService.getSurvey(user, params.id),
    }),
  }),

  defineRoute({
    method: "patch",
    path: "/surveys/:id",
    operationId: "updateSurvey",
    summary: "Change a survey's access, edit permission, sharing or web map, or close or reopen it",
    access: "admin",
    request: z.object({ params: idParamsSchema, body: surveyUpdateSchema }),
    response: { schema: surveySchema, statuses: { 200: "The updated survey" } },
    problems: ["not_found"],
    handle: async ({ user, params, body }, { surveyService }) => ({
      status: 200,
      body: await surveyService.updateSurvey(user, params.id, body),
    }),
  }),

  defineRoute({
    method: "get",
    path: "/surveys/:id/web-map",
    operationId: "getSurveyMap",
    summary: "Get a survey's map without its definition",
    access: "authenticated",
    request: z.object({ params: idParamsSchema }),
    response: { schema: surveyMapSchema, statuses: { 200: "The map" } },
    problems: ["not_found"],
    handle: async ({ user, params }, { surveyService }) => ({
      status: 200,
      body: await surveyService.getSurveyMap(user, params.id),
    }),
  }),

  defineRoute({
    method: "get",
    path: "/surveys/:id/sharing",
    operationId: "getSharing",
    summary: "Get the users and groups that a survey is shared with",
    access: "admin",
    request: z.object({ params: idParamsSchema }),
    response: { schema: sharingSchema, statuses: { 200: "The sharing settings" } },
    problems: ["not_found"],
    handle: async ({ user, params }, { surveyService }) => ({
      status: 200,
      body: await surveyService.getSharing(user, params.id),
    }),
  }),

  defineRoute({
    method: "get",
    path: "/surveys/:id/draft",
    operationId: "getDraft",
    summary: "Get a survey's draft definition",
    access: "admin",
    request: z.object({ params: idParamsSchema }),
    response: { schema: surveyDraftSchema, statuses: { 200: "The draft" } },
    problems: ["not_found"],
    handle: async ({ user, params }, { surveyService }) => ({
      status: 200,
      body: await surveyService.getDraft(user, params.id),
    }),
  }),

  defineRoute({
    method: "put",
    path: "/surveys/:id/draft",
    operationId: "replaceDraft",
    summary: "Replace a survey's draft definition, which may have issues until it is published",
    access: "admin",
    request: z.object({ params: idParamsSchema, body: draftContentSchema }),
    maxBodyBytes: MAX_DEFINITION_BYTES,
    response: { schema: surveyDraftSchema, statuses: { 200: "The stored draft" } },
    problems: ["not_found"],
    handle: async ({ user, params, body }, { surveyService }) => ({
      status: 200,
      body: await surveyService.replaceDraft(user, params.id, body.definition),
    }),
  }),

  defineRoute({
    method: "post",
    path: "/surveys/:id/versions",
    operationId: "publishDraft",
    summary: "Publish the draft as the survey's next version",
    access: "admin",
    request: z.object({ params: idParamsSchema }),
    response: { schema: publishedVersionSchema, statuses: { 201: "The new version" } },
    problems: ["not_found", "invalid_definition"],
    handle: async ({ user, params }, { surveyService }) => ({
      status: 201,
      body: { version: await surveyService.publishDraft(user, params.id) },
    }),
  }),
];
