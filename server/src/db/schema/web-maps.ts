import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import type { SourceCredentials } from "../../modules/layers/credentials.ts";
import type { LayerSource } from "../../modules/layers/schemas.ts";
import type { Bounds } from "../../modules/projections/schemas.ts";
import type { TileSource } from "../../modules/tiles/tile-source.ts";
import type { MapBookmark } from "../../modules/web-maps/schemas.ts";
import { organizations } from "./accounts.ts";
import { bytea, TIMESTAMP_OPTIONS } from "./columns.ts";

export const webMaps = pgTable(
  "web_maps",
  {
    id: uuid().primaryKey(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    title: text().notNull(),
    projectionWkid: integer().notNull(),
    bookmarks: jsonb().$type<MapBookmark[]>().notNull(),
  },
  (table) => [index().on(table.orgId)],
);

export const layers = pgTable(
  "layers",
  {
    id: uuid().primaryKey(),
    /** Repeats the web map's, so that a tile request reads one row. */
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    webMapId: uuid()
      .notNull()
      .references(() => webMaps.id, { onDelete: "cascade" }),
    /** The lowest is drawn first. */
    drawingOrder: integer().notNull(),
    title: text().notNull(),
    visible: boolean().notNull().default(true),
    isBaseLayer: boolean().notNull().default(false),
    opacity: doublePrecision().notNull().default(1),
    attribution: text(),
    allowsDownload: boolean().notNull().default(false),
    isPublic: boolean().notNull().default(false),
    minZoom: integer().notNull(),
    maxZoom: integer().notNull(),
    /** What the admin entered, without credentials. */
    source: jsonb().$type<LayerSource>().notNull(),
    credentials: jsonb().$type<SourceCredentials>(),
    /** How tiles are made, from what the source's service described when `source` was saved. */
    tileSource: jsonb().$type<TileSource>().notNull(),
    bounds: jsonb().$type<Bounds>(),
    revision: text().notNull(),
    featureCount: integer(),
    featuresSha256: text(),
  },
  (table) => [index().on(table.webMapId)],
);

export const layerFeatures = pgTable("layer_features", {
  layerId: uuid()
    .primaryKey()
    .references(() => layers.id, { onDelete: "cascade" }),
  /** A WGS 84 FeatureCollection. Text, so that only a worker process parses it. */
  geojson: text().notNull(),
});

/** Unlogged by its migration: every row can be fetched again. */
export const cachedTiles = pgTable(
  "cached_tiles",
  {
    /** Not a foreign key, because the operator's default layer has no row. */
    layerId: text().notNull(),
    revision: text().notNull(),
    z: integer().notNull(),
    x: integer().notNull(),
    y: integer().notNull(),
    /** Both are null for a tile with nothing to draw. */
    mediaType: text(),
    content: bytea(),
    sizeBytes: integer().notNull(),
    fetchedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [primaryKey({ columns: [table.layerId, table.revision, table.z, table.x, table.y] })],
);
