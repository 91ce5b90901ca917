import { and, between, eq, inArray, ne, or, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { TileRange } from "@/lib/geo/tiles";
import type { Database } from "../database";
import { offlineAreaRanges, tiles } from "../map-schema";

type TileRow = typeof tiles.$inferSelect;
export type StoredTile = Pick<TileRow, "z" | "x" | "y" | "revision" | "fetchedAt" | "usedAt">;
type TileRecord = Omit<TileRow, "state">;
type PendingTile = Pick<TileRow, "tileSetId" | "z" | "x" | "y"> & { rowId: number };

// A file occupies at least one block. Charging empty tiles the same keeps the row count bounded.
export const MIN_TILE_COST_BYTES = 4096;
const ROW_ID = sql<number>`rowid`;

/** Whether an offline area includes the tile, which is given as values or as columns. */
export function isTileInArea(
  { tileSetId, z, x, y }: Record<"tileSetId" | "z" | "x" | "y", number | SQLWrapper>,
  areaCondition: SQL = sql`true`,
): SQL {
  const ranges = offlineAreaRanges;
  return sql`exists (select 1 from ${ranges} where ${ranges.tileSetId} = ${tileSetId} and ${ranges.z} = ${z}
    and ${x} between ${ranges.minX} and ${ranges.maxX} and ${y} between ${ranges.minY} and ${ranges.maxY}
    and ${areaCondition})`;
}

// Each term repeats `tileSetId` and lists its columns, so that SQLite reads no index entry outside the range.
function matchStoredTiles(tileSetId: number, ranges: TileRange[]): SQL | undefined {
  const rangeConditions = ranges.map(({ z, minX, maxX, minY, maxY }) =>
    and(
      eq(tiles.tileSetId, tileSetId),
      eq(tiles.z, z),
      inArray(
        tiles.x,
        Array.from({ length: maxX - minX + 1 }, (_value, index) => minX + index),
      ),
      between(tiles.y, minY, maxY),
    ),
  );
  return and(or(...rangeConditions) ?? sql`false`, ne(tiles.state, "pending"));
}

export class TileRepository {
  constructor(private readonly database: Database) {}

  listStoredTiles(tileSetId: number, ranges: TileRange[]): Promise<StoredTile[]> {
    const { z, x, y, revision, fetchedAt, usedAt } = tiles;
    return this.database.runQuery((db) =>
      db
        .select({ z, x, y, revision, fetchedAt, usedAt })
        .from(tiles)
        .where(matchStoredTiles(tileSetId, ranges)),
    );
  }

  async markTilesUsed(tileSetId: number, ranges: TileRange[], usedAt: string): Promise<void> {
    await this.database.runQuery((db) =>
      db.update(tiles).set({ usedAt }).where(matchStoredTiles(tileSetId, ranges)),
    );
  }

  /** Records files that are about to be written. A tile that is already stored stays readable. */
  async insertPendingTiles(records: TileRecord[]): Promise<void> {
    const rows = records.map((record) => ({ ...record, state: "pending" as const }));
    await this.database.runQuery((db) => db.insert(tiles).values(rows).onConflictDoNothing());
  }

  async upsertStoredTiles(records: TileRecord[]): Promise<void> {
    const rows = records.map((record) => ({
      ...record,
      state: sql`iif(${isTileInArea(record)}, 'pinned', 'viewed')`,
    }));
    await this.database.runQuery((db) =>
      db
        .insert(tiles)
        .values(rows)
        .onConflictDoUpdate({
          target: [tiles.tileSetId, tiles.z, tiles.x, tiles.y],
          set: {
            state: sql`excluded.state`,
            revision: sql`excluded.revision`,
            sizeBytes: sql`excluded.size_bytes`,
            fetchedAt: sql`excluded.fetched_at`,
            usedAt: sql`excluded.used_at`,
          },
        }),
    );
  }

  /** The size that counts against the cache's limit, over all accounts. */
  async measureViewedTiles(): Promise<number> {
    const [row] = await this.database.runQuery((db) =>
      db
        .select({ sizeBytes: sql<number>`total(max(${tiles.sizeBytes}, ${MIN_TILE_COST_BYTES}))` })
        .from(tiles)
        .where(eq(tiles.state, "viewed")),
    );
    return row?.sizeBytes ?? 0;
  }

  /** Marks every viewed tile as pending, other than the most recently used `retainedBytes`. */
  async markLeastRecentlyUsedPending(retainedBytes: number): Promise<void> {
    const evictedRowIds = sql`(select row_id from (
      select rowid as row_id, sum(max(size_bytes, ${MIN_TILE_COST_BYTES}))
        over (order by used_at desc rows unbounded preceding) as cumulative_bytes
      from ${tiles} where state = 'viewed') where cumulative_bytes > ${retainedBytes})`;
    await this.database.runQuery((db) =>
      db.update(tiles).set({ state: "pending" }).where(inArray(ROW_ID, evictedRowIds)),
    );
  }

  async markViewedTilesPending(tileSetIds: number[]): Promise<void> {
    await this.database.runQuery((db) =>
      db
        .update(tiles)
        .set({ state: "pending" })
        .where(and(inArray(tiles.tileSetId, tileSetIds), eq(tiles.state, "viewed"))),
    );
  }

  listPendingTiles(limit: number): Promise<PendingTile[]> {
    const { tileSetId, z, x, y } = tiles;
    return this.database.runQuery((db) =>
      db
        .select({ rowId: ROW_ID, tileSetId, z, x, y })
        .from(tiles)
        .where(eq(tiles.state, "pending"))
        .limit(limit),
    );
  }

  async deletePendingTiles(pendingTiles: PendingTile[]): Promise<void> {
    const rowIds = pendingTiles.map(({ rowId }) => rowId);
    await this.database.runQuery((db) =>
      db.delete(tiles).where(and(inArray(ROW_ID, rowIds), eq(tiles.state, "pending"))),
    );
  }

  /** The bytes of the sets' files, less those that `retainedAreaIds` include. */
  async measureTiles(tileSetIds: number[], retainedAreaIds: string[]): Promise<number> {
    const isRetained = isTileInArea(tiles, inArray(offlineAreaRanges.areaId, retainedAreaIds));
    const [row] = await this.database.runQuery((db) =>
      db
        .select({ sizeBytes: sql<number>`total(${tiles.sizeBytes})` })
        .from(tiles)
        .where(and(inArray(tiles.tileSetId, tileSetIds), sql`not ${isRetained}`)),
    );
    return row?.sizeBytes ?? 0;
  }
}
