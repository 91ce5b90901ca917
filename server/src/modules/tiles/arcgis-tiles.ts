import sharp from "sharp";
import { setQueryParameters } from "../layers/query-parameters.ts";
import { MAX_BODY_BYTES, type SourceClient } from "../layers/source-client.ts";
import { WEB_MERCATOR_WKID } from "../projections/coordinate-system.ts";
import type { Extent } from "../projections/geometry.ts";
import { CHANNEL_COUNT, decodePixels, MAX_SOURCE_PIXEL_COUNT } from "./images.ts";
import {
  getResolution,
  getTileExtent,
  HALF_WORLD_METRES,
  TILE_SIZE_PIXELS,
  type TileAddress,
} from "./tile-grid.ts";
import type { ArcgisCacheTileSource } from "./tile-source.ts";
import type { SourceRaster } from "./warp.ts";

const MAX_MOSAIC_TILE_COUNT = 25;
/** Published schemes round the standard one's origin and resolutions. */
const ORIGIN_TOLERANCE_METRES = 0.01;
const RESOLUTION_TOLERANCE_RATIO = 1e-4;

type CacheLevel = ArcgisCacheTileSource["levels"][number];

function createResourceUrl(serviceUrl: string, resourcePath: string): URL {
  const url = new URL(serviceUrl);
  url.pathname = url.pathname.replace(/\/?$/, `/${resourcePath}`);
  url.searchParams.delete("f");
  return url;
}

export function createExportUrl(serviceUrl: string, tile: TileAddress): URL {
  const { xmin, ymin, xmax, ymax } = getTileExtent(tile);
  return setQueryParameters(createResourceUrl(serviceUrl, "export"), {
    bbox: [xmin, ymin, xmax, ymax].join(","),
    bboxSR: String(WEB_MERCATOR_WKID),
    imageSR: String(WEB_MERCATOR_WKID),
    size: `${TILE_SIZE_PIXELS},${TILE_SIZE_PIXELS}`,
    format: "png32",
    transparent: "true",
    f: "image",
  });
}

function createCachedTileUrl(source: ArcgisCacheTileSource, level: number, row: number, column: number): URL {
  // Otherwise a missing tile can be an opaque "Map data not yet available" image.
  return setQueryParameters(createResourceUrl(source.url, `tile/${level}/${row}/${column}`), {
    blankTile: "false",
  });
}

/** Returns the URL of the cache's own tile for this address, if the cache has the standard scheme there. */
export function findMatchingTileUrl(
  source: ArcgisCacheTileSource,
  { z, x, y }: TileAddress,
): URL | undefined {
  const { isWebMercator, origin, tileWidth, tileHeight, levels } = source;
  const originOffset = Math.hypot(origin[0] + HALF_WORLD_METRES, origin[1] - HALF_WORLD_METRES);
  if (!isWebMercator || tileWidth !== tileHeight || originOffset > ORIGIN_TOLERANCE_METRES) return undefined;
  const tileSizeMetres = getResolution(z) * TILE_SIZE_PIXELS;
  const match = levels.find(
    ({ resolution }) => Math.abs((resolution * tileWidth) / tileSizeMetres - 1) < RESOLUTION_TOLERANCE_RATIO,
  );
  return match && createCachedTileUrl(source, match.level, y, x);
}

function findNearestLevel(levels: CacheLevel[], tileResolution: number): CacheLevel | undefined {
  function getScaleDistance({ resolution }: CacheLevel): number {
    return Math.abs(Math.log(resolution / tileResolution));
  }
  return levels.toSorted((a, b) => getScaleDistance(a) - getScaleDistance(b))[0];
}

/** The indexes of the tiles that cover two offsets from the origin, in pixels, with one pixel to spare. */
function getIndexRange(
  startPixel: number,
  endPixel: number,
  tileSize: number,
): { first: number; count: number } {
  const first = Math.max(0, Math.floor((startPixel - 1) / tileSize));
  return { first, count: Math.max(0, Math.floor((endPixel + 1) / tileSize) - first + 1) };
}

/** Joins the cached tiles that cover `extent`. Returns null if there are none, or the cache is far too detailed. */
export async function fetchMosaic(
  source: ArcgisCacheTileSource,
  sourceClient: SourceClient,
  { xmin, ymin, xmax, ymax }: Extent,
  tileResolution: number,
): Promise<SourceRaster | null> {
  const { tileWidth, tileHeight, levels, origin } = source;
  const nearestLevel = findNearestLevel(levels, tileResolution);
  if (!nearestLevel) return null;
  const { level, resolution } = nearestLevel;
  const columns = getIndexRange((xmin - origin[0]) / resolution, (xmax - origin[0]) / resolution, tileWidth);
  const rows = getIndexRange((origin[1] - ymax) / resolution, (origin[1] - ymin) / resolution, tileHeight);
  const tileCount = columns.count * rows.count;
  const [width, height] = [columns.count * tileWidth, rows.count * tileHeight];
  // The tiles share the limits of one source image, in pixels and in bytes.
  if (tileCount > MAX_MOSAIC_TILE_COUNT || width * height > MAX_SOURCE_PIXEL_COUNT) return null;

  const raw = { width: tileWidth, height: tileHeight, channels: CHANNEL_COUNT } as const;
  const parts = await Promise.all(
    Array.from({ length: tileCount }, async (_, index) => {
      const [row, column] = [Math.floor(index / columns.count), index % columns.count];
      const url = createCachedTileUrl(source, level, rows.first + row, columns.first + column);
      const content = await sourceClient.fetchOptionalContent(url, Math.floor(MAX_BODY_BYTES / tileCount));
      if (!content) return [];
      const input = await decodePixels(content, tileWidth, tileHeight);
      return [{ input, raw, left: column * tileWidth, top: row * tileHeight }];
    }),
  );
  if (parts.flat().length === 0) return null;

  const canvas = sharp({ create: { width, height, channels: CHANNEL_COUNT, background: "transparent" } });
  return {
    pixels: await canvas.composite(parts.flat()).raw().toBuffer(),
    width,
    height,
    topLeft: [
      origin[0] + columns.first * tileWidth * resolution,
      origin[1] - rows.first * tileHeight * resolution,
    ],
    resolution,
  };
}
