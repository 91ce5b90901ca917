import { utils, write } from "@e965/xlsx";

/** Each sheet is an array of rows. A cell is a value, or a SheetJS cell object. */
export function buildWorkbook(
  sheets: Record<string, unknown[][]>,
  bookType: "xlsx" | "xls" = "xlsx",
): Buffer {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows, { UTC: true }), name);
  }
  return write(workbook, { type: "buffer", bookType, bookSST: true });
}
