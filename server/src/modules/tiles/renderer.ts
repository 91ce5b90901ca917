import pLimit from "p-limit";
import type { Database } from "../../db/database.ts";
import type { EncodedImage } from "../../http/file-route.ts";
import type { OutboundClient } from "../../http/outbound-client.ts";
import type { Workers } from "../../workers/worker-process.ts";
import { findFeatures } from "../layers/queries.ts";
import { SourceClient } from "../layers/source-client.ts";
import { WGS84_DEFINITION } from "../projections/coordinate-system.ts";
import type { Extent } from "../projections/geometry.ts";
import type { TileLayer } from "./access-queries.ts";
import { createExportUrl, fetchMosaic, findMatchingTileUrl } from "./arcgis-tiles.ts";
import { ControlGrid, listControlPositions } from "./control-grid.ts";
import { encodeTile, normalizeTile } from "./images.ts";
import { getTileExtent, TILE_SIZE_PIXELS, type PixelWindow, type TileAddress } from "./tile-grid.ts";
import { warpRaster, type SourceRaster } from "./warp.ts";
import { createGetMapUrl, fetchWmsRaster } from "./wms-tiles.ts";

const SUBDOMAINS = "abc";

type FetchRaster = (extent: Extent, resolution: number) => Promise<SourceRaster | null>;

function createXyzUrl(template: string, { z, x, y }: TileAddress): URL {
  return new URL(
    template
      .replaceAll("{z}", String(z))
      .replaceAll("{x}", String(x))
      .replaceAll("{y}", String(y))
      .replaceAll("{-y}", String(2 ** z - 1 - y))
      .replaceAll("{s}", SUBDOMAINS.charAt((x + y) % SUBDOMAINS.length)),
  );
}

async function fetchOptionalTile(sourceClient: SourceClient, url: URL): Promise<EncodedImage | null> {
  const content = await sourceClient.fetchOptionalContent(url);
  return content && normalizeTile(content);
}

/** Makes a layer's Web Mercator tiles, with no caching. Null means that there is nothing to draw. */
export class TileRenderer {
  /** One at a time, so that a layer's features are read from the database once. */
  private readonly limitFeatureTiles = pLimit(1);

  constructor(
    private readonly database: Database,
    private readonly workers: Workers,
    private readonly outboundClient: OutboundClient,
  ) {}

  async renderTile(layer: TileLayer, tile: TileAddress, window: PixelWindow): Promise<EncodedImage | null> {
    const source = layer.tileSource;
    const sourceClient = new SourceClient(this.outboundClient, layer.credentials);
    switch (source.type) {
      case "xyz":
        return fetchOptionalTile(sourceClient, createXyzUrl(source.url, tile));
      case "wms": {
        if (source.warpDefinition === null) {
          const url = createGetMapUrl(source, getTileExtent(tile), TILE_SIZE_PIXELS, TILE_SIZE_PIXELS);
          return normalizeTile(await sourceClient.fetchContent(url));
        }
        return this.warpTile(tile, window, source.warpDefinition, (extent, resolution) =>
          fetchWmsRaster(source, sourceClient, extent, resolution),
        );
      }
      case "arcgis_export":
        return normalizeTile(await sourceClient.fetchContent(createExportUrl(source.url, tile)));
      case "arcgis_cache": {
        const url = findMatchingTileUrl(source, tile);
        if (url) return fetchOptionalTile(sourceClient, url);
        return this.warpTile(tile, window, source.definition, (extent, resolution) =>
          fetchMosaic(source, sourceClient, extent, resolution),
        );
      }
      case "geojson":
        return this.limitFeatureTiles(() => this.drawFeatureTile(layer, tile, source.color));
    }
  }

  private async warpTile(
    tile: TileAddress,
    window: PixelWindow,
    sourceDefinition: string,
    fetchRaster: FetchRaster,
  ): Promise<EncodedImage | null> {
    const positions = listControlPositions(tile, window);
    const sourcePoints = await this.workers.maps.runTask(
      "transformPoints",
      positions,
      WGS84_DEFINITION,
      sourceDefinition,
    );
    const grid = new ControlGrid(tile, window, sourcePoints);
    const resolution = grid.findSourceResolution();
    const raster = resolution === undefined ? null : await fetchRaster(grid.getSourceExtent(), resolution);
    return raster && encodeTile(warpRaster(raster, grid));
  }

  private async drawFeatureTile(
    layer: TileLayer,
    tile: TileAddress,
    color: string,
  ): Promise<EncodedImage | null> {
    const request = { indexKey: `${layer.id}/${layer.revision}`, tile, color };
    let result = await this.workers.features.runTask("drawFeatureTile", request);
    if (result.type === "index_missing") {
      const geojson = await findFeatures(this.database, layer.id);
      result = await this.workers.features.runTask("drawFeatureTile", { ...request, geojson });
    }
    return result.type === "drawn" ? { mediaType: "image/png", content: result.png } : null;
  }
}
