import { surveyDefinitionSchema } from "@cairnfield/form-engine";
import { z } from "zod";
import { idSchema } from "../../http/schemas.ts";
import { versionNumberSchema } from "../surveys/schemas.ts";
import { surveyMapSchema } from "../web-maps/schemas.ts";

export const publicCodeParamsSchema = z.object({
  code: z.string().describe("Case, spaces and dashes are ignored."),
});

export const publicCodeQuerySchema = z.object({
  publicCode: z.string().optional().describe("A public survey's code, for a caller with no token."),
});

export const publicSurveySchema = z
  .object({
    id: idSchema,
    publicCode: z.string(),
    orgName: z.string(),
    title: z.string(),
    version: versionNumberSchema.describe("The latest published version."),
    definition: surveyDefinitionSchema,
    webMap: surveyMapSchema,
  })
  .meta({ id: "PublicSurvey" });

export type PublicSurvey = z.output<typeof publicSurveySchema>;
export type PublicSurveySummary = Omit<PublicSurvey, "definition" | "webMap">;
