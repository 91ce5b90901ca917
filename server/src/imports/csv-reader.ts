// Reads CSV files as spreadsheets save them. Every function refuses with `invalid_file` and is synchronous:
// call it in a worker process.

import { findHeaderLayout, inferHeaderLayout, inferTableLayout, type TableLayout } from "./csv-layout.ts";
import {
  decodeCsvText,
  MAX_HEADER_ROW_NUMBER,
  parseCsvRows,
  quoteCell,
  truncateCell,
  type CsvRow,
} from "./csv-records.ts";
import { normalizeDecimalCommas } from "./decimal-commas.ts";
import { createInvalidFileError } from "./errors.ts";

interface CsvTable {
  columnNames: string[];
  headerRowNumber: number;
  /** The rows below the header that are not empty. */
  rows: CsvRow[];
}

interface HeaderRule {
  matchesRow(cells: string[]): boolean;
  /** Completes "expected a header row with …". */
  description: string;
}

function assertWithinColumns({ rowNumber, cells }: CsvRow, columnCount: number): void {
  const extraCell = cells.slice(columnCount).find((cell) => cell !== "");
  if (extraCell === undefined) return;
  throw createInvalidFileError(
    `row ${rowNumber}: ${quoteCell(extraCell)} is beyond the header's ${columnCount} columns; ` +
      "put quotes around a value that contains the delimiter",
    { reason: "extra_cell", rowNumber, text: truncateCell(extraCell) },
  );
}

function assertDistinctNames({ columnNames, headerRowNumber }: CsvTable): void {
  const earlierNames = new Set<string>();
  for (const name of columnNames.filter(Boolean)) {
    if (earlierNames.has(name)) {
      throw createInvalidFileError(`row ${headerRowNumber}: column ${quoteCell(name)} appears twice`);
    }
    earlierNames.add(name);
  }
}

function parseTable(text: string, { delimiter, startIndex }: TableLayout): CsvTable {
  const [header, ...rows] = parseCsvRows(text, delimiter, startIndex);
  if (!header) throw createInvalidFileError("file is empty");
  for (const row of rows) assertWithinColumns(row, header.cells.length);
  return { columnNames: header.cells, headerRowNumber: header.rowNumber, rows };
}

/** Reads a file whose header must match `headerRule`, skipping any title above it. */
export function readCsvTable(content: Uint8Array, headerRule: HeaderRule): CsvTable {
  const text = decodeCsvText(content);
  const layout = findHeaderLayout(text, (cells) => Number(headerRule.matchesRow(cells)));
  if (layout) return parseTable(text, layout);
  throw createInvalidFileError(
    `rows 1 to ${MAX_HEADER_ROW_NUMBER}: expected a header row with ${headerRule.description}`,
    { reason: "header_missing" },
  );
}

/**
 * Reads a file whose header can have any names, and gives its numbers decimal points. The header is the row
 * that has the most of `expectedColumnNames`, in any letter case, or else the first row below any title.
 */
export function readDataFile(content: Uint8Array, expectedColumnNames: string[]): CsvTable {
  const text = decodeCsvText(content);
  const expectedNames = new Set(expectedColumnNames.map((name) => name.toLowerCase()));
  const countExpectedNames = (cells: string[]): number =>
    new Set(cells.map((cell) => cell.toLowerCase()).filter((name) => expectedNames.has(name))).size;
  const layout = findHeaderLayout(text, countExpectedNames) ?? inferHeaderLayout(text);
  const table = parseTable(text, layout);
  assertDistinctNames(table);

  const { rows, ambiguousCells } = normalizeDecimalCommas(table.rows, layout.delimiter);
  const [ambiguousCell] = ambiguousCells;
  if (!ambiguousCell) return { ...table, rows };
  throw createInvalidFileError(
    `row ${ambiguousCell.rowNumber}: ${quoteCell(ambiguousCell.text)} is ambiguous; ` +
      "use decimal points and no thousands separators",
  );
}

/**
 * Reads a file that may have no header. Numbers get decimal points, except in a single column, which holds
 * labels, and where they are ambiguous.
 */
export function readCsvRows(content: Uint8Array): CsvRow[] {
  const text = decodeCsvText(content);
  const { delimiter, startIndex } = inferTableLayout(text);
  const rows = parseCsvRows(text, delimiter, startIndex);
  return rows.some(({ cells }) => cells.length > 1) ? normalizeDecimalCommas(rows, delimiter).rows : rows;
}
