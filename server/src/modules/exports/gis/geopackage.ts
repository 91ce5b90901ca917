import { join } from "node:path";
import type { ExportContext } from "../export-writer.ts";
import type { DatabaseFormat } from "./database-layers.ts";
import { writeDatabase } from "./database-writer.ts";
import { GEOPACKAGE_FIELD_NAME_RULES, GEOPACKAGE_TABLE_NAME_RULES } from "./names.ts";
import { listFieldRenames, MAX_LISTED_ITEM_COUNT } from "./notices.ts";
import { writeFieldMapping } from "./side-files.ts";

const FORMAT: DatabaseFormat = {
  tableNameRules: GEOPACKAGE_TABLE_NAME_RULES,
  fieldNameRules: GEOPACKAGE_FIELD_NAME_RULES,
  // SQLite's limit is 2,000 columns, with the row id and the geometry.
  maxFieldCount: 1_990,
  getTextFormat: () => ({ type: "text" }),
  getIntegerFormat: () => ({ type: "int64" }),
  dateFormat: { type: "date" },
  sanitizeAlias: (label) => label,
};

/** GDAL builds the spatial index in memory up to this size, and then on disk. */
const MAX_SPATIAL_INDEX_MEMORY_BYTES = 50_000_000;

export async function writeGeoPackage(context: ExportContext): Promise<void> {
  const layers = await writeDatabase(context, FORMAT, {
    targetPath: join(context.outputDirectory, `${context.baseName}.gpkg`),
    driver: "GPKG",
    options: [
      ...["-lco", "FID=fid", "-lco", "GEOMETRY_NAME=geom"],
      ...["--config", "OGR_GPKG_MAX_RAM_USAGE_RTREE", String(MAX_SPATIAL_INDEX_MEMORY_BYTES)],
    ],
  });
  // A second file makes the download an archive, so there is none while the notice lists every rename.
  if (listFieldRenames(layers).length > MAX_LISTED_ITEM_COUNT) await writeFieldMapping(context, layers);
}
