import { and, eq } from "drizzle-orm";
import type { MapConfig } from "../../config.ts";
import type { Database } from "../../db/database.ts";
import { cachedTiles, layers } from "../../db/schema/web-maps.ts";
import { findConfiguredLayer } from "../layers/default-layer.ts";
import { getCacheRevision } from "../tiles/service.ts";

async function selectCacheRevisionsByLayerId(
  database: Database,
  config: MapConfig,
): Promise<Map<string, string>> {
  const storedLayers = await database
    .select({ id: layers.id, revision: layers.revision, credentials: layers.credentials })
    .from(layers);
  const defaultLayer = findConfiguredLayer(config);
  const allLayers = defaultLayer ? [...storedLayers, defaultLayer] : storedLayers;
  return new Map(allLayers.map((layer) => [layer.id, getCacheRevision(layer)]));
}

/**
 * Deletes the tiles that no request can reach: those of replaced credentials or a former default layer, and
 * those that were being rendered while their layer was changed or deleted.
 */
export async function deleteObsoleteTiles(database: Database, config: MapConfig): Promise<void> {
  // Read before the layers, so that a revision created in between is not taken for an obsolete one.
  const cachedRevisions = await database
    .selectDistinct({ layerId: cachedTiles.layerId, revision: cachedTiles.revision })
    .from(cachedTiles);
  const revisionsByLayerId = await selectCacheRevisionsByLayerId(database, config);
  for (const { layerId, revision } of cachedRevisions) {
    if (revisionsByLayerId.get(layerId) === revision) continue;
    await database
      .delete(cachedTiles)
      .where(and(eq(cachedTiles.layerId, layerId), eq(cachedTiles.revision, revision)));
  }
}
