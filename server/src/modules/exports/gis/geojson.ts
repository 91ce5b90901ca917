import { appendFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { DatasetRow } from "../../datasets/dataset.ts";
import { convertRowToFeature } from "../../datasets/feature.ts";
import { WGS84_WKID } from "../../projections/coordinate-system.ts";
import type { ExportContext } from "../export-writer.ts";
import { writeTables, type TableWriter } from "../table-batches.ts";
import { FILE_NAME_RULES, NameAllocator } from "./names.ts";
import { reportRenamedTables } from "./notices.ts";

class FeatureCollectionFile implements TableWriter {
  private separator = "\n";

  constructor(private readonly path: string) {}

  writeStart(): Promise<void> {
    return writeFile(this.path, '{"type":"FeatureCollection","features":[');
  }

  async appendRows(rows: DatasetRow[]): Promise<void> {
    const lines = rows.map((row) => JSON.stringify(convertRowToFeature(row)));
    await appendFile(this.path, this.separator + lines.join(",\n"));
    this.separator = ",\n";
  }

  writeEnd(): Promise<void> {
    return appendFile(this.path, "\n]}\n");
  }
}

/** Writes an RFC 7946 feature collection for each table, with one feature a line. */
export async function writeGeoJson(context: ExportContext): Promise<void> {
  const { dataset, outputDirectory, wkid } = context;
  const allocator = new NameAllocator(FILE_NAME_RULES);
  const namedTables = dataset.tables.map((table) => ({ table, name: allocator.allocateName(table.name) }));
  reportRenamedTables(context, namedTables);
  if (wkid !== WGS84_WKID) {
    context.addNotice({
      kind: "changed",
      message: `GeoJSON is always in WGS 84 longitude and latitude, so projection ${wkid} was not applied.`,
    });
  }

  const filesByTable = new Map(
    namedTables.map(({ table, name }) => [
      table,
      new FeatureCollectionFile(join(outputDirectory, `${name}.geojson`)),
    ]),
  );
  for (const file of filesByTable.values()) await file.writeStart();
  await writeTables(context, filesByTable);
  for (const file of filesByTable.values()) await file.writeEnd();
}
