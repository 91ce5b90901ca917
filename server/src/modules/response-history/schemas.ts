import { geopointSchema, surveyDefinitionSchema } from "@cairnfield/form-engine";
import { z } from "zod";
import { timestampSchema } from "../../http/schemas.ts";
import { versionNumberSchema } from "../surveys/schemas.ts";

const rowPathSchema = z
  .array(z.object({ label: z.string(), rowNumber: z.int() }))
  .describe("The repeat rows that hold the change, outermost first. A removed row has its former number.");

const changedValueSchema = z
  .union([z.string(), z.number(), z.boolean(), geopointSchema])
  .nullable()
  .describe("Choices are their labels, a file is its attachment id, and null is no answer.");

const responseChangeSchema = z
  .discriminatedUnion("kind", [
    z.object({
      kind: z.enum(["answer"]),
      rowPath: rowPathSchema,
      questionName: z.string(),
      questionType: surveyDefinitionSchema.shape.questions.element.shape.type,
      label: z.string(),
      from: changedValueSchema,
      to: changedValueSchema,
    }),
    z.object({ kind: z.enum(["row_added", "row_removed"]), rowPath: rowPathSchema }),
  ])
  .meta({ id: "ResponseChange", description: "An added or removed row is followed by each of its answers." });

const responseRevisionSchema = z
  .object({
    revisionNumber: z.int().describe("1 is the first submission, which has no changes."),
    revisedAt: timestampSchema,
    revisedByName: z.string().nullable().describe("Null when anonymous."),
    surveyVersion: versionNumberSchema,
    fileCount: z.int(),
    changes: z.array(responseChangeSchema).describe("From the previous revision, in form order."),
    omittedChangeCount: z.int(),
  })
  .meta({ id: "ResponseRevision" });

export const historyQuerySchema = z.object({
  before: z.coerce.number().pipe(z.int32().min(2)).optional().describe("An exclusive `revisionNumber`."),
});

export const responseHistorySchema = z
  .object({
    revisions: z.array(responseRevisionSchema).describe("Newest first."),
    nextBefore: z.int().nullable().describe("The `before` of the next page; null on the last."),
    deletion: z.object({ deletedAt: timestampSchema, deletedByName: z.string().nullable() }).nullable(),
  })
  .meta({ id: "ResponseHistory" });

export type ChangedValue = z.output<typeof changedValueSchema>;
export type ResponseChange = z.output<typeof responseChangeSchema>;
export type ResponseRevision = z.output<typeof responseRevisionSchema>;
export type ResponseHistory = z.output<typeof responseHistorySchema>;
