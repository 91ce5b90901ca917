import { appendFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Cell } from "../../datasets/dataset.ts";
import { formatCsvHeader, formatCsvRows, isFormulaText } from "../csv-text.ts";
import type { ExportContext } from "../export-writer.ts";
import type { Layer } from "./layers.ts";
import { hasAlteredText, isTextAltered } from "./shapefile-fields.ts";

export const FULL_TEXT_FILE_NAME = "full_text.csv";
const FIELD_MAPPING_FILE_NAME = "fields.csv";

/** Lists each field with the table and column that it has in the other formats. */
export async function writeFieldMapping({ outputDirectory }: ExportContext, layers: Layer[]): Promise<void> {
  const records = layers.flatMap(({ name: layerName, spool, fields }) =>
    fields.map(({ name, column }) => [layerName, name, spool.table.name, column.name, column.label]),
  );
  await writeFile(
    join(outputDirectory, FIELD_MAPPING_FILE_NAME),
    formatCsvHeader(["layer", "field", "table", "column", "label"]) + formatCsvRows(records),
  );
}

async function* streamFullTextRecords({ name, spool, fields, rowRange }: Layer): AsyncGenerator<Cell[][]> {
  const alteredFields = fields.filter(hasAlteredText);
  if (alteredFields.length === 0) return;
  const keyIndex = spool.table.columns.findIndex((column) => column.name === spool.table.keyColumnName);
  for await (const rows of spool.readBatches(rowRange)) {
    yield rows.flatMap(({ cells }) =>
      alteredFields.flatMap((field) => {
        const cell = cells[field.cellIndex];
        const isAltered = typeof cell === "string" && isTextAltered(cell);
        return isAltered ? [[name, cells[keyIndex] ?? null, field.name, cell]] : [];
      }),
    );
  }
}

/** Lists each text that a shapefile does not hold exactly, with its row's key. */
export async function writeFullText(context: ExportContext, layers: Layer[]): Promise<void> {
  const path = join(context.outputDirectory, FULL_TEXT_FILE_NAME);
  await writeFile(path, formatCsvHeader(["layer", "id", "field", "text"]));
  let hasFormulaText = false;
  for (const layer of layers) {
    for await (const records of streamFullTextRecords(layer)) {
      hasFormulaText ||= records.some((record) => record.some(isFormulaText));
      await appendFile(path, formatCsvRows(records));
    }
  }
  if (hasFormulaText) {
    context.addNotice({
      kind: "changed",
      message: `Text in ${FULL_TEXT_FILE_NAME} that a spreadsheet would run as a formula has an apostrophe (') before it.`,
    });
  }
}
