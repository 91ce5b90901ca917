import { z } from "zod";
import { timestampSchema } from "../../http/schemas.ts";
import { wkidParameterSchema } from "../projections/schemas.ts";

export const addressListSchema = z
  .object({
    count: z.int(),
    isPublic: z.boolean().describe("Whether a public survey's code may search the list."),
    updatedAt: timestampSchema
      .nullable()
      .describe("The time of the last upload; null when there is no list."),
  })
  .meta({ id: "AddressList" });

export const addressListUpdateSchema = z
  .strictObject({ isPublic: z.boolean() })
  .meta({ id: "AddressListUpdate" });

export const addressImportQuerySchema = z.strictObject({
  wkid: wkidParameterSchema.optional().describe("The projection of the coordinates; WGS 84 by default."),
});

export type AddressList = z.output<typeof addressListSchema>;
