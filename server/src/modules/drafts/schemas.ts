import { surveyDefinitionSchema } from "@cairnfield/form-engine";
import { z } from "zod";
import { timestampSchema } from "../../http/schemas.ts";
import { draftContentSchema, versionNumberSchema } from "../surveys/schemas.ts";

const revisionSchema = z.int32().positive();

export const surveyDraftSchema = z
  .object({
    definition: surveyDefinitionSchema,
    revision: revisionSchema.describe("Increases with each change of `definition`."),
    updatedAt: timestampSchema,
    updatedByName: z.string().nullable(),
  })
  .meta({ id: "SurveyDraft" });

export const draftUpdateSchema = draftContentSchema
  .extend({
    baseRevision: revisionSchema
      .optional()
      .describe(
        "The revision that was edited. If it is not current, only an identical `definition` succeeds.",
      ),
  })
  .meta({ id: "DraftUpdate", description: draftContentSchema.description });

export const draftUpdateQuerySchema = z.object({
  return: z.literal("minimal").optional().describe("With `minimal`, the reply omits `definition`."),
});

export const savedDraftSchema = surveyDraftSchema
  .partial({ definition: true })
  .meta({ id: "SavedDraft", description: "`definition` is present unless the query has `return=minimal`." });

export const publishQuerySchema = z.object({
  draftRevision: z.coerce
    .number()
    .pipe(revisionSchema)
    .optional()
    .describe("Publishes only if this is the draft's current revision."),
});

export const publishedVersionSchema = z
  .object({ version: versionNumberSchema })
  .meta({ id: "PublishedVersion" });

export type SurveyDraft = z.output<typeof surveyDraftSchema>;
export type DraftState = Omit<SurveyDraft, "definition">;
export type DraftUpdate = z.output<typeof draftUpdateSchema>;
