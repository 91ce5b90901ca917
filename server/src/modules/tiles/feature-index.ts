import type { FeatureCollection } from "geojson";
import GeoJsonIndex from "geojson-vt";
import { LRUCache } from "lru-cache";
import { BYTES_PER_MEGABYTE } from "../../units.ts";
import { MAX_ZOOM } from "../layers/schemas.ts";
import { drawFeatures, TILE_EXTENT_UNITS, UNITS_PER_PIXEL } from "./feature-svg.ts";
import type { TileAddress } from "./tile-grid.ts";

/** Wider than any symbol, so that shapes are clipped out of sight and join up across tile edges. */
const BUFFER_PIXELS = 8;
const MAX_INDEXED_GEOJSON_LENGTH = 100 * BYTES_PER_MEGABYTE;
/** An index keeps every tile that it has cut, so it is dropped and built again past this count. */
const MAX_INDEX_TILE_COUNT = 100_000;

const indexCache = new LRUCache<string, GeoJsonIndex>({ maxSize: MAX_INDEXED_GEOJSON_LENGTH });

interface FeatureTileRequest {
  /** Identifies the features. */
  indexKey: string;
  tile: TileAddress;
  color: string;
  /** Needed only after a result of `index_missing`. */
  geojson?: string;
}

type FeatureTileResult = { type: "index_missing" } | { type: "empty" } | { type: "drawn"; png: Buffer };

function buildIndex(indexKey: string, geojson: string): GeoJsonIndex {
  // eslint-disable-next-line @typescript-eslint/no-unsafe-assignment -- parseFeatureFile wrote this text.
  const collection: FeatureCollection = JSON.parse(geojson);
  const index = new GeoJsonIndex(collection, {
    maxZoom: MAX_ZOOM,
    extent: TILE_EXTENT_UNITS,
    buffer: BUFFER_PIXELS * UNITS_PER_PIXEL,
  });
  indexCache.set(indexKey, index, { size: geojson.length });
  return index;
}

/** Draws a tile from the worker process's index of the layer's features. */
export async function drawFeatureTile({
  indexKey,
  tile,
  color,
  geojson,
}: FeatureTileRequest): Promise<FeatureTileResult> {
  const index =
    indexCache.get(indexKey) ?? (geojson === undefined ? undefined : buildIndex(indexKey, geojson));
  if (!index) return { type: "index_missing" };
  const features = index.getTile(tile.z, tile.x, tile.y)?.features ?? [];
  if (index.tileCoords.length > MAX_INDEX_TILE_COUNT) indexCache.delete(indexKey);
  return features.length > 0
    ? { type: "drawn", png: await drawFeatures(features, color) }
    : { type: "empty" };
}
