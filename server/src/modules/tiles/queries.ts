import { and, eq, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { cachedTiles } from "../../db/schema/web-maps.ts";
import type { TileAddress } from "./tile-grid.ts";

export type TileKey = TileAddress & { layerId: string; revision: string };

export type CachedTileRow = typeof cachedTiles.$inferSelect;

export type FindCachedTile = (key: TileKey) => Promise<CachedTileRow | undefined>;

const KEY_COLUMN_NAMES = ["layerId", "revision", "z", "x", "y"] as const;

export function prepareFindCachedTile(database: Database): FindCachedTile {
  const statement = database
    .select()
    .from(cachedTiles)
    .where(and(...KEY_COLUMN_NAMES.map((name) => eq(cachedTiles[name], sql.placeholder(name)))))
    .prepare("find_cached_tile");
  return async (key) => (await statement.execute({ ...key }))[0];
}

export async function upsertCachedTile(database: Database, tile: CachedTileRow): Promise<void> {
  const { mediaType, sizeBytes, fetchedAt } = tile;
  await database
    .insert(cachedTiles)
    .values(tile)
    .onConflictDoUpdate({
      target: KEY_COLUMN_NAMES.map((name) => cachedTiles[name]),
      set: { mediaType, sizeBytes, fetchedAt, content: sql`excluded.content` },
    });
}

export async function deleteCachedTiles(database: Database, layerId: string): Promise<void> {
  await database.delete(cachedTiles).where(eq(cachedTiles.layerId, layerId));
}

/** Keeps the most recently fetched tiles that fit in `maxBytes`. */
export async function deleteOldestTiles(database: Database, maxBytes: number): Promise<void> {
  await database.execute(sql`
    delete from ${cachedTiles} where ctid = any (array (
      select row_id from (
        select ctid as row_id, sum(size_bytes) over (order by fetched_at desc rows unbounded preceding) as total_bytes
        from ${cachedTiles}
      ) as tiles
      where total_bytes > ${maxBytes}
    ))`);
}
