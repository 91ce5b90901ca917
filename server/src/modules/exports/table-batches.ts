import type { DatasetRow, DatasetTable } from "../datasets/dataset.ts";
import { createResponseConverter } from "../datasets/rows.ts";
import type { ExportContext } from "./export-writer.ts";

export interface TableWriter {
  appendRows(rows: DatasetRow[]): Promise<void>;
}

/** Converts each batch of responses, and gives each table's rows to its writer. */
export async function writeTables(
  { dataset, choiceFormat, batches }: ExportContext,
  writersByTable: Map<DatasetTable, TableWriter>,
): Promise<void> {
  const convertResponse = createResponseConverter(dataset, choiceFormat);
  for await (const batch of batches) {
    const rowsByTable = new Map(dataset.tables.map((table): [DatasetTable, DatasetRow[]] => [table, []]));
    for (const response of batch) {
      for (const row of convertResponse(response)) rowsByTable.get(row.table)?.push(row);
    }
    for (const [table, rows] of rowsByTable) {
      if (rows.length > 0) await writersByTable.get(table)?.appendRows(rows);
    }
  }
}
