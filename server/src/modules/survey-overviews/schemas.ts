import { z } from "zod";
import { timestampSchema, timeZoneSchema } from "../../http/schemas.ts";
import { surveySummarySchema } from "../surveys/schemas.ts";

export const DAILY_COUNT_DAYS = 30;

export const overviewQuerySchema = z.object({
  timeZone: timeZoneSchema
    .default("UTC")
    .describe("The IANA time zone whose days `dailyResponseCounts` follows."),
});

export const surveyOverviewSchema = surveySummarySchema
  .extend({
    questionCount: z.int().describe("The draft's questions. Groups are not counted."),
    hasQuickCapture: z.boolean(),
    hasUnpublishedChanges: z
      .boolean()
      .describe("Whether the draft differs from `version`; true until published."),
    updatedAt: timestampSchema.describe("When the draft last changed."),
    deletedAt: timestampSchema.nullable(),
    publicUrl: z.string().nullable().describe("Null unless `access` is `public`."),
    responseCount: z.int(),
    dailyResponseCounts: z
      .array(z.int())
      .describe(`Responses received on each of ${DAILY_COUNT_DAYS} days, oldest first, ending today.`),
    lastResponse: z
      .object({
        receivedAt: timestampSchema,
        authorName: z.string().nullable().describe("Null when anonymous."),
      })
      .nullable(),
    sharing: z.object({
      isOrganizationWide: z.boolean(),
      groupCount: z.int(),
      userCount: z.int(),
      memberCount: z.int().describe("The distinct users that the survey reaches, without the deactivated."),
    }),
  })
  .meta({ id: "SurveyOverview", description: "`title`, `defaultLang` and `languages` are the draft's." });

export const surveyOverviewListSchema = z
  .object({ items: z.array(surveyOverviewSchema) })
  .meta({ id: "SurveyOverviewList" });

export type SurveyOverview = z.output<typeof surveyOverviewSchema>;
