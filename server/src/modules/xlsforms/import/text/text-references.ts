import type { LocalizedText } from "@cairnfield/form-engine";

const REFERENCE_PATTERN = /\$\{([^{}]+)\}/g;

/** Replaces each `${name}` for which `getReplacement` returns text. */
export function replaceReferences(
  text: string,
  getReplacement: (name: string) => string | undefined,
): string {
  return text.replace(
    REFERENCE_PATTERN,
    (reference, name: string) => getReplacement(name.trim()) ?? reference,
  );
}

/** Edits `texts` in place. */
export function replaceTextReferences(
  texts: LocalizedText | undefined,
  getReplacement: (name: string) => string | undefined,
): void {
  if (!texts) return;
  for (const [language, text] of Object.entries(texts)) {
    if (text.includes("${")) texts[language] = replaceReferences(text, getReplacement);
  }
}
