import sharp, { type OverlayOptions } from "sharp";
import type { ServedLayer } from "../../layers/representations.ts";
import { CHANNEL_COUNT } from "../../tiles/images.ts";
import type { TileService } from "../../tiles/service.ts";
import { TILE_SIZE_PIXELS, type TileAddress } from "../../tiles/tile-grid.ts";
import { MAP_HEIGHT_PIXELS, MAP_WIDTH_PIXELS, type MapViewport } from "./map-viewport.ts";

/** Past its highest zoom a layer's tiles are enlarged, by at most 2 to this power. */
const MAX_OVERZOOM_LEVEL_COUNT = 5;

export type TileProvider = Pick<TileService, "getTile">;

interface PositionedTile {
  address: TileAddress;
  left: number;
  top: number;
}

function listTileIndexes(startPixel: number, pixelCount: number): number[] {
  const firstIndex = Math.floor(startPixel / TILE_SIZE_PIXELS);
  const lastIndex = Math.floor((startPixel + pixelCount - 1) / TILE_SIZE_PIXELS);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

/** The world repeats from west to east, and ends at the top and bottom. */
function listTiles({ zoom, left, top }: MapViewport): PositionedTile[] {
  const tileCount = 2 ** zoom;
  const rows = listTileIndexes(top, MAP_HEIGHT_PIXELS).filter((y) => y >= 0 && y < tileCount);
  return listTileIndexes(left, MAP_WIDTH_PIXELS).flatMap((x) =>
    rows.map((y) => ({
      address: { z: zoom, x: ((x % tileCount) + tileCount) % tileCount, y },
      left: x * TILE_SIZE_PIXELS - left,
      top: y * TILE_SIZE_PIXELS - top,
    })),
  );
}

async function loadTile(
  tileProvider: TileProvider,
  layer: ServedLayer,
  { address: { z, x, y }, left, top }: PositionedTile,
): Promise<OverlayOptions[]> {
  const sourceZoom = Math.min(z, layer.maxZoom);
  const scale = 2 ** (z - sourceZoom);
  const sourceAddress = { z: sourceZoom, x: Math.floor(x / scale), y: Math.floor(y / scale) };
  const image = await tileProvider.getTile(layer, sourceAddress);
  if (!image) return [];
  const size = TILE_SIZE_PIXELS / scale;
  const input = await sharp(image.content)
    .extract({ left: (x % scale) * size, top: (y % scale) * size, width: size, height: size })
    .resize(TILE_SIZE_PIXELS, TILE_SIZE_PIXELS)
    .toColourspace("srgb")
    .ensureAlpha()
    .raw()
    .toBuffer();
  for (let index = CHANNEL_COUNT - 1; index < input.length && layer.opacity < 1; index += CHANNEL_COUNT) {
    input[index] = input.readUInt8(index) * layer.opacity;
  }
  const raw = { width: TILE_SIZE_PIXELS, height: TILE_SIZE_PIXELS, channels: CHANNEL_COUNT } as const;
  return [{ input, raw, left, top }];
}

/** Returns nothing if the layer has nothing to draw there. Rejects if its source fails. */
export async function loadLayerOverlays(
  tileProvider: TileProvider,
  layer: ServedLayer,
  viewport: MapViewport,
): Promise<OverlayOptions[]> {
  if (viewport.zoom - layer.maxZoom > MAX_OVERZOOM_LEVEL_COUNT) return [];
  const overlays = await Promise.all(listTiles(viewport).map((tile) => loadTile(tileProvider, layer, tile)));
  return overlays.flat();
}
