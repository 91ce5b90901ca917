import type { Clock } from "../../clock.ts";
import type { Database } from "../../db/database.ts";
import type { EncodedImage } from "../../http/file-route.ts";
import {
  deleteOldestTiles,
  prepareFindCachedTile,
  upsertCachedTile,
  type FindCachedTile,
  type TileKey,
} from "./queries.ts";

const TILE_LIFETIME_MS = 24 * 60 * 60 * 1000;
/** Counted for each row, so that empty tiles fill the cache too. */
const ROW_OVERHEAD_BYTES = 1024;
/** A process evicts each time that it has written this share of the cache's size. */
const EVICTION_INTERVAL_RATIO = 0.05;

interface CachedTile {
  image: EncodedImage | null;
  isExpired: boolean;
}

/** Tiles in PostgreSQL, which every process shares. An expired tile stays until it is replaced or evicted. */
export class TileCache {
  private readonly findCachedTile: FindCachedTile;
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
    const row = await this.findCachedTile(key);
    if (!row) return undefined;
    const { mediaType, content, fetchedAt } = row;
    return {
      image: mediaType && content ? { mediaType, content } : null,
      isExpired: this.clock.getCurrentTime().getTime() - fetchedAt.getTime() > TILE_LIFETIME_MS,
    };
  }

  async storeTile(key: TileKey, image: EncodedImage | null): Promise<void> {
    const { mediaType = null, content = null } = image ?? {};
    const sizeBytes = (content?.length ?? 0) + ROW_OVERHEAD_BYTES;
    await upsertCachedTile(this.database, {
      ...key,
      mediaType,
      content,
      sizeBytes,
      fetchedAt: this.clock.getCurrentTime(),
    });

    this.bytesUntilEviction -= sizeBytes;
    if (this.bytesUntilEviction > 0) return;
    this.bytesUntilEviction = this.maxBytes * EVICTION_INTERVAL_RATIO;
    await deleteOldestTiles(this.database, Math.floor(this.maxBytes - this.bytesUntilEviction));
  }
}
