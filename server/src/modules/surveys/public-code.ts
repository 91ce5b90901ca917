import { randomInt } from "node:crypto";

// Omits 0, 1, I, L, O and U, which are misread as each other or as V.
const PUBLIC_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ";
const PUBLIC_CODE_LENGTH = 10;
const PUBLIC_CODE_PATTERN = new RegExp(`^[${PUBLIC_CODE_ALPHABET}]{${PUBLIC_CODE_LENGTH}}$`);

export function generatePublicCode(): string {
  return Array.from({ length: PUBLIC_CODE_LENGTH }, () =>
    PUBLIC_CODE_ALPHABET.charAt(randomInt(PUBLIC_CODE_ALPHABET.length)),
  ).join("");
}

/** Returns the stored form of a typed code, ignoring case, spaces and dashes; undefined if it cannot be one. */
export function parsePublicCode(input: string): string | undefined {
  const publicCode = input.replaceAll(/[\s\p{Dash}]/gu, "").toUpperCase();
  return PUBLIC_CODE_PATTERN.test(publicCode) ? publicCode : undefined;
}
