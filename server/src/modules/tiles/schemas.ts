import { z } from "zod";
import { idSchema } from "../../http/schemas.ts";
import { DEFAULT_LAYER_ID } from "../layers/default-layer.ts";
import { publicCodeQuerySchema } from "../public-surveys/schemas.ts";

const MAX_ADDRESSABLE_ZOOM = 30;

const tileIndexSchema = z.coerce.number().int().min(0);

export const tileParamsSchema = z
  .object({
    id: z.union([idSchema, z.literal(DEFAULT_LAYER_ID)]),
    z: tileIndexSchema.max(MAX_ADDRESSABLE_ZOOM),
    x: tileIndexSchema,
    y: tileIndexSchema,
  })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, "expected x and y below 2 to the power of z");

export const tileQuerySchema = publicCodeQuerySchema.extend({
  revision: z.string().optional().describe("Ignored; it keeps HTTP caches from mixing revisions."),
});
