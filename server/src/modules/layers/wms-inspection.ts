import { limitToUsableBounds, WGS84_DEFINITION } from "../projections/coordinate-system.ts";
import type { Bounds } from "../projections/schemas.ts";
import type { ProjectionService } from "../projections/service.ts";
import type { WmsTileSource } from "../tiles/tile-source.ts";
import { createInvalidSourceError } from "./source-errors.ts";
import type { WmsCapabilities } from "./wms-capabilities.ts";

const WEB_MERCATOR_CRS_NAMES = [
  "EPSG:3857",
  "EPSG:900913",
  "EPSG:102100",
  "ESRI:102100",
  "EPSG:3785",
  "EPSG:102113",
];
/** WGS 84 with longitude first in every version. */
const LONGITUDE_FIRST_CRS_NAME = "CRS:84";
const PREFERRED_FORMATS = [
  "image/png",
  "image/png; mode=8bit",
  "image/png8",
  "image/webp",
  "image/gif",
  "image/jpeg",
];
const MAX_TRIED_CRS_COUNT = 20;

type CrsChoice = Pick<WmsTileSource, "crsName" | "isNorthingFirst" | "warpDefinition"> & {
  bounds: Bounds | null;
};

/** Takes Web Mercator if it is offered, and otherwise the first coordinate system that GDAL knows. */
async function chooseCrs(
  { crsNames, version, bounds }: WmsCapabilities,
  projectionService: ProjectionService,
): Promise<CrsChoice> {
  const webMercatorName = WEB_MERCATOR_CRS_NAMES.find((name) => crsNames.includes(name));
  if (webMercatorName)
    return { crsName: webMercatorName, isNorthingFirst: false, warpDefinition: null, bounds };

  const triedNames = crsNames.slice(0, MAX_TRIED_CRS_COUNT);
  for (const crsName of triedNames) {
    if (crsName === LONGITUDE_FIRST_CRS_NAME)
      return { crsName, isNorthingFirst: false, warpDefinition: WGS84_DEFINITION, bounds };
    const code = /^(?:EPSG|ESRI):(\d{1,9})$/.exec(crsName)?.[1];
    const coordinateSystem = code && (await projectionService.findCoordinateSystem(Number(code)));
    if (!coordinateSystem) continue;
    return {
      crsName,
      isNorthingFirst: version === "1.3.0" && coordinateSystem.isNorthingFirst,
      warpDefinition: coordinateSystem.definition,
      bounds: limitToUsableBounds(bounds, coordinateSystem),
    };
  }
  throw createInvalidSourceError(
    `source.layerNames: the layers share no supported coordinate system; they share [${triedNames.join(", ")}]`,
    { reason: "wms_no_shared_projection" },
  );
}

export async function createWmsTileSource(
  { url, layerNames }: { url: string; layerNames: string[] },
  capabilities: WmsCapabilities,
  projectionService: ProjectionService,
): Promise<{ tileSource: WmsTileSource; bounds: Bounds | null }> {
  const { version, formats } = capabilities;
  const { bounds, ...crsChoice } = await chooseCrs(capabilities, projectionService);
  const format = PREFERRED_FORMATS.find((candidate) => formats.includes(candidate)) ?? "image/png";
  return { tileSource: { type: "wms", url, layerNames, version, format, ...crsChoice }, bounds };
}
