import { getOrCreateValue, type DataTable } from "@cairnfield/form-engine/authoring";
import { removeCsvExtension, toFileKey, type AttachedFiles } from "./attached-files.ts";
import type { IssueLog } from "./issue-log.ts";
import { DATA_FILE_FORMAT } from "./sheets/headers.ts";
import {
  checkTable,
  describeMissingColumn,
  findColumnByHeader,
  type Column,
  type Table,
} from "./sheets/table.ts";

interface TableUse {
  table: Table;
  /** The spelling that `pulldata()` uses, where it differs from the header's. */
  namesByColumn: Map<Column, string>;
}

function buildDataTable(id: string, { table, namesByColumn }: TableUse, log: IssueLog): DataTable {
  checkTable(table, () => true, log);
  const columns = table.columns.filter(({ header }) => header !== "");
  return {
    id,
    columns: columns.map((column) => namesByColumn.get(column) ?? column.header),
    rows: table.rows.map(({ cells }) => columns.map(({ index }) => cells[index] ?? "")),
  };
}

/** Gathers the files that `pulldata()` reads, under the names that the expressions give them. */
export class DataTables {
  private readonly usesById = new Map<string, TableUse>();

  constructor(private readonly files: AttachedFiles) {}

  /** Returns why the lookup cannot work, if so. A computed `fileName` is undefined, and can mean any file. */
  addLookup(fileName: string | undefined, columnNames: string[]): string | undefined {
    if (fileName === undefined) {
      for (const { name } of this.files.csvFiles) this.addLookup(name, []);
      const hasFiles = this.files.csvFiles.length + this.files.dataSheets.length > 0;
      return hasFiles ? undefined : "reads a CSV file with pulldata(), but none was added to the import.";
    }
    const { table, cause } = this.files.readFile(fileName, columnNames, DATA_FILE_FORMAT);
    if (!table) return cause;
    const use = getOrCreateValue(this.usesById, removeCsvExtension(fileName), () => ({
      table,
      namesByColumn: new Map(),
    }));
    for (const columnName of columnNames) {
      const column = findColumnByHeader(table, columnName);
      if (!column) return describeMissingColumn(table, columnName);
      if (!use.namesByColumn.has(column)) use.namesByColumn.set(column, columnName);
    }
    return undefined;
  }

  /** A data sheet is kept also when nothing reads it, as it is part of the workbook. */
  buildTables(log: IssueLog): DataTable[] {
    const usedKeys = new Set([...this.usesById.keys()].map(toFileKey));
    for (const { name } of this.files.dataSheets)
      if (!usedKeys.has(toFileKey(name))) this.addLookup(name, []);
    return Array.from(this.usesById, ([id, use]) => buildDataTable(id, use, log));
  }
}
