import type { Cell } from "../../datasets/dataset.ts";
import type { Workbook } from "./workbook.ts";
import type { SheetColumn, Worksheet } from "./worksheet.ts";

export interface SheetLimits {
  /** Includes the header row. */
  maxRowCount: number;
  maxColumnCount: number;
  /** A sheet takes no more batches once its XML has this size. */
  maxSizeBytes: number;
}

/** A range of a table's columns, and the sheet that its next row goes to. */
interface ColumnGroup {
  pickColumns: <Item>(items: Item[]) => Item[];
  sheet: Worksheet;
}

/** Writes a table to as many sheets as its rows and columns need. The first column, its key, is on each. */
export class SplitTable {
  readonly sheetNames: string[] = [];
  private readonly groups: ColumnGroup[] = [];

  constructor(
    private readonly workbook: Workbook,
    private readonly name: string,
    private readonly columns: SheetColumn[],
    private readonly limits: SheetLimits,
  ) {
    const groupWidth = limits.maxColumnCount - 1;
    for (let start = 1; start < columns.length; start += groupWidth) {
      const pickColumns = <Item>(items: Item[]): Item[] =>
        items.slice(0, 1).concat(items.slice(start, start + groupWidth));
      this.groups.push({ pickColumns, sheet: this.addSheet(pickColumns(columns)) });
    }
  }

  async appendRows(rows: Cell[][]): Promise<void> {
    const { maxRowCount, maxSizeBytes } = this.limits;
    for (const group of this.groups) {
      for (const cells of rows) {
        if (group.sheet.rowCount >= maxRowCount || group.sheet.sizeBytes >= maxSizeBytes) {
          group.sheet = this.addSheet(group.pickColumns(this.columns));
        }
        group.sheet.addRow(group.pickColumns(cells));
      }
      await group.sheet.flush();
    }
  }

  private addSheet(columns: SheetColumn[]): Worksheet {
    const sheet = this.workbook.addSheet(this.name, columns);
    this.sheetNames.push(sheet.name);
    return sheet;
  }
}
