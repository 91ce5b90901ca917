import { z } from "zod";
import { idSchema, timestampSchema } from "../../http/schemas.ts";
import { webhookSchema } from "../webhooks/schemas.ts";

export const LATEST_RESPONSE_COUNT = 5;
/** Counting takes time for each language and text, and nothing limits the languages of a draft. */
export const MAX_CHECKED_LANGUAGE_COUNT = 50;

const latestResponseSchema = z
  .object({
    id: idSchema,
    surveyId: idSchema,
    title: z.string().nullable().describe("In the default language of the response's version."),
    authorName: z.string().nullable().describe("Null when anonymous."),
    receivedAt: timestampSchema,
  })
  .meta({ id: "LatestResponse" });

export const latestResponseListSchema = z
  .object({ items: z.array(latestResponseSchema) })
  .meta({ id: "LatestResponseList" });

const incompleteTranslationSchema = z
  .object({ surveyId: idSchema, language: z.string(), missingTextCount: z.int() })
  .meta({ id: "IncompleteTranslation" });

export const surveyAlertsSchema = z
  .object({
    failingWebhooks: z
      .array(webhookSchema)
      .describe("Not paused, with a failed last attempt or a delivery that has no retry left."),
    incompleteTranslations: z
      .array(incompleteTranslationSchema)
      .describe(
        `In the drafts of published, open surveys with at most ${MAX_CHECKED_LANGUAGE_COUNT} languages. A default language is not listed.`,
      ),
  })
  .meta({ id: "SurveyAlerts" });

export type LatestResponse = z.output<typeof latestResponseSchema>;
export type IncompleteTranslation = z.output<typeof incompleteTranslationSchema>;
export type SurveyAlerts = z.output<typeof surveyAlertsSchema>;
