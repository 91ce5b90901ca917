// Latin, Greek and Cyrillic accents, then Arabic vowel signs and hamza.
const COMBINING_MARKS = /[\u0300-\u036f\u064b-\u065f\u0670]/g;

/** Removes case, accents and outer spaces, so that "arbol" finds "Árbol". */
export function normalizeSearchText(text: string): string {
  return text.normalize("NFD").replace(COMBINING_MARKS, "").toLowerCase().trim();
}
