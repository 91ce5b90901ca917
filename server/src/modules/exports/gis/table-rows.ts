import type { DatasetRow, DatasetTable } from "../../datasets/dataset.ts";
import { createResponseConverter } from "../../datasets/rows.ts";
import type { ExportContext } from "../export-writer.ts";

/** Yields the rows of each batch of responses. A table with no row in the batch has no entry. */
export async function* streamTableRows({
  dataset,
  choiceFormat,
  batches,
}: ExportContext): AsyncGenerator<Map<DatasetTable, DatasetRow[]>> {
  const convertResponse = createResponseConverter(dataset, choiceFormat);
  for await (const responses of batches) {
    const rowsByTable = new Map<DatasetTable, DatasetRow[]>();
    for (const row of responses.flatMap(convertResponse)) {
      const tableRows = rowsByTable.get(row.table);
      if (tableRows) tableRows.push(row);
      else rowsByTable.set(row.table, [row]);
    }
    yield rowsByTable;
  }
}
