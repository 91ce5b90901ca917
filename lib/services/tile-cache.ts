import { Mutex } from "async-mutex";
import { differenceInMinutes } from "date-fns";
import {
  MIN_TILE_COST_BYTES,
  type StoredTile,
  type TileRepository,
} from "@/lib/db/repositories/tile-repository";
import type { TileSetRepository } from "@/lib/db/repositories/tile-set-repository";
import type { Clock } from "@/lib/device/clock";
import type { TileAddress, TileStore } from "@/lib/device/tile-store";
import type { TileRange } from "@/lib/geo/tiles";

const MAX_VIEWED_TILE_BYTES = 200_000_000;
const RETAINED_FRACTION = 0.9;
const SIZE_CHECK_FRACTION = 0.02;
// Recording every use would commit on every pan.
const USE_RESOLUTION_MINUTES = 5;
const DELETE_BATCH_SIZE = 200;

export interface DownloadedTile extends TileAddress {
  /** Null where the layer has nothing to draw. */
  bytes: Uint8Array | null;
}

interface TileCacheDependencies {
  tileRepository: TileRepository;
  tileSetRepository: TileSetRepository;
  tileStore: TileStore;
  clock: Clock;
}

function getTileSetName(tileSetId: number): string {
  return `set-${tileSetId}`;
}

/**
 * Keeps the tile files and their index in step. A row is `pending` before its file is created or deleted,
 * so deleting the pending tiles undoes whatever a crash or a failed write interrupted.
 */
export class TileCache {
  private readonly fileMutex = new Mutex();
  private readonly writeCounts = new Map<number, number>();
  private bytesSinceSizeCheck = Infinity;

  constructor(
    private readonly dependencies: TileCacheDependencies,
    private readonly maxViewedBytes = MAX_VIEWED_TILE_BYTES,
  ) {}

  getUrlTemplate(tileSetId: number): string {
    return this.dependencies.tileStore.getUrlTemplate(getTileSetName(tileSetId));
  }

  /** How many batches of files this process has written to the set. */
  getWriteCount(tileSetId: number): number {
    return this.writeCounts.get(tileSetId) ?? 0;
  }

  waitForWrites(): Promise<void> {
    return this.fileMutex.waitForUnlock();
  }

  /** Lists the stored tiles in `ranges` and records their use in the background. */
  async readTiles(tileSetId: number, ranges: TileRange[]): Promise<StoredTile[]> {
    const { tileRepository, clock } = this.dependencies;
    const storedTiles = await tileRepository.listStoredTiles(tileSetId, ranges);
    const now = clock.getCurrentTime();
    const useTimes = [...new Set(storedTiles.map(({ usedAt }) => usedAt))];
    if (useTimes.some((usedAt) => Math.abs(differenceInMinutes(now, usedAt)) >= USE_RESOLUTION_MINUTES)) {
      tileRepository
        .markTilesUsed(tileSetId, ranges, now.toISOString())
        .catch((error: unknown) => console.warn(`recording the use of tileSetId ${tileSetId} failed`, error));
    }
    return storedTiles;
  }

  /** Stores a batch in two commits. Rejects when a write fails or would leave less than `minFreeBytes`. */
  async saveTiles(
    tileSetId: number,
    revision: string,
    tiles: DownloadedTile[],
    minFreeBytes: number,
  ): Promise<void> {
    if (tiles.length === 0) return;
    const { tileRepository, tileStore, clock } = this.dependencies;
    const now = clock.getCurrentTime().toISOString();
    const records = tiles.map(({ z, x, y, bytes }) => ({
      tileSetId,
      z,
      x,
      y,
      revision,
      sizeBytes: bytes?.length ?? 0,
      fetchedAt: now,
      usedAt: now,
    }));
    const batchBytes = records.reduce((total, { sizeBytes }) => total + sizeBytes, 0);

    await this.fileMutex.runExclusive(async () => {
      const freeBytes = tileStore.getFreeBytes() - batchBytes;
      if (freeBytes < minFreeBytes) {
        throw new Error(`freeBytes ${freeBytes} after the write is below minFreeBytes ${minFreeBytes}`);
      }
      await tileRepository.insertPendingTiles(records);
      await this.writeFiles(tileSetId, tiles);
      await tileRepository.upsertStoredTiles(records);
    });

    this.bytesSinceSizeCheck += Math.max(batchBytes, tiles.length * MIN_TILE_COST_BYTES);
    if (this.bytesSinceSizeCheck < this.maxViewedBytes * SIZE_CHECK_FRACTION) return;
    this.bytesSinceSizeCheck = 0;
    this.evictTiles().catch((error: unknown) => console.warn("tile eviction failed", error));
  }

  /** Releases the mutex between batches, so that a large deletion does not delay the map. */
  async deletePendingTiles(): Promise<void> {
    let deletedCount = DELETE_BATCH_SIZE;
    while (deletedCount === DELETE_BATCH_SIZE) {
      deletedCount = await this.fileMutex.runExclusive(() => this.deletePendingBatch());
    }
  }

  deleteTileSets(tileSetIds: number[]): Promise<void> {
    const { tileSetRepository, tileStore } = this.dependencies;
    return this.fileMutex.runExclusive(async () => {
      await tileSetRepository.deleteTileSets(tileSetIds);
      for (const tileSetId of tileSetIds) await tileStore.deleteTileSet(getTileSetName(tileSetId));
    });
  }

  /**
   * Deletes directories with no row, and rows with no directory, as after a restore from backup. Resolves to
   * the ids of the sets that had lost their files.
   */
  reconcileTileSets(): Promise<number[]> {
    const { tileSetRepository, tileStore } = this.dependencies;
    return this.fileMutex.runExclusive(async () => {
      const unclaimedNames = new Set(tileStore.listTileSetNames());
      const lostTileSetIds: number[] = [];
      for (const { id } of await tileSetRepository.listTileSets()) {
        const hasDirectory = unclaimedNames.delete(getTileSetName(id));
        if (!hasDirectory && (await tileSetRepository.deleteRowsWithFiles(id))) lostTileSetIds.push(id);
      }
      for (const name of unclaimedNames) await tileStore.deleteTileSet(name);
      return lostTileSetIds;
    });
  }

  private async writeFiles(tileSetId: number, tiles: DownloadedTile[]): Promise<void> {
    const { tileStore } = this.dependencies;
    const name = getTileSetName(tileSetId);
    for (const { bytes, ...tile } of tiles) {
      if (bytes) await tileStore.writeTile(name, tile, bytes);
    }
    // An earlier revision may have drawn something there.
    await tileStore.deleteTiles(
      name,
      tiles.filter(({ bytes }) => !bytes),
    );
    this.writeCounts.set(tileSetId, this.getWriteCount(tileSetId) + 1);
  }

  private async evictTiles(): Promise<void> {
    const { tileRepository } = this.dependencies;
    if ((await tileRepository.measureViewedTiles()) <= this.maxViewedBytes) return;
    await tileRepository.markLeastRecentlyUsedPending(this.maxViewedBytes * RETAINED_FRACTION);
    await this.deletePendingTiles();
  }

  private async deletePendingBatch(): Promise<number> {
    const { tileRepository, tileStore } = this.dependencies;
    const pendingTiles = await tileRepository.listPendingTiles(DELETE_BATCH_SIZE);
    if (pendingTiles.length === 0) return 0;
    for (const tileSetId of new Set(pendingTiles.map((tile) => tile.tileSetId))) {
      const tiles = pendingTiles.filter((tile) => tile.tileSetId === tileSetId);
      await tileStore.deleteTiles(getTileSetName(tileSetId), tiles);
    }
    await tileRepository.deletePendingTiles(pendingTiles);
    return pendingTiles.length;
  }
}
