import { useEffect, useSyncExternalStore, type ReactNode } from "react";
import type { MapTileLayer } from "@/lib/device/map-view";
import type { TileAddress } from "@/lib/device/tile-store";
import { getWorldSize } from "@/lib/geo/camera";
import { projectPosition } from "@/lib/geo/web-mercator";
import { fillUrlTemplate, type TileImages } from "../fake-tile-store";
import type { Viewport } from "./viewport";

interface TileLayerProps {
  layer: MapTileLayer;
  viewport: Viewport;
  tileImages: TileImages;
}

/** A phone replaces a missing tile with one from this many levels further out, at most. */
const MAX_FALLBACK_LEVEL_COUNT = 3;

/** In whole px from the view's top left corner, so that neighbours share their edges and leave no seam. */
function getTileRect({ z, x, y }: TileAddress, { camera, size }: Viewport) {
  const center = projectPosition(camera.center);
  const worldSize = getWorldSize(camera.zoom);
  const getLeft = (column: number) => Math.round((column / 2 ** z - center.x) * worldSize + size.width / 2);
  const getTop = (row: number) => Math.round((row / 2 ** z - center.y) * worldSize + size.height / 2);
  return {
    left: getLeft(x),
    top: getTop(y),
    width: getLeft(x + 1) - getLeft(x),
    height: getTop(y + 1) - getTop(y),
  };
}

/** `x` is not wrapped at the antimeridian. */
function listVisibleTiles(z: number, { camera, size }: Viewport): TileAddress[] {
  const center = projectPosition(camera.center);
  const getIndex = (world: number, offsetPx: number) =>
    Math.floor((world + offsetPx / getWorldSize(camera.zoom)) * 2 ** z);
  const tiles: TileAddress[] = [];
  for (let y = getIndex(center.y, -size.height / 2); y <= getIndex(center.y, size.height / 2); y++) {
    for (let x = getIndex(center.x, -size.width / 2); x <= getIndex(center.x, size.width / 2); x++) {
      tiles.push({ z, x, y });
    }
  }
  return tiles;
}

/** `tile` and the tiles that contain it, closest first. */
function listFallbackTiles({ z, x, y }: TileAddress): TileAddress[] {
  const length = Math.min(z, MAX_FALLBACK_LEVEL_COUNT) + 1;
  return Array.from({ length }, (_, depth) => ({ z: z - depth, x: x >> depth, y: y >> depth }));
}

function listChildTiles({ z, x, y }: TileAddress): TileAddress[] {
  return [0, 1].flatMap((row) => [0, 1].map((column) => ({ z: z + 1, x: 2 * x + column, y: 2 * y + row })));
}

function getTileUrl(urlTemplate: string, tile: TileAddress): string {
  const columnCount = 2 ** tile.z;
  return fillUrlTemplate(urlTemplate, { ...tile, x: ((tile.x % columnCount) + columnCount) % columnCount });
}

export function TileLayer({ layer, viewport, tileImages }: TileLayerProps): ReactNode {
  const { id, urlTemplate, opacity, maxNativeZoom, redrawKey } = layer;
  const images = useSyncExternalStore(tileImages.addListener, tileImages.getImages);
  const visibleTiles = listVisibleTiles(Math.min(maxNativeZoom, Math.ceil(viewport.camera.zoom)), viewport);

  useEffect(() => {
    for (const tile of visibleTiles) {
      tileImages.loadFirstStored(listFallbackTiles(tile).map((source) => getTileUrl(urlTemplate, source)));
    }
  }, [tileImages, urlTemplate, visibleTiles, redrawKey]);

  /** Draws the part of `source` that lies in `cell`. */
  function renderCell(cell: TileAddress, source: TileAddress): ReactNode {
    const tileUrl = getTileUrl(urlTemplate, source);
    const image = images.get(tileUrl);
    if (!image) return null;
    const cellRect = getTileRect(cell, viewport);
    const { left, top, width, height } = getTileRect(source, viewport);
    return (
      <div
        key={`${cell.z}/${cell.x}/${cell.y}`}
        style={{ position: "absolute", overflow: "hidden", ...cellRect }}
      >
        <img
          data-testid="map-tile"
          data-layer-id={id}
          data-tile-url={tileUrl}
          src={image.src}
          alt=""
          decoding="sync"
          style={{ position: "absolute", left: left - cellRect.left, top: top - cellRect.top, width, height }}
        />
      </div>
    );
  }

  return (
    <div style={{ position: "absolute", inset: 0, opacity, pointerEvents: "none" }}>
      {visibleTiles.flatMap((tile) => {
        const source = listFallbackTiles(tile).find((candidate) =>
          images.has(getTileUrl(urlTemplate, candidate)),
        );
        // After zooming out, the previous level stays until this one is decoded.
        return source
          ? [renderCell(tile, source)]
          : listChildTiles(tile).map((child) => renderCell(child, child));
      })}
    </div>
  );
}
