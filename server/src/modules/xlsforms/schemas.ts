import { surveyDefinitionSchema } from "@cairnfield/form-engine";
import { z } from "zod";

const xlsformIssueSchema = z
  .object({
    severity: z
      .enum(["error", "warning"])
      .describe("An error changes the data that the survey collects. A warning does not."),
    sheet: z.string().describe("The sheet's name as the workbook spells it, or the name of a CSV file."),
    row: z.int().describe("From 1, as a spreadsheet shows it."),
    column: z.string().optional().describe("The header as the sheet spells it."),
    message: z.string().describe("The cause, written for the form's author."),
    effect: z.string().optional().describe("For an error, what `definition` lacks because of it."),
  })
  .meta({ id: "XlsformIssue" });

export const xlsformConversionSchema = z
  .object({
    definition: surveyDefinitionSchema.describe(
      "Everything that could be converted. It can be published unless it has no question.",
    ),
    issues: z.array(xlsformIssueSchema).describe("Errors first, then by sheet and row."),
    omittedQuestionNames: z.array(z.string()).describe("The questions that an error keeps out."),
    missingFileNames: z.array(z.string()).describe("The CSV files that the form refers to and lacks."),
  })
  .meta({ id: "XlsformConversion" });

export type XlsformIssue = z.output<typeof xlsformIssueSchema>;
export type XlsformConversion = z.output<typeof xlsformConversionSchema>;
