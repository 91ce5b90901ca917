import { DEFINITION_ISSUE_CODES, VALIDATION_ERROR_CODES } from "@cairnfield/form-engine";
import { z } from "zod";

// The engine declares these as types only. Passing one to ProblemError checks it against its schema.

export const definitionIssueSchema = z
  .object({
    code: z.enum(DEFINITION_ISSUE_CODES),
    message: z.string(),
    questionName: z.string().optional().describe("Absent when `field` belongs to the survey."),
    field: z.string(),
    position: z.int().optional().describe("Zero-based offset into the field's expression or text."),
  })
  .meta({ id: "DefinitionIssue" });

export const validationErrorSchema = z
  .object({
    path: z.object({ name: z.string(), rowId: z.string().optional() }),
    code: z.enum(VALIDATION_ERROR_CODES),
    messages: z
      .record(z.string(), z.string())
      .optional()
      .describe("The author's message, keyed by language."),
  })
  .meta({ id: "ValidationError" });
