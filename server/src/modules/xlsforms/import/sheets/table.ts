import { quoteExcerpt, type CellLocation, type IssueLog } from "../issue-log.ts";
import { isTextField, parseHeader, toLookupKey, type HeaderMeaning, type SheetFormat } from "./headers.ts";
import type { Sheet, SheetRow } from "./workbook-reader.ts";

const MAX_TITLE_ROW_COUNT = 20;

export interface Column extends HeaderMeaning {
  index: number;
  /** As the sheet spells it. Empty for a column with no header. */
  header: string;
  filledRowNumbers: number[];
}

/** A sheet or CSV file, below its header. */
export class Table {
  readonly columns: Column[];
  private readonly columnsByField = new Map<string | undefined, Column>();

  constructor(
    readonly name: string,
    readonly headerRow: SheetRow,
    readonly rows: SheetRow[],
    format: SheetFormat,
  ) {
    this.columns = listColumns(headerRow, rows, format);
    for (const column of this.columns) {
      const knownColumn = this.columnsByField.get(column.field);
      if (!knownColumn?.filledRowNumbers.length) this.columnsByField.set(column.field, column);
    }
  }

  findColumn(field: string): Column | undefined {
    return this.columnsByField.get(field);
  }

  /** Empty when the cell or its column is missing. */
  getCell(row: SheetRow, field: string): string {
    return row.cells[this.findColumn(field)?.index ?? -1] ?? "";
  }

  getLocation(row: SheetRow, field: string): CellLocation {
    return { sheet: this.name, row: row.rowNumber, column: this.findColumn(field)?.header };
  }

  /** The column's first filled cell. */
  getColumnLocation({ header, filledRowNumbers }: Column): CellLocation {
    return {
      sheet: this.name,
      row: filledRowNumbers[0] ?? this.headerRow.rowNumber,
      column: header || undefined,
    };
  }

  listFilledColumns(): Column[] {
    return this.columns.filter(({ filledRowNumbers }) => filledRowNumbers.length > 0);
  }
}

/** Prefers the same letter case. */
export function findColumnByHeader({ columns }: Table, header: string): Column | undefined {
  return (
    columns.find((column) => column.header === header) ??
    columns.find((column) => column.header.toLowerCase() === header.toLowerCase())
  );
}

export function describeMissingColumn(table: Table, header: string): string {
  const headers = table.columns.map((column) => column.header).join(", ");
  return `needs the column ${quoteExcerpt(header)} in ${quoteExcerpt(table.name)}, which has only ${quoteExcerpt(headers)}.`;
}

function listColumns(headerRow: SheetRow, rows: SheetRow[], format: SheetFormat): Column[] {
  const sparseColumns: Column[] = [];
  function createColumn(index: number, header = ""): Column {
    return { index, header, filledRowNumbers: [], ...parseHeader(header, format) };
  }
  headerRow.cells.forEach((header, index) => (sparseColumns[index] = createColumn(index, header)));
  for (const { cells, rowNumber } of rows) {
    cells.forEach((cell, index) => {
      if (cell) (sparseColumns[index] ??= createColumn(index)).filledRowNumbers.push(rowNumber);
    });
  }
  const columns = Object.values(sparseColumns);
  const claimedFields = new Set(columns.filter(({ isFallback }) => !isFallback).map(({ field }) => field));
  return columns.map((column) =>
    column.isFallback && claimedFields.has(column.field) ? { ...column, field: undefined } : column,
  );
}

/** Zero for a row that cannot be the header. */
function countHeaderFields({ cells }: SheetRow, format: SheetFormat): number {
  const fields = cells.flatMap((cell) => parseHeader(cell ?? "", format).field ?? []);
  return format.requiredFields.every((field) => fields.includes(field)) ? fields.length : 0;
}

function findHeaderIndex(rows: SheetRow[], format: SheetFormat): number {
  const fieldCounts = rows.slice(0, MAX_TITLE_ROW_COUNT + 1).map((row) => countHeaderFields(row, format));
  const firstIndex = fieldCounts.findIndex((count) => count > 0);
  if (fieldCounts[firstIndex] !== 1) return firstIndex;
  // A row with one known word, such as "Version", is a title when a header with values follows it.
  const nextIndex = fieldCounts.findIndex((count, index) => count > 0 && index > firstIndex);
  return nextIndex >= 0 && nextIndex < rows.length - 1 ? nextIndex : firstIndex;
}

/** Skips any title above the header. Undefined when the sheet has no header. */
export function findTable({ name, rows }: Sheet, format: SheetFormat): Table | undefined {
  const headerIndex = findHeaderIndex(rows, format);
  const headerRow = rows[headerIndex];
  return headerRow && new Table(name, headerRow, rows.slice(headerIndex + 1), format);
}

function checkCells(table: Table, isRead: (column: Column) => boolean, log: IssueLog): void {
  const headersByIndex = new Map(table.columns.filter(isRead).map(({ index, header }) => [index, header]));
  for (const { rowNumber, faultyTexts = [], mergedColumnIndexes = [] } of table.rows) {
    for (const [columnIndex, text] of faultyTexts) {
      const column = headersByIndex.get(columnIndex);
      if (!column) continue;
      log.addError(
        { sheet: table.name, row: rowNumber, column },
        `The cell holds ${quoteExcerpt(text)}, which has no value. Open the workbook in a spreadsheet, correct any error there, and save it.`,
        "The cell counts as empty.",
      );
    }
    for (const columnIndex of mergedColumnIndexes) {
      const column = headersByIndex.get(columnIndex);
      if (!column) continue;
      log.addWarning(
        { sheet: table.name, row: rowNumber, column },
        "The cell is merged with those below it, but counts only for its first row.",
      );
    }
  }
}

/** Reports what cannot be read in any kind of table: faulty or merged cells, and columns with no header or a repeated one. */
export function checkTable(table: Table, isRead: (column: Column) => boolean, log: IssueLog): void {
  checkCells(table, isRead, log);
  const headersByMeaning = new Map<string, string>();
  for (const column of table.listFilledColumns()) {
    const { header, field, language = "", index } = column;
    const meaning = field === undefined ? `:${header}` : `${field}:${toLookupKey(language)}`;
    // A text's reader merges its repeated columns.
    const earlierHeader = headersByMeaning.get(meaning);
    if (header === "") {
      log.addWarning(table.getColumnLocation(column), `Column ${index + 1} has no header, so it is ignored.`);
    } else if (earlierHeader !== undefined && isRead(column) && !isTextField(field)) {
      const message = `The column ${quoteExcerpt(header)} repeats the earlier column ${quoteExcerpt(earlierHeader)}. Merge them.`;
      log.addError(table.getColumnLocation(column), message, "The later column is ignored.");
    } else {
      headersByMeaning.set(meaning, header);
    }
  }
}
