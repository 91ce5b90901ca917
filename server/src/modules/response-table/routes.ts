import { z } from "zod";
import { defineRoute } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import {
  authorListSchema,
  choiceListSchema,
  choiceSearchSchema,
  countRequestSchema,
  responseCountSchema,
  rowPageRequestSchema,
  rowPageSchema,
} from "./schemas.ts";

export const responseTableRoutes = [
  defineRoute({
    method: "post",
    path: "/surveys/:id/response-count",
    operationId: "countResponses",
    summary: "Count the responses that match a filter",
    access: "admin",
    request: z.object({ params: idParamsSchema, body: countRequestSchema }),
    response: { schema: responseCountSchema, statuses: { 200: "The count" } },
    problems: ["not_found", "survey_version_unknown"],
    handle: async ({ user, params, body, signal }, { responseTableService }) => ({
      status: 200,
      body: { count: await responseTableService.countResponses(user.orgId, params.id, body.filter, signal) },
    }),
  }),
  defineRoute({
    method: "post",
    path: "/surveys/:id/response-rows",
    operationId: "listResponseRows",
    summary: "Get a page of the responses that match a filter, as rows of a table",
    access: "admin",
    request: z.object({ params: idParamsSchema, body: rowPageRequestSchema }),
    response: { schema: rowPageSchema, statuses: { 200: "The page. Large responses make it shorter." } },
    problems: ["not_found", "survey_version_unknown"],
    handle: async ({ user, params, body, signal }, { responseTableService }) => ({
      status: 200,
      body: await responseTableService.getRowPage(user.orgId, params.id, body, signal),
    }),
  }),
  defineRoute({
    method: "get",
    path: "/surveys/:id/response-authors",
    operationId: "listResponseAuthors",
    summary: "List who has submitted a response to a survey",
    access: "admin",
    request: z.object({ params: idParamsSchema }),
    response: { schema: authorListSchema, statuses: { 200: "The authors, by name" } },
    problems: ["not_found", "survey_version_unknown"],
    handle: async ({ user, params }, { responseTableService }) => ({
      status: 200,
      body: await responseTableService.listAuthors(user.orgId, params.id),
    }),
  }),
  defineRoute({
    method: "post",
    path: "/surveys/:id/choice-search",
    operationId: "searchChoices",
    summary: "Search a question's choices, for a list that the dataset describes only in part",
    access: "admin",
    request: z.object({ params: idParamsSchema, body: choiceSearchSchema }),
    response: { schema: choiceListSchema, statuses: { 200: "The selected choices, then up to 100 matches" } },
    problems: ["not_found", "survey_version_unknown"],
    handle: async ({ user, params, body }, { responseTableService }) => ({
      status: 200,
      body: { items: await responseTableService.searchChoices(user.orgId, params.id, body) },
    }),
  }),
];
