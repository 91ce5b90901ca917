import { z } from "zod";
import { idListSchema, idSchema, nameSchema } from "../../http/schemas.ts";

export const groupSchema = z
  .object({ id: idSchema, name: z.string(), memberIds: z.array(idSchema) })
  .meta({ id: "Group" });

export const groupListSchema = z.object({ items: z.array(groupSchema) }).meta({ id: "GroupList" });

export const newGroupSchema = z
  .object({ name: nameSchema, memberIds: idListSchema })
  .meta({ id: "NewGroup" });

// Strict, because a misspelled optional field would otherwise succeed and change nothing.
export const groupUpdateSchema = newGroupSchema.partial().strict().meta({ id: "GroupUpdate" });

export type Group = z.output<typeof groupSchema>;
export type NewGroup = z.output<typeof newGroupSchema>;
export type GroupUpdate = z.output<typeof groupUpdateSchema>;
