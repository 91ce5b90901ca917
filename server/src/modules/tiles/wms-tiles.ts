import { setQueryParameters } from "../layers/query-parameters.ts";
import type { SourceClient } from "../layers/source-client.ts";
import type { Extent } from "../projections/geometry.ts";
import { decodePixels } from "./images.ts";
import type { WmsTileSource } from "./tile-source.ts";
import type { SourceRaster } from "./warp.ts";

const MAX_IMAGE_SIZE_PIXELS = 1024;
/** Gives the pixels at the tile's edge their neighbours to sample. */
const MARGIN_PIXELS = 2;

export function createGetMapUrl(source: WmsTileSource, extent: Extent, width: number, height: number): URL {
  const { xmin, ymin, xmax, ymax } = extent;
  return setQueryParameters(source.url, {
    SERVICE: "WMS",
    REQUEST: "GetMap",
    VERSION: source.version,
    LAYERS: source.layerNames.join(","),
    // Required, and empty for the default styles unless the admin's URL names others.
    ...(/[?&]styles=/i.test(source.url) ? {} : { STYLES: "" }),
    CRS: source.version === "1.3.0" ? source.crsName : null,
    SRS: source.version === "1.3.0" ? null : source.crsName,
    // The default is XML. A pasted URL may ask for errors as images, which would be cached as tiles.
    EXCEPTIONS: null,
    BBOX: (source.isNorthingFirst ? [ymin, xmin, ymax, xmax] : [xmin, ymin, xmax, ymax]).join(","),
    WIDTH: String(width),
    HEIGHT: String(height),
    FORMAT: source.format,
    TRANSPARENT: source.format === "image/jpeg" ? "FALSE" : "TRUE",
  });
}

/** Requests square pixels, since some servers change the extent instead of stretching the image. */
export async function fetchWmsRaster(
  source: WmsTileSource,
  sourceClient: SourceClient,
  { xmin, ymin, xmax, ymax }: Extent,
  tileResolution: number,
): Promise<SourceRaster> {
  const longestSide = Math.max(xmax - xmin, ymax - ymin);
  const resolution = Math.max(tileResolution, longestSide / (MAX_IMAGE_SIZE_PIXELS - 2 * MARGIN_PIXELS - 1));
  const width = Math.ceil((xmax - xmin) / resolution) + 2 * MARGIN_PIXELS;
  const height = Math.ceil((ymax - ymin) / resolution) + 2 * MARGIN_PIXELS;
  const [left, top] = [xmin - MARGIN_PIXELS * resolution, ymax + MARGIN_PIXELS * resolution];
  const extent = { xmin: left, ymin: top - height * resolution, xmax: left + width * resolution, ymax: top };

  const content = await sourceClient.fetchContent(createGetMapUrl(source, extent, width, height));
  return {
    pixels: await decodePixels(content, width, height),
    width,
    height,
    topLeft: [left, top],
    resolution,
  };
}
