import { z } from "zod";

const indexSchema = z.coerce.number().int().nonnegative();

/** Parses the path parameters of a Web Mercator tile. */
export const tileAddressSchema = z
  .object({ z: indexSchema, x: indexSchema, y: indexSchema })
  .refine((address) => Math.max(address.x, address.y) < 2 ** address.z, "expected x and y below 2 ** z");

export type TileAddress = z.output<typeof tileAddressSchema>;
