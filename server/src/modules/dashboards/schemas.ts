import { z } from "zod";
import { timestampSchema, timeZoneSchema } from "../../http/schemas.ts";
import { languageSchema, responseFilterSchema } from "../datasets/schemas.ts";

export const MAX_SUMMARIZED_QUESTION_COUNT = 32;

export const totalsRequestSchema = z.object({
  filter: responseFilterSchema.default({}),
  timeZone: timeZoneSchema.default("UTC").describe("The IANA time zone whose days are counted."),
});

export const responseTotalsSchema = z
  .object({
    matchingCount: z.int(),
    totalCount: z.int().describe("With no filter but `isDeleted`."),
    previousCount: z
      .int()
      .nullable()
      .describe("In the period of equal length that ends at the filter's `from`. Null without `from`."),
    todayCount: z.int(),
    latestReceivedAt: timestampSchema.nullable(),
    contributorCount: z.int().describe("The distinct signed-in authors."),
    anonymousCount: z.int().describe("The responses with no author."),
    medianAccuracyM: z.number().nullable(),
    days: z
      .array(z.object({ date: z.iso.date(), count: z.int() }))
      .describe("Consecutive days, oldest first, by the filter's `dateField`."),
    implausibleDateCount: z
      .int()
      .describe("The responses that are in none of `days`, since the device's clock was wrong."),
  })
  .meta({ id: "ResponseTotals" });

export const summariesRequestSchema = z.object({
  filter: responseFilterSchema.default({}),
  questions: z
    .array(z.object({ tableName: z.string(), questionName: z.string() }))
    .max(MAX_SUMMARIZED_QUESTION_COUNT),
  language: languageSchema,
});

const summaryBaseSchema = z.object({
  answeredCount: z.int().describe("The responses or, in a repeat, the rows that have an answer."),
});

const countSummarySchema = summaryBaseSchema
  .extend({ kind: z.enum(["count"]) })
  .meta({ id: "CountSummary", description: "For a file, a location, and any question with no answer." });

const frequencySummarySchema = summaryBaseSchema
  .extend({
    kind: z.enum(["frequencies"]),
    items: z
      .array(z.object({ value: z.string(), label: z.string(), count: z.int() }))
      .describe("The most frequent first. A short choice list also has its unchosen choices."),
    otherCount: z.int().describe("How often a value that is not in `items` was given."),
    distinctCount: z.int(),
  })
  .meta({ id: "FrequencySummary", description: "For choices and texts." });

const numberSummarySchema = summaryBaseSchema
  .extend({
    kind: z.enum(["numbers"]),
    min: z.number(),
    median: z.number(),
    mean: z.number(),
    max: z.number(),
    isWhole: z.boolean().describe("Whether every answer is a whole number."),
    bins: z
      .array(z.object({ from: z.number(), before: z.number(), count: z.int() }))
      .describe("Consecutive and equally wide. `from` is inclusive and `before` exclusive."),
  })
  .meta({ id: "NumberSummary" });

const periodSummarySchema = summaryBaseSchema
  .extend({
    kind: z.enum(["periods"]),
    earliest: z.string(),
    latest: z.string(),
    unit: z.enum(["hour", "day", "week", "month", "quarter", "year"]),
    bins: z
      .array(z.object({ first: z.string(), last: z.string(), count: z.int() }))
      .describe("Consecutive, each one or more of `unit`. `first` and `last` are inclusive."),
  })
  .meta({
    id: "PeriodSummary",
    description: "For times, as `HH:mm`, and for dates and datetimes, as the `YYYY-MM-DD` that was entered.",
  });

const questionSummarySchema = z
  .discriminatedUnion("kind", [
    countSummarySchema,
    frequencySummarySchema,
    numberSummarySchema,
    periodSummarySchema,
  ])
  .meta({ id: "QuestionSummary" });

export const questionSummaryListSchema = z
  .object({ items: z.array(questionSummarySchema).describe("One for each of `questions`, in order.") })
  .meta({ id: "QuestionSummaryList" });

export type TotalsRequest = z.output<typeof totalsRequestSchema>;
export type ResponseTotals = z.output<typeof responseTotalsSchema>;
export type SummariesRequest = z.output<typeof summariesRequestSchema>;
export type QuestionSummary = z.output<typeof questionSummarySchema>;
export type FrequencySummary = z.output<typeof frequencySummarySchema>;
export type NumberSummary = z.output<typeof numberSummarySchema>;
export type PeriodSummary = z.output<typeof periodSummarySchema>;
