import { index, integer, primaryKey, sqliteTable, text, unique } from "drizzle-orm/sqlite-core";
import type { RequestFailure } from "@/lib/api/request-failure";
import type { Bounds } from "@/lib/geo/web-mercator";
import { accounts } from "./schema";

/** One layer's tiles for one account. `id` names the directory in the `TileStore` and is never reused. */
export const tileSets = sqliteTable(
  "tile_sets",
  {
    id: integer().primaryKey({ autoIncrement: true }),
    accountId: text()
      .notNull()
      .references(() => accounts.id),
    layerId: text().notNull(),
  },
  (table) => [unique().on(table.accountId, table.layerId)],
);

/** The index of the `TileStore`. Every file has a row. */
export const tiles = sqliteTable(
  "tiles",
  {
    tileSetId: integer()
      .notNull()
      .references(() => tileSets.id, { onDelete: "cascade" }),
    z: integer().notNull(),
    x: integer().notNull(),
    y: integer().notNull(),
    /**
     * `viewed` tiles can be evicted and `pinned` ones belong to an offline area. A `pending` tile's file is
     * being written or deleted, so it may or may not exist.
     */
    state: text({ enum: ["pending", "viewed", "pinned"] }).notNull(),
    /** The layer's revision at download. A later revision overwrites the file in place. */
    revision: text().notNull(),
    /** 0 where the layer has nothing to draw. Such a tile has no file. */
    sizeBytes: integer().notNull(),
    fetchedAt: text().notNull(),
    usedAt: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.tileSetId, table.z, table.x, table.y] }),
    index("tiles_by_use").on(table.state, table.usedAt, table.sizeBytes),
  ],
);

export const offlineAreas = sqliteTable("offline_areas", {
  id: text().primaryKey(),
  accountId: text()
    .notNull()
    .references(() => accounts.id),
  /** The survey whose web map and public code the download uses. */
  surveyId: text().notNull(),
  name: text().notNull(),
  bounds: text({ mode: "json" }).$type<Bounds>().notNull(),
  createdAt: text().notNull(),
  /** An `active` area downloads whenever it can. */
  state: text({ enum: ["active", "paused", "failed", "complete"] }).notNull(),
  failure: text({ mode: "json" }).$type<RequestFailure>(),
  /** The revision of each layer that the area saves, by layer id. */
  layerRevisions: text({ mode: "json" }).$type<Record<string, string>>().notNull(),
  tileCount: integer().notNull(),
  savedTileCount: integer().notNull().default(0),
  sizeBytes: integer().notNull().default(0),
});

/** The rectangles of tiles that an area consists of. All four limits are inclusive. */
export const offlineAreaRanges = sqliteTable(
  "offline_area_ranges",
  {
    areaId: text()
      .notNull()
      .references(() => offlineAreas.id, { onDelete: "cascade" }),
    tileSetId: integer()
      .notNull()
      .references(() => tileSets.id, { onDelete: "cascade" }),
    revision: text().notNull(),
    z: integer().notNull(),
    minX: integer().notNull(),
    maxX: integer().notNull(),
    minY: integer().notNull(),
    maxY: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.areaId, table.tileSetId, table.z, table.minX] }),
    index("offline_area_ranges_by_level").on(table.tileSetId, table.z),
  ],
);
