const ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/";
const BASE64_PATTERN = /^([A-Za-z0-9+/]*)={0,2}$/;

/** Undefined unless `encodedText` is the Base64 form of UTF-8 text. */
export function decodeBase64Text(encodedText: string): string | undefined {
  const digits = BASE64_PATTERN.exec(encodedText)?.[1];
  if (digits === undefined) return undefined;
  const bits = Array.from(digits, (digit) => ALPHABET.indexOf(digit).toString(2).padStart(6, "0")).join("");
  const bytes = (bits.match(/.{8}/g) ?? []).map((octet) => parseInt(octet, 2));
  try {
    return decodeURIComponent(bytes.map((byte) => `%${byte.toString(16).padStart(2, "0")}`).join(""));
  } catch (error) {
    if (error instanceof URIError) return undefined;
    throw error;
  }
}
