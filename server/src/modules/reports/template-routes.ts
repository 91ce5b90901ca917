import { z } from "zod";
import { defineDownloadRoute } from "../../http/file-route.ts";
import { defineImportRoute } from "../../http/import-route.ts";
import type { ProblemCode } from "../../http/problem.ts";
import { defineRoute } from "../../http/route.ts";
import { idParamsSchema, idSchema } from "../../http/schemas.ts";
import { languageSchema } from "../datasets/schemas.ts";
import {
  newReportTemplateSchema,
  placeholderListSchema,
  reportTemplateListSchema,
  reportTemplateSchema,
  reportTemplateUpdateSchema,
  templateIdSchema,
  templateKindSchema,
} from "./schemas.ts";

const SURVEY_PROBLEMS: ProblemCode[] = ["not_found", "survey_version_unknown"];

const templateParamsSchema = idParamsSchema.extend({ templateId: idSchema });

export const templateRoutes = [
  defineRoute({
    method: "get",
    path: "/surveys/:id/report-placeholders",
    operationId: "listReportPlaceholders",
    summary: "List the placeholders that a report template can use",
    access: "admin",
    request: z.object({ params: idParamsSchema, query: z.object({ kind: templateKindSchema }) }),
    response: { schema: placeholderListSchema, statuses: { 200: "The placeholders" } },
    problems: SURVEY_PROBLEMS,
    handle: async ({ user, params, query }, { reportTemplateService }) => ({
      status: 200,
      body: { items: await reportTemplateService.listPlaceholders(user.orgId, params.id, query.kind) },
    }),
  }),

  defineRoute({
    method: "get",
    path: "/surveys/:id/report-templates",
    operationId: "listReportTemplates",
    summary: "List a survey's uploaded report templates",
    access: "admin",
    request: z.object({ params: idParamsSchema }),
    response: { schema: reportTemplateListSchema, statuses: { 200: "The templates, by name" } },
    problems: SURVEY_PROBLEMS,
    handle: async ({ user, params }, { reportTemplateService }) => ({
      status: 200,
      body: { items: await reportTemplateService.listTemplates(user.orgId, params.id) },
    }),
  }),

  defineImportRoute({
    method: "post",
    path: "/surveys/:id/report-templates",
    operationId: "createReportTemplate",
    summary: "Check and store a Word template",
    request: z.object({ params: idParamsSchema, query: newReportTemplateSchema }),
    response: { schema: reportTemplateSchema, statuses: { 201: "The new template" } },
    problems: [...SURVEY_PROBLEMS, "invalid_template"],
    handle: async ({ user, params, query, file }, { reportTemplateService }) => ({
      status: 201,
      body: await reportTemplateService.createTemplate(user.orgId, params.id, query, file),
    }),
  }),

  defineRoute({
    method: "patch",
    path: "/surveys/:id/report-templates/:templateId",
    operationId: "renameReportTemplate",
    summary: "Rename a report template",
    access: "admin",
    request: z.object({ params: templateParamsSchema, body: reportTemplateUpdateSchema }),
    response: { schema: reportTemplateSchema, statuses: { 200: "The renamed template" } },
    problems: SURVEY_PROBLEMS,
    handle: async ({ user, params, body }, { reportTemplateService }) => ({
      status: 200,
      body: await reportTemplateService.renameTemplate(user.orgId, params.id, params.templateId, body.name),
    }),
  }),

  defineRoute({
    method: "delete",
    path: "/surveys/:id/report-templates/:templateId",
    operationId: "deleteReportTemplate",
    summary: "Delete a report template",
    access: "admin",
    request: z.object({ params: templateParamsSchema }),
    response: { statuses: { 204: "The template is deleted" } },
    problems: SURVEY_PROBLEMS,
    handle: async ({ user, params }, { reportTemplateService }) => {
      await reportTemplateService.deleteTemplate(user.orgId, params.id, params.templateId);
      return { status: 204, body: undefined };
    },
  }),

  defineImportRoute({
    method: "put",
    path: "/surveys/:id/report-templates/:templateId/file",
    operationId: "replaceReportTemplateFile",
    summary: "Check a Word template and store it in place of another",
    request: z.object({ params: templateParamsSchema }),
    response: { schema: reportTemplateSchema, statuses: { 200: "The updated template" } },
    problems: [...SURVEY_PROBLEMS, "invalid_template"],
    handle: async ({ user, params, file }, { reportTemplateService }) => ({
      status: 200,
      body: await reportTemplateService.replaceTemplateFile(user.orgId, params.id, params.templateId, file),
    }),
  }),

  defineDownloadRoute({
    path: "/surveys/:id/report-templates/:templateId/file",
    operationId: "downloadReportTemplate",
    summary: "Download an uploaded template, or a starter template that is generated from the survey",
    access: "admin",
    request: z.object({
      params: idParamsSchema.extend({ templateId: templateIdSchema }),
      query: z.object({ language: languageSchema }),
    }),
    problems: SURVEY_PROBLEMS,
    handle: ({ user, params, query }, { reportTemplateService }) =>
      reportTemplateService.getTemplateDownload(user.orgId, params.id, params.templateId, query.language),
  }),
];
