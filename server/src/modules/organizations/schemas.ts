import { z } from "zod";
import { nameSchema } from "../../http/schemas.ts";

export const portalSchema = z
  .object({
    product: z.literal("cairnfield"),
    name: z.string().describe("The organization's name if the server has exactly one, otherwise Cairnfield."),
  })
  .meta({ id: "Portal" });

export const organizationUpdateSchema = z
  .strictObject({ name: nameSchema })
  .meta({ id: "OrganizationUpdate" });

export type Portal = z.output<typeof portalSchema>;
