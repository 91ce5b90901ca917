import { base64nopad, utf8 } from "@scure/base";

import { sanitizeText } from "./unicode.ts";

export function encodeUtf8(text: string): Uint8Array {
  // @scure/base names each direction from the bytes' side, and throws on a lone surrogate.
  return utf8.decode(sanitizeText(text));
}

/** Undefined unless `bytes` are valid UTF-8. */
export function decodeUtf8(bytes: Uint8Array): string | undefined {
  try {
    return utf8.encode(bytes);
  } catch {
    return undefined;
  }
}

/** Undefined unless `text` is Base64. The padding is optional. */
export function decodeBase64(text: string): Uint8Array | undefined {
  try {
    return base64nopad.decode(text.replace(/={1,2}$/, ""));
  } catch {
    return undefined;
  }
}
