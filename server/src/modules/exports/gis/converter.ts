import { join, parse, relative } from "node:path";
import initializeGdal from "gdal3.js/node.js";
import { z } from "zod";
import type { ExportContext } from "../export-writer.ts";
import type { Layer } from "./layers.ts";
import { getProjectionDefinition } from "./projection.ts";

const MAX_QUOTED_MESSAGE_COUNT = 5;

type Gdal = Awaited<ReturnType<typeof initializeGdal>>;

const datasetInfoSchema = z.object({
  layers: z.array(
    z.object({ name: z.string(), featureCount: z.int(), fields: z.array(z.object({ name: z.string() })) }),
  ),
});

/** What GDAL has printed to its standard error. Like GDAL itself, it exists once in a process. */
const gdalMessages: string[] = [];

function recordGdalMessage(message: string): void {
  if (gdalMessages.length < MAX_QUOTED_MESSAGE_COUNT) gdalMessages.push(message);
}

export interface Conversion {
  sourcePath: string;
  /** Absolute. */
  targetPath: string;
  driver: "ESRI Shapefile" | "GPKG" | "OpenFileGDB";
  /** Further arguments of ogr2ogr. */
  options: string[];
  /** What the target must contain. */
  layers: Layer[];
}

/** Runs ogr2ogr. GDAL often loses data with only a warning, so any message fails the conversion. */
export class GdalConverter {
  private constructor(
    private readonly gdal: Gdal,
    /** The target projection, as GDAL takes it. */
    readonly definition: string,
  ) {}

  /** Must precede any other use of GDAL in the process, because only the first configuration applies. */
  static async create({ outputDirectory, wkid }: ExportContext): Promise<GdalConverter> {
    const gdal = await initializeGdal({
      // Without it, gdal3.js keeps its output in memory.
      dest: parse(outputDirectory).root,
      // Through Arrow, ogr2ogr drops the domain of a geodatabase's field, and holds 65,536 rows in memory.
      env: { OGR2OGR_USE_ARROW_API: "NO" },
      errorHandler: recordGdalMessage,
    });
    return new GdalConverter(gdal, await getProjectionDefinition(wkid));
  }

  async convertDataset({ sourcePath, targetPath, driver, options, layers }: Conversion): Promise<void> {
    const srsOptions = layers.some(({ spool }) => spool.hasGeometry) ? ["-a_srs", this.definition] : [];
    gdalMessages.length = 0;
    try {
      const source = await this.openDataset(sourcePath);
      // gdal3.js takes a path within `dest`, and adds the driver's extension.
      const { root, dir, name } = parse(targetPath);
      await this.gdal.ogr2ogr(
        source,
        ["-f", driver, ...srsOptions, ...options],
        relative(root, join(dir, name)),
      );
      await this.gdal.close(source);
      if (gdalMessages.length > 0) throw new Error("GDAL printed a warning or an error");
      await this.verifyLayers(targetPath, layers);
    } catch (cause) {
      throw new Error(`conversion of ${sourcePath} to ${driver} failed: ${gdalMessages.join("; ")}`, {
        cause,
      });
    }
  }

  private async openDataset(path: string): Promise<Parameters<Gdal["close"]>[0]> {
    const [dataset] = (await this.gdal.open(path)).datasets;
    if (!dataset) throw new Error(`GDAL opened no dataset at ${path}`);
    return dataset;
  }

  private async verifyLayers(path: string, layers: Layer[]): Promise<void> {
    const dataset = await this.openDataset(path);
    const writtenLayers = datasetInfoSchema.parse(dataset.info).layers;
    await this.gdal.close(dataset);
    for (const { name, fields, rowRange } of layers) {
      const written = writtenLayers.find((layer) => layer.name === name);
      const rowCount = rowRange.end - rowRange.start;
      if (written?.featureCount !== rowCount) {
        throw new Error(`layer ${name} has featureCount ${written?.featureCount}, expected ${rowCount}`);
      }
      const lostField = fields.find((field, index) => written.fields[index]?.name !== field.name);
      if (lostField) throw new Error(`layer ${name} lacks field ${lostField.name}`);
    }
  }
}
