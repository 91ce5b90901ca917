import { randomBytes, randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import type { Database } from "../../db/database.ts";
import { createNotFoundError, ProblemError } from "../../http/problem.ts";
import type { Workers } from "../../workers/worker-process.ts";
import { lockOrganization } from "../organizations/queries.ts";
import { deleteCachedTiles } from "../tiles/queries.ts";
import { getWebMapForUpdate, getWebMapRow } from "../web-maps/service.ts";
import {
  deleteFeatures,
  deleteLayer,
  findLayer,
  insertLayer,
  selectLayers,
  updateLayer,
  upsertFeatures,
  type LayerRow,
} from "./queries.ts";
import { toLayer } from "./representations.ts";
import { DEFAULT_MAX_ZOOM, type Layer, type LayerUpdate, type NewLayer } from "./schemas.ts";
import type { ResolvedSource, SourceResolver } from "./source-resolver.ts";

const MAX_LAYER_COUNT = 50;
const REVISION_BYTES = 6;

function generateRevision(): string {
  return randomBytes(REVISION_BYTES).toString("hex");
}

function assertZoomRange({ minZoom, maxZoom }: Pick<LayerRow, "minZoom" | "maxZoom">): void {
  if (minZoom > maxZoom)
    throw new ProblemError("invalid_request", `minZoom ${minZoom} exceeds maxZoom ${maxZoom}`);
}

function assertGeojsonLayer({ id, source }: LayerRow): void {
  if (source.type !== "geojson") {
    throw new ProblemError("invalid_request", `layer ${id} has source type ${source.type}, expected geojson`);
  }
}

async function getLayerRow(database: Database, orgId: string, layerId: string): Promise<LayerRow> {
  const layer = await findLayer(database, orgId, layerId);
  if (!layer) throw createNotFoundError("layer", layerId);
  return layer;
}

async function getLayerForUpdate(transaction: Database, orgId: string, layerId: string): Promise<LayerRow> {
  await lockOrganization(transaction, orgId);
  return getLayerRow(transaction, orgId, layerId);
}

/** A GeoJSON layer keeps its features, and so its bounds, for as long as it keeps its type. */
function applySource(layer: LayerRow, resolvedSource: ResolvedSource): LayerRow {
  const keepsFeatures = layer.source.type === "geojson" && resolvedSource.source.type === "geojson";
  return keepsFeatures
    ? { ...layer, ...resolvedSource, bounds: layer.bounds }
    : { ...layer, ...resolvedSource, featureCount: null, featuresSha256: null };
}

/** Credentials are left out, so that renewing a token does not discard the tiles that phones have saved. */
function listPixelInputs({ tileSource, bounds, featuresSha256 }: LayerRow): unknown[] {
  return [tileSource, bounds, featuresSha256];
}

async function storeLayer(
  transaction: Database,
  storedLayer: LayerRow,
  newLayer: LayerRow,
): Promise<LayerRow> {
  const keepsPixels = isDeepStrictEqual(listPixelInputs(storedLayer), listPixelInputs(newLayer));
  const layer = keepsPixels ? newLayer : { ...newLayer, revision: generateRevision() };
  await updateLayer(transaction, layer.id, layer);
  if (!keepsPixels) await deleteCachedTiles(transaction, layer.id);
  if (layer.featuresSha256 === null) await deleteFeatures(transaction, layer.id);
  return layer;
}

/** Sources are read and files parsed before a transaction opens, since either can take seconds. */
export class LayerService {
  constructor(
    private readonly database: Database,
    private readonly workers: Workers,
    private readonly sourceResolver: SourceResolver,
    private readonly publicUrl: string,
  ) {}

  async createLayer(orgId: string, webMapId: string, { source, ...newSettings }: NewLayer): Promise<Layer> {
    await getWebMapRow(this.database, orgId, webMapId);
    const settings = { minZoom: 0, maxZoom: DEFAULT_MAX_ZOOM, ...newSettings };
    assertZoomRange(settings);
    const resolvedSource = await this.sourceResolver.resolveSource(source);

    return this.database.transaction(async (transaction) => {
      await getWebMapForUpdate(transaction, orgId, webMapId);
      const otherLayers = await selectLayers(transaction, [webMapId]);
      if (otherLayers.length >= MAX_LAYER_COUNT) {
        throw new ProblemError(
          "invalid_request",
          `web map ${webMapId} has the limit of ${MAX_LAYER_COUNT} layers`,
          { refusal: { reason: "count_limit", maxCount: MAX_LAYER_COUNT } },
        );
      }
      const id = randomUUID();
      const drawingOrder = (otherLayers.at(-1)?.drawingOrder ?? 0) + 1;
      const revision = generateRevision();
      await insertLayer(transaction, {
        id,
        orgId,
        webMapId,
        drawingOrder,
        revision,
        ...settings,
        ...resolvedSource,
      });
      return toLayer(await getLayerRow(transaction, orgId, id), this.publicUrl);
    });
  }

  async updateLayer(orgId: string, layerId: string, { source, ...settings }: LayerUpdate): Promise<Layer> {
    const resolvedSource =
      source &&
      (await this.sourceResolver.resolveSource(source, await getLayerRow(this.database, orgId, layerId)));

    return this.database.transaction(async (transaction) => {
      const storedLayer = await getLayerForUpdate(transaction, orgId, layerId);
      const newLayer = {
        ...(resolvedSource ? applySource(storedLayer, resolvedSource) : storedLayer),
        ...settings,
      };
      assertZoomRange(newLayer);
      return toLayer(await storeLayer(transaction, storedLayer, newLayer), this.publicUrl);
    });
  }

  async replaceFeatures(orgId: string, layerId: string, file: Buffer): Promise<Layer> {
    assertGeojsonLayer(await getLayerRow(this.database, orgId, layerId));
    const { geojson, ...summary } = await this.workers.imports.runTask("parseFeatureFile", file);

    return this.database.transaction(async (transaction) => {
      const storedLayer = await getLayerForUpdate(transaction, orgId, layerId);
      assertGeojsonLayer(storedLayer);
      await upsertFeatures(transaction, layerId, geojson);
      return toLayer(
        await storeLayer(transaction, storedLayer, { ...storedLayer, ...summary }),
        this.publicUrl,
      );
    });
  }

  deleteLayer(orgId: string, layerId: string): Promise<void> {
    return this.database.transaction(async (transaction) => {
      await getLayerForUpdate(transaction, orgId, layerId);
      await deleteCachedTiles(transaction, layerId);
      await deleteLayer(transaction, layerId);
    });
  }
}
