const ENCODER = new TextEncoder();

/** Returns the longest prefix of whole code points whose UTF-8 has at most `maxBytes` bytes. */
export function truncateUtf8(text: string, maxBytes: number): string {
  if (Buffer.byteLength(text) <= maxBytes) return text;
  return text.slice(0, ENCODER.encodeInto(text, new Uint8Array(maxBytes)).read);
}

/** A geodatabase stores labels in XML, which cannot hold most control characters. */
export function convertToSingleLine(label: string): string {
  return label.replace(/[\p{Cc}\uFFFE\uFFFF]+/gu, " ");
}
