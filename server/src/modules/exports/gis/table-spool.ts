import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Cell, DatasetColumn, DatasetRow, DatasetTable } from "../../datasets/dataset.ts";
import type { Point } from "../../projections/geometry.ts";
import type { ExportContext } from "../export-writer.ts";
import { writeTables, type TableWriter } from "../table-batches.ts";
import { ColumnStatistics } from "./column-statistics.ts";
import { projectGeopoints } from "./projection.ts";

interface SpooledRow {
  cells: Cell[];
  /** In the target projection. */
  point: Point | null;
}

/** Zero-based, and `end` is exclusive. */
export interface RowRange {
  start: number;
  end: number;
}

export interface SpooledColumn {
  column: DatasetColumn;
  cellIndex: number;
  statistics: ColumnStatistics;
}

/** A table's rows on disk, one file a batch. Field types and widths depend on every row, so writers read twice. */
export class TableSpool implements TableWriter {
  readonly columns: SpooledColumn[];
  readonly hasGeometry: boolean;
  rowCount = 0;
  unprojectableCount = 0;
  private readonly batchRanges: RowRange[] = [];

  constructor(
    readonly table: DatasetTable,
    private readonly pathPrefix: string,
    private readonly definition: string,
  ) {
    this.columns = table.columns.map((column, cellIndex) => ({
      column,
      cellIndex,
      statistics: new ColumnStatistics(),
    }));
    this.hasGeometry = !table.parent || table.columns.some(({ source }) => source.kind === "geopoint");
  }

  async appendRows(rows: DatasetRow[]): Promise<void> {
    const geopoints = rows.map(({ geometry }) => geometry);
    const points = await projectGeopoints(geopoints, this.definition);
    const spooledRows: SpooledRow[] = [];
    for (const [index, { cells, geometry }] of rows.entries()) {
      const point = points[index] ?? null;
      if (geometry && !point) this.unprojectableCount++;
      for (const { cellIndex, statistics } of this.columns) statistics.addCell(cells[cellIndex] ?? null);
      spooledRows.push({ cells, point });
    }
    const range = { start: this.rowCount, end: this.rowCount + rows.length };
    await writeFile(this.getBatchPath(range), JSON.stringify(spooledRows));
    this.batchRanges.push(range);
    this.rowCount = range.end;
  }

  async *readBatches({ start, end }: RowRange = { start: 0, end: Infinity }): AsyncGenerator<SpooledRow[]> {
    for (const range of this.batchRanges.filter((batch) => batch.end > start && batch.start < end)) {
      // eslint-disable-next-line @typescript-eslint/no-unsafe-assignment -- appendRows wrote this file.
      const rows: SpooledRow[] = JSON.parse(await readFile(this.getBatchPath(range), "utf8"));
      yield rows.slice(Math.max(start - range.start, 0), end - range.start);
    }
  }

  private getBatchPath({ start }: RowRange): string {
    return `${this.pathPrefix}-${start}.json`;
  }
}

/** Consumes the export's responses. A row that `definition` cannot show is kept with no point, and reported. */
export async function spoolTables(context: ExportContext, definition: string): Promise<TableSpool[]> {
  const spools = context.dataset.tables.map(
    (table, index) => new TableSpool(table, join(context.scratchDirectory, `table-${index}`), definition),
  );
  await writeTables(context, new Map(spools.map((spool) => [spool.table, spool])));
  const unprojectableCount = spools.reduce((total, spool) => total + spool.unprojectableCount, 0);
  if (unprojectableCount > 0) {
    context.addNotice({
      kind: "changed",
      message:
        `Projection ${context.wkid} cannot show ${unprojectableCount.toLocaleString("en")} of the locations. ` +
        "Their rows have no point, and keep their latitude and longitude.",
    });
  }
  return spools;
}
