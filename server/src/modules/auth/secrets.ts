import { hash, randomBytes } from "node:crypto";

const SECRET_BYTES = 32;

export function generateSecret(): string {
  return randomBytes(SECRET_BYTES).toString("base64url");
}

/** A secret is stored as this hash, so that a copy of the database logs nobody in. */
export function hashSecret(secret: string): string {
  return hash("sha256", secret);
}
