import { z } from "zod";
import { userRole } from "../../db/schema/accounts.ts";
import { idSchema, nameSchema, timestampSchema } from "../../http/schemas.ts";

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

export const passwordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const memberSchema = userSchema
  .extend({
    status: z
      .enum(["active", "invited", "deactivated"])
      .describe("`invited` until the user has a password or has used single sign-on."),
    deviceCount: z.int().describe("The phones and browsers that are signed in."),
    lastActiveAt: timestampSchema.nullable().describe("Accurate to an hour."),
  })
  .meta({ id: "Member" });

export const memberUpdateSchema = z
  .strictObject({ displayName: nameSchema, role: roleSchema, isActive: z.boolean() })
  .partial()
  .meta({ id: "MemberUpdate" });

export const userListSchema = z.object({ items: z.array(memberSchema) }).meta({ id: "UserList" });

export const newUserSchema = z
  .object({
    email: z.email().max(MAX_EMAIL_LENGTH).toLowerCase(),
    displayName: nameSchema,
    role: roleSchema,
    password: passwordSchema,
  })
  .meta({ id: "NewUser" });

export type User = z.output<typeof userSchema>;
export type Member = z.output<typeof memberSchema>;
export type MemberUpdate = z.output<typeof memberUpdateSchema>;
export type NewUser = z.output<typeof newUserSchema>;
