import { CsvError, parse, type Options } from "csv-parse/sync";
import { createInvalidFileError, decodeTextFile } from "./text-file.ts";

const DELIMITERS = [",", ";", "\t", "|"];
const MAX_HEADER_ROW_NUMBER = 20;
const MAX_ROW_COUNT = 1_000_000;
const MAX_ROW_LENGTH = 100_000;

const PARSER_OPTIONS: Options = {
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: MAX_ROW_LENGTH,
};

export interface CsvRow {
  /** From 1, as a spreadsheet shows it. */
  rowNumber: number;
  /** Trimmed, and one for each column. */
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

function parseRecords(text: string, delimiter: string, maxRecordCount: number): string[][] {
  const records = parse(text, { ...PARSER_OPTIONS, delimiter, to: maxRecordCount });
  return records.map((cells) => cells.map((cell) => cell.trim()));
}

/** Finds the delimiter under which one of the first rows is the header. */
function findHeader(text: string, rule: HeaderRule): { delimiter: string; headerIndex: number } {
  let syntaxError: CsvError | undefined;
  for (const delimiter of DELIMITERS) {
    try {
      const records = parseRecords(text, delimiter, MAX_HEADER_ROW_NUMBER);
      const headerIndex = records.findIndex((cells) => rule.matchesRow(cells));
      if (headerIndex >= 0) return { delimiter, headerIndex };
    } catch (error) {
      if (!(error instanceof CsvError)) throw error;
      // A wrong delimiter can break the quoting, so this is the cause only if no other finds the header.
      syntaxError ??= error;
    }
  }
  throw (
    syntaxError ??
    createInvalidFileError(
      `rows 1 to ${MAX_HEADER_ROW_NUMBER}: expected a header row with ${rule.description}`,
    )
  );
}

function createRow(cells: string[], rowNumber: number, columnNames: string[]): CsvRow {
  const extraCell = cells.slice(columnNames.length).find((cell) => cell !== "");
  if (extraCell !== undefined) {
    throw createInvalidFileError(
      `row ${rowNumber}: "${extraCell}" is beyond the header's ${columnNames.length} columns; ` +
        "put quotes around a value that contains the delimiter",
    );
  }
  return { rowNumber, cells: columnNames.map((_name, index) => cells[index] ?? "") };
}

function parseTable(text: string, headerRule: HeaderRule): CsvTable {
  const { delimiter, headerIndex } = findHeader(text, headerRule);
  const records = parseRecords(text, delimiter, MAX_ROW_COUNT + 1);
  if (records.length > MAX_ROW_COUNT) throw createInvalidFileError(`file exceeds ${MAX_ROW_COUNT} rows`);

  const headerCells = records[headerIndex] ?? [];
  const columnNames = headerCells.slice(0, headerCells.findLastIndex((name) => name !== "") + 1);
  const rows = records.flatMap((cells, index) =>
    index > headerIndex && cells.some((cell) => cell !== "")
      ? [createRow(cells, index + 1, columnNames)]
      : [],
  );
  return { columnNames, rows };
}

/**
 * Reads a CSV file as spreadsheets save it, skipping empty rows and any title above the header. Refuses
 * with `invalid_file`. Synchronous: call it in a worker process.
 */
export function readCsvTable(content: Uint8Array, headerRule: HeaderRule): CsvTable {
  try {
    return parseTable(decodeTextFile(content), headerRule);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw createInvalidFileError(`row ${Number(error.records) + 1}: ${error.message}`);
  }
}
