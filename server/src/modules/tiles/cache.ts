import { LRUCache } from "lru-cache";
import type { Clock } from "../../clock.ts";
import type { Database } from "../../db/database.ts";
import type { EncodedImage } from "../../http/file-route.ts";
import { BYTES_PER_MEGABYTE, DAY_MS } from "../../units.ts";
import {
  deleteOldestTiles,
  prepareFindCachedTile,
  upsertCachedTile,
  type CachedTileRow,
  type FindCachedTile,
  type TileKey,
} from "./queries.ts";

const TILE_LIFETIME_MS = DAY_MS;
const MAX_MEMORY_BYTES = 32 * BYTES_PER_MEGABYTE;
/** Counted for each row, so that empty tiles fill the cache too. */
const ROW_OVERHEAD_BYTES = 1024;
/** A process evicts each time that it has written this share of the cache's size. */
const EVICTION_INTERVAL_RATIO = 0.05;

interface CachedTile {
  image: EncodedImage | null;
  isExpired: boolean;
}

export function formatTileKey({ layerId, revision, z, x, y }: TileKey): string {
  return [layerId, revision, z, x, y].join("/");
}

/**
 * Tiles in PostgreSQL, which every process shares, with this process's most recent ones in memory too.
 * An expired tile stays until it is replaced or evicted.
 */
export class TileCache {
  private readonly findCachedTile: FindCachedTile;
  private readonly recentRows = new LRUCache<string, CachedTileRow>({
    maxSize: MAX_MEMORY_BYTES,
    sizeCalculation: (row) => row.sizeBytes,
  });
  /** Starts at zero, so that a process that is often restarted still evicts. */
  private bytesUntilEviction = 0;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly maxBytes: number,
  ) {
    this.findCachedTile = prepareFindCachedTile(database);
  }

  async findTile(key: TileKey): Promise<CachedTile | undefined> {
    const recentRow = this.recentRows.get(formatTileKey(key));
    const row = recentRow && !this.isExpired(recentRow) ? recentRow : await this.findCachedTile(key);
    if (!row) return undefined;
    this.recentRows.set(formatTileKey(key), row);
    const { mediaType, content } = row;
    return { image: mediaType && content ? { mediaType, content } : null, isExpired: this.isExpired(row) };
  }

  async storeTile(key: TileKey, image: EncodedImage | null): Promise<void> {
    const { mediaType = null, content = null } = image ?? {};
    const sizeBytes = (content?.length ?? 0) + ROW_OVERHEAD_BYTES;
    const row = { ...key, mediaType, content, sizeBytes, fetchedAt: this.clock.getCurrentTime() };
    await upsertCachedTile(this.database, row);
    this.recentRows.set(formatTileKey(key), row);

    this.bytesUntilEviction -= sizeBytes;
    if (this.bytesUntilEviction > 0) return;
    this.bytesUntilEviction = this.maxBytes * EVICTION_INTERVAL_RATIO;
    await deleteOldestTiles(this.database, Math.floor(this.maxBytes - this.bytesUntilEviction));
  }

  private isExpired({ fetchedAt }: CachedTileRow): boolean {
    return this.clock.getCurrentTime().getTime() - fetchedAt.getTime() > TILE_LIFETIME_MS;
  }
}
