import anyAscii from "any-ascii";

const MAX_WORD_LENGTH = 40;
const APOSTROPHE_PATTERN = /['’ʼ`´]/g;

/** Splits text into words of lowercase ASCII letters and digits, so that case and accents do not matter. */
function splitIntoWords(text: string): string[] {
  const words = text.normalize("NFC").match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return words
    .map((word) =>
      anyAscii(word)
        .toLowerCase()
        .replaceAll(/[^a-z0-9]/g, "")
        .slice(0, MAX_WORD_LENGTH),
    )
    .filter((word) => word !== "");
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
