import { getOrCreateValue, groupItems } from "./collections.ts";

interface Table<Row> {
  rows: readonly Row[];
  listColumns: () => readonly string[];
  getCell: (row: Row, column: string) => string;
}

export interface ColumnIndex<Row> {
  readonly rows: readonly Row[];
  hasColumn: (column: string) => boolean;
  getCell: (row: Row, column: string) => string;
  findRows: (column: string, value: string) => readonly Row[];
}

/** Finds rows by a column's value in constant time. Each column is indexed on its first lookup. */
export function createColumnIndex<Row>({ rows, listColumns, getCell }: Table<Row>): ColumnIndex<Row> {
  const indexesByColumn = new Map<string, Map<string, Row[]>>();
  let columns: Set<string> | undefined;

  return {
    rows,
    getCell,
    hasColumn: (column) => {
      columns ??= new Set(listColumns());
      return columns.has(column);
    },
    findRows: (column, value) => {
      const rowsByValue = getOrCreateValue(indexesByColumn, column, () =>
        groupItems(rows, (row) => getCell(row, column)),
      );
      return rowsByValue.get(value) ?? [];
    },
  };
}
