import { z } from "zod";
import { idSchema, identifierSchema, timestampSchema } from "../../http/schemas.ts";
import { responseFilterSchema } from "../datasets/schemas.ts";
import { cursorSchema } from "../responses/cursor.ts";

const DEFAULT_ROW_COUNT = 50;
const MAX_ROW_COUNT = 100;
const MAX_COLUMN_COUNT = 50;
const MAX_SELECTED_VALUE_COUNT = 100;

export const countRequestSchema = z.object({ filter: responseFilterSchema });

export const responseCountSchema = z.object({ count: z.int() }).meta({ id: "ResponseCount" });

export const rowPageRequestSchema = z.object({
  filter: responseFilterSchema,
  columnNames: z.array(identifierSchema).max(MAX_COLUMN_COUNT).describe("Of the dataset's first table."),
  colorQuestionName: identifierSchema.optional().describe("The question whose answer is `colorValue`."),
  order: z.enum(["newest_first", "oldest_first"]).optional().describe("By default, `newest_first`."),
  direction: z
    .enum(["forward", "backward"])
    .optional()
    .describe("`backward` selects the page before `cursor` or, without one, the last page."),
  cursor: cursorSchema.optional(),
  limit: z.int().min(1).max(MAX_ROW_COUNT).default(DEFAULT_ROW_COUNT),
});

const responseRowSchema = z
  .object({
    id: idSchema,
    title: z.string().nullable(),
    authorName: z.string().nullable().describe("Null is anonymous."),
    receivedAt: timestampSchema,
    position: z.object({ lat: z.number(), lon: z.number() }).nullable(),
    missingFileCount: z.int(),
    isEdited: z.boolean(),
    colorValue: z.string().nullable(),
    cells: z
      .record(z.string(), z.union([z.string(), z.number()]).nullable())
      .describe("One for each of `columnNames`. A choice is its label."),
  })
  .meta({ id: "ResponseRow" });

export const rowPageSchema = z
  .object({
    rows: z.array(responseRowSchema).describe("In `order`, whatever the direction."),
    previousCursor: z.string().nullable(),
    nextCursor: z.string().nullable(),
  })
  .meta({ id: "ResponseRowPage" });

export const authorListSchema = z
  .object({
    members: z.array(z.object({ id: idSchema, displayName: z.string(), email: z.string() })),
    hasAnonymous: z.boolean(),
  })
  .meta({ id: "ResponseAuthors" });

export const choiceSearchSchema = z.object({
  questionName: identifierSchema,
  search: identifierSchema.describe("Part of a label or a value, in any case."),
  selectedValues: z
    .array(identifierSchema)
    .max(MAX_SELECTED_VALUE_COUNT)
    .describe("Their choices come first, whether or not they match."),
});

export const choiceListSchema = z.object({
  items: z.array(z.object({ value: z.string(), label: z.string() })),
});

export type RowPageRequest = z.output<typeof rowPageRequestSchema>;
export type ResponseRow = z.output<typeof responseRowSchema>;
export type RowPage = z.output<typeof rowPageSchema>;
export type AuthorList = z.output<typeof authorListSchema>;
export type ChoiceSearch = z.output<typeof choiceSearchSchema>;
