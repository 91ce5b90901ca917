import { surveyDefinitionSchema } from "@cairnfield/form-engine";
import { z } from "zod";
import { surveyAccess } from "../../db/schema/surveys.ts";
import { idSchema } from "../../http/schemas.ts";
import { sharingSchema } from "../sharing/schemas.ts";
import { surveyMapSchema } from "../web-maps/schemas.ts";

const accessSchema = z.enum(surveyAccess.enumValues);

export const versionNumberSchema = z.int32().positive();

export const surveySummarySchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    title: z.string(),
    version: versionNumberSchema.nullable().describe("The latest published version; null until published."),
    access: accessSchema,
    publicCode: z.string().nullable().describe("Null unless `access` is `public`."),
    allowEdit: z.boolean(),
    isClosed: z.boolean().describe("A closed survey accepts no response that was started after it closed."),
    defaultLang: z.string(),
    languages: z.array(z.string()),
    webMapId: idSchema.nullable(),
  })
  .meta({ id: "SurveySummary" });

export const surveyListSchema = z.object({ items: z.array(surveySummarySchema) }).meta({ id: "SurveyList" });

export const surveySchema = surveySummarySchema
  .extend({
    definition: surveyDefinitionSchema
      .nullable()
      .describe("The definition of `version`; null until published."),
    webMap: surveyMapSchema,
    webhookIds: z
      .array(idSchema)
      .describe("Only the server calls webhooks, so no URL or secret is included."),
  })
  .meta({ id: "Survey" });

// Strict, because a misspelled optional field would otherwise succeed and change nothing.
export const surveyUpdateSchema = z
  .strictObject({
    access: accessSchema,
    allowEdit: z.boolean(),
    isClosed: z.boolean(),
    sharing: sharingSchema,
    webMapId: idSchema.nullable(),
  })
  .partial()
  .meta({ id: "SurveyUpdate" });

/** Mutates and returns `value`: copying a definition with 200,000 choices would block the event loop. */
function deleteNullProperties(value: unknown): unknown {
  if (Array.isArray(value)) {
    value.forEach(deleteNullProperties);
  } else if (typeof value === "object" && value !== null) {
    for (const [key, child] of Object.entries(value)) {
      if (child === null) Reflect.deleteProperty(value, key);
      else deleteNullProperties(child);
    }
  }
  return value;
}

export const draftContentSchema = z
  .object({ definition: z.preprocess(deleteNullProperties, surveyDefinitionSchema) })
  .describe("A null property anywhere in `definition` counts as absent.");

const newSurveyIdSchema = idSchema
  .optional()
  .describe("Chosen by the client, so that a retry creates no second survey.");

export const surveyCreationSchema = draftContentSchema
  .extend({ id: newSurveyIdSchema })
  .meta({ id: "SurveyCreation", description: draftContentSchema.description });

export const surveyCopySchema = z
  .object({ title: surveyDefinitionSchema.shape.title, id: newSurveyIdSchema })
  .meta({ id: "SurveyCopy" });

export type SurveySummary = z.output<typeof surveySummarySchema>;
export type Survey = z.output<typeof surveySchema>;
export type SurveyCopy = z.output<typeof surveyCopySchema>;
export type SurveyUpdate = z.output<typeof surveyUpdateSchema>;
