import { and, eq, inArray, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { layerFeatures, layers } from "../../db/schema/web-maps.ts";

export type LayerRow = typeof layers.$inferSelect;

/** Returns the maps' layers, bottom first. */
export async function selectLayers(database: Database, webMapIds: string[]): Promise<LayerRow[]> {
  return database
    .select()
    .from(layers)
    .where(inArray(layers.webMapId, webMapIds))
    .orderBy(layers.drawingOrder);
}

export async function findLayer(
  database: Database,
  orgId: string,
  layerId: string,
): Promise<LayerRow | undefined> {
  const [layer] = await database
    .select()
    .from(layers)
    .where(and(eq(layers.orgId, orgId), eq(layers.id, layerId)));
  return layer;
}

export async function insertLayer(database: Database, layer: typeof layers.$inferInsert): Promise<void> {
  await database.insert(layers).values(layer);
}

export async function updateLayer(
  database: Database,
  layerId: string,
  changes: Partial<LayerRow>,
): Promise<void> {
  await database.update(layers).set(changes).where(eq(layers.id, layerId));
}

export async function deleteLayer(database: Database, layerId: string): Promise<void> {
  await database.delete(layers).where(eq(layers.id, layerId));
}

export async function findFeatures(database: Database, layerId: string): Promise<string | undefined> {
  const [row] = await database.select().from(layerFeatures).where(eq(layerFeatures.layerId, layerId));
  return row?.geojson;
}

export async function upsertFeatures(database: Database, layerId: string, geojson: string): Promise<void> {
  await database
    .insert(layerFeatures)
    .values({ layerId, geojson })
    .onConflictDoUpdate({ target: layerFeatures.layerId, set: { geojson: sql`excluded.geojson` } });
}

export async function deleteFeatures(database: Database, layerId: string): Promise<void> {
  await database.delete(layerFeatures).where(eq(layerFeatures.layerId, layerId));
}
