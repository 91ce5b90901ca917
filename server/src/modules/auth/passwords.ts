import { hash, verify } from "@node-rs/argon2";

// Argon2id, the library's default algorithm, with 19 MiB of memory and two passes.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Keyboards differ in how they compose accented characters.
const UNICODE_FORM = "NFKC";

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(UNICODE_FORM), ARGON2_OPTIONS);
}

/** Does the same work without a `passwordHash`, so that timing does not reveal which accounts exist. */
export async function verifyPassword(password: string, passwordHash: string | null): Promise<boolean> {
  if (passwordHash === null) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize(UNICODE_FORM));
}
