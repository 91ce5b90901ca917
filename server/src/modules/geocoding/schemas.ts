import { z } from "zod";
import { publicCodeQuerySchema } from "../public-surveys/schemas.ts";

export const MAX_RESULT_COUNT = 10;
const MAX_QUERY_LENGTH = 200;

export const geocodeQuerySchema = publicCodeQuerySchema.extend({
  q: z.string().trim().min(1).max(MAX_QUERY_LENGTH),
});

const geocodeResultSchema = z
  .object({ lat: z.number(), lon: z.number(), label: z.string() })
  .meta({ id: "GeocodeResult" });

export const geocodeResultListSchema = z.array(geocodeResultSchema).max(MAX_RESULT_COUNT);

export type GeocodeResult = z.output<typeof geocodeResultSchema>;
