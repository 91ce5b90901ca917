import { appendFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { DatasetRow, DatasetTable } from "../datasets/dataset.ts";
import { formatCsvHeader, formatCsvRows, isFormulaText } from "./csv-text.ts";
import type { ExportContext, ExportNotice } from "./export-writer.ts";
import { allocateCaseInsensitiveName } from "./file-names.ts";
import { truncateUtf8 } from "./gis/text.ts";
import { writeTables, type TableWriter } from "./table-batches.ts";

// A file name holds 255 bytes. The remainder is for the extension and a number that makes the name unique.
const MAX_FILE_NAME_BYTES = 200;

class CsvFile implements TableWriter {
  private readonly formulaColumnIndexes = new Set<number>();

  constructor(
    private readonly table: DatasetTable,
    private readonly path: string,
  ) {}

  writeHeader(): Promise<void> {
    return writeFile(this.path, formatCsvHeader(this.table.columns.map(({ name }) => name)));
  }

  appendRows(rows: DatasetRow[]): Promise<void> {
    for (const { cells } of rows) {
      cells.forEach((cell, index) => {
        if (isFormulaText(cell)) this.formulaColumnIndexes.add(index);
      });
    }
    return appendFile(this.path, formatCsvRows(rows.map(({ cells }) => cells)));
  }

  listNotices(): ExportNotice[] {
    return this.table.columns
      .filter((_, index) => this.formulaColumnIndexes.has(index))
      .map(({ name }) => ({
        kind: "changed",
        message: `Text in “${name}” that a spreadsheet would run as a formula has an apostrophe (') before it.`,
      }));
  }
}

/** `BASE_NAME.csv`, and `BASE_NAME_REPEAT.csv` for each repeat. */
export async function writeCsv(context: ExportContext): Promise<void> {
  const { dataset, baseName, outputDirectory } = context;
  const usedNames = new Set<string>();
  const filesByTable = new Map<DatasetTable, CsvFile>();
  for (const table of dataset.tables) {
    const preferredName = table.parent ? `${baseName}_${table.name}` : baseName;
    const shortName = truncateUtf8(preferredName, MAX_FILE_NAME_BYTES);
    const name = allocateCaseInsensitiveName(shortName, usedNames, Infinity);
    if (name !== preferredName) {
      context.addNotice({ kind: "renamed", message: `The repeat “${table.name}” is in ${name}.csv.` });
    }
    const file = new CsvFile(table, join(outputDirectory, `${name}.csv`));
    await file.writeHeader();
    filesByTable.set(table, file);
  }
  await writeTables(context, filesByTable);
  for (const notice of [...filesByTable.values()].flatMap((file) => file.listNotices())) {
    context.addNotice(notice);
  }
}
