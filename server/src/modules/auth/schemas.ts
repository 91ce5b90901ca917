import { z } from "zod";
import { MAX_EMAIL_LENGTH, MAX_PASSWORD_LENGTH, passwordSchema, userSchema } from "../users/schemas.ts";

export const MAX_CREDENTIALS_BYTES = 4096;

export const credentialsSchema = z
  .object({
    email: z.string().trim().min(1).max(MAX_EMAIL_LENGTH).toLowerCase(),
    password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
  })
  .meta({ id: "Credentials" });

export const sessionSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: "Session" });

export const websiteSessionSchema = z.object({ user: userSchema }).meta({ id: "WebsiteSession" });

export const websiteSessionStateSchema = z
  .object({ user: userSchema.nullable().describe("Null when signed out.") })
  .meta({ id: "WebsiteSessionState" });

export const passwordChangeSchema = z
  .object({ currentPassword: credentialsSchema.shape.password, newPassword: passwordSchema })
  .meta({ id: "PasswordChange" });

export type PasswordChange = z.output<typeof passwordChangeSchema>;
export type Credentials = z.output<typeof credentialsSchema>;
export type Session = z.output<typeof sessionSchema>;
