import Papa from "papaparse";
import { createInvalidFileError } from "./errors.ts";
import { decodeTextFile, quoteFirstLine } from "./text-file.ts";

export const MAX_HEADER_ROW_NUMBER = 20;
const HEADER_SEARCH_LENGTH = 100_000;
/** A spreadsheet's limit. Empty rows count. */
const MAX_ROW_COUNT = 1_048_576;
const MAX_QUOTED_CELL_LENGTH = 100;
/** Excel reads the delimiter from this line and does not count it as a row. */
const DELIMITER_LINE_PATTERN = /^"?sep=."?\n/i;
/** The start of JSON, XML, HTML, PDF and RTF, which would be read as a column of text. */
const OTHER_FORMAT_PATTERN = /^\s*(?:\{\s*"|\[\s*\{|<\?xml|<!doctype|<html|%PDF-|\{\\rtf)/i;

export interface CsvRow {
  /** From 1, as a spreadsheet shows it. */
  rowNumber: number;
  /** Trimmed. A row can end before the last column. */
  cells: string[];
}

/** Shortens a cell for an error, so that the cause after it is not cut off. */
export function truncateCell(cell: string): string {
  return cell.slice(0, MAX_QUOTED_CELL_LENGTH);
}

export function quoteCell(cell: string): string {
  return `"${truncateCell(cell)}"`;
}

export function trimCells(cells: string[]): string[] {
  const cellCount = cells.findLastIndex((cell) => cell.trim() !== "") + 1;
  return cells.slice(0, cellCount).map((cell) => cell.trim());
}

/** Also unifies line endings: the parser takes one for the whole file, and joined files mix them. */
export function decodeCsvText(content: Uint8Array): string {
  const text = decodeTextFile(content, "CSV");
  if (OTHER_FORMAT_PATTERN.test(text)) {
    throw createInvalidFileError(`file is not CSV: it starts with ${quoteFirstLine(text)}`, {
      reason: "not_csv",
    });
  }
  return text.replaceAll(/\r\n?/g, "\n").replace(DELIMITER_LINE_PATTERN, "");
}

/** The untrimmed records among which a header can be. */
export function parseLeadingRecords(text: string, delimiter: string): string[][] {
  const leadingText = text.slice(0, HEADER_SEARCH_LENGTH);
  return Papa.parse<string[]>(leadingText, { delimiter, preview: MAX_HEADER_ROW_NUMBER }).data;
}

/** A file that was cut off has no final line break, and only its last record is short. */
function assertNotTruncated(records: string[][], startIndex: number): void {
  const lastRecord = records.at(-1) ?? [];
  const earlierRecords = records.slice(startIndex, -1).filter((record) => record.some((cell) => cell !== ""));
  const columnCount = earlierRecords[0]?.length ?? 0;
  if (trimCells(lastRecord).length === 0 || lastRecord.length >= columnCount) return;
  if (earlierRecords.length < 2 || earlierRecords.some(({ length }) => length !== columnCount)) return;
  throw createInvalidFileError(
    `row ${records.length}: file ends after ${lastRecord.length} of ${columnCount} columns; ` +
      "if it is not truncated, add a line break at its end",
    { reason: "last_row_truncated", rowNumber: records.length },
  );
}

/** The rows from `startIndex` on that are not empty. */
export function parseCsvRows(text: string, delimiter: string, startIndex: number): CsvRow[] {
  const { data: records, errors } = Papa.parse<string[]>(text, { delimiter, preview: MAX_ROW_COUNT + 1 });
  const [error] = errors;
  if (error) {
    const rowNumber = (error.row ?? 0) + 1;
    throw createInvalidFileError(
      `row ${rowNumber}: ${error.message}; close the cell's quotes, and double any quote inside it`,
      { reason: "unclosed_quote", rowNumber },
    );
  }
  if (records.length > MAX_ROW_COUNT) {
    throw createInvalidFileError(`file exceeds ${MAX_ROW_COUNT} rows`, {
      reason: "row_limit",
      maxCount: MAX_ROW_COUNT,
    });
  }
  assertNotTruncated(records, startIndex);

  return records
    .map((cells, index) => ({ rowNumber: index + 1, cells: trimCells(cells) }))
    .filter(({ cells }, index) => index >= startIndex && cells.length > 0);
}
