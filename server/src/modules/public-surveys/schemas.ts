import { surveyDefinitionSchema } from "@cairnfield/form-engine";
import { z } from "zod";
import { idSchema } from "../../http/schemas.ts";
import { versionNumberSchema } from "../surveys/schemas.ts";

export const publicCodeParamsSchema = z.object({
  code: z.string().describe("Case, spaces and dashes are ignored."),
});

export const publicSurveySchema = z
  .object({
    id: idSchema,
    publicCode: z.string(),
    orgName: z.string(),
    title: z.string(),
    version: versionNumberSchema.describe("The latest published version."),
    definition: surveyDefinitionSchema,
  })
  .meta({ id: "PublicSurvey" });

export type PublicSurvey = z.output<typeof publicSurveySchema>;
export type PublicSurveySummary = Omit<PublicSurvey, "definition">;
export type PublicSurveyLink = PublicSurveySummary & { serverUrl: string };
