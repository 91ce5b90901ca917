import { randomUUID } from "node:crypto";
import type { Database } from "../../db/database.ts";
import { createNotFoundError, ProblemError } from "../../http/problem.ts";
import { selectLayers, updateLayer, type LayerRow } from "../layers/queries.ts";
import { toLayer } from "../layers/representations.ts";
import { lockOrganization } from "../organizations/queries.ts";
import type { ProjectionService } from "../projections/service.ts";
import { deleteCachedTiles } from "../tiles/queries.ts";
import { locateBookmarks, reprojectBookmarks } from "./bookmarks.ts";
import {
  deleteWebMap,
  findWebMap,
  insertWebMap,
  selectWebMaps,
  updateWebMap,
  type WebMapRow,
} from "./queries.ts";
import type { NewWebMap, WebMap, WebMapUpdate } from "./schemas.ts";

export async function getWebMapRow(database: Database, orgId: string, webMapId: string): Promise<WebMapRow> {
  const webMap = await findWebMap(database, orgId, webMapId);
  if (!webMap) throw createNotFoundError("web map", webMapId);
  return webMap;
}

/** Locks the organization, as every change to a map, a layer or a survey's map does, and reads the map. */
export async function getWebMapForUpdate(
  transaction: Database,
  orgId: string,
  webMapId: string,
): Promise<WebMapRow> {
  await lockOrganization(transaction, orgId);
  return getWebMapRow(transaction, orgId, webMapId);
}

async function reorderLayers(transaction: Database, webMapId: string, layerIds: string[]): Promise<void> {
  const layers = await selectLayers(transaction, [webMapId]);
  if (layers.length !== layerIds.length || !layers.every(({ id }) => layerIds.includes(id))) {
    throw new ProblemError(
      "invalid_request",
      `body.layerIds: expected the ids of the map's ${layers.length} layers`,
      { refusal: { reason: "layer_list_changed" } },
    );
  }
  for (const [drawingOrder, layerId] of layerIds.entries())
    await updateLayer(transaction, layerId, { drawingOrder });
}

export class WebMapService {
  constructor(
    private readonly database: Database,
    private readonly projectionService: ProjectionService,
    private readonly publicUrl: string,
  ) {}

  async listWebMaps(orgId: string): Promise<WebMap[]> {
    const webMaps = await selectWebMaps(this.database, orgId);
    const webMapIds = webMaps.map(({ id }) => id);
    const layers = await selectLayers(this.database, webMapIds);
    return webMaps.map((webMap) =>
      this.toWebMap(
        webMap,
        layers.filter(({ webMapId }) => webMapId === webMap.id),
      ),
    );
  }

  async getWebMap(orgId: string, webMapId: string): Promise<WebMap> {
    const webMap = await getWebMapRow(this.database, orgId, webMapId);
    return this.toWebMap(webMap, await selectLayers(this.database, [webMapId]));
  }

  async createWebMap(
    orgId: string,
    { title, projectionWkid, bookmarks: newBookmarks = [] }: NewWebMap,
  ): Promise<WebMap> {
    const bookmarks = await locateBookmarks(this.projectionService, newBookmarks, projectionWkid);
    const webMap = { id: randomUUID(), orgId, title, projectionWkid, bookmarks };
    await insertWebMap(this.database, webMap);
    return this.toWebMap(webMap, []);
  }

  async updateWebMap(orgId: string, webMapId: string, update: WebMapUpdate): Promise<WebMap> {
    // Before the transaction, which would otherwise hold its lock while GDAL starts.
    const projectionChanges = await this.getProjectionChanges(
      await getWebMapRow(this.database, orgId, webMapId),
      update,
    );
    await this.database.transaction(async (transaction) => {
      const webMap = await getWebMapForUpdate(transaction, orgId, webMapId);
      await updateWebMap(transaction, webMapId, {
        title: update.title ?? webMap.title,
        ...projectionChanges,
      });
      if (update.layerIds) await reorderLayers(transaction, webMapId, update.layerIds);
    });
    return this.getWebMap(orgId, webMapId);
  }

  deleteWebMap(orgId: string, webMapId: string): Promise<void> {
    return this.database.transaction(async (transaction) => {
      await getWebMapForUpdate(transaction, orgId, webMapId);
      for (const { id } of await selectLayers(transaction, [webMapId]))
        await deleteCachedTiles(transaction, id);
      await deleteWebMap(transaction, webMapId);
    });
  }

  /** The projection and the bookmarks are always written together, so that they cannot disagree. */
  private async getProjectionChanges(
    webMap: WebMapRow,
    { projectionWkid = webMap.projectionWkid, bookmarks }: WebMapUpdate,
  ): Promise<Pick<WebMapRow, "projectionWkid" | "bookmarks"> | undefined> {
    if (bookmarks) {
      return {
        projectionWkid,
        bookmarks: await locateBookmarks(this.projectionService, bookmarks, projectionWkid),
      };
    }
    if (projectionWkid === webMap.projectionWkid) return undefined;
    return {
      projectionWkid,
      bookmarks: await reprojectBookmarks(this.projectionService, webMap.bookmarks, projectionWkid),
    };
  }

  private toWebMap({ id, title, projectionWkid, bookmarks }: WebMapRow, layers: LayerRow[]): WebMap {
    return {
      id,
      title,
      projectionWkid,
      bookmarks,
      layers: layers.map((layer) => toLayer(layer, this.publicUrl)),
    };
  }
}
