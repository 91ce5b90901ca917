import { surveyDefinitionSchema } from "@cairnfield/form-engine";
import { z } from "zod";
import { idParamsSchema, timestampSchema } from "../../http/schemas.ts";
import { versionNumberSchema } from "../surveys/schemas.ts";

const isRetiredSchema = z.boolean().describe("A retired version accepts no new response.");

export const versionParamsSchema = idParamsSchema.extend({
  version: z.coerce.number().pipe(versionNumberSchema),
});

export const surveyVersionSchema = z
  .object({ version: versionNumberSchema, isRetired: isRetiredSchema, definition: surveyDefinitionSchema })
  .meta({ id: "SurveyVersion" });

export const versionSummarySchema = z
  .object({
    version: versionNumberSchema,
    isRetired: isRetiredSchema,
    publishedAt: timestampSchema,
    publishedByName: z.string().nullable(),
    responseCount: z.int().describe("The responses whose current revision answers this version."),
  })
  .meta({ id: "SurveyVersionSummary" });

export const versionListSchema = z
  .object({ items: z.array(versionSummarySchema) })
  .meta({ id: "SurveyVersionList" });

export const versionUpdateSchema = z
  .object({ isRetired: isRetiredSchema })
  .meta({ id: "SurveyVersionUpdate" });

const publishedQuestionSchema = z
  .object({
    name: z.string(),
    type: surveyDefinitionSchema.shape.questions.element.shape.type,
    version: versionNumberSchema.describe("The latest version in which `name` has this type."),
  })
  .meta({ id: "PublishedQuestion" });

export const publishedQuestionListSchema = z
  .object({ items: z.array(publishedQuestionSchema) })
  .meta({ id: "PublishedQuestionList" });

export type PublishedQuestion = z.output<typeof publishedQuestionSchema>;
export type SurveyVersion = z.output<typeof surveyVersionSchema>;
export type VersionSummary = z.output<typeof versionSummarySchema>;
export type VersionUpdate = z.output<typeof versionUpdateSchema>;
