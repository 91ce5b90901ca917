import { z } from "zod";

export const portalSchema = z
  .object({
    product: z.literal("cairnfield"),
    name: z.string().describe("The organization's name if the server has exactly one, otherwise Cairnfield."),
  })
  .meta({ id: "Portal" });

export type Portal = z.output<typeof portalSchema>;
