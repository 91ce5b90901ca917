import { ApiError } from "~/api/client";
import { describeError } from "~/api/error-text";
import { describeFileError, findRefusal } from "~/api/refusal-text";
import type { TemplateIssue } from "~/api/reports";
import { EXPORT_ERROR_TEXTS } from "~/features/exports/export-text";

const SAVE_AS_TEXT = "In Word, choose Save As, then Word Document (.docx).";

export const LOCATION_TEXTS: Record<TemplateIssue["location"], string> = {
  body: "In the text",
  table: "In a table",
  text_box: "In a text box",
  header: "In the header",
  footer: "In the footer",
  footnote: "In a footnote",
  chart: "In a chart",
  alt_text: "In a picture’s alt text",
};

export function listTemplateIssues(error: unknown): TemplateIssue[] {
  return (error instanceof ApiError ? error.problem?.templateIssues : undefined) ?? [];
}

function describeWrongFileType(extension: string): string {
  if (extension === "pdf") return "This is a PDF. Upload the Word document (.docx) that it was made from.";
  if (extension === "doc") return `This is an old Word file (.doc). ${SAVE_AS_TEXT}`;
  return `This is not a .docx file. ${SAVE_AS_TEXT}`;
}

export function describeTemplateFileError(error: unknown): string {
  const refusal = findRefusal(error);
  switch (refusal?.reason) {
    case "not_docx":
      return describeWrongFileType(refusal.extension);
    case "file_encrypted":
      return "The file is protected by a password. Remove the password in Word, and save it again.";
    case "file_damaged":
      return `The file is damaged or incomplete. ${SAVE_AS_TEXT}`;
    case "no_placeholders":
      return "The file has no placeholders. Write each one in braces, such as {@survey}.";
    case "unpacked_size_limit":
      return `Unpacked, the file exceeds the limit of ${refusal.maxMegabytes} MB. Shorten it or compress its pictures.`;
    case "template_not_fillable":
      return "A placeholder is where it cannot be filled, such as partly inside a link or a field. Type it again as plain text.";
    case "count_limit":
      return `A survey can have ${refusal.maxCount} templates. Delete one first.`;
    default:
      return describeFileError(error);
  }
}

export function describeReportError(error: unknown): string {
  const placeholders = listTemplateIssues(error).map(({ placeholder }) => placeholder);
  return describeError(error, {
    ...EXPORT_ERROR_TEXTS,
    invalid_template: `The template no longer fits the survey. Correct ${placeholders.join(", ")} and replace its file.`,
    report_too_large: "That is too large. Choose fewer responses, or a template with fewer loops.",
  });
}

export function describeIssue({ code, suggestion = "" }: TemplateIssue): string {
  switch (code) {
    case "unknown_placeholder":
      return `This survey has no such placeholder.${suggestion && ` Did you mean ${suggestion}?`}`;
    case "outside_loop":
      return `It works only inside the loop that starts with ${suggestion}.`;
    case "loop_as_value":
      return `This is a loop. Start it with ${suggestion} and end it with ${suggestion.replace("#", "/")}.`;
    case "unknown_choice":
      return `No choice of the question has that value.${suggestion && ` Did you mean ${suggestion}?`}`;
    case "invalid_comparison":
      return `Use = or != with text, and < or > with a number. To test for an answer, write ${suggestion}.`;
    case "invalid_size":
      return `Only a picture has a size, from 0.5cm to 40cm. Write ${suggestion}.`;
    case "unmatched_brace":
      return `A placeholder has one brace on each side, such as ${suggestion}. To print a brace, write {@left_brace} or {@right_brace}.`;
    case "unclosed_block":
      return `It never ends. Add ${suggestion} after what it covers.`;
    case "unopened_block":
      return `It ends something that was never started.${suggestion && ` Did you mean ${suggestion}?`}`;
    case "misplaced_block_end":
      return `Its end, ${suggestion}, is out of place. Put both outside the table, both in one cell, or in the first and last cells of a row.`;
    case "unsupported_location":
      return "Placeholders are not filled there. Move it to the text, a table, the header or the footer.";
  }
}
