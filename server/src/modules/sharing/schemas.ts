import { z } from "zod";
import { idListSchema } from "../../http/schemas.ts";

export const sharingSchema = z
  .strictObject({ isOrganizationWide: z.boolean(), userIds: idListSchema, groupIds: idListSchema })
  .meta({ id: "Sharing" });

export type Sharing = z.output<typeof sharingSchema>;
