import { rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { ExportContext } from "../export-writer.ts";
import { GdalConverter } from "./converter.ts";
import { planLayers, type Field, type FieldType, type Layer, type LayerLimits } from "./layers.ts";
import { FILE_NAME_RULES } from "./names.ts";
import { reportItems, reportLayout } from "./notices.ts";
import { buildShapefileFields, hasAlteredText, MAX_TEXT_BYTES } from "./shapefile-fields.ts";
import { FULL_TEXT_FILE_NAME, writeFieldMapping, writeFullText } from "./side-files.ts";
import { writeStagingFile } from "./staging.ts";
import { spoolTables } from "./table-spool.ts";

/**
 * Esri's limits. A record also has a one-byte deletion flag, which with the header fits between
 * `maxTableBytes` and 2 GiB. The .shp file is always smaller than the .dbf.
 */
const SHAPEFILE_LIMITS: LayerLimits = {
  maxFieldCount: 255,
  maxRecordBytes: 3_999,
  maxTableBytes: 2_000_000_000,
};

const OGR_TYPES: Record<FieldType, string> = {
  text: "String",
  int32: "Integer",
  int64: "Integer64",
  real: "Real",
  date: "Date",
  datetime: "DateTime",
};

/** A GeoPackage has no widths for numbers, so GDAL's virtual format adds them. No name needs escaping. */
function formatVirtualLayer({ name, fields }: Layer, stagingFileName: string): string {
  const fieldElements = fields.map(
    (field) =>
      `<Field name="${field.name}" type="${OGR_TYPES[field.type]}" ` +
      `width="${field.width ?? 0}" precision="${field.precision ?? 0}"/>`,
  );
  return (
    `<OGRVRTDataSource><OGRVRTLayer name="${name}">` +
    `<SrcDataSource relativeToVRT="1">${stagingFileName}</SrcDataSource>` +
    `${fieldElements.join("")}</OGRVRTLayer></OGRVRTDataSource>`
  );
}

async function writeLayer(context: ExportContext, converter: GdalConverter, layer: Layer): Promise<void> {
  const stagingFileName = `${layer.name}.gpkg`;
  const stagingPath = join(context.scratchDirectory, stagingFileName);
  const virtualLayerPath = join(context.scratchDirectory, `${layer.name}.vrt`);
  await writeStagingFile(stagingPath, [layer]);
  await writeFile(virtualLayerPath, formatVirtualLayer(layer, stagingFileName));
  await converter.convertDataset({
    sourcePath: virtualLayerPath,
    targetPath: join(context.outputDirectory, `${layer.name}.${layer.spool.hasGeometry ? "shp" : "dbf"}`),
    driver: "ESRI Shapefile",
    options: ["-lco", "ENCODING=UTF-8"],
    layers: [layer],
  });
  await rm(stagingPath);
}

function reportFieldChanges(context: ExportContext, fields: Field[]): void {
  reportItems(
    context,
    "shortened",
    `A shapefile keeps ${MAX_TEXT_BYTES} bytes of text, and no space at either end. ` +
      `${FULL_TEXT_FILE_NAME} has the full text of what was shortened in`,
    fields.filter(hasAlteredText).map(({ name }) => name),
  );
  reportItems(
    context,
    "changed",
    "These fields are text, because some of their values do not fit a shapefile's numbers",
    fields.filter(({ column, type }) => column.type === "decimal" && type === "text").map(({ name }) => name),
  );
}

/** Writes a shapefile for each table with a geometry, and a dBase table for each other. */
export async function writeShapefile(context: ExportContext, limits = SHAPEFILE_LIMITS): Promise<void> {
  const converter = await GdalConverter.create(context);
  const spools = await spoolTables(context, converter.definition);
  const tables = spools.map((spool) => ({ spool, fields: buildShapefileFields(spool) }));
  const layers = planLayers(tables, FILE_NAME_RULES, limits);
  const allFields = tables.flatMap(({ fields }) => fields);
  reportLayout(context, layers);
  reportFieldChanges(context, allFields);

  for (const layer of layers) await writeLayer(context, converter, layer);
  await writeFieldMapping(context, layers);
  if (allFields.some(hasAlteredText)) await writeFullText(context, layers);
}
