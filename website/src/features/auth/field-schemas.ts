import { z } from "zod";
import { MAX_NAME_LENGTH } from "~/api/limits";

// The server's limits, which its OpenAPI file states.
const MAX_EMAIL_LENGTH = 254;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

const INVALID_EMAIL_TEXT = "Enter an e-mail address, like name@example.org.";
export const NEW_PASSWORD_HINT = `Use at least ${MIN_PASSWORD_LENGTH} characters.`;

export const nameSchema = z
  .string()
  .trim()
  .min(1, "Enter a name.")
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

export const emailSchema = z
  .string()
  .trim()
  .pipe(z.email(INVALID_EMAIL_TEXT).max(MAX_EMAIL_LENGTH, INVALID_EMAIL_TEXT));

const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const currentPasswordSchema = passwordSchema.min(1, "Enter your password.");

export const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `That is too short. A password needs ${MIN_PASSWORD_LENGTH} characters.`,
);
