import type { Cell } from "../datasets/dataset.ts";

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = "\ufeff";
// Some spreadsheet programs also accept the full-width signs. A plain negative number is not a formula.
const FORMULA_PATTERN = /^(?!-\d+(?:\.\d+)?$)[=+\-@\t\r\n＝＋－＠]/;
// A semicolon or a tab is the separator in some locales.
const NEEDS_QUOTES_PATTERN = /[",;\t\r\n]/;

/** Whether `formatCsvRows` puts an apostrophe before the cell, so that no spreadsheet evaluates it. */
export function isFormulaText(cell: Cell): boolean {
  return typeof cell === "string" && FORMULA_PATTERN.test(cell);
}

function formatCell(cell: Cell): string {
  if (typeof cell !== "string") return cell === null ? "" : String(cell);
  const text = isFormulaText(cell) ? `'${cell}` : cell;
  return NEEDS_QUOTES_PATTERN.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** RFC 4180 records, each ending in CRLF. */
export function formatCsvRows(rows: Cell[][]): string {
  return rows.map((cells) => `${cells.map(formatCell).join(",")}\r\n`).join("");
}

/** The start of a file: the byte order mark and the header row. */
export function formatCsvHeader(columnNames: string[]): string {
  return BYTE_ORDER_MARK + formatCsvRows([columnNames]);
}
