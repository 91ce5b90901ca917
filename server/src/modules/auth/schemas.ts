import { z } from "zod";
import { MAX_EMAIL_LENGTH, MAX_PASSWORD_LENGTH, userSchema } from "../users/schemas.ts";

export const MAX_CREDENTIALS_BYTES = 4096;

export const credentialsSchema = z
  .object({
    email: z.string().trim().min(1).max(MAX_EMAIL_LENGTH).toLowerCase(),
    password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
  })
  .meta({ id: "Credentials" });

export const sessionSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: "Session" });

export type Credentials = z.output<typeof credentialsSchema>;
export type Session = z.output<typeof sessionSchema>;
