import { MAX_CHOICE_COUNT } from "@cairnfield/form-engine";
import { readCsvRows } from "../../imports/csv-reader.ts";
import { createInvalidFileError } from "../../imports/errors.ts";
import type { ParsedTable } from "./schemas.ts";

/** A survey's choices, and a header. */
const MAX_ROW_COUNT = MAX_CHOICE_COUNT + 1;
const MAX_CELL_COUNT = 2_500_000;

/** Synchronous: call it in a worker process. */
export function parseTableFile(content: Uint8Array): ParsedTable {
  const rows = readCsvRows(content);
  const columnCount = rows.reduce((maxCount, { cells }) => Math.max(maxCount, cells.length), 0);
  if (rows.length > MAX_ROW_COUNT) {
    throw createInvalidFileError(`file exceeds ${MAX_CHOICE_COUNT} rows below its header`, {
      reason: "row_limit",
      maxCount: MAX_CHOICE_COUNT,
    });
  }
  if (rows.length * columnCount > MAX_CELL_COUNT) {
    throw createInvalidFileError(`file exceeds ${MAX_CELL_COUNT} cells`, {
      reason: "cell_limit",
      maxCount: MAX_CELL_COUNT,
    });
  }

  return {
    rows: rows.map(({ cells }) => Array.from({ length: columnCount }, (_, index) => cells[index] ?? "")),
    rowNumbers: rows.map(({ rowNumber }) => rowNumber),
  };
}
