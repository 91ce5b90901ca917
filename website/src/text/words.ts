const LATIN_ACCENT_PATTERN = /[\u0300-\u036f]/g;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** "Árbol caído (m)" gives "arbol", "caido" and "m". */
export function listPlainWords(text: string): string[] {
  const plainText = text.normalize("NFD").replace(LATIN_ACCENT_PATTERN, "").normalize("NFC");
  return plainText.toLowerCase().match(WORD_PATTERN) ?? [];
}
