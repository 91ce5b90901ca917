import { describeFileError, findRefusal } from "~/api/refusal-text";
import { formatCount } from "~/text/quantities";

const SAVE_AS_TEXT =
  "In your spreadsheet, choose Save As, then CSV UTF-8. Or copy the cells and paste them here.";

export function describeChoiceFileError(error: unknown): string {
  const refusal = findRefusal(error);
  switch (refusal?.reason) {
    case "not_utf8":
    case "not_csv":
      return `This is not a CSV file in UTF-8. ${SAVE_AS_TEXT}`;
    case "unclosed_quote":
      return `Row ${refusal.rowNumber} has a cell whose quotes are not closed. Close them, and write a quote inside a cell twice.`;
    case "last_row_truncated":
      return `The file looks cut off: row ${refusal.rowNumber} lacks some columns. If it is complete, add a line break at its end.`;
    case "row_limit":
      return `The file has more than ${formatCount(refusal.maxCount, "row")}. Shorten the list.`;
    case "cell_limit":
      return `The file has more than ${formatCount(refusal.maxCount, "cell")}. Remove some rows or columns.`;
    default:
      return describeFileError(error);
  }
}
