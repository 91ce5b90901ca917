import { createWriteStream } from "node:fs";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { stringify } from "csv-stringify";
import type { Cell } from "../../datasets/dataset.ts";
import type { ExportContext } from "../export-writer.ts";
import type { Layer } from "./layers.ts";
import { hasAlteredText, isTextAltered } from "./shapefile-fields.ts";

export const FULL_TEXT_FILE_NAME = "full_text.csv";
const FIELD_MAPPING_FILE_NAME = "fields.csv";

async function writeCsvFile(path: string, records: Iterable<Cell[]> | AsyncIterable<Cell[]>): Promise<void> {
  await pipeline(
    records,
    stringify({ bom: true, escape_formulas: true, record_delimiter: "windows", quoted_match: /[\r\n]/ }),
    createWriteStream(path),
  );
}

/** Lists each field with the table and column that it has in the other formats. */
export async function writeFieldMapping({ outputDirectory }: ExportContext, layers: Layer[]): Promise<void> {
  const records = layers.flatMap(({ name: layerName, spool, fields }) =>
    fields.map(({ name, column }) => [layerName, name, spool.table.name, column.name, column.label]),
  );
  await writeCsvFile(join(outputDirectory, FIELD_MAPPING_FILE_NAME), [
    ["layer", "field", "table", "column", "label"],
    ...records,
  ]);
}

async function* streamFullTextRecords(layers: Layer[]): AsyncGenerator<Cell[]> {
  yield ["layer", "id", "field", "text"];
  for (const { name: layerName, spool, fields, rowRange } of layers) {
    const alteredFields = fields.filter(hasAlteredText);
    if (alteredFields.length === 0) continue;
    const keyIndex = spool.table.columns.findIndex(({ name }) => name === spool.table.keyColumnName);
    for await (const rows of spool.readBatches(rowRange)) {
      for (const { cells } of rows) {
        for (const { name, cellIndex } of alteredFields) {
          const cell = cells[cellIndex];
          if (typeof cell === "string" && isTextAltered(cell))
            yield [layerName, cells[keyIndex] ?? null, name, cell];
        }
      }
    }
  }
}

/** Lists each text that a shapefile does not hold exactly, with its row's key. */
export async function writeFullText({ outputDirectory }: ExportContext, layers: Layer[]): Promise<void> {
  await writeCsvFile(join(outputDirectory, FULL_TEXT_FILE_NAME), streamFullTextRecords(layers));
}
