import { z } from "zod";
import { userRole } from "../../db/schema/accounts.ts";
import { idSchema, nameSchema } from "../../http/schemas.ts";

export const MAX_EMAIL_LENGTH = 254;
export const MAX_PASSWORD_LENGTH = 256;
const MIN_PASSWORD_LENGTH = 8;

const roleSchema = z.enum(userRole.enumValues);

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    role: roleSchema,
    orgId: idSchema,
    orgName: z.string(),
  })
  .meta({ id: "User" });

export const userListSchema = z.object({ items: z.array(userSchema) }).meta({ id: "UserList" });

export const newUserSchema = z
  .object({
    email: z.email().max(MAX_EMAIL_LENGTH).toLowerCase(),
    displayName: nameSchema,
    role: roleSchema,
    password: z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH),
  })
  .meta({ id: "NewUser" });

export type User = z.output<typeof userSchema>;
export type NewUser = z.output<typeof newUserSchema>;
