import { z } from "zod";
import { nameSchema } from "../../http/schemas.ts";

export const wkidSchema = z.int32().positive().describe("An EPSG code or Esri WKID.");

export const boundsSchema = z
  .object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() })
  .meta({ id: "Bounds", description: "WGS 84 degrees. `west` exceeds `east` across the antimeridian." });

export const projectionSchema = z
  .object({
    wkid: wkidSchema,
    epsgCode: z.int().nullable().describe("Null for a projection that only Esri defines."),
    name: z.string(),
    units: z.string().describe("Such as `metre`, `US survey foot` or `degree`."),
    areaOfUse: z.object({ name: z.string(), bounds: boundsSchema }).nullable(),
    proj4: z
      .string()
      .nullable()
      .describe(
        "A definition for proj4js, with the datum shift. Null if proj4js cannot draw the projection, and in search results.",
      ),
  })
  .meta({ id: "Projection" });

export const projectionQuerySchema = z.object({
  q: nameSchema.describe("A code, or words of a projection's name or area of use."),
});

export const projectionListSchema = z
  .object({ items: z.array(projectionSchema) })
  .meta({ id: "ProjectionList" });

/** A WKID in a path or query string. */
export const wkidParameterSchema = z.coerce.number().pipe(wkidSchema);

export type Bounds = z.output<typeof boundsSchema>;
export type Projection = z.output<typeof projectionSchema>;
