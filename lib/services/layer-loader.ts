import { subDays } from "date-fns";
import type { RequestFailure } from "@/lib/api/request-failure";
import type { MapLayer } from "@/lib/api/web-maps";
import type { StoredTile } from "@/lib/db/repositories/tile-repository";
import type { Clock } from "@/lib/device/clock";
import type { MapTileLayer } from "@/lib/device/map-view";
import type { TileAddress } from "@/lib/device/tile-store";
import { getTileKey, listTiles, sortTilesByDistance } from "@/lib/geo/tiles";
import type { DownloadedTile, TileCache } from "./tile-cache";
import {
  chooseLevel,
  getLayerCoverage,
  getRequiredRanges,
  getTargetLevel,
  getUsableRanges,
  measureLevels,
  type MapViewport,
  type TileCoverage,
} from "./tile-coverage";
import type { TileFetcher, TileSource } from "./tile-fetcher";

const MAX_TILE_AGE_DAYS = 30;
const MAX_FAILURE_COUNT = 4;
// Each batch commits twice and remounts a native overlay.
const SAVE_INTERVAL_MS = 750;
/** Left for responses and their files. */
const MIN_FREE_BYTES = 50_000_000;

export interface LayerLoaderDependencies {
  tileCache: TileCache;
  tileFetcher: TileFetcher;
  clock: Clock;
}

interface LayerRequest {
  layer: MapLayer;
  source: TileSource;
  tileSetId: number;
  viewport: MapViewport;
  isOffline: boolean;
}

export interface LayerState {
  tileLayer: MapTileLayer;
  isBaseLayer: boolean;
  coverage: TileCoverage;
  failure: RequestFailure | undefined;
  isStorageFull: boolean;
}

/** Loads one layer for one viewport. */
export class LayerLoader {
  private storedTiles = new Map<string, StoredTile>();
  private redrawKey = 0;
  private isLoading: boolean;
  private failure: RequestFailure | undefined;
  private isStorageFull = false;

  constructor(
    private readonly dependencies: LayerLoaderDependencies,
    private readonly request: LayerRequest,
  ) {
    this.isLoading = !request.isOffline;
  }

  async readCache(): Promise<void> {
    const { tileCache } = this.dependencies;
    const { layer, tileSetId, viewport } = this.request;
    const storedTiles = await tileCache.readTiles(tileSetId, getUsableRanges(layer, viewport));
    this.storedTiles = new Map(storedTiles.map((tile) => [getTileKey(tile), tile]));
    this.redrawKey = tileCache.getWriteCount(tileSetId);
  }

  /** Downloads the missing and stale tiles, and calls `onChange` after each stored batch and at the end. */
  async downloadTiles(signal: AbortSignal, onChange: () => void): Promise<void> {
    const { tileCache, tileFetcher, clock } = this.dependencies;
    const { layer, source, isOffline } = this.request;
    if (isOffline || this.listTilesToDownload().length === 0) return;
    // The previous viewport may still be storing some of these tiles.
    await tileCache.waitForWrites();
    await this.readCache();

    const unsavedTiles: DownloadedTile[] = [];
    let cancelSaveTimer: (() => void) | undefined;
    let lastSave = Promise.resolve();
    const saveBatch = (): void => {
      cancelSaveTimer?.();
      if (unsavedTiles.length > 0) lastSave = this.saveTiles(unsavedTiles.splice(0)).then(onChange);
    };
    this.failure = await tileFetcher.fetchTiles(source, this.listTilesToDownload(), {
      priority: layer.isBaseLayer ? "baseLayer" : "overlay",
      maxFailureCount: MAX_FAILURE_COUNT,
      signal,
      onTile: (tile) => {
        if (unsavedTiles.push(tile) === 1) cancelSaveTimer = clock.startTimer(saveBatch, SAVE_INTERVAL_MS);
      },
    });
    saveBatch();
    await lastSave;
    this.isLoading = false;
    onChange();
  }

  getState(): LayerState {
    const { layer, tileSetId, viewport } = this.request;
    const levels = measureLevels(layer, viewport, (tile) => this.storedTiles.has(getTileKey(tile)));
    const drawnLevel = chooseLevel(levels, this.isLoading);
    const targetLevel = getTargetLevel(layer, viewport);
    // A failed refresh of a stale tile, or a failure in the margin, leaves nothing missing from the view.
    const isFullyDrawn = drawnLevel.level === targetLevel && drawnLevel.storedFraction === 1;
    return {
      tileLayer: {
        id: layer.id,
        urlTemplate: this.dependencies.tileCache.getUrlTemplate(tileSetId),
        opacity: layer.opacity,
        maxNativeZoom: drawnLevel.level,
        redrawKey: this.redrawKey,
      },
      isBaseLayer: layer.isBaseLayer,
      coverage: getLayerCoverage(drawnLevel, targetLevel, this.isLoading),
      failure: isFullyDrawn ? undefined : this.failure,
      isStorageFull: this.isStorageFull && !isFullyDrawn,
    };
  }

  /** Missing tiles, then stale ones, each from the centre outwards. */
  private listTilesToDownload(): TileAddress[] {
    const { layer, viewport } = this.request;
    const minFetchedAt = subDays(this.dependencies.clock.getCurrentTime(), MAX_TILE_AGE_DAYS).toISOString();
    const tiles = sortTilesByDistance(listTiles(getRequiredRanges(layer, viewport)), viewport.camera.center);
    const missingTiles = tiles.filter((tile) => !this.storedTiles.has(getTileKey(tile)));
    const staleTiles = tiles.filter((tile) => {
      const storedTile = this.storedTiles.get(getTileKey(tile));
      return storedTile && (storedTile.revision !== layer.revision || storedTile.fetchedAt < minFetchedAt);
    });
    return [...missingTiles, ...staleTiles];
  }

  private async saveTiles(tiles: DownloadedTile[]): Promise<void> {
    const { layer, tileSetId } = this.request;
    try {
      await this.dependencies.tileCache.saveTiles(tileSetId, layer.revision, tiles, MIN_FREE_BYTES);
      await this.readCache();
    } catch (error) {
      console.warn(`storing ${tiles.length} tiles of layerId ${layer.id} failed`, error);
      this.isStorageFull = true;
    }
  }
}
