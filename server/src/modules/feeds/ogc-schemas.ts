import { z } from "zod";

export const JSON_MEDIA_TYPE = "application/json";
export const GEOJSON_MEDIA_TYPE = "application/geo+json";
export const JSON_SCHEMA_MEDIA_TYPE = "application/schema+json";
export const OPENAPI_MEDIA_TYPE = "application/vnd.oai.openapi+json;version=3.0";
export const XML_MEDIA_TYPE = "application/xml";
export const CSV_MEDIA_TYPE = "text/csv";

const linkSchema = z.object({ rel: z.string(), type: z.string(), href: z.string() });
const linksSchema = z.array(linkSchema);

export const landingPageSchema = z.object({ title: z.string(), links: linksSchema });

export const conformanceSchema = z.object({ conformsTo: z.array(z.string()) });

export const collectionSchema = z.object({
  id: z.string(),
  title: z.string(),
  itemType: z.literal("feature"),
  extent: z.object({
    spatial: z.object({ bbox: z.array(z.array(z.number())) }).optional(),
    temporal: z.object({ interval: z.array(z.array(z.string().nullable())) }).optional(),
  }),
  links: linksSchema,
});

export const collectionListSchema = z.object({ links: linksSchema, collections: z.array(collectionSchema) });

export const featureSchema = z.object({
  type: z.literal("Feature"),
  id: z.string(),
  geometry: z.object({ type: z.literal("Point"), coordinates: z.array(z.number()) }).nullable(),
  properties: z.record(z.string(), z.unknown()),
  links: linksSchema.optional(),
});

export const featurePageSchema = z.object({
  type: z.literal("FeatureCollection"),
  features: z.array(featureSchema),
  numberReturned: z.int(),
  links: linksSchema,
});

/** A document whose structure another standard defines. */
export const jsonObjectSchema = z.record(z.string(), z.unknown());

export type Link = z.output<typeof linkSchema>;
export type LandingPage = z.output<typeof landingPageSchema>;
export type Conformance = z.output<typeof conformanceSchema>;
export type Collection = z.output<typeof collectionSchema>;
export type CollectionList = z.output<typeof collectionListSchema>;
export type JsonObject = z.output<typeof jsonObjectSchema>;
