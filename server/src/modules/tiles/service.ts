import { hash } from "node:crypto";
import type { Logger } from "pino";
import type { EncodedImage } from "../../http/file-route.ts";
import { ProblemError } from "../../http/problem.ts";
import type { TileLayer } from "./access-queries.ts";
import { formatTileKey, type TileCache } from "./cache.ts";
import type { TileKey } from "./queries.ts";
import { RenderQueue } from "./render-queue.ts";
import type { TileRenderer } from "./renderer.ts";
import { findDataWindow, type PixelWindow, type TileAddress } from "./tile-grid.ts";

const CREDENTIALS_HASH_LENGTH = 8;

/** Changes with the credentials too: some sources answer a wrong key with 404 or a watermarked image. */
export function getCacheRevision({
  revision,
  credentials,
}: Pick<TileLayer, "revision" | "credentials">): string {
  if (!credentials) return revision;
  return revision + hash("sha256", JSON.stringify(credentials)).slice(0, CREDENTIALS_HASH_LENGTH);
}

/** Layers on one host share a queue, since they hang together when the host does. */
function getQueueName({ id, tileSource }: TileLayer): string {
  return tileSource.type === "geojson" ? id : new URL(tileSource.url).host;
}

/** The caller has already checked access to the layer. */
export class TileService {
  private readonly renderQueue = new RenderQueue();
  private readonly pendingTiles = new Map<string, Promise<EncodedImage | null>>();

  constructor(
    private readonly logger: Logger,
    private readonly cache: TileCache,
    private readonly renderer: TileRenderer,
  ) {}

  /** Returns null when the layer has nothing to draw there. */
  async getTile(layer: TileLayer, tile: TileAddress): Promise<EncodedImage | null> {
    const window = findDataWindow(tile, layer.bounds);
    if (!window || tile.z < layer.minZoom || tile.z > layer.maxZoom) return null;

    // Concurrent requests for one tile share one result.
    const key = { layerId: layer.id, revision: getCacheRevision(layer), ...tile };
    const pendingKey = formatTileKey(key);
    const pendingTile =
      this.pendingTiles.get(pendingKey) ??
      this.loadTile(layer, key, window).finally(() => this.pendingTiles.delete(pendingKey));
    this.pendingTiles.set(pendingKey, pendingTile);
    return pendingTile;
  }

  private async loadTile(layer: TileLayer, key: TileKey, window: PixelWindow): Promise<EncodedImage | null> {
    const cachedTile = await this.cache.findTile(key);
    if (cachedTile && !cachedTile.isExpired) return cachedTile.image;
    try {
      const image = await this.renderQueue.runTask(getQueueName(layer), () =>
        this.renderer.renderTile(layer, key, window),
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
