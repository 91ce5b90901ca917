import type { DataTable } from "@cairnfield/form-engine/authoring";
import { allocateCaseInsensitiveName } from "../../exports/file-names.ts";
import { MAX_SHEET_NAME_LENGTH } from "../../exports/xlsx/limits.ts";
import { assertTrimmed, type OutputSheet } from "./output-sheet.ts";

const FORBIDDEN_SHEET_NAME_PATTERN = /[[\]:*?/\\']/;

/** Each sheet is named like its CSV file. Where Excel forbids that name, it goes in the sheet's first row. */
export function buildDataSheets(dataTables: DataTable[]): OutputSheet[] {
  const usedNames = new Set<string>();
  return dataTables.map(({ id, columns, rows }) => {
    const fileName = `${id}.csv`;
    const tableRows = [columns, ...rows].map((cells) =>
      cells.map((cell) => assertTrimmed(cell, `data table "${id}"`) || null),
    );
    const isAllowed =
      fileName.length <= MAX_SHEET_NAME_LENGTH && !FORBIDDEN_SHEET_NAME_PATTERN.test(fileName);
    const name = allocateCaseInsensitiveName(isAllowed ? fileName : "data", usedNames, MAX_SHEET_NAME_LENGTH);
    return { name, rows: name === fileName ? tableRows : [[fileName], ...tableRows] };
  });
}
