import anyAscii from "any-ascii";

const MAX_WORD_LENGTH = 40;
const APOSTROPHE_PATTERN = /['’ʼ`´]/g;

/** Splits text into words of lowercase ASCII letters and digits, so that case and accents do not matter. */
function splitIntoWords(text: string): string[] {
  // Symbols go first: anyAscii would spell them out.
  const spacedText = text.normalize("NFC").replaceAll(/[^\p{L}\p{M}\p{N}]+/gu, " ");
  const asciiText = anyAscii(spacedText)
    .toLowerCase()
    .replaceAll(/[^a-z0-9 ]/g, "");
  return asciiText
    .split(" ")
    .filter(Boolean)
    .map((word) => word.slice(0, MAX_WORD_LENGTH));
}

/** An apostrophe is ignored: "john's" is "johns". */
export function getWords(text: string): string[] {
  return splitIntoWords(text.replaceAll(APOSTROPHE_PATTERN, ""));
}

/** The parts of words around an apostrophe, so that "eglise" finds "l'Église". */
export function getElidedWords(text: string): string[] {
  return text.search(APOSTROPHE_PATTERN) < 0 ? [] : splitIntoWords(text.replaceAll(APOSTROPHE_PATTERN, " "));
}

export function isNumberWord(word: string): boolean {
  return /^\d/.test(word);
}
