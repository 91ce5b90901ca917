import { DELIMITERS, parseLeadingRecords } from "../../imports/csv-reader.ts";

const TAB = "\t";

interface TableLayout {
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
  const startIndex = records.findIndex(hasUnspacedDelimiter);
  if (startIndex < 0) return undefined;
  const rowCount = countDelimitedRecords(records.slice(startIndex));
  const isMajority = 2 * rowCount > records.filter((record) => !isEmpty(record)).length;
  return isMajority ? { delimiter, startIndex, rowCount } : undefined;
}

/** Typed text, such as "oak, Oak": every row has the same number of cells. */
function hasEqualRows(text: string, delimiter: string): boolean {
  const records = parseLeadingRecords(text, delimiter).filter((record) => !isEmpty(record));
  return records.length > 1 && records.every(({ length }) => length > 1 && length === records[0]?.length);
}

/** Infers the layout of a table that may have no header. Text with no consistent delimiter is one column. */
export function inferTableLayout(text: string): TableLayout {
  // Reversed, so that a semicolon wins a tie against decimal commas.
  const delimiters = DELIMITERS.toReversed();
  const [fileLayout] = delimiters
    .flatMap((delimiter) => findFileLayout(text, delimiter) ?? [])
    .toSorted((first, second) => second.rowCount - first.rowCount);
  const typedDelimiter = delimiters.find((delimiter) => hasEqualRows(text, delimiter));
  const layout = fileLayout ?? { delimiter: typedDelimiter ?? TAB, startIndex: 0 };
  // Pasted cells have a tab in every row, whereas a stray tab in a cell splits only its own.
  const hasStrayTabs =
    countDelimitedRecords(parseLeadingRecords(text, TAB)) <
    countDelimitedRecords(parseLeadingRecords(text, layout.delimiter));
  return hasStrayTabs ? layout : (findTabLayout(text) ?? layout);
}
