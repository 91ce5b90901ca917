import { join } from "node:path";
import type { Cell, DatasetRow, DatasetTable } from "../../datasets/dataset.ts";
import type { ExportContext, ExportNotice } from "../export-writer.ts";
import { writeTables, type TableWriter } from "../table-batches.ts";
import { MAX_CELL_LENGTH } from "./limits.ts";
import { SplitTable, type SheetLimits } from "./split-table.ts";
import { Workbook } from "./workbook.ts";
import type { SheetColumn } from "./worksheet.ts";

const EXCEL_LIMITS: SheetLimits = {
  maxRowCount: 1_048_576,
  maxColumnCount: 16_384,
  // Keeps each sheet out of ZIP64, which spreadsheet programs read unreliably.
  maxSizeBytes: 3_500_000_000,
};

// The lookbehind keeps a surrogate pair together.
const TEXT_PART_PATTERN = new RegExp(`.{1,${MAX_CELL_LENGTH}}(?<![\\ud800-\\udbff])`, "gs");
const LONG_TEXT_SHEET_NAME = "long_text";
const LONG_TEXT_COLUMNS: SheetColumn[] = [
  { name: "row_id", type: "text" },
  { name: "column", type: "text" },
  { name: "part", type: "integer" },
  { name: "text", type: "text" },
];

class XlsxTable implements TableWriter {
  private readonly sheets: SplitTable;
  private readonly longTextColumnNames = new Set<string>();

  constructor(
    private readonly table: DatasetTable,
    createSheets: (name: string, columns: SheetColumn[]) => SplitTable,
    private readonly getLongTextSheets: () => SplitTable,
  ) {
    this.sheets = createSheets(table.name, table.columns);
  }

  async appendRows(rows: DatasetRow[]): Promise<void> {
    const longTextRows: Cell[][] = [];
    await this.sheets.appendRows(rows.map((row) => this.fitCells(row, longTextRows)));
    if (longTextRows.length > 0) await this.getLongTextSheets().appendRows(longTextRows);
  }

  listNotices(): ExportNotice[] {
    const { name, keyColumnName } = this.table;
    const { sheetNames } = this.sheets;
    const notices = [...this.longTextColumnNames].map((columnName): ExportNotice => ({
      kind: "shortened",
      message: `Some text in “${columnName}” is longer than a cell holds. The sheet ${this.getLongTextSheets().sheetNames.join(", ")} has all of it, in parts.`,
    }));
    if (sheetNames.length > 1) {
      const message = `“${name}” is more than one sheet holds, so it is on ${sheetNames.join(", ")}. Each has the column ${keyColumnName}.`;
      notices.push({ kind: "split", message });
    } else if (!sheetNames.includes(name)) {
      notices.push({
        kind: "renamed",
        message: `The repeat “${name}” is on the sheet ${sheetNames.join()}.`,
      });
    }
    return notices;
  }

  /** Keeps the first part of a text that no cell holds, and adds every part to `longTextRows`. */
  private fitCells({ rowId, cells }: DatasetRow, longTextRows: Cell[][]): Cell[] {
    return this.table.columns.map(({ name }, index) => {
      const cell = cells[index] ?? null;
      if (typeof cell !== "string" || cell.length <= MAX_CELL_LENGTH) return cell;
      const parts = cell.match(TEXT_PART_PATTERN) ?? [];
      longTextRows.push(...parts.map((part, partIndex) => [rowId, name, partIndex + 1, part]));
      this.longTextColumnNames.add(name);
      return parts[0] ?? null;
    });
  }
}

/** A workbook with a sheet for the responses and one for each repeat. */
export async function writeXlsx(context: ExportContext, limits = EXCEL_LIMITS): Promise<void> {
  const { dataset, baseName, outputDirectory, scratchDirectory } = context;
  const workbook = await Workbook.create(scratchDirectory);
  let longTextSheets: SplitTable | undefined;

  function createSheets(name: string, columns: SheetColumn[]): SplitTable {
    return new SplitTable(workbook, name, columns, limits);
  }

  function getLongTextSheets(): SplitTable {
    return (longTextSheets ??= createSheets(LONG_TEXT_SHEET_NAME, LONG_TEXT_COLUMNS));
  }

  const writersByTable = new Map(
    dataset.tables.map((table) => [table, new XlsxTable(table, createSheets, getLongTextSheets)]),
  );
  await writeTables(context, writersByTable);
  await workbook.save(join(outputDirectory, `${baseName}.xlsx`));

  for (const notice of [...writersByTable.values()].flatMap((writer) => writer.listNotices())) {
    context.addNotice(notice);
  }
  const questions = dataset.tables.flatMap((table) => table.questions);
  for (const { name } of questions.filter(({ columnType }) => columnType === "datetime")) {
    context.addNotice({ kind: "changed", message: `“${name}” is in UTC, because Excel has no time zones.` });
  }
}
