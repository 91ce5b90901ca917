import { randomInt } from "node:crypto";

// Omits 0, 1, I, L, O and U, which are misread as each other or as V.
const PUBLIC_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ";
const PUBLIC_CODE_LENGTH = 10;

export function generatePublicCode(): string {
  return Array.from({ length: PUBLIC_CODE_LENGTH }, () =>
    PUBLIC_CODE_ALPHABET.charAt(randomInt(PUBLIC_CODE_ALPHABET.length)),
  ).join("");
}
