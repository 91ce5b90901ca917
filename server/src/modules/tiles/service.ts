import type { Logger } from "pino";
import type { MapConfig } from "../../config.ts";
import type { Database } from "../../db/database.ts";
import type { EncodedImage } from "../../http/file-route.ts";
import { createNotFoundError, ProblemError } from "../../http/problem.ts";
import { DEFAULT_LAYER_ID, findDefaultLayer } from "../layers/default-layer.ts";
import { prepareFindLayer, type FindLayer } from "../layers/queries.ts";
import type { ServedLayer } from "../layers/representations.ts";
import type { MapViewer } from "../web-maps/map-viewer.ts";
import { formatTileKey, type TileCache } from "./cache.ts";
import { RenderQueue } from "./render-queue.ts";
import type { TileRenderer } from "./renderer.ts";
import { findDataWindow, type PixelWindow, type TileAddress } from "./tile-grid.ts";

export class TileService {
  private readonly findLayer: FindLayer;
  private readonly renderQueue = new RenderQueue();
  private readonly pendingTiles = new Map<string, Promise<EncodedImage | null>>();

  constructor(
    database: Database,
    private readonly config: MapConfig,
    private readonly logger: Logger,
    private readonly cache: TileCache,
    private readonly renderer: TileRenderer,
  ) {
    this.findLayer = prepareFindLayer(database);
  }

  /** Returns null when the layer has nothing to draw there. */
  async getTile(viewer: MapViewer, layerId: string, tile: TileAddress): Promise<EncodedImage | null> {
    const layer = await this.findVisibleLayer(viewer, layerId);
    if (!layer) throw createNotFoundError("layer", layerId);
    const window = findDataWindow(tile, layer.bounds);
    if (!window || tile.z < layer.minZoom || tile.z > layer.maxZoom) return null;

    // Concurrent requests for one tile share one result.
    const pendingKey = formatTileKey({ layerId, revision: layer.revision, ...tile });
    const pendingTile =
      this.pendingTiles.get(pendingKey) ??
      this.loadTile(layer, tile, window).finally(() => this.pendingTiles.delete(pendingKey));
    this.pendingTiles.set(pendingKey, pendingTile);
    return pendingTile;
  }

  private async findVisibleLayer(viewer: MapViewer, layerId: string): Promise<ServedLayer | undefined> {
    if (layerId === DEFAULT_LAYER_ID) return findDefaultLayer(this.config, viewer);
    const layer = await this.findLayer(viewer.orgId, layerId);
    if (viewer.type === "member") return layer;
    return layer?.isPublic && layer.webMapId === viewer.webMapId ? layer : undefined;
  }

  private async loadTile(
    layer: ServedLayer,
    tile: TileAddress,
    window: PixelWindow,
  ): Promise<EncodedImage | null> {
    const key = { layerId: layer.id, revision: layer.revision, ...tile };
    const cachedTile = await this.cache.findTile(key);
    if (cachedTile && !cachedTile.isExpired) return cachedTile.image;
    try {
      const image = await this.renderQueue.runTask(layer.id, () =>
        this.renderer.renderTile(layer, tile, window),
      );
      await this.cache.storeTile(key, image);
      return image;
    } catch (error) {
      if (!cachedTile || !(error instanceof ProblemError)) throw error;
      this.logger.warn({ error, layerId: layer.id }, "tile not refreshed; serving the expired one");
      return cachedTile.image;
    }
  }
}
