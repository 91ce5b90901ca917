import { appendFile } from "node:fs/promises";
import { join } from "node:path";
import { convertRowToFeature } from "../../datasets/feature.ts";
import { WGS84_WKID } from "../../projections/coordinate-system.ts";
import type { ExportContext } from "../export-writer.ts";
import { FILE_NAME_RULES, NameAllocator } from "./names.ts";
import { reportRenamedTables } from "./notices.ts";
import { streamTableRows } from "./table-rows.ts";

const COLLECTION_START = '{"type":"FeatureCollection","features":[';
const COLLECTION_END = "\n]}\n";

/** Writes an RFC 7946 feature collection for each table, with one feature a line. */
export async function writeGeoJson(context: ExportContext): Promise<void> {
  const { dataset, outputDirectory, wkid } = context;
  const allocator = new NameAllocator(FILE_NAME_RULES);
  const files = dataset.tables.map((table) => {
    const name = allocator.allocateName(table.name);
    return { table, name, path: join(outputDirectory, `${name}.geojson`), separator: "\n" };
  });
  reportRenamedTables(context, files);
  if (wkid !== WGS84_WKID) {
    context.addNotice({
      kind: "changed",
      message: `GeoJSON is always in WGS 84 longitude and latitude, so projection ${wkid} was not applied.`,
    });
  }

  for (const { path } of files) await appendFile(path, COLLECTION_START);
  for await (const rowsByTable of streamTableRows(context)) {
    for (const file of files) {
      const lines = rowsByTable.get(file.table)?.map((row) => JSON.stringify(convertRowToFeature(row)));
      if (!lines) continue;
      await appendFile(file.path, file.separator + lines.join(",\n"));
      file.separator = ",\n";
    }
  }
  for (const { path } of files) await appendFile(path, COLLECTION_END);
}
