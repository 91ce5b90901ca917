import { z } from "zod";
import { nameSchema } from "../../http/schemas.ts";
import { boundsSchema } from "../projections/schemas.ts";

export const MAX_ZOOM = 22;
export const DEFAULT_MAX_ZOOM = 19;
const MAX_URL_LENGTH = 4000;
const MAX_CREDENTIAL_LENGTH = 4000;
const MAX_ATTRIBUTION_LENGTH = 500;
const MAX_WMS_LAYER_COUNT = 50;

const zoomSchema = z.int().min(0).max(MAX_ZOOM);
const colorSchema = z
  .string()
  .regex(/^#[0-9a-fA-F]{6}$/, "expected #RRGGBB")
  .toUpperCase();
const credentialTextSchema = z.string().min(1).max(MAX_CREDENTIAL_LENGTH);
const sourceUrlSchema = z
  .url({ protocol: /^https?$/, error: "expected an https:// URL" })
  .max(MAX_URL_LENGTH);

export const tileTemplateSchema = z
  .string()
  .trim()
  .max(MAX_URL_LENGTH)
  // A browser's address bar percent-encodes the braces.
  .overwrite((url) => url.replaceAll(/%7B(-?[a-z])%7D/gi, "{$1}"))
  .refine((url) => /^https?:\/\//i.test(url) && URL.canParse(url), "expected an https:// URL")
  .refine(
    (url) => url.includes("{z}") && url.includes("{x}") && /\{-?y\}/.test(url),
    "expected the placeholders {z}, {x} and either {y} or {-y}",
  )
  .refine(
    (url) => !/\{(?!(z|x|y|-y|s)\})/.test(url),
    "expected no placeholder but {z}, {x}, {y}, {-y} and {s}",
  );

const credentialsSchema = z
  .discriminatedUnion("type", [
    z.strictObject({
      type: z.literal("basic"),
      username: credentialTextSchema,
      password: z.string().max(MAX_CREDENTIAL_LENGTH),
    }),
    z.strictObject({
      type: z.literal("header"),
      name: credentialTextSchema.regex(/^[\w-]+$/, "expected an HTTP header name"),
      value: credentialTextSchema.regex(/^[ -~]+$/, "expected printable ASCII"),
    }),
    z.strictObject({ type: z.literal("query"), name: credentialTextSchema, value: credentialTextSchema }),
  ])
  .meta({ id: "LayerCredentials" });

const credentialsField = {
  credentials: credentialsSchema
    .nullish()
    .describe("Write-only. Null clears them; when absent, they are kept unless the URL's origin changes."),
};

const xyzFields = { type: z.literal("xyz"), url: tileTemplateSchema };
const wmsFields = {
  type: z.literal("wms"),
  url: sourceUrlSchema,
  layerNames: z.array(nameSchema).min(1).max(MAX_WMS_LAYER_COUNT),
};
const arcgisFields = { type: z.literal("arcgis"), url: sourceUrlSchema };
const geojsonFields = { type: z.literal("geojson"), color: colorSchema };

const sourceInputSchema = z
  .discriminatedUnion("type", [
    z.strictObject({ ...xyzFields, ...credentialsField }),
    z.strictObject({ ...wmsFields, ...credentialsField }),
    z.strictObject({ ...arcgisFields, ...credentialsField }),
    z.strictObject(geojsonFields),
  ])
  .meta({ id: "LayerSourceInput" });

const sourceSchema = z
  .discriminatedUnion("type", [
    z.object(xyzFields),
    z.object(wmsFields),
    z.object(arcgisFields),
    z.object(geojsonFields),
  ])
  .meta({ id: "LayerSource", description: "`url` is stripped of credentials." });

export const mapLayerSchema = z
  .object({
    id: z.string().describe("A UUID, or `default` for the operator's base layer."),
    title: z.string(),
    url: z.string().describe("This server's tile URL, with the placeholders {z}, {x} and {y}."),
    visible: z.boolean(),
    isBaseLayer: z.boolean(),
    revision: z
      .string()
      .regex(/^[a-z0-9]+$/)
      .describe("Changes when the source, features or colour change, which invalidates saved tiles."),
    opacity: z.number().min(0).max(1),
    attribution: z.string().nullable(),
    allowsDownload: z.boolean(),
    minZoom: zoomSchema,
    maxZoom: zoomSchema,
    bounds: boundsSchema.nullable().describe("Null when the extent is unknown."),
    color: z.string().nullable().describe("#RRGGBB for a GeoJSON layer, otherwise null."),
  })
  .meta({ id: "MapLayer" });

export const layerSchema = mapLayerSchema
  .extend({
    isPublic: z.boolean(),
    source: sourceSchema,
    hasCredentials: z.boolean(),
    featureCount: z.int().nullable().describe("Null until a GeoJSON layer's file is uploaded."),
  })
  .meta({ id: "Layer" });

// Strict, because a misspelled optional field would otherwise succeed and change nothing.
export const layerUpdateSchema = z
  .strictObject({
    title: nameSchema,
    visible: z.boolean(),
    isBaseLayer: z.boolean(),
    opacity: z.number().min(0).max(1),
    attribution: z.string().trim().max(MAX_ATTRIBUTION_LENGTH).nullable(),
    allowsDownload: z.boolean(),
    isPublic: z.boolean(),
    minZoom: zoomSchema,
    maxZoom: zoomSchema,
    source: sourceInputSchema,
  })
  .partial()
  .meta({ id: "LayerUpdate" });

export const newLayerSchema = layerUpdateSchema.required({ title: true, source: true }).meta({
  id: "NewLayer",
  description: `By default visible, opaque, from zoom 0 to ${DEFAULT_MAX_ZOOM}, and every other flag false.`,
});

export const defaultLayerSchema = z.object({ layer: mapLayerSchema.nullable() }).meta({ id: "DefaultLayer" });

export type CredentialsInput = z.output<typeof credentialsSchema>;
export type LayerSourceInput = z.output<typeof sourceInputSchema>;
export type LayerSource = z.output<typeof sourceSchema>;
export type MapLayer = z.output<typeof mapLayerSchema>;
export type Layer = z.output<typeof layerSchema>;
export type LayerUpdate = z.output<typeof layerUpdateSchema>;
export type NewLayer = z.output<typeof newLayerSchema>;
