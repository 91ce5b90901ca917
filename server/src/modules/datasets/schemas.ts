import { surveyDefinitionSchema } from "@cairnfield/form-engine";
import { z } from "zod";
import { idListSchema, idSchema, identifierSchema, timestampSchema } from "../../http/schemas.ts";
import { versionNumberSchema } from "../surveys/schemas.ts";
import { COLUMN_TYPES } from "./dataset.ts";
import { CHOICE_FORMATS } from "./rows.ts";

const MAX_CONDITION_COUNT = 20;
const MAX_VALUE_COUNT = 1_000;
const MAX_TEXT_LENGTH = 200;
const MIN_YEAR = 1;
const MAX_YEAR = 9999;

// A bound is sent as `toISOString` writes it, which PostgreSQL parses only for these years.
const filterTimestampSchema = timestampSchema.refine((timestamp) => {
  const year = new Date(timestamp).getUTCFullYear();
  return year >= MIN_YEAR && year <= MAX_YEAR;
}, `expected a year from ${MIN_YEAR} to ${MAX_YEAR} in UTC`);
const filterTextSchema = z.string().max(MAX_TEXT_LENGTH);
const filterValueSchema = z.union([filterTextSchema, z.number()]);
const longitudeSchema = z.number().min(-180).max(180);
const latitudeSchema = z.number().min(-90).max(90);

const answerConditionSchema = z
  .discriminatedUnion("operator", [
    z.object({
      questionName: identifierSchema,
      operator: z.enum(["is_any_of", "is_none_of"]),
      values: z.array(filterValueSchema).min(1).max(MAX_VALUE_COUNT),
    }),
    z.object({
      questionName: identifierSchema,
      operator: z.enum(["at_least", "at_most"]),
      value: filterValueSchema,
    }),
    z.object({ questionName: identifierSchema, operator: z.enum(["contains"]), value: filterTextSchema }),
    z.object({ questionName: identifierSchema, operator: z.enum(["is_answered", "is_unanswered"]) }),
  ])
  .meta({
    id: "AnswerCondition",
    description:
      "In a repeat, any row can meet it. `is_none_of` and `is_unanswered` hold when their opposite does not.",
  });

export const boundingBoxSchema = z
  .object({ west: longitudeSchema, south: latitudeSchema, east: longitudeSchema, north: latitudeSchema })
  .meta({ id: "BoundingBox", description: "WGS 84. `west` exceeds `east` across the antimeridian." });

export const responseFilterSchema = z
  .strictObject({
    dateField: z
      .enum(["received", "started"])
      .optional()
      .describe("What `from` and `before` compare. By default, `received`."),
    from: filterTimestampSchema.optional().describe("Inclusive."),
    before: filterTimestampSchema.optional().describe("Exclusive."),
    userIds: z.array(idSchema.nullable()).max(MAX_VALUE_COUNT).optional().describe("Null is anonymous."),
    versions: z.array(versionNumberSchema).max(MAX_VALUE_COUNT).optional(),
    responseIds: idListSchema.optional(),
    answers: z.array(answerConditionSchema).max(MAX_CONDITION_COUNT).optional(),
    search: filterTextSchema
      .optional()
      .describe("Each word is in an answer, a chosen label or the author's name, in any case."),
    area: boundingBoxSchema.optional(),
    hasMissingFiles: z.boolean().optional(),
    isDeleted: z.boolean().optional().describe("True selects the deleted responses instead of the others."),
  })
  .meta({ id: "ResponseFilter", description: "A response meets every condition that is given." });

export const choiceFormatSchema = z.enum(CHOICE_FORMATS).meta({ id: "ChoiceFormat" });

export const languageSchema = identifierSchema
  .optional()
  .describe("By default, the survey's default language.");

const columnTypeSchema = z.enum(COLUMN_TYPES).meta({ id: "ColumnType" });

const datasetQuestionSchema = z
  .object({
    name: z.string(),
    label: z.string(),
    type: surveyDefinitionSchema.shape.questions.element.shape.type,
    columnType: columnTypeSchema,
    choices: z.array(z.object({ value: z.string(), label: z.string() })),
    choiceCount: z.int().describe("Exceeds the length of `choices` when that is only the list's start."),
    isInLatestVersion: z.boolean(),
  })
  .meta({ id: "DatasetQuestion" });

const datasetColumnSchema = z
  .object({
    name: z.string(),
    label: z.string(),
    type: columnTypeSchema,
    questionName: z.string().nullable().describe("Null for a column that describes the row."),
  })
  .meta({ id: "DatasetColumn" });

const datasetTableSchema = z
  .object({
    name: z.string(),
    label: z.string(),
    parentTableName: z.string().nullable(),
    questions: z.array(datasetQuestionSchema),
    columns: z.array(datasetColumnSchema),
  })
  .meta({ id: "DatasetTable" });

export const datasetDescriptionSchema = z
  .object({
    language: z.string(),
    languages: z.array(z.string()),
    versions: z.array(versionNumberSchema),
    hasLocations: z
      .boolean()
      .describe("Whether a version has quick capture, or a geopoint outside every repeat."),
    tables: z.array(datasetTableSchema).describe("The responses' table, then one for each repeat."),
  })
  .meta({ id: "DatasetDescription" });

export type AnswerCondition = z.output<typeof answerConditionSchema>;
export type BoundingBox = z.output<typeof boundingBoxSchema>;
export type ResponseFilter = z.output<typeof responseFilterSchema>;
export type DatasetDescription = z.output<typeof datasetDescriptionSchema>;
