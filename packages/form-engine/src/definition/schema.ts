import { z } from "zod";

// These schemas check shape only. validateDefinition checks meaning and limits, so that an
// unfinished survey can be stored as a draft.

const idSchema = z.string().min(1);

const localizedTextSchema = z
  .record(z.string(), z.string())
  .meta({ id: "LocalizedText", description: "Text keyed by language." });

const questionTypeSchema = z
  .enum([
    "text",
    "integer",
    "decimal",
    "range",
    "select_one",
    "select_multiple",
    "date",
    "time",
    "datetime",
    "geopoint",
    "photo",
    "audio",
    "signature",
    "barcode",
    "note",
    "calculate",
    "group",
    "repeat",
  ])
  .meta({ id: "QuestionType" });

const questionRangeSchema = z
  .strictObject({ start: z.number(), end: z.number(), step: z.number() })
  .meta({ id: "QuestionRange" });

const questionSchema = z
  .strictObject({
    id: idSchema,
    name: z.string(),
    type: questionTypeSchema,
    order: z.int(),
    parentGroupId: idSchema.optional(),
    parentRepeatId: idSchema.optional(),
    labels: localizedTextSchema,
    hints: localizedTextSchema.optional(),
    appearance: z.string().optional(),
    readOnly: z.boolean().optional(),
    required: z.boolean().optional(),
    requiredMsg: localizedTextSchema.optional(),
    blocking: z.boolean().optional(),
    relevant: z.string().optional(),
    constraint: z.string().optional(),
    constraintMsg: localizedTextSchema.optional(),
    defaultValue: z.string().optional(),
    calculation: z.string().optional(),
    trigger: z.string().optional(),
    choiceListId: idSchema.optional(),
    choiceFilter: z.string().optional(),
    repeatCount: z.string().optional(),
    range: questionRangeSchema.optional(),
  })
  .meta({ id: "Question" });

const choiceSchema = z
  .strictObject({
    value: z.string(),
    labels: localizedTextSchema,
    properties: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: "Choice" });

const choiceListSchema = z
  .strictObject({ id: idSchema, items: z.array(choiceSchema) })
  .meta({ id: "ChoiceList" });

const dataTableSchema = z
  .strictObject({ id: idSchema, columns: z.array(z.string()), rows: z.array(z.array(z.string())) })
  .meta({ id: "DataTable", description: "An attached CSV file, read by pulldata()." });

export const surveyDefinitionSchema = z
  .strictObject({
    title: z.string(),
    defaultLang: z.string(),
    languages: z.array(z.string()),
    questions: z.array(questionSchema),
    choiceLists: z.array(choiceListSchema),
    dataTables: z.array(dataTableSchema).optional(),
    quickCaptureFieldId: idSchema.optional(),
    responseTitle: z.string().optional(),
  })
  .meta({ id: "SurveyDefinition" });

export type LocalizedText = z.infer<typeof localizedTextSchema>;
export type QuestionType = z.infer<typeof questionTypeSchema>;
export type QuestionRange = z.infer<typeof questionRangeSchema>;
export type Question = z.infer<typeof questionSchema>;
export type Choice = z.infer<typeof choiceSchema>;
export type ChoiceList = z.infer<typeof choiceListSchema>;
export type DataTable = z.infer<typeof dataTableSchema>;
export type SurveyDefinition = z.infer<typeof surveyDefinitionSchema>;

/** Applies to a `range` question that has no `range` field. */
export const DEFAULT_RANGE: QuestionRange = { start: 1, end: 10, step: 1 };
