import { z } from "zod";
import { idSchema, nameSchema, timestampSchema, timeZoneSchema } from "../../http/schemas.ts";
import { languageSchema, responseFilterSchema } from "../datasets/schemas.ts";

export const templateKindSchema = z
  .enum(["response", "summary"])
  .meta({ id: "ReportTemplateKind", description: "A report covers one response, or summarizes many." });

export const templateIdSchema = z
  .union([idSchema, z.enum(["starter_response", "starter_summary"])])
  .describe("An uploaded template's id, or that of a starter template, which is generated from the survey.");

export const reportTemplateSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    kind: templateKindSchema,
    sizeBytes: z.int(),
    uploadedAt: timestampSchema,
  })
  .meta({ id: "ReportTemplate" });

export const reportTemplateListSchema = z
  .object({ items: z.array(reportTemplateSchema) })
  .meta({ id: "ReportTemplateList" });

export const newReportTemplateSchema = z.object({ name: nameSchema, kind: templateKindSchema });

export const reportTemplateUpdateSchema = z
  .strictObject({ name: nameSchema })
  .meta({ id: "ReportTemplateUpdate" });

export const reportOptionsSchema = z.object({
  templateId: templateIdSchema,
  language: languageSchema,
  timeZone: timeZoneSchema.default("UTC").describe("The IANA time zone of the times that are not answers."),
});

export const newReportExportSchema = z
  .strictObject({ ...reportOptionsSchema.shape, filter: responseFilterSchema.default({}) })
  .meta({ id: "NewReportExport" });

const placeholderSchema = z
  .object({
    name: z.string(),
    label: z.string(),
    type: z.enum(["text", "image", "loop"]),
    loopName: z
      .string()
      .nullable()
      .describe("The loop that the placeholder must be inside. Of several such loops, the first."),
  })
  .meta({ id: "ReportPlaceholder" });

export const placeholderListSchema = z
  .object({ items: z.array(placeholderSchema) })
  .meta({ id: "ReportPlaceholderList" });

export type TemplateKind = z.output<typeof templateKindSchema>;
export type ReportTemplate = z.output<typeof reportTemplateSchema>;
export type NewReportTemplate = z.output<typeof newReportTemplateSchema>;
export type ReportOptions = z.output<typeof reportOptionsSchema>;
export type NewReportExport = z.output<typeof newReportExportSchema>;
export type PlaceholderDescription = z.output<typeof placeholderSchema>;
