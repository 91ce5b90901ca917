import { buffer, getWidth, intersects, type Extent } from "ol/extent";
import type BaseLayer from "ol/layer/Base";
import TileLayer from "ol/layer/Tile";
import { transformExtent } from "ol/proj";
import type { TileCoord } from "ol/tilecoord";
import { createXYZ } from "ol/tilegrid";
import { ApiError, type Schemas } from "~/api/client";
import { createCanvasTileSource, TILE_SIZE_PIXELS } from "./canvas-tile-source";
import { CountryOutlineLayer } from "./country-outline-layer";

export type MapLayer = Schemas["MapLayer"];

/** A point's symbol reaches beyond the layer's bounds by up to this fraction of a tile. */
const SYMBOL_MARGIN_RATIO = 0.125;
const TILE_GRID = createXYZ();

export type TileResult = { status: "drawn" | "empty" } | { status: "failed"; error: unknown };

interface TileLayerOptions {
  publicCode?: string;
  onTileResult?: (result: TileResult) => void;
}

/** OpenLayers assigns an attribution to `innerHTML`. */
function escapeHtml(text: string): string {
  const element = document.createElement("span");
  element.textContent = text;
  return element.innerHTML;
}

function listExtents({ west, south, east, north }: Schemas["Bounds"]): Extent[] {
  const extents =
    west <= east
      ? [[west, south, east, north]]
      : [
          [west, south, 180, north],
          [-180, south, east, north],
        ];
  return extents.map((extent) => transformExtent(extent, "EPSG:4326", "EPSG:3857"));
}

function hasTile({ minZoom, bounds }: MapLayer, tileCoord: TileCoord): boolean {
  const [zoom = 0] = tileCoord;
  if (zoom < minZoom) return false;
  if (!bounds) return true;
  const tileExtent = TILE_GRID.getTileCoordExtent(tileCoord);
  const bufferedExtent = buffer(tileExtent, getWidth(tileExtent) * SYMBOL_MARGIN_RATIO);
  return listExtents(bounds).some((extent) => intersects(extent, bufferedExtent));
}

/** Leaves the tile transparent on status 204, which an `<img>` would report as an error. */
async function drawServerTile(
  context: CanvasRenderingContext2D,
  url: string,
  credentials: RequestCredentials,
): Promise<TileResult> {
  const response = await fetch(url, { credentials }).catch((cause: unknown) => {
    throw new ApiError(undefined, undefined, { cause });
  });
  if (response.status === 204) return { status: "empty" };
  if (!response.ok) {
    const isProblem = response.headers.get("Content-Type")?.includes("problem+json");
    const problem: Promise<Schemas["Problem"]> | undefined = isProblem ? response.json() : undefined;
    throw new ApiError(response.status, await problem);
  }
  const image = await createImageBitmap(await response.blob());
  context.drawImage(image, 0, 0, TILE_SIZE_PIXELS, TILE_SIZE_PIXELS);
  image.close();
  return { status: "drawn" };
}

/** Beyond `maxZoom` the last level's tiles are enlarged. */
export function createTileLayer(layer: MapLayer, { publicCode, onTileResult }: TileLayerOptions): TileLayer {
  const query = new URLSearchParams({ revision: layer.revision, ...(publicCode && { publicCode }) });
  const source = createCanvasTileSource(
    {
      maxZoom: layer.maxZoom,
      attributions: layer.attribution ? escapeHtml(layer.attribution) : undefined,
      tileUrlFunction: (tileCoord) =>
        hasTile(layer, tileCoord) ? `/layers/${layer.id}/tiles/${tileCoord.join("/")}?${query}` : undefined,
    },
    async (context, url) => {
      const result = await drawServerTile(
        context,
        url,
        publicCode === undefined ? "same-origin" : "omit",
      ).catch((error: unknown): TileResult => ({
        status: "failed",
        error,
      }));
      onTileResult?.(result);
      if (result.status === "failed") throw result.error;
    },
  );
  return new TileLayer({ source, visible: layer.visible, opacity: layer.opacity });
}

/** Takes and returns layers bottom first. Country outlines stand in for a base layer when none is shown. */
export function createMapLayers(layers: MapLayer[], publicCode?: string): BaseLayer[] {
  const tileLayers = layers.map((layer) => createTileLayer(layer, { publicCode }));
  const showsBaseLayer = layers.some(({ isBaseLayer, visible }) => isBaseLayer && visible);
  return showsBaseLayer ? tileLayers : [new CountryOutlineLayer(), ...tileLayers];
}
