import Papa from "papaparse";
import { createInvalidFileError, decodeTextFile } from "./text-file.ts";

export const DELIMITERS = [",", ";", "\t", "|"];
const MAX_HEADER_ROW_NUMBER = 20;
const HEADER_SEARCH_LENGTH = 100_000;
/** A spreadsheet's limit. Empty rows count. */
const MAX_ROW_COUNT = 1_048_576;
const MAX_QUOTED_CELL_LENGTH = 100;

export interface CsvRow {
  /** From 1, as a spreadsheet shows it. */
  rowNumber: number;
  /** Trimmed. A row can end before the last column. */
  cells: string[];
}

interface CsvTable {
  columnNames: string[];
  rows: CsvRow[];
}

interface HeaderRule {
  matchesRow(cells: string[]): boolean;
  /** Completes "expected a header row with …". */
  description: string;
}

interface Header {
  delimiter: string;
  rowIndex: number;
  columnNames: string[];
}

/** Quotes a cell for an error's detail, shortened so that the cause after it is not cut off. */
export function quoteCell(cell: string): string {
  return `"${cell.slice(0, MAX_QUOTED_CELL_LENGTH)}"`;
}

function trimCells(cells: string[]): string[] {
  const cellCount = cells.findLastIndex((cell) => cell.trim() !== "") + 1;
  return cells.slice(0, cellCount).map((cell) => cell.trim());
}

/** Also unifies line endings: the parser takes one for the whole file, and joined files mix them. */
export function decodeCsvText(content: Uint8Array): string {
  return decodeTextFile(content).replaceAll(/\r\n?/g, "\n");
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

/** Finds the delimiter under which one of the first rows is the header. */
function findHeader(text: string, rule: HeaderRule): Header {
  for (const delimiter of DELIMITERS) {
    const records = parseLeadingRecords(text, delimiter);
    for (const [rowIndex, columnNames] of records.map(trimCells).entries()) {
      if (rule.matchesRow(columnNames)) return { delimiter, rowIndex, columnNames };
    }
  }
  throw createInvalidFileError(
    `rows 1 to ${MAX_HEADER_ROW_NUMBER}: expected a header row with ${rule.description}`,
  );
}

function assertWithinColumns({ rowNumber, cells }: CsvRow, columnCount: number): void {
  const extraCell = cells.slice(columnCount).find((cell) => cell !== "");
  if (extraCell === undefined) return;
  throw createInvalidFileError(
    `row ${rowNumber}: ${quoteCell(extraCell)} is beyond the header's ${columnCount} columns; ` +
      "put quotes around a value that contains the delimiter",
  );
}

/**
 * Reads a CSV file as spreadsheets save it, skipping empty rows and any title above the header. Refuses
 * with `invalid_file`. Synchronous: call it in a worker process.
 */
export function readCsvTable(content: Uint8Array, headerRule: HeaderRule): CsvTable {
  const text = decodeCsvText(content);
  const { delimiter, rowIndex, columnNames } = findHeader(text, headerRule);
  const rows = parseCsvRows(text, delimiter, rowIndex + 1);
  for (const row of rows) assertWithinColumns(row, columnNames.length);
  return { columnNames, rows };
}
