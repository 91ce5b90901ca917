import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import escapeHtml from "escape-html";
import type initializeGdal from "gdal3.js/node.js";
import { runInTaskDirectory } from "../../workers/task-directory.ts";
import type { Point } from "./geometry.ts";

/**
 * gdal3.js gives GDAL a null pointer for its success flags, 4 bytes a point. Only the first 1,024 bytes of
 * WebAssembly memory are unused, so a larger batch overwrites GDAL's constants.
 */
const MAX_BATCH_POINT_COUNT = 256;

async function loadGdal(): ReturnType<typeof initializeGdal> {
  const { default: initialize } = await import("gdal3.js/node.js");
  // GDAL reports every unknown code and unprojectable point here; the callers detect both in the result.
  return initialize({ errorHandler: () => undefined });
}

/** Returns `gdalinfo -json OPTIONS` of a one-pixel raster in `definition`: gdal3.js has no `gdalsrsinfo`. */
export async function readDefinitionInfo(definition: string, options?: string[]): Promise<object> {
  const gdal = await loadGdal();
  return runInTaskDirectory("cairnfield-projection-", async (directory) => {
    const path = join(directory, "pixel.vrt");
    await writeFile(
      path,
      `<VRTDataset rasterXSize="1" rasterYSize="1"><SRS>${escapeHtml(definition)}</SRS>` +
        `<GeoTransform>0,1,0,1,0,-1</GeoTransform><VRTRasterBand dataType="Byte" band="1"/></VRTDataset>`,
    );
    const [dataset] = (await gdal.open(path)).datasets;
    if (!dataset) throw new Error(`GDAL opened no dataset at ${path}`);
    const info = options ? await gdal.gdalinfo(dataset, options) : dataset.info;
    await gdal.close(dataset);
    return info;
  });
}

/** Both definitions must be known to GDAL. A point that cannot be transformed is not finite in the result. */
export async function transformPoints(
  points: Point[],
  sourceDefinition: string,
  targetDefinition: string,
): Promise<Point[]> {
  const gdal = await loadGdal();
  const options = ["-s_srs", sourceDefinition, "-t_srs", targetDefinition];
  const results: Point[] = [];
  for (let start = 0; start < points.length; start += MAX_BATCH_POINT_COUNT) {
    const batch = await gdal.gdaltransform(points.slice(start, start + MAX_BATCH_POINT_COUNT), options);
    for (const [x = NaN, y = NaN] of batch) results.push([x, y]);
  }
  return results;
}
