import { parseLeadingRecords, trimCells } from "./csv-records.ts";
import { isCommaDecimal } from "./decimal-commas.ts";

const TAB = "\t";
/** An earlier one wins a tie, so that commas in cells do not split them. */
const DELIMITERS = [TAB, "|", ";", ","];

export interface TableLayout {
  delimiter: string;
  /** The index of the first record below any title. */
  startIndex: number;
}

function isEmpty(record: string[]): boolean {
  return record.every((cell) => cell.trim() === "");
}

/** A spreadsheet writes no space after a delimiter, whereas punctuation in a label has one. */
function hasUnspacedDelimiter(record: string[]): boolean {
  return record.slice(1).some((cell) => /^\S/.test(cell));
}

function countDelimitedRecords(records: string[][]): number {
  return records.filter((record) => record.length > 1).length;
}

/** Pasted cells. A short first row is data, unless an empty row sets it apart as a title. */
function findTabLayout(text: string): TableLayout | undefined {
  const records = parseLeadingRecords(text, TAB);
  const firstIndex = records.findIndex((record) => !isEmpty(record.slice(1)));
  if (firstIndex < 0) return undefined;
  const hasTitle = firstIndex === 2 && isEmpty(records[1] ?? []);
  return { delimiter: TAB, startIndex: hasTitle ? firstIndex : 0 };
}

/** A saved file: from its first delimited row on, most of its rows have several cells. */
function findFileLayout(text: string, delimiter: string): (TableLayout & { rowCount: number }) | undefined {
  const records = parseLeadingRecords(text, delimiter);
  const unspacedIndex = records.findIndex(hasUnspacedDelimiter);
  if (unspacedIndex < 0) return undefined;
  // The rows directly above it that are as wide were typed with spaces, as in "value, label".
  const cellCounts = records.slice(0, unspacedIndex + 1).map((record) => trimCells(record).length);
  const startIndex = cellCounts.findLastIndex((cellCount) => cellCount !== cellCounts.at(-1)) + 1;
  const rowCount = countDelimitedRecords(records.slice(startIndex));
  const isMajority = 2 * rowCount > records.filter((record) => !isEmpty(record)).length;
  return isMajority ? { delimiter, startIndex, rowCount } : undefined;
}

/** Typed text, such as "oak, Oak": every row has the same number of cells. */
function hasEqualRows(text: string, delimiter: string): boolean {
  const records = parseLeadingRecords(text, delimiter).filter((record) => !isEmpty(record));
  return records.length > 1 && records.every(({ length }) => length > 1 && length === records[0]?.length);
}

/** A spreadsheet that separates with semicolons saves one column's decimal commas without quotes. */
function isDecimalColumn(text: string): boolean {
  const lines = parseLeadingRecords(text, TAB)
    .map((record) => record.join(TAB).trim())
    .filter(Boolean);
  const commaLines = lines.filter((line) => line.includes(","));
  return commaLines.length > 0 && commaLines.length < lines.length && commaLines.every(isCommaDecimal);
}

/** Infers the layout of a table that may have no header. Text with no consistent delimiter is one column. */
export function inferTableLayout(text: string): TableLayout {
  if (isDecimalColumn(text)) return { delimiter: TAB, startIndex: 0 };
  const [fileLayout] = DELIMITERS.flatMap((delimiter) => findFileLayout(text, delimiter) ?? []).toSorted(
    (first, second) => second.rowCount - first.rowCount,
  );
  const typedDelimiter = DELIMITERS.find((delimiter) => hasEqualRows(text, delimiter));
  const layout = fileLayout ?? { delimiter: typedDelimiter ?? TAB, startIndex: 0 };
  // Pasted cells have a tab in every row, whereas a stray tab in a cell splits only its own.
  const hasStrayTabs =
    countDelimitedRecords(parseLeadingRecords(text, TAB)) <
    countDelimitedRecords(parseLeadingRecords(text, layout.delimiter));
  return hasStrayTabs ? layout : (findTabLayout(text) ?? layout);
}

/** Infers the layout of a table that has a header. A title fills at most half of the table's columns. */
export function inferHeaderLayout(text: string): TableLayout {
  const { delimiter, startIndex } = inferTableLayout(text);
  const cellCounts = parseLeadingRecords(text, delimiter)
    .slice(startIndex)
    .map((record) => record.filter((cell) => cell.trim() !== "").length);
  const columnCount = Math.max(...cellCounts);
  const titleRowCount = cellCounts.findIndex((cellCount) => 2 * cellCount > columnCount);
  return { delimiter, startIndex: startIndex + Math.max(titleRowCount, 0) };
}

/** Finds the leading row, under any delimiter, that has the highest score above 0 and then the most cells. */
export function findHeaderLayout(
  text: string,
  scoreRow: (cells: string[]) => number,
): TableLayout | undefined {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseLeadingRecords(text, delimiter).map((record, startIndex) => {
      const cells = trimCells(record);
      return { delimiter, startIndex, score: scoreRow(cells), cellCount: cells.length };
    }),
  );
  return candidates
    .filter(({ score }) => score > 0)
    .toSorted((first, second) => second.score - first.score || second.cellCount - first.cellCount)[0];
}
