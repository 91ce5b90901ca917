import { z } from "zod";
import {
  limitToUsableBounds,
  WEB_MERCATOR_WKID,
  type CoordinateSystem,
} from "../projections/coordinate-system.ts";
import type { Bounds } from "../projections/schemas.ts";
import type { ProjectionService } from "../projections/service.ts";
import type { ArcgisCacheTileSource, TileSource } from "../tiles/tile-source.ts";
import { setQueryParameters } from "./query-parameters.ts";
import type { SourceClient } from "./source-client.ts";
import { createInvalidSourceError } from "./source-errors.ts";

const MAX_TILE_SIZE_PIXELS = 1024;
const MAX_LEVEL_COUNT = 100;
const MAX_WKT_LENGTH = 10_000;
/** A service rounds `maxScale` differently from its levels' scales. */
const SCALE_TOLERANCE_RATIO = 0.01;

const spatialReferenceSchema = z.object({
  wkid: z.int32().optional(),
  latestWkid: z.int32().optional(),
  wkt: z.string().max(MAX_WKT_LENGTH).optional(),
});

const extentSchema = z.object({
  xmin: z.number(),
  ymin: z.number(),
  xmax: z.number(),
  ymax: z.number(),
  spatialReference: spatialReferenceSchema.optional(),
});

const tileSizeSchema = z.int().positive().max(MAX_TILE_SIZE_PIXELS);

const serviceSchema = z.object({
  spatialReference: spatialReferenceSchema,
  // An empty service writes "NaN" for each edge.
  fullExtent: extentSchema.optional().catch(undefined),
  singleFusedMapCache: z.boolean().optional(),
  minLOD: z.int().optional(),
  maxLOD: z.int().optional(),
  maxScale: z.number().nullish(),
  tileInfo: z
    .object({
      rows: tileSizeSchema,
      cols: tileSizeSchema,
      origin: z.object({ x: z.number(), y: z.number() }),
      spatialReference: spatialReferenceSchema.optional(),
      lods: z
        .array(z.object({ level: z.int(), resolution: z.number().positive(), scale: z.number().optional() }))
        .min(1)
        .max(MAX_LEVEL_COUNT),
    })
    .nullish(),
});

const errorReplySchema = z.object({ error: z.object({ code: z.int() }) });

type MapService = z.output<typeof serviceSchema>;

function parseJson(content: Buffer): unknown {
  try {
    return JSON.parse(content.toString());
  } catch {
    throw createInvalidSourceError("source.url: the service's description is not JSON", {
      reason: "not_arcgis",
    });
  }
}

async function fetchService(url: string, sourceClient: SourceClient): Promise<MapService> {
  if (!/\/MapServer\/?$/i.test(new URL(url).pathname)) {
    throw createInvalidSourceError("source.url: expected a path that ends in /MapServer", {
      reason: "arcgis_invalid_path",
    });
  }
  const reply = parseJson(await sourceClient.fetchContent(setQueryParameters(url, { f: "json" })));
  // ArcGIS reports an error with status 200.
  const errorCode = errorReplySchema.safeParse(reply).data?.error.code;
  if (errorCode !== undefined) {
    throw createInvalidSourceError(
      `source.url: ArcGIS answered with error ${errorCode} (498 and 499 ask for a valid token)`,
      { reason: "arcgis_error", status: errorCode },
    );
  }
  // Unlike safeParse, validate does not collect an issue for each of millions of invalid levels.
  if (!serviceSchema.validate(reply))
    throw createInvalidSourceError("source.url: reply does not describe a map service", {
      reason: "not_arcgis",
    });
  return serviceSchema.parse(reply);
}

async function findCoordinateSystem(
  { wkid, latestWkid = wkid, wkt }: z.output<typeof spatialReferenceSchema>,
  projectionService: ProjectionService,
): Promise<CoordinateSystem | undefined> {
  if (latestWkid !== undefined) return projectionService.findCoordinateSystem(latestWkid);
  return wkt === undefined ? undefined : projectionService.findCoordinateSystemByWkt(wkt);
}

async function getBounds(
  { fullExtent, spatialReference }: MapService,
  projectionService: ProjectionService,
): Promise<Bounds | null> {
  if (!fullExtent) return null;
  const coordinateSystem = await findCoordinateSystem(
    fullExtent.spatialReference ?? spatialReference,
    projectionService,
  );
  return (
    (coordinateSystem && (await projectionService.convertToBounds(fullExtent, coordinateSystem))) ?? null
  );
}

/** `lods` lists the whole tiling scheme, of which a service often caches only a range. */
function listCachedLevels(service: MapService): ArcgisCacheTileSource["levels"] {
  const { tileInfo, minLOD = 0, maxLOD = Infinity, maxScale } = service;
  const finestScale = (maxScale ?? 0) * (1 - SCALE_TOLERANCE_RATIO);
  return (tileInfo?.lods ?? [])
    .filter(({ level, scale = Infinity }) => level >= minLOD && level <= maxLOD && scale >= finestScale)
    .map(({ level, resolution }) => ({ level, resolution }));
}

/** A cached service is read by its tiles, since many allow nothing else. Any other draws in Web Mercator. */
export async function inspectArcgisService(
  url: string,
  sourceClient: SourceClient,
  projectionService: ProjectionService,
): Promise<{ tileSource: TileSource; bounds: Bounds | null }> {
  const service = await fetchService(url, sourceClient);
  const bounds = await getBounds(service, projectionService);
  const { singleFusedMapCache, tileInfo } = service;
  if (!singleFusedMapCache || !tileInfo) return { tileSource: { type: "arcgis_export", url }, bounds };

  const coordinateSystem = await findCoordinateSystem(
    tileInfo.spatialReference ?? service.spatialReference,
    projectionService,
  );
  if (!coordinateSystem)
    throw createInvalidSourceError("source.url: the tiles' spatial reference is not supported", {
      reason: "arcgis_unknown_projection",
    });
  return {
    tileSource: {
      type: "arcgis_cache",
      url,
      definition: coordinateSystem.definition,
      isWebMercator: coordinateSystem.epsgCode === WEB_MERCATOR_WKID,
      origin: [tileInfo.origin.x, tileInfo.origin.y],
      tileWidth: tileInfo.cols,
      tileHeight: tileInfo.rows,
      levels: listCachedLevels(service),
    },
    bounds: limitToUsableBounds(bounds, coordinateSystem),
  };
}
