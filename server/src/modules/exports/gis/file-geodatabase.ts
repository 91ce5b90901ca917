import { join } from "node:path";
import type { ExportContext } from "../export-writer.ts";
import { UTC_DATETIME_FORMAT, type DatabaseFormat } from "./database-layers.ts";
import { writeDatabase } from "./database-writer.ts";
import { GEODATABASE_FIELD_NAME_RULES, GEODATABASE_TABLE_NAME_RULES } from "./names.ts";
import { writeFieldMapping } from "./side-files.ts";

/** ArcGIS's default. A text field takes only the space of its values. */
const MIN_TEXT_WIDTH = 255;
const MAX_INT32 = 2 ** 31 - 1;

const FORMAT: DatabaseFormat = {
  tableNameRules: GEODATABASE_TABLE_NAME_RULES,
  fieldNameRules: GEODATABASE_FIELD_NAME_RULES,
  // GDAL rewrites a table's definition for each field that it adds, so 1,990 fields take minutes.
  maxFieldCount: 500,
  getTextFormat: ({ statistics }) => ({
    type: "text",
    width: Math.max(statistics.maxTextBytes, MIN_TEXT_WIDTH),
  }),
  // This GDAL writes no 64-bit integers. A double holds every integer answer exactly.
  getIntegerFormat: ({ statistics: { minNumber, maxNumber } }) => ({
    type: Math.max(-minNumber, maxNumber) > MAX_INT32 ? "real" : "int32",
  }),
  // Every date field has a time, so a date is its midnight.
  dateFormat: UTC_DATETIME_FORMAT,
  // GDAL keeps only the low 16 bits of a code point, such as an emoji's, in an alias.
  sanitizeAlias: (label) => label.replace(/[\u{10000}-\u{10FFFF}]/gu, ""),
};

export async function writeFileGeodatabase(context: ExportContext): Promise<void> {
  const layers = await writeDatabase(context, FORMAT, {
    targetPath: join(context.outputDirectory, `${context.baseName}.gdb`),
    driver: "OpenFileGDB",
    options: ["-lco", "FID=OBJECTID", "-lco", "GEOMETRY_NAME=SHAPE", "-lco", "TIME_IN_UTC=YES"],
  });
  await writeFieldMapping(context, layers);
}
