const REPLACEMENT_CHARACTER = "\uFFFD";
const SURROGATE_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const DIGIT_PATTERN = /\p{Nd}/u;
const NON_ASCII_DIGIT_PATTERN = /(?![0-9])\p{Nd}/gu;

/** Replaces U+0000 and lone surrogates, which PostgreSQL's jsonb refuses. */
export function sanitizeText(text: string): string {
  return text
    .replaceAll("\0", REPLACEMENT_CHARACTER)
    .replace(SURROGATE_PATTERN, (match) => (match.length === 2 ? match : REPLACEMENT_CHARACTER));
}

/** Unicode encodes each script's digits as a contiguous run from 0 to 9, and some runs are adjacent. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let runStart = codePoint;
  while (DIGIT_PATTERN.test(String.fromCodePoint(runStart - 1))) runStart -= 1;
  return (codePoint - runStart) % 10;
}

export function convertDigitsToAscii(text: string): string {
  return text.replace(NON_ASCII_DIGIT_PATTERN, (digit) => String(getDigitValue(digit)));
}

export function countUtf8Bytes(text: string): number {
  let byteCount = 0;
  for (let index = 0; index < text.length; index += 1) {
    const codeUnit = text.charCodeAt(index);
    const isSurrogate = codeUnit >= 0xd800 && codeUnit <= 0xdfff;
    if (codeUnit < 0x80) byteCount += 1;
    else if (codeUnit < 0x800 || isSurrogate) byteCount += 2;
    else byteCount += 3;
  }
  return byteCount;
}
