const UUID_PATTERN = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const HEX_DIGITS = "0123456789abcdef";

export function isUuid(value: unknown): value is string {
  return typeof value === "string" && UUID_PATTERN.test(value);
}

/** Uses Math.random because Hermes has no Web Crypto. The result must never serve as a secret. */
export function createRandomText(length: number, alphabet: string): string {
  return Array.from({ length }, () => alphabet.charAt(Math.floor(Math.random() * alphabet.length))).join("");
}

export function createUuid(): string {
  return "xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx".replace(/[xy]/g, (placeholder) =>
    createRandomText(1, placeholder === "x" ? HEX_DIGITS : "89ab"),
  );
}
