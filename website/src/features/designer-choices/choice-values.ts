import type { Choice } from "@cairnfield/form-engine";
import { listPlainWords } from "~/text/words";

const MAX_DERIVED_CHARACTER_COUNT = 48;
/** Words that mean something else in a choice filter. */
const RESERVED_COLUMN_NAMES = ["name", "null", "not"];

/** "Árbol caído" gives "arbol_caido". */
export function createSlug(text: string): string {
  const slug = listPlainWords(text).join("_");
  return Array.from(slug).slice(0, MAX_DERIVED_CHARACTER_COUNT).join("");
}

export function createValueStem(label: string): string {
  return createSlug(label) || "choice";
}

export function deriveValue(label: string, isReserved: (value: string) => boolean): string {
  const stem = createValueStem(label);
  let value = stem;
  for (let suffix = 2; isReserved(value); suffix++) value = `${stem}_${suffix}`;
  return value;
}

export function hasDerivedValue({ value, labels }: Choice, language: string): boolean {
  const stem = createValueStem(labels[language] ?? "");
  return value === stem || value.replace(/_\d+$/, "") === stem;
}

/** A property name that a choice filter can read as a bare word. */
export function deriveColumnName(text: string): string {
  const slug = createSlug(text);
  return /^\p{L}/u.test(slug) && !RESERVED_COLUMN_NAMES.includes(slug) ? slug : `column_${slug}`;
}

/** Equal for two choices that the engine cannot tell apart. */
export function getChoiceKey({ value, properties = {} }: Choice): string {
  return JSON.stringify([value, Object.entries(properties).sort()]);
}
