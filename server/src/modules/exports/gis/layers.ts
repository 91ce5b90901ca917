import type { Cell, DatasetColumn } from "../../datasets/dataset.ts";
import type { Domain } from "./domains.ts";
import { NameAllocator, type NameRules } from "./names.ts";
import type { RowRange, SpooledColumn, TableSpool } from "./table-spool.ts";

export type FieldType = "text" | "int32" | "int64" | "real" | "date" | "datetime";

export interface FieldFormat {
  type: FieldType;
  /** In bytes. */
  width?: number;
  /** Decimal places. */
  precision?: number;
  convertCell?: (cell: string | number) => Cell;
}

export interface Field extends SpooledColumn, FieldFormat {
  name: string;
  /** The name that the field has in a format with no naming rules. */
  preferredName: string;
  alias?: string;
  domain?: Domain;
}

export interface TableFields {
  spool: TableSpool;
  fields: Field[];
}

/** A table of the output: all of a dataset table, or some of its fields and rows. */
export interface Layer extends TableFields {
  name: string;
  /** One-based, among the layers of one dataset table. */
  partNumber: number;
  rowRange: RowRange;
}

export interface LayerLimits {
  maxFieldCount: number;
  /** The fields' total width. */
  maxRecordBytes: number;
  /** The total width of all rows. */
  maxTableBytes: number;
}

/** Calls `createFields` in publication order, so that the names it allocates are stable, and returns column order. */
export function buildFields(spool: TableSpool, createFields: (column: SpooledColumn) => Field[]): Field[] {
  return spool.columns
    .toSorted((first, second) => first.column.publicationIndex - second.column.publicationIndex)
    .flatMap(createFields)
    .sort((first, second) => first.cellIndex - second.cellIndex);
}

function getRecordBytes(fields: Field[]): number {
  return fields.reduce((total, { width = 0 }) => total + width, 0);
}

/** Each group starts with the table's key and its parent's. */
function splitFields({ spool: { table }, fields }: TableFields, limits: LayerLimits): Field[][] {
  function isKeyColumn({ name }: DatasetColumn): boolean {
    return name === table.keyColumnName || name === table.parent?.columnName;
  }
  const keyFields = fields.filter(({ column }) => isKeyColumn(column));
  let group = [...keyFields];
  const groups = [group];
  for (const field of fields.filter(({ column }) => !isKeyColumn(column))) {
    if (group.length === limits.maxFieldCount || getRecordBytes([...group, field]) > limits.maxRecordBytes) {
      group = [...keyFields];
      groups.push(group);
    }
    group.push(field);
  }
  return groups;
}

/** Returns one empty range when `rowCount` is 0. */
function splitRows(rowCount: number, recordBytes: number, { maxTableBytes }: LayerLimits): RowRange[] {
  const maxRowCount = Math.floor(maxTableBytes / recordBytes);
  const ranges: RowRange[] = [];
  let start = 0;
  do {
    const end = Math.min(start + maxRowCount, rowCount);
    ranges.push({ start, end });
    start = end;
  } while (start < rowCount);
  return ranges;
}

/** A table's later layers are named `TABLE_fields2` for further fields and `TABLE_rows2` for further rows. */
export function planLayers(tables: TableFields[], nameRules: NameRules, limits: LayerLimits): Layer[] {
  const allocator = new NameAllocator(nameRules);
  // Allocated before any later layer's, so that a split never changes another table's name.
  const namedTables = tables.map((table) => ({
    ...table,
    tableName: allocator.allocateName(table.spool.table.name),
  }));
  return namedTables.flatMap(({ tableName, ...table }) => {
    const { spool } = table;
    const parts = splitFields(table, limits).flatMap((fields, groupIndex) =>
      splitRows(spool.rowCount, getRecordBytes(fields), limits).map((rowRange, rangeIndex) => {
        const fieldSuffix = groupIndex > 0 ? `_fields${groupIndex + 1}` : "";
        const rowSuffix = rangeIndex > 0 ? `_rows${rangeIndex + 1}` : "";
        return { fields, rowRange, suffix: fieldSuffix + rowSuffix };
      }),
    );
    return parts.map(({ fields, rowRange, suffix }, index) => {
      const name = suffix ? allocator.allocateName(tableName + suffix) : tableName;
      return { name, partNumber: index + 1, spool, fields, rowRange };
    });
  });
}
