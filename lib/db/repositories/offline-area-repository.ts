import { and, between, eq, inArray, ne, not, sql, type SQL } from "drizzle-orm";
import type { Database, QueryBuilder } from "../database";
import { offlineAreaRanges, offlineAreas, tiles } from "../map-schema";
import { isTileInArea } from "./tile-repository";

export type StoredArea = typeof offlineAreas.$inferSelect;
export type AreaRange = Omit<typeof offlineAreaRanges.$inferSelect, "areaId">;
export type AreaProgress = Pick<StoredArea, "savedTileCount" | "sizeBytes">;
type AreaChanges = Partial<Pick<StoredArea, "state" | "failure" | "surveyId"> & AreaProgress>;

function matchAreaTiles(areaId: string): SQL | undefined {
  const ranges = offlineAreaRanges;
  return and(
    eq(ranges.areaId, areaId),
    eq(tiles.tileSetId, ranges.tileSetId),
    eq(tiles.z, ranges.z),
    between(tiles.x, ranges.minX, ranges.maxX),
    between(tiles.y, ranges.minY, ranges.maxY),
    ne(tiles.state, "pending"),
  );
}

/** CROSS JOIN makes SQLite start from the ranges instead of scanning `tiles`. */
function isStoredInArea(db: QueryBuilder, areaId: string): SQL {
  const rowIds = db
    .select({ rowId: sql`${tiles}.rowid` })
    .from(offlineAreaRanges)
    .crossJoin(tiles)
    .where(matchAreaTiles(areaId));
  return inArray(sql`rowid`, rowIds);
}

/** Gives `state` to the area's tiles that no other area includes, and deletes its ranges. */
async function releaseTiles(db: QueryBuilder, areaId: string, state: "viewed" | "pending"): Promise<void> {
  const isInOtherArea = isTileInArea(tiles, ne(offlineAreaRanges.areaId, areaId));
  await db
    .update(tiles)
    .set({ state })
    .where(and(isStoredInArea(db, areaId), not(isInOtherArea)));
  await db.delete(offlineAreaRanges).where(eq(offlineAreaRanges.areaId, areaId));
}

export class OfflineAreaRepository {
  constructor(private readonly database: Database) {}

  /** The areas of `accountId`, or else of every account, oldest first. */
  listAreas(accountId?: string): Promise<StoredArea[]> {
    return this.database.runQuery((db) =>
      db
        .select()
        .from(offlineAreas)
        .where(accountId ? eq(offlineAreas.accountId, accountId) : undefined)
        .orderBy(sql`rowid`),
    );
  }

  async findAreaById(areaId: string): Promise<StoredArea | undefined> {
    const [area] = await this.database.runQuery((db) =>
      db.select().from(offlineAreas).where(eq(offlineAreas.id, areaId)),
    );
    return area;
  }

  /** Overview levels first. */
  listRanges(areaId: string): Promise<AreaRange[]> {
    return this.database.runQuery((db) =>
      db
        .select()
        .from(offlineAreaRanges)
        .where(eq(offlineAreaRanges.areaId, areaId))
        .orderBy(offlineAreaRanges.z),
    );
  }

  /** Replaces the area's ranges and pins the stored tiles in them, whatever their revision. */
  upsertArea(area: typeof offlineAreas.$inferInsert, ranges: AreaRange[]): Promise<void> {
    return this.database.runTransaction(async (db) => {
      await releaseTiles(db, area.id, "viewed");
      await db.insert(offlineAreas).values(area).onConflictDoUpdate({ target: offlineAreas.id, set: area });
      if (ranges.length === 0) return;
      await db.insert(offlineAreaRanges).values(ranges.map((range) => ({ ...range, areaId: area.id })));
      await db.update(tiles).set({ state: "pinned" }).where(isStoredInArea(db, area.id));
    });
  }

  async updateArea(areaId: string, changes: AreaChanges): Promise<void> {
    await this.database.runQuery((db) =>
      db.update(offlineAreas).set(changes).where(eq(offlineAreas.id, areaId)),
    );
  }

  /** Does nothing to an area that has been paused, has failed or is complete. */
  async updateActiveArea(areaId: string, changes: AreaChanges): Promise<void> {
    await this.database.runQuery((db) =>
      db
        .update(offlineAreas)
        .set(changes)
        .where(and(eq(offlineAreas.id, areaId), eq(offlineAreas.state, "active"))),
    );
  }

  /** Counts the tiles that have the area's revision, and stores and returns the result. */
  recountArea(areaId: string): Promise<AreaProgress> {
    return this.database.runQuery(async (db) => {
      const isCurrent = eq(tiles.revision, offlineAreaRanges.revision);
      const [progress = { savedTileCount: 0, sizeBytes: 0 }] = await db
        .select({
          savedTileCount: sql<number>`count(*)`,
          sizeBytes: sql<number>`total(${tiles.sizeBytes})`,
        })
        .from(offlineAreaRanges)
        .crossJoin(tiles)
        .where(and(matchAreaTiles(areaId), isCurrent));
      await db.update(offlineAreas).set(progress).where(eq(offlineAreas.id, areaId));
      return progress;
    });
  }

  /** Marks the tiles that no other area includes as pending, for the cache to delete. */
  deleteArea(areaId: string): Promise<void> {
    return this.database.runTransaction(async (db) => {
      await releaseTiles(db, areaId, "pending");
      await db.delete(offlineAreas).where(eq(offlineAreas.id, areaId));
    });
  }
}
