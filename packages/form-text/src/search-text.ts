const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Removes case, accents and outer spaces, so that "arbol" finds "Árbol". */
export function normalizeSearchText(text: string): string {
  return text.normalize("NFD").replace(COMBINING_MARKS, "").toLowerCase().trim();
}
