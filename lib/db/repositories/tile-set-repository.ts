import { and, avg, count, eq, gt, inArray, ne, sql } from "drizzle-orm";
import type { Database } from "../database";
import { tiles, tileSets } from "../map-schema";

export type TileSet = typeof tileSets.$inferSelect;

const SIZE_SAMPLE_TILE_COUNT = 500;

export class TileSetRepository {
  constructor(private readonly database: Database) {}

  getOrInsertTileSetId(accountId: string, layerId: string): Promise<number> {
    return this.database.runQuery(async (db) => {
      const [storedTileSet] = await db
        .select()
        .from(tileSets)
        .where(and(eq(tileSets.accountId, accountId), eq(tileSets.layerId, layerId)));
      if (storedTileSet) return storedTileSet.id;
      const [tileSet] = await db.insert(tileSets).values({ accountId, layerId }).returning();
      if (!tileSet) throw new Error(`insert of the tile set with layerId ${layerId} returned no row`);
      return tileSet.id;
    });
  }

  /** The tile sets of `accountId`, or else of every account. */
  listTileSets(accountId?: string): Promise<TileSet[]> {
    return this.database.runQuery((db) =>
      db
        .select()
        .from(tileSets)
        .where(accountId ? eq(tileSets.accountId, accountId) : undefined),
    );
  }

  /** Deletes their tile rows and area ranges too. */
  async deleteTileSets(tileSetIds: number[]): Promise<void> {
    await this.database.runQuery((db) => db.delete(tileSets).where(inArray(tileSets.id, tileSetIds)));
  }

  /** Deletes the rows that claim a file, and returns whether there were any. */
  deleteRowsWithFiles(tileSetId: number): Promise<boolean> {
    return this.database.runQuery(async (db) => {
      const hasFile = and(eq(tiles.tileSetId, tileSetId), gt(tiles.sizeBytes, 0));
      if ((await db.$count(tiles, hasFile)) === 0) return false;
      await db.delete(tiles).where(hasFile);
      return true;
    });
  }

  /** Samples the most detailed stored tiles, since an area consists mostly of those. Empty tiles count. */
  async sampleTileSizes(tileSetId: number): Promise<{ tileCount: number; meanBytes: number }> {
    const [sample] = await this.database.runQuery((db) => {
      const sampledTiles = db
        .select({ sizeBytes: tiles.sizeBytes })
        .from(tiles)
        .where(and(eq(tiles.tileSetId, tileSetId), ne(tiles.state, "pending")))
        .orderBy(sql`${tiles.z} desc`)
        .limit(SIZE_SAMPLE_TILE_COUNT)
        .as("sampled_tiles");
      return db.select({ tileCount: count(), meanBytes: avg(sampledTiles.sizeBytes) }).from(sampledTiles);
    });
    return { tileCount: sample?.tileCount ?? 0, meanBytes: Number(sample?.meanBytes ?? 0) };
  }
}
