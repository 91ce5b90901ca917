import type { RequestFailure } from "@/lib/api/request-failure";
import type {
  AreaProgress,
  AreaRange,
  OfflineAreaRepository,
  StoredArea,
} from "@/lib/db/repositories/offline-area-repository";
import type { SurveyRepository } from "@/lib/db/repositories/survey-repository";
import type { TileRepository } from "@/lib/db/repositories/tile-repository";
import type { TileSetRepository } from "@/lib/db/repositories/tile-set-repository";
import type { Clock } from "@/lib/device/clock";
import type { TileAddress } from "@/lib/device/tile-store";
import { getTileKey, listTiles, splitRange } from "@/lib/geo/tiles";
import type { ServiceEvents } from "./service-events";
import type { DownloadedTile, TileCache } from "./tile-cache";
import type { TileFetcher, TileSource } from "./tile-fetcher";

/** Left for responses and their files. */
export const AREA_MIN_FREE_BYTES = 200_000_000;
// A batch's files are written on the JavaScript thread, one after another.
const BATCH_SIZE = 32;
// Bounds how long one read of the index holds the database.
const READ_BLOCK_SIZE = 32;
const MAX_FAILURE_COUNT = 12;
const TILE_RETRY_DELAYS_MS = [1000, 4000];

export interface AreaDownloaderDependencies {
  offlineAreaRepository: OfflineAreaRepository;
  surveyRepository: SurveyRepository;
  tileRepository: TileRepository;
  tileSetRepository: TileSetRepository;
  tileCache: TileCache;
  tileFetcher: TileFetcher;
  clock: Clock;
  events: ServiceEvents;
}

function isRefusal(failure: RequestFailure): boolean {
  return failure.kind === "http" && failure.status < 500;
}

/** One pass over the tiles that an area lacks. */
export class AreaDownloader {
  private progress: AreaProgress = { savedTileCount: 0, sizeBytes: 0 };
  private failure: RequestFailure | undefined;

  constructor(
    private readonly dependencies: AreaDownloaderDependencies,
    private readonly area: StoredArea,
    private readonly signal: AbortSignal,
  ) {}

  /** Resolves to the last failure that left a tile missing, if any. Rejects when the device cannot store a tile. */
  async downloadMissingTiles(): Promise<RequestFailure | undefined> {
    const { offlineAreaRepository, surveyRepository, tileSetRepository, events } = this.dependencies;
    const { id: areaId, accountId, surveyId, layerRevisions } = this.area;
    const { publicCode } = await surveyRepository.getSurvey({ accountId, surveyId });
    const ranges = await offlineAreaRepository.listRanges(areaId);
    this.progress = await offlineAreaRepository.recountArea(areaId);
    events.emit("offlineAreasChanged");

    for (const [layerId, revision] of Object.entries(layerRevisions)) {
      const tileSetId = await tileSetRepository.getOrInsertTileSetId(accountId, layerId);
      const missingTiles = await this.listMissingTiles(
        ranges.filter((range) => range.tileSetId === tileSetId),
      );
      for (let index = 0; index < missingTiles.length && !this.signal.aborted; index += BATCH_SIZE) {
        const batch = missingTiles.slice(index, index + BATCH_SIZE);
        const savedCount = await this.downloadBatch(
          { accountId, publicCode, layerId, revision },
          tileSetId,
          batch,
        );
        // The layer's source is down, which need not stop the other layers.
        if (savedCount === 0) break;
      }
    }
    // The map may have stored some of the area's tiles meanwhile.
    await offlineAreaRepository.recountArea(areaId);
    return this.failure;
  }

  private async listMissingTiles(ranges: AreaRange[]): Promise<TileAddress[]> {
    const missingTiles: TileAddress[] = [];
    for (const range of ranges) {
      for (const block of splitRange(range, READ_BLOCK_SIZE)) {
        const storedTiles = await this.dependencies.tileRepository.listStoredTiles(range.tileSetId, [block]);
        const savedKeys = new Set(
          storedTiles.filter(({ revision }) => revision === range.revision).map(getTileKey),
        );
        missingTiles.push(...listTiles([block]).filter((tile) => !savedKeys.has(getTileKey(tile))));
      }
    }
    return missingTiles;
  }

  /** Retries the tiles that fail, and resolves to how many were saved. */
  private async downloadBatch(source: TileSource, tileSetId: number, tiles: TileAddress[]): Promise<number> {
    const remainingTiles = new Map(tiles.map((tile) => [getTileKey(tile), tile]));
    for (const retryDelayMs of [...TILE_RETRY_DELAYS_MS, undefined]) {
      const downloadedTiles: DownloadedTile[] = [];
      const failure = await this.dependencies.tileFetcher.fetchTiles(source, [...remainingTiles.values()], {
        priority: "offlineArea",
        maxFailureCount: MAX_FAILURE_COUNT,
        signal: this.signal,
        onTile: (tile) => downloadedTiles.push(tile),
      });
      await this.saveTiles(tileSetId, source.revision, downloadedTiles);
      for (const tile of downloadedTiles) remainingTiles.delete(getTileKey(tile));

      if (!failure || this.signal.aborted) break;
      if (retryDelayMs === undefined || isRefusal(failure)) {
        this.failure = failure;
        break;
      }
      await this.waitUnlessAborted(retryDelayMs);
    }
    return tiles.length - remainingTiles.size;
  }

  private async saveTiles(tileSetId: number, revision: string, tiles: DownloadedTile[]): Promise<void> {
    if (tiles.length === 0) return;
    const { offlineAreaRepository, tileCache, events } = this.dependencies;
    await tileCache.saveTiles(tileSetId, revision, tiles, AREA_MIN_FREE_BYTES);
    this.progress = {
      savedTileCount: this.progress.savedTileCount + tiles.length,
      sizeBytes: tiles.reduce((total, { bytes }) => total + (bytes?.length ?? 0), this.progress.sizeBytes),
    };
    await offlineAreaRepository.updateActiveArea(this.area.id, { ...this.progress, failure: null });
    events.emit("offlineAreasChanged");
  }

  private waitUnlessAborted(delayMs: number): Promise<void> {
    return new Promise((resolve) => {
      const endWait = (): void => {
        cancelTimer();
        this.signal.removeEventListener("abort", endWait);
        resolve();
      };
      const cancelTimer = this.dependencies.clock.startTimer(endWait, delayMs);
      this.signal.addEventListener("abort", endWait);
    });
  }
}
