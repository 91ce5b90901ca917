import { z } from "zod";

const TEMPLATE_ISSUE_CODES = [
  "unknown_placeholder",
  "outside_loop",
  "loop_as_value",
  "unknown_choice",
  "invalid_comparison",
  "invalid_size",
  "unmatched_brace",
  "unclosed_block",
  "unopened_block",
  "misplaced_block_end",
  "unsupported_location",
] as const;

const locationSchema = z
  .enum(["body", "table", "text_box", "header", "footer", "footnote", "chart", "alt_text"])
  .meta({ id: "TemplateLocation" });

export const templateIssueSchema = z
  .object({
    code: z.enum(TEMPLATE_ISSUE_CODES),
    placeholder: z.string().describe("As the template has it."),
    location: locationSchema,
    suggestion: z
      .string()
      .optional()
      .describe(
        "The placeholder that was probably meant. With `outside_loop` it is the loop's start, and with `unclosed_block` or `misplaced_block_end` the block's end.",
      ),
  })
  .meta({ id: "TemplateIssue" });

export type TemplateLocation = z.output<typeof locationSchema>;
export type TemplateIssue = z.output<typeof templateIssueSchema>;
