import type { IncomingHttpHeaders } from "node:http";
import sharp from "sharp";
import type { Extent, Point } from "../../src/modules/projections/geometry.ts";
import { getBaseUrl, startLoopbackServer } from "./loopback-server.ts";

interface SourceReply {
  status?: number;
  headers?: Record<string, string>;
  body?: Buffer | string;
}

export interface FakeSource {
  baseUrl: string;
  requests: { url: URL; headers: IncomingHttpHeaders }[];
  /** Replace it to change how the source answers. */
  createReply(url: URL): SourceReply | Promise<SourceReply>;
}

export async function startSource(createReply: FakeSource["createReply"]): Promise<FakeSource> {
  const source: FakeSource = { baseUrl: "", requests: [], createReply };
  const server = await startLoopbackServer(async (request, response) => {
    const url = new URL(request.url ?? "", source.baseUrl);
    source.requests.push({ url, headers: request.headers });
    const { status = 200, headers, body } = await source.createReply(url);
    response.writeHead(status, headers).end(body);
  });
  source.baseUrl = getBaseUrl(server);
  return source;
}

export function createImage(
  format: "png" | "jpeg" | "webp" | "gif" = "png",
  size = 256,
  color = "teal",
): Promise<Buffer> {
  return sharp({ create: { width: size, height: size, channels: 3, background: color } })
    .toFormat(format)
    .toBuffer();
}

export async function startXyzSource(): Promise<FakeSource> {
  const body = await createImage();
  return startSource(() => ({ body }));
}

/** A transparent image of `extent` with a dot at `marker`. */
function drawMarker([x, y]: Point, extent: Extent, width: number, height: number): Promise<Buffer> {
  const column = ((x - extent.xmin) / (extent.xmax - extent.xmin)) * width;
  const row = ((extent.ymax - y) / (extent.ymax - extent.ymin)) * height;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><circle cx="${column}" cy="${row}" r="4" fill="red"/></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

const DEFAULT_LAYER_NAME = "roads";
const WMS_FORMATS = ["image/jpeg", "image/png"];
const WMS_EXCEPTION = { body: "<ServiceExceptionReport/>" };

interface WmsOptions {
  version: "1.1.1" | "1.3.0";
  crsName: string;
  /** In `crsName`, easting first. */
  marker: Point;
  isNorthingFirst?: boolean;
  /** By default, "roads". */
  layerName?: string;
  /** West, south, east, north. */
  bounds?: number[];
}

/** The named layer inherits its coordinate system and bounds from two levels up. */
function createCapabilities(options: WmsOptions): string {
  const { version, crsName, layerName = DEFAULT_LAYER_NAME, bounds = [-180, -90, 180, 90] } = options;
  const [west, south, east, north] = bounds;
  const [rootName, inheritedElements] =
    version === "1.3.0"
      ? [
          "WMS_Capabilities",
          `<CRS>${crsName}</CRS><EX_GeographicBoundingBox>
             <westBoundLongitude>${west}</westBoundLongitude><eastBoundLongitude>${east}</eastBoundLongitude>
             <southBoundLatitude>${south}</southBoundLatitude><northBoundLatitude>${north}</northBoundLatitude>
           </EX_GeographicBoundingBox>`,
        ]
      : [
          "WMT_MS_Capabilities",
          `<SRS>${crsName}</SRS><LatLonBoundingBox minx="${west}" miny="${south}" maxx="${east}" maxy="${north}"/>`,
        ];
  const doctype = `<!DOCTYPE ${rootName} SYSTEM "capabilities.dtd" [ <!ELEMENT VendorSpecificCapabilities EMPTY> ]>`;
  return `<?xml version="1.0" encoding="UTF-8"?>${version === "1.1.1" ? doctype : ""}
    <${rootName} version="${version}"><Capability>
      <Request><GetMap><Format>${WMS_FORMATS.join("</Format><Format>")}</Format></GetMap></Request>
      <Layer><Title>All</Title>${inheritedElements}
        <Layer><Title>Transport</Title><Layer><Name>${layerName}</Name><Title>Roads</Title></Layer></Layer>
      </Layer>
    </Capability></${rootName}>`;
}

/** As the strictest servers read one: only a literal comma separates values, and "+" is not a space. */
function readListParameter({ search }: URL, name: string): string[] {
  const value = new RegExp(`[?&]${name}=([^&]*)`).exec(search)?.[1];
  return value?.split(",").map(decodeURIComponent) ?? [];
}

function isValidGetMapRequest(
  url: URL,
  { version, crsName, layerName = DEFAULT_LAYER_NAME }: WmsOptions,
): boolean {
  const { searchParams } = url;
  return (
    searchParams.get("REQUEST") === "GetMap" &&
    searchParams.get("VERSION") === version &&
    searchParams.get(version === "1.3.0" ? "CRS" : "SRS") === crsName &&
    searchParams.has("STYLES") &&
    WMS_FORMATS.includes(String(searchParams.get("FORMAT"))) &&
    readListParameter(url, "LAYERS")[0] === layerName &&
    readListParameter(url, "BBOX").length === 4
  );
}

export function startWmsSource(options: WmsOptions): Promise<FakeSource> {
  const { marker, isNorthingFirst } = options;
  return startSource(async (url) => {
    const { searchParams } = url;
    if (searchParams.get("SERVICE") !== "WMS") return WMS_EXCEPTION;
    if (searchParams.get("REQUEST") === "GetCapabilities") return { body: createCapabilities(options) };
    if (!isValidGetMapRequest(url, options)) return WMS_EXCEPTION;
    const box = readListParameter(url, "BBOX").map(Number);
    const [xmin, ymin, xmax, ymax] = isNorthingFirst ? [box[1], box[0], box[3], box[2]] : box;
    const [width, height] = [Number(searchParams.get("WIDTH")), Number(searchParams.get("HEIGHT"))];
    return { body: await drawMarker(marker, { xmin, ymin, xmax, ymax }, width, height) };
  });
}

export const MAP_SERVER_PATH = "/arcgis/rest/services/Town/MapServer";

/** `marker` is in Web Mercator. */
export function startDynamicArcgisSource(marker: Point): Promise<FakeSource> {
  const fullExtent = { xmin: 250_000, ymin: 310_000, xmax: 270_000, ymax: 320_000 };
  return startSource(async ({ pathname, searchParams }) => {
    if (pathname === MAP_SERVER_PATH) {
      return {
        body: JSON.stringify({ spatialReference: { wkid: 27700 }, singleFusedMapCache: false, fullExtent }),
      };
    }
    const isWebMercator = searchParams.get("bboxSR") === "3857" && searchParams.get("imageSR") === "3857";
    if (pathname !== `${MAP_SERVER_PATH}/export` || !isWebMercator) return { status: 400 };
    const [xmin, ymin, xmax, ymax] = String(searchParams.get("bbox")).split(",").map(Number);
    const [width, height] = String(searchParams.get("size")).split(",").map(Number);
    return { body: await drawMarker(marker, { xmin, ymin, xmax, ymax }, width, height) };
  });
}

const PIXELS_PER_METRE = 96 * 39.37;

interface CacheOptions {
  wkid: number;
  origin: Point;
  tileSize: number;
  resolutions: number[];
  /** The levels past this one are listed, and have no tiles. By default, every level has. */
  lastCachedLevel?: number;
  /** In `wkid`. */
  marker: Point;
}

export function startCachedArcgisSource({
  wkid,
  origin,
  tileSize,
  resolutions,
  lastCachedLevel = resolutions.length - 1,
  marker,
}: CacheOptions): Promise<FakeSource> {
  const lods = resolutions.map((resolution, level) => ({
    level,
    resolution,
    scale: resolution * PIXELS_PER_METRE,
  }));
  // A service rounds this differently from its levels' scales.
  const maxScale = Math.ceil(lods[lastCachedLevel].scale);
  const tileInfo = { rows: tileSize, cols: tileSize, origin: { x: origin[0], y: origin[1] }, lods };
  return startSource(async ({ pathname }) => {
    if (pathname === MAP_SERVER_PATH) {
      return {
        body: JSON.stringify({ spatialReference: { wkid }, singleFusedMapCache: true, tileInfo, maxScale }),
      };
    }
    const [level, row, column] = pathname.replace(`${MAP_SERVER_PATH}/tile/`, "").split("/").map(Number);
    if (level > lastCachedLevel) return { status: 404 };
    const size = resolutions[level] * tileSize;
    const [xmin, ymax] = [origin[0] + column * size, origin[1] - row * size];
    return {
      body: await drawMarker(
        marker,
        { xmin, ymin: ymax - size, xmax: xmin + size, ymax },
        tileSize,
        tileSize,
      ),
    };
  });
}
