import { z } from "zod";
import { defineRoute } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import {
  publishedQuestionListSchema,
  surveyVersionSchema,
  versionListSchema,
  versionParamsSchema,
  versionSummarySchema,
  versionUpdateSchema,
} from "./schemas.ts";

export const versionRoutes = [
  defineRoute({
    method: "get",
    path: "/surveys/:id/versions",
    operationId: "listVersions",
    summary: "List a survey's published versions",
    access: "admin",
    request: z.object({ params: idParamsSchema }),
    response: { schema: versionListSchema, statuses: { 200: "The versions, newest first" } },
    problems: ["not_found"],
    handle: async ({ user, params }, { versionService }) => ({
      status: 200,
      body: { items: await versionService.listVersions(user, params.id) },
    }),
  }),

  defineRoute({
    method: "get",
    path: "/surveys/:id/versions/:version",
    operationId: "getVersion",
    summary: "Get a published version, as a user who may read the survey or has a response in it",
    access: "authenticated",
    request: z.object({ params: versionParamsSchema }),
    response: { schema: surveyVersionSchema, statuses: { 200: "The version" } },
    problems: ["not_found"],
    handle: async ({ user, params }, { versionService }) => ({
      status: 200,
      body: await versionService.getVersion(user, params.id, params.version),
    }),
  }),

  defineRoute({
    method: "patch",
    path: "/surveys/:id/versions/:version",
    operationId: "updateVersion",
    summary: "Retire or restore a version other than the latest",
    access: "admin",
    request: z.object({ params: versionParamsSchema, body: versionUpdateSchema }),
    response: { schema: versionSummarySchema, statuses: { 200: "The updated version" } },
    problems: ["not_found", "cannot_retire_latest_version"],
    handle: async ({ user, params, body }, { versionService }) => ({
      status: 200,
      body: await versionService.updateVersion(user, params.id, params.version, body),
    }),
  }),

  defineRoute({
    method: "get",
    path: "/surveys/:id/published-questions",
    operationId: "listPublishedQuestions",
    summary: "List each name and type that any published version has used",
    access: "admin",
    request: z.object({ params: idParamsSchema }),
    response: { schema: publishedQuestionListSchema, statuses: { 200: "The questions, by name" } },
    problems: ["not_found"],
    handle: async ({ user, params }, { versionService }) => ({
      status: 200,
      body: { items: await versionService.listPublishedQuestions(user, params.id) },
    }),
  }),
];
