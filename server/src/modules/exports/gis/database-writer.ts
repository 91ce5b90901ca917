import { join } from "node:path";
import type { ExportContext } from "../export-writer.ts";
import { GdalConverter, type Conversion } from "./converter.ts";
import { planDatabaseLayers, type DatabaseFormat } from "./database-layers.ts";
import type { Layer } from "./layers.ts";
import { writeStagingFile } from "./staging.ts";
import { spoolTables } from "./table-spool.ts";

/** Writes every table to one GeoPackage or file geodatabase, and returns its layers. */
export async function writeDatabase(
  context: ExportContext,
  format: DatabaseFormat,
  target: Pick<Conversion, "targetPath" | "driver" | "options">,
): Promise<Layer[]> {
  const converter = await GdalConverter.create(context);
  const layers = planDatabaseLayers(context, await spoolTables(context, converter.definition), format);
  const sourcePath = join(context.scratchDirectory, "staging.gpkg");
  await writeStagingFile(sourcePath, layers);
  await converter.convertDataset({ ...target, sourcePath, layers });
  return layers;
}
