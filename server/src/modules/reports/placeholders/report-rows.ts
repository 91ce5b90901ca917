import type { Cell, Dataset, DatasetRow, DatasetTable } from "../../datasets/dataset.ts";
import type { DatasetResponse } from "../../datasets/queries.ts";
import { createResponseConverter } from "../../datasets/rows.ts";

/** A dataset row in both choice formats, with the rows of its repeats. */
export interface ReportRow {
  response: DatasetResponse;
  table: DatasetTable;
  valueCells: Cell[];
  labelCells: Cell[];
  childRows: ReportRow[];
}

/** The returned function gives a response's own row. */
export function createReportRowBuilder(dataset: Dataset): (response: DatasetResponse) => ReportRow {
  const convertToValues = createResponseConverter(dataset, "values");
  const convertToLabels = createResponseConverter(dataset, "labels");
  return (response) => {
    const labelRows = convertToLabels(response);
    const buildRow = ({ table, cells }: DatasetRow, index: number): ReportRow => ({
      response,
      table,
      valueCells: cells,
      labelCells: labelRows[index]?.cells ?? cells,
      childRows: [],
    });
    const [responseRow, ...repeatRows] = convertToValues(response);
    const rootRow = buildRow(responseRow, 0);
    // A row precedes its children, so a child's parent is the latest row of the parent table.
    const latestRowsByTable = new Map<DatasetTable | undefined, ReportRow>([[rootRow.table, rootRow]]);
    for (const [index, repeatRow] of repeatRows.entries()) {
      const row = buildRow(repeatRow, index + 1);
      latestRowsByTable.get(row.table.parent?.table)?.childRows.push(row);
      latestRowsByTable.set(row.table, row);
    }
    return rootRow;
  };
}
