import { z } from "zod";
import { defineRoute } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { datasetDescriptionSchema, languageSchema } from "./schemas.ts";

export const datasetRoutes = [
  defineRoute({
    method: "get",
    path: "/surveys/:id/dataset",
    operationId: "getDataset",
    summary: "Describe a survey as tables: the columns of all its versions, and a table for each repeat",
    access: "admin",
    request: z.object({ params: idParamsSchema, query: z.object({ language: languageSchema }) }),
    response: { schema: datasetDescriptionSchema, statuses: { 200: "The tables" } },
    problems: ["not_found", "survey_version_unknown"],
    handle: async ({ user, params, query }, { datasetService }) => ({
      status: 200,
      body: await datasetService.describeDataset(user.orgId, params.id, query.language),
    }),
  }),
];
