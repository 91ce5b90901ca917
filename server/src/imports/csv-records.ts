import Papa from "papaparse";
import { createInvalidFileError, decodeTextFile } from "./text-file.ts";

export const MAX_HEADER_ROW_NUMBER = 20;
const HEADER_SEARCH_LENGTH = 100_000;
/** A spreadsheet's limit. Empty rows count. */
const MAX_ROW_COUNT = 1_048_576;
const MAX_QUOTED_CELL_LENGTH = 100;
/** Excel reads the delimiter from this line and does not count it as a row. */
const DELIMITER_LINE_PATTERN = /^"?sep=."?\n/i;

export interface CsvRow {
  /** From 1, as a spreadsheet shows it. */
  rowNumber: number;
  /** Trimmed. A row can end before the last column. */
  cells: string[];
}

/** Quotes a cell for an error's detail, shortened so that the cause after it is not cut off. */
export function quoteCell(cell: string): string {
  return `"${cell.slice(0, MAX_QUOTED_CELL_LENGTH)}"`;
}

export function trimCells(cells: string[]): string[] {
  const cellCount = cells.findLastIndex((cell) => cell.trim() !== "") + 1;
  return cells.slice(0, cellCount).map((cell) => cell.trim());
}

/** Also unifies line endings: the parser takes one for the whole file, and joined files mix them. */
export function decodeCsvText(content: Uint8Array): string {
  return decodeTextFile(content, "CSV").replaceAll(/\r\n?/g, "\n").replace(DELIMITER_LINE_PATTERN, "");
}

/** The untrimmed records among which a header can be. */
export function parseLeadingRecords(text: string, delimiter: string): string[][] {
  const leadingText = text.slice(0, HEADER_SEARCH_LENGTH);
  return Papa.parse<string[]>(leadingText, { delimiter, preview: MAX_HEADER_ROW_NUMBER }).data;
}

/** The rows from `startIndex` on that are not empty. */
export function parseCsvRows(text: string, delimiter: string, startIndex: number): CsvRow[] {
  const { data: records, errors } = Papa.parse<string[]>(text, { delimiter, preview: MAX_ROW_COUNT + 1 });
  const [error] = errors;
  if (error) throw createInvalidFileError(`row ${(error.row ?? 0) + 1}: ${error.message}`);
  if (records.length > MAX_ROW_COUNT) throw createInvalidFileError(`file exceeds ${MAX_ROW_COUNT} rows`);

  return records
    .map((cells, index) => ({ rowNumber: index + 1, cells: trimCells(cells) }))
    .filter(({ cells }, index) => index >= startIndex && cells.length > 0);
}
