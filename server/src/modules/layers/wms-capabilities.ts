import { isUtf8 } from "node:buffer";
import { decodeXML } from "entities/decode";
import { XMLParser } from "fast-xml-parser";
import { z } from "zod";
import { normalizeBounds, unwrapEast } from "../projections/geometry.ts";
import type { Bounds } from "../projections/schemas.ts";
import { createInvalidSourceError } from "./source-errors.ts";

const MAX_LISTED_NAME_COUNT = 20;
const LIST_ELEMENT_NAMES = ["Layer", "CRS", "SRS", "Format"];

const degreesSchema = z.coerce.number();

const layerElementSchema = z.object({
  Name: z.string().optional(),
  CRS: z.array(z.string()).default([]),
  SRS: z.array(z.string()).default([]),
  EX_GeographicBoundingBox: z.unknown().optional(),
  LatLonBoundingBox: z.unknown().optional(),
  Layer: z.array(z.unknown()).default([]),
});

const boundingBoxSchema = z.union([
  z
    .object({
      westBoundLongitude: degreesSchema,
      southBoundLatitude: degreesSchema,
      eastBoundLongitude: degreesSchema,
      northBoundLatitude: degreesSchema,
    })
    .transform((box) => ({
      west: box.westBoundLongitude,
      south: box.southBoundLatitude,
      east: box.eastBoundLongitude,
      north: box.northBoundLatitude,
    })),
  z
    .object({ minx: degreesSchema, miny: degreesSchema, maxx: degreesSchema, maxy: degreesSchema })
    .transform((box) => ({ west: box.minx, south: box.miny, east: box.maxx, north: box.maxy })),
]);

const rootElementSchema = z.object({
  version: z.string().regex(/^\d\.\d\.\d$/),
  Capability: z.object({
    Request: z.object({ GetMap: z.object({ Format: z.array(z.string()) }).optional() }).optional(),
    Layer: z.array(z.unknown()),
  }),
});

const documentSchema = z.object({
  WMS_Capabilities: rootElementSchema.optional(),
  WMT_MS_Capabilities: rootElementSchema.optional(),
});

interface WmsLayer {
  crsNames: string[];
  bounds: Bounds | null;
}

export interface WmsCapabilities extends WmsLayer {
  version: string;
  formats: string[];
}

/** Returns null for a missing box, and for the empty or projected ones that misconfigured servers declare. */
function parseBoundingBox(element: unknown): Bounds | null {
  const { data: bounds } = boundingBoxSchema.safeParse(element);
  if (!bounds || bounds.south >= bounds.north || bounds.south >= 90 || bounds.north <= -90) return null;
  return normalizeBounds({ ...bounds, east: unwrapEast(bounds) });
}

/** A layer adds to its ancestors' coordinate systems, and replaces their bounding box. */
function* iterateNamedLayers(elements: unknown[], parent: WmsLayer): Iterable<[string, WmsLayer]> {
  for (const element of elements) {
    const { data } = layerElementSchema.safeParse(element);
    if (!data) continue;
    // Before 1.1.1, one element lists several, separated by spaces.
    const ownCrsNames = [...data.CRS, ...data.SRS].flatMap((names) => names.toUpperCase().split(/\s+/));
    const layer = {
      crsNames: ownCrsNames.length > 0 ? [...ownCrsNames, ...parent.crsNames] : parent.crsNames,
      bounds: parseBoundingBox(data.EX_GeographicBoundingBox ?? data.LatLonBoundingBox) ?? parent.bounds,
    };
    if (data.Name) yield [data.Name, layer];
    yield* iterateNamedLayers(data.Layer, layer);
  }
}

/** Valid UTF-8 overrides the declaration, which is often a server's default. */
function decodeDocument(content: Uint8Array): string {
  const text = new TextDecoder().decode(content);
  const declaredEncoding = /^<\?xml [^>]*encoding=["']([\w-]+)/.exec(text)?.[1];
  return isUtf8(content) ? text : new TextDecoder(declaredEncoding).decode(content);
}

function parseRootElement(content: Uint8Array): z.output<typeof rootElementSchema> | undefined {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: "",
    removeNSPrefix: true,
    parseTagValue: false,
    // The parser's own decoder leaves character references, such as &#228;, as they are.
    processEntities: false,
    tagValueProcessor: (_name, text) => decodeXML(text),
    isArray: (name) => LIST_ELEMENT_NAMES.includes(name),
  });
  try {
    const document = documentSchema.parse(parser.parse(decodeDocument(content)));
    return document.WMS_Capabilities ?? document.WMT_MS_Capabilities;
  } catch {
    // The parser's message would quote the reply, which can hold credentials.
    return undefined;
  }
}

function mergeBounds(layers: WmsLayer[]): Bounds | null {
  const allBounds = layers.map(({ bounds }) => bounds);
  if (!allBounds.every((bounds) => bounds !== null)) return null;
  return normalizeBounds({
    west: Math.min(...allBounds.map(({ west }) => west)),
    south: Math.min(...allBounds.map(({ south }) => south)),
    east: Math.max(...allBounds.map(unwrapEast)),
    north: Math.max(...allBounds.map(({ north }) => north)),
  });
}

/** Describes `layerNames` drawn together: the coordinate systems that all offer, and their joint bounds. */
export function parseWmsCapabilities(content: Uint8Array, layerNames: string[]): WmsCapabilities {
  const root = parseRootElement(content);
  if (!root)
    throw createInvalidSourceError(
      "source.url: reply to GetCapabilities is not a WMS capabilities document",
      { reason: "not_wms" },
    );

  const layersByName = new Map(iterateNamedLayers(root.Capability.Layer, { crsNames: [], bounds: null }));
  const layers = layerNames.map((name) => {
    const layer = layersByName.get(name);
    if (layer) return layer;
    const offeredNames = [...layersByName.keys()].slice(0, MAX_LISTED_NAME_COUNT);
    throw createInvalidSourceError(
      `source.layerNames: the service has no layer "${name}"; its ${layersByName.size} layers include ${offeredNames.join(", ")}`,
      { reason: "wms_layer_missing", layerName: name, offeredNames },
    );
  });
  const crsNameSets = layers.map(({ crsNames }) => new Set(crsNames));
  return {
    version: root.version,
    formats: root.Capability.Request?.GetMap?.Format ?? [],
    crsNames: [...(crsNameSets[0] ?? [])].filter((name) => crsNameSets.every((names) => names.has(name))),
    bounds: mergeBounds(layers),
  };
}
