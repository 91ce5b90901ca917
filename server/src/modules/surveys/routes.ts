import { z } from "zod";
import { defineRoute } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { sharingSchema } from "../sharing/schemas.ts";
import { surveyMapSchema } from "../web-maps/schemas.ts";
import { MAX_DEFINITION_BYTES } from "./limits.ts";
import {
  surveyCopySchema,
  surveyCreationSchema,
  surveyListSchema,
  surveySchema,
  surveySummarySchema,
  surveyUpdateSchema,
} from "./schemas.ts";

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
    request: z.object({ body: surveyCreationSchema }),
    maxBodyBytes: MAX_DEFINITION_BYTES,
    response: {
      schema: surveySchema,
      statuses: { 201: "The new survey, or on a retry the one that has `id`" },
    },
    problems: ["not_found"],
    handle: async ({ user, body }, { surveyService }) => ({
      status: 201,
      body: await surveyService.createSurvey(user, body.definition, { surveyId: body.id }),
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
    method: "post",
    path: "/surveys/:id/duplicate",
    operationId: "duplicateSurvey",
    summary: "Copy a survey's draft and web map choice to a new survey, unpublished and shared with nobody",
    access: "admin",
    request: z.object({ params: idParamsSchema, body: surveyCopySchema }),
    response: { schema: surveySchema, statuses: { 201: "The new survey" } },
    problems: ["not_found"],
    handle: async ({ user, params, body }, { surveyService }) => ({
      status: 201,
      body: await surveyService.duplicateSurvey(user, params.id, body),
    }),
  }),

  defineRoute({
    method: "delete",
    path: "/surveys/:id",
    operationId: "deleteSurvey",
    summary: "Delete a survey, which can be restored for 30 days",
    access: "admin",
    request: z.object({ params: idParamsSchema }),
    response: { statuses: { 204: "The survey is deleted" } },
    problems: ["not_found"],
    handle: async ({ user, params }, { surveyService }) => {
      await surveyService.deleteSurvey(user, params.id);
      return { status: 204, body: undefined };
    },
  }),

  defineRoute({
    method: "post",
    path: "/surveys/:id/restore",
    operationId: "restoreSurvey",
    summary: "Restore a deleted survey with its sharing, code and responses",
    access: "admin",
    request: z.object({ params: idParamsSchema }),
    response: { statuses: { 204: "The survey is restored" } },
    problems: ["not_found"],
    handle: async ({ user, params }, { surveyService }) => {
      await surveyService.restoreSurvey(user, params.id);
      return { status: 204, body: undefined };
    },
  }),

  defineRoute({
    method: "post",
    path: "/surveys/:id/public-code",
    operationId: "replacePublicCode",
    summary: "Replace a survey's public code, which ends every link to the old one",
    access: "admin",
    request: z.object({ params: idParamsSchema }),
    response: { schema: surveySummarySchema, statuses: { 200: "The survey, with its new code" } },
    problems: ["not_found"],
    handle: async ({ user, params }, { surveyService }) => ({
      status: 200,
      body: await surveyService.replacePublicCode(user, params.id),
    }),
  }),
];
